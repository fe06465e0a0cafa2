import { useSession } from '@safety/client/react/session-hooks';
import { useRef } from 'react';

const DOUBLE_TAP_MS = 600;

/** Returns a function that runs an action unless it is the second tap of a double tap. `firstTapAt` counts as a tap. */
export function useDoubleTapGuard(firstTapAt: string | undefined): (action: () => Promise<unknown>) => void {
  const session = useSession();
  const lastTapTime = useRef(firstTapAt ? Date.parse(firstTapAt) : -Infinity);
  return (action) => {
    const now = session.getServerTime();
    if (Math.abs(now - lastTapTime.current) < DOUBLE_TAP_MS) return;
    lastTapTime.current = now;
    void action();
  };
}
