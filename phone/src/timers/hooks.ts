import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useOutboxEntries } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { findLatestTimer, getTimerStatus, type TimerStatus } from '@safety/client/timers/timer-status';
import { SECOND_MS } from '@safety/core/time';
import type { SafetyTimer } from '@safety/core/timers/records';
import { useMemo } from 'react';
import { useFormatter, useTranslate } from '../ui/locale';
import { describeTimer, type TimerDescription } from './wording';

export function useLatestTimer(): SafetyTimer | undefined {
  const timers = useRecords('safetyTimer');
  const userId = useUser().id;
  return useMemo(() => findLatestTimer(timers, userId), [timers, userId]);
}

/** Renders its component again every second. */
export function useTimerStatus(timer: SafetyTimer): { status: TimerStatus; description: TimerDescription } {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useServerTime(SECOND_MS);
  const status = getTimerStatus(timer, useOutboxEntries(), now);
  return { status, description: describeTimer(timer, status, now, { t, formatter }) };
}
