import { usePlaces, type Places } from '@safety/client/places/hooks';
import { useMemo } from 'react';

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
