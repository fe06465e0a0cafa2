import { useIsFocused } from '@react-navigation/native';
import { getPresenceStore, type PresenceState } from '@safety/client/presence/presence-store';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useIsForeground, useSession } from '../app/hooks';

const skipSubscription = (): (() => void) => noop;

/** Live only while the screen is visible, because a tab stays mounted and would use data all day. */
export function usePresence(): PresenceState {
  const store = getPresenceStore(useSession());
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return useSyncExternalStore(isFocused && isForeground ? store.subscribe : skipSubscription, store.getState);
}
