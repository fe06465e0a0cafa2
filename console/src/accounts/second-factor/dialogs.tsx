import { Button, Group, PasswordInput, Stack, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import {
  codeInputSchema,
  reauthenticationSchema,
  secondFactorEndpoints,
} from '@safety/core/accounts/second-factor';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { Dialog } from '../../ui/dialog';
import { FormDialog } from '../../ui/form';
import { useSchemaForm } from '../../ui/use-schema-form';
import { CodeInput, RecoveryCodes, SetupKey } from './fields';

const SETUP_TITLE = 'Set up two-step sign-in';

interface DialogProps {
  onClose: () => void;
}

interface ReauthenticationProps extends DialogProps {
  title: string;
  submitLabel: string;
  needsCode: boolean;
  submit: (body: z.output<typeof reauthenticationSchema>) => Promise<void>;
}

function ReauthenticationDialog({ needsCode, submit, ...dialogProps }: ReauthenticationProps): ReactNode {
  const form = useSchemaForm({
    schema: reauthenticationSchema,
    initialValues: { password: '', code: '' },
    toInput: ({ password, code }) => (needsCode ? { password, code } : { password }),
    submit,
  });
  const { getInputProps } = form.fields;
  return (
    <FormDialog form={form} {...dialogProps}>
      <PasswordInput
        label="Current password"
        autoComplete="current-password"
        data-autofocus
        {...getInputProps('password')}
      />
      {needsCode && <CodeInput acceptsRecoveryCode {...getInputProps('code')} />}
    </FormDialog>
  );
}

function ConfirmationDialog({
  uri,
  onConfirmed,
  onClose,
}: DialogProps & { uri: string; onConfirmed: (recoveryCodes: string[]) => void }): ReactNode {
  const { api } = useSession();
  const form = useSchemaForm({
    schema: codeInputSchema,
    initialValues: { code: '' },
    submit: (body) => api.callEndpoint(secondFactorEndpoints.confirmEnrollment, { body }),
    onSuccess: ({ recoveryCodes }) => onConfirmed(recoveryCodes),
  });
  return (
    <FormDialog title={SETUP_TITLE} form={form} submitLabel="Turn on" onClose={onClose}>
      <SetupKey uri={uri} />
      <CodeInput data-autofocus {...form.fields.getInputProps('code')} />
    </FormDialog>
  );
}

export function SetupDialog({ isReplacing, onClose }: DialogProps & { isReplacing: boolean }): ReactNode {
  const { api } = useSession();
  const [uri, setUri] = useState<string | null>(null);
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);
  if (recoveryCodes) {
    return (
      <Dialog title="Two-step sign-in is on" onClose={onClose}>
        <Stack>
          <RecoveryCodes codes={recoveryCodes} />
          <Text>Your other devices stay signed in. Sign out any that you do not know.</Text>
          <Group justify="flex-end">
            <Button onClick={onClose}>Done</Button>
          </Group>
        </Stack>
      </Dialog>
    );
  }
  if (uri) return <ConfirmationDialog uri={uri} onConfirmed={setRecoveryCodes} onClose={onClose} />;
  return (
    <ReauthenticationDialog
      title={SETUP_TITLE}
      submitLabel="Continue"
      needsCode={isReplacing}
      submit={async (body) =>
        setUri((await api.callEndpoint(secondFactorEndpoints.startEnrollment, { body })).uri)
      }
      onClose={onClose}
    />
  );
}

export function DisableDialog({ onClose }: DialogProps): ReactNode {
  const { api } = useSession();
  return (
    <ReauthenticationDialog
      title="Turn off two-step sign-in"
      submitLabel="Turn off"
      needsCode
      submit={(body) => api.callEndpoint(secondFactorEndpoints.disable, { body }).then(onClose)}
      onClose={onClose}
    />
  );
}
