import { z } from 'zod';
import { defineAlertKind, sendByPush } from '../alert-definition';
import { caseAlertMessages as messages } from './alert-messages';

const sendByPushAndEmail = (): { push: number; email: number } => ({ push: 0, email: 0 });

/** Alerts are synced, so these hold no name or text, and read the same for every kind of case. */
export const caseAlertKinds = {
  /** To a handler who has been given a report. `refId` is the report, which is also its case. */
  confidential_report: defineAlertKind({
    details: z.object({}),
    urgency: 'high',
    target: 'case',
    getChannelDelays: sendByPushAndEmail,
    lockScreenText: messages.lockScreen,
    formatTitle: (_details, t) => t(messages.newReport),
  }),
  /** To a member. `refId` is the case. */
  case_update: defineAlertKind({
    details: z.object({ reason: z.enum(['invited', 'message']) }),
    urgency: 'high',
    target: 'case',
    getChannelDelays: sendByPushAndEmail,
    lockScreenText: messages.lockScreen,
    formatTitle: ({ reason }, t) => t(messages[reason]),
  }),
  /** To a reporter, whose mailbox others may read. `refId` is the case. */
  case_reply: defineAlertKind({
    details: z.object({ reason: z.enum(['updated', 'held']) }),
    urgency: 'normal',
    target: 'ownReport',
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    formatTitle: ({ reason }, t) => t(messages[reason]),
  }),
  /** To an owner. `refId` is the action. */
  case_action: defineAlertKind({
    details: z.object({ reason: z.enum(['assigned', 'dueSoon', 'overdue']) }),
    urgency: 'normal',
    target: 'ownActions',
    getChannelDelays: sendByPushAndEmail,
    lockScreenText: messages.lockScreen,
    formatTitle: ({ reason }, t) => t(messages[reason]),
  }),
};

export type CaseAlertKind = keyof typeof caseAlertKinds;
export const CASE_ALERT_KINDS = Object.keys(caseAlertKinds) as CaseAlertKind[];
