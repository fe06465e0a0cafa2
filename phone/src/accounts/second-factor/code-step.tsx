import type { CodePrompt } from '@safety/client/code-prompt';
import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { useFormik, type FormikHelpers } from 'formik';
import type { ReactNode } from 'react';
import { describeError } from '../../shell/requests';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Stack } from '../../ui/stack';
import { messages as accountMessages } from '../messages';
import { CodeField, RecoveryCodes, SetupKey } from './fields';

interface CodeValues {
  code: string;
}

export interface PendingSignIn extends CodePrompt {
  signIn: (code: string) => Promise<void>;
}

/** Follows a right password. */
export function CodeStep({ enrollment, signIn, onBack }: PendingSignIn & { onBack: () => void }): ReactNode {
  const t = useTranslate();
  const form = useFormik<CodeValues>({
    initialValues: { code: '' },
    validate: ({ code }) => (code.trim() === '' ? { code: t(credentialRefusals.codeMissing) } : {}),
    onSubmit: ({ code }, helpers: FormikHelpers<CodeValues>) =>
      signIn(code).catch((error: unknown) => helpers.setFieldError('code', describeError(error, t))),
  });

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <Stack gap="lg">
      {enrollment && (
        <>
          <Banner tone="caution" title={t(credentialRefusals.secondFactorRequired)} />
          <SetupKey uri={enrollment.uri} />
          <RecoveryCodes codes={enrollment.recoveryCodes} />
        </>
      )}
      <CodeField
        acceptsRecoveryCode={!enrollment}
        value={form.values.code}
        onChange={form.handleChange('code')}
        onSubmit={submitForm}
        error={form.submitCount > 0 ? form.errors.code : undefined}
      />
      <Button label={t(accountMessages.signIn)} isBusy={form.isSubmitting} onPress={submitForm} />
      <Button variant="plain" label={t(commonMessages.back)} onPress={onBack} />
    </Stack>
  );
}
