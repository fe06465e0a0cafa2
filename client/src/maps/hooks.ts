import type { Language } from '@safety/core/i18n';
import { mapEndpoints, type BasemapStyle } from '@safety/core/maps/endpoints';
import type { ColorScheme } from '@safety/core/palette';
import { SECOND_MS } from '@safety/core/time';
import { useEffect } from 'react';
import { useIsOffline, useSession } from '../react/session-hooks';
import { useEndpoint } from '../react/use-endpoint';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Undefined until the server has answered. */
export function useBasemapStyle(colorScheme: ColorScheme, language: Language): BasemapStyle | undefined {
  const { clock } = useSession().ports;
  const isOffline = useIsOffline();
  const { data, isFetching, refetch } = useEndpoint(mapEndpoints.getStyle, {
    params: { colorScheme },
    query: { language },
  });

  // Regaining the connection refetches by itself.
  const needsRetry = !data && !isFetching && !isOffline;
  useEffect(() => {
    if (needsRetry) return clock.setTimeout(() => void refetch(), RETRY_DELAY_MS);
  }, [clock, needsRetry, refetch]);
  return data;
}
