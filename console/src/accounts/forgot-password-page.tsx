import { Anchor, Button, Text, TextInput } from '@mantine/core';
import { emailSchema } from '@safety/core/accounts/commands';
import { authEndpoints, RESET_LINK_MINUTES } from '@safety/core/accounts/endpoints';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { z } from 'zod';
import { publicApi } from '../shell/browser-client';
import { Form } from '../ui/form';
import { Notice } from '../ui/notice';
import { useSchemaForm } from '../ui/use-schema-form';
import { PublicPage } from './public-page';

const formSchema = z.object({ email: emailSchema });

function ForgotPasswordForm(): ReactNode {
  const [isSent, setIsSent] = useState(false);
  const form = useSchemaForm({
    schema: formSchema,
    initialValues: { email: '' },
    submit: (body) => publicApi.callEndpoint(authEndpoints.requestPasswordReset, { body }),
    onSuccess: () => setIsSent(true),
  });
  if (isSent) {
    return (
      <Notice tone="safe">
        If {form.fields.values.email} has an account, a link is on its way. It works for {RESET_LINK_MINUTES}{' '}
        minutes. If none arrives, ask an admin.
      </Notice>
    );
  }
  const submitButton = (
    <Button type="submit" loading={form.isSubmitting}>
      Email me a link
    </Button>
  );
  return (
    <Form form={form} footer={submitButton}>
      <Text>
        After a new password, your phone keeps SOS and timers, but gets no alerts until you sign in again.
      </Text>
      <TextInput
        label="Email"
        type="email"
        autoComplete="username"
        autoFocus
        {...form.fields.getInputProps('email')}
      />
    </Form>
  );
}

export function ForgotPasswordPage(): ReactNode {
  return (
    <PublicPage title="Forgot password">
      <ForgotPasswordForm />
      <Anchor component={Link} to="/" size="sm">
        Back to sign-in
      </Anchor>
    </PublicPage>
  );
}
