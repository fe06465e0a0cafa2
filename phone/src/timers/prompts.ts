import { findLatestTimer, getTimerStatus, listUnconfirmedTimers } from '@safety/client/timers/timer-status';
import { getPushDefinition } from '@safety/core/alert-kinds';
import { SECOND_MS, type CancelTimeout } from '@safety/core/time';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule, GRACE_PERIOD_MS } from '@safety/core/timers/schedule';
import { isEqual } from 'es-toolkit';
import type { DeviceStatus } from '../shell/device-status';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { messages } from './messages';
import { STATUS_TITLES } from './status-messages';
import { describeTimer } from './wording';

/**
 * Fixed, so that a new run of the app replaces or cancels what an earlier run scheduled.
 * The first two are push kinds, so the server's push replaces them instead of adding a duplicate.
 */
const PROMPT_IDS = ['timer_reminder', 'timer_due', 'timer_due_repeat', 'timer_unsent'] as const;
type PromptId = (typeof PROMPT_IDS)[number];

const VIBRATION_INTERVAL_MS = 10 * SECOND_MS;

interface Prompt {
  kind: 'timer_reminder' | 'timer_due';
  refId: string;
  title: string;
  body: string;
  time: number;
}

type Prompts = Partial<Record<PromptId, Prompt>>;

function planCheckInPrompts(timer: SafetyTimer | undefined, { t, locale }: FeatureContext): Prompts {
  if (timer?.endedAt !== null) return {};
  const { reminderTime, dueTime } = getTimerSchedule(timer);
  const due = {
    kind: 'timer_due',
    refId: timer.id,
    title: t(STATUS_TITLES.due),
    body: t(timer.alertAt ? messages.startHint : STATUS_TITLES.startUnsent),
  } as const;
  const reminderTitle = t(messages.reminderTitle, { time: locale.getState().formatter.formatTime(dueTime) });
  return {
    timer_reminder: { ...due, kind: 'timer_reminder', title: reminderTitle, time: reminderTime },
    timer_due: { ...due, time: dueTime },
    timer_due_repeat: { ...due, time: dueTime + GRACE_PERIOD_MS / 2 },
  };
}

function planPrompts(context: FeatureContext): Prompts {
  const { session, locale } = context;
  const timers = session.view.list('safetyTimer');
  const { entries } = session.outbox.state.getState();
  const prompts = planCheckInPrompts(findLatestTimer(timers, session.getUser().id), context);

  // Warns a user who has checked in or extended without a connection, at the due time that the server holds.
  const [unconfirmed] = listUnconfirmedTimers(timers, entries);
  if (!unconfirmed?.alertAt) return prompts;
  const time = Date.parse(unconfirmed.alertAt) - GRACE_PERIOD_MS;
  const { title, message } = describeTimer(
    unconfirmed,
    getTimerStatus(unconfirmed, entries, time),
    time,
    locale.getState(),
  );
  return {
    ...prompts,
    timer_unsent: { kind: 'timer_due', refId: unconfirmed.id, title, body: message, time },
  };
}

function getSchedulingAccess({ permissions, alarmSettings }: DeviceStatus): object {
  return { notifications: permissions.notifications, exactAlarms: alarmSettings.exactAlarms };
}

/** Keeps the system's scheduled notifications in step with the user's timer, so they fire with the app closed. */
export function startTimerPrompts(context: FeatureContext): FeatureService {
  const { session, device, deviceStatus } = context;
  let scheduled: Prompts | null = null;
  let cancelVibration: CancelTimeout | null = null;
  let lastScheduling = Promise.resolve();

  async function schedulePrompt(id: PromptId, prompt: Prompt | undefined): Promise<void> {
    // Scheduling alone would leave a prompt for the previous interval in the tray.
    await device.notifications.cancel(id);
    const delayMs = prompt ? prompt.time - session.getServerTime() : 0;
    if (!prompt || delayMs <= 0) return;
    const { kind, refId, title, body } = prompt;
    return device.notifications.schedule({
      id,
      title,
      body,
      delayMs,
      urgency: getPushDefinition(kind).urgency,
      payload: { kind, refId },
    });
  }

  /** Vibrates throughout the grace period, which works even if notifications are denied. */
  function scheduleVibration(dueTime: number): void {
    const now = session.getServerTime();
    if (now >= dueTime + GRACE_PERIOD_MS) return;
    if (now >= dueTime) device.vibrate('alarm');
    cancelVibration = device.clock.setTimeout(
      () => scheduleVibration(dueTime),
      now < dueTime ? dueTime - now : VIBRATION_INTERVAL_MS,
    );
  }

  function applyPrompts(prompts: Prompts): void {
    const changedIds = PROMPT_IDS.filter((id) => !scheduled || !isEqual(scheduled[id], prompts[id]));
    scheduled = prompts;
    for (const id of changedIds)
      lastScheduling = lastScheduling.then(() => schedulePrompt(id, prompts[id])).catch(device.reportError);
    if (!changedIds.includes('timer_due')) return;
    cancelVibration?.();
    if (prompts.timer_due) scheduleVibration(prompts.timer_due.time);
  }

  const updatePrompts = (): void => applyPrompts(planPrompts(context));
  const subscriptions = [
    session.view.subscribe(updatePrompts),
    session.outbox.state.subscribe(updatePrompts),
    // iOS may refuse what is scheduled before the user allows notifications, and Android leaves it inexact.
    deviceStatus.subscribe((status, previous) => {
      if (!status || !previous || isEqual(getSchedulingAccess(status), getSchedulingAccess(previous))) return;
      scheduled = null;
      updatePrompts();
    }),
  ];
  updatePrompts();
  return {
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      applyPrompts({});
    },
  };
}
