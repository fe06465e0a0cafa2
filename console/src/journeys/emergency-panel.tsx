import { useEmergencyJourneys } from '@safety/client/journeys/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Emergency } from '@safety/core/emergencies/records';
import type { TrackerPosition } from '@safety/core/journeys/endpoints';
import type { Journey } from '@safety/core/journeys/records';
import { formatNextWaypoint } from '@safety/core/journeys/wording';
import type { ReactNode } from 'react';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { formatter, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { LinkedEmergencies, TravellersPanel, WaypointsPanel } from './journey-lists';
import { JourneyLink } from './movements-panel';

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
  const now = useServerTime();
  // Whoever was alerted only about one traveller does not hold the journey.
  const synced = useRecord('journey', journey.id);
  const shown = synced ?? journey;
  return (
    <>
      <LinkedEmergencies journey={shown} shownId={emergencyId} />
      <Panel title="Journey" isFlush>
        <Checklist>
          <ChecklistRow
            label={synced ? <JourneyLink journey={synced} /> : shown.title}
            description={formatNextWaypoint(shown, { t, formatter, now })}
          />
        </Checklist>
      </Panel>
      <TravellersPanel journey={shown} trackerPositions={trackerPositions} />
      <WaypointsPanel journey={shown} now={now} />
    </>
  );
}
