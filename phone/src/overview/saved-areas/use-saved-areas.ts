import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { SavedMapArea } from '../../device/device';
import { useDevice } from '../../shell/hooks';

export function useSavedAreas(): SavedMapArea[] {
  const { offlineMaps } = useDevice();
  const { data = [], refetch } = useQuery({
    queryKey: ['savedMapAreas'],
    queryFn: () => offlineMaps.listAreas(),
  });
  useEffect(() => offlineMaps.subscribeToAreas(() => void refetch()), [offlineMaps, refetch]);
  return data;
}
