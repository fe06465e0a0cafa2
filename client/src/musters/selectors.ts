import type { User } from '@safety/core/accounts/records';
import type { Alert } from '@safety/core/alerts/records';
import type { Person } from '@safety/core/emergencies/causes';
import { needsOwnAnswer } from '@safety/core/musters/answers';
import { listAudienceTeamIds } from '@safety/core/musters/audience';
import { musterCommands } from '@safety/core/musters/commands';
import { hasOpenHelpCall, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { isInForce } from '@safety/core/musters/requests';
import { intersection, orderBy } from 'es-toolkit';
import type { OutboxEntry } from '../outbox/outbox-entry';

type Recipient = Pick<User, 'id' | 'teamIds'>;

export interface RequestRecords {
  requests: readonly TeamRequest[];
  responses: readonly TeamResponse[];
  alerts: readonly Alert[];
}

export interface OwnRequest {
  request: TeamRequest;
  response: TeamResponse | undefined;
}

/** The requests that call on `user`, who owns `alerts`. A large send reaches the phone before its alert does. */
function selectAskingRequests(
  user: Recipient,
  requests: readonly TeamRequest[],
  alerts: readonly Alert[],
): TeamRequest[] {
  const alertedIds = new Set(alerts.filter(({ kind }) => kind === 'request').map(({ refId }) => refId));
  return requests.filter(
    ({ id, closedAt, broadcastTeamIds }) =>
      !closedAt && (alertedIds.has(id) || intersection(broadcastTeamIds, user.teamIds).length > 0),
  );
}

function withOwnResponse(request: TeamRequest, ownResponses: readonly TeamResponse[]): OwnRequest {
  return { request, response: ownResponses.find(({ requestId }) => requestId === request.id) };
}

/**
 * The roll calls that still concern the user, unanswered ones first: an open one that they have not
 * answered, an open muster, whose assembly points they may still need, and any with their open call for help.
 */
export function selectOpenRequests(
  user: Recipient,
  { requests, responses, alerts }: RequestRecords,
): OwnRequest[] {
  const askingRequests = selectAskingRequests(user, requests, alerts);
  const ownResponses = responses.filter(({ userId }) => userId === user.id);
  const ownRequests = requests
    .filter(({ kind }) => kind !== 'notice')
    .map((request) => withOwnResponse(request, ownResponses))
    .filter(({ request, response }) => {
      if (response && hasOpenHelpCall(response)) return true;
      return askingRequests.includes(request) && (needsOwnAnswer(response) || request.kind === 'muster');
    });
  return orderBy(
    ownRequests,
    [
      ({ response }) => response?.answer === 'ok' && !needsOwnAnswer(response),
      ({ request }) => request.createdAt,
    ],
    ['asc', 'desc'],
  );
}

/** The user's notices that are in force at `now`: unread ones first, then urgent ones, then the newest. */
export function selectOwnNotices(
  user: Recipient,
  { requests, responses, alerts }: RequestRecords,
  now: number,
): OwnRequest[] {
  const ownResponses = responses.filter(({ userId }) => userId === user.id);
  const notices = selectAskingRequests(user, requests, alerts)
    .filter((request) => request.kind === 'notice' && isInForce(request, now))
    .map((notice) => withOwnResponse(notice, ownResponses));
  return orderBy(
    notices,
    [({ response }) => !response, ({ request }) => request.urgent, ({ request }) => request.createdAt],
    ['desc'],
  );
}

/** The active members of `teamIds`. */
export function selectAudienceMembers(users: readonly User[], teamIds: string[]): User[] {
  const teamIdSet = new Set(teamIds);
  return users.filter((user) => user.active && user.teamIds.some((teamId) => teamIdSet.has(teamId)));
}

function selectUsers(users: readonly User[], userIds: string[]): User[] {
  const userIdSet = new Set(userIds);
  return users.filter(({ id }) => userIdSet.has(id));
}

function selectQueuedRecipients({ command, body }: OutboxEntry, users: readonly User[]): User[] {
  const { sendRequest, sendIncidentCheckIn } = musterCommands;
  if (command === sendIncidentCheckIn.name)
    return selectUsers(users, sendIncidentCheckIn.body.parse(body).userIds);
  if (command !== sendRequest.name) return [];
  const input = sendRequest.body.parse(body);
  return input.area
    ? selectUsers(users, input.listedUserIds)
    : selectAudienceMembers(users, listAudienceTeamIds(input, []));
}

/** Who a write that is still in the outbox will ask, so that its board works before the server has a roster. */
export function predictRosterMembers(entry: OutboxEntry, users: readonly User[]): Person[] {
  return selectQueuedRecipients(entry, users).map(({ id, displayName }) => ({
    userId: id,
    name: displayName,
  }));
}
