import { findAlertDefinition } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import type { Emergency } from '@safety/core/emergencies/records';
import { orderBy } from 'es-toolkit';

/** An alarm is never unread: its emergency stands for it while that is open. */
export function isUnreadAlert({ ackAt, emergencyId, kind, wording }: Alert): boolean {
  const urgency = (findAlertDefinition(kind) ?? wording)?.urgency;
  return ackAt === null && (emergencyId === null || urgency !== 'emergency');
}

/** The alerts that are not about one of `openEmergencies`, newest first. */
export function listOtherAlerts(alerts: readonly Alert[], openEmergencies: Emergency[]): Alert[] {
  const openIds = new Set<string | null>(openEmergencies.map(({ id }) => id));
  const otherAlerts = alerts.filter(({ emergencyId }) => !openIds.has(emergencyId));
  return orderBy(otherAlerts, ['notifiedAt', ({ kind }) => Number(kind === 'all_clear')], ['desc', 'desc']);
}
