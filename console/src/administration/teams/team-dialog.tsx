import { Checkbox, MultiSelect, TextInput } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { accountCommands, teamInputSchema } from '@safety/core/accounts/commands';
import { TEAM_MANAGER_ROLES, TEAM_RESPONDER_ROLES, type User } from '@safety/core/accounts/records';
import { administrationCommands } from '@safety/core/administration/commands';
import { getListEdit, pickEditedFields } from '@safety/core/edits';
import { toSearchKey } from '@safety/core/names';
import type { Role } from '@safety/core/viewer';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { getPickerProps } from '../../ui/picker-props';
import type { EditorProps } from '../../ui/use-editor';
import { convertBlankToNull, useSchemaForm } from '../../ui/use-schema-form';
import { PhoneCountrySelect } from '../phone-country-select';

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
      phoneCountry: team?.phoneCountry ?? '',
      requiresJourneyApproval: team?.requiresJourneyApproval ?? false,
    },
    toInput: (values) => ({
      ...values,
      emergencyNumber: convertBlankToNull(values.emergencyNumber),
      phoneCountry: convertBlankToNull(values.phoneCountry),
    }),
    submit(input) {
      if (!team) return session.executeCommand(accountCommands.saveTeam, { params: { id }, body: input });
      const body = {
        ...pickEditedFields(team, input),
        managerIds: getListEdit(team.managerIds, input.managerIds),
        responderIds: getListEdit(team.responderIds, input.responderIds),
      };
      return session.executeCommand(administrationCommands.updateTeam, { params: { id }, body });
    },
    successMessage: 'Team saved.',
    onSuccess: onClose,
  });
  const { getInputProps, values } = form.fields;
  const namesake = useRecords('team').find(
    (other) => other.id !== id && toSearchKey(other.name) === toSearchKey(values.name),
  );

  return (
    <FormDialog
      title={team ? `Edit ${team.name}` : 'Add team'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('name')} />
      {namesake && (
        <Notice tone="caution">
          There is already a team called {namesake.name}. Managers and imports cannot tell the two apart.
        </Notice>
      )}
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
      <PhoneCountrySelect emptyLabel="The organization’s" {...getInputProps('phoneCountry')} />
      <Checkbox
        label="Journeys need a manager’s approval"
        description="One that leaves without it is still watched, and the managers are told."
        {...getInputProps('requiresJourneyApproval', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
