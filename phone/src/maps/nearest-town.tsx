import { useEndpoint } from '@safety/client/react/use-endpoint';
import { formatLocality } from '@safety/core/geography/locality';
import type { Point } from '@safety/core/geography/position';
import { mapEndpoints } from '@safety/core/maps/endpoints';
import { round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useLanguage } from '../ui/locale';
import { Text } from '../ui/text';

/** About 100 m, so that a stream of fixes does not become a stream of requests. */
const COORDINATE_DECIMALS = 3;

/** For a position whose record holds no locality. Shows nothing offline. */
export function NearestTown({ point, isCentered }: { point: Point; isCentered?: boolean }): ReactNode {
  const language = useLanguage();
  const body = { lat: round(point.lat, COORDINATE_DECIMALS), lng: round(point.lng, COORDINATE_DECIMALS) };
  const locality = useEndpoint(mapEndpoints.findLocality, { body }).data?.locality;
  if (!locality) return null;
  return (
    <Text variant="small" color="secondary" isCentered={isCentered}>
      {formatLocality(locality, language)}
    </Text>
  );
}
