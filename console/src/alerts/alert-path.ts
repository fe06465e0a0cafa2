import { findAlertTarget, type AlertTarget } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import { CASES_PATH, getCasePath } from '@safety/core/cases/console-paths';
import { getEmergencyPath, getIncidentPath, getJourneyPath, TEXTS_PATH } from '../shell/paths';

const PATH_GETTERS: Partial<Record<AlertTarget, (refId: string) => string>> = {
  case: getCasePath,
  ownActions: () => CASES_PATH,
  geofenceEvent: () => '/places',
  places: () => '/places',
  texts: () => TEXTS_PATH,
  incident: getIncidentPath,
  journey: getJourneyPath,
  nearbyIncident: getIncidentPath,
};

/** The page about the alert's subject, or null if the alert says all there is. */
export function getAlertPath({ kind, refId, emergencyId }: Alert): string | null {
  if (emergencyId) return getEmergencyPath(emergencyId);
  return PATH_GETTERS[findAlertTarget(kind) ?? 'alerts']?.(refId) ?? null;
}
