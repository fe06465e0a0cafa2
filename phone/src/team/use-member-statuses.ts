import { PRESENCE_REFETCH_INTERVAL_MS } from '@safety/client/presence/presence-store';
import {
  compareByAttention,
  getMemberStatus,
  listMemberActivities,
  type MemberStatus,
} from '@safety/core/team/member-status';
import { useDeferredValue, useMemo } from 'react';
import { useRecords } from '../app/hooks';
import { usePresence } from '../presence/use-presence';
import { useTeamMembers } from './hooks';

/** The team's members, those who need attention first. */
export function useMemberStatuses(teamId: string, now: number): MemberStatus[] {
  const members = useTeamMembers(teamId);
  const sos = useRecords('sos');
  const timers = useRecords('safetyTimer');
  const requests = useRecords('request');
  const rosters = useRecords('roster');
  const geofences = useRecords('geofence');
  const geofenceEvents = useRecords('geofenceEvent');
  // These two arrive in floods. Deferring them lets React skip the states in between.
  const responses = useDeferredValue(useRecords('response'));
  const { byUserId, lastFetchTime } = useDeferredValue(usePresence());
  // While this phone is offline, it is not the members' phones that are silent.
  const presenceTime = Math.min(now, (lastFetchTime ?? 0) + PRESENCE_REFETCH_INTERVAL_MS);

  const activities = useMemo(
    () =>
      listMemberActivities(members, { sos, timers, requests, rosters, responses, geofences, geofenceEvents }),
    [members, sos, timers, requests, rosters, responses, geofences, geofenceEvents],
  );
  return useMemo(
    () =>
      activities
        .map((activity) => getMemberStatus(activity, byUserId[activity.user.id], { now, presenceTime }))
        .sort(compareByAttention),
    [activities, byUserId, now, presenceTime],
  );
}
