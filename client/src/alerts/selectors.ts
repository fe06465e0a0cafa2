import type { Alert } from '@safety/core/alerts/records';
import type { Emergency } from '@safety/core/emergencies/records';
import { orderBy } from 'es-toolkit';

/** An emergency's own alerts are never unread: the emergency stands for them while it is open. */
export function isUnreadAlert({ ackAt, emergencyId, kind }: Alert): boolean {
  return ackAt === null && (emergencyId === null || kind === 'all_clear');
}

/** The alerts that are not about one of `openEmergencies`, newest first. */
export function listOtherAlerts(alerts: readonly Alert[], openEmergencies: Emergency[]): Alert[] {
  const openIds = new Set<string | null>(openEmergencies.map(({ id }) => id));
  const otherAlerts = alerts.filter(({ emergencyId }) => !openIds.has(emergencyId));
  return orderBy(otherAlerts, ['notifiedAt', ({ kind }) => Number(kind === 'all_clear')], ['desc', 'desc']);
}
