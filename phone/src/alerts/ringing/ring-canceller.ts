import { useIsFocused } from '@react-navigation/native';
import { useSession } from '@safety/client/react/session-hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import { useEffect } from 'react';
import { useDevice, useIsForeground } from '../../shell/hooks';
import { RINGING_KINDS } from './ringing-kinds';

/** Stops an emergency's ring each time its screen comes into view. It draws nothing. */
export function RingCanceller({ emergency: { id } }: { emergency: Emergency }): null {
  const { view } = useSession();
  const device = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isFocused || !isForeground) return;
    for (const { kind, emergencyId } of view.list('alert')) {
      if (emergencyId === id && RINGING_KINDS.includes(kind))
        device.notifications.cancel(kind).catch(device.reportError);
    }
  }, [view, device, id, isFocused, isForeground]);
  return null;
}
