import { Select, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import type { User } from '@safety/core/accounts/records';
import { joinParts } from '@safety/core/formatting';
import { ssoEndpoints } from '@safety/core/sso/endpoints';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormDialog } from '../ui/form';
import { chosenPersonSchema, getPickerProps } from '../ui/picker-props';
import { useSchemaForm } from '../ui/use-schema-form';

export function UnlinkDialog({ users, onClose }: { users: User[]; onClose: () => void }): ReactNode {
  const { api } = useSession();
  const form = useSchemaForm({
    schema: z.object({ id: chosenPersonSchema }),
    initialValues: { id: null },
    submit: (params) => api.callEndpoint(ssoEndpoints.unlinkUser, { params }),
    successMessage: 'Company account unlinked',
    onSuccess: onClose,
  });
  return (
    <FormDialog title="Unlink a company account" form={form} submitLabel="Unlink" onClose={onClose}>
      <Text>
        For someone whose account at the provider was deleted and made again. Their next sign-in is matched by
        email address. They stay signed in.
      </Text>
      <Select
        label="Person"
        {...getPickerProps(users, ({ displayName, email }) => joinParts([displayName, email]))}
        {...form.fields.getInputProps('id')}
      />
    </FormDialog>
  );
}
