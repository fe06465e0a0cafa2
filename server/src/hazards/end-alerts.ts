import type { Incident } from '@safety/core/incidents/records';
import { uniqBy } from 'es-toolkit';
import { raiseAlert } from '../alerts/raise-alert';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { findAlerts } from '../incidents/alerts';

export function hasEnded({ inForceUntil }: Pick<Incident, 'inForceUntil'>, timestamp: string): boolean {
  return inForceUntil !== null && inForceUntil <= timestamp;
}

async function announceEnd(
  tx: Transaction,
  { id, title, severity }: Incident,
  occurredAt?: string,
): Promise<void> {
  const details = { subject: title, severity };
  for (const { recipientId } of uniqBy(
    await findAlerts(tx, 'nearby_incident', [{ id }]),
    (alert) => alert.recipientId,
  ))
    raiseAlert(tx, { recipientId, kind: 'hazard_ended', refId: id, details, occurredAt });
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
