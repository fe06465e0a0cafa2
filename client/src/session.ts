import { authEndpoints } from '@safety/core/accounts/endpoints';
import type { Org, User } from '@safety/core/accounts/records';
import type { Command, ParamsSchema } from '@safety/core/command-definition';
import type { Problem } from '@safety/core/problem';
import type { Change, LiveSignal } from '@safety/core/protocol/sync';
import type { AnyRecord, RecordOf, RecordType } from '@safety/core/records';
import { DAY_MS, SECOND_MS } from '@safety/core/time';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { Api, reportDefect } from './api';
import { writeCredentials, type Credentials } from './credentials';
import { LocalValues } from './local-values';
import { DirectWriter } from './outbox/direct-writer';
import { Outbox, type WriteInput } from './outbox/outbox';
import type { SignOut } from './pending-sign-outs';
import type { ClientPorts, Store } from './ports';
import type { SessionState } from './session-state';
import { migrateStore } from './storage/store-migrations';
import { OwnSafetyPoller } from './sync/own-safety-poller';
import { CACHE_COLLECTIONS, RecordCache, type RecordKey } from './sync/record-cache';
import { ALARM_RECORD_TYPES, isOwnOpenAlarm, resendLostAlarms } from './sync/resend-lost-alarms';
import { Synchronizer, type ConnectionState } from './sync/synchronizer';
import { createUserStore } from './user-store';
import { View } from './view';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;
/** Smaller changes in the measured offset are network latency. */
const CLOCK_OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

/** Everything that belongs to one signed-in user. A different user gets a different instance. */
export class Session {
  readonly state = createStore<SessionState>(() => ({
    connection: 'connecting',
    lastSyncTime: null,
    syncStage: 'essentials',
    isCacheComplete: false,
    isExpired: false,
    socketOpenCount: 0,
    hasPushSender: false,
  }));
  readonly api: Api;
  readonly outbox: Outbox;
  readonly view: View;
  readonly localValues: LocalValues;
  readonly #store: Store;
  readonly #cache: RecordCache;
  readonly #directWriter: DirectWriter;
  readonly #signalListeners = new Set<(signal: LiveSignal) => void>();
  #connector: Synchronizer | OwnSafetyPoller;
  #areIncidentsLoaded = false;
  #isRenewing = false;
  #isStopped = false;

