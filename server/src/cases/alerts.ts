import type { Alert } from '@safety/core/alerts/records';
import { CASE_ALERT_KINDS, type CaseAlertKind } from '@safety/core/cases/alert-kinds';
import { defaultAlertComposer } from '../alerts/alert-composer';
import { raiseAlert, type NewAlert } from '../alerts/raise-alert';
import type { MessageComposer } from '../channels/message-composer';
import { isFrozen } from '../emergencies/duress';
import type { Transaction } from '../engine/writes/transaction';
import { canSignIn } from '../accounts/report-handlers';

type AlertKey = Pick<NewAlert<CaseAlertKind>, 'recipientId' | 'kind' | 'refId'>;

async function findAlert(
  tx: Transaction,
  { recipientId, kind, refId }: AlertKey,
): Promise<Alert | undefined> {
  const [alert] = await tx.find('alert', (query) =>
    query.where('refId', '=', refId).where('kind', '=', kind).where('recipientId', '=', recipientId),
  );
  return alert;
}

/** A recipient has one alert of a kind per case or action, which sounds again. Nobody under duress is alerted. */
export async function sendCaseAlert<Kind extends CaseAlertKind>(
  tx: Transaction,
  alert: NewAlert<Kind>,
): Promise<void> {
  const { recipientId, details, occurredAt = tx.timestamp } = alert;
  if (!canSignIn(await tx.get('user', recipientId)) || (await isFrozen(tx, recipientId))) return;
  const existing = await findAlert(tx, alert);
  if (existing)
    tx.update('alert', { ...existing, details, occurredAt, notifiedAt: tx.timestamp, ackAt: null });
  else raiseAlert(tx, { ...alert, occurredAt });
}

/** Marks an alert as read, because it no longer calls for anything. */
export async function withdrawCaseAlert(tx: Transaction, key: AlertKey): Promise<void> {
  const alert = await findAlert(tx, key);
  if (alert) tx.update('alert', { ...alert, ackAt: alert.ackAt ?? tx.timestamp });
}

/** An email says no more than a lock screen, and no attempt appears among the results that admins see. */
export const caseAlertComposer: MessageComposer = {
  kinds: CASE_ALERT_KINDS,
  async compose(context, alertIds) {
    const message = await defaultAlertComposer.compose(context, alertIds);
    return message && { ...message, title: message.push.text, text: message.push.text, isDiscreet: true };
  },
};
