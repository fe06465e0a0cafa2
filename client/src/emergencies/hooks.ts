import type { Person } from '@safety/core/emergencies/causes';
import { emergencyEndpoints } from '@safety/core/emergencies/endpoints';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import {
  isUnderDuress,
  type DuressWarning,
  type Emergency,
  type EmergencyDetails,
} from '@safety/core/emergencies/records';
import { listInvolvedUserIds } from '@safety/core/emergencies/subjects';
import { groupMissedTimers, type TimerGroup } from '@safety/core/emergencies/timer-groups';
import { joinParts } from '@safety/core/formatting';
import { SECOND_MS } from '@safety/core/time';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { keyBy, unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useRecord, useRecords } from '../react/record-hooks';
import { useEndpoint } from '../react/use-endpoint';
import { usePolledRead } from '../react/use-polled-read';

/** The open emergencies that the user was alerted to, most pressing first. */
export function useOpenEmergencies(): Emergency[] {
  const emergencies = useRecords('emergency');
  return useMemo(() => listOpenEmergencies(emergencies), [emergencies]);
}

/** The open emergencies, most pressing first, with each team's missed timers as one entry. */
export function useGroupedEmergencies(): (Emergency | TimerGroup)[] {
  const emergencies = useOpenEmergencies();
  const timers = useRecords('safetyTimer');
  const teams = useRecords('team');
  return useMemo(() => {
    const teamsById = keyBy(teams, ({ id }) => id);
    const teamIdsByTimerId = new Map(timers.map(({ id, teamIds }) => [id, teamIds[0]]));
    return groupMissedTimers(emergencies, ({ refId }) => teamsById[teamIdsByTimerId.get(refId) ?? '']);
  }, [emergencies, timers, teams]);
}

/** While it is defined, no screen may offer to contact the person or show their number. */
export function useDuressWarning(userId: string): DuressWarning | undefined {
  return useRecord('duressWarning', userId);
}

/** While it is true, the emergency's screen offers no way to contact its subject or their fellow travellers. */
export function useIsUnderDuress(emergency: Emergency): boolean {
  const involvedIds = listInvolvedUserIds(emergency);
  return useRecords('duressWarning').some(({ id }) => involvedIds.includes(id)) || isUnderDuress(emergency);
}

/** Arrivals, delivery attempts and colleagues' numbers do not change the synced record, so they are polled. */
export const EMERGENCY_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Until the server has answered, the timeline and trail are the few that the synced record holds, and `recipients` is empty. */
export function useEmergencyDetails(emergency: Emergency): { details: EmergencyDetails; isPartial: boolean } {
  const { id, revision, state, position } = emergency;
  const fetched = usePolledRead({
    // The first position brings the time zone. Later ones reach the trail through the synced record.
    key: [emergencyEndpoints.getEmergency.path, id, revision, position !== null],
    intervalMs: EMERGENCY_POLL_INTERVAL_MS,
    isPolling: state !== 'closed',
    read: (api, signal) =>
      api.callEndpoint(emergencyEndpoints.getEmergency, {
        params: { id },
        query: { attempts: 'folded' },
        signal,
      }),
  });

  return useMemo(() => {
    const details = {
      ...emergency,
      timeline: fetched?.timeline ?? emergency.timeline,
      trail: unionBy(fetched?.trail ?? [], emergency.trail, ({ at }) => at),
      recipients: fetched?.recipients ?? [],
      omittedEntryCount: 0,
      timeZone: fetched?.timeZone ?? null,
    };
    return { details, isPartial: !fetched };
  }, [emergency, fetched]);
}

interface SubjectSearch {
  query: UseQueryResult;
  /** `teamNames` tells namesakes apart. */
  subjects: (Person & { teamNames: string })[];
}

/** By name, the people for whom the user may open an emergency. */
export function useSubjectSearch(text: string): SubjectSearch {
  const search = text.trim();
  const teams = useRecords('team');
  const query = useEndpoint(
    emergencyEndpoints.findSubjects,
    { query: { search } },
    { enabled: search !== '', placeholderData: keepPreviousData },
  );
  const subjects = (query.data?.items ?? []).map(({ userId, name, teamIds }) => ({
    userId,
    name,
    teamNames: joinParts(teams.filter(({ id }) => teamIds.includes(id)).map((team) => team.name)),
  }));
  return { query, subjects };
}
