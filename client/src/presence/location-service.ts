import { isUrgentLane } from '@safety/core/command-definition';
import type { Fix } from '@safety/core/geography/position';
import { journeyCommands } from '@safety/core/journeys/commands';
import type { StatusReport } from '@safety/core/presence/endpoints';
import { convertFixToServerTime } from '@safety/core/presence/fix-time';
import { MINUTE_MS, SECOND_MS, type CancelTimeout } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { compact, difference, isEqual, sortBy } from 'es-toolkit';
import { findQueuedPin } from '../emergencies/unsent-pins';
import { isPending, type OutboxEntry } from '../outbox/outbox-entry';
import { GeofenceMonitor } from '../places/geofence-monitor';
import { listActiveGeofences } from '../places/selectors';
import type { Session } from '../session';
import { BackgroundTracker, type SetTracking } from './background-tracker';
import { getOffDutyChange } from './off-duty';
import { MOVING_REPORT_INTERVAL_MS, PresenceReporter } from './presence-reporter';
import { getTrackingReason } from './tracking-plan';

const FIX_SEARCH_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_RELIABLE_AGE_MS = 30 * SECOND_MS;
const MAX_RELIABLE_ACCURACY_M = 50;
/** The phone cannot tell the duress PIN from the safe one, so it offers a position after either. */
const SHARING_AFTER_PIN_MS = MINUTE_MS;

export interface LocationPorts {
  getLastKnownFix: () => Promise<Fix | null>;
  /** Returns a function that stops watching. */
  watchFixes: (listener: (fix: Fix) => void) => () => void;
  setTracking: SetTracking;
  readStatusReport: () => Promise<StatusReport>;
}

const isReturnToDuty = (entry: OutboxEntry): boolean => getOffDutyChange(entry) === false;

/** Decides when the phone needs a fix, and hands each one to the geofence monitor and the presence reporter. */
export class LocationService {
  readonly #monitor: GeofenceMonitor;
  readonly #reporter: PresenceReporter;
  readonly #tracker: BackgroundTracker;
  #unsubscribers: (() => void)[] = [];
  #activeOutlines: unknown;
  #stopFixSearch: (() => void) | null = null;
  /** Whether the search's result is sent at once, or only when a report is due. */
  #isFixSearchUrgent = false;
  #cancelForegroundPoll: CancelTimeout | null = null;
  #lastPinAnswerTime = -Infinity;
  #isStopped = false;

  constructor(
    private readonly session: Session,
    private readonly ports: LocationPorts,
  ) {
    this.#monitor = new GeofenceMonitor(session);
    this.#reporter = new PresenceReporter(session, ports.readStatusReport);
    this.#tracker = new BackgroundTracker(session, ports.setTracking, () => void this.#reporter.reportNow());
  }

  start(): void {
    const { view, outbox, state, ports } = this.session;
    this.#unsubscribers = [
      view.subscribe(() => this.#handleViewChange()),
      outbox.state.subscribe(({ entries }, previous) => this.#handleOutboxChange(entries, previous.entries)),
      state.subscribe(({ connection }, previous) => {
        if (connection === 'online' && previous.connection !== 'online') void this.#reporter.retryNow();
      }),
    ];
    this.#monitor.recoverEvents().catch(ports.reportError);
    this.#updateActiveOutlines();
    this.#handleViewChange();
  }

  stop(): void {
    this.#isStopped = true;
    for (const unsubscribe of this.#unsubscribers) unsubscribe();
    this.#stopFixSearch?.();
    this.#cancelForegroundPoll?.();
    this.#reporter.stop();
    this.#tracker.stop();
  }

  /** Call when the app comes to the foreground, and when a permission or the location switch changes. */
  async resume(): Promise<void> {
    this.#tracker.reapply();
    await this.#refreshPosition({ alwaysReports: true });
  }

  /** While the app is open, its position follows the user even without a timer or geofence, for nearby alerts. */
  setForeground(isForeground: boolean): void {
    this.#cancelForegroundPoll?.();
    if (!isForeground) return;
    this.#cancelForegroundPoll = this.session.ports.clock.setTimeout(() => {
      this.setForeground(true);
      void this.#refreshPosition({ alwaysReports: false, isUrgent: false });
    }, MOVING_REPORT_INTERVAL_MS);
  }

  /** Takes background fixes. Resolves once any events are queued and any due report has been attempted. */
  async handleFixes(deviceFixes: Fix[]): Promise<void> {
    await this.#processFixes(compact(deviceFixes.map((fix) => this.#convertFix(fix))), { isUrgent: false });
  }

