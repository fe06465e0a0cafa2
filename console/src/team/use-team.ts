import { useThrottledValue } from '@mantine/hooks';
import { selectManagedTeams } from '@safety/client/musters/selectors';
import { selectManagedMembers } from '@safety/client/presence/managed-members';
import { listMemberStatuses } from '@safety/client/presence/member-statuses';
import { getPresenceStore, type PresenceState } from '@safety/client/presence/presence-store';
import type { Team, User } from '@safety/core/accounts/records';
import { compareNames } from '@safety/core/names';
import { listMemberActivities, type MemberStatus } from '@safety/core/team/member-status';
import { SECOND_MS } from '@safety/core/time';
import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../app/session-context';
import { useRecords, useUser } from '../app/use-records';

export function useManagedTeams(): Team[] {
  const { id } = useUser();
  const teams = useRecords('team');
  return useMemo(() => selectManagedTeams(teams, id), [teams, id]);
}

/** The active members of the teams that the user manages, in name order. */
export function useManagedMembers(): User[] {
  const { id } = useUser();
  const users = useRecords('user');
  const teams = useRecords('team');
  return useMemo(
    () =>
      selectManagedMembers(users, teams, id)
        .filter(({ active }) => active)
        .sort((first, second) => compareNames(first.displayName, second.displayName)),
    [users, teams, id],
  );
}

/** Throttled, because it never pauses in a large organization and each change costs a pass over every member. */
export function usePresence(): PresenceState {
  const { subscribe, getState } = getPresenceStore(useSession());
  return useThrottledValue(useSyncExternalStore(subscribe, getState), SECOND_MS);
}

/** Those who need attention come first. */
export function useMemberStatuses(now: number): MemberStatus[] {
  const presence = usePresence();
  const sos = useRecords('sos');
  const requests = useRecords('request');
  const rosters = useRecords('roster');
  const geofences = useRecords('geofence');
  // These arrive in floods. Deferring them lets React draw an emergency first, and skip the states in between.
  const members = useDeferredValue(useManagedMembers());
  const emergencies = useDeferredValue(useRecords('emergency'));
  const timers = useDeferredValue(useRecords('safetyTimer'));
  const geofenceEvents = useDeferredValue(useRecords('geofenceEvent'));
  const responses = useThrottledValue(useRecords('response'), SECOND_MS);

  const activities = useMemo(
    () =>
      listMemberActivities(members, {
        emergencies,
        sos,
        timers,
        requests,
        rosters,
        responses,
        geofences,
        geofenceEvents,
      }),
    [members, emergencies, sos, timers, requests, rosters, responses, geofences, geofenceEvents],
  );
  return useMemo(() => listMemberStatuses(activities, presence, now), [activities, presence, now]);
}

export function useIsPresenceLoaded(): boolean {
  const { subscribe, getState } = getPresenceStore(useSession());
  return useSyncExternalStore(subscribe, () => getState().lastFetchTime !== null);
}
