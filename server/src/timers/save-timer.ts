import { toTimestamp } from '@safety/core/time';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule } from '@safety/core/timers/schedule';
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
