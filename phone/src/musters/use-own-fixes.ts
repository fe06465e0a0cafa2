import type { Fix } from '@safety/core/presence/presence';
import { useEffect, useState } from 'react';
import { useDevice } from '../app/hooks';

interface OwnFixes {
  first: Fix;
  latest: Fix;
}

/** The phone's fixes since the caller mounted; undefined until there is one. They are not sent anywhere. */
export function useOwnFixes(): OwnFixes | undefined {
  const { location } = useDevice();
  const [fixes, setFixes] = useState<OwnFixes>();
  useEffect(
    () =>
      location.watchFixes((latest) => setFixes((previous) => ({ first: previous?.first ?? latest, latest }))),
    [location],
  );
  return fixes;
}
