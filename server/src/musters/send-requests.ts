import { getSoleTeamId, listAudienceTeamIds } from '@safety/core/musters/audience';
import { musterCommands } from '@safety/core/musters/commands';
import { musterRefusals } from '@safety/core/musters/refusals';
import { createRequest, isInForce, type NewRequest } from '@safety/core/musters/requests';
import { createFieldProblem, Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { intersection, isSubset } from 'es-toolkit';
import type { z } from 'zod';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandCall, type CommandHandler } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { requireMusterPoints } from './assembly-points';
import { getLocatedAt, listAudienceIds } from './audience';
import { createFanOutFinisher, MAX_INLINE_MEMBERS, updateAlerts } from './fan-out';
import { createRosters } from './rosters';
import {
  filterMembers,
  listDeletedTeamIds,
  listFormerMemberIds,
  listMemberIds,
  listTeamMembers,
  type TeamMembers,
} from './team-members';

type SendBody = z.output<typeof musterCommands.sendRequest.body>;

interface SendOptions {
  /** The teams all of whose members are asked. */
  wholeTeamIds: string[];
  /** Whether the people were selected by their positions. */
  isLocated: boolean;
  isClosingQueued?: boolean;
}

export async function openRequest(
  tx: Transaction,
  viewer: Viewer,
  input: Omit<NewRequest, 'teamIds'> & SendOptions,
  teams: TeamMembers[],
): Promise<void> {
  const teamIds = teams.map(({ teamId }) => teamId);
  const request = createRequest({ ...viewer, id: viewer.userId }, { ...input, teamIds });
  const memberIds = listMemberIds(teams);
  // A request that is over when it arrives calls nobody to action. Its closing raises the alerts, as ended ones.
  const isOver = input.isClosingQueued === true || !isInForce(request, tx.now);
  const broadcastTeamIds = !isOver && memberIds.length > MAX_INLINE_MEMBERS ? input.wholeTeamIds : [];
  const locatedAt = input.isLocated ? getLocatedAt(viewer, tx.timestamp) : null;

  await createRosters(tx, request, teams, { createdAt: request.createdAt, locatedAt });
  tx.insert('request', { ...request, broadcastTeamIds });
  if (!isOver) await updateAlerts(tx, request, memberIds);
}

/** An area in which nobody is gets empty rosters, so that its managers still see the request. */
function selectAreaMembers(teams: TeamMembers[], userIds: Set<string>): TeamMembers[] {
  const areaTeams = filterMembers(teams, (userId) => userIds.has(userId));
  return areaTeams.length > 0 ? areaTeams : teams.map(({ teamId }) => ({ teamId, members: [] }));
}

function listWholeTeamIds(selectedTeams: TeamMembers[], wholeTeams: TeamMembers[]): string[] {
  const memberCounts = new Map(wholeTeams.map(({ teamId, members }) => [teamId, members.length]));
  return selectedTeams
    .filter(({ teamId, members }) => members.length === memberCounts.get(teamId))
    .map(({ teamId }) => teamId);
}

async function sendRequest(
  tx: Transaction,
  {
    viewer,
    params: { id },
    body,
    prepared: areaUserIds,
    issuedAt: createdAt,
  }: CommandCall<{ id: string }, SendBody, string[]>,
): Promise<void> {
  const existing = await tx.get('request', id);
  if (existing?.createdBy === viewer.userId) return;
  if (existing) throw new Problem('forbidden', 'This request was sent by someone else.');

  // A team or a member that went while this was queued is on the sender's board, and may have marks there.
  const deletedTeamIds = createdAt < tx.timestamp ? await listDeletedTeamIds(tx, viewer, createdAt) : [];
  const managedTeamIds = [...viewer.managedTeamIds, ...deletedTeamIds];
  const audienceTeamIds = listAudienceTeamIds(body, managedTeamIds);
  if (audienceTeamIds.length === 0 || !isSubset(managedTeamIds, audienceTeamIds))
    throw new Problem('forbidden', musterRefusals.teamNotManaged);
  if (body.expiresAt && body.expiresAt <= createdAt)
    throw createFieldProblem('expiresAt', musterRefusals.pastExpiry);

  const assemblyPoints = await requireMusterPoints(tx, body.assemblyPointIds, body.unsentAssemblyPoints);
  const [wholeTeams, leaverIds] = await Promise.all([
    listTeamMembers(tx, audienceTeamIds, createdAt),
    listFormerMemberIds(tx, audienceTeamIds, createdAt),
  ]);
  const teams = body.area
    ? selectAreaMembers(wholeTeams, new Set([...areaUserIds, ...body.listedUserIds]))
    : wholeTeams;
  const hasDeletedTeam = teams.some(({ teamId }) => deletedTeamIds.includes(teamId));
  await openRequest(
    tx,
    viewer,
    {
      ...body,
      id,
      teamId: getSoleTeamId(body),
      audienceTeamIds,
      assemblyPoints,
      formerMemberIds: leaverIds.length > 0 ? intersection(listMemberIds(teams), leaverIds) : [],
      fallbackManagerId: hasDeletedTeam ? viewer.userId : null,
      wholeTeamIds: listWholeTeamIds(teams, wholeTeams),
      isLocated: body.area !== undefined,
      createdAt,
    },
    teams,
  );
}

export function createSendHandler(engine: Engine): CommandHandler {
  return handleCommand(musterCommands.sendRequest, {
    // Measuring thousands of positions is too slow for the lock.
    async prepare({ viewer, body }) {
      if (!body.area) return [];
      return engine.database.runInOrgScope(viewer.orgId, (connection) =>
        listAudienceIds(connection, viewer, body, engine.clock.getTime()),
      );
    },
    run: sendRequest,
    finish: createFanOutFinisher(engine),
  });
}
