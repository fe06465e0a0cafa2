import { archiveEndpoints, type RollCallRecords } from '@safety/core/archive/endpoints';
import { applyFrozenView, redactRecord, type RecordOf } from '@safety/core/records';
import { HOUR_MS } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../database/connection';
import { handleEndpoint } from '../engine/endpoint-handler';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { archiveRecords } from './archive-records';

function presentRows<Type extends 'roster' | 'response'>(
  viewer: Viewer,
  type: Type,
  rows: RecordOf<Type>[],
): RecordOf<Type>[] {
  return rows.flatMap((row) => {
    const shown = applyFrozenView(viewer, type, row);
    return shown ? [redactRecord(viewer, type, shown)] : [];
  });
}

async function readRollCallRecords(
  connection: Connection,
  viewer: Viewer,
  id: string,
): Promise<RollCallRecords> {
  const [rosters, responses] = await Promise.all([
    connection.selectVisible(viewer, 'roster').selectAll().where('requestId', '=', id).execute(),
    connection.selectVisible(viewer, 'response').selectAll().where('requestId', '=', id).execute(),
  ]);
  if (rosters.length === 0) throw createNotFoundProblem('request');
  return {
    rosters: presentRows(viewer, 'roster', rosters),
    responses: presentRows(viewer, 'response', responses),
  };
}

export const createArchiveFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  endpoints: [
    handleEndpoint(archiveEndpoints.getRollCallRecords, ({ viewer, params }) =>
      engine.database.runInOrgScope(viewer.orgId, (connection) =>
        readRollCallRecords(connection, viewer, params.id),
      ),
    ),
  ],
  loops: [{ name: 'archive', intervalMs: HOUR_MS, runPass: () => archiveRecords(engine) }],
});
