import { musterCommands } from '@safety/core/musters/commands';
import type { TeamRequest } from '@safety/core/musters/records';
import { canControlRequest, canRemind } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { handleCommand } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

export async function requireControlledRequest(
  tx: Transaction,
  viewer: Viewer,
  id: string,
): Promise<TeamRequest> {
  const request = await tx.requireVisible(viewer, 'request', id);
  if (!canControlRequest(viewer, request))
    throw new Problem('forbidden', 'This request also went to people whom you do not manage.');
  return request;
}

export function assertAssemblyPointIsListed(request: TeamRequest, assemblyPointId?: string | null): void {
  if (assemblyPointId && !request.assemblyPointIds.includes(assemblyPointId))
    throw new Problem('invalid', 'assemblyPointId: This request does not use that assembly point.');
}

/** Repeats the original alerts, so that a reminder pushes again without adding to anyone's list. */
async function remindUnanswered(tx: Transaction, request: TeamRequest): Promise<void> {
  const alerts = await tx.find('alert', (query) =>
    query
      .where('refId', '=', request.id)
      .where('kind', '=', 'request')
      .where('recipientId', 'not in', (subquery) =>
        subquery
          .selectFrom('responses')
          .select('responses.userId')
          .where('responses.orgId', '=', tx.orgId)
          .where('responses.requestId', '=', request.id),
      ),
  );
  for (const alert of alerts) tx.update('alert', { ...alert, notifiedAt: tx.timestamp, ackAt: null });
  tx.update('request', { ...request, remindedAt: tx.timestamp });
}

export const updateRequest = handleCommand(musterCommands.updateRequest, {
  async run(tx, { viewer, params, body }) {
    const request = await requireControlledRequest(tx, viewer, params.id);
    if (body.action === 'close') {
      // The board freezes on arrival: answers accepted while this was queued are already on it.
      tx.update('request', { ...request, closedAt: request.closedAt ?? tx.timestamp });
    } else if (request.closedAt) {
      throw new Problem('conflict', 'This request is closed, so nobody was reminded.');
    } else if (canRemind(request, tx.now)) {
      await remindUnanswered(tx, request);
    }
  },
});
