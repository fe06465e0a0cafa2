import { useIsFocused } from '@react-navigation/native';
import { listPendingAlerts } from '@safety/client/alerts/selectors';
import { useSession } from '@safety/client/react/session-hooks';
import type { View } from '@safety/client/view';
import type { Alert } from '@safety/core/alerts/records';
import type { Emergency } from '@safety/core/emergencies/records';
import { useEffect } from 'react';
import { useDevice, useIsForeground } from '../../shell/hooks';
import { RINGING_KINDS } from './ringing-kinds';

/** Emergencies of one kind share a notification, whose ring belongs to the latest that is unanswered. */
function listOwnRingingKinds(view: View, emergencyId: string): string[] {
  const pendingAlerts = listPendingAlerts(view);
  const isLatest = (alert: Alert): boolean =>
    !pendingAlerts.some(({ kind, notifiedAt }) => kind === alert.kind && notifiedAt > alert.notifiedAt);
  const latestAlerts = view
    .list('alert')
    .filter((alert) => alert.emergencyId === emergencyId && isLatest(alert));
  return RINGING_KINDS.filter((kind) => latestAlerts.some((alert) => alert.kind === kind));
}

/** Stops an emergency's ring each time its screen comes into view. It draws nothing. */
export function RingCanceller({ emergency: { id } }: { emergency: Emergency }): null {
  const { view } = useSession();
  const device = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isFocused || !isForeground) return;
    for (const kind of listOwnRingingKinds(view, id))
      device.notifications.cancel(kind).catch(device.reportError);
  }, [view, device, id, isFocused, isForeground]);
  return null;
}
