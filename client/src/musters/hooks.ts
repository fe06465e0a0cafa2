import type { RollCallRecords } from '@safety/core/archive/endpoints';
import { findOutrankingAlarm, listPersonAlarms, listSourceAlarms } from '@safety/core/musters/alarms';
import { buildBoard, listBoardMembers, type Board, type BoardMember } from '@safety/core/musters/board';
import { buildReadership, type Readership } from '@safety/core/musters/readership';
import type { Roster, TeamRequest, TeamResponse } from '@safety/core/musters/records';
import { managesRoster } from '@safety/core/musters/requests';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRecords, useThrottledRecords } from '../react/record-hooks';
import { useSession } from '../react/session-hooks';
import { useAlarmRecords, useManagerScope } from '../team/hooks';
import { predictRosterMembers } from './selectors';

/** Whether an alarm that the user knows of outranks their own safe `response`. */
export function useIsOwnAnswerOutranked(request: TeamRequest, response: TeamResponse): boolean {
  const ownAlarms = listSourceAlarms(useAlarmRecords()).filter(({ userId }) => userId === response.userId);
  return findOutrankingAlarm(ownAlarms, request, response) !== undefined;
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
  const alarmRecords = useAlarmRecords();
  return useMemo(() => {
    const responses = archived?.responses.concat(alarmRecords.responses) ?? alarmRecords.responses;
    return buildBoard(request, members, responses, visitors, listPersonAlarms(alarmRecords));
  }, [request, members, archived, visitors, alarmRecords]);
}

export function useReadership(notice: TeamRequest): Readership {
  const members = useBoardMembers(notice.id);
  const responses = useThrottledRecords('response');
  return useMemo(() => buildReadership(notice, members, responses), [notice, members, responses]);
}
