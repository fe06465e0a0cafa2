import type { ImportOutcome } from '@safety/core/imports/report';
import { isEqual } from 'es-toolkit';
import type { Transaction } from '../engine/writes/transaction';

export type RowOutcome = ImportOutcome | { reason: string };

/** What importing some items would do. A preview is a plan that is not applied. */
export interface ImportPlan {
  /** In the order of the items. */
  outcomes: RowOutcome[];
  /** Runs in the transaction that made the plan, and must not throw a `Problem`. */
  apply(tx: Transaction): Promise<void> | void;
}

export function compareWithStored(stored: object | undefined, planned: object): ImportOutcome {
  if (!stored) return 'created';
  return isEqual(stored, planned) ? 'unchanged' : 'updated';
}
