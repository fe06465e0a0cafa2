import type { RollCallRecords } from '@safety/core/archive/endpoints';
import {
  findOutrankingAlarm,
  listPersonAlarms,
  listSourceAlarms,
  type PersonAlarm,
} from '@safety/core/musters/alarms';
import { buildBoard, listBoardMembers, type Board, type BoardMember } from '@safety/core/musters/board';
import { buildReadership, type Readership } from '@safety/core/musters/readership';
import type { Roster, TeamRequest, TeamResponse } from '@safety/core/musters/records';
import { managesRoster } from '@safety/core/musters/requests';
import type { Viewer } from '@safety/core/viewer';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRecords, useThrottledRecords, useUser } from '../react/record-hooks';
import { useSession } from '../react/session-hooks';
import { predictRosterMembers, selectManagedTeams } from './selectors';

function usePersonAlarms(responses: readonly TeamResponse[]): PersonAlarm[] {
  const emergencies = useThrottledRecords('emergency');
  const timers = useThrottledRecords('safetyTimer');
  const journeys = useThrottledRecords('journey');
  const sos = useThrottledRecords('sos');
  const duressWarnings = useRecords('duressWarning');
  const welfareFlags = useRecords('welfareFlag');
  const requests = useRecords('request');
  return useMemo(
    () =>
      listPersonAlarms({
        emergencies,
        duressWarnings,
        welfareFlags,
        sos,
        timers,
        journeys,
        requests,
        responses,
      }),
    [emergencies, duressWarnings, welfareFlags, sos, timers, journeys, requests, responses],
  );
}

/** Whether an alarm that the user knows of outranks their own safe `response`. */
export function useIsOwnAnswerOutranked(request: TeamRequest, response: TeamResponse): boolean {
  const sos = useThrottledRecords('sos');
  const timers = useThrottledRecords('safetyTimer');
  const journeys = useThrottledRecords('journey');
  const responses = useThrottledRecords('response');
  const requests = useRecords('request');
  const ownAlarms = listSourceAlarms({ sos, timers, journeys, requests, responses }).filter(
    ({ userId }) => userId === response.userId,
  );
  return findOutrankingAlarm(ownAlarms, request, response) !== undefined;
}

export function useManagerScope(): Pick<Viewer, 'userId' | 'managedTeamIds'> {
  const { id: userId } = useUser();
  const teams = useRecords('team');
  return useMemo(
    () => ({ userId, managedTeamIds: selectManagedTeams(teams, userId).map(({ id }) => id) }),
    [userId, teams],
  );
}

/** The requests whose boards the user can open: open ones first, then newest first. */
export function useManagedRequests(): TeamRequest[] {
  const requests = useRecords('request');
  const manager = useManagerScope();
  return useMemo(() => {
    const managedRequests = requests.filter((request) => managesRoster(manager, request));
    return orderBy(managedRequests, [({ closedAt }) => closedAt === null, 'createdAt'], ['desc']);
  }, [requests, manager]);
}

/** Includes those whom the user's unsent writes will add. Empty without a `requestId`. */
export function useBoardMembers(requestId: string | undefined, archivedRosters?: Roster[]): BoardMember[] {
  const users = useRecords('user');
  const syncedRosters = useRecords('roster');
  const rosters = archivedRosters ?? syncedRosters;
  const { outbox } = useSession();
  // Marks have other record ids, so a run of them does not sort the roster again.
  const writes = useStore(
    outbox.state,
    useShallow(({ entries }) =>
      entries.filter(({ recordId, state }) => recordId === requestId && state !== 'refused'),
    ),
  );
  return useMemo(
    () =>
      listBoardMembers([
        ...rosters.filter((roster) => roster.requestId === requestId),
        ...writes.map((write) => ({ members: predictRosterMembers(write, users) })),
      ]),
    [requestId, rosters, writes, users],
  );
}

/** A synced answer replaces its copy in `archived`. */
export function useBoard(request: TeamRequest, archived?: RollCallRecords): Board {
  const members = useBoardMembers(request.id, archived?.rosters);
  const visitors = useRecords('visitor');
  const responses = useThrottledRecords('response');
  const alarms = usePersonAlarms(responses);
  return useMemo(
    () => buildBoard(request, members, archived?.responses.concat(responses) ?? responses, visitors, alarms),
    [request, members, archived, responses, visitors, alarms],
  );
}

export function useReadership(notice: TeamRequest): Readership {
  const members = useBoardMembers(notice.id);
  const responses = useThrottledRecords('response');
  return useMemo(() => buildReadership(notice, members, responses), [notice, members, responses]);
}
