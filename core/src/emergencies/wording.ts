import type { Translate } from '../i18n';
import { KIND_NAMES, messages, OUTCOME_NAMES, TIMELINE_MESSAGES } from './messages';
import type { Emergency, TimelineEntry } from './records';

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
  return markDrill(t(KIND_NAMES[kind]), drill, t);
}

/** Who has taken the emergency, or how it ended. */
export function formatEmergencyStatus(
  { supersededById, closedBy, outcome, acknowledgement }: Emergency,
  t: Translate,
): string {
  if (supersededById) return t(messages.superseded);
  if (closedBy && outcome)
    return `${t(OUTCOME_NAMES[outcome])} · ${t(TIMELINE_MESSAGES.closed, { names: closedBy.name })}`;
  return acknowledgement
    ? t(TIMELINE_MESSAGES.acknowledged, { names: acknowledgement.name })
    : t(messages.unacknowledged);
}

/** One line, without the entry's times or `note`. */
export function formatTimelineEntry({ event, people, delivery }: TimelineEntry, t: Translate): string {
  const names = people.map(({ name }) => name);
  return t(TIMELINE_MESSAGES[event], { ...delivery, names: formatNames(names, t), count: names.length });
}
