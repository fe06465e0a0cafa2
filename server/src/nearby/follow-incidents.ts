import type { Alert } from '@safety/core/alerts/records';
import { hasEnded, isCurrent } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import { groupBy, isEqual, omit, pick, uniqBy } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { findAlerts, MIN_URGENT_SEVERITY, summarizeIncident } from '../incidents/alerts';
import { planAlerts, type AlertPlan, type NearbyDetails } from './plan-alerts';
import { raiseMissingAlerts, updateAlerts } from './save-alerts';

const EXTENT_FIELDS = ['lat', 'lng', 'area'] as const;
const ALERTED_FIELDS = [
  ...EXTENT_FIELDS,
  'status',
  'title',
  'severity',
  'occurredAt',
  'inForceUntil',
] as const;

function hasChanged(previous: Incident, incident: Incident, fields: readonly (keyof Incident)[]): boolean {
  return !isEqual(pick(previous, fields), pick(incident, fields));
}

function shouldSoundAgain(previous: Incident, incident: Incident, now: number): boolean {
  const { severity } = incident;
  return severity > previous.severity && severity >= MIN_URGENT_SEVERITY && isCurrent(incident, now);
}

function rewordAlerts(
  tx: Transaction,
  previous: Incident,
  incident: Incident,
  plan: AlertPlan,
  alerts: Alert[],
): Promise<void> {
  const { occurredAt } = incident;
  const hasMoved = hasChanged(previous, incident, EXTENT_FIELDS);
  const renewal = shouldSoundAgain(previous, incident, tx.now) && { notifiedAt: tx.timestamp, ackAt: null };
  const endDetails = hasEnded(incident, tx.timestamp) && { isEnded: true };
  return updateAlerts(tx, alerts, (alert) => {
    const details = plan.get(alert.recipientId);
    if (details) return { ...alert, ...renewal, occurredAt, details: { ...details, ...endDetails } };
    const distances = hasMoved ? { hasMovedAway: true } : omit(alert.details, ['isEnded']);
    return { ...alert, occurredAt, details: { ...distances, ...summarizeIncident(incident), ...endDetails } };
  });
}

/** Alerts the people near a current incident, and keeps the alerts of any verified incident true to it. */
export const followVerifiedIncidents = observeRecords('incident', async (tx, changes) => {
  const verifiedChanges = changes.flatMap(({ id, previous, current: incident }) =>
    incident?.status === 'verified' && (!previous || hasChanged(previous, incident, ALERTED_FIELDS))
      ? [{ id, previous, incident }]
      : [],
  );
  // Importing years of history takes no query.
  const relevantChanges = verifiedChanges.filter(
    ({ previous, incident }) => previous?.status === 'verified' || isCurrent(incident, tx.now),
  );
  // An incident that an undone import removed has the same id when it is imported again.
  const importedChanges = relevantChanges.filter(({ previous, incident }) => !previous && incident.source);
  for (const alert of await findAlerts(tx, 'incident_retracted', importedChanges)) tx.remove('alert', alert);

  const allAlerts = await findAlerts(tx, 'nearby_incident', relevantChanges);
  const alertsByIncidentId = groupBy(allAlerts, ({ refId }) => refId);
  for (const { id, previous, incident } of relevantChanges) {
    const alerts = alertsByIncidentId[id] ?? [];
    if (alerts.length === 0 && !isCurrent(incident, tx.now)) continue;
    const plan = await planAlerts(tx, incident);
    if (previous) await rewordAlerts(tx, previous, incident, plan, alerts);
    if (isCurrent(incident, tx.now)) raiseMissingAlerts(tx, incident, plan, alerts);
  }
});

/** Tells those who were alerted that the incident has been retracted or deleted. */
export const followWithdrawnIncidents = observeRecords('incident', async (tx, changes) => {
  const withdrawals = changes.filter(
    ({ previous, current }) => !current || (previous?.status === 'verified' && current.status !== 'verified'),
  );
  const alerts = await findAlerts(tx, 'nearby_incident', withdrawals);
  const standingAlerts = alerts.filter(({ details }) => !details.isRetracted);
  // Merging two hazards can leave a person with two alerts for one incident.
  for (const alert of uniqBy(standingAlerts, ({ refId, recipientId }) => refId + recipientId)) {
    const details = pick(alert.details as NearbyDetails, ['subject', 'severity']);
    raiseAlert(tx, { ...pick(alert, ['recipientId', 'refId']), kind: 'incident_retracted', details });
  }
  for (const alert of alerts) {
    const details = { ...alert.details, isRetracted: true };
    // An incident that is deleted and then imported again must alert afresh.
    if (!tx.getLoaded('incident', alert.refId)) tx.remove('alert', alert);
    else tx.update('alert', { ...alert, details, ackAt: alert.ackAt ?? tx.timestamp });
  }
});
