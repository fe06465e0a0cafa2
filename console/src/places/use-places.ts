import type { AssemblyPoint, Geofence, Poi } from '@safety/core/places/records';
import { useMemo } from 'react';
import { useRecords } from '../app/use-records';

interface Places {
  geofences: readonly Geofence[];
  assemblyPoints: readonly AssemblyPoint[];
  pois: readonly Poi[];
}

export function usePlaces(): Places {
  const geofences = useRecords('geofence');
  const assemblyPoints = useRecords('assemblyPoint');
  const pois = useRecords('poi');
  return useMemo(() => ({ geofences, assemblyPoints, pois }), [geofences, assemblyPoints, pois]);
}

/** The backdrop of the editor of the place `editedId`. */
export function useOtherPlaces(editedId: string): Places {
  const { geofences, assemblyPoints, pois } = usePlaces();
  return useMemo(() => {
    const isOther = ({ id }: { id: string }): boolean => id !== editedId;
    return {
      geofences: geofences.filter(isOther),
      assemblyPoints: assemblyPoints.filter(isOther),
      pois: pois.filter(isOther),
    };
  }, [geofences, assemblyPoints, pois, editedId]);
}
