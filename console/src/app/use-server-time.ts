import { SECOND_MS } from '@safety/core/time';
import { useEffect, useState } from 'react';
import { useSession } from './session-context';

/** Short enough for an age in minutes. */
const DEFAULT_INTERVAL_MS = 10 * SECOND_MS;

/** The server's time in milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const session = useSession();
  const [serverTime, setServerTime] = useState(() => session.getServerTime());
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
