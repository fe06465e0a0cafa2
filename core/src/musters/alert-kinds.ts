import { z } from 'zod';
import { defineAlertKind, sendByPush } from '../alert-definition';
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
      isUrgent: z.boolean().optional(),
      isClosed: z.boolean().optional(),
    }),
    urgency: 'high',
    target: 'request',
    // Its text is queued by the server's `textRequests`, because the delay depends on the recipient.
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    getOverrides({ requestKind, isUrgent }) {
      if (requestKind !== 'notice') return {};
      return isUrgent
        ? { lockScreenText: messages.urgentNoticeLockScreen }
        : { lockScreenText: messages.noticeLockScreen, urgency: 'normal' };
    },
    hasEnded: ({ isClosed }) => isClosed === true,
    isStanding: ({ requestKind, isClosed }) => requestKind === 'notice' && !isClosed,
    formatTitle({ requestKind, drill, isUrgent, isClosed }, t) {
      const openTitle = isUrgent ? messages.urgentNoticeTitle : messages.title;
      return markDrill(t(isClosed ? messages.closedTitle : openTitle, { requestKind }), drill, t);
    },
    formatText: ({ subject, isClosed }, t) => (isClosed ? t(messages.closedText, { subject }) : subject),
  }),
};
