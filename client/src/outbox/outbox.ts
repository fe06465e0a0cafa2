import {
  isUrgentLane,
  LANES,
  type Command,
  type Lane,
  type ParamsSchema,
} from '@safety/core/command-definition';
import { getCommand } from '@safety/core/commands';
import { parseInput, Problem } from '@safety/core/problem';
import type { WriteResult } from '@safety/core/protocol/writes';
import { toTimestamp, type Clock } from '@safety/core/time';
import { mapValues, maxBy, takeWhile, without } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { UnreachableError, type Api } from '../api';
import type { Store } from '../ports';
import { LANE_POLICIES } from './lane-policies';
import { LaneRunner } from './lane-runner';
import {
  isPending,
  readStoredEntries,
  type OutboxEntry,
  type PendingEntry,
  type SetAsideEntry,
} from './outbox-entry';
import { isFinalRefusal, sendWrites } from './send-writes';

const COLLECTION = 'outbox';

export interface OutboxState {
  /** In the order in which they were queued. */
  entries: OutboxEntry[];
  setAsideEntries: SetAsideEntry[];
  /** The upload in flight. */
  upload: { idempotencyKey: string; fraction: number } | null;
  /** Whether the server's latest answer to an upload was `storage_full`. The upload is retried. */
  isServerStorageFull: boolean;
}

export interface WriteInput<Params extends ParamsSchema, Body extends z.ZodType> {
  params: z.input<Params>;
  body: z.input<Body>;
  /** The file to upload. It must stay readable until the entry has left the `pending` state. */
  fileUri?: string;
  /** When the user acted, on the server's clock. The default is now. */
  issuedAt?: string;
}

export interface OutboxDependencies {
  api: Api;
  store: Store;
  clock: Clock;
  actor: { userId: string; orgId: string };
  getServerTime: () => number;
  reportError: (error: unknown) => void;
}

