import { confirmArrivalsEndpoint } from '@safety/core/emergencies/arrivals';
import type { Person } from '@safety/core/emergencies/causes';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { v5 as createUuidV5 } from 'uuid';
import { prepareStatement } from '../database/connection';
import { createCoalescer } from '../engine/coalescer';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { handleCommand } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { updateOpenCauses } from './escalation';
import { isShownOnCause } from './handling';
import { createTimelineEntry, insertTimelineEntry, toPerson } from './timeline';

interface Confirmation {
  by: Person;
  emergencyIds: string[];
}

type ArrivalRow = Pick<Emergency, 'id' | 'revision'> & { by: Person; hasUnreachedCause: boolean };

// Only the first arrival changes an emergency, so the other recipients' need not load it.
const FIND_HELD_EMERGENCIES = prepareStatement<ArrivalRow>(`
  SELECT held.*, confirmation.by
  FROM jsonb_to_recordset($2) AS confirmation(by jsonb, "emergencyIds" uuid[]), unnest("emergencyIds") AS requested(id),
    LATERAL (
      SELECT id, revision, causes @> '[{"endedAt": null, "hasReachedDevice": false}]' AS "hasUnreachedCause"
      FROM emergencies
      WHERE org_id = $1 AND id = requested.id AND state <> 'closed'
        AND recipients @> jsonb_build_array(jsonb_build_object('userId', confirmation.by -> 'userId', 'removedAt', NULL))
      LIMIT 1
    ) AS held
  WHERE NOT EXISTS (
    SELECT FROM frozen_views WHERE org_id = $1 AND id = (confirmation.by ->> 'userId')::uuid AND frozen_at IS NOT NULL)`);

/** Ignores a device whose user is under duress. */
async function recordArrivals(tx: Transaction, confirmations: Confirmation[], at: string): Promise<void> {
  const rows = await tx.readSql((connection) =>
    connection.execute(FIND_HELD_EMERGENCIES, [tx.orgId, JSON.stringify(confirmations)]),
  );
  const arrivals = rows.map((row) => ({
    entryId: createUuidV5(`reached ${row.id} ${row.by.userId}`, createUuidV5.URL),
    ...row,
  }));
  await Promise.all([
    tx.getMany(
      'emergency',
      rows.filter(({ hasUnreachedCause }) => hasUnreachedCause).map(({ id }) => id),
    ),
    tx.getMany(
      'timelineEntry',
      arrivals.map(({ entryId }) => entryId),
    ),
  ]);

  for (const arrival of arrivals) {
    const { id, by, entryId, hasUnreachedCause } = arrival;
    if (!tx.getLoaded('timelineEntry', entryId))
      insertTimelineEntry(
        tx,
        arrival,
        createTimelineEntry(tx, { event: 'reached', people: [by], at }),
        entryId,
      );
    const emergency = hasUnreachedCause && tx.getLoaded('emergency', id);
    if (emergency)
      tx.update(
        'emergency',
        updateOpenCauses(
          emergency,
          (cause) => isShownOnCause(emergency, cause, by.userId) && { hasReachedDevice: true },
        ),
      );
  }
}

export const confirmArrival = handleCommand(emergencyCommands.confirmArrival, {
  async run(tx, { viewer, params, issuedAt: at }) {
    const { id } = await tx.requireVisible(viewer, 'emergency', params.id);
    await recordArrivals(tx, [{ by: toPerson(viewer), emergencyIds: [id] }], at);
  },
});

/** It leaves no receipt: in the audit log, one that named no emergency could not be hidden from someone under duress. */
export function createConfirmArrivalsHandler({ writer }: Engine): EndpointHandler {
  // Every recipient confirms at about the same time, and a job for each would hold the lock for dozens of round trips.
  const confirmTogether = createCoalescer((orgId, confirmations: Confirmation[]) =>
    writer.runTask(orgId, 'safety', { run: (tx) => recordArrivals(tx, confirmations, tx.timestamp) }),
  );
  return handleEndpoint(confirmArrivalsEndpoint, ({ viewer, body: { emergencyIds } }) =>
    confirmTogether(viewer.orgId, { by: toPerson(viewer), emergencyIds }),
  );
}
