import { LANES, type Lane } from '@safety/core/command-definition';
import { findCommand, getCommand } from '@safety/core/commands';
import { timestampSchema } from '@safety/core/fields';
import type { ProblemDetails } from '@safety/core/problem';
import type { AnyRecord, RecordType } from '@safety/core/records';
import { partition, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { upgradeRecord } from '../storage/record-format';

interface QueuedWrite {
  idempotencyKey: string;
  /** The position in the outbox; it only ever increases. */
  index: number;
  command: string;
  lane: Lane;
  params: Record<string, string>;
  body?: unknown;
  fileUri?: string;
  recordType: RecordType;
  recordId: string;
  /** When the user acted, on the server's clock as far as it was known then. */
  issuedAt: string;
}

export type PendingEntry = QueuedWrite & { state: 'pending' };
/** Kept until sync reaches `seq`, so that the view never falls back to the state before the write. */
export type AcceptedEntry = QueuedWrite & { state: 'accepted'; seq: number; record: AnyRecord | null };
/** Kept, with its body and file, until the user has dealt with it. */
export type RefusedEntry = QueuedWrite & { state: 'refused'; problem: ProblemDetails };

export type OutboxEntry = PendingEntry | AcceptedEntry | RefusedEntry;

/** A stored write that this version cannot send. It stays stored, since a later version may be able to. */
const setAsideEntrySchema = z.object({
  state: z.literal('setAside').catch('setAside'),
  idempotencyKey: z.string(),
  index: z.number().catch(0),
  lane: z.enum(LANES).nullable().catch(null),
  recordType: z.string().nullable().catch(null),
  issuedAt: timestampSchema.nullable().catch(null),
});
export type SetAsideEntry = z.infer<typeof setAsideEntrySchema>;

const storedEntrySchema = z.object({
  state: z.enum(['pending', 'accepted', 'refused']),
  index: z.number(),
  command: z.string(),
  lane: z.enum(LANES),
  issuedAt: timestampSchema,
});

function isReadableEntry(stored: unknown): stored is OutboxEntry {
  const command = findCommand(storedEntrySchema.safeParse(stored).data?.command ?? '');
  if (!command) return false;
  const { params, body } = stored as OutboxEntry;
  return command.params.safeParse(params).success && command.body.safeParse(body).success;
}

/** Gives an entry that another version stored the defaults of the fields that it lacks. */
function upgradeEntry(entry: OutboxEntry): OutboxEntry {
  const body = getCommand(entry.command).body.parse(entry.body);
  if (entry.state !== 'accepted' || !entry.record) return { ...entry, body };
  const record = upgradeRecord(entry.recordType, entry.record);
  // Sent again, it is answered from its receipt, with the record in today's format.
  return record ? { ...entry, body, record } : { ...entry, body, state: 'pending' };
}

export function readStoredEntries(storedValues: unknown[]): {
  entries: OutboxEntry[];
  setAsideEntries: SetAsideEntry[];
} {
  const [readable, unreadable] = partition(storedValues, isReadableEntry);
  return {
    entries: sortBy(readable.map(upgradeEntry), ['index']),
    setAsideEntries: unreadable.flatMap((stored) => setAsideEntrySchema.safeParse(stored).data ?? []),
  };
}

export function isPending(entry: OutboxEntry): entry is PendingEntry {
  return entry.state === 'pending';
}

/** A silent write may carry a duress PIN, so nothing on the phone may show that it exists. */
export function isSilent({ command }: OutboxEntry): boolean {
  return getCommand(command).isSilent === true;
}

/** Leaves out silent writes. */
export function countUnsentWrites(entries: OutboxEntry[]): number {
  return entries.filter((entry) => isPending(entry) && !isSilent(entry)).length;
}
