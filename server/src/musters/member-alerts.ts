import type { Alert } from '@safety/core/alerts/records';
import { getResponseId, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { getLocalMessage } from '@safety/core/musters/requests';
import { difference } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { formatOpaqueArray, formatUnquotedArray, prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { Transaction } from '../engine/writes/transaction';

const READ_ALERTS = prepareStatement<Alert>(`
  SELECT alert.* FROM unnest(${formatOpaqueArray('$3')}) AS requested(id), LATERAL (
    SELECT ${getSelectList('alert')} FROM alerts
    WHERE ref_id = $2 AND recipient_id = requested.id AND (org_id, kind) IS NOT DISTINCT FROM ($1::uuid, 'request'::text)
    LIMIT 1
  ) AS alert`);

function findAlerts(tx: Transaction, requestId: string, userIds: string[]): Promise<Alert[]> {
  return tx.findPrepared('alert', READ_ALERTS, [requestId, formatUnquotedArray(userIds)]);
}

function loadResponses(tx: Transaction, requestId: string, alerts: Alert[]): Promise<TeamResponse[]> {
  return tx.getMany(
    'response',
    alerts.map(({ recipientId }) => getResponseId(requestId, recipientId)),
  );
}

async function raiseAlerts(tx: Transaction, request: TeamRequest, userIds: string[]): Promise<void> {
  const { id: refId, kind: requestKind, drill, urgent, closedAt, createdAt: occurredAt } = request;
  const flags = {
    requestKind,
    drill,
    ...(urgent && { isUrgent: true }),
    ...(closedAt && { isClosed: true }),
  };
  for (const { id: recipientId, language } of await tx.getMany('user', userIds)) {
    const details = { subject: getLocalMessage(request, language), ...flags };
    raiseAlert(tx, { recipientId, kind: 'request', refId, details, occurredAt });
  }
}

/** Repeats the original alerts, so that they push again without adding to anyone's list. */
function repeatAlerts(tx: Transaction, alerts: Alert[]): void {
  for (const alert of alerts) tx.update('alert', { ...alert, notifiedAt: tx.timestamp, ackAt: null });
}

async function remindUnanswered(tx: Transaction, requestId: string, alerts: Alert[]): Promise<void> {
  const answeredIds = new Set((await loadResponses(tx, requestId, alerts)).map(({ userId }) => userId));
  repeatAlerts(
    tx,
    alerts.filter(({ recipientId }) => !answeredIds.has(recipientId)),
  );
}

async function endAlerts(tx: Transaction, request: TeamRequest, alerts: Alert[]): Promise<void> {
  const responses = request.kind === 'notice' ? await loadResponses(tx, request.id, alerts) : [];
  for (const response of responses) tx.update('response', { ...response, isStanding: false });
  for (const alert of alerts) tx.update('alert', { ...alert, details: { isClosed: true, ...alert.details } });
}

/** Makes these members' alerts agree with `request`: raised, reminded or ended. Repeating it changes nothing. */
export async function updateMemberAlerts(
  tx: Transaction,
  request: TeamRequest,
  userIds: string[],
): Promise<void> {
  const { id, closedAt, remindedAt } = request;
  // Raising or repeating an alert needs its recipient, who is read in the same round trip.
  const [alerts] = await Promise.all([
    findAlerts(tx, id, userIds),
    tx.getMany('user', closedAt ? [] : userIds),
  ]);
  if (closedAt) await endAlerts(tx, request, alerts);
  else if (remindedAt)
    await remindUnanswered(
      tx,
      id,
      alerts.filter(({ notifiedAt }) => notifiedAt < remindedAt),
    );
  await raiseAlerts(
    tx,
    request,
    difference(
      userIds,
      alerts.map(({ recipientId }) => recipientId),
    ),
  );
}

export async function remindMember(tx: Transaction, request: TeamRequest, userId: string): Promise<void> {
  repeatAlerts(tx, await findAlerts(tx, request.id, [userId]));
}
