import { Text } from '@mantine/core';
import { useRouteIncidents } from '@safety/client/journeys/hooks';
import { CORRIDOR_RADIUS_KM } from '@safety/core/geography/corridor';
import type { Position } from '@safety/core/geography/position';
import { journeyMessages } from '@safety/core/journeys/messages';
import type { Journey } from '@safety/core/journeys/records';
import { annotateJourney } from '@safety/core/journeys/board';
import { hasPosition, listPointsAhead, RECENT_INCIDENT_DAYS } from '@safety/core/journeys/route';
import { createOverviewCamera, type MapCamera } from '@safety/core/maps/camera';
import { useMemo, type ReactNode } from 'react';
import { IncidentRow } from '../incidents/incident-row';
import { LazySafetyMap } from '../maps/lazy-safety-map';
import { useCamera } from '../maps/use-camera';
import { t } from '../ui/format';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';

/** The map, and the incidents on what is left of the route. */
export function RoutePanels({
  journey,
  trail,
  now,
}: {
  journey: Journey;
  trail: Position[];
  now: number;
}): ReactNode {
  const points = useMemo(() => listPointsAhead(journey), [journey]);
  const incidents = useRouteIncidents(points, now);
  const annotations = useMemo(() => annotateJourney(journey, trail), [journey, trail]);
  const createCamera = (): MapCamera =>
    createOverviewCamera([...journey.waypoints.filter(hasPosition), ...trail]);
  const [camera, setCamera] = useCamera(createCamera, trail.length > 0);

  return (
    <>
      <Panel title="Map" isFlush>
        <LazySafetyMap
          accessibilityLabel="The route, the trail and incidents along the route"
          height="max(360px, 45dvh)"
          camera={camera}
          incidents={incidents}
          annotations={annotations}
          onRecenter={() => setCamera(createCamera())}
        />
      </Panel>
      {!journey.endedAt && (
        <Panel
          title={t(journeyMessages.incidents)}
          description={t(journeyMessages.corridor, {
            days: RECENT_INCIDENT_DAYS,
            radiusKm: CORRIDOR_RADIUS_KM,
          })}
          isFlush
        >
          {incidents.length > 0 ? (
            <ShortList
              items={incidents}
              renderItem={(incident) => <IncidentRow key={incident.id} incident={incident} now={now} />}
            />
          ) : (
            <Text c="dimmed" px="md" py="sm">
              {t(points.length > 0 ? journeyMessages.noIncidents : journeyMessages.noPositions)}
            </Text>
          )}
        </Panel>
      )}
    </>
  );
}
