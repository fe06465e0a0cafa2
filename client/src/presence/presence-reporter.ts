import { getDistanceM } from '@safety/core/geography/geometry';
import type { Fix } from '@safety/core/geography/position';
import { presenceEndpoints, type StatusReport } from '@safety/core/presence/endpoints';
import { MINUTE_MS, SECOND_MS, type CancelTimeout } from '@safety/core/time';
import type { LocalValue } from '../local-values';
import { LaneRunner } from '../outbox/lane-runner';
import type { Session } from '../session';

export const MOVING_REPORT_INTERVAL_MS = MINUTE_MS;
const STATIONARY_REPORT_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_MOVEMENT_M = 100;
const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS];

const UNSENT_FIX: LocalValue<Fix | null> = { key: 'unsentFix', defaultValue: null };

/** Sends the newest fix and the device's status, sparingly. Fixes are on the server's clock. */
export class PresenceReporter {
  readonly #runner: LaneRunner;
  #isReportRequested = false;
  #isStopped = false;
  #lastSentFix: Fix | null = null;
  #lastAttemptTime = -Infinity;
  #cancelScheduledReport: CancelTimeout | null = null;

  constructor(
    private readonly session: Session,
    private readonly readStatusReport: () => Promise<StatusReport>,
  ) {
    this.#runner = new LaneRunner((signal) => this.#sendReport(signal), RETRY_DELAYS_MS, session.ports);
  }

  /** Keeps `fix` if it is the newest, and sends it when a report is due. `isUrgent` brings that forward. */
  async offerFix(fix: Fix, { isUrgent }: { isUrgent: boolean }): Promise<void> {
    const { localValues } = this.session;
    const newestTime = (localValues.get(UNSENT_FIX) ?? this.#lastSentFix)?.time ?? -Infinity;
    const isSuperseded = fix.time < newestTime && newestTime <= this.session.getServerTime();
    if (isSuperseded) return;

    const saving = this.#saveUnsentFix(fix);
    const delayMs = this.#getReportIntervalMs(fix, isUrgent) - this.#getTimeSinceAttemptMs();
    if (delayMs > 0) this.#scheduleReport(delayMs);
    else await this.reportNow();
    await saving;
  }

  /** Resolves once the report is sent or a retry is scheduled. */
  reportNow(): Promise<void> {
    // Android pauses timers in the background, so a request on a dead link may never time out by itself.
    if (this.#getTimeSinceAttemptMs() >= MOVING_REPORT_INTERVAL_MS) this.#runner.abortRequest();
    this.#scheduleReport(STATIONARY_REPORT_INTERVAL_MS);
    this.#isReportRequested = true;
    return this.#runner.drain();
  }

  /** Cuts the backoff of a failed report short. */
  retryNow(): Promise<void> {
    return this.#runner.drain();
  }

  async discardUnsentFix(): Promise<void> {
    this.#lastSentFix = null;
    if (this.session.localValues.get(UNSENT_FIX)) await this.#saveUnsentFix(null);
  }

  stop(): void {
    this.#isStopped = true;
    this.#cancelScheduledReport?.();
    this.#runner.stop();
  }

  /** Uses wall time, which may be set back, because monotonic time can stop while the phone sleeps. */
  #getTimeSinceAttemptMs(): number {
    return Math.abs(this.session.getServerTime() - this.#lastAttemptTime);
  }

  #scheduleReport(delayMs: number): void {
    this.#cancelScheduledReport?.();
    if (this.#isStopped) return;
    this.#cancelScheduledReport = this.session.ports.clock.setTimeout(() => void this.reportNow(), delayMs);
  }

  #getReportIntervalMs(fix: Fix, isUrgent: boolean): number {
    const distanceM = this.#lastSentFix ? getDistanceM(this.#lastSentFix, fix) : Infinity;
    const exceedsAccuracy = distanceM > (fix.accuracyM ?? 0);
    if (isUrgent) return exceedsAccuracy ? 0 : MOVING_REPORT_INTERVAL_MS;
    return exceedsAccuracy && distanceM > MIN_MOVEMENT_M
      ? MOVING_REPORT_INTERVAL_MS
      : STATIONARY_REPORT_INTERVAL_MS;
  }

  async #sendReport(signal: AbortSignal): Promise<boolean> {
    if (!this.#isReportRequested) return false;
    this.#isReportRequested = false;
    this.#lastAttemptTime = this.session.getServerTime();
    try {
      await this.#callServer(await this.readStatusReport(), signal);
      return true;
    } catch (error) {
      this.#isReportRequested = true;
      throw error;
    }
  }

  async #callServer(status: StatusReport, signal: AbortSignal): Promise<void> {
    const { api, localValues } = this.session;
    const fix = localValues.get(UNSENT_FIX);
    if (!fix) return api.callEndpoint(presenceEndpoints.reportDeviceStatus, { body: status, signal });

    const { time, ...position } = fix;
    const body = { ...position, ...status, fixAgeMs: this.session.getServerTime() - time };
    await api.callEndpoint(presenceEndpoints.reportLocation, { body, signal });
    this.#lastSentFix = fix;
    if (localValues.get(UNSENT_FIX) === fix) await this.#saveUnsentFix(null);
  }

  #saveUnsentFix(fix: Fix | null): Promise<void> {
    return this.session.localValues.set(UNSENT_FIX, fix).catch(this.session.ports.reportError);
  }
}
