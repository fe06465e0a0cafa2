import type { ImportOffer, ImportOutcome } from '@safety/core/imports/report';
import { isEqual } from 'es-toolkit';
import type { Transaction } from '../engine/writes/transaction';

export type RowOutcome = ImportOutcome | { reason: string };

/** A record as the user reads it, by the label of each field. */
export type RecordDescription = Record<string, string>;

/** What importing some items would do. A preview is a plan that is not applied. */
export interface ImportPlan {
  /** In the order of the items. */
  outcomes: RowOutcome[];
  /** Notes that depend on what is stored, each with the option that would change the outcome. */
  notes?: { index: number; note: string; offer?: ImportOffer }[];
  /** The new incidents and places, which undoing the import removes. */
  createdIds: string[];
  /** For an item whose outcome is `updated`. */
  describeUpdate(index: number): { before: RecordDescription; after: RecordDescription } | undefined;
  /** Runs in the transaction that made the plan, and must not throw a `Problem`. */
  apply(tx: Transaction): Promise<void> | void;
}

export function compareWithStored(stored: object | undefined, planned: object): ImportOutcome {
  if (!stored) return 'created';
  return isEqual(stored, planned) ? 'unchanged' : 'updated';
}
