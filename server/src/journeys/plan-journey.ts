import { watchesJourney } from '@safety/core/journeys/access';
import { journeyCommands } from '@safety/core/journeys/commands';
import { createJourney, hasPlan, replacePlan, type JourneyInput } from '@safety/core/journeys/plan';
import type { Journey } from '@safety/core/journeys/records';
import { journeyRefusals } from '@safety/core/journeys/refusals';
import { createFieldProblem, Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { saveFrozenCopy } from '../emergencies/coerced-actions';
import { isFrozen } from '../emergencies/duress';
import { handleCommand } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';
import { refreshTravellerFields, saveJourney } from './save-journey';

export function assertCanReport(viewer: Viewer, journey: Journey): void {
  const isAllowed =
    journey.userIds.includes(viewer.userId) || (!viewer.isRestricted && watchesJourney(viewer, journey));
  if (!isAllowed) throw new Problem('forbidden', journeyRefusals.notAllowed);
}

/** A plan that waited in a queue is kept without whoever or whatever has left the organization since. */
async function resolveMembers(
  tx: ReadTransaction,
  input: JourneyInput,
  wasQueued: boolean,
): Promise<JourneyInput> {
  const requestedTrackerIds = input.trackerIds ?? [];
  const [users, trackers] = await Promise.all([
    tx.getMany('user', input.userIds),
    tx.getMany('tracker', requestedTrackerIds),
  ]);
  const userIds = users.filter(({ departure }) => !departure).map(({ id }) => id);
  const trackerIds = trackers.filter(({ userId }) => !userId || userIds.includes(userId)).map(({ id }) => id);
  if ((wasQueued ? users : userIds).length < input.userIds.length || userIds.length === 0)
    throw createFieldProblem('userIds', journeyRefusals.unknownTraveller);
  if (!wasQueued && trackerIds.length < requestedTrackerIds.length)
    throw createFieldProblem('trackerIds', journeyRefusals.unknownTracker);
  return { ...input, userIds, trackerIds };
}

export const planJourney = handleCommand(journeyCommands.planJourney, {
  async run(tx, { viewer, params: { id }, body, issuedAt }) {
    const existing = await tx.get('journey', id);
    if (existing) assertCanReport(viewer, existing);
    // A body that leaves the visitors out keeps them.
    const requested = { ...body, visitorNames: body.visitorNames ?? existing?.visitorNames };
    if (existing && hasPlan(existing, requested)) return;

    const input = await resolveMembers(tx, requested, issuedAt < tx.timestamp);
    const planned = existing
      ? replacePlan(existing, input)
      : { ...createJourney({ id, orgId: tx.orgId }, input), receivedAt: tx.timestamp };
    if (!planned) throw new Problem('conflict', journeyRefusals.planFixed);
    const journey = await refreshTravellerFields(tx, planned);
    assertCanReport(viewer, journey);

    const isCoerced = !journey.userIds.includes(viewer.userId) && (await isFrozen(tx, viewer.userId));
    // A captor must not reroute colleagues. A new plan does no harm, since it asks nobody to leave.
    if (!isCoerced || !existing) await saveJourney(tx, journey);
    if (isCoerced) await saveFrozenCopy(tx, viewer.userId, 'journey', journey);
  },
});
