import { ownSafetyEndpoint, type Change } from '@safety/core/protocol/sync';
import { SECOND_MS, type CancelTimeout, type Clock } from '@safety/core/time';
import { reportDefect, type Api } from '../api';
import type { ConnectionState } from './synchronizer';

const OWN_SAFETY_POLL_INTERVAL_MS = 10 * SECOND_MS;

export interface OwnSafetyPollerDependencies {
  api: Api;
  clock: Clock;
  reportError: (error: unknown) => void;
  onRecords: (changes: Change[], seq: number) => void;
  onConnectionChange: (state: ConnectionState) => void;
}

/** Replaces the `Synchronizer` while the session is expired, so the user can still follow their own emergency. */
export class OwnSafetyPoller {
  #attempt = new AbortController();
  #cancelTimeout: CancelTimeout | null = null;

  constructor(private readonly dependencies: OwnSafetyPollerDependencies) {}

  async connect(): Promise<void> {
    const { api, clock, onRecords, onConnectionChange } = this.dependencies;
    this.stop();
    this.#attempt = new AbortController();
    const { signal } = this.#attempt;
    const response = await api
      .callEndpoint(ownSafetyEndpoint, { signal })
      .catch((error: unknown) => reportDefect(error, this.dependencies));
    if (signal.aborted) return;
    this.#cancelTimeout = clock.setTimeout(() => void this.connect(), OWN_SAFETY_POLL_INTERVAL_MS);
    if (response) onRecords(response.changes, response.seq);
    onConnectionChange(response ? 'online' : 'offline');
  }

  stop(): void {
    this.#attempt.abort();
    this.#cancelTimeout?.();
  }
}
