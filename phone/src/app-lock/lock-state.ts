import { useOrg } from '@safety/client/react/record-hooks';
import { MINUTE_MS } from '@safety/core/time';
import { zipWith } from 'es-toolkit';
import { createStore, useStore } from 'zustand';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { cancelConfirmation } from '../ui/confirmation';
import { commonMessages } from '../ui/messages';
import { messages } from './messages';

/** Long enough to take a photo or send a text without unlocking again. */
const LOCK_DELAY_MS = MINUTE_MS;

interface LockState {
  isUnlocked: boolean;
  /** Without one nothing could unlock the app, and a responder could not read an emergency. */
  hasScreenLock: boolean;
}

const INITIAL_STATE: LockState = { isUnlocked: false, hasScreenLock: true };

const lockState = createStore<LockState>(() => INITIAL_STATE);

/** `unavailable` means that the organization requires a lock, and the phone has none. */
export function useLockStatus(): 'off' | 'unavailable' | 'locked' | 'unlocked' {
  const { isUnlocked, hasScreenLock } = useStore(lockState);
  if (!useOrg().requiresAppLock) return 'off';
  if (!hasScreenLock) return 'unavailable';
  return isUnlocked ? 'unlocked' : 'locked';
}

/** Only ever called from a button, because a prompt that opened by itself would cover SOS. */
export async function unlockApp({ device, t }: FeatureContext): Promise<void> {
  const prompt = { title: t(messages.unlockPrompt), cancelLabel: t(commonMessages.cancel) };
  if (await device.screenLock.authenticate(prompt)) lockState.setState({ isUnlocked: true });
}

function lockApp(): void {
  // A dialog belongs to no screen, so it would stay usable above the lock.
  if (lockState.getState().isUnlocked) cancelConfirmation();
  lockState.setState({ isUnlocked: false });
}

/** Locks the app at launch, and when it returns after `LOCK_DELAY_MS` in the background. */
export function startAppLock({ device }: FeatureContext): FeatureService {
  const { clock } = device;
  const readClocks = (): number[] => [clock.getTime(), clock.getMonotonicTime()];
  let leaveTimes: number[] | null = null;

  function checkScreenLock(): void {
    device.screenLock
      .isSetUp()
      .then((hasScreenLock) => lockState.setState({ hasScreenLock }), device.reportError);
  }

  // The wall clock can be set back, and the monotonic one can stop while the phone sleeps.
  function hasDelayPassed(startTimes: number[]): boolean {
    return zipWith(readClocks(), startTimes, (now, start) => Math.abs(now - start)).some(
      (elapsedMs) => elapsedMs >= LOCK_DELAY_MS,
    );
  }

  lockState.setState(INITIAL_STATE);
  checkScreenLock();
  const stop = device.subscribeToForeground((isForeground) => {
    if (!isForeground) {
      leaveTimes ??= readClocks();
      return;
    }
    if (leaveTimes && hasDelayPassed(leaveTimes)) lockApp();
    leaveTimes = null;
    checkScreenLock();
  });
  return { stop };
}
