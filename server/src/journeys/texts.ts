import type { EmergencySubject } from '@safety/core/emergencies/subjects';
import { formatNames } from '@safety/core/emergencies/wording';
import { createFormatter } from '@safety/core/formatting';
import { getTranslator, type Language } from '@safety/core/i18n';
import { journeyAlertMessages } from '@safety/core/journeys/alert-messages';
import {
  findCurrentJourney,
  getJourneySchedule,
  getLastReachedIndex,
  getNextWaypoint,
  isOnLastLeg,
  listTravellerNames,
} from '@safety/core/journeys/progress';
import { isUnderWay, type Journey } from '@safety/core/journeys/records';
import { createDelay } from '@safety/core/journeys/reports';
import type { JourneyUpdate } from '@safety/core/journeys/transitions';
import { textMessages } from '@safety/core/texts/messages';
import { MINUTE_MS } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { compact } from 'es-toolkit';
import type { TextCommand, TextedCommand } from '../channels/text-commands';
import { Routing } from '../emergencies/routing';
import { hasVisibleAlarm } from '../emergencies/visible-alarm';
import type { Feature } from '../engine/feature';
import type { ReadTransaction } from '../engine/writes/transaction';
import { findOpenTimer } from '../timers/commands';
import { findJourneysUnderWay } from './find-journeys';
import { messages } from './messages';
import { updateJourney } from './update-journey';

/** A text does not name its waypoint. Within this time of a check-in, it is taken to repeat that one. */
const REPEATED_TEXT_WINDOW_MS = 10 * MINUTE_MS;
const MAX_TEXTED_NAMES = 6;

function formatJourneyState(journey: Journey, language: Language, now: number): string {
  const t = getTranslator(language);
  if (journey.endedAt) return t(journeyAlertMessages.ended);
  if (!journey.departedAt) return t(messages.planned);
  const { name, dueAt } = getNextWaypoint(journey);
  // A duration, because the server does not know the travellers' time zone.
  const minutes = Math.floor((Date.parse(dueAt) - now) / MINUTE_MS);
  if (minutes < 1) return t(messages.overdue, { name });
  return t(messages.next, { name, duration: createFormatter(language).formatDuration(minutes * MINUTE_MS) });
}

/** Any open alarm is named, since the traveller may believe that it has ended. */
export async function formatJourneyReply(
  tx: ReadTransaction,
  { userId, language }: Pick<Viewer, 'userId' | 'language'>,
  journey: Journey,
): Promise<string> {
  const state = formatJourneyState(journey, language, tx.now);
  const hasAlarm = journey.alarm?.isOpen === true || (await hasVisibleAlarm(tx, userId));
  const subject: EmergencySubject = {
    subjectId: journey.id,
    subjectType: 'journey',
    travellerIds: journey.userIds,
  };
  const lacksCover =
    isUnderWay(journey) && !(await Routing.load(tx, [subject], [])).hasCover(subject, 'journey');
  const t = getTranslator(language);
  return compact([
    state,
    lacksCover && t(textMessages.nobodyReachable),
    hasAlarm && t(textMessages.alarmStaysOpen),
  ]).join(' ');
}

/** Undefined for a delay whose minutes cannot be read. */
function toUpdate(
  journey: Journey,
  { verb, minutes }: TextedCommand,
  now: number,
): JourneyUpdate | undefined {
  if (verb === 'end') return { action: 'finish' };
  if (verb === 'delay') return minutes ? createDelay(journey, minutes, now) : undefined;
  const lastIndex = getLastReachedIndex(journey);
  const checkedInAt = journey.waypoints[lastIndex]?.checkedInAt ?? '';
  const isRepeat =
    lastIndex > 0 &&
    now - Date.parse(checkedInAt) < REPEATED_TEXT_WINDOW_MS &&
    now < getJourneySchedule(journey).reminderTime;
  return { action: 'check_in', waypointIndex: isRepeat ? lastIndex : lastIndex + 1 };
}

export const updateTextedJourney: TextCommand = async (tx, { command, sender, t }) => {
  const { verb, code, pin } = command;
  const isTimerVerb = verb === 'ok' || verb === 'end';
  if (code || !(isTimerVerb || verb === 'arrived' || verb === 'delay')) return null;
  const journey = findCurrentJourney(await findJourneysUnderWay(tx, sender.userId), sender.userId);
  if (!journey) return isTimerVerb ? null : { reply: t(messages.noJourney), isApplied: false };

  // A timer takes OK and END for itself. A mere OK never ends the watch.
  const isForTimer = isTimerVerb && (await findOpenTimer(tx, sender.userId)) !== undefined;
  const update = toUpdate(journey, command, tx.now);
  if (
    isForTimer ||
    (verb === 'ok' && isOnLastLeg(journey) && update?.waypointIndex !== getLastReachedIndex(journey))
  ) {
    const state = formatJourneyState(journey, sender.language, tx.now);
    return {
      reply: `${t(messages.notCheckedIn)} ${state} ${t(journeyAlertMessages.instructions)}`,
      isApplied: false,
    };
  }
  if (!update) return { reply: t(messages.delayUsage), isApplied: false };

  const call = { viewer: sender, params: journey, body: update, prepared: { pin }, issuedAt: tx.timestamp };
  await updateJourney(tx, { ...call, isTexted: true });
  const updated = await tx.require('journey', journey.id);
  const waypoint = update.action === 'check_in' && updated.waypoints[getLastReachedIndex(updated)];
  const lines = [
    waypoint && t(messages.checkedIn, { name: waypoint.name }),
    await formatJourneyReply(tx, sender, updated),
  ];
  return { reply: compact(lines).join(' '), isApplied: true, isVital: updated.endedAt !== null };
};

/** Adds the travellers and their progress to an SMS or email about a journey's emergency. */
export const loadJourneyLines: Feature['loadEmergencyLines'] = async (
  { loadRecords, recipient, now, t },
  emergencies,
) => {
  const journeyIds = emergencies
    .filter(({ subjectType }) => subjectType === 'journey')
    .map(({ subjectId }) => subjectId);
  const journeys = journeyIds.length > 0 ? await loadRecords('journey', journeyIds) : [];
  return ({ subjectId }) => {
    const journey = journeys.find(({ id }) => id === subjectId);
    const last = journey?.waypoints[getLastReachedIndex(journey)];
    if (!journey || !last?.checkedInAt) return { leading: [], trailing: [] };
    const names = listTravellerNames(journey);
    const leading = [
      t(messages.travellers, { names: formatNames(names.slice(0, MAX_TEXTED_NAMES), t, names.length) }),
      t(messages.lastWaypoint, {
        name: last.name,
        age: createFormatter(recipient.language).formatAge(last.checkedInAt, now),
      }),
      !journey.endedAt && t(messages.nextWaypoint, { name: getNextWaypoint(journey).name }),
    ];
    return { leading: compact(leading), trailing: [] };
  };
};
