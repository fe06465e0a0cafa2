import type { AnyRecord, RecordOf } from '@safety/core/records';
import type { DeadlineHandler, Observer, Preload, TypeWithDeadline } from './handlers';
import type { Transaction } from './transaction';
import type { UnitOfWork } from './unit-of-work';

const MAX_REACTION_ROUNDS = 20;

export interface Reactions {
  preloads: Preload[];
  observers: Observer[];
  deadlineHandlers: DeadlineHandler[];
}

function getDeadlineAt(record: AnyRecord | undefined): string | null {
  return record && 'deadlineAt' in record ? record.deadlineAt : null;
}

export function getDeadlineTime(record: AnyRecord | undefined): number {
  const deadlineAt = getDeadlineAt(record);
  return deadlineAt ? Date.parse(deadlineAt) : Infinity;
}

function isDue(tx: Transaction, record: AnyRecord | undefined): boolean {
  const deadlineAt = getDeadlineAt(record);
  return deadlineAt !== null && deadlineAt <= tx.timestamp;
}

/** Runs `handler` on those of `ids` that are still due now that the lock is held. */
export async function runDeadlineHandler(
  tx: Transaction,
  handler: DeadlineHandler,
  ids: string[],
): Promise<RecordOf<TypeWithDeadline>[]> {
  const records = await tx.getMany(handler.type, ids);
  const dueRecords = records.filter((record) => isDue(tx, record));
  if (dueRecords.length > 0) await handler.run(tx, dueRecords);
  return dueRecords;
}

/** Tracks one job's changes, runs the observers on them, and finally the deadlines that they left overdue. */
export class ReactionRunner {
  #overdueRecords: { type: string; id: string }[] = [];

  constructor(
    private readonly tx: UnitOfWork,
    private readonly reactions: Reactions,
  ) {}

  async runObservers(): Promise<void> {
    for (let round = 0; round < MAX_REACTION_ROUNDS; round += 1) {
      const changes = this.tx.records.takeChanges('observed');
      if (changes.length === 0) return;
      this.#overdueRecords.push(...changes.filter(({ current }) => isDue(this.tx, current)));
      for (const observer of this.reactions.observers) {
        const observedChanges = changes.filter(({ type }) => type === observer.type);
        if (observedChanges.length > 0) await observer.run(this.tx, observedChanges);
      }
    }
    throw new Error(`Observers still produce changes after MAX_REACTION_ROUNDS=${MAX_REACTION_ROUNDS}`);
  }

  /** A write that arrives after its own deadline raises its alerts before it answers. */
  async runOverdueDeadlines(): Promise<void> {
    for (let round = 0; round < MAX_REACTION_ROUNDS; round += 1) {
      const overdueRecords = this.#overdueRecords.splice(0);
      if (overdueRecords.length === 0) return;
      for (const handler of this.reactions.deadlineHandlers) {
        const ids = overdueRecords.filter(({ type }) => type === handler.type).map(({ id }) => id);
        await runDeadlineHandler(this.tx, handler, [...new Set(ids)]);
        await this.runObservers();
      }
    }
    throw new Error(`Deadlines are still overdue after MAX_REACTION_ROUNDS=${MAX_REACTION_ROUNDS}`);
  }
}
