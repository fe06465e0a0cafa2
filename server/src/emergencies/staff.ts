import type { User } from '@safety/core/accounts/records';
import {
  isHiddenKind,
  listOpenCauses,
  type Cause,
  type EmergencyKind,
} from '@safety/core/emergencies/causes';
import type { ContactChannel } from '@safety/core/emergencies/endpoints';
import type { Candidate } from '@safety/core/emergencies/ladder';
import { listScheduleMemberIds } from '@safety/core/rotas/records';
import { MINUTE_MS } from '@safety/core/time';
import { memoize } from 'es-toolkit';
import { getAddress } from '../channels/personal-channel';
import { COVER_CHANNELS, readUsableChannels, type CoverChannel } from '../channels/reachability';
import { formatOpaqueArray, prepareStatement, type Connection } from '../database/connection';
import type { Secrets } from '../engine/secrets/secrets';
import { readDutyRules, SELECT_ASSIGNED_USER_IDS, type DutyRules } from '../rotas/read-rules';
import { findOnDutyId } from '../rotas/shifts';

/** An open app refreshes `lastContactAt` more often than this. */
export const RECENT_CONTACT_MS = 3 * MINUTE_MS;

interface StaffRow extends Pick<
  User,
  'id' | 'displayName' | 'role' | 'offDuty' | 'pushId' | 'phone' | 'email' | 'phoneLostAt' | 'isNumberLost'
> {
  lastContactAt: string | null;
  hasNotifications: boolean | null;
  /** Every phone that receives this person's pushes failed its last ring test. */
  hasFailedPhoneTest: boolean;
  isSignedIn: boolean;
  /** False if every session is restricted, and so shows no alerts in the app. */
  canSync: boolean;
  hasPassword: boolean;
  acceptsTexts: boolean;
  /** Those whose last attempt to this person failed. */
  failedChannels: string[];
  ownCauses: Cause[] | null;
  /** The kinds of the open emergencies in which they are a traveller. */
  travellerKinds: EmergencyKind[];
}

// IS NOT DISTINCT FROM cannot use an index, which keeps the look-ups of sessions on sessions_by_user.
const READ_STAFF = prepareStatement<StaffRow>(`
  SELECT id, display_name AS "displayName", role, off_duty AS "offDuty", push_id AS "pushId", phone, email,
    phone_lost_at AS "phoneLostAt", is_number_lost AS "isNumberLost",
    presence.last_app_contact_at AS "lastContactAt", presence.has_notifications AS "hasNotifications",
    (SELECT true FROM sessions WHERE user_id = users.id AND org_id IS NOT DISTINCT FROM $1 AND NOT is_lost LIMIT 1) IS TRUE AS "isSignedIn",
    (SELECT true FROM sessions WHERE user_id = users.id AND org_id IS NOT DISTINCT FROM $1 AND NOT is_lost AND NOT is_restricted LIMIT 1) IS TRUE AS "canSync",
    (SELECT bool_and((SELECT has_failed_test FROM phone_checks WHERE org_id = $1 AND session_id = sessions.id) IS TRUE)
     FROM sessions WHERE user_id = users.id AND org_id IS NOT DISTINCT FROM $1 AND push_id IS NOT NULL) IS TRUE AS "hasFailedPhoneTest",
    (SELECT password_hash FROM credentials WHERE org_id = $1 AND user_id = users.id) IS NOT NULL AS "hasPassword",
    EXISTS (SELECT FROM channel_settings WHERE org_id = $1 AND inbound_sms_secret_hash IS NOT NULL) AS "acceptsTexts",
    ARRAY(
      SELECT name FROM unnest(${formatOpaqueArray('$4', 'text')}) AS name
      WHERE (SELECT error FROM delivery_results WHERE (org_id, channel, target_id) = ($1, name, users.id)) IS NOT NULL
    ) AS "failedChannels",
    (SELECT causes FROM emergencies
     WHERE subject_id = users.id AND org_id = $1 AND NOT drill AND closed_at IS NULL) AS "ownCauses",
    ARRAY(
      SELECT kind FROM emergencies
      WHERE org_id = $1 AND closed_at IS NULL AND traveller_ids <> '{}' AND users.id = ANY (traveller_ids)
    ) AS "travellerKinds"
  FROM users
  LEFT JOIN LATERAL (SELECT * FROM presence WHERE org_id = $1 AND user_id = users.id LIMIT 1) AS presence ON true
  WHERE users.org_id = $1 AND active AND role <> 'worker' AND (role <> 'manager' OR id IN (
    SELECT unnest(manager_ids || responder_ids || overseer_ids) FROM teams WHERE org_id = $1 AND id = ANY (${formatOpaqueArray('$2')}::uuid[])
    UNION ALL ${SELECT_ASSIGNED_USER_IDS}
    UNION ALL SELECT unnest(${formatOpaqueArray('$3')})))
  ORDER BY display_name, id`);

