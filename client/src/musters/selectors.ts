import { supervisesTeam } from '@safety/core/accounts/oversight';
import type { Team, User } from '@safety/core/accounts/records';
import type { Alert } from '@safety/core/alerts/records';
import type { Person } from '@safety/core/emergencies/causes';
import { needsOwnAnswer } from '@safety/core/musters/answers';
import { musterCommands } from '@safety/core/musters/commands';
import { hasOpenHelpCall, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { compareNames } from '@safety/core/names';
import { orderBy } from 'es-toolkit';
import type { OutboxEntry } from '../outbox/outbox-entry';

export interface OwnRequest {
  request: TeamRequest;
  response: TeamResponse | undefined;
}

/** The teams that the user manages or oversees, in name order. */
export function selectManagedTeams(teams: readonly Team[], userId: string): Team[] {
  return teams
    .filter((team) => supervisesTeam(userId, team))
    .sort((first, second) => compareNames(first.name, second.name));
}

/** The team's active members, in name order. */
export function selectTeamMembers(users: readonly User[], teamId: string): User[] {
  return users
    .filter(({ active, teamIds }) => active && teamIds.includes(teamId))
    .sort((first, second) => compareNames(first.displayName, second.displayName));
}

/** The ids of the requests whose roster includes the owner of `alerts`. */
export function selectAskedRequestIds(alerts: readonly Alert[]): Set<string> {
  return new Set(alerts.filter(({ kind }) => kind === 'request').map(({ refId }) => refId));
}

/**
 * The requests that still concern the user, unanswered ones first: an open request that they have not
 * answered, an open muster, whose assembly points they may still need, and any with their open call for help.
 */
export function selectOpenRequests(
  userId: string,
  requests: readonly TeamRequest[],
  responses: readonly TeamResponse[],
  alerts: readonly Alert[],
): OwnRequest[] {
  const askedIds = selectAskedRequestIds(alerts);
  const ownResponses = responses.filter((response) => response.userId === userId);
  const ownRequests = requests
    .map((request) => ({ request, response: ownResponses.find(({ requestId }) => requestId === request.id) }))
    .filter(({ request, response }) => {
      if (response && hasOpenHelpCall(response)) return true;
      return (
        askedIds.has(request.id) &&
        !request.closedAt &&
        (needsOwnAnswer(response) || request.kind === 'muster')
      );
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

/** Who a request that is still in the outbox will ask, so that its board works before the server has a roster. */
export function predictRosterMembers(entry: OutboxEntry, users: readonly User[]): Person[] {
  const toPerson = ({ id, displayName }: User): Person => ({ userId: id, name: displayName });
  const { sendRequest, sendIncidentCheckIn } = musterCommands;
  if (entry.command === sendRequest.name)
    return selectTeamMembers(users, sendRequest.body.parse(entry.body).teamId).map(toPerson);
  if (entry.command !== sendIncidentCheckIn.name) return [];
  const userIds = new Set(sendIncidentCheckIn.body.parse(entry.body).userIds);
  return users.filter(({ id }) => userIds.has(id)).map(toPerson);
}
