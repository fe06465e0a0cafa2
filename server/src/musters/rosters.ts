import { randomUUID } from 'node:crypto';
import { isStandingNotice, type Roster, type TeamRequest } from '@safety/core/musters/records';
import { formatUnquotedArray, prepareStatement, type Connection } from '../database/connection';
import type { BatchCache, Transaction } from '../engine/writes/transaction';
import type { TeamMembers } from './team-members';

interface MembershipKey {
  requestId: string;
  userId: string;
}

export type RosterTimestamps = Pick<Roster, 'createdAt' | 'locatedAt'>;

interface Membership extends Pick<Roster, 'locatedAt'> {
  /** The teams on whose rosters the user is; empty if the request did not ask them. */
  rosterTeamIds: string[];
}

const INSERT_MEMBERSHIPS = prepareStatement(`
  INSERT INTO roster_memberships (org_id, request_id, team_id, located_at, user_id)
  SELECT $1, $2, $3, $4, id FROM (SELECT DISTINCT unnest($5::uuid[]) AS id ORDER BY 1) AS member`);

const READ_MEMBERSHIPS = prepareStatement<MembershipKey & Membership>(`
  SELECT requested.*, membership.* FROM unnest($2::uuid[], $3::uuid[]) AS requested("requestId", "userId"), LATERAL (
    SELECT coalesce(array_agg(team_id), '{}') AS "rosterTeamIds", min(located_at) AS "locatedAt" FROM roster_memberships
    WHERE org_id = $1 AND request_id = requested."requestId" AND user_id = requested."userId"
  ) AS membership`);

const LIST_UNASKED_IDS = prepareStatement<{ id: string }>(`
  SELECT id FROM unnest($3::uuid[]) AS candidate(id)
  WHERE (SELECT true FROM roster_memberships WHERE org_id = $1 AND request_id = $2 AND user_id = id LIMIT 1) IS NULL`);

const LIST_MEMBERSHIPS = prepareStatement<MembershipKey>(`
  SELECT request_id AS "requestId", user_id AS "userId" FROM roster_memberships
  WHERE org_id = $1 AND user_id = ANY($2) AND request_id = ANY (ARRAY(SELECT id FROM requests WHERE org_id = $1))`);

/** By request id and user id, filled by `loadMemberships`. */
const LOADED_MEMBERSHIPS: BatchCache<Map<string, Membership>> = {
  dependsOn: ['roster'],
  load: () => Promise.resolve(new Map()),
};

export async function createRosters(
  tx: Transaction,
  request: TeamRequest,
  teams: TeamMembers[],
  { createdAt, locatedAt }: RosterTimestamps,
): Promise<void> {
  const { id: requestId, orgId, fallbackManagerId } = request;
  const inserts = teams.map(({ teamId, members }) => ({
    statement: INSERT_MEMBERSHIPS,
    values: [orgId, requestId, teamId, locatedAt, formatUnquotedArray(members.map(({ userId }) => userId))],
  }));
  await tx.writeSql((connection) => connection.executeAll(inserts));
  const sharedFields = {
    orgId,
    requestId,
    fallbackManagerId,
    isStanding: isStandingNotice(request),
    isArchived: false,
    locatedAt,
    createdAt,
  };
  for (const team of teams) tx.insert('roster', { id: randomUUID(), ...sharedFields, ...team });
}

/** Reads the memberships that this batch has not read yet, in one query whatever the rosters' size. */
export async function loadMemberships(
  tx: Transaction,
  keys: MembershipKey[],
): Promise<Map<string, Membership>> {
  const memberships = await tx.getCached(LOADED_MEMBERSHIPS);
  const missingKeys = keys.filter(({ requestId, userId }) => !memberships.has(requestId + userId));
  if (missingKeys.length === 0) return memberships;
  const values = [tx.orgId, missingKeys.map((key) => key.requestId), missingKeys.map((key) => key.userId)];
  const rows = await tx.readSql((connection) => connection.execute(READ_MEMBERSHIPS, values));
  for (const row of rows) memberships.set(row.requestId + row.userId, row);
  return memberships;
}

export async function getMembership(tx: Transaction, key: MembershipKey): Promise<Membership> {
  const memberships = await loadMemberships(tx, [key]);
  return memberships.get(key.requestId + key.userId) ?? { rosterTeamIds: [], locatedAt: null };
}

/** Those of `userIds` who are on none of the request's rosters. */
export async function listUnaskedIds(
  connection: Connection,
  { orgId, id }: TeamRequest,
  userIds: string[],
): Promise<string[]> {
  return (await connection.execute(LIST_UNASKED_IDS, [orgId, id, userIds])).map((user) => user.id);
}

export function listMemberships(tx: Transaction, userIds: string[]): Promise<MembershipKey[]> {
  return tx.readSql((connection) => connection.execute(LIST_MEMBERSHIPS, [tx.orgId, userIds]));
}
