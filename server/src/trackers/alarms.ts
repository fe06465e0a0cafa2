import { randomUUID } from 'node:crypto';
import { listOpenCauses } from '@safety/core/emergencies/causes';
import type { PositionReport } from '@safety/core/emergencies/position-report';
import type { Emergency } from '@safety/core/emergencies/records';
import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import type { Position } from '@safety/core/geography/position';
import type { Tracker } from '@safety/core/trackers/records';
import { prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import { openCauses, type NewCause } from '../emergencies/open-causes';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { addLastKnownState, addPhoneState, type PhoneState } from '../emergencies/positions';
import { addTimelineEntry } from '../emergencies/timeline';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { findTrackerJourney } from '../journeys/trackers';
import { findOpenSos, raiseSos } from '../sos/raise-sos';
import type { DatedReport } from './dated-report';

// These run under the organization's lock ahead of an SOS, so they are prepared.
const FIND_SOS_EMERGENCY = prepareStatement<Emergency>(`
  SELECT ${getSelectList('emergency')} FROM emergencies
  WHERE org_id = $1 AND closed_at IS NULL AND subject_type <> 'user' AND causes @> $2::jsonb`);
const INSERT_EVENT = prepareStatement(
  'INSERT INTO applied_tracker_events (org_id, id, received_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING id',
);
const READ_LAST_POSITION = prepareStatement<{ position: Position | null }>(
  'SELECT position FROM tracker_contacts WHERE tracker_id = $2 AND org_id = $1',
);

export function toReportedState({ position, batteryLevel, at }: DatedReport): PhoneState {
  return { position, batteryLevel, batteryAt: at };
}

/** The emergency in which the SOS of shared equipment is open, even if its journey has ended since. */
export async function findSosEmergency(
  tx: ReadTransaction,
  trackerId: string,
): Promise<Emergency | undefined> {
  const cause = JSON.stringify([{ refId: trackerId, endedAt: null }]);
  return (await tx.findPrepared('emergency', FIND_SOS_EMERGENCY, [cause]))[0];
}

async function findCarrierEmergency(
  tx: ReadTransaction,
  { id, userId }: Tracker,
): Promise<Emergency | undefined> {
  const subjectId = userId ?? (await findTrackerJourney(tx, id))?.subjectId;
  return subjectId ? (await findOpenEmergencies(tx, [subjectId])).find(({ drill }) => !drill) : undefined;
}

/** The open emergency that a tracker's reports concern: that of its own SOS, its owner or its journey. */
export async function findTrackerEmergency(
  tx: ReadTransaction,
  tracker: Tracker,
): Promise<Emergency | undefined> {
  const [sosEmergency, carrierEmergency] = await Promise.all([
    findSosEmergency(tx, tracker.id),
    findCarrierEmergency(tx, tracker),
  ]);
  return sosEmergency ?? carrierEmergency;
}

/** False if the event has been applied before. One without an id never has. */
export async function markApplied(tx: Transaction, { eventId: id }: DatedReport): Promise<boolean> {
  if (!id) return true;
  const inserted = await tx.writeSql((connection) =>
    connection.execute(INSERT_EVENT, [tx.orgId, id, tx.timestamp]),
  );
  return inserted.length > 0;
}

function toPositionReport({ position, batteryLevel, at }: DatedReport): PositionReport {
  if (!position) return { batteryLevel };
  const { lat, lng, accuracyM, stale } = position;
  const fixAgeMs = Math.max(0, Date.parse(at) - Date.parse(position.at));
  return { lat, lng, accuracyM: accuracyM ?? undefined, stale, fixAgeMs, batteryLevel };
}

/** It is an SOS like one from their phone, which their app shows and can resolve. */
async function raiseOwnerSos(tx: Transaction, userId: string, report: DatedReport): Promise<Emergency[]> {
  const input = toPositionReport(report);
  await raiseSos(tx, { id: randomUUID(), userId, input, issuedAt: report.at, isFromLostPhone: false });
  return (await findOpenEmergencies(tx, [userId])).filter(({ drill }) => !drill);
}

/** `emergency` is the tracker's open one. Without it, the subject is the tracker's journey or else the tracker. */
async function findEquipmentSubject(
  tx: ReadTransaction,
  { id, name }: Tracker,
  emergency: Emergency | undefined,
): Promise<Pick<NewCause, 'subjectId' | 'subject'>> {
  if (emergency && emergency.subjectType !== 'user') {
    const { subjectId, subjectType: type, subjectName, travellerIds } = emergency;
    return { subjectId, subject: { type, name: subjectName, travellerIds } };
  }
  const journey = await findTrackerJourney(tx, id);
  return journey ?? { subjectId: id, subject: { type: 'tracker', name, travellerIds: [] } };
}

/** A device often sends its SOS before it has a fix, so the emergency also gets its last known position. */
async function raiseEquipmentSos(
  tx: Transaction,
  tracker: Tracker,
  report: DatedReport,
  openEmergency: Emergency | undefined,
): Promise<Emergency[]> {
  const [subject, [contact]] = await Promise.all([
    findEquipmentSubject(tx, tracker, openEmergency),
    tx.readSql((connection) => connection.execute(READ_LAST_POSITION, [tx.orgId, tracker.id])),
  ]);
  const emergencyIds = await openCauses(tx, [
    { kind: 'sos', refId: tracker.id, openedAt: report.at, phoneState: toReportedState(report), ...subject },
  ]);
  const position = contact?.position && { ...contact.position, stale: true };
  const emergencies = await tx.getMany('emergency', emergencyIds);
  return emergencies.map((emergency) => addLastKnownState(tx, emergency, { position }));
}

/** The device's last SOS or cancellation on the timeline of `emergency`. */
async function findLatestEntry(
  tx: ReadTransaction,
  tracker: Tracker,
  emergency: Emergency | undefined,
): Promise<Pick<TimelineEntry, 'event' | 'at'> | undefined> {
  if (!emergency) return undefined;
  const [latest] = await tx.find('timelineEntry', (query) =>
    query
      .where('emergencyId', '=', emergency.id)
      .where('event', 'in', ['tracker_sos', 'tracker_cancelled'])
      .where('note', '=', tracker.name)
      .orderBy('at', 'desc')
      .orderBy('revision', 'desc')
      .limit(1),
  );
  return latest;
}

/** Whether an SOS of the tracker itself, or any SOS of its owner, is open in `emergency`. */
async function hasOpenSos(tx: ReadTransaction, { id }: Tracker, emergency: Emergency): Promise<boolean> {
  if (emergency.subjectType === 'user') return (await findOpenSos(tx, emergency.subjectId)) !== undefined;
  return listOpenCauses(emergency).some(({ refId }) => refId === id);
}

/** Some devices repeat their SOS every few seconds, and those join the open one. One after a cancellation sounds again. */
async function applySos(
  tx: Transaction,
  tracker: Tracker,
  report: DatedReport,
  emergency: Emergency | undefined,
): Promise<void> {
  const entry = { event: 'tracker_sos', at: report.at, note: tracker.name } as const;
  const latest = await findLatestEntry(tx, tracker, emergency);
  const followsCancellation = latest?.event === 'tracker_cancelled' && report.at >= latest.at;
  if (emergency && !followsCancellation && (await hasOpenSos(tx, tracker, emergency))) {
    const located = addPhoneState(tx, emergency, toReportedState(report));
    tx.update('emergency', latest ? located : addTimelineEntry(tx, located, entry));
    return;
  }
  const ownerId = !emergency || emergency.subjectType === 'user' ? tracker.userId : null;
  const emergencies = ownerId
    ? await raiseOwnerSos(tx, ownerId, report)
    : await raiseEquipmentSos(tx, tracker, report, emergency);
  for (const raised of emergencies) tx.update('emergency', addTimelineEntry(tx, raised, entry));
}

/** It ends nothing, because a device takes no PIN and whoever holds it can press the button. */
async function showCancellation(
  tx: Transaction,
  tracker: Tracker,
  { at }: DatedReport,
  emergency: Emergency,
): Promise<void> {
  const latest = await findLatestEntry(tx, tracker, emergency);
  // A cancellation that arrives after a later SOS must not read as the device's last word.
  if (latest && (latest.event === 'tracker_cancelled' || at < latest.at)) return;
  tx.update(
    'emergency',
    addTimelineEntry(tx, emergency, { event: 'tracker_cancelled', at, note: tracker.name }),
  );
}

export async function applyAlarm(tx: Transaction, tracker: Tracker, report: DatedReport): Promise<void> {
  const [isNew, emergency] = await Promise.all([markApplied(tx, report), findTrackerEmergency(tx, tracker)]);
  if (!isNew) return;
  if (report.alarm === 'sos') await applySos(tx, tracker, report, emergency);
  else if (emergency) await showCancellation(tx, tracker, report, emergency);
}
