import { findEmergencyNumber } from '@safety/client/emergencies/alarm-status';
import { useOrg, useRecords, useUser } from '@safety/client/react/record-hooks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useExternalApps } from '../shell/use-external-apps';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { useTranslate } from '../ui/locale';
import { PhoneNumber } from '../ui/phone-number';
import { Section } from '../ui/section';
import { messages as emergencyMessages } from './messages';
import { messages } from './own-alarm-messages';

export function useEmergencyNumber(): string | null {
  return findEmergencyNumber(useUser(), useRecords('team'), useOrg());
}

/** SMS and a call to the emergency number, which need no data connection. */
export function FallbackContacts({ smsText, hint }: { smsText: string; hint?: string }): ReactNode {
  const t = useTranslate();
  const { composeSms, startCall } = useExternalApps();
  const phoneNumber = useEmergencyNumber();
  if (!phoneNumber)
    return (
      <Banner tone="neutral" icon={Phone} title={t(messages.noNumber)} message={t(messages.noNumberHint)} />
    );
  return (
    <Section
      title={t(messages.emergencyNumber)}
      footnote={hint}
      trailing={<PhoneNumber value={phoneNumber} />}
    >
      <ButtonRow>
        <Button
          label={t(messages.sendSms)}
          icon={MessageSquareText}
          onPress={() => composeSms(phoneNumber, smsText)}
        />
        <Button label={t(emergencyMessages.call)} icon={Phone} onPress={() => startCall(phoneNumber)} />
      </ButtonRow>
    </Section>
  );
}