  /** Off duty, the server keeps a position only while a timer, a journey or an emergency is open. */
  #isSharingPosition(): boolean {
    const followsPin = this.session.getServerTime() - this.#lastPinAnswerTime < SHARING_AFTER_PIN_MS;
    return !this.session.getUser().offDuty || followsPin || getTrackingReason(this.session) !== null;
  }

  #handleViewChange(): void {
    if (!this.#isSharingPosition()) {
      this.#stopFixSearch?.();
      void this.#reporter.discardUnsentFix();
    }
    void this.#monitor.pruneContainments();
    this.#tracker.update();
    // Without a fix now, a stationary user's first fix could come after they had left the new geofence.
    if (this.#updateActiveOutlines()) void this.#refreshPosition({ alwaysReports: false });
  }

  /** Returns whether they changed. */
  #updateActiveOutlines(): boolean {
    const previousOutlines = this.#activeOutlines;
    this.#activeOutlines = listActiveGeofences(this.session).map(({ id, polygon }) => ({ id, polygon }));
    return !isEqual(this.#activeOutlines, previousOutlines);
  }

  #handleOutboxChange(entries: OutboxEntry[], previousEntries: OutboxEntry[]): void {
    const queuedEntries = difference(entries, previousEntries).filter(isPending);
    const answeredEntries = difference(previousEntries, entries).filter(isPending);
    const hasAnsweredPin = answeredEntries.some(findQueuedPin);
    if (hasAnsweredPin) this.#lastPinAnswerTime = this.session.getServerTime();
    // The server discards an off-duty user's positions until it has heard of a reason to keep them.
    const mayKeepPositions =
      this.session.getUser().offDuty &&
      answeredEntries.some(({ command }) => command === timerCommands.startTimer.name);
    // A trail starts only once the server has heard of the departure.
    const mayStartTrail = answeredEntries.some(
      ({ command }) => command === journeyCommands.updateJourney.name,
    );
    if (hasAnsweredPin || mayKeepPositions || mayStartTrail || answeredEntries.some(isReturnToDuty))
      void this.#refreshPosition({ alwaysReports: true });
    else if (queuedEntries.some(({ lane }) => isUrgentLane(lane)))
      void this.#refreshPosition({ alwaysReports: false });
  }

  /** Offers the last known position, and searches for a better one unless that is fresh and precise. */
  async #refreshPosition({
    alwaysReports,
    isUrgent = true,
  }: {
    alwaysReports: boolean;
    isUrgent?: boolean;
  }): Promise<void> {
    const fix = await this.#readLastKnownFix();
    if (this.#isStopped) return;
    if (!fix || !this.#isReliable(fix)) this.#startFixSearch({ isUrgent });
    if (fix) this.#handleRequestedFix(fix, { isUrgent });
    if (alwaysReports) await this.#reporter.reportNow();
  }

  async #readLastKnownFix(): Promise<Fix | null> {
    if (!this.#isSharingPosition()) return null;
    const deviceFix = await this.ports.getLastKnownFix().catch(this.session.ports.reportError);
    return deviceFix ? this.#convertFix(deviceFix) : null;
  }

  #startFixSearch({ isUrgent }: { isUrgent: boolean }): void {
    if (isUrgent || !this.#stopFixSearch) this.#isFixSearchUrgent = isUrgent;
    if (this.#stopFixSearch || !this.#isSharingPosition()) return;
    const cancelTimeout = this.session.ports.clock.setTimeout(
      () => this.#stopFixSearch?.(),
      FIX_SEARCH_TIMEOUT_MS,
    );
    const stopWatching = this.ports.watchFixes((deviceFix) => {
      const fix = this.#convertFix(deviceFix);
      if (fix) this.#handleRequestedFix(fix, { isUrgent: this.#isFixSearchUrgent && this.#isReliable(fix) });
    });
    this.#stopFixSearch = () => {
      this.#stopFixSearch = null;
      cancelTimeout();
      stopWatching();
    };
  }

  /** A stale or coarse fix still gives a last position, but must not set a geofence's first state. */
  #handleRequestedFix(fix: Fix, urgency: { isUrgent: boolean }): void {
    if (this.#isReliable(fix)) {
      this.#stopFixSearch?.();
      void this.#processFixes([fix], urgency);
    } else {
      void this.#offerFix(fix, urgency);
    }
  }

  async #offerFix(fix: Fix, urgency: { isUrgent: boolean }): Promise<void> {
    if (this.#isSharingPosition()) await this.#reporter.offerFix(fix, urgency);
  }

  #isReliable({ time, accuracyM }: Fix): boolean {
    const ageMs = this.session.getServerTime() - time;
    return ageMs <= MAX_RELIABLE_AGE_MS && (accuracyM ?? Infinity) <= MAX_RELIABLE_ACCURACY_M;
  }

  async #processFixes(fixes: Fix[], urgency: { isUrgent: boolean }): Promise<void> {
    const newestFix = sortBy(fixes, ['time']).at(-1);
    if (!newestFix) return;
    this.#tracker.handleMove(newestFix);
    await Promise.all([this.#monitor.handleFixes(fixes), this.#offerFix(newestFix, urgency)]);
  }

  #convertFix(deviceFix: Fix): Fix | null {
    return convertFixToServerTime(
      deviceFix,
      this.session.ports.clock.getTime(),
      this.session.getServerTime(),
    );
  }
}
