import { timerCommands } from '@safety/core/timers/commands';
import type { SafetyTimer } from '@safety/core/timers/records';
import { EXTENSION_MS, getTimerSchedule, MAX_EXTENSIONS } from '@safety/core/timers/schedule';
import { sortBy } from 'es-toolkit';
import { isPending, type OutboxEntry } from '../outbox/outbox-entry';

export type TimerStatus =
  | 'startUnsent'
  | 'extensionUnsent'
  | 'shorteningUnsent'
  | 'checkInUnsent'
  | 'cancelUnsent'
  | 'running'
  /** Running again, since someone closed its alarm. */
  | 'resumed'
  /** A late OK or END came in an unsigned text, which leaves the alarm open. */
  | 'runningWithAlarm'
  | 'endedWithAlarm'
  | 'due'
  /** The grace period is over, but the phone has not heard what the server did. */
  | 'overdue'
  | 'missed'
  | 'checkedIn'
  | 'cancelled'
  | 'closedByOther';

const UNSENT_STATUSES = {
  extend: 'extensionUnsent',
  shorten: 'shorteningUnsent',
  check_in: 'checkInUnsent',
  finish: 'checkInUnsent',
  cancel: 'cancelUnsent',
} as const;

/** The user's open timer, or else the one that ended last. */
export function findLatestTimer(timers: readonly SafetyTimer[], userId: string): SafetyTimer | undefined {
  const ownTimers = timers.filter((timer) => timer.userId === userId);
  return ownTimers.find(({ endedAt }) => endedAt === null) ?? sortBy(ownTimers, ['endedAt']).at(-1);
}

/** Undefined if the server has answered every write to `timer`. */
function getUnsentStatus(timer: SafetyTimer, entries: OutboxEntry[]): TimerStatus | undefined {
  const lastEntry = entries.filter((entry) => isPending(entry) && entry.recordId === timer.id).at(-1);
  if (timer.alertAt === null && timer.endedAt === null) return 'startUnsent';
  if (lastEntry?.command !== timerCommands.updateTimer.name) return undefined;
  return UNSENT_STATUSES[timerCommands.updateTimer.body.parse(lastEntry.body).action];
}

export function getTimerStatus(timer: SafetyTimer, entries: OutboxEntry[], now: number): TimerStatus {
  const unsentStatus = getUnsentStatus(timer, entries);
  if (unsentStatus) return unsentStatus;
  if (timer.progress?.closedByName) return 'closedByOther';
  if (timer.endedAt && timer.hasUnconfirmedAlarm) return 'endedWithAlarm';
  if (timer.endedAt) return timer.state === 'checked_in' ? 'checkedIn' : 'cancelled';
  if (timer.state !== 'running') return 'missed';
  const { dueTime, missedTime } = getTimerSchedule(timer);
  if (now >= missedTime) return 'overdue';
  if (now >= dueTime) return 'due';
  if (timer.hasUnconfirmedAlarm) return 'runningWithAlarm';
  return (timer.resumedAt ?? '') > (timer.lastCheckInAt ?? '') ? 'resumed' : 'running';
}

/** The user's timers that the server will raise unless a queued write reaches it. */
export function listUnconfirmedTimers(timers: readonly SafetyTimer[], entries: OutboxEntry[]): SafetyTimer[] {
  const updatedIds = new Set(
    entries
      .filter((entry) => isPending(entry) && entry.command === timerCommands.updateTimer.name)
      .map(({ recordId }) => recordId),
  );
  return updatedIds.size === 0
    ? []
    : timers.filter(({ id, alertAt }) => alertAt !== null && updatedIds.has(id));
}

/** False too once the timer is so overdue that an extension would leave its alarm on. */
export function canExtendTimer(timer: SafetyTimer, now: number): boolean {
  return timer.extensions < MAX_EXTENSIONS && now < getTimerSchedule(timer).missedTime + EXTENSION_MS;
}
