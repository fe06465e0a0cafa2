import { listSupervisorIds } from '@safety/core/accounts/oversight';
import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import type { Answer } from '@safety/core/musters/records';
import { Problem } from '@safety/core/problem';
import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder } from 'kysely';
import { matchSourceRows } from '../emergencies/source-visibility';
import type { DataRules } from '../engine/feature';
import {
  buildOwnerCondition,
  defineErasureStep,
  downloadOwnRecords,
  ERASED_TEXT,
} from '../engine/personal-data';
import { removeTeamFromNotices } from './notices';
import { closeRequest } from './update-request';

function eraseReason<Value extends Answer>(answer: Value): Value {
  return { ...answer, reason: answer.reason && ERASED_TEXT };
}

/** The negation of `isLocatedAfter`, for a viewer under duress. */
function matchLocatedRows(table: 'rosters' | 'responses', { frozenView }: Viewer): RawBuilder<unknown> {
  return frozenView ? sql`(${sql.table(table)}.located_at > ${frozenView.frozenAt}) IS NOT TRUE` : sql`true`;
}

export const musterDataRules: DataRules = {
  visibility: {
    request: ({ userId, teamIds, managedTeamIds }) =>
      sql`requests.team_ids && ${[...teamIds, ...managedTeamIds]}::uuid[] OR ${userId} = ANY(requests.former_member_ids)
        OR requests.fallback_manager_id = ${userId}`,
    roster: (viewer) =>
      sql`(rosters.team_id = ANY(${viewer.managedTeamIds}::uuid[]) OR rosters.fallback_manager_id = ${viewer.userId})
        AND ${matchLocatedRows('rosters', viewer)}`,
    response: (viewer) =>
      sql`(${matchSourceRows(viewer)} OR responses.roster_team_ids && ${viewer.managedTeamIds}::uuid[]
        OR responses.fallback_manager_id = ${viewer.userId})
        AND (responses.user_id = ${viewer.userId} OR ${matchLocatedRows('responses', viewer)})`,
    visitor: ({ userId, managedTeamIds }) =>
      sql`visitors.team_ids && ${managedTeamIds}::uuid[] OR visitors.fallback_manager_id = ${userId}`,
    requestTemplate: ({ role }) => sql`${TEAM_MANAGER_ROLES.includes(role)}`,
  },
  personalData: {
    erasureSteps: [
      defineErasureStep({
        type: 'response',
        buildCondition: buildOwnerCondition,
        erase(tx, responses) {
          for (const response of responses)
            tx.update('response', { ...eraseReason(response), history: response.history.map(eraseReason) });
        },
      }),
    ],
    eraseRows: ({ db }, orgId, userId) =>
      db.deleteFrom('teamDepartures').where('orgId', '=', orgId).where('userId', '=', userId).execute(),
    downloads: { responses: downloadOwnRecords('response') },
  },
  userRemoval: null,
  teamDeletion: {
    // The team's managers would lose the board while people may still be missing.
    async assertAllowed(tx, team) {
      const openMusters = await tx.find('request', (query) =>
        query
          .where(sql<boolean>`${team.id} = ANY(team_ids)`)
          .where('kind', '=', 'muster')
          .where('closedAt', 'is', null)
          .where('createdAt', '>', toTimestamp(tx.now - CACHE_WINDOW_MS)),
      );
      if (openMusters.length > 0)
        throw new Problem('conflict', `${team.name} has a muster running. A manager must close it first.`);
    },
    async apply(tx, team) {
      const { orgId, id, name } = team;
      const fields = { name, managerIds: listSupervisorIds(team), deletedAt: tx.timestamp };
      await removeTeamFromNotices(tx, id);
      // With their last team gone, nobody could close these afterwards.
      const openRequests = await tx.find('request', (query) =>
        query.where('closedAt', 'is', null).where(sql<boolean>`${id} = ANY(team_ids) AND NOT EXISTS (
          SELECT FROM teams WHERE org_id = ${orgId} AND teams.id = ANY(requests.team_ids) AND teams.id <> ${id})`),
      );
      for (const request of openRequests) await closeRequest(tx, request, tx.timestamp);
      await tx.writeSql(({ db }) =>
        db
          .insertInto('deletedTeams')
          .values({ orgId, id, ...fields })
          .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(fields))
          .execute(),
      );
    },
  },
};
