import { usePresence } from '@safety/client/presence/hooks';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useManagedMembers } from '@safety/client/team/hooks';
import { getAlertDetails } from '@safety/core/alerts/records';
import type { Incident } from '@safety/core/incidents/records';
import {
  groupByAlert,
  groupByProximity,
  type PersonProximity,
  type Proximity,
} from '@safety/core/nearby/proximity';
import { useMemo } from 'react';

/** Positions are never stored on the phone, so after an offline relaunch only the manager's alert says who was near. */
export function useProximityGroups(incident: Incident, now: number): Record<Proximity, PersonProximity[]> {
  const manager = useUser();
  const members = useManagedMembers();
  const { byUserId, lastFetchTime } = usePresence();
  const alert = useRecords('alert').find(
    ({ kind, refId }) => kind === 'nearby_incident' && refId === incident.id,
  );
  const isLoaded = lastFetchTime !== null;
  return useMemo(() => {
    const users = members.filter(({ id }) => id !== manager.id);
    if (!isLoaded)
      return groupByAlert(users, (alert && getAlertDetails(alert, 'nearby_incident')?.people) ?? []);
    const people = users.map((user) => ({ user, presence: byUserId[user.id] }));
    return groupByProximity(incident, manager, people, now);
  }, [incident, manager, members, alert, isLoaded, byUserId, now]);
}
