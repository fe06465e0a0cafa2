import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { Emergency } from '@safety/core/emergencies/records';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';

/** Renders nothing while someone's acknowledgement holds. */
export function AcknowledgeButton({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  const { isUnsent, sendUpdate } = useEmergencyUpdates(emergency.id);
  if (!needsAcknowledgement(emergency)) return null;
  return (
    <Button
      label={t(messages.acknowledge)}
      accessibilityLabel={`${t(messages.acknowledge)}: ${emergency.subjectName}`}
      icon={Hand}
      tone="danger"
      isBusy={isUnsent('acknowledge')}
      onPress={() => void sendUpdate({ action: 'acknowledge', causeCount: emergency.causes.length })}
    />
  );
}
