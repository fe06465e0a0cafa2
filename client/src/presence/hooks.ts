import { noop } from 'es-toolkit';
import { use, useSyncExternalStore } from 'react';
import { IsVisibleContext } from '../react/contexts';
import { useSession } from '../react/session-hooks';
import { getPresenceStore, type PresenceState } from './presence-store';

const skipSubscription = (): (() => void) => noop;

/** Live only while the screen is visible, because a phone's tab stays mounted and would use data all day. */
function usePresenceState<Value>(selectValue: (state: PresenceState) => Value): Value {
  const { subscribe, getState } = getPresenceStore(useSession());
  return useSyncExternalStore(use(IsVisibleContext) ? subscribe : skipSubscription, () =>
    selectValue(getState()),
  );
}

export function usePresence(): PresenceState {
  return usePresenceState((state) => state);
}

export function useIsPresenceLoaded(): boolean {
  return usePresenceState(({ lastFetchTime }) => lastFetchTime !== null);
}
