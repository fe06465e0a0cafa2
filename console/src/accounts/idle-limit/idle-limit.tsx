import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { useEffect, useState, type ReactNode } from 'react';
import { matchPath, useLocation } from 'react-router';
import { showBrowserNotification } from '../../emergencies/alarm/browser-notifications';
import { useClient } from '../../shell/client-context';
import { getBoardPath, getEmergencyPath, OPERATIONS_PATH } from '../../shell/paths';
import { Notice } from '../../ui/notice';
import { IDLE_LIMIT_MS, IDLE_WARNING_MS, readIdleState, writeIdleState } from './idle-state';

const WATCH_PATHS = [OPERATIONS_PATH, getEmergencyPath(':id'), getBoardPath(':id')];
const CHECK_INTERVAL_MS = 10 * SECOND_MS;
const INPUT_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel'];

/** A responder is the first to be woken, so for them every page is a watch. */
function useIsWatching(): boolean {
  const isResponder = useUser().role === 'responder';
  const { pathname } = useLocation();
  const isOnWatchPage = WATCH_PATHS.some((path) => matchPath(path, pathname));
  return useOpenEmergencies().length > 0 || isResponder || isOnWatchPage;
}

function announceSignOut(): void {
  showBrowserNotification('Signed out of the console', {
    body: 'It was left unused, and no longer shows or sounds emergencies.',
    tag: 'idle-sign-out',
    requireInteraction: true,
  });
}

/** Signs out a console that nobody has used for `IDLE_LIMIT_MS`, unless one of its tabs is watching for alarms. */
export function IdleLimit(): ReactNode {
  const client = useClient();
  const isWatching = useIsWatching();
  const [isWarning, setIsWarning] = useState(false);

  useEffect(() => {
    function checkIdleTime(hasInput: boolean): void {
      const now = Date.now();
      const state = readIdleState();
      const idleMs = typeof state === 'number' ? now - state : 0;
      // Checked first, so that neither waking the computer nor opening a watch page revives the session.
      if (state === 'signedOut' || idleMs >= IDLE_LIMIT_MS) {
        stopChecking();
        writeIdleState('signedOut');
        announceSignOut();
        void client.signOut();
        return;
      }
      if (isWatching) writeIdleState('watching');
      // A watching tab answers this write with its own, so the count runs only once that tab is gone.
      else if (typeof state !== 'number' || (hasInput && idleMs >= SECOND_MS)) writeIdleState(now);
      setIsWarning(!isWatching && !hasInput && idleMs >= IDLE_LIMIT_MS - IDLE_WARNING_MS);
    }

    const listeners = new AbortController();
    const interval = setInterval(() => checkIdleTime(false), CHECK_INTERVAL_MS);
    function stopChecking(): void {
      listeners.abort();
      clearInterval(interval);
    }

    const options = { signal: listeners.signal, passive: true, capture: true };
    for (const eventName of INPUT_EVENTS) addEventListener(eventName, () => checkIdleTime(true), options);
    if (isWatching) addEventListener('storage', () => checkIdleTime(false), options);
    checkIdleTime(false);
    return stopChecking;
  }, [client, isWatching]);

  if (!isWarning) return null;
  return (
    <Notice tone="caution">
      You will be signed out within {IDLE_WARNING_MS / MINUTE_MS} minutes, and no alarm will sound here. Press
      any key to stay signed in.
    </Notice>
  );
}
