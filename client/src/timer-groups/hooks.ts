import type { Emergency } from '@safety/core/emergencies/records';
import { groupMissedTimers, type TimerGroup } from '@safety/core/emergencies/timer-groups';
import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useOpenEmergencies } from '../emergencies/hooks';
import { useRecords } from '../react/record-hooks';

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
