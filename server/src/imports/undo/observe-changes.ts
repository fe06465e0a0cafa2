import { prepareStatement } from '../../database/connection';
import { observeRecords } from '../../engine/writes/handlers';

export const UNDOABLE_TYPES = ['incident', 'poi', 'geofence'] as const;

const MARK_CHANGED = prepareStatement(`
  INSERT INTO changed_records (org_id, record_id, import_seq)
  SELECT $1, unnest($2::uuid[]), seq FROM (SELECT seq FROM imports WHERE org_id = $1 ORDER BY seq DESC LIMIT 1) AS newest
  ON CONFLICT (org_id, record_id) DO UPDATE SET import_seq = excluded.import_seq`);

/** Whichever feature changes or removes a record, it is then no longer as its import created it. */
export const undoObservers = UNDOABLE_TYPES.map((type) =>
  observeRecords(type, async (tx, changes) => {
    const ids = changes.filter(({ previous }) => previous).map(({ id }) => id);
    if (ids.length > 0) await tx.writeSql((connection) => connection.execute(MARK_CHANGED, [tx.orgId, ids]));
  }),
);
