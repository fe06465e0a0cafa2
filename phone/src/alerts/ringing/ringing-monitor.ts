import { listPendingAlerts } from '@safety/client/alerts/selectors';
import { SECOND_MS, type CancelTimeout } from '@safety/core/time';
import { difference, intersection, isEqual } from 'es-toolkit';
import type { FeatureContext, FeatureService } from '../../shell/feature';
import { RINGING_KINDS } from './ringing-kinds';

/** The system does not report that the user has dismissed a notification. */
const CHECK_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Stops a ring once its emergency needs nobody, including a ring that a push began while the app was killed.
 * Without a connection that cannot be known, so the ring goes on.
 */
export function startRingingMonitor({ session, device, wakeLock }: FeatureContext): FeatureService {
  const { notifications, reportError } = device;
  const listPendingKinds = (): string[] =>
    RINGING_KINDS.filter((kind) => listPendingAlerts(session.view).some((alert) => alert.kind === kind));
  let pendingKinds = listPendingKinds();
  let cancelCheck: CancelTimeout | undefined;
  let isStopped = false;

  function setRinging(isRinging: boolean): void {
    if (isStopped) return;
    // An iPhone's ring ends by itself, so it need not stay awake to hear of an acknowledgement.
    wakeLock.setReason('ringing', isRinging && device.platform === 'android');
    cancelCheck?.();
    if (isRinging)
      cancelCheck = device.clock.setTimeout(() => void checkRings([]).catch(reportError), CHECK_INTERVAL_MS);
  }

  async function cancelRings(kinds: string[]): Promise<void> {
    await Promise.all(kinds.map((kind) => notifications.cancel(kind)));
  }

  /** `arrivingKinds` count as shown, since the system shows a notification asynchronously. */
  async function checkRings(arrivingKinds: string[]): Promise<void> {
    const shownKinds = intersection(RINGING_KINDS, [
      ...arrivingKinds,
      ...(await notifications.listShownIds()),
    ]);
    setRinging(shownKinds.length > 0);
    // A push may be ahead of the records, so only a sync that began after it shows that it is outdated.
    if (difference(shownKinds, pendingKinds).length === 0 || !(await session.sync())) return;
    await cancelRings(difference(shownKinds, pendingKinds));
  }

  const unsubscribe = session.view.subscribe(() => {
    const previousKinds = pendingKinds;
    pendingKinds = listPendingKinds();
    if (isEqual(pendingKinds, previousKinds)) return;
    const newKinds = difference(pendingKinds, previousKinds);
    cancelRings(difference(previousKinds, pendingKinds))
      .then(() => checkRings(newKinds))
      .catch(reportError);
  });
  checkRings([]).catch(reportError);

  return {
    handlePush: ({ kind }) => checkRings([kind]),
    stop() {
      unsubscribe();
      setRinging(false);
      isStopped = true;
    },
  };
}
