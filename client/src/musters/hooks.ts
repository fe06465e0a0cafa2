import {
  findOutrankingAlarm,
  listPersonAlarms,
  listSourceAlarms,
  type PersonAlarm,
} from '@safety/core/musters/alarms';
import { buildBoard, listBoardMembers, type Board } from '@safety/core/musters/board';
import type { TeamRequest, TeamResponse } from '@safety/core/musters/records';
import { useMemo } from 'react';
import { useRecords, useThrottledRecords } from '../react/record-hooks';
import { useOutboxEntries } from '../react/session-hooks';
import { predictRosterMembers } from './selectors';

function usePersonAlarms(responses: readonly TeamResponse[]): PersonAlarm[] {
  const emergencies = useThrottledRecords('emergency');
  const timers = useThrottledRecords('safetyTimer');
  const sos = useThrottledRecords('sos');
  const duressWarnings = useRecords('duressWarning');
  const welfareFlags = useRecords('welfareFlag');
  const requests = useRecords('request');
  return useMemo(
    () => listPersonAlarms({ emergencies, duressWarnings, welfareFlags, sos, timers, requests, responses }),
    [emergencies, duressWarnings, welfareFlags, sos, timers, requests, responses],
  );
}

/** Whether an alarm that the user knows of outranks their own safe `response`. */
export function useIsOwnAnswerOutranked(request: TeamRequest, response: TeamResponse): boolean {
  const sos = useThrottledRecords('sos');
  const timers = useThrottledRecords('safetyTimer');
  const responses = useThrottledRecords('response');
  const requests = useRecords('request');
  const ownAlarms = listSourceAlarms({ sos, timers, requests, responses }).filter(
    ({ userId }) => userId === response.userId,
  );
  return findOutrankingAlarm(ownAlarms, request, response) !== undefined;
}

export function useBoard(request: TeamRequest): Board {
  const { id } = request;
  const users = useRecords('user');
  const rosters = useRecords('roster');
  const visitors = useRecords('visitor');
  const responses = useThrottledRecords('response');
  const alarms = usePersonAlarms(responses);
  const firstWrite = useOutboxEntries().find(({ recordId }) => recordId === id);

  const members = useMemo(() => {
    const ownRosters = rosters.filter(({ requestId }) => requestId === id);
    if (ownRosters.length > 0 || !firstWrite) return listBoardMembers(ownRosters);
    return listBoardMembers([{ members: predictRosterMembers(firstWrite, users) }]);
  }, [id, rosters, firstWrite, users]);
  return useMemo(
    () => buildBoard(request, members, responses, visitors, alarms),
    [request, members, responses, visitors, alarms],
  );
}
