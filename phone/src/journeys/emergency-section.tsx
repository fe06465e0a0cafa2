import { useEmergencyJourneys } from '@safety/client/journeys/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import type { TrackerPosition } from '@safety/core/journeys/endpoints';
import type { Journey } from '@safety/core/journeys/records';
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
  const { items, trackerPositions } = useEmergencyJourneys(emergency);
  return items.map((journey) => (
    <EmergencyJourney
      key={journey.id}
      journey={journey}
      emergencyId={emergency.id}
      trackerPositions={trackerPositions.filter(({ journeyId }) => journeyId === journey.id)}
    />
  ));
}

interface EmergencyJourneyProps {
  journey: Journey;
  emergencyId: string;
  trackerPositions: TrackerPosition[];
}

function EmergencyJourney({ journey, emergencyId, trackerPositions }: EmergencyJourneyProps): ReactNode {
  const context = useWordingContext();
  const openRoute = useOpenRoute();
  // Whoever was alerted only about one traveller does not hold the journey.
  const synced = useRecord('journey', journey.id);
  const shown = synced ?? journey;
  return (
    <>
      <Section title={context.t(messages.journey)}>
        <LinkedEmergencies journey={shown} shownId={emergencyId} />
        <RowGroup>
          <Row
            icon={Route}
            title={shown.title}
            subtitle={formatNextWaypoint(shown, context)}
            onPress={synced && (() => openRoute({ screen: 'Journey', params: { id: shown.id } }))}
          />
        </RowGroup>
      </Section>
      <TravellersSection journey={shown} trackerPositions={trackerPositions} />
      <WaypointsSection journey={shown} />
    </>
  );
}
