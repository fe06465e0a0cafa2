import type { SignOutCause } from '@safety/client/client';
import Phone from 'lucide-react-native/icons/phone';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import type { ReactNode } from 'react';
import { useExternalApps } from '../shell/use-external-apps';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { PhoneNumber } from '../ui/phone-number';
import { Stack } from '../ui/stack';
import { messages } from './messages';

export function InterruptedAlarmBanner({
  emergencyNumber,
}: Pick<SignOutCause, 'emergencyNumber'>): ReactNode {
  const t = useTranslate();
  const { startCall } = useExternalApps();
  return (
    <Stack gap="sm">
      <Banner tone="alarm" title={t(messages.interruptedAlarm)} message={t(messages.interruptedAlarmHint)} />
      {emergencyNumber ? (
        <>
          <PhoneNumber value={emergencyNumber} />
          <Button
            label={t(handlingMessages.call)}
            icon={Phone}
            tone="danger"
            onPress={() => startCall(emergencyNumber)}
          />
        </>
      ) : null}
    </Stack>
  );
}
