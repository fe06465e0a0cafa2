import { useDuressWarning } from '@safety/client/emergencies/hooks';
import { isUnderDuress, type Emergency } from '@safety/core/emergencies/records';
import { getStatusTone } from '@safety/core/emergencies/status';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useExternalApps } from '../shell/use-external-apps';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { useFormatter, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { PhoneNumber } from '../ui/phone-number';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { DuressBanner } from './duress-banner';
import { KindAnnunciator } from './kind-annunciator';
import { messages } from './messages';
import { UnsentUpdates } from './unsent-updates';

export function EmergencySummary({ emergency, now }: { emergency: Emergency; now: number }): ReactNode {
  const t = useTranslate();
  const { formatAge, formatRecentTime } = useFormatter();
  const { startCall, openDirections } = useExternalApps();

  const { id, subjectId, subjectName, task, position, openedAt } = emergency;
  const duress = useDuressWarning(subjectId) !== undefined || isUnderDuress(emergency);
  const phoneNumber = duress ? null : emergency.subjectPhone;
  return (
    <Stack>
      {duress && <DuressBanner />}
      <Stack gap="xs">
        {!isUnderDuress(emergency) && <KindAnnunciator emergency={emergency} />}
        <Text role="heading" variant="title">
          {subjectName}
        </Text>
        {task !== null && <Text>{task}</Text>}
        <Text variant="small" color="secondary">
          {t(messages.began, { time: formatRecentTime(openedAt, now), age: formatAge(openedAt, now) })}
        </Text>
        {phoneNumber !== null && <PhoneNumber value={phoneNumber} />}
      </Stack>
      <Banner tone={getStatusTone(emergency)} title={formatEmergencyStatus(emergency, t)} />
      <UnsentUpdates emergencyId={id} />
      <ButtonRow>
        {phoneNumber !== null && (
          <Button label={t(messages.call)} icon={Phone} onPress={() => startCall(phoneNumber)} />
        )}
        {position && (
          <Button
            label={t(commonMessages.directions)}
            icon={Navigation}
            variant="outline"
            onPress={() => openDirections(position)}
          />
        )}
      </ButtonRow>
    </Stack>
  );
}
