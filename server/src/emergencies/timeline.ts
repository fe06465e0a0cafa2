import { randomUUID } from 'node:crypto';
import type { Person } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';

const MAX_NOTE_COUNT = 200;
/** The synced record carries this many, so that a responder can read them offline. */
const SYNCED_NOTE_COUNT = 3;

export type NewEntry = Pick<TimelineEntry, 'event'> &
  Partial<Pick<TimelineEntry, 'at' | 'people' | 'causeKind' | 'note' | 'stepText' | 'holdMinutes'>>;

export function toPerson(viewer: Viewer): Person {
  return { userId: viewer.userId, name: viewer.displayName };
}

export function createTimelineEntry(
  tx: ReadTransaction,
  { event, people = [], at = tx.timestamp, causeKind, note, stepText, holdMinutes }: NewEntry,
): TimelineEntry {
  return {
    event,
    at,
    receivedAt: tx.timestamp,
    people: people.map(({ userId, name }) => ({ userId, name })),
    ...(causeKind && { causeKind }),
    ...(note && { note }),
    ...(stepText && { stepText }),
    ...(holdMinutes && { holdMinutes }),
  };
}

/** Appends a row without changing the emergency, so nothing is synced. */
export function insertTimelineEntry(
  tx: Transaction,
  { id: emergencyId, revision }: Pick<Emergency, 'id' | 'revision'>,
  entry: TimelineEntry,
  id: string = randomUUID(),
): void {
  tx.insert('timelineEntry', {
    id,
    orgId: tx.orgId,
    emergencyId,
    revision,
    causeKind: null,
    note: null,
    stepText: null,
    holdMinutes: null,
    ...entry,
  });
}

export function keepLatestNotes({ timeline }: Emergency, entry: TimelineEntry): TimelineEntry[] {
  return entry.note ? [...timeline, entry].slice(-SYNCED_NOTE_COUNT) : timeline;
}

/** The caller must write the emergency that this returns. */
export function addTimelineEntry(tx: Transaction, emergency: Emergency, newEntry: NewEntry): Emergency {
  const entry = createTimelineEntry(tx, newEntry);
  const updated = {
    ...emergency,
    revision: emergency.revision + 1,
    timeline: keepLatestNotes(emergency, entry),
  };
  insertTimelineEntry(tx, updated, entry);
  return updated;
}

export async function assertCanAddNote(tx: ReadTransaction, emergency: Emergency): Promise<void> {
  if (emergency.revision < MAX_NOTE_COUNT) return;
  const notes = await tx.find('timelineEntry', (query) =>
    query.where('emergencyId', '=', emergency.id).where('note', 'is not', null),
  );
  if (notes.length >= MAX_NOTE_COUNT)
    throw new Problem('conflict', `An emergency holds ${MAX_NOTE_COUNT} notes at most.`);
}
