import type { TaskName } from '@safety/core/audit-labels';
import type { Problem } from '@safety/core/problem';
import type { AnyRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import type { Claims } from '../auth/tokens';
import type { CommandHandler } from './handlers';
import type { Receipt } from './receipts';
import type { Transaction } from './transaction';

/** Highest first. Safety commands precede deadlines, so a waiting check-in beats its timer's expiry. */
export type Priority = 'sos' | 'safety' | 'deadline' | 'routine' | 'photos' | 'bulk';

/** A validated command whose token signature has been checked. */
export interface CommandRequest {
  handler: CommandHandler;
  claims: Claims;
  params: Record<string, string>;
  body: unknown;
  prepared: unknown;
  idempotencyKey: string;
  queuedForMs: number;
}

/** `viewer` is the caller as the whole job left them. It is absent if their session has ended. */
export type CommandOutcome = { record: AnyRecord | null; viewer?: Viewer } | { problem: Problem };

export interface CommandJob {
  requests: CommandRequest[];
}

export type TaskAudit = Pick<Receipt, 'userId' | 'recordType' | 'recordId' | 'partId'> & {
  command: TaskName;
};

/** A write that is not a client's command: a deadline, an import chunk, a sign-out. */
export interface TaskJob<Result = unknown> {
  /** Follows the rules of a command's `run`. It is rerun if its batch fails, so it must be idempotent. */
  run: (tx: Transaction) => Promise<Result> | Result;
  /** Records the task in the audit log. */
  audit?: TaskAudit;
}

/** A job's commands run consecutively in one batch. */
export type Job = CommandJob | TaskJob;

export type JobOutcome = { result: unknown } | { problem: Problem };
