import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import type { Change } from '@safety/core/protocol/sync';
import { redactRecord } from '@safety/core/records';
import { getUrgentTopic, getUserTopic } from '@safety/core/topics';
import type { Viewer } from '@safety/core/viewer';
import { readHead } from '../engine/changes/change-log';
import type { Engine } from '../engine/engine';

const MAX_RECORD_COUNT = 20;
const OWN_TYPES = [...EMERGENCY_SOURCE_TYPES, 'journey' as const];

/** The viewer's own most recently changed timers, journeys, SOS and answers: all that an expired session may read. */
export function readOwnSafetyRecords(
  engine: Engine,
  viewer: Viewer,
): Promise<{ changes: Change[]; seq: number }> {
  const { orgId, userId } = viewer;
  return engine.database.runInSnapshot(orgId, async (connection) => {
    const { head } = await readHead(connection, orgId);
    const rows = await connection.db
      .selectFrom('changes')
      .select('recordId')
      .where('orgId', '=', orgId)
      .where('topic', 'in', [getUrgentTopic(userId), getUserTopic(userId)])
      .where('removed', '=', false)
      .where('recordType', 'in', OWN_TYPES)
      .orderBy('seq', 'desc')
      .limit(MAX_RECORD_COUNT)
      .execute();
    const changes: Change[] = [];
    for (const type of OWN_TYPES) {
      const records = await engine.store.load(
        connection,
        orgId,
        type,
        rows.map(({ recordId }) => recordId),
      );
      const ownRecords = records.filter((record) =>
        'userIds' in record ? record.userIds.includes(userId) : record.userId === userId,
      );
      changes.push(
        ...ownRecords.map((record) => ({ type, id: record.id, record: redactRecord(viewer, type, record) })),
      );
    }
    return { changes, seq: head.seq };
  });
}
