import { useEmergencyDetails } from '@safety/client/emergencies/hooks';
import { useBriefing } from '@safety/client/procedures/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { Emergency } from '@safety/core/emergencies/records';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../shell/routes';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { AcknowledgeButton } from './acknowledge-button';
import { CausesSection } from './causes-section';
import { ChecklistSection } from './checklist-section';
import { CloseSheet } from './close-sheet';
import { ContactActions } from './contact-actions';
import { EmergencySummary } from './emergency-summary';
import { FeatureParts } from './feature-parts';
import { HolderSection } from './holder-section';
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
  const { details, isPartial } = useEmergencyDetails(emergency);
  const briefing = useBriefing(emergency);
  const isOffline = useIsOffline();
  // A new cause dismisses the sheet, so that nobody closes what they have not seen.
  const [closingCauseCount, setClosingCauseCount] = useState<number | null>(null);
  const isOpen = emergency.state !== 'closed';
  const footer = isOpen && (
    <>
      <AcknowledgeButton emergency={emergency} />
      <Button
        label={t(messages.close)}
        variant={needsAcknowledgement(emergency) ? 'plain' : 'outline'}
        isBusy={isUnsent('close')}
        onPress={() => setClosingCauseCount(emergency.causes.length)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {isOpen && isOffline && (
        <Banner tone="caution" icon={WifiOff} title={t(messages.offline)} message={t(messages.offlineHint)} />
      )}
      <EmergencySummary emergency={details} teamNames={briefing.teamNames} now={now} />
      <FeatureParts slot="leadingEmergencySections" emergency={emergency} />
      <ContactActions emergency={emergency} />
      {isOpen && <ChecklistSection emergency={emergency} briefing={briefing} />}
      {isOpen && <PositionSection emergency={details} now={now} />}
      <CausesSection causes={emergency.causes} now={now} />
      <FeatureParts slot="emergencySections" emergency={emergency} />
      <HolderSection emergency={details} now={now} />
      <RecipientsSection emergency={details} colleagues={briefing.colleagues} now={now} />
      <TimelineSection emergency={details} now={now} />
      {isPartial && isOffline && (
        <Text variant="small" color="secondary">
          {t(messages.detailsNeedConnection)}
        </Text>
      )}
      <CloseSheet
        emergency={emergency}
        isOpen={closingCauseCount === emergency.causes.length}
        onClose={() => setClosingCauseCount(null)}
      />
    </Screen>
  );
}
