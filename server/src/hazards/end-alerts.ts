import { CURRENT_DURATION_MS, hasEnded, isCurrent } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import { toTimestamp } from '@safety/core/time';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { raiseAlert } from '../alerts/raise-alert';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { findAlerts, summarizeIncident } from '../incidents/alerts';

/** By recipient id: the most severe current hazard of `ended`'s source that they were also alerted about. */
async function findOtherWarnings(tx: Transaction, ended: Incident): Promise<Map<string, Incident>> {
  const candidates = await tx.find('incident', (query) =>
    query
      .where('status', '=', 'verified')
      .where(sql<boolean>`source ->> 'name' = ${ended.source?.name ?? null}`)
      .where((where) =>
        where('inForceUntil', '>', tx.timestamp).or(
          'occurredAt',
          '>=',
          toTimestamp(tx.now - CURRENT_DURATION_MS),
        ),
      ),
  );
  const warnings = candidates.filter((incident) => isCurrent(incident, tx.now));
  const alertsByWarningId = groupBy(await findAlerts(tx, 'nearby_incident', warnings), ({ refId }) => refId);
  const warningsByRecipientId = new Map<string, Incident>();
  for (const warning of sortBy(warnings, ['severity'])) {
    for (const { recipientId } of alertsByWarningId[warning.id] ?? [])
      warningsByRecipientId.set(recipientId, warning);
  }
  return warningsByRecipientId;
}

/** A source often ends a warning because a worse one has replaced it, which must not read as an all-clear. */
async function announceEnd(tx: Transaction, incident: Incident, occurredAt?: string): Promise<void> {
  const alerts = await findAlerts(tx, 'nearby_incident', [incident]);
  if (alerts.length === 0) return;
  const otherWarnings = await findOtherWarnings(tx, incident);
  for (const { recipientId } of uniqBy(alerts, (alert) => alert.recipientId)) {
    const otherWarning = otherWarnings.get(recipientId);
    const details = {
      ...summarizeIncident(incident),
      ...(otherWarning && { otherSeverity: otherWarning.severity }),
    };
    raiseAlert(tx, { recipientId, kind: 'hazard_ended', refId: incident.id, details, occurredAt });
  }
}

async function announceResumption(tx: Transaction, { id }: Incident): Promise<void> {
  const endAlerts = await findAlerts(tx, 'hazard_ended', [{ id }]);
  const recipientIds = new Set(endAlerts.map(({ recipientId }) => recipientId));
  for (const alert of endAlerts) tx.remove('alert', alert);
  for (const alert of await findAlerts(tx, 'nearby_incident', [{ id }])) {
    if (recipientIds.has(alert.recipientId))
      tx.update('alert', { ...alert, notifiedAt: tx.timestamp, ackAt: null });
  }
}

/** Whoever was warned hears when the source ends a warning early, and again if it comes back into force. */
export const alertAboutEndedHazards = observeRecords('incident', async (tx, changes) => {
  for (const { previous, current } of changes) {
    if (previous?.status !== 'verified' || current?.status !== 'verified') continue;
    const isEnded = hasEnded(current, tx.timestamp);
    if (isEnded === hasEnded(previous, tx.timestamp)) continue;
    if (isEnded) await announceEnd(tx, previous, current.inForceUntil ?? undefined);
    else await announceResumption(tx, current);
  }
});
