import { listMemberStatuses } from '@safety/client/presence/member-statuses';
import type { PresenceState } from '@safety/client/presence/presence-store';
import { listMemberActivities, type MemberStatus } from '@safety/core/team/member-status';
import { useMemo } from 'react';
import { useRecords } from '../app/hooks';
import { useResponses } from '../musters/use-responses';
import { useTeamMembers } from './hooks';

/** The team's members, those who need attention first. */
export function useMemberStatuses(teamId: string, presence: PresenceState, now: number): MemberStatus[] {
  const members = useTeamMembers(teamId);
  const emergencies = useRecords('emergency');
  const sos = useRecords('sos');
  const timers = useRecords('safetyTimer');
  const requests = useRecords('request');
  const rosters = useRecords('roster');
  const geofences = useRecords('geofence');
  const geofenceEvents = useRecords('geofenceEvent');
  const responses = useResponses();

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
