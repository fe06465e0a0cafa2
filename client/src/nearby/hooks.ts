import type { TeamRequest } from '@safety/core/musters/records';
import type { PersonProximity } from '@safety/core/nearby/proximity';
import { useBoardMembers, useManagedRequests } from '../musters/hooks';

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
