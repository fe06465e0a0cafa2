import type { Alert } from '@safety/core/alerts/records';
import { musterCommands } from '@safety/core/musters/commands';
import type { TeamRequest } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { canControlRequest, canRemind } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { identity } from 'es-toolkit';
import { handleCommand } from '../engine/writes/handlers';
import type { RecordQuery, Transaction } from '../engine/writes/transaction';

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

function findRequestAlerts(
  tx: Transaction,
  request: TeamRequest,
  refineQuery: (query: RecordQuery<'alert'>) => RecordQuery<'alert'> = identity,
): Promise<Alert[]> {
  return tx.find('alert', (query) =>
    refineQuery(query.where('refId', '=', request.id).where('kind', '=', 'request')),
  );
}

/** Repeats the original alerts, so that they push again without adding to anyone's list. */
function repeatAlerts(tx: Transaction, alerts: Alert[]): void {
  for (const alert of alerts) tx.update('alert', { ...alert, notifiedAt: tx.timestamp, ackAt: null });
}

export async function remindMember(tx: Transaction, request: TeamRequest, userId: string): Promise<void> {
  repeatAlerts(tx, await findRequestAlerts(tx, request, (query) => query.where('recipientId', '=', userId)));
}

async function remindUnanswered(tx: Transaction, request: TeamRequest): Promise<void> {
  const alerts = await findRequestAlerts(tx, request, (query) =>
    query.where('recipientId', 'not in', (subquery) =>
      subquery
        .selectFrom('responses')
        .select('responses.userId')
        .where('responses.orgId', '=', tx.orgId)
        .where('responses.requestId', '=', request.id),
    ),
  );
  repeatAlerts(tx, alerts);
  tx.update('request', { ...request, remindedAt: tx.timestamp });
}

/** The closing is dated `issuedAt`, but answers that were accepted while it was queued stay on the board. */
export async function closeRequest(tx: Transaction, request: TeamRequest, issuedAt: string): Promise<void> {
  if (request.closedAt) return;
  const alerts = await findRequestAlerts(tx, request);
  tx.update('request', { ...request, closedAt: issuedAt > request.createdAt ? issuedAt : request.createdAt });
  await tx.stageEach(alerts, (alert) =>
    tx.update('alert', { ...alert, details: { isClosed: true, ...alert.details } }),
  );
}

export const updateRequest = handleCommand(musterCommands.updateRequest, {
  async run(tx, { viewer, params, body, issuedAt }) {
    const request = await requireControlledRequest(tx, viewer, params.id);
    if (body.action === 'close') await closeRequest(tx, request, issuedAt);
    else if (request.closedAt) throw new Problem('conflict', musterRefusals.closedBeforeReminder);
    else if (canRemind(request, tx.now)) await remindUnanswered(tx, request);
  },
});
