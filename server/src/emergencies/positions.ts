import { randomUUID } from 'node:crypto';
import {
  getReportedPosition,
  MAX_FRESH_FIX_AGE_MS,
  type PositionReport,
} from '@safety/core/emergencies/position-report';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Position } from '@safety/core/geography/position';
import { isNotNil } from 'es-toolkit';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import type { Tables } from '../database/tables';
import type { Engine } from '../engine/engine';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { findLocality } from '../geography/geography';
import type { PresenceUpdate } from '../presence/write-presence';
import { findOpenEmergencies } from './open-emergencies';

/** What a person's phone has reported, each part with its own time. */
export interface PhoneState {
  position?: Position | null;
  batteryLevel?: number | null;
  batteryAt?: string | null;
}

const READ_PRESENCE = prepareStatement<
  Pick<
    Tables['presence'],
    'userId' | 'lat' | 'lng' | 'accuracyM' | 'positionAt' | 'batteryLevel' | 'batteryAt'
  >
>(`
  SELECT user_id AS "userId", lat, lng, accuracy_m AS "accuracyM", position_at AS "positionAt",
    battery_level AS "batteryLevel", battery_at AS "batteryAt"
  FROM presence WHERE org_id = $1 AND user_id = ANY (${formatOpaqueArray('$2')}::uuid[])
  UNION ALL
  SELECT newest.* FROM unnest(${formatOpaqueArray('$2')}::uuid[]) AS subject(id), LATERAL (
    SELECT journey_id, lat, lng, accuracy_m, at, battery_level, at FROM journey_points
    WHERE journey_id = subject.id AND org_id = $1 ORDER BY minute DESC, at DESC LIMIT 1) AS newest`);

/** By subject id: a user's presence, or the newest point of a journey's trail. */
export async function readLastKnownStates(
  tx: ReadTransaction,
  subjectIds: string[],
): Promise<Map<string, PhoneState>> {
  const rows = await tx.readSql((connection) => connection.execute(READ_PRESENCE, [tx.orgId, subjectIds]));
  return new Map(
    rows.map(({ userId, lat, lng, accuracyM, positionAt: at, batteryLevel, batteryAt }) => {
      const position = lat !== null && lng !== null && at ? { lat, lng, accuracyM, at, stale: true } : null;
      return [userId, { position, batteryLevel, batteryAt }];
    }),
  );
}

export function toPhoneState(report: PositionReport, issuedAt: string): PhoneState {
  return {
    position: getReportedPosition(report, issuedAt),
    batteryLevel: report.batteryLevel,
    batteryAt: issuedAt,
  };
}

function isNewer(added: Position, current: Position): boolean {
  // Where the times cannot decide, a live fix beats a last known position.
  const isUndecided = added.at === current.at || added.isUndated === true || current.isUndated === true;
  return isUndecided && added.stale !== current.stale ? current.stale : added.at >= current.at;
}

/** The newest position wins, whatever the order of arrival. The other one joins the trail. */
function addPosition(tx: Transaction, emergency: Emergency, added: Position): Emergency {
  const current = emergency.position;
  const [position, older] = !current || isNewer(added, current) ? [added, current] : [current, added];
  // A phone reports one fix both to its emergency and as its presence.
  const isSamePoint = (other: Position): boolean => older?.lat === other.lat && older.lng === other.lng;
  const joinsTrail = older && ![position, ...emergency.trail].some(isSamePoint);
  if (joinsTrail)
    tx.insert('trailPoint', { id: randomUUID(), orgId: tx.orgId, emergencyId: emergency.id, ...older });
  if (position === current) return emergency;
  return {
    ...emergency,
    position,
    locality: findLocality(position),
    trail: joinsTrail ? [older] : emergency.trail,
    wasPositionShared: true,
  };
}

/** The caller must write the emergency that this returns. */
export function addPhoneState(
  tx: Transaction,
  emergency: Emergency,
  { position, batteryLevel, batteryAt }: PhoneState = {},
): Emergency {
  const located = position ? addPosition(tx, emergency, position) : emergency;
  const hasNewerLevel = isNotNil(batteryLevel) && batteryAt && batteryAt >= (emergency.batteryAt ?? '');
  return hasNewerLevel ? { ...located, batteryLevel, batteryAt } : located;
}

/** Like `addPhoneState`, for what presence holds, which the emergency has usually been given already. */
export function addLastKnownState(
  tx: Transaction,
  emergency: Emergency,
  { position, batteryLevel, batteryAt }: PhoneState = {},
): Emergency {
  const isUnseen = (at: string | null | undefined, seenAt: string | null | undefined): boolean =>
    (at ?? '') > (seenAt ?? '');
  return addPhoneState(tx, emergency, {
    position: isUnseen(position?.at, emergency.position?.at) ? position : null,
    batteryLevel: isUnseen(batteryAt, emergency.batteryAt) ? batteryLevel : null,
    batteryAt,
  });
}

/** Whichever route it came by, what a phone reports reaches its owner's open emergency. */
export async function reportPhoneState(tx: Transaction, userId: string, state: PhoneState): Promise<void> {
  for (const emergency of await findOpenEmergencies(tx, [userId]))
    tx.update('emergency', addPhoneState(tx, emergency, state));
}

export function followPresence(
  { writer }: Engine,
  orgId: string,
  { userId, location, batteryLevel }: PresenceUpdate,
): Promise<void> {
  return writer.runTask(orgId, 'safety', {
    run(tx) {
      const position = location && {
        ...location,
        stale: tx.now - Date.parse(location.at) > MAX_FRESH_FIX_AGE_MS,
      };
      return reportPhoneState(tx, userId, { position, batteryLevel, batteryAt: tx.timestamp });
    },
  });
}
