import type { Person } from '@safety/core/emergencies/causes';
import type { Viewer } from '@safety/core/viewer';
import { difference, groupBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { prepareStatement } from '../database/connection';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';

export interface TeamMembers {
  teamId: string;
  members: Person[];
}

// For a large team, one pass over the users is ten times faster than a look-up for each row of team_members.
const LIST_MEMBERS = prepareStatement<Person & { teamId: string }>(`
  SELECT id AS "userId", display_name AS name, unnest(team_ids) AS "teamId" FROM users
  WHERE org_id = $1 AND active AND team_ids && $2
  UNION ALL
  SELECT id, display_name, team_id FROM team_departures AS departure,
    LATERAL (SELECT * FROM users WHERE org_id = $1 AND id = departure.user_id LIMIT 1) AS users
  WHERE departure.org_id = $1 AND team_id = ANY($2) AND left_at > $3 AND active AND team_id <> ALL (team_ids)`);

const LIST_FORMER_MEMBER_IDS = prepareStatement<{ id: string }>(`
  SELECT id FROM users
  WHERE org_id = $1 AND NOT team_ids && $2
    AND id = ANY (ARRAY(SELECT user_id FROM team_departures WHERE org_id = $1 AND team_id = ANY($2) AND left_at > $3))`);

const GROUP_USERS_BY_TEAM = prepareStatement<TeamMembers>(`
  SELECT team_id AS "teamId", json_agg(json_build_object('userId', id, 'name', display_name)) AS members
  FROM users, unnest(team_ids) AS team_id
  WHERE org_id = $1 AND id = ANY($2) AND team_id = ANY($3) AND active
  GROUP BY team_id ORDER BY team_id`);

const SAVE_DEPARTURES = prepareStatement(`
  INSERT INTO team_departures (org_id, left_at, team_id, user_id) SELECT $1, $2, * FROM unnest($3::uuid[], $4::uuid[])
  ON CONFLICT (org_id, team_id, user_id) DO UPDATE SET left_at = excluded.left_at`);

export function listMemberIds(teams: TeamMembers[]): string[] {
  return uniq(teams.flatMap(({ members }) => members.map(({ userId }) => userId)));
}

/** Leaves out the teams in which nobody remains. */
export function filterMembers(teams: TeamMembers[], isKept: (userId: string) => boolean): TeamMembers[] {
  return teams
    .map(({ teamId, members }) => ({ teamId, members: members.filter(({ userId }) => isKept(userId)) }))
    .filter(({ members }) => members.length > 0);
}

/** Each team's active members, with those who have left it after the timestamp `since`. */
export async function listTeamMembers(
  tx: ReadTransaction,
  teamIds: string[],
  since: string,
): Promise<TeamMembers[]> {
  const rows = await tx.readSql((connection) => connection.execute(LIST_MEMBERS, [tx.orgId, teamIds, since]));
  const rowsByTeamId = groupBy(rows, ({ teamId }) => teamId);
  return teamIds.map((teamId) => ({
    teamId,
    members: (rowsByTeamId[teamId] ?? []).map(({ userId, name }) => ({ userId, name })),
  }));
}

/** The people who have left one of the teams after the timestamp `since`, and are now in none of them. */
export async function listFormerMemberIds(
  tx: ReadTransaction,
  teamIds: string[],
  since: string,
): Promise<string[]> {
  const users = await tx.readSql((connection) =>
    connection.execute(LIST_FORMER_MEMBER_IDS, [tx.orgId, teamIds, since]),
  );
  return users.map(({ id }) => id);
}

/** The active ones of `userIds`, under each of `teamIds` that they belong to. */
export function groupUsersByTeam(
  tx: ReadTransaction,
  userIds: string[],
  teamIds: string[],
): Promise<TeamMembers[]> {
  return tx.readSql((connection) => connection.execute(GROUP_USERS_BY_TEAM, [tx.orgId, userIds, teamIds]));
}

/** The teams that `viewer` managed until they were deleted, after the timestamp `since`. */
export async function listDeletedTeamIds(
  tx: ReadTransaction,
  { userId }: Viewer,
  since: string,
): Promise<string[]> {
  const teams = await tx.readSql(({ db }) =>
    db
      .selectFrom('deletedTeams')
      .select('id')
      .where('orgId', '=', tx.orgId)
      .where('deletedAt', '>', since)
      .where(sql<boolean>`${userId} = ANY(manager_ids)`)
      // A team can be created again under the same id.
      .where('id', 'not in', db.selectFrom('teams').select('id').where('orgId', '=', tx.orgId))
      .execute(),
  );
  return teams.map(({ id }) => id);
}

export const recordTeamDepartures = observeRecords('user', async (tx, changes) => {
  const departures = changes.flatMap(({ id: userId, previous, current }) =>
    difference(previous?.teamIds ?? [], current?.teamIds ?? []).map((teamId) => ({ teamId, userId })),
  );
  if (departures.length === 0) return;
  const teamIds = departures.map(({ teamId }) => teamId);
  const userIds = departures.map(({ userId }) => userId);
  await tx.writeSql((connection) =>
    connection.execute(SAVE_DEPARTURES, [tx.orgId, tx.timestamp, teamIds, userIds]),
  );
});
