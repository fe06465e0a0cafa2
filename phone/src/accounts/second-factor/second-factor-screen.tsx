import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { MAX_PASSWORD_LENGTH } from '@safety/core/accounts/commands';
import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { secondFactorEndpoints, type SecondFactorStatus } from '@safety/core/accounts/second-factor';
import { createFieldProblem } from '@safety/core/problem';
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../shell/navigation';
import { describeError, getRefusedField } from '../../shell/requests';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { messages as accountMessages } from '../messages';
import { CodeField, RecoveryCodes, SetupKey } from './fields';
import { messages } from './messages';

/** Words `error` for the field that it names, or else for the banner. */
function useFormErrors(error: Error | null): Partial<Record<string, string>> {
  const t = useTranslate();
  if (!error) return {};
  return { [getRefusedField(error) ?? 'banner']: describeError(error, t) };
}

function StatusStep({
  status,
  onStarted,
}: {
  status: SecondFactorStatus;
  onStarted: (uri: string) => void;
}): ReactNode {
  const { api } = useSession();
  const navigation = useStackNavigation();
  const t = useTranslate();
  const { isEnabled, isRequired, recoveryCodeCount } = status;
  const [password, setPassword] = useState('');
  const [code, setCode] = useState('');

  // Never queued, because the outbox would store the password on the phone.
  const request = useMutation({
    async mutationFn(action: 'start' | 'disable') {
      if (password === '') throw createFieldProblem('password', credentialRefusals.passwordMissing);
      const body = { password, code: code.trim() || undefined };
      if (action === 'start') {
        onStarted((await api.callEndpoint(secondFactorEndpoints.startEnrollment, { body })).uri);
        return;
      }
      await api.callEndpoint(secondFactorEndpoints.disable, { body });
      showToast(t(messages.isOff), 'safe');
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const errors = useFormErrors(request.error);

  function submitRequest(action: 'start' | 'disable'): void {
    if (!request.isPending) request.mutate(action);
  }

  const footer = (
    <Button
      label={t(isEnabled ? messages.replace : messages.setUp)}
      isBusy={request.isPending}
      onPress={() => submitRequest('start')}
    />
  );
  return (
    <Screen footer={footer}>
      {isEnabled ? (
        <Banner
          tone="safe"
          title={t(messages.isOn)}
          message={t(messages.codesLeft, { total: recoveryCodeCount })}
        />
      ) : (
        <Banner
          tone={isRequired ? 'caution' : 'neutral'}
          title={t(messages.isOff)}
          message={isRequired ? t(credentialRefusals.secondFactorRequired) : undefined}
        />
      )}
      <Text color="secondary">{t(messages.explanation)}</Text>
      <TextField
        label={t(accountMessages.password)}
        value={password}
        onChangeText={setPassword}
        error={errors.password}
        maxLength={MAX_PASSWORD_LENGTH}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isEnabled && <CodeField acceptsRecoveryCode value={code} onChange={setCode} error={errors.code} />}
      {errors.banner && <Banner tone="danger" title={errors.banner} />}
      {isEnabled && !isRequired && (
        <Button
          variant="outline"
          tone="danger"
          label={t(messages.turnOff)}
          onPress={() => submitRequest('disable')}
        />
      )}
    </Screen>
  );
}

function ConfirmationStep({ uri }: { uri: string }): ReactNode {
  const { api } = useSession();
  const navigation = useStackNavigation();
  const t = useTranslate();
  const [code, setCode] = useState('');
  const request = useMutation({
    async mutationFn() {
      if (code === '') throw createFieldProblem('code', credentialRefusals.codeMissing);
      return api.callEndpoint(secondFactorEndpoints.confirmEnrollment, { body: { code } });
    },
  });
  const errors = useFormErrors(request.error);

  function confirmCode(): void {
    if (!request.isPending) request.mutate();
  }

  if (request.data) {
    return (
      <Screen footer={<Button label={t(commonMessages.done)} onPress={() => navigation.goBack()} />}>
        <Banner tone="safe" title={t(messages.isOn)} />
        <RecoveryCodes codes={request.data.recoveryCodes} />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label={t(messages.turnOn)} isBusy={request.isPending} onPress={confirmCode} />}>
      <SetupKey uri={uri} />
      <CodeField value={code} onChange={setCode} onSubmit={confirmCode} error={errors.code} />
      {errors.banner && <Banner tone="danger" title={errors.banner} />}
    </Screen>
  );
}

export function SecondFactorScreen(): ReactNode {
  const t = useTranslate();
  const status = useEndpoint(secondFactorEndpoints.readStatus, { params: { id: useUser().id } });
  const [uri, setUri] = useState<string | null>(null);
  if (uri) return <ConfirmationStep uri={uri} />;
  // A cached status predates the last change, so it is not shown.
  if (status.isSuccess && status.isFetchedAfterMount)
    return <StatusStep status={status.data} onStarted={setUri} />;
  const retry = { label: t(commonMessages.retry), onPress: () => void status.refetch() };
  return (
    <Screen>
      {status.error ? (
        <EmptyState icon={CloudOff} title={describeError(status.error, t)} action={retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
