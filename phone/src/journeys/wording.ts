import type { JourneyStatus } from '@safety/client/journeys/journey-status';
import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import type { Message, Translate } from '@safety/core/i18n';
import { journeyAlertMessages } from '@safety/core/journeys/alert-messages';
import { journeyCommands } from '@safety/core/journeys/commands';
import type { Journey } from '@safety/core/journeys/records';
import type { WordingContext } from '@safety/core/journeys/wording';
import { textMessages } from '@safety/core/texts/messages';
import { statusHints } from '../timers/status-messages';
import { getUnsentHint, type TimerDescription } from '../timers/wording';
import { WRITE_NAMES } from './messages';
import { journeyHints, STATUS_TITLES } from './status-messages';

const STATUS_STYLES: Record<JourneyStatus, { tone: TimerDescription['tone']; hint: Message | 'unsent' }> = {
  planUnsent: { tone: 'caution', hint: 'unsent' },
  planned: { tone: 'neutral', hint: journeyHints.planned },
  departureUnsent: { tone: 'caution', hint: 'unsent' },
  reportUnsent: { tone: 'caution', hint: 'unsent' },
  watched: { tone: 'safe', hint: statusHints.running },
  resumed: { tone: 'caution', hint: statusHints.running },
  watchedWithAlarm: { tone: 'caution', hint: journeyHints.missed },
  endedWithAlarm: { tone: 'caution', hint: textMessages.alarmStaysOpen },
  due: { tone: 'alarm', hint: statusHints.due },
  overdue: { tone: 'alarm', hint: statusHints.alarmContinues },
  missed: { tone: 'alarm', hint: journeyHints.missed },
  ended: { tone: 'neutral', hint: journeyAlertMessages.endedText },
};

export function describeJourney(
  journey: Journey,
  status: JourneyStatus,
  { t, formatter, now }: WordingContext,
): TimerDescription {
  const { tone, hint } = STATUS_STYLES[status];
  return {
    tone,
    title: t(STATUS_TITLES[status], { name: journey.alarm?.closedByName ?? '' }),
    message: t(hint === 'unsent' ? getUnsentHint(journey, now) : hint, {
      time: formatter.formatRecentTime(journey.alertAt ?? now, now),
    }),
  };
}

export function describeJourneyWrite(
  { command, body }: OutboxEntry,
  { t }: { t: Translate },
): string | undefined {
  const { planJourney, updateJourney } = journeyCommands;
  if (command === planJourney.name) return t(WRITE_NAMES.plan);
  return command === updateJourney.name ? t(WRITE_NAMES[updateJourney.body.parse(body).action]) : undefined;
}
