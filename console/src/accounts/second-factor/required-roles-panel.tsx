import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useOrg } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { accountCommands } from '@safety/core/accounts/commands';
import type { ReactNode } from 'react';
import { Checklist, ChecklistRow } from '../../ui/checklist';
import { FormDialog } from '../../ui/form';
import { Panel } from '../../ui/panel';
import { useSchemaForm } from '../../ui/use-schema-form';
import { ROLE_LABELS, ROLE_OPTIONS } from '../roles';

function RequiredRolesDialog({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const { secondFactorRoles } = useOrg();
  const form = useSchemaForm({
    schema: accountCommands.updateOrg.body,
    initialValues: { secondFactorRoles },
    submit: (body) => session.executeCommand(accountCommands.updateOrg, { params: {}, body }),
    successMessage: 'Settings saved.',
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Require two-step sign-in" form={form} submitLabel="Save" onClose={onClose}>
      <Checkbox.Group label="Required for" {...form.fields.getInputProps('secondFactorRoles')}>
        <Stack gap="xs" mt="xs">
          {ROLE_OPTIONS.map((option) => (
            <Checkbox key={option.value} {...option} />
          ))}
        </Stack>
      </Checkbox.Group>
      <Text>
        Nobody is signed out. They set it up at their next sign-in with a password, and Readiness lists them
        until then.
      </Text>
    </FormDialog>
  );
}

export function RequiredRolesPanel(): ReactNode {
  const { secondFactorRoles } = useOrg();
  const hasSynced = useHasSynced('essentials');
  const [isEditing, dialog] = useDisclosure();
  const editButton = (
    <Button variant="outline" onClick={dialog.open} disabled={!hasSynced}>
      Choose roles
    </Button>
  );
  return (
    <Panel title="Two-step sign-in" actions={editButton} isFlush>
      <Checklist>
        <ChecklistRow label="Required for" description="Anyone can turn it on for themselves.">
          {secondFactorRoles.map((role) => ROLE_LABELS[role]).join(', ') || 'Nobody'}
        </ChecklistRow>
      </Checklist>
      {isEditing && <RequiredRolesDialog onClose={dialog.close} />}
    </Panel>
  );
}
