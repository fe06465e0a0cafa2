import { Box } from '@mantine/core';
import { formatCoordinates } from '@safety/core/formatting';
import { toPoint } from '@safety/core/geography/geometry';
import type { Incident } from '@safety/core/incidents/records';
import { createFittingCamera } from '@safety/core/maps/camera';
import { lazy, Suspense, useMemo, type ReactNode } from 'react';
import { Panel } from '../ui/panel';

/** About 50 km, which includes the nearest towns. */
const MIN_SPAN_DEGREES = 0.5;

/** Loaded apart, so that the page does not wait for the map library. */
const SafetyMap = lazy(async () => ({ default: (await import('../maps/safety-map')).SafetyMap }));

export function LocationPanel({ incident }: { incident: Incident }): ReactNode {
  const { lat, lng, area } = incident;
  const incidents = useMemo(() => [incident], [incident]);
  const camera = useMemo(
    () => createFittingCamera([{ lat, lng }, ...(area ?? []).flat().map(toPoint)], MIN_SPAN_DEGREES),
    [lat, lng, area],
  );
  return (
    <Panel title="Location" description={formatCoordinates(incident)} isFlush>
      <Box h={320} className="screen-only">
        <Suspense>
          <SafetyMap accessibilityLabel="Map of the incident" incidents={incidents} camera={camera} />
        </Suspense>
      </Box>
    </Panel>
  );
}
