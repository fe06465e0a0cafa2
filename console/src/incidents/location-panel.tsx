import { formatCoordinates } from '@safety/core/formatting';
import { toPoint } from '@safety/core/geography/geometry';
import { incidentMessages } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { createFittingCamera } from '@safety/core/maps/camera';
import { useMemo, type ReactNode } from 'react';
import { LazySafetyMap } from '../maps/lazy-safety-map';
import { t } from '../ui/format';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';

/** About 50 km, which includes the nearest towns. */
const MIN_SPAN_DEGREES = 0.5;

export function LocationPanel({ incident }: { incident: Incident }): ReactNode {
  const { lat, lng, area } = incident;
  const incidents = useMemo(() => [incident], [incident]);
  const camera = useMemo(
    () => createFittingCamera([{ lat, lng }, ...(area ?? []).flat().map(toPoint)], MIN_SPAN_DEGREES),
    [lat, lng, area],
  );
  if (isUnplaced(incident)) return <Notice tone="caution">{t(incidentMessages.unplaced)}</Notice>;
  return (
    <Panel title="Location" description={formatCoordinates(incident)} isFlush>
      <div className="screen-only">
        <LazySafetyMap
          height={320}
          accessibilityLabel="Map of the incident"
          incidents={incidents}
          camera={camera}
        />
      </div>
    </Panel>
  );
}
