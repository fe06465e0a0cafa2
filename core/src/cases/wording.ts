import { compact } from 'es-toolkit';
import { joinParts, type Formatter } from '../formatting';
import { getMessage, type Translate } from '../i18n';
import type { Tone } from '../palette';
import { caseMessages, eventNames, personStatusNames } from './messages';
import type { CaseLogEntry, PersonView } from './views';

export const PERSON_STATUS_TONES: Record<PersonView['status'], Tone> = {
  safe: 'safe',
  injured: 'caution',
  missing: 'danger',
  detained: 'danger',
  died: 'neutral',
  unknown: 'caution',
  alarm_open: 'danger',
};

export interface EntryWording {
  authorName: string;
  /** What happened. */
  summary: string;
  /** What the author typed or chose. It may be empty. */
  text: string;
  /** Who redacted it, and whether it was coerced. */
  warnings: string[];
}

type FormatDateTime = Formatter['formatDateTime'];

function formatEntryText(
  { event, ownerName }: CaseLogEntry,
  t: Translate,
  formatDateTime: FormatDateTime,
): string {
  switch (event.type) {
    case 'opened':
    case 'renamed':
      return event.title;
    case 'note':
    case 'message':
      return event.text;
    case 'action_added':
    case 'action_changed':
      return joinParts([
        ownerName && t(caseMessages.owner, { name: ownerName }),
        event.dueAt && t(caseMessages.due, { time: formatDateTime(event.dueAt) }),
      ]);
    case 'closed':
      return `${t(caseMessages.cause, { text: event.cause })}\n${t(caseMessages.lessons, { text: event.lessons })}`;
    default:
      return '';
  }
}

export function formatEntry(entry: CaseLogEntry, t: Translate, formatDateTime: FormatDateTime): EntryWording {
  const { event, author, subject, redaction, isCoerced } = entry;
  return {
    authorName: author?.name ?? t(caseMessages.accountChange),
    summary: t(getMessage(eventNames, event.type), {
      subject: subject || t(caseMessages.nobody),
      status: event.type === 'status_set' ? t(getMessage(personStatusNames, event.status)) : '',
    }),
    text: formatEntryText(entry, t, formatDateTime),
    warnings: compact([
      isCoerced && t(caseMessages.coerced),
      redaction &&
        t(caseMessages.redaction, { name: redaction.by?.name ?? '', time: formatDateTime(redaction.at) }),
    ]),
  };
}

/** For the console. An admin sees it whether or not the handler holds a report, so it reveals none. */
export const HANDLER_REMOVAL_WARNING =
  'They lose every confidential report that they handle, for good. A report that has no other handler is held, unread, until its reporter addresses it to someone else. You cannot see whether there is one, so first ask them to add another handler to theirs.';
