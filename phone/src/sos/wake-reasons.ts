import { isPending, isSilent, type OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { getTrackingReason, isEmergencyReason } from '@safety/client/presence/tracking-plan';
import { isUrgentLane } from '@safety/core/command-definition';
import type { FeatureContext, FeatureService } from '../shell/feature';

/** Leaves out a silent write, which the wake lock's notification would give away. */
export function isUnsentUrgentWrite(entry: OutboxEntry): boolean {
  return isPending(entry) && isUrgentLane(entry.lane) && !isSilent(entry);
}

/** Holds the wake lock from the press of SOS until the user's alarms have ended and every urgent write is sent. */
export function startWakeReasons({ session, wakeLock }: FeatureContext): FeatureService {
  const { view, outbox, localValues } = session;

  function updateReasons(): void {
    wakeLock.setReason('ownAlarm', isEmergencyReason(getTrackingReason(session)));
    wakeLock.setReason('unsentWrite', outbox.state.getState().entries.some(isUnsentUrgentWrite));
  }

  const subscriptions = [view, outbox.state, localValues].map(({ subscribe }) => subscribe(updateReasons));
  updateReasons();
  return {
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      wakeLock.setReason('ownAlarm', false);
      wakeLock.setReason('unsentWrite', false);
    },
  };
}
