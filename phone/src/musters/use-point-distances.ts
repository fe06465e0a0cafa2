import { getDistanceM } from '@safety/core/geography/geometry';
import type { Fix } from '@safety/core/geography/position';
import type { MusterPoint } from '@safety/core/musters/records';
import { nearbyMessages } from '@safety/core/nearby/messages';
import { sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useOwnPosition } from '../maps/use-own-position';
import { useDevice } from '../shell/hooks';
import { useFormatter, useTranslate } from '../ui/locale';

interface PointDistance {
  point: MusterPoint;
  /** Null until the phone has a fix. */
  distanceText: string | null;
}

function useLastKnownFix(): Fix | null {
  const { location, reportError } = useDevice();
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => {
    location.getLastKnownFix().then(setFix, reportError);
  }, [location, reportError]);
  return fix;
}

/** Distances follow the phone, but the order is that of the first fix, so buttons stay put as the user walks. */
export function usePointDistances(points: readonly MusterPoint[]): PointDistance[] {
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  const fix = useOwnPosition();
  const [firstFix, setFirstFix] = useState(fix);
  if (fix && !firstFix) setFirstFix(fix);
  // Indoors, a fix may never come.
  const lastKnownFix = useLastKnownFix();
  const origin = firstFix ?? lastKnownFix;
  return sortBy(points, [(point) => (origin ? getDistanceM(origin, point) : 0), 'name']).map((point) => ({
    point,
    distanceText: fix && t(nearbyMessages.distance, { distance: formatDistance(getDistanceM(fix, point)) }),
  }));
}
