import type { MapAnnotations } from '@safety/core/maps/annotations';
import { useMemo } from 'react';
import { useRecords } from '../app/hooks';

export type Places = Required<Pick<MapAnnotations, 'pois' | 'assemblyPoints' | 'geofences'>>;

export function usePlaces(): Places {
  const pois = useRecords('poi');
  const assemblyPoints = useRecords('assemblyPoint');
  const geofences = useRecords('geofence');
  return useMemo(() => ({ pois, assemblyPoints, geofences }), [pois, assemblyPoints, geofences]);
}
