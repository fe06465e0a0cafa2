import type { AlertKind } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import { canRaiseAlerts } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { sql } from 'kysely';
import { raiseAlert } from '../alerts/raise-alert';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { ACTIVE_REVIEWERS } from './reviewers';

export const MIN_URGENT_SEVERITY = 4;
/** A warning without a position may be anywhere, and feeds carry many. */
const MIN_URGENT_UNPLACED_SEVERITY = 5;

export async function findAlerts(
  tx: Transaction,
  kind: AlertKind,
  incidents: { id: string }[],
): Promise<Alert[]> {
  if (incidents.length === 0) return [];
  const incidentIds = incidents.map(({ id }) => id);
  return tx.find('alert', (query) =>
    query.where(sql<boolean>`ref_id = ANY(${incidentIds})`).where('kind', '=', kind),
  );
}

export function summarizeIncident({ title, severity }: Incident): { subject: string; severity: number } {
  return { subject: title, severity };
}

function needsUrgentReview(incident: Incident | undefined): boolean {
  if (incident?.status !== 'submitted') return false;
  return incident.severity >= (isUnplaced(incident) ? MIN_URGENT_UNPLACED_SEVERITY : MIN_URGENT_SEVERITY);
}

export const alertAboutSevereReports = observeRecords('incident', async (tx, changes) => {
  for (const { id: refId, previous, current } of changes) {
    if (!current || !needsUrgentReview(current) || needsUrgentReview(previous)) continue;
    // A hazard feed can raise a severity later. After a correction, a manager is reviewing it already.
    const isCorrection = previous && previous.versions.length < current.versions.length;
    if (isCorrection || !canRaiseAlerts(current, tx.now)) continue;
    const details = summarizeIncident(current);
    const occurredAt = previous ? tx.timestamp : current.reportedAt;
    for (const { id: recipientId } of await tx.getCached(ACTIVE_REVIEWERS)) {
      if (recipientId !== current.reporterId)
        raiseAlert(tx, { recipientId, kind: 'report_review', refId, details, occurredAt });
    }
  }
});

/** A review alert is reworded with its report, acknowledged by a decision, and deleted with the report. */
export const followReviewedReports = observeRecords('incident', async (tx, changes) => {
  const reviewedReports = changes.filter(
    ({ previous, current }) => previous?.status === 'submitted' || !current,
  );
  for (const alert of await findAlerts(tx, 'report_review', reviewedReports)) {
    const report = tx.getLoaded('incident', alert.refId);
    if (report) {
      const ackAt = alert.ackAt ?? (report.status === 'submitted' ? null : tx.timestamp);
      tx.update('alert', { ...alert, details: summarizeIncident(report), ackAt });
    } else {
      tx.remove('alert', alert);
    }
  }
});

export const alertAboutRejections = observeRecords('incident', async (tx, changes) => {
  for (const { id: refId, previous, current } of changes) {
    if (previous?.status !== 'submitted' || current?.status !== 'rejected') continue;
    const { reporterId: recipientId, title: subject, decisions } = current;
    if (recipientId && recipientId !== decisions[0]?.author.userId)
      raiseAlert(tx, { recipientId, kind: 'report_rejected', refId, details: { subject } });
  }
  // The alert outlives its report, because the audit log needs it to hide who acknowledged it.
  const deletedReports = changes.filter(
    ({ previous, current }) => previous?.status === 'rejected' && !current,
  );
  for (const alert of await findAlerts(tx, 'report_rejected', deletedReports))
    tx.update('alert', { ...alert, details: {}, ackAt: alert.ackAt ?? tx.timestamp });
});
