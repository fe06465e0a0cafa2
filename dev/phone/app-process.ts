import type { PushPayload } from '@safety/core/alert-kinds';
import type { Fix } from '@safety/core/geography/position';
import type { CancelTimeout, Clock } from '@safety/core/time';
import type { BackgroundTasks, ServiceNotice } from '@safety/phone/device/device';
import type { Handset } from './handset';
import { canAcquireWakeLock, canRunCode, canRunTimers, GRACE_PERIOD_MS } from './suspension-rules';

/** The system's side of the app's process: it suspends the app, and wakes it for background tasks. */
export class AppProcess {
  /** The app's clock, whose timeouts wait while the app is suspended. */
  readonly clock: Clock;
  #cancelGracePeriod: CancelTimeout | undefined;
  #pushTaskCount = 0;

  /** `launchApp` starts the app, unless it is running. */
  constructor(
    private readonly handset: Handset,
    private readonly launchApp: () => BackgroundTasks,
  ) {
    this.clock = {
      getTime: () => handset.clock.getTime(),
      getMonotonicTime: () => handset.clock.getMonotonicTime(),
      setTimeout: (callback, delayMs) => this.#setTimeout(callback, delayMs),
    };
    handset.update({ wakeLock: null, backgroundTaskCount: 0 });
    this.#restartGracePeriod();
    handset.watch(
      (state) => state.isForeground,
      (isForeground) => {
        if (isForeground) handset.update({ process: 'running' });
        this.#restartGracePeriod();
      },
    );
  }

  setWakeLock(wakeLock: ServiceNotice | null): Promise<void> {
    if (wakeLock && !canAcquireWakeLock(this.handset.state, this.#pushTaskCount > 0))
      return Promise.reject(new Error('The system refused the wake lock'));
    this.handset.update({ wakeLock });
    return Promise.resolve();
  }

  deliverFixes(fixes: Fix[]): Promise<void> {
    return this.#runTask((tasks) => tasks.handleFixes(fixes));
  }

  async deliverPush(payload: PushPayload): Promise<void> {
    this.#pushTaskCount += 1;
    await this.#runTask((tasks) => tasks.handlePush(payload)).finally(() => (this.#pushTaskCount -= 1));
  }

  async #runTask(task: (tasks: BackgroundTasks) => Promise<void>): Promise<void> {
    const { handset } = this;
    const { process, backgroundTaskCount } = handset.state;
    handset.update({
      process: process === 'killed' ? 'headless' : process,
      backgroundTaskCount: backgroundTaskCount + 1,
    });
    try {
      await task(this.launchApp());
    } finally {
      this.#restartGracePeriod();
      handset.update({ backgroundTaskCount: handset.state.backgroundTaskCount - 1 });
    }
  }

  #restartGracePeriod(): void {
    const { handset } = this;
    this.#cancelGracePeriod?.();
    handset.update({ isInGracePeriod: true });
    if (handset.state.isForeground) return;
    this.#cancelGracePeriod = handset.clock.setTimeout(
      () => handset.update({ isInGracePeriod: false }),
      GRACE_PERIOD_MS[handset.state.platform],
    );
  }

  #setTimeout(callback: () => void, delayMs: number): CancelTimeout {
    // React Native runs a timeout of zero without its timer queue.
    const condition = delayMs > 0 ? canRunTimers : canRunCode;
    let cancel = this.handset.clock.setTimeout(() => {
      cancel = this.handset.runWhen(condition, callback);
    }, delayMs);
    return () => cancel();
  }
}
