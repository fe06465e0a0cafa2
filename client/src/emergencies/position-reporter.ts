import type { Command } from '@safety/core/command-definition';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import { createPositionReport, type PositionReport } from '@safety/core/emergencies/position-report';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import type { Fix } from '@safety/core/geography/position';
import { sosCommands } from '@safety/core/sos/commands';
import { MINUTE_MS, SECOND_MS, type CancelTimeout } from '@safety/core/time';
import { uniqBy } from 'es-toolkit';
import { isPending } from '../outbox/outbox-entry';
import { createFilterQuery } from '../record-query';
import type { Session } from '../session';

/** Queries, because a scan on each change would read all of a muster's thousands of answers. */
const OTHER_OPEN_SOURCE_QUERIES = EMERGENCY_SOURCE_TYPES.filter((type) => type !== 'sos').map((type) =>
  createFilterQuery(type, ({ progress }) => progress?.isOpen === true),
);

export const REPORT_INTERVAL_MS = 15 * SECOND_MS;
/** Without a new fix, only the battery level is news. */
const BATTERY_REPORT_INTERVAL_MS = MINUTE_MS;
/** Per emergency, besides its first write. Bounds the outbox while offline. */
export const MAX_QUEUED_REPORT_COUNT = 4;

export interface PositionSensors {
  getLastKnownFix(): Promise<Fix | null>;
  watchFixes(listener: (fix: Fix) => void): () => void;
  getBatteryLevel(): Promise<number | null>;
}

/** An SOS takes its positions itself, because until it is sent it has no emergency. */
interface Target {
  command: Command;
  id: string;
  isOnServer: boolean;
}

interface SentReport {
  fix: Fix | null;
  report: PositionReport;
  monotonicTime: number;
  wasOnServer: boolean;
}

/** Sends position and battery for as long as the user has an open SOS, missed timer or call for help. */
export class PositionReporter {
  readonly #sentReportsByTargetId = new Map<string, SentReport>();
  #fix: Fix | null = null;
  #batteryLevel: number | undefined;
  #isCountingDown = false;
  #unsubscribeFromView: (() => void) | null = null;
  #stopWatching: (() => void) | null = null;
  #cancelDeferredUpdate: CancelTimeout | null = null;
  #cancelBatteryRead: CancelTimeout | null = null;

  constructor(
    private readonly session: Session,
    private readonly sensors: PositionSensors,
  ) {}

  start(): void {
    this.#unsubscribeFromView = this.session.view.subscribe(() => this.#update());
    this.#update();
  }

  stop(): void {
    this.#unsubscribeFromView?.();
    this.#unsubscribeFromView = null;
    this.#cancelDeferredUpdate?.();
    this.#stopSensors();
  }

  /** Starts looking for a fix before there is an SOS to report it to. */
  setIsCountingDown(isCountingDown: boolean): void {
    this.#isCountingDown = isCountingDown;
    this.#update();
  }

  /** Call it when the location permission or the system's location switch has changed. */
  restartSensors(): void {
    this.#stopSensors();
    this.#update();
  }

  /** Queues the SOS at once, with the best position so far: fresh, stale or none. */
  raiseSos(id: string): void {
    this.#sendReport({ command: sosCommands.raiseSos, id, isOnServer: false });
  }

  async handleFixes(fixes: Fix[]): Promise<void> {
    if (!this.#stopWatching) return;
    for (const fix of fixes) this.#acceptFix(fix);
    await this.#readBatteryAndUpdate();
  }

  #acceptFix(fix: Fix | null): void {
    if (!fix) return;
    // Clamped, so that a fix dated in the future cannot outrank the true ones after it.
    const time = Math.min(fix.time, this.session.ports.clock.getTime());
    if (time >= (this.#fix?.time ?? -Infinity)) this.#fix = { ...fix, time };
  }

  async #readBatteryAndUpdate(): Promise<void> {
    this.#cancelBatteryRead?.();
    if (!this.#stopWatching) return;
    this.#cancelBatteryRead = this.session.ports.clock.setTimeout(
      () => void this.#readBatteryAndUpdate(),
      BATTERY_REPORT_INTERVAL_MS,
    );
    this.#batteryLevel =
      (await this.sensors.getBatteryLevel().catch(this.session.ports.reportError)) ?? undefined;
    this.#update();
  }

  #startSensors(): void {
    if (this.#stopWatching) return;
    const handleFix = (fix: Fix | null): void => {
      this.#acceptFix(fix);
      void this.#readBatteryAndUpdate();
    };
    this.#fix = null;
    this.#stopWatching = this.sensors.watchFixes(handleFix);
    this.sensors.getLastKnownFix().then(handleFix, this.session.ports.reportError);
  }

  #stopSensors(): void {
    this.#cancelBatteryRead?.();
    this.#stopWatching?.();
    this.#stopWatching = null;
  }

