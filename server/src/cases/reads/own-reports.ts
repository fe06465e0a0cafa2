import { isHeld, type Case } from '@safety/core/cases/records';
import type { OwnReport } from '@safety/core/cases/views';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../../database/connection';
import { isMember, readVisibleLog } from '../access';
import { readLogNames } from './names';
import { presentLog } from './present-log';
import { listReads } from './readers';

function getReportState(record: Case, reads: { userId: string }[]): OwnReport['state'] {
  if (record.closure) return 'closed';
  if (isHeld(record)) return 'held';
  return reads.some(({ userId }) => isMember(record, userId)) ? 'read' : 'delivered';
}

export async function readOwnReport(
  connection: Connection,
  viewer: Viewer,
  stored: Case,
): Promise<OwnReport> {
  const { record, entries } = await readVisibleLog(connection, viewer, stored);
  const names = await readLogNames(connection, viewer.orgId, entries);
  return {
    id: record.id,
    state: getReportState(record, await listReads(connection, viewer, record.id)),
    sentAt: record.openedAt,
    handlers: record.memberIds.map(names.getPerson),
    excludedIds: record.excludedIds,
    messages: presentLog(entries, names).filter(
      ({ event, isCoerced }) => event.type === 'message' && !isCoerced,
    ),
  };
}

export async function listOwnReports(connection: Connection, viewer: Viewer): Promise<OwnReport[]> {
  const storedCases = await connection.db
    .selectFrom('cases')
    .selectAll()
    .where('orgId', '=', viewer.orgId)
    .where('reporterId', '=', viewer.userId)
    .orderBy('openedAt', 'desc')
    .execute();
  return Promise.all(storedCases.map((stored) => readOwnReport(connection, viewer, stored)));
}
