import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { MAX_CODE_LENGTH } from '@safety/core/accounts/endpoints';
import { formatSetupKey, TOTP_LENGTH } from '@safety/core/accounts/second-factor';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../shell/hooks';
import { Button } from '../../ui/button';
import { extractDigits } from '../../ui/digits';
import { useTranslate } from '../../ui/locale';
import { Panel } from '../../ui/panel';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { messages } from './messages';

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  onSubmit?: () => void;
  error?: string;
  acceptsRecoveryCode?: boolean;
}

export function CodeField({
  value,
  onChange,
  onSubmit,
  error,
  acceptsRecoveryCode,
}: CodeFieldProps): ReactNode {
  const t = useTranslate();
  const [isRecoveryCode, setIsRecoveryCode] = useState(false);

  function switchKind(): void {
    setIsRecoveryCode(!isRecoveryCode);
    onChange('');
  }

  return (
    <Stack gap="xs">
      <TextField
        label={t(isRecoveryCode ? messages.recoveryCode : messages.code)}
        hint={isRecoveryCode || error ? undefined : t(credentialRefusals.codeMissing)}
        error={error}
        value={value}
        onChangeText={(text) => onChange(isRecoveryCode ? text : extractDigits(text).slice(0, TOTP_LENGTH))}
        maxLength={MAX_CODE_LENGTH}
        isLeftToRight
        inputMode={isRecoveryCode ? 'text' : 'numeric'}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
      {acceptsRecoveryCode && (
        <Button
          variant="plain"
          label={t(isRecoveryCode ? messages.switchToApp : messages.switchToRecoveryCode)}
          onPress={switchKind}
        />
      )}
    </Stack>
  );
}

/** A phone cannot scan its own screen, so it hands the key to the authenticator app by its address. */
export function SetupKey({ uri }: { uri: string }): ReactNode {
  const { externalApps, reportError } = useDevice();
  const t = useTranslate();
  const [hasFailed, setHasFailed] = useState(false);

  async function openAuthenticator(): Promise<void> {
    setHasFailed((await externalApps.openUrl(uri).catch(reportError)) !== true);
  }

  return (
    <Panel>
      <Stack gap="sm">
        <Button variant="outline" label={t(messages.addToApp)} onPress={() => void openAuthenticator()} />
        <Text variant="small" color={hasFailed ? 'danger' : 'secondary'} aria-live="polite">
          {t(hasFailed ? messages.noApp : messages.setupKey)}
        </Text>
        <Text variant="figures" selectable>
          {formatSetupKey(uri)}
        </Text>
      </Stack>
    </Panel>
  );
}

export function RecoveryCodes({ codes }: { codes: string[] }): ReactNode {
  const t = useTranslate();
  return (
    <Panel tone="caution">
      <Stack gap="sm">
        <Text role="heading" variant="heading">
          {t(messages.recoveryCodes)}
        </Text>
        <Text color="secondary">{t(messages.recoveryCodesHint)}</Text>
        <Text variant="figures" selectable>
          {codes.join('\n\n')}
        </Text>
      </Stack>
    </Panel>
  );
}
