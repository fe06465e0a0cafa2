import { selectWatchingGeofences } from '@safety/client/places/selectors';
import { getTrackingReason, type TrackingReason } from '@safety/client/presence/tracking-plan';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import type { Geofence } from '@safety/core/places/records';
import { useMemo, useSyncExternalStore } from 'react';

export function useWatchingGeofences(): Geofence[] {
  const geofences = useRecords('geofence');
  const { id: userId } = useUser();
  return useMemo(() => selectWatchingGeofences(geofences, userId), [geofences, userId]);
}

export function useTrackingReason(): TrackingReason | null {
  const session = useSession();
  return useSyncExternalStore(session.view.subscribe, () => getTrackingReason(session));
}