  #listTargets(): Target[] {
    const { view } = this.session;
    const userId = this.session.getUser().id;
    const sosTargets = view
      .list('sos')
      .filter((sos) => sos.userId === userId && sos.state !== 'resolved')
      .map(({ id, progress }) => ({ command: sosCommands.raiseSos, id, isOnServer: progress !== null }));
    const otherTargets = OTHER_OPEN_SOURCE_QUERIES.flatMap((query) => view.select(query))
      .filter((source) => source.userId === userId)
      .flatMap(({ progress }) =>
        progress
          ? [{ command: emergencyCommands.reportPosition, id: progress.emergencyId, isOnServer: true }]
          : [],
      );
    return [...sosTargets, ...uniqBy(otherTargets, ({ id }) => id)];
  }

  #update(): void {
    if (!this.#unsubscribeFromView) return;
    const targets = this.#listTargets();
    if (targets.length > 0 || this.#isCountingDown) this.#startSensors();
    else this.#stopSensors();

    for (const target of targets) if (this.#getReportDelayMs(target) <= 0) this.#sendReport(target);
    const delayMs = Math.min(...targets.map((target) => this.#getReportDelayMs(target)));
    this.#cancelDeferredUpdate?.();
    this.#cancelDeferredUpdate =
      delayMs === Infinity ? null : this.session.ports.clock.setTimeout(() => this.#update(), delayMs);
  }

  /** Infinity if there is nothing new. A much better fix does not wait for the interval. */
  #getReportDelayMs({ id, isOnServer }: Target): number {
    const sent = this.#sentReportsByTargetId.get(id);
    if (!this.#fix || this.#fix === sent?.fix) {
      if (this.#batteryLevel === sent?.report.batteryLevel) return Infinity;
      return sent ? sent.monotonicTime + REPORT_INTERVAL_MS - this.session.ports.clock.getMonotonicTime() : 0;
    }
    // A routine report that raced the SOS may have missed its emergency, so the newest fix follows at once.
    if (!sent?.fix || (isOnServer && !sent.wasOnServer)) return 0;
    const isFirstLiveFix = sent.report.stale === true && !this.#createReport().stale;
    const isTwiceAsAccurate = (this.#fix.accuracyM ?? Infinity) < (sent.fix.accuracyM ?? Infinity) / 2;
    if (isFirstLiveFix || isTwiceAsAccurate) return 0;
    return sent.monotonicTime + REPORT_INTERVAL_MS - this.session.ports.clock.getMonotonicTime();
  }

  #createReport(): PositionReport {
    return createPositionReport(this.#fix, this.#batteryLevel, this.session.ports.clock.getTime());
  }

  #sendReport({ command, id, isOnServer }: Target): void {
    const { outbox, ports } = this.session;
    const report = this.#createReport();
    this.#sentReportsByTargetId.set(id, {
      fix: this.#fix,
      report,
      wasOnServer: isOnServer,
      monotonicTime: ports.clock.getMonotonicTime(),
    });
    outbox.enqueue(command, { params: { id }, body: report }).catch(ports.reportError);

    const supersededEntries = outbox.state
      .getState()
      .entries.filter((entry) => isPending(entry) && entry.recordId === id && entry.command === command.name)
      .slice(1, -MAX_QUEUED_REPORT_COUNT);
    outbox.removeEntries((entry) => supersededEntries.includes(entry)).catch(ports.reportError);
  }
}
