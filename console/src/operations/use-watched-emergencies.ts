import { EMERGENCY_POLL_INTERVAL_MS } from '@safety/client/emergencies/hooks';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints, type WatchedEmergency } from '@safety/core/emergencies/endpoints';
import type { MemberStatus } from '@safety/core/team/member-status';

export interface WatchedEmergencies {
  items: WatchedEmergency[];
  /** The members who are in an emergency that `items` does not describe. */
  flaggedMembers: MemberStatus[];
  isLoading: boolean;
  error: Error | null;
}

/** Duress, wrong PINs, a journey's alarm and an emergency that staff opened have no source record. Until alerted, a manager has only this. */
function hasFlaggedEmergency({ openEmergency, openDuress, welfareFlag, concerns }: MemberStatus): boolean {
  return (
    !openEmergency &&
    (openDuress !== undefined || welfareFlag?.outcome === null || concerns.includes('journeyAlarm'))
  );
}

/** Sync says neither who holds a flagged member's emergency, nor that one exists outside any team, so these are polled. */
export function useWatchedEmergencies(statuses: MemberStatus[]): WatchedEmergencies {
  const overseesAll = useUser().oversees === 'all';
  const heldIds = new Set(useRecords('emergency').map(({ id }) => id));
  const flagged = statuses.filter(hasFlaggedEmergency);
  const enabled = overseesAll || flagged.length > 0;
  const { data, isLoading, error } = useEndpoint(
    emergencyEndpoints.listWatchedEmergencies,
    {},
    { enabled, refetchInterval: EMERGENCY_POLL_INTERVAL_MS },
  );
  // The synced records are newer than the answer, so they decide whether an item still applies.
  const items = (data?.items ?? []).filter(
    ({ id, subjectId, isInTeam }) =>
      !heldIds.has(id) && (isInTeam ? flagged.some(({ user }) => user.id === subjectId) : overseesAll),
  );
  const isDescribed = ({ user, openDuress }: MemberStatus): boolean =>
    items.some(({ subjectId, kind }) => subjectId === user.id && (!openDuress || kind === 'duress'));
  return {
    items,
    flaggedMembers: flagged.filter((status) => !isDescribed(status)),
    isLoading,
    error: enabled ? error : null,
  };
}
