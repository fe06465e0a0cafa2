import { confirmArrivalsEndpoint } from '@safety/core/emergencies/arrivals';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { v5 as createUuidV5 } from 'uuid';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { handleCommand } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { isFrozen } from './duress';
import { updateOpenCauses } from './escalation';
import { isShownOnCause, type Act } from './handling';
import { createTimelineEntry, insertTimelineEntry, toPerson } from './timeline';

// Only the first arrival changes an emergency, so the other recipients' need not load it.
const FIND_HELD_EMERGENCIES = prepareStatement<
  Pick<Emergency, 'id' | 'revision'> & { hasUnreachedCause: boolean }
>(`
  SELECT held.* FROM unnest(${formatOpaqueArray('$2')}) AS requested(id), LATERAL (
    SELECT id, revision, causes @> '[{"endedAt": null, "hasReachedDevice": false}]' AS "hasUnreachedCause"
    FROM emergencies WHERE org_id = $1 AND id = requested.id AND state <> 'closed' AND recipients @> $3 LIMIT 1
  ) AS held`);

async function recordArrivals(tx: Transaction, emergencyIds: string[], { by, at }: Act): Promise<void> {
  const recipient = JSON.stringify([{ userId: by.userId, removedAt: null }]);
  const [isUnderDuress, heldEmergencies] = await Promise.all([
    isFrozen(tx, by.userId),
    tx.readSql((connection) =>
      connection.execute(FIND_HELD_EMERGENCIES, [tx.orgId, emergencyIds, recipient]),
    ),
  ]);
  if (isUnderDuress) return;

  const arrivals = heldEmergencies.map((emergency) => ({
    emergency,
    entryId: createUuidV5(`reached ${emergency.id} ${by.userId}`, createUuidV5.URL),
  }));
  const [unreachedEmergencies] = await Promise.all([
    tx.getMany(
      'emergency',
      heldEmergencies.filter(({ hasUnreachedCause }) => hasUnreachedCause).map(({ id }) => id),
    ),
    tx.getMany(
      'timelineEntry',
      arrivals.map(({ entryId }) => entryId),
    ),
  ]);

  const entry = createTimelineEntry(tx, { event: 'reached', people: [by], at });
  for (const { emergency, entryId } of arrivals) {
    if (!tx.getLoaded('timelineEntry', entryId)) insertTimelineEntry(tx, emergency, entry, entryId);
  }
  for (const emergency of unreachedEmergencies) {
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
    await recordArrivals(tx, [id], { by: toPerson(viewer), at });
  },
});

/** It leaves no receipt: in the audit log, one that named no emergency could not be hidden from someone under duress. */
export function createConfirmArrivalsHandler({ writer }: Engine): EndpointHandler {
  return handleEndpoint(confirmArrivalsEndpoint, ({ viewer, body }) =>
    writer.runTask(viewer.orgId, 'safety', {
      run: (tx) => recordArrivals(tx, body.emergencyIds, { by: toPerson(viewer), at: tx.timestamp }),
    }),
  );
}
