import { Api } from '@safety/client/api';
import { createCodePrompt } from '@safety/client/code-prompt';
import { emailSchema, MAX_PASSWORD_LENGTH } from '@safety/core/accounts/commands';
import type { SignInInput } from '@safety/core/accounts/endpoints';
import { nameSchema } from '@safety/core/fields';
import { omit } from 'es-toolkit';
import { useFormik, type FormikErrors } from 'formik';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useRuntime } from '../shell/hooks';
import { Banner } from '../ui/banner';
import { Button, IconButton } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Stack } from '../ui/stack';
import { TextField } from '../ui/text-field';
import { ForgotPasswordButton } from './forgot-password-button';
import { isKnownAccount, saveKnownAccount } from './known-accounts';
import { messages } from './messages';
import { CodeStep, type PendingSignIn } from './second-factor/code-step';
import {
  MAX_SERVER_ADDRESS_LENGTH,
  parseServerAddress,
  readLastServerUrl,
  writeLastServerUrl,
} from './server-address';
import { describeSignInFailure, type SignInFailure } from './sign-in-failure';
import { SsoButton } from './sso-button';

type SignInValues = Record<'serverAddress' | 'email' | 'password', string>;

interface SignInFormProps {
  /** If null, the form asks for it. */
  serverUrl: string | null;
  /** If undefined, the form asks for it. */
  email?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ serverUrl, email, onSignedIn }: SignInFormProps): ReactNode {
  const { client, device } = useRuntime();
  const t = useTranslate();
  const emailInputRef = useRef<TextInput>(null);
  const passwordInputRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [codeStep, setCodeStep] = useState<PendingSignIn | null>(null);
  const [isAccountChecked, setIsAccountChecked] = useState(false);

  function resolveServer({ serverAddress }: SignInValues): ReturnType<typeof parseServerAddress> {
    return serverUrl === null ? parseServerAddress(serverAddress, device.requiresHttps) : { serverUrl };
  }

  function validateValues(values: SignInValues): FormikErrors<SignInValues> {
    const errors: FormikErrors<SignInValues> = {};
    const server = resolveServer(values);
    if ('error' in server) errors.serverAddress = t(server.error);
    if (!emailSchema.safeParse(values.email).success) errors.email = t(messages.emailInvalid);
    if (values.password === '') errors.password = t(messages.passwordMissing);
    return errors;
  }

  function completeSignIn(signedInServerUrl: string): void {
    if (serverUrl === null) writeLastServerUrl(device.store, signedInServerUrl).catch(device.reportError);
    onSignedIn?.();
  }

  /** A typed address counts as complete once the email after it is, so that no half-typed host is contacted. */
  function findSsoServerUrl(values: SignInValues): string | null {
    const server = resolveServer(values);
    return 'serverUrl' in server && emailSchema.safeParse(values.email).success
      ? server.serverUrl
      : serverUrl;
  }

  async function requestSession(url: string, input: SignInInput): Promise<void> {
    await client.signIn(url, { ...input, deviceName: nameSchema.safeParse(device.name).data });
    saveKnownAccount(device.store, { serverUrl: url, email: input.email }).catch(device.reportError);
    completeSignIn(url);
  }

  async function signIn(values: SignInValues): Promise<void> {
    const server = resolveServer(values);
    if ('error' in server) return;
    Keyboard.dismiss();
    setFailure(null);
    const input = { email: values.email, password: values.password };
    try {
      await requestSession(server.serverUrl, input).catch(async (error: unknown) => {
        const prompt = await createCodePrompt(new Api({ ...device, ...server }), input, error);
        setCodeStep({ ...prompt, signIn: (code) => requestSession(server.serverUrl, { ...input, code }) });
      });
    } catch (error) {
      const account = { serverUrl: server.serverUrl, email: values.email };
      const isKnown =
        email !== undefined || (await isKnownAccount(device.store, account).catch(device.reportError));
      setFailure(describeSignInFailure(error, isKnown === true));
    }
  }

  const form = useFormik<SignInValues>({
    initialValues: { serverAddress: '', email: email ?? '', password: '' },
    validate: validateValues,
    onSubmit: signIn,
  });
  const accountErrors = isAccountChecked ? omit(validateValues(form.values), ['password']) : {};
  const errors: FormikErrors<SignInValues> = form.submitCount > 0 ? form.errors : accountErrors;

  const { setValues } = form;
  useEffect(() => {
    if (serverUrl !== null) return;
    readLastServerUrl(device.store)
      .then(
        (lastServerUrl = '') =>
          void setValues((values) => ({ ...values, serverAddress: values.serverAddress || lastServerUrl })),
      )
      .catch(device.reportError);
  }, [serverUrl, device, setValues]);

  function changeEmail(text: string): void {
    setFailure(null);
    form.handleChange('email')(text);
  }

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  function resolveAccount(): { api: Api; email: string } | null {
    setIsAccountChecked(true);
    const server = resolveServer(form.values);
    if ('error' in server || !emailSchema.safeParse(form.values.email).success) return null;
    return { api: new Api({ ...device, ...server }), email: form.values.email };
  }

  if (codeStep) return <CodeStep {...codeStep} onBack={() => setCodeStep(null)} />;
  return (
    <Stack gap="lg">
      {serverUrl === null && (
        <TextField
          label={t(messages.serverAddress)}
          placeholder="safety.example.org"
          value={form.values.serverAddress}
          onChangeText={form.handleChange('serverAddress')}
          error={errors.serverAddress}
          maxLength={MAX_SERVER_ADDRESS_LENGTH}
          isLeftToRight
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailInputRef.current?.focus()}
        />
      )}
      {email === undefined && (
        <TextField
          ref={emailInputRef}
          label={t(messages.email)}
          value={form.values.email}
          onChangeText={changeEmail}
          error={errors.email}
          isLeftToRight
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInputRef.current?.focus()}
        />
      )}
      <TextField
        ref={passwordInputRef}
        label={t(messages.password)}
        value={form.values.password}
        onChangeText={form.handleChange('password')}
        error={errors.password}
        maxLength={MAX_PASSWORD_LENGTH}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            color="secondary"
            label={t(isPasswordVisible ? messages.hideCharacters : messages.showCharacters)}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {failure && <Banner tone="danger" title={t(failure.title)} message={t(failure.hint)} />}
      <Button label={t(messages.signIn)} isBusy={form.isSubmitting} onPress={submitForm} />
      <SsoButton
        serverUrl={findSsoServerUrl(form.values)}
        email={form.values.email}
        onFailure={setFailure}
        onSignedIn={completeSignIn}
      />
      <ForgotPasswordButton key={form.values.email} resolveAccount={resolveAccount} />
    </Stack>
  );
}
