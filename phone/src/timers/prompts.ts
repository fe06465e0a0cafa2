import { findLatestTimer, getTimerStatus, listUnconfirmedTimers } from '@safety/client/timers/timer-status';
import type { SafetyTimer } from '@safety/core/timers/records';
import { getTimerSchedule, GRACE_PERIOD_MS } from '@safety/core/timers/schedule';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { messages } from './messages';
import { planSchedulePrompts, startPrompts, type Prompts } from './prompt-scheduler';
import { STATUS_TITLES } from './status-messages';
import { describeTimer } from './wording';

function planCheckInPrompts(timer: SafetyTimer | undefined, { t, locale }: FeatureContext): Prompts {
  if (timer?.endedAt !== null) return {};
  const schedule = getTimerSchedule(timer);
  return planSchedulePrompts(timer.id, schedule, {
    reminderTitle: t(messages.reminderTitle, {
      time: locale.getState().formatter.formatTime(schedule.dueTime),
    }),
    dueTitle: t(STATUS_TITLES.due),
    body: t(timer.alertAt ? messages.startHint : STATUS_TITLES.startUnsent),
  });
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
  return { ...prompts, unsent: { refId: unconfirmed.id, title, body: message, time } };
}

export function startTimerPrompts(context: FeatureContext): FeatureService {
  return startPrompts(context, 'timer', () => planPrompts(context));
}
