import { Stack, Text, TextInput, type TextInputProps } from '@mantine/core';
import { formatSetupKey } from '@safety/core/accounts/second-factor';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { CopyField } from '../../ui/copy-field';
import { Notice } from '../../ui/notice';

export function CodeInput({
  acceptsRecoveryCode,
  ...props
}: TextInputProps & { acceptsRecoveryCode?: boolean }): ReactNode {
  return (
    <TextInput
      label="Code"
      description={`From your authenticator app${acceptsRecoveryCode ? ', or a recovery code' : ''}.`}
      autoComplete="one-time-code"
      spellCheck={false}
      {...props}
    />
  );
}

export function SetupKey({ uri }: { uri: string }): ReactNode {
  return (
    <Stack gap="xs">
      <Text>Scan this with an authenticator app, or type the key into it.</Text>
      <QRCodeSVG value={uri} size={196} marginSize={4} title="QR code for the authenticator app" />
      <Text className="monospace" aria-label="Setup key" role="note">
        {formatSetupKey(uri)}
      </Text>
    </Stack>
  );
}

export function RecoveryCodes({ codes }: { codes: string[] }): ReactNode {
  return (
    <>
      <CopyField label="Recovery codes" value={codes.join('\n')} />
      <Notice tone="caution">
        Keep these somewhere other than your phone. Each signs you in once without the app, and they are shown
        only now.
      </Notice>
    </>
  );
}
