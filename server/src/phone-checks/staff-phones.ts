import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import type { StaffPhone } from '@safety/core/phone-checks/endpoints';
import { listRingingFaults } from '@safety/core/phone-checks/ringing-faults';
import { uniqBy } from 'es-toolkit';
import { prepareStatement, type Connection } from '../database/connection';

const READ_STAFF_PHONES = prepareStatement<StaffPhone>(`
  SELECT users.id AS "userId", display_name AS "userName", sessions.id AS "deviceId", device_name AS "deviceName",
    coalesce(problems, '{}') AS problems, test_passed_at AS "testPassedAt", has_failed_test IS TRUE AS "hasFailedTest"
  FROM users
  LEFT JOIN (sessions JOIN phone_checks ON (phone_checks.org_id, session_id) = (sessions.org_id, sessions.id))
    ON (sessions.org_id, sessions.user_id) = (users.org_id, users.id)
  WHERE users.org_id = $1 AND active AND role <> 'worker'
  ORDER BY role <> 'responder', display_name, users.id, sessions.created_at`);

/** Responders first. */
export function readStaffPhones(connection: Connection, orgId: string): Promise<StaffPhone[]> {
  return connection.execute(READ_STAFF_PHONES, [orgId]);
}

/** One gap for each person who has a phone that could miss an emergency. */
export function listPhoneGaps(phones: StaffPhone[]): ReadinessGap[] {
  const faultyPhones = phones.filter((phone) => listRingingFaults(phone).length > 0);
  return uniqBy(faultyPhones, ({ userId }) => userId).map((phone) => ({
    kind: 'phone_may_not_ring',
    id: phone.userId,
    name: phone.userName,
    description: `${phone.userName}’s phone may not ring: ${listRingingFaults(phone).join(', ')}`,
    remedy: { label: 'Contact them', path: `/people/${phone.userId}` },
  }));
}
