import { MultiSelect, TextInput } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { accountCommands, teamInputSchema } from '@safety/core/accounts/commands';
import { TEAM_MANAGER_ROLES, TEAM_RESPONDER_ROLES, type User } from '@safety/core/accounts/records';
import type { Role } from '@safety/core/viewer';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../../ui/form';
import { getPickerProps } from '../../ui/picker-props';
import type { EditorProps } from '../../ui/use-editor';
import { convertBlankToNull, useSchemaForm } from '../../ui/use-schema-form';

function getCandidatePickerProps(
  users: readonly User[],
  roles: readonly Role[],
): ReturnType<typeof getPickerProps> {
  return getPickerProps(
    users.filter(({ role, departure }) => roles.includes(role) && !departure),
    ({ displayName, active }) => (active ? displayName : `${displayName} (deactivated)`),
  );
}

export function TeamDialog({ id, onClose }: EditorProps): ReactNode {
  const session = useSession();
  const users = useRecords('user');
  const [team] = useState(() => session.view.get('team', id));
  const form = useSchemaForm({
    schema: teamInputSchema,
    initialValues: {
      name: team?.name ?? '',
      managerIds: team?.managerIds ?? [],
      responderIds: team?.responderIds ?? [],
      emergencyNumber: team?.emergencyNumber ?? '',
    },
    toInput: (values) => ({ ...values, emergencyNumber: convertBlankToNull(values.emergencyNumber) }),
    submit: (body) => session.executeCommand(accountCommands.saveTeam, { params: { id }, body }),
    successMessage: 'Team saved.',
    onSuccess: onClose,
  });
  const { getInputProps } = form.fields;

  return (
    <FormDialog
      title={team ? `Edit ${team.name}` : 'Add team'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      <MultiSelect
        label="Managers"
        description="They see members’ positions and hear first of a missed timer. Managers or admins."
        {...getCandidatePickerProps(users, TEAM_MANAGER_ROLES)}
        {...getInputProps('managerIds')}
      />
      <MultiSelect
        label="Responders"
        description="They hear first of a call for help, and of a timer that no manager answers."
        {...getCandidatePickerProps(users, TEAM_RESPONDER_ROLES)}
        {...getInputProps('responderIds')}
      />
      <TextInput
        label="Emergency number (optional)"
        description="Members’ phones call and text this instead of the organization’s number."
        type="tel"
        autoComplete="off"
        {...getInputProps('emergencyNumber')}
      />
    </FormDialog>
  );
}
