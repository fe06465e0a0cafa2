import { userInputSchema } from '@safety/core/accounts/commands';
import { parseInput } from '@safety/core/problem';
import { partition, without } from 'es-toolkit';
import { sql } from 'kysely';
import { saveUser } from '../../accounts/users';
import type { Transaction } from '../../engine/writes/transaction';

const teamIdsSchema = userInputSchema.pick({ teamIds: true });

/** Skips an id that names nobody here, so that one removed person cannot hold up the rest of a group. */
export async function saveMemberships(
  tx: Transaction,
  teamId: string,
  memberChanges: Map<string, boolean>,
): Promise<void> {
  const { orgId } = tx;
  await tx.require('team', teamId);
  const users = (await tx.getMany('user', [...memberChanges.keys()])).filter(({ departure }) => !departure);
  const [members, formerMembers] = partition(users, ({ id }) => memberChanges.get(id) === true);
  const changedUsers = [
    ...members
      .filter(({ teamIds }) => !teamIds.includes(teamId))
      .map((user) => ({ ...user, ...parseInput(teamIdsSchema, { teamIds: [...user.teamIds, teamId] }) })),
    ...formerMembers.map((user) => ({ ...user, teamIds: without(user.teamIds, teamId) })),
  ];
  for (const user of changedUsers) await saveUser(tx, user);

  await tx.writeSql(async ({ db }) => {
    await sql`INSERT INTO scim_members (org_id, team_id, user_id)
      SELECT ${orgId}, ${teamId}, unnest(${members.map(({ id }) => id)}::uuid[]) ON CONFLICT DO NOTHING`.execute(
      db,
    );
    await sql`DELETE FROM scim_members WHERE org_id = ${orgId} AND team_id = ${teamId}
      AND user_id = ANY (${formerMembers.map(({ id }) => id)}::uuid[])`.execute(db);
  });
}