  constructor(
    private credentials: Credentials,
    readonly ports: ClientPorts,
    private readonly onRevoked: (revocation: { isPhoneLost: boolean }) => void,
  ) {
    const { user, serverUrl, hasPushSender } = credentials;
    this.state.setState({ hasPushSender });
    const shared = {
      ...ports,
      getToken: () => this.credentials.token,
      getServerTime: () => this.getServerTime(),
    };
    this.#store = createUserStore(ports.store, user);
    this.#cache = new RecordCache(this.#store, {
      onChange: (keys) => this.#refreshView(keys),
      onResetStart: () => {
        this.outbox.resendAccepted();
        // The user's access may have changed, as it does when the phone is marked as lost.
        this.localValues.clearServerCopies().catch(ports.reportError);
      },
      onRecordsLost: (dropped) =>
        void resendLostAlarms(this.outbox, this.#cache, user.id, dropped).catch(ports.reportError),
    });
    this.view = new View(this.#cache, ports.reportError);
    this.localValues = new LocalValues(this.#store);
    this.api = new Api({
      ...shared,
      serverUrl,
      onServerTime: (serverTime) => this.#updateClockOffset(serverTime),
      onUnauthenticated: (problem) => this.#handleUnauthenticated(problem),
    });
    const actor = { userId: user.id, orgId: user.orgId };
    this.outbox = new Outbox({ ...shared, api: this.api, store: this.#store, actor });
    this.#directWriter = new DirectWriter({ api: this.api, clock: ports.clock, actor });
    this.#connector = new Synchronizer({
      ...shared,
      api: this.api,
      cache: this.#cache,
      onConnectionChange: (connection) => this.#handleConnectionChange(connection),
      onSocketOpen: () =>
        this.state.setState(({ socketOpenCount }) => ({ socketOpenCount: socketOpenCount + 1 })),
      onSignal: (signal) => this.#signalListeners.forEach((listener) => listener(signal)),
    });
    this.outbox.state.subscribe(({ entries }, previous) => {
      if (entries !== previous.entries) this.#refreshView([]);
    });
  }

  getUser(): User {
    return this.view.get('user', this.credentials.user.id) ?? this.credentials.user;
  }

  getOrg(): Org {
    return this.view.get('org', this.credentials.org.id) ?? this.credentials.org;
  }

  /** Undefined until a session from release 1 has been renewed. */
  getTextSigner(): Credentials['textSigner'] {
    return this.credentials.textSigner;
  }

  getSignOut(): SignOut {
    const { serverUrl, signOutToken } = this.credentials;
    return { serverUrl, signOutToken };
  }

  /** The server's current time. Use it for every countdown and age, since the device's clock may be wrong. */
  getServerTime(): number {
    return this.ports.clock.getTime() + this.credentials.clockOffsetMs;
  }

  /** Sends a command without queueing it. Rejects with the server's `Problem` or an `UnreachableError`. */
  async executeCommand<Params extends ParamsSchema, Body extends z.ZodType, Type extends RecordType>(
    command: Command<Params, Body, Type>,
    input: WriteInput<Params, Body>,
  ): Promise<RecordOf<Type> | null> {
    return (await this.#directWriter.send(command, input)) as RecordOf<Type> | null;
  }

  subscribeToSignals(listener: (signal: LiveSignal) => void): () => void {
    this.#signalListeners.add(listener);
    return () => this.#signalListeners.delete(listener);
  }

  /** Sends and syncs at once: on pull to refresh, in the foreground, or in a background task. */
  async refresh(): Promise<void> {
    if (this.#isStopped) return;
    this.#expireOfflineRecords();
    await Promise.all([this.outbox.flush(), this.#connector.connect()]);
  }

  /** Catches up with the server, without waiting for the outbox. Resolves to whether every record is current. */
  async sync(): Promise<boolean> {
    if (this.#isStopped) return false;
    await this.#connector.connect();
    const { connection, isExpired } = this.state.getState();
    return connection === 'online' && !isExpired;
  }

  /** Like `refresh`, but also abandons requests in flight. Call it when the device's network changes. */
  async handleNetworkChange(): Promise<void> {
    if (!this.#isStopped) await Promise.all([this.outbox.restart(), this.#connector.connect()]);
  }

  /** Resolves once the safety functions are usable. A failing store does not prevent that. */
  async start(): Promise<void> {
    const { clock, reportError } = this.ports;
    const now = this.getServerTime();
    await migrateStore(this.#store, this.getUser().id).catch(reportError);
    const loads = [this.outbox.load(), this.#cache.loadEssentials(now), this.localValues.load()];
    await Promise.all(loads.map((load) => load.catch(reportError)));
    void this.refresh();
    void this.#cache
      .loadIncidents(now, () => new Promise((resolve) => clock.setTimeout(resolve, 0)))
      .catch(reportError)
      .then(() => {
        this.#areIncidentsLoaded = true;
        this.#refreshView([]);
      });
  }

  stop(): void {
    this.#isStopped = true;
    this.#connector.stop();
    this.outbox.stop();
  }

  /** Deletes what the server can send again. Unsent writes stay for this user's next sign-in. */
  async clearCache(): Promise<void> {
    await this.#store.clearCollections(CACHE_COLLECTIONS);
    await this.outbox.removeEntries(({ state }) => state === 'accepted');
    await this.localValues.clearForSignOut();
  }

  /**
   * Like `clearCache`, for a sign-out that the user did not choose. Their open alarms stay too, and are sent
   * again after their next sign-in if the server has lost them. Resolves to whether there are any.
   */
  async clearCacheExceptAlarms(): Promise<boolean> {
    const isOwnAlarm = (record: AnyRecord): boolean => isOwnOpenAlarm(record, this.getUser().id);
    const hasOpenAlarm = ALARM_RECORD_TYPES.some((type) => this.view.list(type).some(isOwnAlarm));
    this.outbox.resendAccepted();
    await this.clearCache();
    await this.#cache.storeAsOutdated(ALARM_RECORD_TYPES, isOwnAlarm);
    return hasOpenAlarm;
  }

  #refreshView(changedKeys: RecordKey[]): void {
    const { seq, isComplete, lastSyncTime, stage: syncStage = 'essentials' } = this.#cache.position;
    this.view.refresh(changedKeys, this.outbox.state.getState().entries, this.getUser());
    this.state.setState({ lastSyncTime, syncStage, isCacheComplete: isComplete && this.#areIncidentsLoaded });
    this.#retireWrites(seq, isComplete);
  }

  #retireWrites(syncedSeq: number, isComplete: boolean): void {
    this.outbox
      .removeEntries((entry) => {
        if (entry.state !== 'accepted' || entry.seq > syncedSeq) return false;
        return isComplete || this.#cache.get(entry.recordType, entry.recordId) !== undefined;
      })
      .catch(this.ports.reportError);
  }

  #handleConnectionChange(connection: ConnectionState): void {
    const previousConnection = this.state.getState().connection;
    if (connection !== previousConnection) this.state.setState({ connection });
    if (connection === 'offline' || this.state.getState().isExpired) this.#expireOfflineRecords();
    if (connection !== 'online') return;
    if (previousConnection === 'offline') void this.outbox.flush();
    const { textSigner, issueTime } = this.credentials;
    if (!textSigner || this.getServerTime() - issueTime > TOKEN_RENEWAL_AGE_MS) void this.#renewToken();
  }

  async #renewToken(): Promise<void> {
    if (this.#isRenewing || this.state.getState().isExpired) return;
    this.#isRenewing = true;
    // A failure is retried at the next page or heartbeat.
    const grant = await this.api
      .callEndpoint(authEndpoints.renewSession)
      .catch((error: unknown) => reportDefect(error, this.ports));
    this.#isRenewing = false;
    if (!grant) return;
    this.#updateCredentials({ ...grant, issueTime: this.getServerTime() });
    this.state.setState({ hasPushSender: grant.hasPushSender });
  }

  #handleUnauthenticated(problem: Problem): void {
    if (this.#isStopped) return;
    if (problem.code === 'session_revoked') this.onRevoked({ isPhoneLost: false });
    else if (problem.code === 'phone_lost') this.onRevoked({ isPhoneLost: true });
    else if (!this.state.getState().isExpired) this.#enterExpiredState();
  }

  /** It resets the cursor, so call it only while no sync request is in flight, or just before reconnecting. */
  #expireOfflineRecords(): void {
    this.#cache.expireOfflineRecords(this.getUser().id, this.getServerTime()).catch(this.ports.reportError);
  }

  #enterExpiredState(): void {
    this.state.setState({ isExpired: true });
    this.#connector.stop();
    this.#connector = new OwnSafetyPoller({
      api: this.api,
      clock: this.ports.clock,
      reportError: this.ports.reportError,
      onConnectionChange: (connection) => this.#handleConnectionChange(connection),
      onRecords: (changes: Change[], seq: number) => {
        this.#cache.applyChanges(changes).catch(this.ports.reportError);
        this.#retireWrites(seq, false);
      },
    });
    void this.#connector.connect();
  }

  #updateClockOffset(serverTime: number): void {
    const clockOffsetMs = serverTime - this.ports.clock.getTime();
    if (Math.abs(clockOffsetMs - this.credentials.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS)
      this.#updateCredentials({ clockOffsetMs });
  }

  #updateCredentials(changes: Partial<Credentials>): void {
    if (this.#isStopped) return;
    this.credentials = { ...this.credentials, ...changes };
    writeCredentials(this.ports.vault, this.credentials).catch(this.ports.reportError);
  }
}
