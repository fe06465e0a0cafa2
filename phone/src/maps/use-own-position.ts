import { useIsFocused } from '@react-navigation/native';
import type { Fix } from '@safety/core/presence/presence';
import { useEffect, useState } from 'react';
import { useDevice, useIsForeground } from '../app/hooks';
import { usePermission } from '../app/permissions';

/** Follows the phone's position, but only while the screen is in view. */
export function useOwnPosition(): Fix | null {
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isAllowed = usePermission('location') === 'granted';
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (!isFocused || !isForeground || !isAllowed) return;
    const stopWatching = location.watchFixes(setFix);
    return () => {
      stopWatching();
      setFix(null);
    };
  }, [location, isFocused, isForeground, isAllowed]);
  return fix;
}
