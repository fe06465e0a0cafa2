import type { z } from 'zod';
import type { RecordOf, RecordType } from './records';
import type { Role } from './viewer';

/** Writes keep their order within a lane, and lanes never wait for each other. */
export const LANES = ['sos', 'safety', 'routine', 'photos'] as const;
export type Lane = (typeof LANES)[number];

/** Urgent lanes retry without backoff and accept a recently expired session. */
export function isUrgentLane(lane: Lane): boolean {
  return lane === 'sos' || lane === 'safety';
}

export type ParamsSchema = z.ZodType<Record<string, string>, Record<string, string>>;

export interface PredictionContext<Params, Body, Type extends RecordType> {
  params: Params;
  body: Body;
  /** The target record before this command, with earlier pending commands applied. */
  current: RecordOf<Type> | undefined;
  user: RecordOf<'user'>;
  issuedAt: string;
  getRecord: <OtherType extends RecordType>(type: OtherType, id: string) => RecordOf<OtherType> | undefined;
}

/** A write. The server's route, its OpenAPI entry and the client's outbox all derive from this. */
export interface Command<
  Params extends ParamsSchema = ParamsSchema,
  Body extends z.ZodType = z.ZodType,
  Type extends RecordType = RecordType,
> {
  /** Stored in outboxes and receipts, so it must not change after a release. */
  name: string;
  summary: string;
  /** How the audit log words it, in the past tense. */
  auditLabel: string;
  /** More specific wording, by the result of `getAction`. */
  actionLabels?: Record<string, string>;
  method: 'PUT' | 'PATCH' | 'POST' | 'DELETE';
  path: string;
  params: Params;
  /** `z.undefined()` for a command without a JSON body. */
  body: Body;
  /** For a command that shares another's method and path: whether a request's raw body is meant for it. */
  matchesBody?(body: unknown): boolean;
  /** What its route answers with, where that is not the target record. The handler then has `readAnswer`. */
  response?: z.ZodType;
  /** If set, the request body is a file of at most this size instead of JSON. */
  maxUploadBytes?: number;
  lane: Lane;
  /** Lets a restricted session send it, for its own user only. */
  isOwnSafety?: boolean;
  /** Whether it can raise its own user's alarm or add a position to one. A lost phone can send nothing else. */
  raisesAlarm?(body: z.output<Body>): boolean;
  /** No screen shows it as waiting, because whoever holds the phone must not notice it. */
  isSilent?: boolean;
  roles: readonly Role[];
  /** The type of the target record, with which the server answers. */
  recordType: Type;
  getRecordId(params: z.output<Params>, actor: { userId: string; orgId: string }): string;
  /** For the audit log: the part of the target that it acts on, such as one of a user's devices. */
  getPartId?(params: z.output<Params>): string;
  /** Distinguishes variants of the command in the audit log. Never returns user-entered text. */
  getAction?(body: z.output<Body>): string | undefined;
  /** The body to send while `laterWrites` to the same record are queued, perhaps for a later request. */
  amendBody?(body: z.output<Body>, laterWrites: { command: string; body?: unknown }[]): z.output<Body>;
  /**
   * The target record as the client shows it until the server answers; undefined if it is absent.
   * Must be idempotent, because sync can deliver the command's effect before its reply arrives.
   */
  predict?(context: PredictionContext<z.output<Params>, z.output<Body>, Type>): RecordOf<Type> | undefined;
}

export function defineCommand<Params extends ParamsSchema, Body extends z.ZodType, Type extends RecordType>(
  command: Command<Params, Body, Type>,
): Command<Params, Body, Type> {
  return command;
}

export const getIdParam = (params: { id: string }): string => params.id;
