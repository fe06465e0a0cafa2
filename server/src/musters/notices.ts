import type { User } from '@safety/core/accounts/records';
import type { Point } from '@safety/core/geography/position';
import { getAreaMarginKm } from '@safety/core/musters/audience';
import type { TeamRequest } from '@safety/core/musters/records';
import { isInForce } from '@safety/core/musters/requests';
import { difference } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { Engine } from '../engine/engine';
import { handleDeadlines, observeRecords } from '../engine/writes/handlers';
import { addReaders } from './add-recipients';
import { filterByArea } from './audience';
import { listUnaskedIds } from './rosters';
import { closeRequest } from './update-request';

type Member = Pick<User, 'id' | 'teamIds'>;

const READ_STANDING_NOTICES = prepareStatement<TeamRequest>(`
  SELECT ${getSelectList('request')} FROM requests WHERE org_id = $1 AND kind = 'notice' AND closed_at IS NULL`);

function listAudienceMemberIds({ audienceTeamIds }: TeamRequest, people: Member[]): string[] {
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

  for (const notice of await tx.findPrepared('request', READ_STANDING_NOTICES)) {
    const { area, includeUnknown } = notice;
    const userIds = listAudienceMemberIds(notice, joiners);
    if (userIds.length === 0 || !isInForce(notice, tx.now)) continue;
    const readerIds = area
      ? await tx.readSql((connection) =>
          filterByArea(connection, tx, { area, includeUnknown }, { userIds, now: tx.now }),
        )
      : userIds;
    await addReaders(tx, notice, readerIds);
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
    const insiderIds = listAudienceMemberIds(
      notice,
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
        if (isInForce(current, tx.now)) await addReaders(tx, current, newcomerIds);
      },
    });
  }
}
