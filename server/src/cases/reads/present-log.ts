import type { CaseEvent } from '@safety/core/cases/events';
import type { CaseEntry } from '@safety/core/cases/records';
import type { CaseLogEntry } from '@safety/core/cases/views';
import { indexRedactions } from '@safety/core/cases/visible-entries';
import type { Person } from '@safety/core/emergencies/causes';
import { sortBy } from 'es-toolkit';
import type { LogNames } from './names';

/** `typedLabels` has the names of people without an account, and the titles of actions, by id. */
function getSubject(
  event: CaseEvent,
  { getPerson, getLinkLabel }: LogNames,
  typedLabels: Map<string, string>,
): string {
  if (event.type === 'addressed') return event.handlerIds.map((id) => getPerson(id).name).join(', ');
  if ('userId' in event) return getPerson(event.userId).name;
  if ('link' in event) return getLinkLabel(event.link.id);
  if ('personId' in event) return typedLabels.get(event.personId) ?? getPerson(event.personId).name;
  return 'actionId' in event ? (typedLabels.get(event.actionId) ?? '') : '';
}

/** Sorted by when each entry was written, which for one written offline is before it arrived. */
export function presentLog(entries: CaseEntry[], names: LogNames): CaseLogEntry[] {
  const redactions = indexRedactions(entries);
  const getAuthor = ({ authorId }: CaseEntry): Person | null => (authorId ? names.getPerson(authorId) : null);
  const typedLabels = new Map<string, string>();
  const logEntries: CaseLogEntry[] = [];

  for (const entry of entries) {
    const { id, event, at, receivedAt, isCoerced } = entry;
    if (event.type === 'person_added' && event.name) typedLabels.set(event.personId, event.name);
    if ('actionId' in event && 'title' in event && event.title) typedLabels.set(event.actionId, event.title);
    const redaction = redactions.get(id);
    logEntries.push({
      id,
      event,
      at,
      receivedAt,
      isCoerced,
      author: getAuthor(entry),
      subject: getSubject(event, names, typedLabels),
      text: 'text' in event ? event.text : null,
      ownerName: 'ownerId' in event && event.ownerId ? names.getPerson(event.ownerId).name : null,
      redaction: redaction ? { by: getAuthor(redaction), at: redaction.at } : null,
    });
  }
  return sortBy(logEntries, ['at']);
}
