import { getEmergencyProgress } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import { applyTimerEvent } from '@safety/core/timers/machine';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule } from '@safety/core/timers/schedule';
import { enqueuePushes, type Push } from '../channels/push';
import { openEmergency } from '../emergencies/lifecycle';
import { readLastKnownStates, type LastKnownState } from '../emergencies/positions';
import { preloadRouting } from '../emergencies/routing';
import { handleDeadlines } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Saves the timer with the deadline that its state calls for. */
export function saveTimer(tx: Transaction, timer: SafetyTimer): void {
  const { reminderTime, dueTime, missedTime } = getTimerSchedule(timer);
  const deadlineTime = [reminderTime, dueTime].find((time) => time > tx.now) ?? missedTime;
  tx.save('safetyTimer', {
    ...timer,
    alertAt: toTimestamp(missedTime),
    deadlineAt: timer.state === 'running' ? toTimestamp(deadlineTime) : null,
  });
}

async function markMissed(
  tx: Transaction,
  timer: SafetyTimer,
  missedAt: string,
  lastKnown: LastKnownState | undefined,
): Promise<void> {
  const missedTimer = applyTimerEvent(timer, { type: 'miss', at: missedAt });
  if (!missedTimer) throw new Error(`Timer ${timer.id} has a deadline in state "${timer.state}"`);
  const emergency = await openEmergency(tx, {
    kind: 'timer',
    refId: timer.id,
    subjectId: timer.userId,
    openedAt: missedAt,
    task: timer.task,
    position: null,
    ...lastKnown,
  });
  saveTimer(tx, { ...missedTimer, progress: getEmergencyProgress(emergency) });
}

export const timerDeadlines = handleDeadlines('safetyTimer', async (tx, timers) => {
  const overdueUserIds = timers
    .filter((timer) => tx.now >= getTimerSchedule(timer).missedTime)
    .map(({ userId }) => userId);
  const [lastKnownStates] = await Promise.all([
    readLastKnownStates(tx, overdueUserIds),
    preloadRouting(tx, overdueUserIds),
  ]);
  const prompts: Push[] = [];
  for (const timer of timers) {
    const { dueTime, missedTime } = getTimerSchedule(timer);
    if (tx.now >= missedTime) {
      await markMissed(tx, timer, toTimestamp(missedTime), lastKnownStates.get(timer.userId));
    } else {
      prompts.push({
        recipientId: timer.userId,
        kind: tx.now >= dueTime ? 'timer_due' : 'timer_reminder',
        refId: timer.id,
      });
      saveTimer(tx, timer);
    }
  }
  await enqueuePushes(tx, prompts);
});
