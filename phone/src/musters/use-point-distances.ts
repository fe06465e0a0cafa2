import { getDistanceM } from '@safety/core/geography/geometry';
import type { MusterPoint } from '@safety/core/musters/records';
import { nearbyMessages } from '@safety/core/nearby/messages';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useOwnPosition } from '../maps/use-own-position';
import { useFormatter, useTranslate } from '../ui/locale';

interface PointDistance {
  point: MusterPoint;
  /** Null until the phone has a fix. */
  distanceText: string | null;
}

/** Distances follow the phone, but the order is that of the first fix, so buttons stay put as the user walks. */
export function usePointDistances(points: readonly MusterPoint[]): PointDistance[] {
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  const fix = useOwnPosition();
  const [firstFix, setFirstFix] = useState(fix);
  if (fix && !firstFix) setFirstFix(fix);
  return sortBy(points, [(point) => (firstFix ? getDistanceM(firstFix, point) : 0), 'name']).map((point) => ({
    point,
    distanceText: fix && t(nearbyMessages.distance, { distance: formatDistance(getDistanceM(fix, point)) }),
  }));
}
