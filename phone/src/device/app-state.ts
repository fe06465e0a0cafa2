import { AppState } from 'react-native';
import type { Unsubscribe } from './device';

/** iOS reports `inactive` under a permission prompt or the control centre, where the user has not left the app. */
export const isForeground = (): boolean => AppState.currentState !== 'background';

/** Also reports each return from `inactive`, since the user may have changed a setting meanwhile. */
export function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
