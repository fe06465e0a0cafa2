import type { AssemblyPoint, Geofence, Poi } from '@safety/core/places/records';
import { useMemo } from 'react';
import { useRecords } from '../react/record-hooks';

export interface Places {
  pois: readonly Poi[];
  assemblyPoints: readonly AssemblyPoint[];
  geofences: readonly Geofence[];
}

export function usePlaces(): Places {
  const pois = useRecords('poi');
  const assemblyPoints = useRecords('assemblyPoint');
  const geofences = useRecords('geofence');
  return useMemo(() => ({ pois, assemblyPoints, geofences }), [pois, assemblyPoints, geofences]);
}
