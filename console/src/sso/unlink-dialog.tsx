import { Select, Text } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import type { User } from '@safety/core/accounts/records';
import { joinParts } from '@safety/core/formatting';
import { ssoEndpoints } from '@safety/core/sso/endpoints';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormDialog } from '../ui/form';
import { useSchemaForm } from '../ui/use-schema-form';

const MAX_SHOWN_OPTIONS = 50;

const choiceSchema = z.object({ id: z.guid('Choose a person') });

export function UnlinkDialog({ users, onClose }: { users: User[]; onClose: () => void }): ReactNode {
  const { api } = useSession();
  const form = useSchemaForm({
    schema: choiceSchema,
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
        searchable
        limit={MAX_SHOWN_OPTIONS}
        data={users.map(({ id, displayName, email }) => ({
          value: id,
          label: joinParts([displayName, email]),
        }))}
        {...form.fields.getInputProps('id')}
      />
    </FormDialog>
  );
}
