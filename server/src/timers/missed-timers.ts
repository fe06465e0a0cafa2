import { getEmergencyProgress, type Emergency } from '@safety/core/emergencies/records';
import { applyTimerEvent } from '@safety/core/timers/machine';
import type { SafetyTimer } from '@safety/core/timers/records';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import { openEmergency } from '../emergencies/lifecycle';
import { readLastKnownStates } from '../emergencies/positions';
import { preloadRouting } from '../emergencies/routing';
import type { Transaction } from '../engine/writes/transaction';

/** A timer that is stored as running although its grace period has ended. */
export type ExpiredTimer = SafetyTimer & { state: 'running'; alertAt: string };

// OFFSET 0 keeps the planner on emergencies_by_subject.
const FIND_RECENT_EMERGENCIES = prepareStatement<Emergency>(`
  SELECT ${getSelectList('emergency')} FROM unnest(${formatOpaqueArray('$2')}) AS subject(id),
    LATERAL (SELECT * FROM emergencies WHERE subject_id = subject.id OFFSET 0) AS emergencies
  WHERE org_id = $1 AND kind = 'timer' AND opened_at >= $3`);

export function isExpired(tx: Transaction, timer: SafetyTimer): timer is ExpiredTimer {
  return timer.state === 'running' && timer.alertAt !== null && timer.alertAt <= tx.timestamp;
}

/** Returns the timer in the state that its emergency has reached. */
export function applyEmergency(timer: SafetyTimer, emergency: Emergency): SafetyTimer {
  const { openedAt, recipients, acknowledgement, closedAt } = emergency;
  let updated: SafetyTimer = {
    ...(applyTimerEvent(timer, { type: 'miss', at: openedAt }) ?? timer),
    progress: getEmergencyProgress(emergency),
    teamAlertedAt: recipients[0]?.alertedAt ?? null,
    acknowledgedBy: acknowledgement?.userId ?? null,
  };
  const escalatedAt = recipients.find(({ group }) => group !== 'teamManagers')?.alertedAt;
  if (escalatedAt) updated = applyTimerEvent(updated, { type: 'escalate', at: escalatedAt }) ?? updated;
  if (closedAt) updated = applyTimerEvent(updated, { type: 'cancel', at: closedAt }) ?? updated;
  return updated;
}

/** By timer id. An expired timer has an emergency only while the scheduler is working through a backlog. */
async function findEmergencies(tx: Transaction, timers: ExpiredTimer[]): Promise<Map<string, Emergency>> {
  const alertAtByTimerId = new Map(timers.map(({ id, alertAt }) => [id, alertAt]));
  const [earliestAlertAt] = [...alertAtByTimerId.values()].sort();
  const subjectIds = timers.map(({ userId }) => userId);
  const candidates = await tx.findPrepared('emergency', FIND_RECENT_EMERGENCIES, [
    subjectIds,
    earliestAlertAt,
  ]);
  // A timer that was extended after an alarm also has an emergency for its earlier deadline.
  const emergencies = candidates.filter(({ refId, openedAt }) => alertAtByTimerId.get(refId) === openedAt);
  return new Map(emergencies.map((emergency) => [emergency.refId, emergency]));
}

/** Opens the emergency of each timer that has none, and passes every timer's emergency to `onEmergency`. */
export async function ensureEmergencies(
  tx: Transaction,
  timers: ExpiredTimer[],
  onEmergency?: (timer: ExpiredTimer, emergency: Emergency) => void,
): Promise<void> {
  if (timers.length === 0) return;
  const subjectIds = timers.map(({ userId }) => userId);
  const [emergencies, lastKnownStates] = await Promise.all([
    findEmergencies(tx, timers),
    readLastKnownStates(tx, subjectIds),
    preloadRouting(tx, subjectIds),
  ]);
  await tx.stageEach(timers, async (timer) => {
    const emergency =
      emergencies.get(timer.id) ??
      (await openEmergency(tx, {
        kind: 'timer',
        refId: timer.id,
        subjectId: timer.userId,
        openedAt: timer.alertAt,
        task: timer.task,
        position: null,
        ...lastKnownStates.get(timer.userId),
      }));
    onEmergency?.(timer, emergency);
  });
}

/** Returns `timer` as missed if its emergency has opened but the scheduler has not updated the timer yet. */
export async function reconcileTimer(tx: Transaction, timer: SafetyTimer): Promise<SafetyTimer> {
  if (!isExpired(tx, timer)) return timer;
  const emergency = (await findEmergencies(tx, [timer])).get(timer.id);
  return emergency ? applyEmergency(timer, emergency) : timer;
}
