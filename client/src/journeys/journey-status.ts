import { getJourneySchedule } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import { isPending, type OutboxEntry } from '../outbox/outbox-entry';

/** The most that a traveller's phone can truthfully say about a journey. */
export type JourneyStatus =
  | 'planUnsent'
  | 'planned'
  | 'departureUnsent'
  | 'reportUnsent'
  | 'watched'
  /** Watched again, since staff closed its alarm. */
  | 'resumed'
  /** A late report came in an unsigned text, which leaves the alarm open. */
  | 'watchedWithAlarm'
  | 'endedWithAlarm'
  | 'due'
  /** The grace period is over, but the phone has not heard what the server did. */
  | 'overdue'
  | 'missed'
  | 'ended';

function hasPendingWrite({ id }: Journey, entries: OutboxEntry[]): boolean {
  return entries.some((entry) => isPending(entry) && entry.recordId === id);
}

/** Whether the server will raise the alarm unless a queued write reaches it. */
export function hasUnsentReport(journey: Journey, entries: OutboxEntry[]): boolean {
  return journey.alertAt !== null && hasPendingWrite(journey, entries);
}

export function getJourneyStatus(journey: Journey, entries: OutboxEntry[], now: number): JourneyStatus {
  const { state, alertAt, endedAt, alarm } = journey;
  if (hasUnsentReport(journey, entries)) return 'reportUnsent';
  if (state === 'planned') return hasPendingWrite(journey, entries) ? 'planUnsent' : 'planned';
  if (endedAt) return alarm?.isOpen ? 'endedWithAlarm' : 'ended';
  if (alertAt === null) return 'departureUnsent';
  if (state === 'overdue') return 'missed';

  const { dueTime, missedTime } = getJourneySchedule(journey);
  if (now >= missedTime) return 'overdue';
  if (now >= dueTime) return 'due';
  if (alarm?.isOpen) return 'watchedWithAlarm';
  return alarm?.closedByName ? 'resumed' : 'watched';
}
