import { randomUUID } from 'node:crypto';
import type { PositionReport } from '@safety/core/emergencies/position-report';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Tracker } from '@safety/core/trackers/records';
import { sql } from 'kysely';
import { openCauses } from '../emergencies/open-causes';
import {
  addLastKnownState,
  addPhoneState,
  findOpenEmergencies,
  type PhoneState,
} from '../emergencies/positions';
import { addTimelineEntry } from '../emergencies/timeline';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { findTrackerJourney } from '../journeys/trackers';
import { findOpenSos, raiseSos } from '../sos/raise-sos';
import type { DatedReport } from './dated-report';

const TIMELINE_EVENTS = { sos: 'tracker_sos', cancel: 'tracker_cancelled' } as const;

export function toReportedState({ position, batteryLevel, at }: DatedReport): PhoneState {
  return { position, batteryLevel, batteryAt: at };
}

/** The emergency in which the SOS of shared equipment is open, even if its journey has ended since. */
export async function findSosEmergency(
  tx: ReadTransaction,
  trackerId: string,
): Promise<Emergency | undefined> {
  const [emergency] = await tx.find('emergency', (query) =>
    query
      .where('closedAt', 'is', null)
      .where('subjectType', '<>', 'user')
      .where(sql<boolean>`causes @> ${JSON.stringify([{ refId: trackerId, endedAt: null }])}`),
  );
  return emergency;
}

/** The open emergency that a tracker's reports concern: that of its own SOS, its owner or its journey. */
export async function findTrackerEmergency(
  tx: ReadTransaction,
  { id, userId }: Tracker,
): Promise<Emergency | undefined> {
  const sosEmergency = await findSosEmergency(tx, id);
  if (sosEmergency) return sosEmergency;
  const subjectId = userId ?? (await findTrackerJourney(tx, id))?.subjectId;
  return subjectId ? (await findOpenEmergencies(tx, [subjectId])).find(({ drill }) => !drill) : undefined;
}

/** False if the event has been applied before. One without an id never has. */
export async function markApplied(tx: Transaction, { eventId: id }: DatedReport): Promise<boolean> {
  if (!id) return true;
  const inserted = await tx.writeSql(({ db }) =>
    db
      .insertInto('appliedTrackerEvents')
      .values({ orgId: tx.orgId, id, receivedAt: tx.timestamp })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute(),
  );
  return inserted.length > 0;
}

function toPositionReport({ position, batteryLevel, at }: DatedReport): PositionReport {
  if (!position) return { batteryLevel };
  const { lat, lng, accuracyM, stale } = position;
  const fixAgeMs = Math.max(0, Date.parse(at) - Date.parse(position.at));
  return { lat, lng, accuracyM: accuracyM ?? undefined, stale, fixAgeMs, batteryLevel };
}

/** It is the same SOS as one from their phone, so a repeat from either joins it. */
async function raiseOwnerSos(tx: Transaction, userId: string, report: DatedReport): Promise<void> {
  const id = (await findOpenSos(tx, userId))?.id ?? randomUUID();
  await raiseSos(tx, {
    id,
    userId,
    input: toPositionReport(report),
    issuedAt: report.at,
    isFromLostPhone: false,
  });
}

/** A device often sends its SOS before it has a fix, so the emergency also gets its last known position. */
async function raiseEquipmentSos(tx: Transaction, { id, name }: Tracker, report: DatedReport): Promise<void> {
  const [journey, contact] = await Promise.all([
    findTrackerJourney(tx, id),
    tx.readSql(({ db }) =>
      db.selectFrom('trackerContacts').select('position').where('trackerId', '=', id).executeTakeFirst(),
    ),
  ]);
  const subject = journey ?? { subjectId: id, subject: { type: 'tracker', name, travellerIds: [] } };
  const emergencyIds = await openCauses(tx, [
    { kind: 'sos', refId: id, openedAt: report.at, phoneState: toReportedState(report), ...subject },
  ]);
  const position = contact?.position && { ...contact.position, stale: true };
  for (const emergency of await tx.getMany('emergency', emergencyIds))
    tx.update('emergency', addLastKnownState(tx, emergency, { position }));
}

async function raiseTrackerSos(tx: Transaction, tracker: Tracker, report: DatedReport): Promise<void> {
  const sosEmergency = await findSosEmergency(tx, tracker.id);
  if (sosEmergency) tx.update('emergency', addPhoneState(tx, sosEmergency, toReportedState(report)));
  else if (tracker.userId) await raiseOwnerSos(tx, tracker.userId, report);
  else await raiseEquipmentSos(tx, tracker, report);
}

/** Adds an entry only when the device's state changes, since some repeat their SOS every few seconds. */
async function showAlarmState(
  tx: Transaction,
  tracker: Tracker,
  alarm: keyof typeof TIMELINE_EVENTS,
  at: string,
): Promise<void> {
  const emergency = await findTrackerEmergency(tx, tracker);
  if (!emergency) return;
  const [latest] = await tx.find('timelineEntry', (query) =>
    query
      .where('emergencyId', '=', emergency.id)
      .where('event', 'in', Object.values(TIMELINE_EVENTS))
      .where('note', '=', tracker.name)
      .orderBy('at', 'desc')
      .orderBy('revision', 'desc')
      .limit(1),
  );
  const event = TIMELINE_EVENTS[alarm];
  // A cancellation that arrives after a later SOS must not read as the device's last word.
  const isOutdated = latest !== undefined && alarm === 'cancel' && at < latest.at;
  if (latest?.event === event || isOutdated) return;
  tx.update('emergency', addTimelineEntry(tx, emergency, { event, at, note: tracker.name }));
}

/** A cancellation ends nothing, because a device takes no PIN and whoever holds it can press the button. */
export async function applyAlarm(tx: Transaction, tracker: Tracker, report: DatedReport): Promise<void> {
  const { alarm, at } = report;
  if (!alarm || !(await markApplied(tx, report))) return;
  if (alarm === 'sos') await raiseTrackerSos(tx, tracker, report);
  await showAlarmState(tx, tracker, alarm, at);
}
