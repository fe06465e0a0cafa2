import { compact } from 'es-toolkit';
import { getLadderAlertKind, REMINDER_TIMEOUT_MS } from '../emergencies/ladder';
import { OUTCOME_NAMES, TIMELINE_MESSAGES } from '../emergencies/messages';
import type { Emergency } from '../emergencies/records';
import { formatNames, markDrill } from '../emergencies/wording';
import type { Translate } from '../i18n';
import { MINUTE_MS } from '../time';
import { LOCK_SCREEN_TEXTS } from './lock-screen-messages';
import { ALERT_TITLES, messages } from './messages';
import type { PushKind } from './push';
import type { Alert, AlertDetails } from './records';

const MAX_NAMED_PEOPLE = 3;

type AlertContent = Pick<Alert, 'kind' | 'details'>;

export function formatAlertTitle({ kind, details }: AlertContent, t: Translate): string {
  const { personName = '', subject = '', requestKind = 'checkin', geofenceEventKind = 'exit' } = details;
  return markDrill(
    t(ALERT_TITLES[kind], { personName, subject, requestKind, geofenceEventKind }),
    details.drill,
    t,
  );
}

/** The title of the alert that the emergency's latest step received. */
export function formatEmergencyTitle(
  { kind, recipients, subjectName, drill }: Emergency,
  t: Translate,
): string {
  const alertKind = getLadderAlertKind(kind, recipients.at(-1)?.group ?? 'teamManagers');
  return formatAlertTitle({ kind: alertKind, details: { personName: subjectName, drill } }, t);
}

/** The text of a notification that stands for `count` alerts of one kind. */
export function formatLockScreenText(
  kind: PushKind,
  { count, drill }: { count: number; drill: boolean },
  t: Translate,
): string {
  return markDrill(t(LOCK_SCREEN_TEXTS[kind]), drill, t) + (count > 1 ? ` (${count})` : '');
}

const joinParts = (parts: (string | false | undefined)[]): string => compact(parts).join(' · ');

function formatIncidentText(
  { severity, distanceKm, people = [], peopleCount }: AlertDetails,
  t: Translate,
): string {
  const names = people.slice(0, MAX_NAMED_PEOPLE).map((person) => t(messages.personDistance, person));
  return joinParts([
    severity !== undefined && t(messages.severity, { severity }),
    distanceKm !== undefined && t(messages.ownDistance, { distanceKm }),
    names.length > 0 &&
      t(messages.nearPeople, { names: formatNames(names, t, peopleCount ?? people.length) }),
  ]);
}

/** The line under the title. Empty if the title says everything. */
export function formatAlertText({ kind, details }: AlertContent, t: Translate): string {
  const { subject, personName, outcome, closedByName } = details;
  switch (kind) {
    case 'sos':
      return t(messages.sosText);
    case 'duress':
      return t(messages.duressText);
    case 'timer_missed':
    case 'escalation':
    case 'help':
      return subject ?? '';
    case 'emergency_reminder':
      return t(messages.reminderText, { minutes: REMINDER_TIMEOUT_MS / MINUTE_MS });
    case 'all_clear':
      return joinParts([
        outcome && t(OUTCOME_NAMES[outcome]),
        closedByName && t(TIMELINE_MESSAGES.closed, { names: closedByName }),
      ]);
    case 'request':
      return joinParts([personName, subject]);
    case 'geofence':
      return '';
    case 'nearby_incident':
    case 'report_review':
      return formatIncidentText(details, t);
    case 'incident_retracted':
      return t(messages.retractedText);
  }
}
