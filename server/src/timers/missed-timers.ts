import { getEmergencyProgress, type Emergency } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import { applyTimerEvent } from '@safety/core/timers/machine';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule } from '@safety/core/timers/schedule';
import { openEmergency } from '../emergencies/lifecycle';
import { readLastKnownStates } from '../emergencies/positions';
import { preloadRouting } from '../emergencies/routing';
import type { Transaction } from '../engine/writes/transaction';
import { saveTimer } from './save-timer';

export function isExpired(tx: Transaction, timer: SafetyTimer): boolean {
  return getTimerSchedule(timer).missedTime <= tx.now;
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

export async function markMissed(tx: Transaction, timers: SafetyTimer[]): Promise<void> {
  if (timers.length === 0) return;
  const subjectIds = timers.map(({ userId }) => userId);
  const [lastKnownStates] = await Promise.all([
    readLastKnownStates(tx, subjectIds),
    preloadRouting(tx, subjectIds),
  ]);
  await tx.stageEach(timers, async (timer) => {
    const { id: refId, userId: subjectId, task } = timer;
    const openedAt = toTimestamp(getTimerSchedule(timer).missedTime);
    const emergency = await openEmergency(tx, {
      kind: 'timer',
      refId,
      subjectId,
      openedAt,
      task,
      position: null,
      ...lastKnownStates.get(subjectId),
    });
    saveTimer(tx, applyEmergency(timer, emergency));
  });
}
