import { collectAlarmedUserIds } from '@safety/core/emergencies/alarmed-users';
import { buildBoard, listBoardMembers, type Board } from '@safety/core/musters/board';
import type { TeamRequest, TeamResponse } from '@safety/core/musters/records';
import { useMemo } from 'react';
import { useRecords, useThrottledRecords } from '../react/record-hooks';
import { useOutboxEntries } from '../react/session-hooks';
import { predictRosterMembers } from './selectors';

/** The people with an open alarm that the user knows of. `responses` carry the calls for help. */
function useAlarmedUserIds(responses: readonly TeamResponse[]): Set<string> {
  const emergencies = useThrottledRecords('emergency');
  const timers = useThrottledRecords('safetyTimer');
  const sos = useThrottledRecords('sos');
  const duressWarnings = useRecords('duressWarning');
  return useMemo(
    () => collectAlarmedUserIds(emergencies, duressWarnings, [...sos, ...timers, ...responses]),
    [emergencies, duressWarnings, sos, timers, responses],
  );
}

export function useBoard(request: TeamRequest): Board {
  const { id } = request;
  const users = useRecords('user');
  const rosters = useRecords('roster');
  const visitors = useRecords('visitor');
  const responses = useThrottledRecords('response');
  const alarmedUserIds = useAlarmedUserIds(responses);
  const firstWrite = useOutboxEntries().find(({ recordId }) => recordId === id);

  const members = useMemo(() => {
    const ownRosters = rosters.filter(({ requestId }) => requestId === id);
    if (ownRosters.length > 0 || !firstWrite) return listBoardMembers(ownRosters);
    return listBoardMembers([{ members: predictRosterMembers(firstWrite, users) }]);
  }, [id, rosters, firstWrite, users]);
  return useMemo(
    () => buildBoard(request, members, responses, visitors, alarmedUserIds),
    [request, members, responses, visitors, alarmedUserIds],
  );
}
