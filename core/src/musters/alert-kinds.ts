import { z } from 'zod';
import { defineAlertKind } from '../alert-definition';
import { markDrill } from '../emergencies/wording';
import { MINUTE_MS } from '../time';
import { musterAlertMessages as messages } from './alert-messages';
import { REQUEST_KINDS } from './records';

export const MUSTER_TEXT_DELAY_MS = 2 * MINUTE_MS;

export const musterAlertKinds = {
  request: defineAlertKind({
    details: z.object({
      subject: z.string(),
      requestKind: z.enum(REQUEST_KINDS),
      drill: z.boolean(),
      isClosed: z.boolean().optional(),
    }),
    urgency: 'high',
    smsUrgency: 'normal',
    target: 'request',
    getChannelDelays: ({ requestKind }) =>
      requestKind === 'muster' ? { push: 0, sms: MUSTER_TEXT_DELAY_MS } : { push: 0 },
    lockScreenText: messages.lockScreen,
    hasEnded: ({ isClosed }) => isClosed === true,
    formatTitle: (details, t) =>
      markDrill(t(details.isClosed ? messages.closedTitle : messages.title, details), details.drill, t),
    formatText: ({ subject, isClosed }, t) => (isClosed ? t(messages.closedText, { subject }) : subject),
  }),
};
