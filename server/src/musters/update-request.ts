import { musterCommands } from '@safety/core/musters/commands';
import type { TeamRequest } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { canControlRequest, canRemind } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { createFanOutFinisher, updateAllAlerts } from './fan-out';
import { requireRequest } from './load-request';

export async function requireControlledRequest(
  tx: Transaction,
  viewer: Viewer,
  id: string,
): Promise<TeamRequest> {
  const request = await tx.requireVisible(viewer, 'request', (await requireRequest(tx, id)).id);
  if (!canControlRequest(viewer, request))
    throw new Problem('forbidden', 'This request also went to people whom you do not manage.');
  return request;
}

/** The closing is dated `issuedAt`, but answers that were accepted while it was queued stay on the board. */
export async function closeRequest(tx: Transaction, request: TeamRequest, issuedAt: string): Promise<void> {
  if (request.closedAt) return;
  if (request.kind === 'notice') {
    for (const roster of await tx.find('roster', (query) => query.where('requestId', '=', request.id)))
      tx.update('roster', { ...roster, isStanding: false });
  }
  const closedAt = issuedAt > request.createdAt ? issuedAt : request.createdAt;
  await updateAllAlerts(tx, tx.update('request', { ...request, closedAt, deadlineAt: null }));
}

export function createUpdateHandler(engine: Engine): CommandHandler {
  return handleCommand(musterCommands.updateRequest, {
    async run(tx, { viewer, params, body, issuedAt }) {
      const request = await requireControlledRequest(tx, viewer, params.id);
      // The caller closed their own board, and has not seen the others whom this check-in awaits.
      if (body.action === 'close' && request.id !== params.id) return;
      if (body.action === 'close') await closeRequest(tx, request, issuedAt);
      else if (request.closedAt) throw new Problem('conflict', musterRefusals.closedBeforeReminder);
      else if (canRemind(request, tx.now) && !body.isClosingQueued)
        await updateAllAlerts(tx, tx.update('request', { ...request, remindedAt: tx.timestamp }));
    },
    finish: createFanOutFinisher(engine),
  });
}
