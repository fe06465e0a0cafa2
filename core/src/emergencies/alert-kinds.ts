import { z } from 'zod';
import { defineAlertKind, type AlertKindDefinition } from '../alert-definition';
import { joinParts } from '../formatting';
import type { Message, Translate } from '../i18n';
import { MINUTE_MS } from '../time';
import { emergencyAlertMessages as messages } from './alert-messages';
import { getLadderAlertKind, REMINDER_TIMEOUT_MS } from './ladder';
import { OUTCOME_NAMES, TIMELINE_MESSAGES } from './messages';
import { EMERGENCY_OUTCOMES, type Emergency } from './records';
import { markDrill } from './wording';

const alarmDetailsSchema = z.object({
  personName: z.string(),
  drill: z.boolean(),
  /** The timer's task or the request's message. */
  subject: z.string().optional(),
});
export type AlarmDetails = z.infer<typeof alarmDetailsSchema>;

const SHARED_FIELDS = {
  details: alarmDetailsSchema,
  urgency: 'emergency',
  target: 'emergency',
  getChannelDelays: () => ({ push: 0, sms: 0, email: 0 }),
} as const;

function formatAlarmTitle(title: Message, { personName, drill }: AlarmDetails, t: Translate): string {
  return markDrill(t(title, { personName }), drill, t);
}

function defineAlarmKind(
  lockScreenText: Message,
  title: Message,
  text?: Message,
): AlertKindDefinition<AlarmDetails, 'emergency'> {
  return {
    ...SHARED_FIELDS,
    lockScreenText,
    formatTitle: (details, t) => formatAlarmTitle(title, details, t),
    formatText: ({ subject = '' }, t) => (text ? t(text) : subject),
  };
}

/** The alerts that ask someone to take an emergency. */
export const alarmAlertKinds = {
  sos: defineAlarmKind(messages.helpLockScreen, messages.sosTitle, messages.sosText),
  timer_missed: defineAlarmKind(messages.timerLockScreen, messages.timerTitle),
  escalation: defineAlarmKind(messages.timerLockScreen, messages.escalationTitle),
  help: defineAlarmKind(messages.helpLockScreen, messages.helpTitle),
  duress: defineAlarmKind(messages.helpLockScreen, messages.duressTitle, messages.duressText),
};
export type AlarmAlertKind = keyof typeof alarmAlertKinds;

export const emergencyAlertKinds = {
  ...alarmAlertKinds,
  emergency_reminder: defineAlertKind({
    ...SHARED_FIELDS,
    lockScreenText: messages.reminderLockScreen,
    formatTitle: (details, t) => formatAlarmTitle(messages.reminderTitle, details, t),
    formatText: (_details, t) => t(messages.reminderText, { minutes: REMINDER_TIMEOUT_MS / MINUTE_MS }),
  }),
  all_clear: defineAlertKind({
    ...SHARED_FIELDS,
    details: alarmDetailsSchema.extend({ outcome: z.enum(EMERGENCY_OUTCOMES), closedByName: z.string() }),
    urgency: 'high',
    lockScreenText: messages.allClearLockScreen,
    formatTitle: (details, t) => formatAlarmTitle(messages.allClearTitle, details, t),
    formatText: ({ outcome, closedByName }, t) =>
      joinParts([t(OUTCOME_NAMES[outcome]), t(TIMELINE_MESSAGES.closed, { names: closedByName })]),
  }),
};

/** The title of the alert that the emergency's latest step received. */
export function formatEmergencyTitle(
  { kind, recipients, subjectName, drill }: Emergency,
  t: Translate,
): string {
  const alertKind = getLadderAlertKind(kind, recipients.at(-1)?.group ?? 'teamManagers');
  return alarmAlertKinds[alertKind].formatTitle({ personName: subjectName, drill }, t);
}
