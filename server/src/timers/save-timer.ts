import { toTimestamp } from '@safety/core/time';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule } from '@safety/core/timers/schedule';
import type { Transaction } from '../engine/writes/transaction';

/** Returns the timer with the deadline that its state calls for. */
export function scheduleTimer(timer: SafetyTimer, now: number): SafetyTimer {
  const { reminderTime, dueTime, missedTime } = getTimerSchedule(timer);
  const deadlineTime = [reminderTime, dueTime].find((time) => time > now) ?? missedTime;
  return {
    ...timer,
    alertAt: toTimestamp(missedTime),
    deadlineAt: timer.state === 'running' ? toTimestamp(deadlineTime) : null,
  };
}

export function saveTimer(tx: Transaction, timer: SafetyTimer): void {
  tx.upsert('safetyTimer', scheduleTimer(timer, tx.now));
}
