import { MINUTE_MS } from '../time';
import type { SafetyTimer } from './records';

export const MIN_TIMER_MINUTES = 5;
export const MAX_TIMER_MINUTES = 480;
export const MAX_EXTENSIONS = 4;
export const EXTENSION_MS = 15 * MINUTE_MS;
export const GRACE_PERIOD_MS = 2 * MINUTE_MS;

const REMINDER_LEAD_MS = 5 * MINUTE_MS;
const SHORT_TIMER_REMINDER_LEAD_MS = MINUTE_MS;

export interface TimerSchedule {
  reminderTime: number;
  dueTime: number;
  missedTime: number;
}

export function getTimerSchedule(
  timer: Pick<SafetyTimer, 'dueAt' | 'minutes' | 'extensions' | 'shortening'>,
): TimerSchedule {
  const dueTime = Date.parse(timer.dueAt);
  const durationMs = (timer.shortening ?? timer).minutes * MINUTE_MS + timer.extensions * EXTENSION_MS;
  const leadMs = durationMs > REMINDER_LEAD_MS ? REMINDER_LEAD_MS : SHORT_TIMER_REMINDER_LEAD_MS;
  return { reminderTime: dueTime - leadMs, dueTime, missedTime: dueTime + GRACE_PERIOD_MS };
}

/** When the server next has something to do: remind, say that it is due, or raise the alarm. */
export function getNextDeadlineTime(
  { reminderTime, dueTime, missedTime }: TimerSchedule,
  now: number,
): number {
  return [reminderTime, dueTime].find((time) => time > now) ?? missedTime;
}
