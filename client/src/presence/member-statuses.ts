import {
  compareByAttention,
  getMemberStatus,
  type MemberActivity,
  type MemberStatus,
} from '@safety/core/team/member-status';
import { PRESENCE_REFETCH_INTERVAL_MS, type PresenceState } from './presence-store';

/** Those who need attention come first. */
export function listMemberStatuses(
  activities: readonly MemberActivity[],
  { byUserId, lastFetchTime }: PresenceState,
  now: number,
): MemberStatus[] {
  // While this device is offline, it is not the members' phones that are silent.
  const presenceTime = Math.min(now, (lastFetchTime ?? 0) + PRESENCE_REFETCH_INTERVAL_MS);
  return activities
    .map((activity) => getMemberStatus(activity, byUserId[activity.user.id], { now, presenceTime }))
    .sort(compareByAttention);
}
