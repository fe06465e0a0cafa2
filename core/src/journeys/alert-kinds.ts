import { z } from 'zod';
import { defineAlertKind, definePushKind, sendByPush } from '../alert-definition';
import { journeyAlertMessages as messages } from './alert-messages';

const detailsSchema = z.object({
  /** The journey's title. */
  subject: z.string(),
});

const travellerDetailsSchema = detailsSchema.extend({
  personName: z.string(),
  /** The recipient has no app, or may have no data connection. */
  isTexted: z.boolean(),
});

const getTravellerChannels = ({ isTexted }: { isTexted: boolean }): { push: number; sms?: number } =>
  isTexted ? { push: 0, sms: 0 } : { push: 0 };

const TRAVELLER_FIELDS = {
  details: travellerDetailsSchema,
  target: 'journey',
  getChannelDelays: getTravellerChannels,
} as const;
const MANAGER_FIELDS = {
  details: detailsSchema,
  target: 'journey',
  getChannelDelays: sendByPush,
  locatesColleague: () => true,
} as const;

export const journeyPushKinds = {
  journey_reminder: definePushKind({ urgency: 'high', target: 'journey', lockScreenText: messages.reminder }),
  journey_due: definePushKind({ urgency: 'emergency', target: 'journey', lockScreenText: messages.due }),
};

export const journeyAlertKinds = {
  journey_approval: defineAlertKind({
    ...MANAGER_FIELDS,
    urgency: 'normal',
    lockScreenText: messages.approvalLockScreen,
    formatTitle: (details, t) => t(messages.approvalTitle, details),
  }),
  journey_unapproved: defineAlertKind({
    ...MANAGER_FIELDS,
    urgency: 'high',
    lockScreenText: messages.unapprovedLockScreen,
    formatTitle: (details, t) => t(messages.unapprovedTitle, details),
  }),
  journey_approved: defineAlertKind({
    ...TRAVELLER_FIELDS,
    urgency: 'normal',
    lockScreenText: messages.approvedLockScreen,
    formatTitle: (details, t) => t(messages.approvedTitle, details),
  }),
  journey_started: defineAlertKind({
    ...TRAVELLER_FIELDS,
    urgency: 'normal',
    lockScreenText: messages.startedLockScreen,
    formatTitle: (details, t) => t(messages.startedTitle, details),
    formatText: ({ isTexted }, t) => t(isTexted ? messages.instructions : messages.startedText),
  }),
  journey_ended: defineAlertKind({
    ...TRAVELLER_FIELDS,
    urgency: 'high',
    lockScreenText: messages.ended,
    formatTitle: (details, t) => t(messages.endedTitle, details),
    formatText: (_details, t) => t(messages.endedText),
  }),
};
