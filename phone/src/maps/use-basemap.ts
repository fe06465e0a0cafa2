import { mapEndpoints, type BasemapStyle } from '@safety/core/maps/endpoints';
import { SECOND_MS } from '@safety/core/time';
import { useEffect } from 'react';
import { useDevice, useIsOffline } from '../app/hooks';
import { useEndpoint } from '../app/requests';
import { useLanguage } from '../ui/locale';
import { useTheme } from '../ui/theme';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Undefined until the server has answered. */
export function useBasemap(): BasemapStyle | undefined {
  const { clock } = useDevice();
  const isOffline = useIsOffline();
  const { data, isFetching, refetch } = useEndpoint(mapEndpoints.getStyle, {
    params: { colorScheme: useTheme().scheme },
    query: { language: useLanguage() },
  });
  // Regaining the connection refetches by itself.
  const needsRetry = !data && !isFetching && !isOffline;
  useEffect(() => {
    if (needsRetry) return clock.setTimeout(() => void refetch(), RETRY_DELAY_MS);
  }, [clock, needsRetry, refetch]);
  return data;
}
