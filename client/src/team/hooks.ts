import type { Team, User } from '@safety/core/accounts/records';
import { compareNames } from '@safety/core/names';
import { MAX_TEAMS_PER_POINT } from '@safety/core/places/commands';
import { listMemberActivities, type MemberStatus } from '@safety/core/team/member-status';
import { useMemo } from 'react';
import { selectManagedTeams, selectTeamMembers } from '../musters/selectors';
import { selectManagedMembers } from '../presence/managed-members';
import { listMemberStatuses } from '../presence/member-statuses';
import type { PresenceState } from '../presence/presence-store';
import { useRecords, useThrottledRecords, useUser } from '../react/record-hooks';

export function useManagedTeams(): Team[] {
  const teams = useRecords('team');
  const { id } = useUser();
  return useMemo(() => selectManagedTeams(teams, id), [teams, id]);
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

/** Those who need attention come first. */
export function useMemberStatuses(members: User[], presence: PresenceState, now: number): MemberStatus[] {
  const duressWarnings = useRecords('duressWarning');
  const welfareFlags = useRecords('welfareFlag');
  const sos = useRecords('sos');
  const requests = useRecords('request');
  const rosters = useRecords('roster');
  const geofences = useRecords('geofence');
  const emergencies = useThrottledRecords('emergency');
  const timers = useThrottledRecords('safetyTimer');
  const journeys = useThrottledRecords('journey');
  const geofenceEvents = useThrottledRecords('geofenceEvent');
  const responses = useThrottledRecords('response');

  const activities = useMemo(
    () =>
      listMemberActivities(members, {
        emergencies,
        duressWarnings,
        welfareFlags,
        sos,
        timers,
        journeys,
        requests,
        rosters,
        responses,
        geofences,
        geofenceEvents,
      }),
    [
      members,
      emergencies,
      duressWarnings,
      welfareFlags,
      sos,
      timers,
      journeys,
      requests,
      rosters,
      responses,
      geofences,
      geofenceEvents,
    ],
  );
  return useMemo(() => listMemberStatuses(activities, presence, now), [activities, presence, now]);
}

/** The teams to which a new site, office or assembly point is limited, unless its author chooses otherwise. */
export function useDefaultPointTeamIds(): string[] {
  const teams = useManagedTeams();
  return teams.length <= MAX_TEAMS_PER_POINT ? teams.map(({ id }) => id) : [];
}
