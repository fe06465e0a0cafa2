import { prepareStatement } from '../../database/connection';
import { observeRecords } from '../../engine/writes/handlers';

export const UNDOABLE_TYPES = ['incident', 'poi', 'geofence'] as const;

const DELETE_UNDOABLE_RECORDS = prepareStatement(
  'DELETE FROM undoable_records WHERE org_id = $1 AND record_id = ANY($2)',
);

/** Whichever feature changes or removes a record, it is then no longer as its import created it. */
export const undoObservers = UNDOABLE_TYPES.map((type) =>
  observeRecords(type, async (tx, changes) => {
    const ids = changes.filter(({ previous }) => previous).map(({ id }) => id);
    if (ids.length > 0)
      await tx.writeSql((connection) => connection.execute(DELETE_UNDOABLE_RECORDS, [tx.orgId, ids]));
  }),
);
