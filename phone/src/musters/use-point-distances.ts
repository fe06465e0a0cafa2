import { getDistanceM } from '@safety/core/geography/geometry';
import type { MusterPoint } from '@safety/core/musters/records';
import { nearbyMessages } from '@safety/core/nearby/messages';
import { sortBy } from 'es-toolkit';
import { useFormatter, useTranslate } from '../ui/locale';
import { useOwnFixes } from './use-own-fixes';

interface PointDistance {
  point: MusterPoint;
  /** Undefined until the phone has a fix. */
  distanceText: string | undefined;
}

/** Distances follow the phone, but the order is that of the first fix, so buttons stay put as the user walks. */
export function usePointDistances(points: readonly MusterPoint[]): PointDistance[] {
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  const fixes = useOwnFixes();
  return sortBy(points, [(point) => (fixes ? getDistanceM(fixes.first, point) : 0), 'name']).map((point) => ({
    point,
    distanceText:
      fixes && t(nearbyMessages.distance, { distance: formatDistance(getDistanceM(fixes.latest, point)) }),
  }));
}
