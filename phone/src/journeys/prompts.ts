import { hasUnsentReport } from '@safety/client/journeys/journey-status';
import { findCurrentJourney, getJourneySchedule, selectOwnJourneys } from '@safety/core/journeys/progress';
import { GRACE_PERIOD_MS } from '@safety/core/timers/schedule';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { messages as timerMessages } from '../timers/messages';
import { planSchedulePrompts, startPrompts, type Prompts } from '../timers/prompt-scheduler';
import { messages } from './messages';
import { STATUS_TITLES } from './status-messages';
import { describeJourney } from './wording';

function planCheckInPrompts({ session, t, locale }: FeatureContext): Prompts {
  const journey = findCurrentJourney(session.view.list('journey'), session.getUser().id);
  if (!journey) return {};
  const schedule = getJourneySchedule(journey);
  return planSchedulePrompts(journey.id, schedule, {
    reminderTitle: t(messages.reminderTitle, {
      time: locale.getState().formatter.formatTime(schedule.dueTime),
    }),
    dueTitle: t(STATUS_TITLES.due),
    body: t(journey.alertAt ? timerMessages.startHint : STATUS_TITLES.departureUnsent),
  });
}

/** Warns a traveller who has reported without a connection, at the due time that the server holds. */
function planUnsentPrompt({ session, locale }: FeatureContext): Prompts {
  const { entries } = session.outbox.state.getState();
  const journey = selectOwnJourneys(session.view.list('journey'), session.getUser().id).find((candidate) =>
    hasUnsentReport(candidate, entries),
  );
  if (!journey?.alertAt) return {};
  const time = Date.parse(journey.alertAt) - GRACE_PERIOD_MS;
  const { title, message } = describeJourney(journey, 'reportUnsent', { ...locale.getState(), now: time });
  return { unsent: { refId: journey.id, title, body: message, time } };
}

export function startJourneyPrompts(context: FeatureContext): FeatureService {
  return startPrompts(context, 'journey', () => ({
    ...planCheckInPrompts(context),
    ...planUnsentPrompt(context),
  }));
}
