import { useUser } from '@safety/client/react/record-hooks';
import { awaitsAnswerFrom, isOfferedTo } from '@safety/core/emergencies/acknowledgement';
import type { Emergency } from '@safety/core/emergencies/records';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

/** Renders nothing while someone's acknowledgement holds, unless they have asked the user to take over. */
export function AcknowledgeButton({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergency.id);
  const { id: userId } = useUser();
  if (!awaitsAnswerFrom(emergency, userId)) return null;
  const label = t(isOfferedTo(emergency, userId) ? messages.takeOver : messages.acknowledge);
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${emergency.subjectName}`}
      icon={Hand}
      tone="danger"
      isBusy={isUnsent('acknowledge')}
      onPress={() => void sendUpdate({ action: 'acknowledge', causeCount: emergency.causes.length })}
    />
  );
}