/** One user's durable queue of writes. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({
    entries: [],
    setAsideEntries: [],
    upload: null,
    isServerStorageFull: false,
  }));
  readonly #runners: Record<Lane, LaneRunner>;
  /** By idempotency key, for entries queued since launch. */
  readonly #monotonicIssueTimes = new Map<string, number>();
  #nextIndex = 0;
  /** Counts the requests in a row on the SOS lane that the server failed to process. */
  #sosFailureCount = 0;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.#runners = mapValues(
      LANE_POLICIES,
      ({ retryDelaysMs }, lane) =>
        new LaneRunner((signal) => this.#sendNext(lane, signal), retryDelaysMs, dependencies),
    );
  }

  async load(): Promise<void> {
    const { entries, setAsideEntries } = readStoredEntries(
      await this.dependencies.store.readCollection(COLLECTION),
    );
    this.#nextIndex = (maxBy([...entries, ...setAsideEntries], ({ index }) => index)?.index ?? 0) + 1;
    this.state.setState({ entries, setAsideEntries });
  }

  async deleteSetAsideEntry(entry: SetAsideEntry): Promise<void> {
    await this.dependencies.store.write([
      { collection: COLLECTION, key: entry.idempotencyKey, value: undefined },
    ]);
    this.state.setState(({ setAsideEntries }) => ({ setAsideEntries: without(setAsideEntries, entry) }));
  }

  /**
   * Queues a write and resolves once it is stored. Rejects if the input is invalid or cannot be stored,
   * except that an urgent write is sent from memory whatever the store does.
   */
  async enqueue<Params extends ParamsSchema, Body extends z.ZodType>(
    command: Command<Params, Body>,
    input: WriteInput<Params, Body>,
  ): Promise<PendingEntry> {
    const { actor, clock, getServerTime, reportError } = this.dependencies;
    const params = parseInput(command.params, input.params);
    const entry: PendingEntry = {
      state: 'pending',
      idempotencyKey: createUuid(),
      index: this.#nextIndex++,
      command: command.name,
      lane: command.lane,
      params,
      body: parseInput(command.body, input.body),
      fileUri: input.fileUri,
      recordType: command.recordType,
      recordId: command.getRecordId(params, actor),
      issuedAt: input.issuedAt ?? toTimestamp(getServerTime()),
    };
    if (!input.issuedAt) this.#monotonicIssueTimes.set(entry.idempotencyKey, clock.getMonotonicTime());

    const saving = this.#saveEntries([entry]);
    if (!isUrgentLane(entry.lane)) await saving;
    this.state.setState(({ entries }) => ({ entries: [...entries, entry] }));
    void this.#runners[entry.lane].drain();
    await saving.catch(reportError);
    return entry;
  }

  /** Removes entries in any state: to dismiss a refusal, withdraw an unsent write or retire a synced one. */
  async removeEntries(shouldRemove: (entry: OutboxEntry) => boolean): Promise<void> {
    const { entries } = this.state.getState();
    const keys = new Set(entries.filter(shouldRemove).map(({ idempotencyKey }) => idempotencyKey));
    if (keys.size === 0) return;
    for (const key of keys) this.#monotonicIssueTimes.delete(key);
    const deleting = this.dependencies.store.write(
      [...keys].map((key) => ({ collection: COLLECTION, key, value: undefined })),
    );
    this.state.setState({ entries: entries.filter(({ idempotencyKey }) => !keys.has(idempotencyKey)) });
    await deleting;
  }

  /** Queues an entry anew, under a new idempotency key, whatever the server answered before. */
  async moveToEnd({ command, idempotencyKey, params, body, fileUri, issuedAt }: OutboxEntry): Promise<void> {
    await Promise.all([
      this.enqueue(getCommand(command), { params, body, fileUri, issuedAt }),
      this.removeEntries((entry) => entry.idempotencyKey === idempotencyKey),
    ]);
  }

  /** A restore may have lost writes that sync has not confirmed yet. If not, their receipts answer. */
  resendAccepted(): void {
    const { entries } = this.state.getState();
    const isUnconfirmed = (entry: OutboxEntry): boolean => entry.state === 'accepted' && !entry.fileUri;
    const markPending = (entry: OutboxEntry): PendingEntry => ({ ...entry, state: 'pending' });
    this.#saveEntries(entries.filter(isUnconfirmed).map(markPending)).catch(this.dependencies.reportError);
    this.state.setState({
      entries: entries.map((entry) => (isUnconfirmed(entry) ? markPending(entry) : entry)),
    });
    void this.flush();
  }

  /** Sends at once in every lane. Resolves when each is empty or backing off. */
  async flush(): Promise<void> {
    await Promise.all(LANES.map((lane) => this.#runners[lane].drain()));
    await this.#resumePhotos();
  }

  /** Like `flush`, for the SOS and safety lanes only. */
  async flushUrgentLanes(): Promise<void> {
    await Promise.all(LANES.filter(isUrgentLane).map((lane) => this.#runners[lane].drain()));
  }

  /** Like `flush`, after the network has changed under the requests in flight. */
  restart(): Promise<void> {
    for (const lane of LANES) this.#runners[lane].abortRequest();
    return this.flush();
  }

  stop(): void {
    for (const lane of LANES) this.#runners[lane].stop();
  }

  async #sendNext(lane: Lane, signal: AbortSignal): Promise<boolean> {
    const { maxWritesPerRequest, timeoutMs } = LANE_POLICIES[lane];
    const entries = this.#listSendable(lane).slice(0, maxWritesPerRequest);
    const [firstEntry] = entries;
    if (!firstEntry) return false;

    const writes = entries.map((entry) => {
      const { command, params, idempotencyKey } = entry;
      const body = this.#getBody(entry);
      return { command, params, body, idempotencyKey, queuedForMs: this.#getQueuedForMs(entry) };
    });
    const { idempotencyKey, fileUri } = firstEntry;
    const onUploadProgress = (fraction: number): void =>
      this.state.setState({ upload: { idempotencyKey, fraction } });
    const results = await sendWrites(this.dependencies.api, writes, {
      signal,
      timeoutMs,
      fileUri,
      onUploadProgress,
    })
      .catch((error: unknown) => {
        if (lane === 'sos' && !(error instanceof UnreachableError)) this.#sosFailureCount += 1;
        if (fileUri && error instanceof Problem)
          this.state.setState({ isServerStorageFull: error.code === 'storage_full' });
        throw error;
      })
      .finally(() => {
        if (fileUri) this.state.setState({ upload: null });
      });

    const finalResults = takeWhile(
      results,
      (result) => !('problem' in result) || isFinalRefusal(result.problem),
    );
    this.#applyResults(entries, finalResults);
    if (fileUri) this.state.setState({ isServerStorageFull: false });
    if (lane === 'sos') this.#sosFailureCount = 0;
    if (lane === 'routine') void this.#resumePhotos();
    if (finalResults.length < results.length)
      throw new Problem('unavailable', 'The server asked for a retry.');
    return true;
  }

  /** A photo waits for the routine write that creates its record. */
  #listSendable(lane: Lane): PendingEntry[] {
    const pendingEntries = this.state.getState().entries.filter(isPending);
    const laneEntries = pendingEntries.filter((entry) => entry.lane === lane);
    // An older write that the server cannot process must not hold back a new SOS, so every second retry sends that alone.
    if (lane === 'sos' && this.#sosFailureCount % 2 === 1)
      return laneEntries.filter(({ recordId }) => recordId === laneEntries.at(-1)?.recordId);
    if (lane !== 'photos') return laneEntries;
    const blockedIds = new Set(
      pendingEntries.filter((entry) => entry.lane === 'routine').map(({ recordId }) => recordId),
    );
    return laneEntries.filter(({ recordId }) => !blockedIds.has(recordId));
  }

  async #resumePhotos(): Promise<void> {
    if (!this.#runners.photos.isBackingOff) await this.#runners.photos.drain();
  }

  #getBody({ command: name, body, recordId, index }: PendingEntry): unknown {
    const command = getCommand(name);
    if (!command.amendBody) return body;
    const laterWrites = this.state
      .getState()
      .entries.filter((entry) => isPending(entry) && entry.recordId === recordId && entry.index > index);
    return command.amendBody(body, laterWrites);
  }

  #getQueuedForMs({ idempotencyKey, issuedAt }: PendingEntry): number {
    const { clock, getServerTime } = this.dependencies;
    const monotonicIssueTime = this.#monotonicIssueTimes.get(idempotencyKey);
    const elapsedMs =
      monotonicIssueTime === undefined
        ? getServerTime() - Date.parse(issuedAt)
        : clock.getMonotonicTime() - monotonicIssueTime;
    return Math.max(0, Math.round(elapsedMs));
  }

  #applyResults(sentEntries: PendingEntry[], results: WriteResult[]): void {
    const answeredEntries: OutboxEntry[] = [];
    const entries = this.state.getState().entries.map((entry) => {
      const result = isPending(entry) ? results[sentEntries.indexOf(entry)] : undefined;
      if (!result) return entry;
      const answered: OutboxEntry =
        'problem' in result
          ? { ...entry, ...result, state: 'refused' }
          : { ...entry, ...result, state: 'accepted' };
      answeredEntries.push(answered);
      return answered;
    });
    // If this write fails, the entry is sent again after a relaunch and its receipt answers.
    this.#saveEntries(answeredEntries).catch(this.dependencies.reportError);
    this.state.setState({ entries });
  }

  #saveEntries(entries: OutboxEntry[]): Promise<void> {
    return this.dependencies.store.write(
      entries.map((entry) => ({ collection: COLLECTION, key: entry.idempotencyKey, value: entry })),
    );
  }
}