export interface StaffMember extends Candidate {
  /** Empty if unreachable. */
  channels: ContactChannel[];
}

/** Everyone who can appear on the ladders of some teams, as they are now. */
export interface Staff extends DutyRules {
  usersById: Map<string, StaffMember>;
  respondersAndAdmins: StaffMember[];
  getOnDutyId: (scheduleId: string) => string | undefined;
}

interface StaffQuery {
  orgId: string;
  now: number;
  /** The time whose shifts apply. The default is `now`. */
  dutyTime?: number;
  teamIds: string[];
  /** Those whom a cause names: its requester, and the people in its stored policy. */
  requesterIds: string[];
  hasChannel: (name: string) => boolean;
  secrets: Secrets;
  /** Whoever will see the result. Their own hidden causes are ignored, so that it does not give them away. */
  readerId?: string;
}

/** A channel counts only if the person could notice the message and then acknowledge. */
function listContactChannels(row: StaffRow, usableChannels: CoverChannel[], now: number): ContactChannel[] {
  const canSignIn = row.isSignedIn || row.hasPassword;
  const channels = usableChannels.filter(
    (channel) =>
      getAddress(row, channel === 'voice' ? 'sms' : channel) &&
      (canSignIn || channel === 'voice' || (channel === 'sms' && row.acceptsTexts)) &&
      !row.failedChannels.includes(channel) &&
      (channel !== 'push' || (row.hasNotifications !== false && !row.hasFailedPhoneTest)),
  );
  const isInContact =
    row.canSync && row.lastContactAt !== null && now - Date.parse(row.lastContactAt) <= RECENT_CONTACT_MS;
  return isInContact ? ['app', ...channels] : channels;
}

/** Proof of cover and real routing both start here, in one round trip. */
export async function readStaff(
  connection: Connection,
  { orgId, now, dutyTime = now, teamIds, requesterIds, hasChannel, secrets, readerId }: StaffQuery,
): Promise<Staff> {
  const [dutyRules, rows, usableChannels] = await Promise.all([
    readDutyRules(connection, orgId),
    connection.execute(READ_STAFF, [orgId, teamIds, requesterIds, COVER_CHANNELS]),
    readUsableChannels(connection, orgId, { hasChannel, secrets, now }),
  ]);
  const staffIds = new Set(rows.map(({ id }) => id));
  // Computed on demand, since an alarm concerns few of the organization's rotas.
  const getOnDutyId = memoize((scheduleId: string) => {
    const schedule = dutyRules.schedulesById.get(scheduleId);
    return schedule && findOnDutyId(schedule, dutyTime, staffIds);
  });
  const isOnShift = (userId: string): boolean =>
    [...dutyRules.schedulesById.values()].some(
      (schedule) => listScheduleMemberIds(schedule).includes(userId) && getOnDutyId(schedule.id) === userId,
    );
  const members = rows.map((row): StaffMember => {
    const { id, displayName, role } = row;
    const channels = listContactChannels(row, usableChannels, Math.max(now, dutyTime));
    const ownKinds = listOpenCauses({ causes: row.ownCauses ?? [] }).map(({ kind }) => kind);
    const kinds = [...ownKinds, ...row.travellerKinds].filter(
      (kind) => id !== readerId || !isHiddenKind(kind),
    );
    return {
      id,
      displayName,
      role,
      channels,
      isAvailable: channels.length > 0 && (!row.offDuty || isOnShift(id)) && kinds.length === 0,
      isUnderDuress: kinds.includes('duress'),
    };
  });
  return {
    ...dutyRules,
    getOnDutyId,
    usersById: new Map(members.map((member) => [member.id, member])),
    respondersAndAdmins: members.filter(({ role }) => role !== 'manager'),
  };
}
