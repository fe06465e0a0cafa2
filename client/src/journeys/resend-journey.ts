import { journeyCommands } from '@safety/core/journeys/commands';
import { toJourneyInput } from '@safety/core/journeys/plan';
import { getLastReachedIndex } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import type { Outbox } from '../outbox/outbox';

/** Starts a journey that the server has lost again, as it now stands, so that its waypoints keep their indexes. */
export function resendJourney(outbox: Outbox, journey: Journey): Promise<unknown>[] {
  const params = { id: journey.id };
  const waypointIndex = getLastReachedIndex(journey);
  const waypoints = journey.waypoints.map((waypoint) => ({ ...waypoint, plannedAt: waypoint.dueAt }));
  return [
    outbox.enqueue(journeyCommands.planJourney, { params, body: toJourneyInput({ ...journey, waypoints }) }),
    // A check-in on a journey that has not left departs too, and needs no PIN.
    outbox.enqueue(journeyCommands.updateJourney, {
      params,
      body: { action: 'check_in', waypointIndex },
      issuedAt: journey.waypoints[waypointIndex]?.checkedInAt ?? undefined,
    }),
  ];
}
