import { getTranslator, LANGUAGES } from '@safety/core/i18n';
import { musterCommands } from '@safety/core/musters/commands';
import type { TeamRequest } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { managesRoster } from '@safety/core/musters/requests';
import { nearbyMessages } from '@safety/core/nearby/messages';
import { Problem } from '@safety/core/problem';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandCall, type CommandHandler } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { addToRosters, findNewcomers } from './add-recipients';
import { getLocatedAt } from './audience';
import { createFanOutFinisher, updateAlerts } from './fan-out';
import { loadRequest } from './load-request';
import { openRequest } from './send-requests';
import { groupUsersByTeam, listMemberIds } from './team-members';

const command = musterCommands.sendIncidentCheckIn;
type CheckInCall = CommandCall<z.output<typeof command.params>, z.output<typeof command.body>>;

async function startCheckIn(
  tx: Transaction,
  { viewer, params, body, issuedAt: createdAt }: CheckInCall,
): Promise<void> {
  // The people are asked even if the incident was removed while this was queued.
  const wasRemoved = createdAt < tx.timestamp && !(await tx.get('incident', params.id));
  const incidentId = wasRemoved ? null : (await tx.requireVisible(viewer, 'incident', params.id)).id;
  // Someone who left the sender's teams while this was queued is skipped, so that the others are asked.
  const teams = await groupUsersByTeam(tx, body.userIds, viewer.managedTeamIds);
  if (teams.length === 0)
    throw new Problem('forbidden', 'None of these people is in a team that you manage.');
  await openRequest(
    tx,
    viewer,
    {
      ...body,
      id: params.requestId,
      kind: 'checkin',
      incidentId,
      createdAt,
      wholeTeamIds: [],
      isLocated: true,
    },
    teams,
  );
}

async function extendCheckIn(
  tx: Transaction,
  request: TeamRequest,
  { viewer, params, body, issuedAt }: CheckInCall,
): Promise<void> {
  // `incidentId` is null if the incident had been removed before the check-in arrived.
  const isSameCheckIn = request.incidentId
    ? request.incidentId === params.id && managesRoster(viewer, request)
    : request.kind === 'checkin' && request.createdBy === viewer.userId;
  if (!isSameCheckIn)
    throw new Problem('forbidden', 'This request is not a check-in of yours about this incident.');

  const newcomers = await findNewcomers(tx, request, body.userIds, viewer.managedTeamIds);
  if (newcomers.length === 0) return;
  if (request.closedAt) throw new Problem('conflict', musterRefusals.closedBeforeAdding);
  const extended = await addToRosters(tx, request, newcomers, {
    createdAt: issuedAt,
    locatedAt: getLocatedAt(viewer, tx.timestamp),
  });
  if (!body.isClosingQueued) await updateAlerts(tx, extended, listMemberIds(newcomers));
}

/**
 * The open check-in that the sender's device would have added to, had it known of it.
 * A check-in with its own wording, or one that its sender has already closed, keeps its own board.
 */
async function findMergeTarget(
  tx: Transaction,
  { viewer, params, body }: CheckInCall,
): Promise<TeamRequest | undefined> {
  const incident = await tx.get('incident', params.id);
  if (!incident || body.isClosingQueued) return undefined;
  const isDefaultMessage = LANGUAGES.some(
    (language) =>
      getTranslator(language)(nearbyMessages.checkInMessage, { title: incident.title }) === body.message,
  );
  const openCheckIns = await tx.find('request', (query) =>
    query.where('incidentId', '=', incident.id).where('closedAt', 'is', null).orderBy('createdAt', 'desc'),
  );
  return openCheckIns.find(
    (request) => managesRoster(viewer, request) && (isDefaultMessage || request.message === body.message),
  );
}

async function sendCheckIn(tx: Transaction, call: CheckInCall): Promise<void> {
  const { requestId } = call.params;
  const existing = await loadRequest(tx, requestId);
  if (existing) return extendCheckIn(tx, existing, call);
  const target = await findMergeTarget(tx, call);
  if (!target) return startCheckIn(tx, call);
  const merged = tx.update('request', { ...target, mergedIds: [...target.mergedIds, requestId] });
  await extendCheckIn(tx, merged, call);
}

export function createIncidentCheckInHandler(engine: Engine): CommandHandler {
  return handleCommand(command, {
    run: sendCheckIn,
    findAnswer: (tx, { params }) => loadRequest(tx, params.requestId),
    finish: createFanOutFinisher(engine),
  });
}

export async function findIncidentIdsWithCheckIn(
  tx: ReadTransaction,
  incidentIds: string[],
): Promise<string[]> {
  const requests = await tx.find('request', (query) =>
    query.where(sql<boolean>`incident_id = ANY(${incidentIds})`),
  );
  return compact(requests.map(({ incidentId }) => incidentId));
}
