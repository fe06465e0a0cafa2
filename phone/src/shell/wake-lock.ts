import { createStore } from 'zustand/vanilla';

export type WakeReason = 'ownAlarm' | 'unsentWrite' | 'ringing';

/** Holds the system's wake lock for as long as any reason applies. */
export class WakeLock {
  /** `unknown` until the first request, since a lock can outlive the run that acquired it. */
  readonly status = createStore<'unknown' | 'held' | 'released' | 'refused'>(() => 'unknown');
  readonly #reasons = new Set<WakeReason>();
  #lastRequest = Promise.resolve();

  constructor(
    private readonly setSystemLock: (isHeld: boolean) => Promise<void>,
    private readonly reportError: (error: unknown) => void,
  ) {}

  setReason(reason: WakeReason, applies: boolean): void {
    if (applies === this.#reasons.has(reason)) return;
    if (applies) this.#reasons.add(reason);
    else this.#reasons.delete(reason);
    void this.reconcile();
  }

  /** Acquires or releases the lock as the reasons require, which also retries after a refusal. Never rejects. */
  reconcile(): Promise<void> {
    this.#lastRequest = this.#lastRequest.then(() => this.#sendRequest()).catch(this.reportError);
    return this.#lastRequest;
  }

  /** Acquires a needed lock again even if it counts as held, since a change of permissions can end it. */
  renew(): Promise<void> {
    this.#lastRequest = this.#lastRequest.then(() => {
      if (this.status.getState() === 'held') this.status.setState('unknown');
    });
    return this.#reasons.size > 0 ? this.reconcile() : this.#lastRequest;
  }

  async #sendRequest(): Promise<void> {
    const isNeeded = this.#reasons.size > 0;
    const targetStatus = isNeeded ? 'held' : 'released';
    if (this.status.getState() === targetStatus) return;
    try {
      await this.setSystemLock(isNeeded);
      this.status.setState(targetStatus);
    } catch (error) {
      this.status.setState(isNeeded ? 'refused' : 'unknown');
      if (!isNeeded) throw error;
    }
  }
}
