import type { Alert } from '@safety/core/alerts/records';
import { useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../react/session-hooks';
import { createViewSelector } from '../view-selector';
import { ALERT_INPUT_TYPES, listOtherAlerts } from './selectors';

export function useOtherAlerts(): Alert[] {
  const { view } = useSession();
  const selectAlerts = useMemo(() => createViewSelector(view, ALERT_INPUT_TYPES, listOtherAlerts), [view]);
  return useSyncExternalStore(view.subscribe, selectAlerts);
}
