import { useRecord } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { Emergency } from '@safety/core/emergencies/records';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../shell/routes';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { AcknowledgeButton } from './acknowledge-button';
import { CloseSheet } from './close-sheet';
import { EmergencySummary } from './emergency-summary';
import { useEmergencyUpdates } from './hooks';
import { messages } from './messages';
import { PositionSection } from './position-section';
import { RecipientsSection } from './recipients-section';
import { TimelineSection } from './timeline-section';

export function EmergencyScreen({ route }: ScreenProps<'Emergency'>): ReactNode {
  const t = useTranslate();
  const emergency = useRecord('emergency', route.params.emergencyId);
  if (emergency) return <EmergencyDetail key={emergency.id} emergency={emergency} />;
  return (
    <Screen>
      <EmptyState icon={SearchX} title={t(messages.unavailable)} message={t(messages.unavailableHint)} />
    </Screen>
  );
}

function EmergencyDetail({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  const now = useServerTime();
  const { isUnsent } = useEmergencyUpdates(emergency.id);
  const [isChoosingOutcome, setIsChoosingOutcome] = useState(false);
  const isOpen = emergency.state !== 'closed';
  const footer = isOpen && (
    <>
      <AcknowledgeButton emergency={emergency} />
      <Button
        label={t(messages.close)}
        variant={needsAcknowledgement(emergency) ? 'plain' : 'outline'}
        isBusy={isUnsent('close')}
        onPress={() => setIsChoosingOutcome(true)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmergencySummary emergency={emergency} now={now} />
      {isOpen && <PositionSection emergency={emergency} now={now} />}
      <RecipientsSection emergency={emergency} now={now} />
      <TimelineSection emergency={emergency} now={now} />
      <CloseSheet
        emergency={emergency}
        isOpen={isChoosingOutcome && !emergency.supersededById}
        onClose={() => setIsChoosingOutcome(false)}
      />
    </Screen>
  );
}
