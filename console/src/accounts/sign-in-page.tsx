import { Anchor, Button, PasswordInput, Text, TextInput } from '@mantine/core';
import { UnreachableError } from '@safety/client/api';
import { createCodePrompt, type CodePrompt } from '@safety/client/code-prompt';
import { signInInputSchema, type SignInInput } from '@safety/core/accounts/endpoints';
import { FORGOT_PASSWORD_PATH } from '@safety/core/administration/console-paths';
import { Problem } from '@safety/core/problem';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { publicApi, SERVER_URL } from '../shell/browser-client';
import { useClient } from '../shell/client-context';
import { SsoButton } from '../sso/sso-button';
import { describeError } from '../ui/feedback';
import { Form } from '../ui/form';
import { Notice } from '../ui/notice';
import { useSchemaForm } from '../ui/use-schema-form';
import { getDeviceName } from './device-name';
import { PublicPage } from './public-page';
import { CodeStep } from './second-factor/code-step';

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
  const [prompt, setPrompt] = useState<CodePrompt | null>(null);
  const signIn = (input: SignInInput): Promise<void> =>
    client.signIn(SERVER_URL, { ...input, deviceName: getDeviceName() });
  const form = useSchemaForm({
    schema: signInInputSchema,
    initialValues: { email, password: '' },
    submit: (input) =>
      signIn(input).catch(async (error: unknown) =>
        setPrompt(await createCodePrompt(publicApi, input, error)),
      ),
  });
  if (prompt)
    return (
      <CodeStep
        {...prompt}
        signIn={(code) => signIn({ ...form.fields.values, code })}
        onBack={() => setPrompt(null)}
      />
    );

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
        <Anchor component={Link} to={FORGOT_PASSWORD_PATH} inherit underline="always">
          Forgot password?
        </Anchor>{' '}
        For an account, ask an admin of your organization.
      </Text>
    </PublicPage>
  );
}
