import type { Lane } from '@safety/core/command-definition';
import type { ProblemDetails } from '@safety/core/problem';
import type { AnyRecord, RecordType } from '@safety/core/records';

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

export function isPending(entry: OutboxEntry): entry is PendingEntry {
  return entry.state === 'pending';
}
