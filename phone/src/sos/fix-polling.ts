import { getTrackingReason, isEmergencyReason } from '@safety/client/presence/tracking-plan';
import { SECOND_MS, type CancelTimeout } from '@safety/core/time';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { getSosTrigger } from './service';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Reads the system's newest fix directly during the user's emergency. Android delivers background
 * fixes as jobs, and stops delivering them once the app has used its quota.
 */
export function startFixPolling({ session, device }: FeatureContext): FeatureService {
  let cancelPoll: CancelTimeout | null = null;
  let lastFixTime: number | undefined;

  async function forwardNewestFix(): Promise<void> {
    const fix = await device.location.getLastKnownFix();
    if (!fix || fix.time === lastFixTime) return;
    lastFixTime = fix.time;
    await getSosTrigger(session).positionReporter.handleFixes([fix]);
  }

  function schedulePoll(): void {
    if (cancelPoll || !isEmergencyReason(getTrackingReason(session))) return;
    cancelPoll = device.clock.setTimeout(() => {
      cancelPoll = null;
      schedulePoll();
      if (!device.isForeground()) forwardNewestFix().catch(device.reportError);
    }, POLL_INTERVAL_MS);
  }

  const unsubscribe = session.view.subscribe(schedulePoll);
  schedulePoll();
  return {
    stop() {
      unsubscribe();
      cancelPoll?.();
    },
  };
}
