import { randomUUID } from 'node:crypto';
import { isUrgentLane } from '@safety/core/command-definition';
import { Problem } from '@safety/core/problem';
import { presentRecord, type AnyRecord } from '@safety/core/records';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { memoize, uniq } from 'es-toolkit';
import { assertLostPhoneAccess } from '../auth/lost-phones';
import { assertNotExpired, isSessionExpired, isSessionRestricted } from '../auth/tokens';
import { assertRole, loadViewers, requireViewer, type ViewersBySessionId } from '../auth/viewers';
import type { CommandOutcome, CommandRequest, Job, JobOutcome, TaskJob } from './jobs';
import { ReactionRunner, type Reactions } from './reactions';
import type { Receipt, ReceiptBook } from './receipts';
import type { UnitOfWork } from './unit-of-work';

/** Runs jobs one after another against one `UnitOfWork`, exactly as if each had its own. */
export class Batch {
  #viewers: ViewersBySessionId = new Map();
  #handledAccessChangeCount = 0;
  /** Memoized, because some ids are hashes. */
  readonly #getTargetId = memoize(({ handler, params, claims }: CommandRequest) =>
    handler.command.getRecordId(params, claims),
  );

  constructor(
    private readonly tx: UnitOfWork,
    private readonly receipts: ReceiptBook,
    private readonly reactions: Reactions,
  ) {}

  /** Reads the sessions, receipts and records that `jobs` need, all in one round trip. */
  async preload(jobs: Job[]): Promise<void> {
    const { tx } = this;
    const requests = jobs.flatMap((job) => ('requests' in job ? job.requests : []));
    const commandLoads = uniq(requests.map(({ handler }) => handler)).flatMap((handler) => {
      const ownRequests = requests.filter((request) => request.handler === handler);
      const inputs = ownRequests.map(({ claims, params, body }) => ({ viewer: claims, params, body }));
      const targets = tx.getMany(handler.command.recordType, ownRequests.map(this.#getTargetId));
      return handler.preload ? [targets, handler.preload(tx, inputs)] : [targets];
    });
    await Promise.all([
      this.#loadViewers(requests.map(({ claims }) => claims.sessionId)),
      this.receipts.load(
        requests.map(({ claims, idempotencyKey }) => ({ userId: claims.userId, idempotencyKey })),
      ),
      ...commandLoads,
      ...this.reactions.preloads.map((preload) => preload(tx)),
    ]);
  }

  async runJobs(jobs: Job[]): Promise<JobOutcome[]> {
    const outcomes: JobOutcome[] = [];
    for (const job of jobs) {
      const reactionRunner = new ReactionRunner(this.tx, this.reactions);
      if ('requests' in job) {
        const result: CommandOutcome[] = [];
        for (const request of job.requests) {
          result.push(await this.#runRequest(request));
          await reactionRunner.runObservers();
        }
        await reactionRunner.runOverdueDeadlines();
        outcomes.push({ result: await this.#attachRecords(job.requests, result) });
      } else {
        outcomes.push(await this.#runTask(job));
        await reactionRunner.runObservers();
        await reactionRunner.runOverdueDeadlines();
      }
    }
    return outcomes;
  }

  async #runTask({ run, audit }: TaskJob): Promise<JobOutcome> {
    const outcome = await this.#catchRefusal(audit?.command ?? 'task', () => run(this.tx));
    if (audit) {
      const receipt = { ...audit, action: null, idempotencyKey: randomUUID(), issuedAt: this.tx.timestamp };
      this.receipts.issue({ ...receipt, outcome: 'problem' in outcome ? outcome.problem.code : 'accepted' });
    }
    return outcome;
  }

  async #runRequest(request: CommandRequest): Promise<CommandOutcome> {
    const { handler, claims, params, body, prepared, idempotencyKey } = request;
    const { command } = handler;
    // No receipt for an authentication failure: the client retries the same key after signing in.
    const authentication = await this.#catchRefusal(command.name, () => this.#authenticate(request));
    if ('problem' in authentication) return authentication;
    const viewer = authentication.result;

    const receipt = {
      userId: claims.userId,
      idempotencyKey,
      command: command.name,
      action: command.getAction?.(body) ?? null,
      recordType: command.recordType,
      recordId: this.#getTargetId(request),
      partId: command.getPartId?.(params),
      issuedAt: toTimestamp(this.tx.now - request.queuedForMs),
    };
    const earlierReceipt = this.receipts.find(receipt);
    if (earlierReceipt) return replayReceipt(earlierReceipt, receipt);

    const outcome = await this.#catchRefusal(command.name, () => {
      assertRole(viewer, command.roles);
      const { recordId, issuedAt } = receipt;
      return handler.run(this.tx, { viewer, params, body, prepared, recordId, issuedAt });
    });
    this.receipts.issue({ outcome: 'problem' in outcome ? outcome.problem.code : 'accepted', ...receipt });
    return 'problem' in outcome ? outcome : { record: null };
  }

  /** Answers each accepted command with its target as the whole job left it. */
  async #attachRecords(requests: CommandRequest[], outcomes: CommandOutcome[]): Promise<CommandOutcome[]> {
    await this.#refreshViewers();
    return Promise.all(
      requests.map(async (request, index) => {
        const outcome = outcomes[index];
        if (outcome && 'problem' in outcome) return outcome;
        const viewer = this.#viewers.get(request.claims.sessionId);
        return { viewer, record: await this.#findAnswer(request, viewer) };
      }),
    );
  }

  async #findAnswer(request: CommandRequest, viewer: Viewer | undefined): Promise<AnyRecord | null> {
    const { handler, claims } = request;
    const { recordType } = handler.command;
    const record = handler.findAnswer
      ? await handler.findAnswer(this.tx, request)
      : this.tx.getLoaded(recordType, this.#getTargetId(request));
    // An expired session may still write, but reads only its own user's records.
    if (
      !viewer ||
      (isSessionExpired(claims, viewer, this.tx.now) && this.#getOwnerId(request) !== viewer.userId)
    )
      return null;
    return presentRecord(viewer, recordType, record);
  }

  /** The person whom a command's target belongs to, if it names one. */
  #getOwnerId(request: CommandRequest): string | null | undefined {
    const record = this.tx.getLoaded(request.handler.command.recordType, this.#getTargetId(request));
    return record && 'userId' in record ? record.userId : request.params.userId;
  }

  async #authenticate(request: CommandRequest): Promise<Viewer> {
    await this.#refreshViewers();
    const {
      claims,
      handler: { command },
    } = request;
    const viewer = requireViewer(this.#viewers, claims);
    const isOwnTarget = (): boolean => (this.#getOwnerId(request) ?? viewer.userId) === viewer.userId;
    if (viewer.lostPhone)
      assertLostPhoneAccess(
        viewer,
        command.raisesAlarm?.(request.body) && isOwnTarget() ? 'always' : 'never',
      );
    const allowsExpiredSession = isSessionRestricted(claims, viewer)
      ? command.isOwnSafety === true && isOwnTarget()
      : isUrgentLane(command.lane);
    assertNotExpired(claims, viewer, this.tx.now, allowsExpiredSession);
    return viewer;
  }

  /** A demotion or sign-out earlier in the batch applies to the commands after it. */
  async #refreshViewers(): Promise<void> {
    if (this.#handledAccessChangeCount === this.tx.accessChangedUserIds.length) return;
    this.#handledAccessChangeCount = this.tx.accessChangedUserIds.length;
    await this.#loadViewers([...this.#viewers.keys()]);
  }

  async #loadViewers(sessionIds: string[]): Promise<void> {
    this.#viewers = await this.tx.readSql((connection) => loadViewers(connection, this.tx.orgId, sessionIds));
  }

  async #catchRefusal<Result>(
    name: string,
    run: () => Promise<Result> | Result,
  ): Promise<{ result: Result } | { problem: Problem }> {
    this.tx.keepWritesOnRefusal();
    try {
      return { result: await run() };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      if (this.tx.writeCount === this.tx.keptWriteCount) return { problem: error };
      throw new Error(`"${name}" threw a Problem after writing`, { cause: error });
    }
  }
}

function replayReceipt(earlier: Receipt, repeat: Omit<Receipt, 'outcome'>): CommandOutcome {
  if (
    earlier.command !== repeat.command ||
    earlier.recordId !== repeat.recordId ||
    earlier.action !== repeat.action
  ) {
    return {
      problem: new Problem('conflict', 'This Idempotency-Key was already used for a different request.'),
    };
  }
  if (earlier.outcome === 'accepted') return { record: null };
  return { problem: new Problem(earlier.outcome, 'This request was refused when it was first sent.') };
}
