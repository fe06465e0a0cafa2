import type { TeamRequest } from '@safety/core/musters/records';
import { union } from 'es-toolkit';
import type { Transaction } from '../engine/writes/transaction';
import { updateAlerts } from './fan-out';
import { createRosters, listUnaskedIds, type RosterTimestamps } from './rosters';
import { groupUsersByTeam, listMemberIds, type TeamMembers } from './team-members';

/** The active ones of `userIds` whom `request` has not asked, under each of `teamIds` that they belong to. */
export async function findNewcomers(
  tx: Transaction,
  request: TeamRequest,
  userIds: string[],
  teamIds: string[],
): Promise<TeamMembers[]> {
  const unaskedIds = await tx.readSql((connection) => listUnaskedIds(connection, request, userIds));
  return unaskedIds.length > 0 ? groupUsersByTeam(tx, unaskedIds, teamIds) : [];
}

/** Returns the request with the teams of `newcomers`. It does not alert them. */
export async function addToRosters(
  tx: Transaction,
  request: TeamRequest,
  newcomers: TeamMembers[],
  timestamps: RosterTimestamps,
): Promise<TeamRequest> {
  await createRosters(tx, request, newcomers, timestamps);
  const teamIds = union(
    request.teamIds,
    newcomers.map(({ teamId }) => teamId),
  );
  return tx.update('request', { ...request, teamIds });
}

/** Gives a request to those of `userIds` who are in its teams and do not have it yet. */
export async function addRecipients(tx: Transaction, request: TeamRequest, userIds: string[]): Promise<void> {
  const newcomers = await findNewcomers(tx, request, userIds, request.audienceTeamIds);
  if (newcomers.length === 0) return;
  const timestamps = { createdAt: tx.timestamp, locatedAt: request.area ? tx.timestamp : null };
  await updateAlerts(tx, await addToRosters(tx, request, newcomers, timestamps), listMemberIds(newcomers));
}
