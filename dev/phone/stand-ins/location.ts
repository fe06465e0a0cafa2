import type { Fix } from '@safety/core/geography/position';
import { SECOND_MS } from '@safety/core/time';
import type { BackgroundTracking, Location, Unsubscribe } from '@safety/phone/device/device';
import type { Handset } from '../handset';
import type { HandsetState } from '../handset-state';
import { canLocate } from '../suspension-rules';

const DEFAULT_ACCURACY_M = 8;
const FIX_INTERVAL_MS = 30 * SECOND_MS;

const hasAlwaysPermission = (state: HandsetState): boolean =>
  state.permissions.backgroundLocation === 'granted';

/** With "While using", tracking goes on in the background but cannot begin there. */
function canStartTracking(state: HandsetState): boolean {
  return (
    canLocate(state) &&
    (state.isForeground || state.backgroundTracking !== null || hasAlwaysPermission(state))
  );
}

/** Android cannot change the notice of a running service from the background. */
function applyNoticeLimit(tracking: BackgroundTracking, state: HandsetState): BackgroundTracking {
  if (state.isForeground || !state.backgroundTracking) return tracking;
  return { ...tracking, notice: state.backgroundTracking.notice };
}

function deliversTrackedFixes(state: HandsetState): boolean {
  return state.backgroundTracking !== null && state.hasJobQuota;
}

export function createLocation(handset: Handset, handleFixes: (fixes: Fix[]) => Promise<void>): Location {
  const { clock } = handset;

  /** Takes a fix if there is a signal, and remembers it as the last known one. */
  function takeFix(): Fix | null {
    const { position } = handset.state;
    if (!position) return null;
    const fix = { accuracyM: DEFAULT_ACCURACY_M, ...position, time: clock.getTime() };
    handset.update({ lastKnownFix: fix });
    return fix;
  }

  /** While `isActive`, delivers a fix at once, on every move and at a fixed interval. */
  function streamFixes(
    isActive: (state: HandsetState) => boolean,
    listener: (fix: Fix) => void,
  ): Unsubscribe {
    const isStreaming = (state: HandsetState): boolean => canLocate(state) && isActive(state);
    let cancelTimeout = clock.setTimeout(deliverFix, 0);

    function deliverFix(): void {
      cancelTimeout();
      cancelTimeout = clock.setTimeout(deliverFix, FIX_INTERVAL_MS);
      const fix = isStreaming(handset.state) ? takeFix() : null;
      if (fix) listener(fix);
    }

    const stopWatching = handset.watch((state) => [isStreaming(state), state.position], deliverFix);
    return () => {
      stopWatching();
      cancelTimeout();
    };
  }

  takeFix();
  if (handset.state.process === 'killed' && !hasAlwaysPermission(handset.state))
    handset.update({ backgroundTracking: null });
  streamFixes(deliversTrackedFixes, (fix) => void handleFixes([fix]));

  return {
    isEnabled: () => Promise.resolve(handset.state.isLocationEnabled),
    isPrecise: () => Promise.resolve(handset.state.isLocationPrecise),
    getLastKnownFix: () =>
      Promise.resolve(canLocate(handset.state) ? (takeFix() ?? handset.state.lastKnownFix) : null),
    watchFixes: (listener) => streamFixes((state) => state.isForeground, listener),
    setBackgroundTracking(tracking) {
      if (tracking && !canStartTracking(handset.state))
        return Promise.reject(new Error('The system refused to start tracking'));
      handset.update({ backgroundTracking: tracking && applyNoticeLimit(tracking, handset.state) });
      return Promise.resolve();
    },
  };
}
