import { usePendingWrites } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { formatCountdown } from '@safety/core/formatting';
import type { Tone } from '@safety/core/palette';
import { SECOND_MS } from '@safety/core/time';
import type { SafetyTimer } from '@safety/core/timers/records';
import type { ReactNode } from 'react';
import { useFormatter, useTranslate } from '../ui/locale';
import { Readout } from '../ui/readout';
import { messages } from './messages';

export function useCountdown(timer: SafetyTimer): { caption: string; value: string; tone: Tone | undefined } {
  const t = useTranslate();
  const intervalStartTime = Date.parse(timer.lastCheckInAt ?? timer.startedAt);
  // The last tick can precede the interval's start, which would show a second too many.
  const remainingMs = Date.parse(timer.dueAt) - Math.max(useServerTime(SECOND_MS), intervalStartTime);
  const onTimeTone = usePendingWrites(timer.id).length > 0 ? 'caution' : undefined;
  const isOverdue = remainingMs <= 0;
  return {
    caption: t(isOverdue ? messages.overdueBy : messages.timeLeft),
    value: formatCountdown(Math.abs(remainingMs)),
    tone: isOverdue ? 'danger' : onTimeTone,
  };
}

export function TimerReadout({ timer }: { timer: SafetyTimer }): ReactNode {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const countdown = useCountdown(timer);
  return <Readout {...countdown} detail={t(messages.dueAt, { time: formatTime(timer.dueAt) })} />;
}
