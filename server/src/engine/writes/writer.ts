import { EventEmitter } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Database } from '../../database/database';
import { createBusyProblem } from '../busy-problem';
import { commitBatch, type BatchDependencies, type CommittedBatch } from './commit-batch';
import { JobQueue } from './job-queue';
import type { CommandOutcome, CommandRequest, Job, Priority, TaskJob } from './jobs';

/** Per organization and process. Only routine writes and photos are ever refused for load. */
const MAX_WAITING_ROUTINE_JOBS = 5000;

interface WaitingJob {
  job: Job;
  priority: Priority;
  resolve: (committed: { seq: number; result: unknown }) => void;
  reject: (error: unknown) => void;
}

/** The only way in: queues each organization's writes and commits whatever is waiting as one batch. */
export class Writer extends EventEmitter<{ commit: [CommittedBatch]; failure: [error: unknown] }> {
  readonly #queues = new Map<string, JobQueue<WaitingJob>>();
  readonly #activeWork = new Set<Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly dependencies: BatchDependencies,
    private readonly log: Logger,
  ) {
    super();
  }

  async runCommands(
    orgId: string,
    priority: Priority,
    requests: CommandRequest[],
  ): Promise<{ seq: number; outcomes: CommandOutcome[] }> {
    const isSheddable = priority === 'routine' || priority === 'photos';
    if (isSheddable && (this.#queues.get(orgId)?.count(priority) ?? 0) >= MAX_WAITING_ROUTINE_JOBS) {
      throw createBusyProblem();
    }
    const { seq, result } = await this.#enqueue(orgId, priority, { requests });
    return { seq, outcomes: result as CommandOutcome[] };
  }

  async runTask<Result>(orgId: string, priority: Priority, task: TaskJob<Result>): Promise<Result> {
    const { result } = await this.#enqueue(orgId, priority, task);
    return result as Result;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.#activeWork.size > 0) await Promise.all(this.#activeWork);
  }

  #enqueue(orgId: string, priority: Priority, job: Job): Promise<{ seq: number; result: unknown }> {
    return new Promise((resolve, reject) => {
      const existingQueue = this.#queues.get(orgId);
      const queue = existingQueue ?? new JobQueue();
      queue.add(priority, { job, priority, resolve, reject });
      if (!existingQueue) this.#track(this.#drain(orgId, queue));
    });
  }

  async #drain(orgId: string, queue: JobQueue<WaitingJob>): Promise<void> {
    this.#queues.set(orgId, queue);
    for (let batch = queue.takeBatch(); batch.length > 0; batch = queue.takeBatch()) {
      await this.#runBatch(orgId, batch);
    }
    this.#queues.delete(orgId);
  }

  async #runBatch(orgId: string, waitingJobs: WaitingJob[]): Promise<void> {
    const attempt = { hasConnection: false };
    let batch: CommittedBatch;
    try {
      batch = await this.database.runInWriteScope(orgId, (connection) => {
        attempt.hasConnection = true;
        return commitBatch(
          connection,
          orgId,
          waitingJobs.map(({ job }) => job),
          this.dependencies,
        );
      });
    } catch (error) {
      this.emit('failure', error);
      if (attempt.hasConnection && waitingJobs.length > 1) {
        // Isolates the failing job. Receipts make this safe even if the commit did go through.
        for (const waitingJob of waitingJobs) await this.#runBatch(orgId, [waitingJob]);
      } else {
        for (const { reject } of waitingJobs) reject(error);
      }
      return;
    }
    this.#track(this.#announce(batch, waitingJobs));
  }

  async #announce(batch: CommittedBatch, waitingJobs: WaitingJob[]): Promise<void> {
    // Lets the next batch start first, so that PostgreSQL works while this one is answered.
    if (waitingJobs[0]?.priority !== 'sos') await yieldToEventLoop();
    batch.outcomes.forEach((outcome, index) => {
      if ('problem' in outcome) waitingJobs[index]?.reject(outcome.problem);
      else waitingJobs[index]?.resolve({ seq: batch.seq, result: outcome.result });
    });
    this.emit('commit', batch);
    await Promise.all(batch.tx.commitCallbacks.map((callback) => callback()));
  }

  #track(work: Promise<void>): void {
    const trackedWork = work
      .catch((err: unknown) => this.log.error({ err }, 'Post-commit work failed'))
      .finally(() => this.#activeWork.delete(trackedWork));
    this.#activeWork.add(trackedWork);
  }
}
