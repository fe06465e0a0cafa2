import {
  HEARTBEAT_INTERVAL_MS,
  MAX_PAGE_SIZE,
  syncEndpoint,
  type LiveHello,
  type LiveSignal,
  type SyncPage,
} from '@safety/core/protocol/sync';
import { SECOND_MS, type CancelTimeout } from '@safety/core/time';
import { clamp, random } from 'es-toolkit';
import { reportDefect, type Api } from '../api';
import type { ClientPorts, Socket } from '../ports';
import { createLiveDecoder } from './live-decoder';
import type { RecordCache } from './record-cache';

const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;
const SOCKET_SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 20 * SECOND_MS;
const FIRST_RECONNECT_DELAY_MS = SECOND_MS / 2;

/** The first page is small and holds the safety records; later pages grow while they arrive quickly. */
const FIRST_PAGE_SIZE = 100;
/** Smaller pages compress worse. At 50 kbit/s, one of this size takes about 6 s. */
const MIN_LATER_PAGE_SIZE = 250;
const TARGET_PAGE_DURATION_MS = 2 * SECOND_MS;

export type ConnectionState = 'connecting' | 'online' | 'offline';

export interface SynchronizerDependencies extends Pick<
  ClientPorts,
  'transport' | 'clock' | 'waitUntilIdle' | 'reportError'
> {
  api: Api;
  cache: RecordCache;
  getToken: () => string;
  getServerTime: () => number;
  onConnectionChange: (state: ConnectionState) => void;
  onSocketOpen: () => void;
  onSignal: (signal: LiveSignal) => void;
}

/**
 * Keeps the cache current: catches up over HTTP, which is compressed, then follows the socket.
 * Where sockets are blocked, the reconnect cycle becomes polling.
 */
export class Synchronizer {
  /** Aborting it ends the current attempt: its requests, socket and timers. */
  #attempt = new AbortController();
  #cancelTimeout: CancelTimeout | null = null;
  #latestAttempt = Promise.resolve();
  #failureCount = 0;

  constructor(private readonly dependencies: SynchronizerDependencies) {}

  /** Drops any connection and starts again. Resolves once caught up or offline, and never rejects. */
  async connect(): Promise<void> {
    this.stop();
    this.#attempt = new AbortController();
    this.#latestAttempt = this.#runAttempt(this.#attempt.signal);
    // A reconnect may supersede this attempt, in which case the caller waits for that one.
    for (let awaitedAttempt; awaitedAttempt !== this.#latestAttempt;) {
      awaitedAttempt = this.#latestAttempt;
      await awaitedAttempt;
    }
  }

  stop(): void {
    this.#attempt.abort();
    this.#cancelTimeout?.();
  }

  async #runAttempt(signal: AbortSignal): Promise<void> {
    try {
      await this.#catchUp(signal);
      if (!signal.aborted) this.#followSocket(signal);
    } catch (error) {
      reportDefect(error, this.dependencies);
      if (signal.aborted) return;
      this.dependencies.onConnectionChange('offline');
      this.#scheduleReconnect();
    }
  }

  async #catchUp(signal: AbortSignal): Promise<void> {
    const { api, cache, clock, waitUntilIdle } = this.dependencies;
    let limit = FIRST_PAGE_SIZE;
    for (let hasMore = true; hasMore;) {
      const startTime = clock.getMonotonicTime();
      const page = await api.callEndpoint(syncEndpoint, {
        query: { cursor: cache.position.cursor ?? undefined, limit },
        signal,
      });
      if (signal.aborted) return;
      const growthFactor = clamp(TARGET_PAGE_DURATION_MS / (clock.getMonotonicTime() - startTime), 0.5, 4);
      limit = clamp(Math.round(limit * growthFactor), MIN_LATER_PAGE_SIZE, MAX_PAGE_SIZE);
      hasMore = page.more;
      this.#applyPage(page);
      if (hasMore && page.stage !== 'essentials') await waitUntilIdle?.();
    }
  }

  #followSocket(signal: AbortSignal): void {
    const { api, cache, transport, getToken, onSocketOpen, onSignal } = this.dependencies;
    const restartWatchdog = (): void =>
      this.#setTimeout(() => void this.connect(), SOCKET_SILENCE_TIMEOUT_MS);
    restartWatchdog();
    const decodeMessage = createLiveDecoder();
    let hasReceivedMessage = false;
    const socket: Socket = transport.openSocket(`${api.serverUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => {
        if (signal.aborted) return;
        socket.send(
          JSON.stringify({
            token: getToken(),
            cursor: cache.position.cursor,
            signals: true,
            deflate: true,
          } satisfies LiveHello),
        );
      },
      onMessage: (data) => {
        if (signal.aborted) return;
        restartWatchdog();
        try {
          const message = JSON.parse(decodeMessage(data)) as SyncPage | LiveSignal;
          if ('signal' in message) onSignal(message);
          else this.#applyPage(message);
        } catch (error) {
          // A later page would move the cursor past this one.
          this.dependencies.reportError(error);
          this.#attempt.abort();
          this.#scheduleReconnect();
          return;
        }
        this.#failureCount = 0;
        if (!hasReceivedMessage) onSocketOpen();
        hasReceivedMessage = true;
      },
      onClose: () => {
        if (!signal.aborted) this.#scheduleReconnect();
      },
    });
    signal.addEventListener('abort', () => socket.close());
  }

  #applyPage(page: SyncPage): void {
    const { cache, getServerTime, onConnectionChange, reportError } = this.dependencies;
    cache.applyPage(page, getServerTime()).catch(reportError);
    onConnectionChange('online');
  }

  /** The first retry is immediate, and its HTTP request tells a lost network from a refused session. */
  #scheduleReconnect(): void {
    const ceilingMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** this.#failureCount, MAX_RECONNECT_DELAY_MS);
    this.#failureCount += 1;
    if (this.#failureCount === 1) void this.connect();
    // Jitter spreads the clients of a restarted server.
    else this.#setTimeout(() => void this.connect(), random(ceilingMs / 2, ceilingMs));
  }

  #setTimeout(callback: () => void, delayMs: number): void {
    this.#cancelTimeout?.();
    this.#cancelTimeout = this.dependencies.clock.setTimeout(callback, delayMs);
  }
}
