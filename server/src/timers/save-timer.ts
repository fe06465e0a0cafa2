import { toTimestamp } from '@safety/core/time';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getNextDeadlineTime, getTimerSchedule } from '@safety/core/timers/schedule';
import type { Transaction } from '../engine/writes/transaction';

/** Returns the timer with the deadline that its state calls for. */
export function scheduleTimer(timer: SafetyTimer, now: number): SafetyTimer {
  const schedule = getTimerSchedule(timer);
  return {
    ...timer,
    alertAt: toTimestamp(schedule.missedTime),
    deadlineAt: timer.state === 'running' ? toTimestamp(getNextDeadlineTime(schedule, now)) : null,
  };
}

export function saveTimer(tx: Transaction, timer: SafetyTimer): void {
  tx.upsert('safetyTimer', scheduleTimer(timer, tx.now));
}
