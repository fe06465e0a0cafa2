import type { Command, ParamsSchema } from '@safety/core/command-definition';
import type { AnyRecord, RecordOf, RecordType } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import type { z } from 'zod';
import type { RecordChange } from '../identity-map';
import type { ReadTransaction, Transaction } from './transaction';

export interface CommandInput<Params, Body> {
  viewer: Viewer;
  params: Params;
  body: Body;
}

export interface CommandCall<Params, Body, Prepared = undefined> extends CommandInput<Params, Body> {
  prepared: Prepared;
  /** The result of the command's `getRecordId`. */
  recordId: string;
  /** When the user acted: the batch's time minus `Queued-For-Ms`. */
  issuedAt: string;
}

interface PreloadInput<Params, Body> extends Omit<CommandInput<Params, Body>, 'viewer'> {
  viewer: Pick<Viewer, 'userId'>;
}

interface CommandSteps<Params, Body, Prepared> {
  /** Slow work such as hashing or image processing. Runs once, outside the lock, after the role check. */
  prepare?(input: CommandInput<Params, Body> & { upload: Buffer }): Promise<Prepared>;
  /** Loads what a batch of these commands will read besides their targets. It runs before authentication. */
  preload?(tx: Transaction, inputs: PreloadInput<Params, Body>[]): Promise<unknown>;
  /** Checks, then writes: a `Problem` may only be thrown before the first write. May be rerun. */
  run(tx: Transaction, call: CommandCall<Params, Body, Prepared>): Promise<void> | void;
  /** Completes, in jobs of its own, what `run` began. An accepted write, or its repeat, answers only afterwards. */
  finish?(target: { orgId: string; recordId: string }): Promise<void>;
  /** The record to answer with, where that is not the one that `getRecordId` names. */
  findAnswer?(
    tx: ReadTransaction,
    input: Pick<CommandInput<Params, Body>, 'params' | 'body'>,
  ): Promise<AnyRecord | undefined>;
  /** Reads the command's `response` after the commit. Undefined answers with no content. */
  readAnswer?(input: Pick<CommandInput<Params, Body>, 'viewer' | 'params'>): Promise<object | undefined>;
}

export interface CommandHandler extends CommandSteps<unknown, unknown, unknown> {
  command: Command;
}

export function handleCommand<Params extends ParamsSchema, Body extends z.ZodType, Prepared = undefined>(
  command: Command<Params, Body>,
  steps: CommandSteps<z.output<Params>, z.output<Body>, Prepared>,
): CommandHandler {
  return { command, ...steps };
}

/** Reacts, in the same transaction, to changes that any feature made to a record type. */
export interface Observer<Type extends RecordType = RecordType> {
  type: Type;
  run(tx: Transaction, changes: RecordChange<Type>[]): Promise<void> | void;
}

export function observeRecords<Type extends RecordType>(type: Type, run: Observer<Type>['run']): Observer {
  const observer: Observer<Type> = { type, run };
  return observer;
}

export type Preload = (tx: Transaction) => Promise<unknown>;

export type TypeWithDeadline = {
  [Type in RecordType]: RecordOf<Type> extends { deadlineAt: string | null } ? Type : never;
}[RecordType];

interface DeadlineSteps<Type extends TypeWithDeadline = TypeWithDeadline> {
  /** After a time in which no server could take a write, these deadlines wait once for the phones' retries. */
  waitsAfterOutage?: boolean;
  /** For records that can cost far more than their count of writes shows. */
  maxRecordsPerJob?: number;
  /** Must clear each deadline or move it to the future. */
  run(tx: Transaction, dueRecords: RecordOf<Type>[]): Promise<void>;
}

/** Handles records whose `deadlineAt` has passed. */
export interface DeadlineHandler extends DeadlineSteps {
  type: TypeWithDeadline;
}

export function handleDeadlines<Type extends TypeWithDeadline>(
  type: Type,
  steps: DeadlineSteps<Type>,
): DeadlineHandler {
  return { type, ...steps };
}
