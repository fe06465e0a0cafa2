import { omit } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import { addPhoneState } from '../emergencies/positions';
import { createCoalescer } from '../engine/coalescer';
import type { Engine } from '../engine/engine';
import { recordTrackerFixes } from '../journeys/trackers';
import { createPresenceWriter } from '../presence/write-presence';
import { findSosEmergency, toReportedState } from './alarms';
import { saveContacts, type TrackerReport } from './contacts';

const LIST_ALARMING_TRACKERS = prepareStatement<{ trackerId: string }>(`
  SELECT "refId" AS "trackerId"
  FROM emergencies, jsonb_to_recordset(causes) AS cause("refId" uuid, kind text, "endedAt" text)
  WHERE org_id = $1 AND closed_at IS NULL AND subject_type <> 'user' AND cause.kind = 'sos' AND "endedAt" IS NULL`);

/**
 * Returns a function that stores a report's contact, position and battery level. Concurrent reports share their
 * statements, and only one that concerns an open emergency takes the organization's lock.
 */
export function createPositionRecorder(engine: Engine): (item: TrackerReport) => Promise<void> {
  const { clock, database, writer } = engine;
  const writePresence = createPresenceWriter(engine, 'tracker');

  const storeTogether = createCoalescer(async (orgId, items: TrackerReport[]) => {
    const fixes = items.flatMap(({ tracker, report: { position, batteryLevel } }) =>
      position && !tracker.userId ? { trackerId: tracker.id, position, batteryLevel } : [],
    );
    // The contact is stored first, so an SOS that opens meanwhile either reads it or is listed here.
    const [, rows] = await database.runInOrgScope(orgId, (connection) =>
      Promise.all([
        saveContacts(connection, { orgId, now: clock.getTime() }, items),
        connection.execute(LIST_ALARMING_TRACKERS, [orgId]),
      ]),
    );
    if (fixes.length > 0) await recordTrackerFixes(engine, orgId, fixes);
    return rows.map(({ trackerId }) => trackerId);
  });

  return async (item) => {
    const { tracker, report } = item;
    const { id, orgId, userId } = tracker;
    const { position, batteryLevel } = report;
    const location = position ? omit(position, ['stale']) : undefined;
    const [alarmingIds] = await Promise.all([
      storeTogether(orgId, item),
      userId && writePresence(orgId, { userId, location, batteryLevel }),
    ]);
    if (!alarmingIds.includes(id)) return;
    await writer.runTask(orgId, 'safety', {
      async run(tx) {
        const emergency = await findSosEmergency(tx, id);
        if (emergency) tx.update('emergency', addPhoneState(tx, emergency, toReportedState(report)));
      },
    });
  };
}
