import { formatDuration, joinParts, type Formatter } from '../formatting';
import { getMessage, type Translate } from '../i18n';
import { MINUTE_MS } from '../time';
import { translateStep } from './built-in-steps';
import { isSafeOutcome, type Cause } from './causes';
import { handlingMessages } from './handling-messages';
import { GROUP_NAMES, KIND_NAMES, messages, OUTCOME_NAMES, TIMELINE_MESSAGES } from './messages';
import type { Emergency, Recipient } from './records';
import type { TimelineEntry } from './timeline';

/** Lists `names`, followed by how many of `totalCount` are left out. */
export function formatNames(names: string[], t: Translate, totalCount = names.length): string {
  const list = names.join(t(messages.nameSeparator));
  return totalCount > names.length
    ? t(messages.moreNames, { names: list, count: totalCount - names.length })
    : list;
}

export function markDrill(title: string, isDrill: boolean | undefined, t: Translate): string {
  return isDrill ? t(messages.drillTitle, { title }) : title;
}

export function formatEmergencyKind(
  { kind, drill }: Pick<Emergency, 'kind' | 'drill'>,
  t: Translate,
): string {
  return markDrill(t(getMessage(KIND_NAMES, kind)), drill, t);
}

/** Who has taken the emergency, or how it ended. */
export function formatEmergencyStatus(
  { supersededById, closedBy, outcome, acknowledgement, lastHolder }: Emergency,
  t: Translate,
): string {
  if (supersededById) return t(messages.superseded);
  if (closedBy && outcome)
    return `${t(getMessage(OUTCOME_NAMES, outcome))} · ${t(TIMELINE_MESSAGES.closed, { names: closedBy.name })}`;
  if (acknowledgement) {
    const { name, remindedAt, handover } = acknowledgement;
    return joinParts([
      t(TIMELINE_MESSAGES.acknowledged, { names: name }),
      remindedAt && t(messages.acknowledgeAgain),
      handover && t(messages.awaitingHandover, { name: handover.name }),
    ]);
  }
  return lastHolder
    ? joinParts([t(messages.acknowledgeAgain), t(messages.lastHolder, { name: lastHolder.name })])
    : t(messages.unacknowledged);
}

/** The label of the button that closes an emergency with `outcome`. */
export function formatCloseLabel(outcome: string | null, t: Translate): string {
  return t(
    outcome && !isSafeOutcome(outcome)
      ? handlingMessages.closeWithoutAllClear
      : handlingMessages.sendAllClear,
  );
}

/** One line, without the entry's times or `note`. */
export function formatTimelineEntry(
  { event, people, delivery, deliveries = [], causeKind, stepText = '', holdMinutes = 0 }: TimelineEntry,
  t: Translate,
): string {
  const names = people.map(({ name }) => name);
  const cause = causeKind ? t(getMessage(KIND_NAMES, causeKind)) : '';
  const isPartial = event === 'acknowledged' && causeKind !== undefined;
  return t(isPartial ? handlingMessages.partlyAcknowledged : getMessage(TIMELINE_MESSAGES, event), {
    ...delivery,
    cause,
    names: formatNames(names, t),
    name: names[0] ?? '',
    otherName: names[1] ?? '',
    count: names.length,
    step: translateStep(stepText, t),
    duration: formatDuration(holdMinutes * MINUTE_MS, t),
    attempts: joinParts(
      deliveries.map((attempt) => t(TIMELINE_MESSAGES.delivery, { ...attempt, names: '', count: 0 })),
    ),
  });
}

export function formatCauseStatus(
  { endedAt, finding }: Pick<Cause, 'endedAt' | 'finding'>,
  t: Translate,
): string {
  if (finding) return t(getMessage(OUTCOME_NAMES, finding.outcome));
  return t(endedAt ? handlingMessages.causeEnded : handlingMessages.causeOpen);
}

/** When a recipient was alerted and, unless they stepped in before that, as a member of what. */
export function formatAlerting(
  { alertedAt, stepIndex, assignment, group }: Recipient,
  now: number,
  { t, formatter }: { t: Translate; formatter: Formatter },
): string {
  return joinParts([
    formatter.formatRecentTime(alertedAt, now),
    stepIndex !== null && t(GROUP_NAMES[assignment ?? group]),
  ]);
}

export function formatBatteryLevel(level: number | null, t: Translate): string {
  return level === null ? t(handlingMessages.unknown) : t(handlingMessages.percent, { value: level });
}
