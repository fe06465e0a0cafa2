import { SECOND_MS } from '@safety/core/time';
import type { HandsetState } from './handset-state';

/** Android freezes a cached process after 10 s. iOS grants the 30 s that the app's native module asks for. */
export const GRACE_PERIOD_MS = { android: 10 * SECOND_MS, ios: 30 * SECOND_MS };

export function canLocate({ isLocationEnabled, permissions }: HandsetState): boolean {
  return isLocationEnabled && permissions.location === 'granted';
}

function isActive({ isForeground, wakeLock, backgroundTaskCount }: HandsetState): boolean {
  return isForeground || wakeLock !== null || backgroundTaskCount > 0;
}

/** Otherwise the app is suspended: it has no network and receives no events. */
export function canRunCode(state: HandsetState): boolean {
  const isTracking = state.backgroundTracking !== null && canLocate(state);
  return state.process !== 'killed' && (isActive(state) || state.isInGracePeriod || isTracking);
}

/** On Android, React Native pauses timers as soon as the app leaves the screen, unless a headless task runs. */
export function canRunTimers(state: HandsetState): boolean {
  return canRunCode(state) && (state.platform === 'ios' || isActive(state));
}

export function canAcquireWakeLock(state: HandsetState, isHandlingPush: boolean): boolean {
  if (state.platform === 'android')
    return state.isForeground || isHandlingPush || state.alarmSettings.battery;
  return canLocate(state) && (state.isForeground || state.permissions.backgroundLocation === 'granted');
}
