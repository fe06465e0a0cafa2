import { Problem } from '@safety/core/problem';
import { trackerCommands } from '@safety/core/trackers/commands';
import type { Tracker } from '@safety/core/trackers/records';
import { handleCommand } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';
import { findSosEmergency } from './alarms';

async function assertValidTracker(tx: ReadTransaction, { id, identifier, userId }: Tracker): Promise<void> {
  const [other] = await tx.find('tracker', (query) =>
    query.where('identifier', '=', identifier).where('id', '<>', id),
  );
  if (other) throw new Problem('conflict', `“${other.name}” already has this identifier.`);
  if (userId && (await tx.require('user', userId)).departure)
    throw new Problem('conflict', 'This person has left the organization.');
}

export const saveTracker = handleCommand(trackerCommands.saveTracker, {
  async run(tx, { params: { id }, body }) {
    const tracker = { id, orgId: tx.orgId, ...body };
    await assertValidTracker(tx, tracker);
    tx.upsert('tracker', tracker);
  },
});

export const updateTracker = handleCommand(trackerCommands.updateTracker, {
  async run(tx, { params: { id }, body }) {
    const tracker = { ...(await tx.require('tracker', id)), ...body };
    await assertValidTracker(tx, tracker);
    tx.update('tracker', tracker);
  },
});

export const deleteTracker = handleCommand(trackerCommands.deleteTracker, {
  async run(tx, { params: { id } }) {
    const tracker = await tx.get('tracker', id);
    if (!tracker) return;
    if (await findSosEmergency(tx, id))
      throw new Problem('conflict', `“${tracker.name}” has an open SOS, which needs its positions.`);
    tx.remove('tracker', tracker);
  },
});
