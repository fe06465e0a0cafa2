import type { Team, User } from '@safety/core/accounts/records';
import type { AlarmRecords } from '@safety/core/musters/alarms';
import { compareNames } from '@safety/core/names';
import { MAX_TEAMS_PER_POINT } from '@safety/core/places/commands';
import type { Geofence } from '@safety/core/places/records';
import { listMemberActivities, type MemberStatus } from '@safety/core/team/member-status';
import type { Viewer } from '@safety/core/viewer';
import { difference, intersection } from 'es-toolkit';
import { useMemo } from 'react';
import { selectManagedMembers, selectManagedTeams, selectTeamMembers } from '../people/selectors';
import { listMemberStatuses } from '../presence/member-statuses';
import type { PresenceState } from '../presence/presence-store';
import { useRecords, useThrottledRecords, useUser } from '../react/record-hooks';

export function useManagedTeams(): Team[] {
  const teams = useRecords('team');
  const { id } = useUser();
  return useMemo(() => selectManagedTeams(teams, id), [teams, id]);
}

export function useManagerScope(): Pick<Viewer, 'userId' | 'managedTeamIds'> {
  const { id: userId } = useUser();
  const teams = useManagedTeams();
  return useMemo(() => ({ userId, managedTeamIds: teams.map(({ id }) => id) }), [userId, teams]);
}

export function useTeamMembers(teamId: string): User[] {
  const users = useRecords('user');
  return useMemo(() => selectTeamMembers(users, teamId), [users, teamId]);
}

/** The active members of the teams that the user manages, in name order. */
export function useManagedMembers(): User[] {
  const { id } = useUser();
  const users = useThrottledRecords('user');
  const teams = useRecords('team');
  return useMemo(
    () =>
      selectManagedMembers(users, teams, id)
        .filter(({ active }) => active)
        .sort((first, second) => compareNames(first.displayName, second.displayName)),
    [users, teams, id],
  );
}

/** The records from which a member's alarms follow. The object keeps its identity until one of them changes. */
export function useAlarmRecords(): AlarmRecords {
  const emergencies = useThrottledRecords('emergency');
  const duressWarnings = useRecords('duressWarning');
  const welfareFlags = useRecords('welfareFlag');
  const sos = useThrottledRecords('sos');
  const timers = useThrottledRecords('safetyTimer');
  const journeys = useThrottledRecords('journey');
  const requests = useRecords('request');
  const responses = useThrottledRecords('response');
  return useMemo(
    () => ({ emergencies, duressWarnings, welfareFlags, sos, timers, journeys, requests, responses }),
    [emergencies, duressWarnings, welfareFlags, sos, timers, journeys, requests, responses],
  );
}

/** Those who need attention come first. */
export function useMemberStatuses(members: User[], presence: PresenceState, now: number): MemberStatus[] {
  const alarmRecords = useAlarmRecords();
  const rosters = useRecords('roster');
  const geofences = useRecords('geofence');
  const geofenceEvents = useThrottledRecords('geofenceEvent');
  const activities = useMemo(
    () => listMemberActivities(members, { ...alarmRecords, rosters, geofences, geofenceEvents }),
    [members, alarmRecords, rosters, geofences, geofenceEvents],
  );
  return useMemo(() => listMemberStatuses(activities, presence, now), [activities, presence, now]);
}

/** The teams to which a new site, office or assembly point is limited, unless its author chooses otherwise. */
export function useDefaultPointTeamIds(): string[] {
  const teams = useManagedTeams();
  return teams.length <= MAX_TEAMS_PER_POINT ? teams.map(({ id }) => id) : [];
}

interface GeofenceMembers {
  /** The people whom the user may add or remove. */
  members: User[];
  /** Those of `members` whom the geofence watches. */
  watchedIds: string[];
  otherTeamsWatchedCount: number;
}

/** For a geofence's editor. `geofence` is undefined for a new one. */
export function useGeofenceMembers(geofence: Geofence | undefined): GeofenceMembers {
  const { id: userId } = useUser();
  const users = useRecords('user');
  const teams = useRecords('team');
  const members = useManagedMembers();
  return useMemo(() => {
    const allWatchedIds = geofence?.watchedUserIds ?? [];
    // A deactivated member is not offered, but is not in another team either.
    const managedIds = selectManagedMembers(users, teams, userId).map(({ id }) => id);
    return {
      members,
      watchedIds: intersection(
        allWatchedIds,
        members.map(({ id }) => id),
      ),
      otherTeamsWatchedCount: difference(allWatchedIds, managedIds).length,
    };
  }, [geofence, users, teams, userId, members]);
}
