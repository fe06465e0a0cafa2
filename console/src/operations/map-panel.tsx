import { Checkbox, Group } from '@mantine/core';
import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { usePlaces } from '@safety/client/places/hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import { annotateJourneys } from '@safety/core/journeys/board';
import { isUnderWay } from '@safety/core/journeys/records';
import type { MapAnnotations, PersonMarker } from '@safety/core/maps/annotations';
import { createOverviewCamera, type MapCamera } from '@safety/core/maps/camera';
import type { MapSelection } from '@safety/core/maps/selection';
import type { MemberStatus } from '@safety/core/team/member-status';
import { useMemo, useState, type ReactNode } from 'react';
import type { Movements } from '../journeys/movements-panel';
import { LazySafetyMap } from '../maps/lazy-safety-map';
import { useCamera } from '../maps/use-camera';
import { Panel } from '../ui/panel';
import { MapSelectionList } from './map-selection-list';
import { useTeamEmergencies, type TeamEmergency } from './use-team-emergencies';
import { useVerifiedIncidents } from './use-verified-incidents';

const LAYERS = ['Incidents', 'Places', 'People'];

function listEmergencyMarkers(emergencies: Emergency[]): PersonMarker[] {
  return emergencies.flatMap(({ id, subjectName, position }) =>
    position ? { ...position, id, name: subjectName } : [],
  );
}

/** Of an emergency's source records, only an SOS holds a position. */
function listTeamSosMarkers(emergencies: TeamEmergency[]): PersonMarker[] {
  return emergencies.flatMap(({ source, progress }) => {
    if (!('lat' in source) || source.lat === null || source.lng === null) return [];
    const { lat, lng, accuracyM, userName: name } = source;
    return { id: progress.emergencyId, name, lat, lng, accuracyM };
  });
}

function listPersonMarkers(statuses: MemberStatus[]): PersonMarker[] {
  return statuses.flatMap(({ user, presence }) =>
    presence?.lastLocation && !user.offDuty
      ? { ...presence.lastLocation, id: user.id, name: user.displayName }
      : [],
  );
}

interface MapPanelProps {
  statuses: MemberStatus[];
  movements: Movements;
  now: number;
}

export function MapPanel({ statuses, movements, now }: MapPanelProps): ReactNode {
  const hasSynced = useHasSynced('incidents');
  const verifiedIncidents = useVerifiedIncidents(now);
  const openEmergencies = useOpenEmergencies();
  const teamEmergencies = useTeamEmergencies();
  const places = usePlaces();
  const [layers, setLayers] = useState(LAYERS);
  const [selection, setSelection] = useState<MapSelection | null>(null);

  // Waiting for the first sync clusters the incidents once, instead of once for each page of it.
  const incidents = useMemo(() => (hasSynced ? verifiedIncidents : []), [hasSynced, verifiedIncidents]);
  const emergencies = useMemo(
    () => [...listEmergencyMarkers(openEmergencies), ...listTeamSosMarkers(teamEmergencies)],
    [openEmergencies, teamEmergencies],
  );
  const { journeys, positions } = movements;
  const travel = useMemo(
    () => annotateJourneys(journeys.filter(isUnderWay), positions),
    [journeys, positions],
  );
  const people = useMemo(() => [...travel.people, ...listPersonMarkers(statuses)], [travel, statuses]);
  const annotations = useMemo(
    (): MapAnnotations => ({
      ...(layers.includes('Places') && places),
      ...(layers.includes('People') && { people, routes: travel.routes }),
      emergencies,
    }),
    [layers, places, people, travel, emergencies],
  );

  const createCamera = (): MapCamera =>
    emergencies.length > 0
      ? createOverviewCamera(emergencies)
      : createOverviewCamera([...incidents, ...people, ...travel.routes.flat()], places);
  const emergencyIds = emergencies.map(({ id }) => id).sort();
  const [camera, setCamera] = useCamera(createCamera, [hasSynced, people.length > 0, ...emergencyIds].join());

  const layerCheckboxes = (
    <Checkbox.Group aria-label="Map layers" value={layers} onChange={setLayers}>
      <Group gap="md">
        {LAYERS.filter((layer) => layer !== 'People' || statuses.length + journeys.length > 0).map(
          (layer) => (
            <Checkbox key={layer} value={layer} label={layer} size="sm" />
          ),
        )}
      </Group>
    </Checkbox.Group>
  );
  return (
    <Panel title="Map" actions={layerCheckboxes} isFlush>
      <LazySafetyMap
        accessibilityLabel="Emergencies, incidents, places and people"
        height="max(400px, 52dvh)"
        camera={camera}
        incidents={layers.includes('Incidents') ? incidents : undefined}
        annotations={annotations}
        onSelect={setSelection}
        onRecenter={() => setCamera(createCamera())}
      />
      <div aria-live="polite">
        {selection && (
          <MapSelectionList selection={selection} statuses={statuses} movements={movements} now={now} />
        )}
      </div>
    </Panel>
  );
}
