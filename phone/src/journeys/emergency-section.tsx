import { useEmergencyJourneys, type EmergencyJourney } from '@safety/client/journeys/hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import { formatNextWaypoint } from '@safety/core/journeys/wording';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { useWordingContext } from './hooks';
import { LinkedEmergencies, TravellersSection, WaypointsSection } from './journey-sections';
import { messages } from './messages';

export function EmergencyJourneys({ emergency }: { emergency: Emergency }): ReactNode {
  return useEmergencyJourneys(emergency).map((item) => (
    <JourneySections key={item.journey.id} emergencyId={emergency.id} {...item} />
  ));
}

interface JourneySectionsProps extends EmergencyJourney {
  emergencyId: string;
}

function JourneySections({
  journey,
  isSynced,
  trackerPositions,
  emergencyId,
}: JourneySectionsProps): ReactNode {
  const context = useWordingContext();
  const openRoute = useOpenRoute();
  return (
    <>
      <Section title={context.t(messages.journey)}>
        <LinkedEmergencies journey={journey} shownId={emergencyId} />
        <RowGroup>
          <Row
            icon={Route}
            title={journey.title}
            subtitle={formatNextWaypoint(journey, context)}
            onPress={
              isSynced ? () => openRoute({ screen: 'Journey', params: { id: journey.id } }) : undefined
            }
          />
        </RowGroup>
      </Section>
      <TravellersSection journey={journey} trackerPositions={trackerPositions} />
      <WaypointsSection journey={journey} />
    </>
  );
}
