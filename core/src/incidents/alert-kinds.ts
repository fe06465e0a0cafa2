import { z } from 'zod';
import { defineAlertKind, sendByPush } from '../alert-definition';
import { incidentAlertMessages as messages } from './alert-messages';

/** `subject` is the incident's title. */
export const incidentDetailsSchema = z.object({ subject: z.string(), severity: z.number() });

export const incidentAlertKinds = {
  report_review: defineAlertKind({
    details: incidentDetailsSchema,
    urgency: 'normal',
    target: 'incident',
    getChannelDelays: sendByPush,
    lockScreenText: messages.reviewLockScreen,
    formatTitle: (details, t) => t(messages.reviewTitle, details),
    formatText: (details, t) => t(messages.severity, details),
  }),
  report_rejected: defineAlertKind({
    /** `subject` is removed when the report is deleted. */
    details: z.object({ subject: z.string().optional() }),
    urgency: 'normal',
    target: 'incident',
    getChannelDelays: sendByPush,
    lockScreenText: messages.rejectedLockScreen,
    formatTitle: (_details, t) => t(messages.rejectedTitle),
    formatText: ({ subject = '' }) => subject,
  }),
  incident_retracted: defineAlertKind({
    details: incidentDetailsSchema,
    urgency: 'normal',
    target: 'incident',
    getChannelDelays: sendByPush,
    lockScreenText: messages.retractedLockScreen,
    formatTitle: (details, t) => t(messages.retractedTitle, details),
    formatText: (_details, t) => t(messages.retractedText),
  }),
};
