import { without } from 'es-toolkit';
import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';
import { endOversightOfTeam } from './oversight';
import { saveUser } from './users';

export const accountDataRules: DataRules = {
  visibility: {
    user: ({ userId, role, managedTeamIds }) =>
      sql`${role === 'admin'} OR users.id = ${userId} OR users.team_ids && ${managedTeamIds}::uuid[]`,
  },
  personalData: {
    erasureSteps: [],
    downloads: {
      devices: ({ db }, { orgId, userId }) =>
        db
          .selectFrom('sessions')
          .select(['id', 'deviceName', 'createdAt', 'renewedAt'])
          .where('orgId', '=', orgId)
          .where('userId', '=', userId)
          .execute(),
      actions: ({ db }, { orgId, userId }) =>
        db
          .selectFrom('receipts')
          .select(['command', 'action', 'recordType', 'recordId', 'outcome', 'issuedAt'])
          .where('orgId', '=', orgId)
          .where('userId', '=', userId)
          .orderBy('seq')
          .execute(),
    },
  },
  userRemoval: {
    async apply(tx, { id: userId }) {
      const teams = await tx.find('team', (query) =>
        query.where(sql<boolean>`${userId} = ANY(manager_ids || responder_ids)`),
      );
      for (const team of teams)
        tx.update('team', {
          ...team,
          managerIds: without(team.managerIds, userId),
          responderIds: without(team.responderIds, userId),
        });
      await tx.writeSql(({ db }) =>
        db.deleteFrom('sessions').where('orgId', '=', tx.orgId).where('userId', '=', userId).execute(),
      );
      // The password stays, so that signing in can explain that the account has no organization.
      await tx.writeSql(({ db }) =>
        db
          .updateTable('credentials')
          .set({ orgId: null, userId: null })
          .where('orgId', '=', tx.orgId)
          .where('userId', '=', userId)
          .execute(),
      );
    },
  },
  teamDeletion: {
    async apply(tx, team) {
      await endOversightOfTeam(tx, team);
      const members = await tx.find('user', (query) =>
        query.where(
          sql<boolean>`id = ANY(ARRAY(SELECT user_id FROM team_members WHERE team_id = ${team.id}))`,
        ),
      );
      for (const member of members)
        await saveUser(tx, { ...member, teamIds: without(member.teamIds, team.id) });
    },
  },
};
