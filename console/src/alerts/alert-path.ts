import type { Alert, AlertKind } from '@safety/core/alerts/records';
import { getEmergencyPath, getIncidentPath } from '../shell/paths';

const INCIDENT_ALERT_KINDS: AlertKind[] = ['nearby_incident', 'report_review'];

/** The page about the alert's subject, or null if the alert says all there is. */
export function getAlertPath({ kind, refId, emergencyId }: Alert): string | null {
  if (emergencyId) return getEmergencyPath(emergencyId);
  return INCIDENT_ALERT_KINDS.includes(kind) ? getIncidentPath(refId) : null;
}
