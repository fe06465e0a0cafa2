import type { Alert } from '@safety/core/alerts/records';
import { useSyncExternalStore } from 'react';
import { useSession } from '../react/session-hooks';
import { listOtherAlerts } from './selectors';

export function useOtherAlerts(): Alert[] {
  const { view } = useSession();
  return useSyncExternalStore(view.subscribe, () => listOtherAlerts(view));
}
