import { Button, Text, TextInput } from '@mantine/core';
import { administrationEndpoints, passwordChangeSchema } from '@safety/core/administration/endpoints';
import { Problem } from '@safety/core/problem';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { publicApi, SERVER_URL } from '../shell/browser-client';
import { CopyField } from '../ui/copy-field';
import { Form } from '../ui/form';
import { Notice } from '../ui/notice';
import { QueryResult } from '../ui/states';
import { useSchemaForm } from '../ui/use-schema-form';
import { NewPasswordFields, requireRepeatedPassword } from './new-password-fields';
import { PublicPage } from './public-page';

const formSchema = requireRepeatedPassword(passwordChangeSchema.pick({ newPassword: true }));

function SetPasswordForm({ token, onSuccess }: { token: string; onSuccess: () => void }): ReactNode {
  const link = useQuery({
    queryKey: [administrationEndpoints.checkPasswordLink.path, token],
    queryFn: () => publicApi.callEndpoint(administrationEndpoints.checkPasswordLink, { body: { token } }),
    staleTime: 'static',
  });
  const form = useSchemaForm({
    schema: formSchema,
    initialValues: { newPassword: '', repeatedPassword: '' },
    submit: ({ newPassword }) =>
      publicApi.callEndpoint(administrationEndpoints.setPassword, { body: { token, newPassword } }),
    onSuccess,
  });

  if (link.error instanceof Problem && link.error.code === 'not_found')
    return <Notice tone="caution">{link.error.message}</Notice>;

  const submitButton = (
    <Button type="submit" loading={form.isSubmitting}>
      Set password
    </Button>
  );
  return (
    <QueryResult query={link}>
      {({ email, orgName }) => (
        <Form form={form} footer={submitButton}>
          <TextInput
            label={`Your account at ${orgName}`}
            value={email}
            autoComplete="username"
            variant="filled"
            readOnly
          />
          <NewPasswordFields fields={form.fields} />
        </Form>
      )}
    </QueryResult>
  );
}

export function SetPasswordPage(): ReactNode {
  const token = useLocation().hash.slice(1);
  const [usedToken, setUsedToken] = useState<string | null>(null);
  return (
    <PublicPage title="Set your password">
      {usedToken === token ? (
        <>
          <Notice tone="safe">Your password is set.</Notice>
          <Text>Now sign in to the Workforce Safety app on your phone.</Text>
          <CopyField label="Server address, if the app asks for it" value={SERVER_URL} />
          <Button component={Link} to="/">
            Sign in to the console
          </Button>
        </>
      ) : (
        <SetPasswordForm token={token} onSuccess={() => setUsedToken(token)} />
      )}
    </PublicPage>
  );
}
