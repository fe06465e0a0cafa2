import { z } from 'zod';
import { defineAlertKind, sendByPush, type AlertKindDefinition } from '../alert-definition';
import { idSchema } from '../fields';
import { joinParts } from '../formatting';
import type { Message, Translate } from '../i18n';
import { lostPhoneMessages } from '../lost-phones/messages';
import { MINUTE_MS } from '../time';
import { emergencyAlertMessages as messages } from './alert-messages';
import { EMERGENCY_KINDS, EMERGENCY_OUTCOMES } from './causes';
import { getLadderAlertKind, REMINDER_TIMEOUT_MS } from './ladder';
import { OUTCOME_NAMES, TIMELINE_MESSAGES } from './messages';
import type { Emergency } from './records';
import { markDrill } from './wording';

const alarmDetailsSchema = z.object({
  personName: z.string(),
  drill: z.boolean(),
  /** The timer's task or the request's message. */
  subject: z.string().optional(),
  causeId: idSchema.optional(),
  /** Whatever else has happened, the alert then says first not to call. */
  isUnderDuress: z.boolean().optional(),
  isFromLostPhone: z.boolean().optional(),
});
export type AlarmDetails = z.infer<typeof alarmDetailsSchema>;

const closureDetailsSchema = alarmDetailsSchema.extend({
  outcome: z.enum(EMERGENCY_OUTCOMES),
  closedByName: z.string(),
});
type ClosureDetails = z.infer<typeof closureDetailsSchema>;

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
    formatTitle: (details, t) =>
      formatAlarmTitle(details.isUnderDuress ? messages.duressTitle : title, details, t),
    formatText(details, t) {
      if (details.isUnderDuress)
        return joinParts([
          title !== messages.duressTitle && formatAlarmTitle(title, details, t),
          t(messages.duressText),
        ]);
      if (details.isFromLostPhone) return t(lostPhoneMessages.fromLostPhone);
      return text ? t(text) : (details.subject ?? '');
    },
  };
}

function defineCriticalKind(title: Message, text?: Message): AlertKindDefinition<AlarmDetails, 'emergency'> {
  return { ...defineAlarmKind(messages.helpLockScreen, title, text), isCritical: true };
}

function defineClosureKind(
  lockScreenText: Message,
  title: Message,
): AlertKindDefinition<ClosureDetails, 'emergency'> {
  return {
    ...SHARED_FIELDS,
    details: closureDetailsSchema,
    urgency: 'high',
    lockScreenText,
    formatTitle: (details, t) => formatAlarmTitle(title, details, t),
    formatText: ({ outcome, closedByName }, t) =>
      joinParts([t(OUTCOME_NAMES[outcome]), t(TIMELINE_MESSAGES.closed, { names: closedByName })]),
  };
}

/** The alerts that ask someone to take an emergency. */
export const alarmAlertKinds = {
  sos: defineCriticalKind(messages.sosTitle, messages.sosText),
  timer_missed: defineAlarmKind(messages.timerLockScreen, messages.timerTitle),
  escalation: defineAlarmKind(messages.timerLockScreen, messages.escalationTitle),
  journey_overdue: defineAlarmKind(messages.journeyLockScreen, messages.journeyTitle),
  help: defineCriticalKind(messages.helpTitle),
  wrong_pins: defineCriticalKind(messages.wrongPinsTitle, messages.wrongPinsText),
  staff_opened: defineCriticalKind(messages.staffTitle),
  duress: defineCriticalKind(messages.duressTitle, messages.duressText),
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
  handover: defineAlarmKind(messages.handoverLockScreen, messages.handoverTitle, messages.handoverText),
  all_clear: defineClosureKind(messages.allClearLockScreen, messages.allClearTitle),
  /** For an outcome that is no all-clear. */
  emergency_closed: defineClosureKind(messages.closedLockScreen, messages.closedTitle),
  handover_answered: defineAlertKind({
    details: alarmDetailsSchema.extend({ isAccepted: z.boolean() }),
    urgency: 'high',
    target: 'alerts',
    getChannelDelays: sendByPush,
    lockScreenText: messages.handoverAnsweredLockScreen,
    formatTitle: (details, t) =>
      formatAlarmTitle(
        details.isAccepted ? messages.handoverAcceptedTitle : messages.handoverDeclinedTitle,
        details,
        t,
      ),
  }),
  emergency_reassigned: defineAlertKind({
    details: alarmDetailsSchema,
    urgency: 'high',
    target: 'alerts',
    getChannelDelays: sendByPush,
    lockScreenText: messages.reassignedLockScreen,
    formatTitle: (details, t) => formatAlarmTitle(messages.reassignedTitle, details, t),
    formatText: (_details, t) => t(messages.reassignedText),
  }),
};

/** The title of the alert that the most serious open cause gives the viewer. */
export function formatEmergencyTitle(
  {
    kind,
    recipients = [],
    subjectName,
    drill,
  }: Pick<Emergency, 'kind' | 'subjectName' | 'drill'> & Partial<Pick<Emergency, 'recipients'>>,
  t: Translate,
): string {
  // A newer server may have a kind that this version does not know.
  const alertKind = getLadderAlertKind(EMERGENCY_KINDS.includes(kind) ? kind : 'help', recipients.at(-1));
  return alarmAlertKinds[alertKind].formatTitle({ personName: subjectName, drill }, t);
}
