import { PRESENCE_REFETCH_INTERVAL_MS, type PresenceState } from '@safety/client/presence/presence-store';
import {
  compareByAttention,
  getMemberStatus,
  listMemberActivities,
  type MemberStatus,
} from '@safety/core/team/member-status';
import { useMemo } from 'react';
import { useRecords } from '../app/hooks';
import { useResponses } from '../musters/use-responses';
import { useTeamMembers } from './hooks';

/** The team's members, those who need attention first. */
export function useMemberStatuses(
  teamId: string,
  { byUserId, lastFetchTime }: PresenceState,
  now: number,
): MemberStatus[] {
  const members = useTeamMembers(teamId);
  const emergencies = useRecords('emergency');
  const sos = useRecords('sos');
  const timers = useRecords('safetyTimer');
  const requests = useRecords('request');
  const rosters = useRecords('roster');
  const geofences = useRecords('geofence');
  const geofenceEvents = useRecords('geofenceEvent');
  const responses = useResponses();
  // While this phone is offline, it is not the members' phones that are silent.
  const presenceTime = Math.min(now, (lastFetchTime ?? 0) + PRESENCE_REFETCH_INTERVAL_MS);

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
  return useMemo(
    () =>
      activities
        .map((activity) => getMemberStatus(activity, byUserId[activity.user.id], { now, presenceTime }))
        .sort(compareByAttention),
    [activities, byUserId, now, presenceTime],
  );
}
