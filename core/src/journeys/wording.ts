import { compact } from 'es-toolkit';
import { KIND_NAMES } from '../emergencies/messages';
import { formatCoordinates, joinParts, type Formatter } from '../formatting';
import { getMessage, type Translate } from '../i18n';
import type { Tone } from '../palette';
import { isolateText } from '../text-direction';
import { MINUTE_MS } from '../time';
import { awaitsApproval } from './access';
import type { TrackerPosition } from './endpoints';
import { journeyMessages as messages, LOG_MESSAGES } from './messages';
import { getJourneySchedule, getLastReachedIndex, getLastReportAt, getNextWaypoint } from './progress';
import type { Journey, LogEntry } from './records';

export interface WordingContext {
  t: Translate;
  formatter: Formatter;
  now: number;
}

interface StatusLabel {
  label: string;
  tone: Tone;
  isSolid?: boolean;
}

function getStateLabel(journey: Journey, { t, now }: WordingContext): StatusLabel {
  const { state, emergency, alarm } = journey;
  if (emergency?.isOpen && emergency.kind !== 'journey')
    return { label: t(getMessage(KIND_NAMES, emergency.kind)), tone: 'danger', isSolid: true };
  if (state === 'overdue' || emergency?.isOpen || alarm?.isOpen)
    return { label: t(messages.overdue), tone: 'danger', isSolid: true };
  if (state !== 'under_way') return { label: t(messages[state]), tone: 'neutral' };
  return getJourneySchedule(journey).dueTime <= now
    ? { label: t(messages.due), tone: 'caution', isSolid: true }
    : { label: t(messages.underWay), tone: 'accent' };
}

/** The journey's state, and any missing approval. */
export function listStatusLabels(journey: Journey, context: WordingContext): StatusLabel[] {
  const approval = context.t(journey.departedAt ? messages.unapproved : messages.awaitingApproval);
  return compact<StatusLabel | false>([
    getStateLabel(journey, context),
    awaitsApproval(journey) && { label: approval, tone: 'caution' },
  ]);
}

/** Empty once the journey has ended. */
export function formatNextWaypoint(journey: Journey, { t, formatter, now }: WordingContext): string {
  if (journey.endedAt) return '';
  const { name, dueAt } = getNextWaypoint(journey);
  return t(journey.departedAt ? messages.next : messages.leaves, {
    name,
    time: formatter.formatRecentTime(dueAt, now),
  });
}

/** The next waypoint and the last contact, which is the later of the last report and `positionAt`. */
export function formatMovement(
  journey: Journey,
  positionAt: string | undefined,
  context: WordingContext,
): string {
  const { t, formatter, now } = context;
  const contactAt =
    journey.departedAt &&
    compact([getLastReportAt(journey), positionAt])
      .sort()
      .at(-1);
  return joinParts([
    formatNextWaypoint(journey, context),
    contactAt && t(messages.lastContact, { age: formatter.formatAge(contactAt, now) }),
  ]);
}

/** Undefined if `trackerId` has reported no position. */
export function formatTrackerPosition(
  trackerId: string,
  positions: TrackerPosition[],
  { formatter, now }: Omit<WordingContext, 't'>,
): string | undefined {
  const position = positions.find((candidate) => candidate.trackerId === trackerId)?.position;
  return (
    position &&
    joinParts([isolateText(formatCoordinates(position), 'ltr'), formatter.formatAge(position.at, now)])
  );
}

export function listWaypointLines(
  journey: Journey,
  { t, formatter, now }: WordingContext,
): { name: string; text: string; isReached: boolean }[] {
  const lastIndex = getLastReachedIndex(journey);
  return journey.waypoints.map(({ name, dueAt, checkedInAt }, index) => {
    const reached = index === 0 ? messages.left : messages.checkedIn;
    const unreached = index < lastIndex || journey.endedAt ? messages.skipped : messages.expected;
    const time = formatter.formatRecentTime(checkedInAt ?? dueAt, now);
    return { name, text: t(checkedInAt ? reached : unreached, { time }), isReached: checkedInAt !== null };
  });
}

export function describeLogEntry(
  { waypoints, userIds }: Journey,
  { action, at, by, waypointIndex, minutes }: LogEntry,
  { t, formatter, now }: WordingContext,
): { title: string; text: string } {
  const isRelayed =
    !userIds.includes(by.userId) && ['depart', 'check_in', 'delay', 'finish'].includes(action);
  return {
    title: t(getMessage(LOG_MESSAGES, action), {
      name: waypoints[waypointIndex]?.name ?? '',
      duration: formatter.formatDuration(minutes * MINUTE_MS),
    }),
    text: joinParts([
      formatter.formatRecentTime(at, now),
      isRelayed ? t(messages.relayedBy, { name: by.name }) : by.name,
    ]),
  };
}
