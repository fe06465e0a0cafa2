import { SECOND_MS } from '@safety/core/time';
import { use, useEffect, useState } from 'react';
import { IsVisibleContext } from './contexts';
import { useSession } from './session-hooks';

/** Short enough for an age in minutes. */
const DEFAULT_INTERVAL_MS = 10 * SECOND_MS;

/** The server's time in milliseconds, updated every `intervalMs` and when the screen becomes visible. */
export function useServerTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const session = useSession();
  const isVisible = use(IsVisibleContext);
  const [serverTime, setServerTime] = useState(() => session.getServerTime());
  const [wasVisible, setWasVisible] = useState(isVisible);
  // A phone pauses timers in the background.
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    setServerTime(session.getServerTime());
  }

  useEffect(() => {
    const { clock } = session.ports;
    let cancelTimeout = clock.setTimeout(updateTime, intervalMs);
    function updateTime(): void {
      cancelTimeout = clock.setTimeout(updateTime, intervalMs);
      setServerTime(session.getServerTime());
    }
    return () => cancelTimeout();
  }, [session, intervalMs]);
  return serverTime;
}
