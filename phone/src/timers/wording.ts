import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import type { TimerStatus } from '@safety/client/timers/timer-status';
import type { Formatter } from '@safety/core/formatting';
import type { Message, Translate } from '@safety/core/i18n';
import type { Tone } from '@safety/core/palette';
import { timerCommands } from '@safety/core/timers/commands';
import { textMessages } from '@safety/core/texts/messages';
import type { SafetyTimer } from '@safety/core/timers/records';
import { WRITE_NAMES } from './messages';
import { STATUS_TITLES, statusHints } from './status-messages';

export interface TimerDescription {
  tone: Tone | 'alarm';
  title: string;
  message: string;
}

const STATUS_STYLES: Record<TimerStatus, { tone: TimerDescription['tone']; hint: Message | 'unsent' }> = {
  startUnsent: { tone: 'caution', hint: 'unsent' },
  extensionUnsent: { tone: 'caution', hint: 'unsent' },
  shorteningUnsent: { tone: 'caution', hint: 'unsent' },
  checkInUnsent: { tone: 'caution', hint: 'unsent' },
  cancelUnsent: { tone: 'caution', hint: 'unsent' },
  running: { tone: 'safe', hint: statusHints.running },
  resumed: { tone: 'caution', hint: statusHints.running },
  runningWithAlarm: { tone: 'caution', hint: statusHints.missed },
  endedWithAlarm: { tone: 'caution', hint: textMessages.alarmStaysOpen },
  due: { tone: 'alarm', hint: statusHints.due },
  overdue: { tone: 'alarm', hint: statusHints.alarmContinues },
  missed: { tone: 'alarm', hint: statusHints.missed },
  checkedIn: { tone: 'safe', hint: statusHints.ended },
  cancelled: { tone: 'neutral', hint: statusHints.ended },
  closedByOther: { tone: 'caution', hint: statusHints.ended },
};

/** What happens on the server while a write has not reached it. */
export function getUnsentHint(
  { alertAt }: Pick<SafetyTimer, 'alertAt'>,
  now: number,
  status?: TimerStatus,
): Message {
  if (alertAt === null) return statusHints.retrying;
  if (now >= Date.parse(alertAt)) return statusHints.alarmContinues;
  return status === 'shorteningUnsent' ? statusHints.notAlertedSooner : statusHints.stillAlerted;
}

export function describeTimer(
  timer: SafetyTimer,
  status: TimerStatus,
  now: number,
  { t, formatter }: { t: Translate; formatter: Formatter },
): TimerDescription {
  const { tone, hint } = STATUS_STYLES[status];
  const instant = (hint === statusHints.ended ? timer.endedAt : timer.alertAt) ?? timer.dueAt;
  return {
    tone,
    title: t(STATUS_TITLES[status], { name: timer.progress?.closedByName ?? '' }),
    message: t(hint === 'unsent' ? getUnsentHint(timer, now, status) : hint, {
      time: formatter.formatRecentTime(instant, now),
    }),
  };
}

export function describeTimerWrite(
  { command, body }: OutboxEntry,
  { t }: { t: Translate },
): string | undefined {
  const { startTimer, updateTimer } = timerCommands;
  if (command === startTimer.name) return t(WRITE_NAMES.start);
  return command === updateTimer.name ? t(WRITE_NAMES[updateTimer.body.parse(body).action]) : undefined;
}
