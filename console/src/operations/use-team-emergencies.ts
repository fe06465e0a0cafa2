import { useThrottledValue } from '@mantine/hooks';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import type { EmergencyKind } from '@safety/core/emergencies/causes';
import type { EmergencyProgress } from '@safety/core/emergencies/sources';
import type { RecordOf } from '@safety/core/records';
import { SECOND_MS } from '@safety/core/time';
import { useMemo } from 'react';

type SourceRecord = RecordOf<'sos' | 'response' | 'safetyTimer'>;

export interface TeamEmergency {
  kind: EmergencyKind;
  drill: boolean;
  source: SourceRecord;
  progress: EmergencyProgress;
}

/**
 * The open emergencies of the user's team members whose ladder has not reached the user. A manager holds
 * only their source records, such as the SOS, until then.
 */
export function useTeamEmergencies(): TeamEmergency[] {
  const { id: ownId } = useUser();
  const sosRecords = useRecords('sos');
  const responses = useThrottledValue(useRecords('response'), SECOND_MS);
  const requests = useRecords('request');
  const timers = useRecords('safetyTimer');
  return useMemo(() => {
    const drillIds = new Set(requests.filter(({ drill }) => drill).map(({ id }) => id));
    function toTeamEmergency(kind: EmergencyKind, source: SourceRecord, drill: boolean): TeamEmergency[] {
      const { progress, userId } = source;
      if (!progress?.isOpen || userId === ownId || progress.alertedUserIds.includes(ownId)) return [];
      return [{ kind, drill, source, progress }];
    }
    return [
      ...sosRecords.flatMap((sos) => toTeamEmergency('sos', sos, sos.drill)),
      ...responses.flatMap((response) => toTeamEmergency('help', response, drillIds.has(response.requestId))),
      ...timers.flatMap((timer) => toTeamEmergency('timer', timer, false)),
    ];
  }, [ownId, sosRecords, responses, requests, timers]);
}

/** Counts only those in teams that the user manages, since an overseer is alerted to nothing. */
export function useUnansweredCount(emergencies: TeamEmergency[]): number {
  const { id: ownId } = useUser();
  const teamIds = useRecords('team')
    .filter(({ managerIds }) => managerIds.includes(ownId))
    .map(({ id }) => id);
  return emergencies.filter(
    ({ source, progress }) =>
      !progress.acknowledgedByName && source.teamIds.some((id) => teamIds.includes(id)),
  ).length;
}
