import { useEmergencyJourneys, type EmergencyJourney } from '@safety/client/journeys/hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Emergency } from '@safety/core/emergencies/records';
import { formatNextWaypoint } from '@safety/core/journeys/wording';
import type { ReactNode } from 'react';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { formatter, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { LinkedEmergencies, TravellersPanel, WaypointsPanel } from './journey-lists';
import { JourneyLink } from './movements-panel';

export function EmergencyJourneys({ emergency }: { emergency: Emergency }): ReactNode {
  return useEmergencyJourneys(emergency).map((item) => (
    <JourneyPanels key={item.journey.id} emergencyId={emergency.id} {...item} />
  ));
}

interface JourneyPanelsProps extends EmergencyJourney {
  emergencyId: string;
}

function JourneyPanels({ journey, isSynced, trackerPositions, emergencyId }: JourneyPanelsProps): ReactNode {
  const now = useServerTime();
  return (
    <>
      <LinkedEmergencies journey={journey} shownId={emergencyId} />
      <Panel title="Journey" isFlush>
        <Checklist>
          <ChecklistRow
            label={isSynced ? <JourneyLink journey={journey} /> : journey.title}
            description={formatNextWaypoint(journey, { t, formatter, now })}
          />
        </Checklist>
      </Panel>
      <TravellersPanel journey={journey} trackerPositions={trackerPositions} />
      <WaypointsPanel journey={journey} now={now} />
    </>
  );
}
