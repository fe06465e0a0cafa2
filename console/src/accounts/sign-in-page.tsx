import { Button, PasswordInput, Text, TextInput } from '@mantine/core';
import { UnreachableError } from '@safety/client/api';
import { signInInputSchema } from '@safety/core/accounts/endpoints';
import { Problem } from '@safety/core/problem';
import type { ReactNode } from 'react';
import { SERVER_URL } from '../shell/browser-client';
import { useClient } from '../shell/client-context';
import { SsoButton } from '../sso/sso-button';
import { describeError } from '../ui/feedback';
import { Form } from '../ui/form';
import { Notice } from '../ui/notice';
import { useSchemaForm } from '../ui/use-schema-form';
import { getDeviceName } from './device-name';
import { PublicPage } from './public-page';

function SignInError({ error }: { error: Error }): ReactNode {
  if (error instanceof Problem && error.code === 'invalid_credentials') {
    return (
      <Notice tone="danger">
        <Text fw={700}>Check your email and password.</Text>
        <Text size="sm">If both are right: {error.message}</Text>
      </Notice>
    );
  }
  return (
    <Notice tone="danger">
      <Text fw={700}>{error instanceof UnreachableError ? "Can't reach sign-in" : describeError(error)}</Text>
    </Notice>
  );
}

function SignInForm({ email }: { email: string }): ReactNode {
  const client = useClient();
  const form = useSchemaForm({
    schema: signInInputSchema,
    initialValues: { email, password: '' },
    submit: (input) => client.signIn(SERVER_URL, { ...input, deviceName: getDeviceName() }),
  });
  const buttons = (
    <>
      <Button type="submit" loading={form.isSubmitting}>
        Sign in
      </Button>
      <SsoButton
        email={form.fields.values.email}
        onInvalidEmail={(message) => form.fields.setFieldError('email', message)}
      />
    </>
  );
  return (
    <Form form={{ ...form, error: null }} footer={buttons}>
      <TextInput
        label="Email"
        type="email"
        autoComplete="username"
        autoFocus
        {...form.fields.getInputProps('email')}
      />
      <PasswordInput
        label="Password"
        autoComplete="current-password"
        {...form.fields.getInputProps('password')}
      />
      {form.error && <SignInError error={form.error} />}
    </Form>
  );
}

export function SignInPage({ email = '', notice }: { email?: string; notice?: string }): ReactNode {
  return (
    <PublicPage title="Sign in">
      {notice && <Notice tone="caution">{notice}</Notice>}
      <SignInForm email={email} />
      <Text size="sm" c="dimmed">
        No account, or forgot your password? Ask an admin of your organization for a password link.
      </Text>
    </PublicPage>
  );
}
