import type { User } from '@safety/core/accounts/records';
import type { Point } from '@safety/core/geography/position';
import { getAreaMarginKm } from '@safety/core/musters/audience';
import type { TeamRequest } from '@safety/core/musters/records';
import { isInForce } from '@safety/core/musters/requests';
import { difference, union, without } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { Engine } from '../engine/engine';
import { handleDeadlines, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { addRecipients } from './add-recipients';
import { filterByArea } from './audience';
import { listUnaskedIds } from './rosters';
import { closeRequest } from './update-request';

type Member = Pick<User, 'id' | 'teamIds'>;

const READ_STANDING_NOTICES = prepareStatement<TeamRequest>(`
  SELECT ${getSelectList('request')} FROM requests WHERE org_id = $1 AND kind = 'notice' AND closed_at IS NULL`);

const READ_BROADCASTS = prepareStatement<TeamRequest>(`
  SELECT ${getSelectList('request')} FROM request_fan_outs JOIN requests USING (org_id, id)
  WHERE org_id = $1 AND broadcast_team_ids <> '{}' AND closed_at IS NULL`);

function listIdsInTeams(audienceTeamIds: string[], people: Member[]): string[] {
  const audienceIds = new Set(audienceTeamIds);
  return people
    .filter(({ teamIds }) => teamIds.some((teamId) => audienceIds.has(teamId)))
    .map(({ id }) => id);
}

export const expireNotices = handleDeadlines('request', {
  async run(tx, notices) {
    for (const notice of notices) await closeRequest(tx, notice, notice.expiresAt ?? tx.timestamp);
  },
});

/** An area's notice from someone who oversees all teams also covers the teams that are created later. */
export const addNewTeamsToNotices = observeRecords('team', async (tx, changes) => {
  const teamIds = changes.filter(({ previous }) => !previous).map(({ id }) => id);
  if (teamIds.length === 0) return;
  for (const notice of await tx.findPrepared('request', READ_STANDING_NOTICES)) {
    if (notice.area && (await tx.get('user', notice.createdBy))?.oversees === 'all')
      tx.update('request', { ...notice, audienceTeamIds: union(notice.audienceTeamIds, teamIds) });
  }
});

/** Keeps a notice in force for its other teams, whose managers can then withdraw it. */
export async function removeTeamFromNotices(tx: Transaction, teamId: string): Promise<void> {
  for (const notice of await tx.findPrepared('request', READ_STANDING_NOTICES)) {
    const audienceTeamIds = without(notice.audienceTeamIds, teamId);
    if (audienceTeamIds.length === 0) continue;
    const teamIds = without(notice.teamIds, teamId);
    tx.update('request', {
      ...notice,
      audienceTeamIds,
      teamIds: teamIds.length > 0 ? teamIds : audienceTeamIds,
    });
  }
}

/** Gives the notices in force to whoever joins a team, or whose account is activated again. */
export const briefNewMembers = observeRecords('user', async (tx, changes) => {
  const joiners = changes.flatMap(({ id, previous, current }) => {
    const teamIds = difference(
      current?.active ? current.teamIds : [],
      previous?.active ? previous.teamIds : [],
    );
    return teamIds.length > 0 ? { id, teamIds } : [];
  });
  if (joiners.length === 0) return;

  // Their phones show any request that is still being broadcast to the team, so it must ask them too.
  for (const request of await tx.findPrepared('request', READ_BROADCASTS))
    await addRecipients(tx, request, listIdsInTeams(request.broadcastTeamIds, joiners));

  for (const notice of await tx.findPrepared('request', READ_STANDING_NOTICES)) {
    const { area, includeUnknown } = notice;
    const userIds = listIdsInTeams(notice.audienceTeamIds, joiners);
    if (userIds.length === 0 || !isInForce(notice, tx.now)) continue;
    const readerIds = area
      ? await tx.readSql((connection) =>
          filterByArea(connection, tx, { area, includeUnknown }, { userIds, now: tx.now }),
        )
      : userIds;
    await addRecipients(tx, notice, readerIds);
  }
});

/** Gives the notices in force to those of `people` who are now in their areas. It takes the lock only for a newcomer. */
export async function briefArrivals(
  engine: Engine,
  orgId: string,
  people: (Member & Point)[],
): Promise<void> {
  const { database, writer } = engine;
  const notices = await database.runInOrgScope(orgId, (connection) =>
    connection.execute(READ_STANDING_NOTICES, [orgId]),
  );
  for (const notice of notices) {
    const { area } = notice;
    const insiderIds = listIdsInTeams(
      notice.audienceTeamIds,
      people.filter((person) => area && getAreaMarginKm(area, person) <= 0),
    );
    if (insiderIds.length === 0) continue;
    const newcomerIds = await database.runInOrgScope(orgId, (connection) =>
      listUnaskedIds(connection, notice, insiderIds),
    );
    if (newcomerIds.length === 0) continue;
    await writer.runTask(orgId, 'routine', {
      async run(tx) {
        const current = await tx.require('request', notice.id);
        if (isInForce(current, tx.now)) await addRecipients(tx, current, newcomerIds);
      },
    });
  }
}
