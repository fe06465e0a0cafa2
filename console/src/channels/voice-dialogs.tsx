import { NumberInput, PasswordInput, TextInput } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { callLimitInputSchema, voiceEndpoints } from '@safety/core/voice/endpoints';
import { voiceServiceInputSchema } from '@safety/core/channels/voice-settings';
import type { ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { useSchemaForm } from '../ui/use-schema-form';

export function VoiceServiceDialog({
  from = '',
  onClose,
}: {
  from?: string;
  onClose: () => void;
}): ReactNode {
  const { api } = useSession();
  const form = useSchemaForm({
    schema: voiceServiceInputSchema,
    initialValues: { baseUrl: 'https://api.twilio.com', accountSid: '', authToken: '', from },
    submit: (body) => api.callEndpoint(voiceEndpoints.saveService, { body }),
    successMessage: 'Voice service saved. Place a test call to check it.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;

  return (
    <FormDialog title="Voice service" form={form} submitLabel="Save" onClose={onClose}>
      <TextInput label="Address" type="url" autoComplete="off" {...getInputProps('baseUrl')} />
      <TextInput
        label="Account SID"
        autoComplete="off"
        spellCheck={false}
        data-autofocus
        {...getInputProps('accountSid')}
      />
      <PasswordInput
        label="Auth token"
        description="The account’s own token, not an API key. It is stored encrypted and never shown again."
        autoComplete="new-password"
        {...getInputProps('authToken')}
      />
      <TextInput
        label="Calling number"
        description="Have responders save it, and let it ring through Silent and Do Not Disturb."
        type="tel"
        autoComplete="off"
        {...getInputProps('from')}
      />
    </FormDialog>
  );
}

interface CallLimitDialogProps {
  dailyCallLimit: number;
  onClose: () => void;
}

export function CallLimitDialog({ dailyCallLimit, onClose }: CallLimitDialogProps): ReactNode {
  const { api } = useSession();
  const form = useSchemaForm({
    schema: callLimitInputSchema,
    initialValues: { dailyCallLimit },
    submit: (body) => api.callEndpoint(voiceEndpoints.saveCallLimit, { body }),
    successMessage: 'Limit saved.',
    onSuccess: onClose,
  });

  return (
    <FormDialog title="Daily limit on calls" form={form} submitLabel="Save" onClose={onClose}>
      <NumberInput
        label="Calls in any 24 hours"
        description="At the limit nobody is called, whatever the emergency. The other channels go on."
        allowDecimal={false}
        hideControls
        data-autofocus
        {...form.fields.getInputProps('dailyCallLimit')}
      />
    </FormDialog>
  );
}
