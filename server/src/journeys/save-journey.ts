import { getJourneySchedule } from '@safety/core/journeys/progress';
import { isUnderWay, type Journey } from '@safety/core/journeys/records';
import { toTimestamp } from '@safety/core/time';
import { getNextDeadlineTime } from '@safety/core/timers/schedule';
import { difference, pick, union, uniq } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { listOnDutyIds } from '../rotas/on-duty';

/** Returns the journey with the deadline that its state calls for. */
export function scheduleJourney(journey: Journey, now: number): Journey {
  const schedule = getJourneySchedule(journey);
  return {
    ...journey,
    alertAt: isUnderWay(journey) ? toTimestamp(schedule.missedTime) : null,
    deadlineAt: journey.state === 'under_way' ? toTimestamp(getNextDeadlineTime(schedule, now)) : null,
  };
}

/** Brings the fields that follow the travellers, their teams and their rotas up to date. */
export async function refreshTravellerFields(tx: ReadTransaction, journey: Journey): Promise<Journey> {
  const { userIds, endedAt, state } = journey;
  const users = await tx.getMany('user', userIds);
  const teamIds = uniq(users.flatMap((user) => user.teamIds));
  const described = { ...journey, teamIds, userNames: users.map(({ displayName }) => displayName) };
  if (endedAt) return { ...described, pinSets: [] };

  const [teams, pinSets] = await Promise.all([tx.getMany('team', teamIds), tx.getMany('pinSet', userIds)]);
  const onDutyIds = difference(await listOnDutyIds(tx, teamIds), userIds);
  return {
    ...described,
    onDutyIds,
    disclosedToIds: state === 'planned' ? [] : union(journey.disclosedToIds, onDutyIds),
    needsApproval:
      state === 'planned' ? teams.some((team) => team.requiresJourneyApproval) : journey.needsApproval,
    pinSets: pinSets.map((pinSet) => pick(pinSet, ['id', 'publicKey', 'checksums'])),
  };
}

export async function saveJourney(tx: Transaction, journey: Journey): Promise<Journey> {
  return tx.upsert('journey', scheduleJourney(await refreshTravellerFields(tx, journey), tx.now));
}
