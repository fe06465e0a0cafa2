import { PasswordInput, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { administrationEndpoints, passwordChangeSchema } from '@safety/core/administration/endpoints';
import type { ReactNode } from 'react';
import { FormDialog } from '../ui/form';
import { useSchemaForm } from '../ui/use-schema-form';
import { NewPasswordFields, requireRepeatedPassword } from './new-password-fields';

const formSchema = requireRepeatedPassword(passwordChangeSchema);

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const form = useSchemaForm({
    schema: formSchema,
    initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    submit: ({ repeatedPassword, ...body }) =>
      session.api.callEndpoint(administrationEndpoints.changePassword, { body }),
    successMessage: 'Password changed.',
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Change password" form={form} submitLabel="Change password" onClose={onClose}>
      <Text>
        Your other devices keep only SOS and timers. Sign in again on your phone, or it will get no alerts.
        Revoke any device that you do not know.
      </Text>
      {/* Tells a password manager which entry to update. */}
      <input value={session.getUser().email ?? ''} autoComplete="username" readOnly hidden />
      <PasswordInput
        label="Current password"
        autoComplete="current-password"
        data-autofocus
        {...form.fields.getInputProps('currentPassword')}
      />
      <NewPasswordFields fields={form.fields} />
    </FormDialog>
  );
}
