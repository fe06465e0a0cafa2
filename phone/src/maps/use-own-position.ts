import { useIsFocused } from '@react-navigation/native';
import { getDistanceM } from '@safety/core/geography/geometry';
import type { Fix } from '@safety/core/geography/position';
import { useEffect, useState } from 'react';
import { useDevice, useIsForeground } from '../shell/hooks';
import { usePermission } from '../shell/permissions';

/** A smaller change of position or accuracy is not worth redrawing the overlay. */
const MIN_CHANGE_M = 5;

function isSimilarFix(first: Fix, second: Fix): boolean {
  const accuracyChangeM = Math.abs((first.accuracyM ?? 0) - (second.accuracyM ?? 0));
  return Math.max(getDistanceM(first, second), accuracyChangeM) < MIN_CHANGE_M;
}

/** Follows the phone's position, but only while the screen is in view. */
export function useOwnPosition(): Fix | null {
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isAllowed = usePermission('location') === 'granted';
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (!isFocused || !isForeground || !isAllowed) return;
    const stopWatching = location.watchFixes((nextFix) =>
      setFix((shownFix) => (shownFix && isSimilarFix(shownFix, nextFix) ? shownFix : nextFix)),
    );
    return () => {
      stopWatching();
      setFix(null);
    };
  }, [location, isFocused, isForeground, isAllowed]);
  return fix;
}
