import type { Emergency, Person, TimelineEntry } from '@safety/core/emergencies/records';
import type { Viewer } from '@safety/core/viewer';
import type { Transaction } from '../engine/writes/transaction';

export function toPerson(viewer: Viewer): Person {
  return { userId: viewer.userId, name: viewer.displayName };
}

export function addTimelineEntry(
  tx: Transaction,
  emergency: Emergency,
  event: TimelineEntry['event'],
  people: Person[],
  at = tx.timestamp,
): Emergency {
  const entry = {
    event,
    at,
    receivedAt: tx.timestamp,
    people: people.map(({ userId, name }) => ({ userId, name })),
  };
  return { ...emergency, timeline: [...emergency.timeline, entry] };
}
