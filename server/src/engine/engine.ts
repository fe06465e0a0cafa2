import { getCommand } from '@safety/core/commands';
import { HEARTBEAT_INTERVAL_MS } from '@safety/core/protocol/sync';
import { presentRecord, type RecordOf, type RecordType } from '@safety/core/records';
import { HOUR_MS, SECOND_MS } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Logger } from 'pino';
import type { ServerClock } from '../clock';
import type { Database } from '../database/database';
import { readMigrationScripts } from '../database/migrations';
import { openDatabase } from '../database/open-database';
import { RecordStore } from '../database/record-store';
import { VersionedRecordCache } from '../database/versioned-record-cache';
import type { Settings } from '../settings';
import { RateLimiter } from './auth/rate-limiter';
import { createTokenHashMatcher } from './auth/token-hashes';
import { Tokens } from './auth/tokens';
import { createAuthenticator, type Authenticate } from './auth/viewers';
import { ChangeReader } from './changes/change-reader';
import { Notifier } from './changes/notifier';
import { purgeChangeLog } from './changes/purge-log';
import { DeadlineScheduler } from './deadlines/deadline-scheduler';
import { ChannelWorker } from './deliveries/channel-worker';
import type { Feature } from './feature';
import { LiveHub } from './live/live-hub';
import { Loop, type LoopDefinition } from './loop';
import { openSecrets } from './secrets/open-secrets';
import type { Secrets } from './secrets/secrets';
import { WriteMonitor } from './write-monitor';
import type { CommittedBatch } from './writes/commit-batch';
import type { Reactions } from './writes/reactions';
import { createNotFoundProblem } from './writes/transaction';
import { Writer } from './writes/writer';

const CHANGES_HINT = 'changes';

export interface EngineOptions {
  settings: Settings;
  clock: ServerClock;
  log: Logger;
  /** A migrated database that its caller closes. Without it, the engine opens and closes its own. */
  sharedDatabase?: Database;
  /** False for a process whose `DATA_DIR` may not be the servers'. Defaults to true. */
  canCreateKey?: boolean;
}

/** Wires writes, changes, deadlines and deliveries together. It knows no feature by name. */
export class Engine {
  readonly tokens: Tokens;
  readonly authenticate: Authenticate;
  readonly rateLimiter: RateLimiter;
  readonly writer: Writer;
  readonly reader: ChangeReader;
  readonly hub: LiveHub;
  readonly notifier: Notifier;
  readonly deadlines: DeadlineScheduler;
  readonly recordCache: VersionedRecordCache;
  readonly features: Feature[] = [];
  readonly #reactions: Reactions = { preloads: [], observers: [], deadlineHandlers: [] };
  readonly #channelWorkers = new Map<string, ChannelWorker>();
  readonly #backgroundLoops: Loop[] = [];
  readonly #liveLoop: Loop;
  readonly #writeMonitor: WriteMonitor;
  readonly hasChannel = (name: string): boolean => this.#channelWorkers.has(name);

