import type { DeliveryAttempt, Emergency, Person, TimelineEntry } from '@safety/core/emergencies/records';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import type { Transaction } from '../engine/writes/transaction';

export const MAX_NOTE_COUNT = 200;
/** Notes are not counted, and are never dropped. */
export const MAX_TIMELINE_LENGTH = 120;
/** How an emergency began matters most in a review, so its first entries are never dropped. */
const PRESERVED_PREFIX_LENGTH = 40;
/** In the order in which they are dropped. */
const DROPPABLE_EVENTS: TimelineEntry['event'][][] = [
  ['delivery', 'reached'],
  ['reminded', 'resumed', 'acknowledged', 'escalated', 'duress', 'alerted'],
];

type NewEntry = Pick<TimelineEntry, 'event'> & Partial<Omit<TimelineEntry, 'receivedAt'>>;

export function toPerson(viewer: Viewer): Person {
  return { userId: viewer.userId, name: viewer.displayName };
}

function countNotes(timeline: TimelineEntry[]): number {
  return timeline.filter(({ event }) => event === 'note').length;
}

/** The oldest of the least important entries, sparing the first entry of each event. */
function findDroppableEntry(timeline: TimelineEntry[]): TimelineEntry | undefined {
  const candidates = timeline
    .slice(PRESERVED_PREFIX_LENGTH)
    .filter((entry) => entry !== timeline.find(({ event }) => event === entry.event));
  return DROPPABLE_EVENTS.flatMap((events) => candidates.filter(({ event }) => events.includes(event)))[0];
}

export function createTimelineEntry(
  tx: Transaction,
  { event, people = [], at = tx.timestamp, ...details }: NewEntry,
): TimelineEntry {
  return {
    event,
    at,
    receivedAt: tx.timestamp,
    people: people.map(({ userId, name }) => ({ userId, name })),
    ...details,
  };
}

export function addTimelineEntry(tx: Transaction, emergency: Emergency, newEntry: NewEntry): Emergency {
  const { timeline, omittedEntryCount } = emergency;
  const entry = createTimelineEntry(tx, newEntry);
  const isFull = timeline.length - countNotes(timeline) >= MAX_TIMELINE_LENGTH;
  const droppedEntry = isFull && entry.event !== 'note' ? findDroppableEntry(timeline) : undefined;
  return {
    ...emergency,
    timeline: [...timeline.filter((existing) => existing !== droppedEntry), entry],
    omittedEntryCount: omittedEntryCount + (droppedEntry ? 1 : 0),
  };
}

export function addNote(
  tx: Transaction,
  emergency: Emergency,
  author: Person,
  note: string,
  at: string,
): void {
  if (countNotes(emergency.timeline) >= MAX_NOTE_COUNT) {
    throw new Problem('conflict', `An emergency holds ${MAX_NOTE_COUNT} notes at most.`);
  }
  tx.update('emergency', addTimelineEntry(tx, emergency, { event: 'note', people: [author], note, at }));
}

/** Adds one attempt of a channel to the timeline of each emergency that the delivery announces. */
export async function recordDeliveryAttempt(
  tx: Transaction,
  { emergencyIds, recipientId }: { emergencyIds: string[]; recipientId: string | null },
  delivery: DeliveryAttempt,
): Promise<void> {
  for (const emergency of await tx.getMany('emergency', emergencyIds)) {
    const people = emergency.recipients.filter(({ userId }) => userId === recipientId);
    tx.update('emergency', addTimelineEntry(tx, emergency, { event: 'delivery', people, delivery }));
  }
}
