import { getPushDefinition } from '@safety/core/alert-kinds';
import { SECOND_MS, type CancelTimeout } from '@safety/core/time';
import { GRACE_PERIOD_MS, type TimerSchedule } from '@safety/core/timers/schedule';
import { isEqual } from 'es-toolkit';
import type { DeviceStatus } from '../shell/device-status';
import type { FeatureContext, FeatureService } from '../shell/feature';

/**
 * With the subject they make fixed ids, so that a new run of the app replaces or cancels what an earlier run
 * scheduled. The first two ids are push kinds, so the server's push replaces them instead of adding a duplicate.
 */
const PROMPT_NAMES = ['reminder', 'due', 'due_repeat', 'unsent'] as const;
type PromptName = (typeof PROMPT_NAMES)[number];

const VIBRATION_INTERVAL_MS = 10 * SECOND_MS;

interface Prompt {
  refId: string;
  title: string;
  body: string;
  time: number;
}

export type Prompts = Partial<Record<PromptName, Prompt>>;

export function planSchedulePrompts(
  refId: string,
  { reminderTime, dueTime }: TimerSchedule,
  { reminderTitle, dueTitle, body }: Record<'reminderTitle' | 'dueTitle' | 'body', string>,
): Prompts {
  return {
    reminder: { refId, title: reminderTitle, body, time: reminderTime },
    due: { refId, title: dueTitle, body, time: dueTime },
    due_repeat: { refId, title: dueTitle, body, time: dueTime + GRACE_PERIOD_MS / 2 },
  };
}

function getSchedulingAccess({ permissions, alarmSettings }: DeviceStatus): object {
  return { notifications: permissions.notifications, exactAlarms: alarmSettings.exactAlarms };
}

/** Keeps the system's scheduled notifications in step with `planPrompts`, so they fire with the app closed. */
export function startPrompts(
  context: FeatureContext,
  subject: 'timer' | 'journey',
  planPrompts: () => Prompts,
): FeatureService {
  const { session, device, deviceStatus } = context;
  let scheduled: Prompts | null = null;
  let cancelVibration: CancelTimeout | null = null;
  let lastScheduling = Promise.resolve();

  async function schedulePrompt(name: PromptName, prompt: Prompt | undefined): Promise<void> {
    const id = `${subject}_${name}`;
    // Scheduling alone would leave a prompt for the previous interval in the tray.
    await device.notifications.cancel(id);
    const delayMs = prompt ? prompt.time - session.getServerTime() : 0;
    if (!prompt || delayMs <= 0) return;
    const { refId, title, body } = prompt;
    const kind = name === 'reminder' ? (`${subject}_reminder` as const) : (`${subject}_due` as const);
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
    const changedNames = PROMPT_NAMES.filter(
      (name) => !scheduled || !isEqual(scheduled[name], prompts[name]),
    );
    scheduled = prompts;
    for (const name of changedNames)
      lastScheduling = lastScheduling
        .then(() => schedulePrompt(name, prompts[name]))
        .catch(device.reportError);
    if (!changedNames.includes('due')) return;
    cancelVibration?.();
    if (prompts.due) scheduleVibration(prompts.due.time);
  }

  const updatePrompts = (): void => applyPrompts(planPrompts());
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
