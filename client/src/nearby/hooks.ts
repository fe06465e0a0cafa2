import { getAlertDetails } from '@safety/core/alerts/records';
import type { Incident } from '@safety/core/incidents/records';
import type { TeamRequest } from '@safety/core/musters/records';
import {
  groupByAlert,
  groupByProximity,
  type PersonProximity,
  type Proximity,
} from '@safety/core/nearby/proximity';
import { useMemo } from 'react';
import { useBoardMembers, useManagedRequests } from '../musters/hooks';
import { usePresence } from '../presence/hooks';
import { useRecords, useUser } from '../react/record-hooks';
import { useManagedMembers } from '../team/hooks';

/** Positions are never stored, so until they load, as after an offline relaunch, only the manager's alert says who is near. */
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

interface NearbyCheckIn {
  /** The incident's check-in that is still open. */
  running: TeamRequest | undefined;
  /** The ids of those of `people` whom it has not asked. */
  listUnaskedIds: (people: PersonProximity[]) => string[];
}

export function useNearbyCheckIn(incidentId: string): NearbyCheckIn {
  const running = useManagedRequests().find(
    (request) => request.incidentId === incidentId && !request.closedAt,
  );
  const askedIds = new Set(useBoardMembers(running?.id).map(({ userId }) => userId));
  return {
    running,
    listUnaskedIds: (people) => people.map(({ user }) => user.id).filter((id) => !askedIds.has(id)),
  };
}
