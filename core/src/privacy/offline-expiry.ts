import { findAlertDefinition } from '../alert-kinds';
import { NO_POSITION } from '../emergencies/records';
import type { RecordOf, RecordType } from '../records';
import { maskPositions } from '../texts/positions';
import { HOUR_MS } from '../time';

/** A phone that has not synced for this long may be in the wrong hands, out of reach of a wipe. */
export const OFFLINE_EXPIRY_MS = 72 * HOUR_MS;

interface ExpiryContext {
  userId: string;
  openEmergencyIds: ReadonlySet<string>;
}

/** Null removes the record. Phone numbers always stay, since a call may be all that works. */
const RULES: {
  [Type in RecordType]?: (record: RecordOf<Type>, context: ExpiryContext) => RecordOf<Type> | null;
} = {
  emergency: (emergency) => (emergency.closedAt ? null : { ...emergency, ...NO_POSITION }),
  sos(sos, { userId }) {
    if (sos.userId === userId) return sos;
    return sos.resolvedAt ? null : { ...sos, lat: null, lng: null, accuracyM: null };
  },
  safetyTimer: (timer, { userId }) =>
    timer.userId !== userId && timer.endedAt && timer.progress ? null : timer,
  journey(journey, { userId }) {
    if (journey.userIds.includes(userId)) return journey;
    const waypoints = journey.waypoints.map((waypoint) => ({ ...waypoint, lat: null, lng: null }));
    // Its title and waypoints name the route, which an open emergency states anyway.
    return journey.emergency?.isOpen ? { ...journey, waypoints } : null;
  },
  geofenceEvent: (event, { userId }) => (event.userId === userId ? event : null),
  text: (text) => (text.isEmergencyClosed ? null : { ...text, text: maskPositions(text.text) }),
  alert(alert, { openEmergencyIds }) {
    if (alert.emergencyId) return openEmergencyIds.has(alert.emergencyId) ? alert : null;
    return findAlertDefinition(alert.kind)?.locatesColleague?.(alert.details) ? null : alert;
  },
};

export function hasOfflineDataExpired(lastSyncTime: number | null, now: number): boolean {
  return lastSyncTime !== null && now - lastSyncTime >= OFFLINE_EXPIRY_MS;
}

/** What a phone keeps of the record once `hasOfflineDataExpired`. */
export function stripForOffline<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
  context: ExpiryContext,
): RecordOf<Type> | null {
  const rule = RULES[type];
  return rule ? rule(record, context) : record;
}
