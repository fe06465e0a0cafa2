import type { Places } from '@safety/client/places/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { useSessionState } from '@safety/client/react/session-hooks';
import type { Point } from '@safety/core/geography/position';
import { createOverviewCamera, type MapCamera } from '@safety/core/maps/camera';
import { useEffect, useState } from 'react';
import { canLocate } from '../shell/device-status';
import { useValueWhileFocused } from '../shell/focus-hooks';
import { useDevice } from '../shell/hooks';
import { useDeviceStatus } from '../shell/permissions';

/** Each basis replaces only those before it, so the camera moves by itself at most twice. */
type CameraBasis = 'partialCache' | 'wholeCache' | 'ownPosition' | 'user';

function useLastKnownPosition(): Point | null {
  const { location, reportError } = useDevice();
  const isLocatable = canLocate(useDeviceStatus());
  const [position, setPosition] = useState<Point | null>(null);
  useEffect(() => {
    if (isLocatable) location.getLastKnownFix().then(setPosition, reportError);
  }, [location, reportError, isLocatable]);
  return position;
}

/** Opens where a worker is. For other roles, and without a position, it fits everything. */
export function useOverviewCamera(
  incidents: readonly Point[],
  places: Places,
  livePosition: Point | null,
): [MapCamera, (camera: MapCamera) => void] {
  const isCacheComplete = useValueWhileFocused(useSessionState((state) => state.isCacheComplete));
  const lastKnownPosition = useLastKnownPosition();
  const position = useUser().role === 'worker' ? (livePosition ?? lastKnownPosition) : null;
  const [{ camera, basis }, setState] = useState<{ camera: MapCamera; basis: CameraBasis }>(() => ({
    camera: createOverviewCamera(incidents, places),
    basis: isCacheComplete ? 'wholeCache' : 'partialCache',
  }));
  if (position && (basis === 'partialCache' || basis === 'wholeCache'))
    setState({ camera: createOverviewCamera([position]), basis: 'ownPosition' });
  else if (isCacheComplete && basis === 'partialCache')
    setState({ camera: createOverviewCamera(incidents, places), basis: 'wholeCache' });
  return [camera, (nextCamera) => setState({ camera: nextCamera, basis: 'user' })];
}
