import { MultiSelect, NativeSelect, PasswordInput, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { accountCommands, userInputSchema } from '@safety/core/accounts/commands';
import { TEAM_MANAGER_ROLES, type User } from '@safety/core/accounts/records';
import { applyListEdit, getListEdit } from '@safety/core/edits';
import { pickBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { LANGUAGE_OPTIONS } from '../../accounts/languages';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from '../../accounts/roles';
import { FormDialog } from '../../ui/form';
import { getPickerProps } from '../../ui/picker-props';
import type { EditorProps } from '../../ui/use-editor';
import { convertBlankToNull, useSchemaForm } from '../../ui/use-schema-form';
import { DuressNotice } from './duress-notice';
import { OversightField } from './oversight-field';

export function PersonDialog({
  id,
  onClose,
  onCreated,
}: EditorProps & { onCreated?: (user: User) => void }): ReactNode {
  const session = useSession();
  const teams = useRecords('team');
  const [user] = useState(() => session.view.get('user', id));
  const form = useSchemaForm({
    schema: userInputSchema,
    initialValues: {
      displayName: user?.displayName ?? '',
      email: user?.email ?? '',
      currentPassword: '',
      phone: user?.phone ?? '',
      language: user?.language ?? 'en',
      role: user?.role ?? 'worker',
      teamIds: user?.teamIds ?? [],
      oversees: user?.oversees ?? [],
    },
    toInput: (values) => ({
      ...values,
      email: convertBlankToNull(values.email),
      currentPassword: values.currentPassword || undefined,
      phone: convertBlankToNull(values.phone),
      oversees: TEAM_MANAGER_ROLES.includes(values.role) ? values.oversees : [],
    }),
    submit(input): Promise<User | null> {
      if (!user) return session.executeCommand(accountCommands.saveUser, { params: { id }, body: input });
      // Only the edited fields, so that another admin's change to the rest survives.
      const teamIds = applyListEdit(
        session.view.get('user', id)?.teamIds ?? [],
        getListEdit(user.teamIds, input.teamIds),
      );
      const body = pickBy({ ...input, teamIds }, (_value, name) => form.fields.isDirty(name));
      return session.executeCommand(accountCommands.updateUser, { params: { id }, body });
    },
    successMessage: user ? 'Changes saved.' : 'Person added.',
    onSuccess(savedUser) {
      onClose();
      if (!user && savedUser) onCreated?.(savedUser);
    },
  });
  const { getInputProps, values } = form.fields;

  return (
    <FormDialog
      title={user ? `Edit ${user.displayName}` : 'Add person'}
      form={form}
      submitLabel={user ? 'Save' : 'Add person'}
      onClose={onClose}
    >
      <DuressNotice userId={id} />
      <TextInput label="Name" autoComplete="off" data-autofocus {...getInputProps('displayName')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label="Email" type="email" autoComplete="off" {...getInputProps('email')} />
        <TextInput
          label="Phone"
          type="tel"
          placeholder="With + and country code"
          autoComplete="off"
          {...getInputProps('phone')}
        />
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        Enter either or both. Someone with no email cannot sign in, and uses texts from a basic phone.
      </Text>
      {id === session.getUser().id && form.fields.isDirty('email') && (
        <PasswordInput
          label="Current password"
          description="Needed to change your own email."
          autoComplete="current-password"
          {...getInputProps('currentPassword')}
        />
      )}
      {!values.email && values.phone && (
        <NativeSelect
          label="Language of their texts"
          data={LANGUAGE_OPTIONS}
          {...getInputProps('language')}
        />
      )}
      <NativeSelect
        label="Role"
        description={ROLE_DESCRIPTIONS[values.role]}
        data={ROLE_OPTIONS}
        {...getInputProps('role')}
      />
      <MultiSelect
        label="Teams"
        description="Their managers see this person’s position and hear of their missed timers."
        {...getPickerProps(teams, (team) => team.name)}
        {...getInputProps('teamIds')}
      />
      {TEAM_MANAGER_ROLES.includes(values.role) && (
        <OversightField
          value={values.oversees}
          error={form.fields.errors.oversees}
          onChange={(oversees) => form.fields.setFieldValue('oversees', oversees)}
        />
      )}
    </FormDialog>
  );
}
