import type { Alert } from '@safety/core/alerts/records';
import type { Incident } from '@safety/core/incidents/records';
import { omit, pick } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import type { Transaction } from '../engine/writes/transaction';
import type { AlertPlan } from './plan-alerts';

const COLLEAGUE_DETAILS = ['people', 'peopleCount', 'journeyTitles'];

/** Each recipient has one alert for an incident, so those with one of `earlierAlerts` are skipped. */
export function raiseMissingAlerts(
  tx: Transaction,
  { id: refId, occurredAt }: Incident,
  plan: AlertPlan,
  earlierAlerts: Alert[],
): void {
  const alertedIds = new Set(earlierAlerts.map(({ recipientId }) => recipientId));
  for (const [recipientId, details] of plan) {
    if (!alertedIds.has(recipientId))
      raiseAlert(tx, { recipientId, kind: 'nearby_incident', refId, details, occurredAt });
  }
}

/** A recipient under duress keeps the list of colleagues that they had, so they learn no new position. */
export async function updateAlerts(
  tx: Transaction,
  alerts: Alert[],
  reviseAlert: (alert: Alert) => Alert,
): Promise<void> {
  const recipientIds = alerts.map(({ recipientId }) => recipientId);
  const frozenViews = await tx.getMany('frozenView', recipientIds);
  const coercedIds = new Set(frozenViews.filter(({ frozenAt }) => frozenAt).map(({ id }) => id));
  for (const alert of alerts) {
    const revised = reviseAlert(alert);
    const details = coercedIds.has(alert.recipientId)
      ? { ...omit(revised.details, COLLEAGUE_DETAILS), ...pick(alert.details, COLLEAGUE_DETAILS) }
      : revised.details;
    tx.update('alert', { ...revised, details });
  }
}
