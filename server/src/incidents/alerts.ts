import type { User } from '@safety/core/accounts/records';
import type { AlertKind } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import { canRaiseAlerts } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import { raiseAlert } from '../alerts/raise-alert';
import { observeRecords } from '../engine/writes/handlers';
import type { BatchCache, Transaction } from '../engine/writes/transaction';

const MIN_ALERTED_SEVERITY = 4;

const ACTIVE_MANAGERS: BatchCache<User[]> = {
  dependsOn: ['user'],
  load: (tx) => tx.find('user', (query) => query.where('role', '=', 'manager').where('active', '=', true)),
};

async function findAlerts(tx: Transaction, kind: AlertKind, incidents: { id: string }[]): Promise<Alert[]> {
  if (incidents.length === 0) return [];
  const incidentIds = incidents.map(({ id }) => id);
  return tx.find('alert', (query) => query.where('refId', 'in', incidentIds).where('kind', '=', kind));
}

function needsUrgentReview(incident: Incident | undefined): boolean {
  return incident?.status === 'submitted' && incident.severity >= MIN_ALERTED_SEVERITY;
}

export const alertAboutSevereReports = observeRecords('incident', async (tx, changes) => {
  for (const { previous, current } of changes) {
    if (!current || !needsUrgentReview(current) || needsUrgentReview(previous)) continue;
    // A hazard feed can raise a severity later. For a field report, only its reviewer can.
    const isUnseen = !previous || current.source !== null;
    if (!isUnseen || !canRaiseAlerts(current, tx.now)) continue;
    const details = { subject: current.title, severity: current.severity };
    for (const { id: recipientId } of await tx.getCached(ACTIVE_MANAGERS)) {
      if (recipientId !== current.reporterId)
        raiseAlert(tx, { recipientId, kind: 'report_review', refId: current.id, details });
    }
  }
});

/** Once a report is decided or deleted, no manager needs to act on its alert. */
export const closeReviewAlerts = observeRecords('incident', async (tx, changes) => {
  const closedReports = changes.filter(
    ({ previous, current }) => previous?.status === 'submitted' && current?.status !== 'submitted',
  );
  for (const alert of await findAlerts(tx, 'report_review', closedReports))
    tx.update('alert', { ...alert, ackAt: alert.ackAt ?? tx.timestamp });
});

export const alertAboutRetractions = observeRecords('incident', async (tx, changes) => {
  const retractions = changes.filter(
    ({ previous, current }) => previous?.status === 'verified' && current?.status === 'retracted',
  );
  for (const { recipientId, refId } of await findAlerts(tx, 'nearby_incident', retractions)) {
    const { title, severity } = await tx.require('incident', refId);
    raiseAlert(tx, { recipientId, kind: 'incident_retracted', refId, details: { subject: title, severity } });
  }
});
