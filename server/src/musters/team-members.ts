import type { Person } from '@safety/core/emergencies/causes';
import { difference } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

const LIST_MEMBERS = prepareStatement<Person>(`
  SELECT id AS "userId", display_name AS name FROM users
  WHERE org_id = $1 AND active AND id = ANY (ARRAY(SELECT user_id FROM team_members WHERE org_id = $1 AND team_id = $2))`);

const LIST_FORMER_MEMBERS = prepareStatement<Person>(`
  SELECT id AS "userId", display_name AS name FROM users
  WHERE org_id = $1 AND active AND $2 <> ALL (team_ids)
    AND id = ANY (ARRAY(SELECT user_id FROM team_departures WHERE org_id = $1 AND team_id = $2 AND left_at > $3))`);

const SAVE_DEPARTURES = prepareStatement(`
  INSERT INTO team_departures (org_id, left_at, team_id, user_id) SELECT $1, $2, * FROM unnest($3::uuid[], $4::uuid[])
  ON CONFLICT (org_id, team_id, user_id) DO UPDATE SET left_at = excluded.left_at`);

export function listTeamMembers(tx: Transaction, teamId: string): Promise<Person[]> {
  return tx.readSql((connection) => connection.execute(LIST_MEMBERS, [tx.orgId, teamId]));
}

/** The active people who have left the team after the timestamp `since`. */
export function listFormerMembers(tx: Transaction, teamId: string, since: string): Promise<Person[]> {
  return tx.readSql((connection) => connection.execute(LIST_FORMER_MEMBERS, [tx.orgId, teamId, since]));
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
