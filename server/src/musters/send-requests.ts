import type { Person } from '@safety/core/emergencies/causes';
import { musterCommands } from '@safety/core/musters/commands';
import { createRequest, type NewRequest } from '@safety/core/musters/requests';
import { Problem } from '@safety/core/problem';
import { managesAnyTeam, type Viewer } from '@safety/core/viewer';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { raiseAlert } from '../alerts/raise-alert';
import { prepareStatement } from '../database/connection';
import { handleCommand } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { requireMusterPoints } from './assembly-points';
import { createRoster } from './rosters';
import { listFormerMembers, listTeamMembers } from './team-members';

interface TeamMembers {
  teamId: string;
  members: Person[];
}

const GROUP_USERS_BY_TEAM = prepareStatement<TeamMembers>(`
  SELECT team_id AS "teamId", json_agg(json_build_object('userId', id, 'name', display_name)) AS members
  FROM users, unnest(team_ids) AS team_id
  WHERE org_id = $1 AND id = ANY($2) AND team_id = ANY($3) AND active
  GROUP BY team_id ORDER BY team_id`);

async function isRepeatedRequest(tx: Transaction, viewer: Viewer, id: string): Promise<boolean> {
  const existing = await tx.get('request', id);
  if (existing && existing.createdBy !== viewer.userId)
    throw new Problem('forbidden', 'This request was sent by someone else.');
  return existing !== undefined;
}

async function openRequest(
  tx: Transaction,
  viewer: Viewer,
  input: Omit<NewRequest, 'teamIds'>,
  teams: TeamMembers[],
): Promise<void> {
  const teamIds = teams.map(({ teamId }) => teamId);
  const request = createRequest({ ...viewer, id: viewer.userId }, { ...input, teamIds });
  for (const { teamId, members } of teams) await createRoster(tx, request, teamId, members);
  tx.insert('request', request);

  const details = { subject: request.message, requestKind: request.kind, drill: request.drill };
  const recipientIds = uniq(teams.flatMap(({ members }) => members.map(({ userId }) => userId)));
  await tx.stageEach(recipientIds, (recipientId) =>
    raiseAlert(tx, {
      recipientId,
      kind: 'request',
      refId: request.id,
      details,
      occurredAt: request.createdAt,
    }),
  );
}

export const sendRequest = handleCommand(musterCommands.sendRequest, {
  async run(tx, { viewer, params: { id }, body, issuedAt: createdAt }) {
    const { teamId, assemblyPointIds } = body;
    if (!managesAnyTeam(viewer, [teamId])) throw new Problem('forbidden', 'You do not manage this team.');
    if (await isRepeatedRequest(tx, viewer, id)) return;

    const assemblyPoints = await requireMusterPoints(tx, assemblyPointIds, body.unsentAssemblyPoints);
    // Whoever left the team while this was queued is on the sender's board, and may have been marked there.
    const [members, formerMembers] = await Promise.all([
      listTeamMembers(tx, teamId),
      listFormerMembers(tx, teamId, createdAt),
    ]);
    const formerMemberIds = formerMembers.map(({ userId }) => userId);
    await openRequest(tx, viewer, { ...body, id, assemblyPoints, formerMemberIds, createdAt }, [
      { teamId, members: [...members, ...formerMembers] },
    ]);
  },
});

export const sendIncidentCheckIn = handleCommand(musterCommands.sendIncidentCheckIn, {
  async run(tx, { viewer, params, body: { message, userIds }, issuedAt: createdAt }) {
    const { requestId: id } = params;
    if (await isRepeatedRequest(tx, viewer, id)) return;
    // The people are asked even if the incident was removed while this was queued.
    const wasRemoved = createdAt < tx.timestamp && !(await tx.get('incident', params.id));
    const incidentId = wasRemoved ? null : (await tx.requireVisible(viewer, 'incident', params.id)).id;
    // Someone who left the sender's teams while this was queued is skipped, so that the others are asked.
    const teams = await tx.readSql((connection) =>
      connection.execute(GROUP_USERS_BY_TEAM, [tx.orgId, userIds, viewer.managedTeamIds]),
    );
    if (teams.length === 0)
      throw new Problem('forbidden', 'None of these people is in a team that you manage.');
    await openRequest(tx, viewer, { id, kind: 'checkin', message, incidentId, createdAt }, teams);
  },
});

export async function findIncidentIdsWithCheckIn(
  tx: ReadTransaction,
  incidentIds: string[],
): Promise<string[]> {
  const requests = await tx.find('request', (query) =>
    query.where(sql<boolean>`incident_id = ANY(${incidentIds})`),
  );
  return compact(requests.map(({ incidentId }) => incidentId));
}
