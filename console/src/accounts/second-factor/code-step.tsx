import { Button, Text } from '@mantine/core';
import type { CodePrompt } from '@safety/client/code-prompt';
import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { codeInputSchema } from '@safety/core/accounts/second-factor';
import type { ReactNode } from 'react';
import { Form } from '../../ui/form';
import { useSchemaForm } from '../../ui/use-schema-form';
import { CodeInput, RecoveryCodes, SetupKey } from './fields';

interface CodeStepProps extends CodePrompt {
  signIn: (code: string) => Promise<void>;
  onBack: () => void;
}

/** Follows a right password. */
export function CodeStep({ enrollment, signIn, onBack }: CodeStepProps): ReactNode {
  const form = useSchemaForm({
    schema: codeInputSchema,
    initialValues: { code: '' },
    submit: ({ code }) => signIn(code),
  });
  const buttons = (
    <>
      <Button type="submit" loading={form.isSubmitting}>
        Sign in
      </Button>
      <Button variant="default" onClick={onBack}>
        Back
      </Button>
    </>
  );
  return (
    <Form form={form} footer={buttons}>
      {enrollment && (
        <>
          <Text fw={700}>{credentialRefusals.secondFactorRequired.en}</Text>
          <SetupKey uri={enrollment.uri} />
          <RecoveryCodes codes={enrollment.recoveryCodes} />
        </>
      )}
      <CodeInput
        acceptsRecoveryCode={!enrollment}
        autoFocus={!enrollment}
        {...form.fields.getInputProps('code')}
      />
    </Form>
  );
}
