import { randomUUID } from 'node:crypto';
import type { Person } from '@safety/core/emergencies/causes';
import type { TeamRequest } from '@safety/core/musters/records';
import { prepareStatement } from '../database/connection';
import type { BatchCache, Transaction } from '../engine/writes/transaction';

interface MembershipKey {
  requestId: string;
  userId: string;
}

const INSERT_MEMBERSHIPS = prepareStatement(`
  INSERT INTO roster_memberships (org_id, request_id, team_id, user_id) SELECT $1, $2, $3, unnest($4::uuid[])`);

const READ_MEMBERSHIPS = prepareStatement<MembershipKey & { teamIds: string[] }>(`
  SELECT requested.*, ARRAY(
    SELECT team_id FROM roster_memberships
    WHERE org_id = $1 AND request_id = requested."requestId" AND user_id = requested."userId"
  ) AS "teamIds"
  FROM unnest($2::uuid[], $3::uuid[]) AS requested("requestId", "userId")`);

/** Team ids by request id and user id, filled by `loadMemberships`. */
const LOADED_MEMBERSHIPS: BatchCache<Map<string, string[]>> = {
  dependsOn: ['roster'],
  load: () => Promise.resolve(new Map()),
};

export async function createRoster(
  tx: Transaction,
  { id: requestId, orgId, createdAt }: TeamRequest,
  teamId: string,
  members: Person[],
): Promise<void> {
  const userIds = members.map(({ userId }) => userId);
  await tx.writeSql((connection) =>
    connection.execute(INSERT_MEMBERSHIPS, [orgId, requestId, teamId, userIds]),
  );
  tx.insert('roster', { id: randomUUID(), orgId, requestId, teamId, members, createdAt });
}

/** Reads the memberships that this batch has not read yet, in one query whatever the rosters' size. */
export async function loadMemberships(
  tx: Transaction,
  keys: MembershipKey[],
): Promise<Map<string, string[]>> {
  const memberships = await tx.getCached(LOADED_MEMBERSHIPS);
  const missingKeys = keys.filter(({ requestId, userId }) => !memberships.has(requestId + userId));
  if (missingKeys.length === 0) return memberships;
  const values = [tx.orgId, missingKeys.map((key) => key.requestId), missingKeys.map((key) => key.userId)];
  const rows = await tx.readSql((connection) => connection.execute(READ_MEMBERSHIPS, values));
  for (const { requestId, userId, teamIds } of rows) memberships.set(requestId + userId, teamIds);
  return memberships;
}

/** The teams on whose rosters the user is; empty if the request did not ask them. */
export async function getRosterTeamIds(tx: Transaction, key: MembershipKey): Promise<string[]> {
  const memberships = await loadMemberships(tx, [key]);
  return memberships.get(key.requestId + key.userId) ?? [];
}

export function listMemberships(tx: Transaction, userIds: string[]): Promise<MembershipKey[]> {
  return tx.readSql(({ db }) =>
    db
      .selectFrom('rosterMemberships')
      .select(['requestId', 'userId'])
      .where('orgId', '=', tx.orgId)
      .where('userId', 'in', userIds)
      .execute(),
  );
}