  private constructor(
    readonly settings: Settings,
    readonly clock: ServerClock,
    readonly log: Logger,
    readonly database: Database,
    readonly store: RecordStore,
    readonly secrets: Secrets,
    private readonly ownsDatabase: boolean,
  ) {
    this.tokens = new Tokens(settings.SESSION_KEY, clock, createTokenHashMatcher(database));
    this.authenticate = createAuthenticator(database, clock);
    this.rateLimiter = new RateLimiter(settings.REQUESTS_PER_MINUTE, clock);
    this.writer = new Writer(
      database,
      { clock, store, secrets, reactions: this.#reactions, hasChannel: this.hasChannel },
      log,
    );
    this.reader = new ChangeReader(database, store, clock);
    this.hub = new LiveHub(database, clock, { authenticate: this.authenticate, reader: this.reader, log });
    this.notifier = new Notifier(database.url, log);
    this.recordCache = new VersionedRecordCache(store);
    this.#writeMonitor = new WriteMonitor(database, clock, log);
    this.#backgroundLoops.push(this.#writeMonitor.loop);
    this.deadlines = new DeadlineScheduler(this.#reactions.deadlineHandlers, {
      database,
      writer: this.writer,
      writeMonitor: this.#writeMonitor,
      clock,
      log,
    });

    this.writer.on('commit', (batch) => this.#dispatchCommit(batch));
    this.writer.on('failure', (error) => this.#writeMonitor.reportWriteFailure(error));
    this.notifier.on(CHANGES_HINT, (orgId) => void this.hub.refresh(orgId));
    this.#liveLoop = this.#addLoop({
      name: 'live',
      intervalMs: SECOND_MS,
      runPass: () => this.#pollChanges(),
    });
    this.#addLoop({
      name: 'socket heartbeats',
      intervalMs: HEARTBEAT_INTERVAL_MS,
      runPass: () => this.#sendHeartbeats(),
    });
    this.#addLoop({
      name: 'change log purge',
      intervalMs: HOUR_MS,
      runPass: () => purgeChangeLog(database, clock.getTime()),
    });
  }

  /** Connects and migrates. Writes work at once; deadlines and deliveries need `start`. */
  static async open({
    settings,
    clock,
    log,
    sharedDatabase,
    canCreateKey = true,
  }: EngineOptions): Promise<Engine> {
    const database =
      sharedDatabase ?? (await openDatabase(settings.DATABASE_URL, log, await readMigrationScripts()));
    const store = await database.runInSystemScope((connection) => RecordStore.create(connection));
    const secrets = await openSecrets(database, settings, log, canCreateKey);
    const engine = new Engine(settings, clock, log, database, store, secrets, !sharedDatabase);
    await engine.notifier.ensureConnected();
    return engine;
  }

  register(feature: Feature): void {
    // An unregistered command would be missing from the audit log's wording and from clients' outboxes.
    for (const { command } of feature.commands ?? []) getCommand(command.name);
    this.features.push(feature);
    Object.assign(this.database.visibilityRules, feature.visibility);
    if (feature.preload) this.#reactions.preloads.push(feature.preload);
    this.#reactions.observers.push(...(feature.observers ?? []));
    this.#reactions.deadlineHandlers.push(...(feature.deadlines ?? []));
    for (const definition of feature.loops ?? []) this.#addLoop(definition);
    for (const channel of feature.channels ?? []) {
      this.#channelWorkers.set(channel.name, new ChannelWorker(channel, this.database, this.clock, this.log));
    }
  }

  start(): void {
    for (const loop of this.#listLoops()) loop.start();
  }

  /** Reads records outside the lock, with no access check. */
  loadRecords<Type extends RecordType>(orgId: string, type: Type, ids: string[]): Promise<RecordOf<Type>[]> {
    return this.database.runInOrgScope(orgId, (connection) => this.store.load(connection, orgId, type, ids));
  }

  /** Reads one record as `viewer` may see it, or throws 404. */
  async readRecord<Type extends RecordType>(viewer: Viewer, type: Type, id: string): Promise<RecordOf<Type>> {
    const [record] = await this.loadRecords(viewer.orgId, type, [id]);
    const visibleRecord = presentRecord(viewer, type, record);
    if (!visibleRecord) throw createNotFoundProblem(type);
    return visibleRecord;
  }

  getChannelWorker(name: string): ChannelWorker | undefined {
    return this.#channelWorkers.get(name);
  }

  /** Runs the write probe and a pass of the deadline and delivery loops, then reports whether they are keeping up. */
  async probeAlarmLoops(): Promise<boolean> {
    await Promise.all(
      [this.#writeMonitor, this.deadlines, ...this.#channelWorkers.values()].map(({ loop }) => loop.runNow()),
    );
    const { writes, deadlines, deliveries } = this.getHealth();
    return writes && deadlines && deliveries;
  }

  /** Whether each of the loops that alarms depend on is keeping up. */
  getHealth(): { writes: boolean; deadlines: boolean; deliveries: boolean; live: boolean } {
    return {
      writes: this.#writeMonitor.isHealthy(),
      deadlines: this.deadlines.isHealthy(),
      deliveries: [...this.#channelWorkers.values()].every((worker) => worker.isHealthy()),
      live: !this.#liveLoop.isStalled(),
    };
  }

  /** Resolves once all work that is due at the clock's current time is done. For use after moving a clock. */
  async settle(): Promise<void> {
    await this.deadlines.settle();
    await Promise.all(this.#backgroundLoops.map((loop) => loop.waitUntilIdle()));
    await Promise.all([...this.#channelWorkers.values()].map((worker) => worker.settle()));
    await this.writer.waitUntilIdle();
    await this.#liveLoop.runNow();
  }

  async close(): Promise<void> {
    await Promise.all(this.#listLoops().map((loop) => loop.stop()));
    await this.deadlines.waitForSweeps();
    await Promise.all([...this.#channelWorkers.values()].map((worker) => worker.close()));
    for (const feature of this.features) await feature.close?.();
    await this.writer.waitUntilIdle();
    await this.notifier.close();
    if (this.ownsDatabase) await this.database.close();
  }

  #dispatchCommit({ tx, logEntry, nextDeadlineTime }: CommittedBatch): void {
    if (logEntry) {
      this.hub.publish(logEntry);
      this.notifier.notifyOthers(CHANGES_HINT, logEntry.orgId);
    }
    this.deadlines.loop.wakeAt(nextDeadlineTime);
    for (const channel of new Set(tx.deliveries.map((delivery) => delivery.channel))) {
      void this.#channelWorkers.get(channel)?.loop.runNow();
    }
  }

  async #pollChanges(): Promise<void> {
    await this.hub.refreshAll();
    await this.notifier.ensureConnected();
  }

  /** A process that cannot read the change log must not tell its clients that they are up to date. */
  #sendHeartbeats(): Promise<void> {
    return this.#liveLoop
      .runNow()
      .then(() => (this.#liveLoop.isStalled() ? this.hub.closeAll() : this.hub.sendHeartbeats()));
  }

  #addLoop(definition: LoopDefinition): Loop {
    const loop = new Loop(definition, this.clock, this.log);
    this.#backgroundLoops.push(loop);
    return loop;
  }

  #listLoops(): Loop[] {
    return [
      this.deadlines.loop,
      ...this.#backgroundLoops,
      ...[...this.#channelWorkers.values()].map(({ loop }) => loop),
    ];
  }
}
