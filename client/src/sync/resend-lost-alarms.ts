import type { EmergencySource } from '@safety/core/emergencies/sources';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import { journeyCommands } from '@safety/core/journeys/commands';
import { toJourneyInput } from '@safety/core/journeys/plan';
import { getLastReachedIndex, selectOwnJourneys } from '@safety/core/journeys/progress';
import { isUnderWay, type Journey } from '@safety/core/journeys/records';
import type { AnyRecord } from '@safety/core/records';
import { sosCommands } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import { addToTimestamp, MINUTE_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import type { SafetyTimer } from '@safety/core/timers/records';
import { EXTENSION_MS } from '@safety/core/timers/schedule';
import type { Outbox } from '../outbox/outbox';
import type { DroppedRecord, RecordCache } from './record-cache';

export const ALARM_RECORD_TYPES = [...EMERGENCY_SOURCE_TYPES, 'journey' as const];

/** `record` is of one of `ALARM_RECORD_TYPES`. */
export function isOwnOpenAlarm(record: AnyRecord, userId: string): boolean {
  if ('waypoints' in record)
    return record.userIds.includes(userId) && (isUnderWay(record) || record.alarm?.isOpen === true);
  const source = record as EmergencySource & Partial<Pick<Sos, 'resolvedAt'> & Pick<SafetyTimer, 'endedAt'>>;
  const isOpen = source.resolvedAt === null || source.endedAt === null || source.progress?.isOpen === true;
  return source.userId === userId && isOpen;
}

function resendSos(
  outbox: Outbox,
  { id, lat, lng, accuracyM, stale, drill, createdAt }: Sos,
): Promise<unknown>[] {
  const position = lat === null || lng === null ? {} : { lat, lng, accuracyM: accuracyM ?? undefined, stale };
  return [
    outbox.enqueue(sosCommands.raiseSos, {
      params: { id },
      body: { ...position, drill },
      issuedAt: createdAt,
    }),
  ];
}

function resendTimer(outbox: Outbox, cache: RecordCache, timer: SafetyTimer): Promise<unknown>[] {
  const { id, task, minutes, repeats, extensions, dueAt } = timer;
  const issuedAt = addToTimestamp(dueAt, -minutes * MINUTE_MS - extensions * EXTENSION_MS);
  // A person has one timer at a time, so an earlier one that the backup shows as open has ended since.
  const revivedTimers = (cache.list('safetyTimer') as SafetyTimer[]).filter(
    (other) => other.userId === timer.userId && !other.endedAt && other.startedAt < timer.startedAt,
  );
  return [
    ...revivedTimers.map((other) =>
      outbox.enqueue(timerCommands.updateTimer, { params: { id: other.id }, body: { action: 'cancel' } }),
    ),
    outbox.enqueue(timerCommands.startTimer, {
      params: { id },
      body: { task, minutes, repeats, extensions },
      issuedAt,
    }),
  ];
}

/** Starts a journey that the server has lost again, as it now stands, so that its waypoints keep their indexes. */
function resendJourney(outbox: Outbox, journey: Journey): Promise<unknown>[] {
  const params = { id: journey.id };
  const waypointIndex = getLastReachedIndex(journey);
  const waypoints = journey.waypoints.map((waypoint) => ({ ...waypoint, plannedAt: waypoint.dueAt }));
  return [
    outbox.enqueue(journeyCommands.planJourney, { params, body: toJourneyInput({ ...journey, waypoints }) }),
    // A check-in on a journey that has not left departs too, and needs no PIN.
    outbox.enqueue(journeyCommands.updateJourney, {
      params,
      body: { action: 'check_in', waypointIndex },
      issuedAt: journey.waypoints[waypointIndex]?.checkedInAt ?? undefined,
    }),
  ];
}

/** Sends again the user's open SOS, timer and journeys that a reset dropped, as after a restore from backup. */
export async function resendLostAlarms(
  outbox: Outbox,
  cache: RecordCache,
  userId: string,
  droppedRecords: DroppedRecord[],
): Promise<void> {
  const listDropped = (type: DroppedRecord['type']): unknown[] =>
    droppedRecords.filter((dropped) => dropped.type === type).map(({ record }) => record);
  const lostSos = (listDropped('sos') as Sos[]).filter((sos) => sos.userId === userId && !sos.resolvedAt);
  const lostTimers = (listDropped('safetyTimer') as SafetyTimer[]).filter(
    (timer) => timer.userId === userId && !timer.endedAt,
  );
  const lostJourneys = selectOwnJourneys(listDropped('journey') as Journey[], userId).filter(isUnderWay);
  const lostIds = [...lostSos, ...lostTimers, ...lostJourneys].map(({ id }) => id);
  // A check-in or resolve made during the outage must follow the record that it applies to.
  const followUps = outbox.state.getState().entries.filter(({ recordId }) => lostIds.includes(recordId));

  await Promise.all([
    ...lostSos.flatMap((sos) => resendSos(outbox, sos)),
    ...lostTimers.flatMap((timer) => resendTimer(outbox, cache, timer)),
    ...lostJourneys.flatMap((journey) => resendJourney(outbox, journey)),
    ...followUps.map((entry) => outbox.moveToEnd(entry)),
  ]);
}
