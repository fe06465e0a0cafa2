import { confirmArrivalsEndpoint } from '@safety/core/emergencies/arrivals';
import { listOpenCauses, type Person } from '@safety/core/emergencies/causes';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { compact, keyBy, uniq } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { createCoalescer } from '../engine/coalescer';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { handleCommand } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { updateOpenCauses } from './escalation';
import { isShownOnCause } from './handling';
import { createTimelineEntry, insertTimelineEntry, toPerson } from './timeline';

interface Confirmation {
  by: Person;
  emergencyIds: string[];
}

type HeldEmergency = Pick<Emergency, 'id' | 'revision'> & {
  recipientIds: string[];
  hasUnreachedCause: boolean;
};

// Only the first arrival changes an emergency, so the other recipients' need not load it.
const READ_HELD_EMERGENCIES = prepareStatement<HeldEmergency>(`
  SELECT held.* FROM unnest(${formatOpaqueArray('$2')}) AS requested(id), LATERAL (
    SELECT id, revision, causes @> '[{"endedAt": null, "hasReachedDevice": false}]' AS "hasUnreachedCause",
      jsonb_path_query_array(recipients, '$[*] ? (@.removedAt == null).userId') AS "recipientIds"
    FROM emergencies WHERE org_id = $1 AND id = requested.id AND state <> 'closed' LIMIT 1
  ) AS held`);

type Arrival = HeldEmergency & { by: Person; entryId: string };

/** Ignores a device whose user is under duress, or is no recipient. */
async function findArrivals(tx: ReadTransaction, confirmations: Confirmation[]): Promise<Arrival[]> {
  const requestedIds = uniq(confirmations.flatMap(({ emergencyIds }) => emergencyIds));
  const [rows] = await Promise.all([
    tx.readSql((connection) => connection.execute(READ_HELD_EMERGENCIES, [tx.orgId, requestedIds])),
    tx.getMany(
      'frozenView',
      confirmations.map(({ by }) => by.userId),
    ),
  ]);
  const rowsById = keyBy(rows, ({ id }) => id);
  return confirmations
    .filter(({ by }) => !tx.getLoaded('frozenView', by.userId)?.frozenAt)
    .flatMap(({ by, emergencyIds }) =>
      compact(emergencyIds.map((id) => rowsById[id]))
        .filter(({ recipientIds }) => recipientIds.includes(by.userId))
        .map((row) => ({
          by,
          entryId: createUuidV5(`reached ${row.id} ${by.userId}`, createUuidV5.URL),
          ...row,
        })),
    );
}

async function recordArrivals(tx: Transaction, confirmations: Confirmation[], at: string): Promise<void> {
  const arrivals = await findArrivals(tx, confirmations);
  await Promise.all([
    tx.getMany(
      'emergency',
      arrivals.filter(({ hasUnreachedCause }) => hasUnreachedCause).map(({ id }) => id),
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
    if (emergency && listOpenCauses(emergency).some(({ hasReachedDevice }) => !hasReachedDevice))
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
