import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { idSchema } from '../fields';
import { RECORD_TYPES, type AnyRecord } from '../records';
import { SECOND_MS } from '../time';
import { SYNC_STAGES } from '../topics';
import { ROLES } from '../viewer';

export const DEFAULT_PAGE_SIZE = 1000;
export const MAX_PAGE_SIZE = 2000;
/** The server sends an empty page at this interval, so a client can detect a dead socket. */
export const HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;

/** A refusal closes with `problemBase` plus its HTTP status, such as 4401. */
export const SOCKET_CLOSE_CODES = { goingAway: 1001, internalError: 1011, problemBase: 4000 } as const;

const changeSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: idSchema,
  record: z.custom<AnyRecord>().nullable().describe('Null for a removal'),
});
export type Change = z.infer<typeof changeSchema>;

const syncPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean().describe('This page and the following ones replace everything that the client holds'),
  seq: z.number().describe('The sequence number reached; compare with the Receipt-Seq header of a write'),
  stage: z
    .enum(SYNC_STAGES)
    .optional()
    .describe('The stage that a first sync has reached. Earlier ones are complete'),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

const cursorSchema = z.string().max(200);

export const liveHelloSchema = z.object({
  token: z.string().max(2000),
  cursor: cursorSchema.nullish(),
  /** Opts in to `LiveSignal` messages between pages. */
  signals: z.boolean().optional(),
  /** Opts in to binary messages, which are compressed as `getNextDictionary` describes. */
  deflate: z.boolean().optional(),
});
export type LiveHello = z.infer<typeof liveHelloSchema>;

/** A transient socket message outside the change log, such as presence. It is never replayed. */
export interface LiveSignal {
  signal: string;
  items: unknown[];
}

export const syncEndpoint = defineEndpoint({
  summary: 'Read the changes after a cursor',
  method: 'GET',
  path: '/sync',
  query: z.object({
    cursor: cursorSchema.optional(),
    limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  }),
  response: syncPageSchema,
  roles: ROLES,
  allowsLostPhone: true,
});

export const ownSafetyEndpoint = defineEndpoint({
  summary: "Read the caller's own recent timers, SOS and answers, even with a recently expired session",
  method: 'GET',
  path: '/me/safety',
  response: syncPageSchema.pick({ changes: true, seq: true }),
  roles: ROLES,
  allowsExpiredSession: true,
});
