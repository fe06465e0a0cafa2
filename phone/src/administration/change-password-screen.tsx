import { useSession } from '@safety/client/react/session-hooks';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, passwordSchema } from '@safety/core/accounts/commands';
import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { useFormik, type FormikErrors, type FormikHelpers } from 'formik';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { messages as accountMessages } from '../accounts/messages';
import { useDiscardGuard, useStackNavigation } from '../shell/navigation';
import { describeError, getRefusedField } from '../shell/requests';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { showToast } from '../ui/toast';
import { messages } from './messages';

type PasswordValues = Record<'currentPassword' | 'newPassword' | 'repeatedPassword', string>;

export function ChangePasswordScreen(): ReactNode {
  const { api } = useSession();
  const navigation = useStackNavigation();
  const t = useTranslate();
  const newInputRef = useRef<TextInput>(null);
  const repeatedInputRef = useRef<TextInput>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const lengthRule = t(messages.lengthRule, { count: MIN_PASSWORD_LENGTH });

  const form = useFormik<PasswordValues>({
    initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    validate: validateValues,
    onSubmit: changePassword,
  });
  const markSaved = useDiscardGuard(form.dirty);

  function validateValues(values: PasswordValues): FormikErrors<PasswordValues> {
    const errors: FormikErrors<PasswordValues> = {};
    if (values.currentPassword === '') errors.currentPassword = t(accountMessages.passwordMissing);
    if (!passwordSchema.safeParse(values.newPassword).success) errors.newPassword = lengthRule;
    if (values.repeatedPassword !== values.newPassword) errors.repeatedPassword = t(messages.passwordsDiffer);
    return errors;
  }

  async function changePassword(
    { repeatedPassword, ...body }: PasswordValues,
    helpers: FormikHelpers<PasswordValues>,
  ): Promise<void> {
    setFailure(null);
    try {
      // Never queued, because the outbox would store both passwords on the phone.
      await api.callEndpoint(administrationEndpoints.changePassword, { body });
    } catch (error) {
      const fieldName = getRefusedField(error);
      if (fieldName) helpers.setFieldError(fieldName, describeError(error, t));
      else setFailure(describeError(error, t));
      return;
    }
    markSaved();
    showToast(t(messages.passwordChanged), 'safe');
    if (navigation.isFocused()) navigation.goBack();
  }

  function getFieldProps(name: keyof PasswordValues): ComponentProps<typeof TextField> {
    return {
      label: t(messages[name]),
      value: form.values[name],
      onChangeText: form.handleChange(name),
      error: form.submitCount > 0 ? form.errors[name] : undefined,
      maxLength: MAX_PASSWORD_LENGTH,
      secureTextEntry: true,
      autoCapitalize: 'none',
      autoCorrect: false,
      autoComplete: name === 'currentPassword' ? 'current-password' : 'new-password',
    };
  }

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <Screen
      footer={<Button label={t(messages.changePassword)} isBusy={form.isSubmitting} onPress={submitForm} />}
    >
      {failure && <Banner tone="danger" title={failure} />}
      <Text color="secondary">{t(messages.otherDevices)}</Text>
      <TextField
        {...getFieldProps('currentPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newInputRef.current?.focus()}
      />
      <TextField
        ref={newInputRef}
        {...getFieldProps('newPassword')}
        hint={lengthRule}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatedInputRef.current?.focus()}
      />
      <TextField
        ref={repeatedInputRef}
        {...getFieldProps('repeatedPassword')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
