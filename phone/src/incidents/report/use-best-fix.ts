import type { Fix } from '@safety/core/geography/position';
import { MINUTE_MS } from '@safety/core/time';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../shell/hooks';

/** The system may start with a cached fix from somewhere else. */
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
const SUFFICIENT_ACCURACY_M = 20;

/**
 * While `isActive`, passes on the first fix and each more accurate one. It stops at a sufficient
 * accuracy, so that the pin does not follow someone who leaves the scene while writing.
 */
export function useBestFix(isActive: boolean, onFix: (fix: Fix) => void): void {
  const { location, clock } = useDevice();
  const handleFix = useEffectEvent(onFix);
  useEffect(() => {
    if (!isActive) return undefined;
    let bestAccuracyM: number | undefined;
    return location.watchFixes((fix) => {
      const accuracyM = fix.accuracyM ?? Infinity;
      const isImprovement =
        bestAccuracyM === undefined || (bestAccuracyM > SUFFICIENT_ACCURACY_M && accuracyM < bestAccuracyM);
      if (!isImprovement || clock.getTime() - fix.time > MAX_FIX_AGE_MS) return;
      bestAccuracyM = accuracyM;
      handleFix(fix);
    });
  }, [isActive, location, clock]);
}
