import { z } from 'zod';
import { defineAlertKind } from '../alert-definition';
import { joinParts } from '../formatting';
import { textMessages } from './messages';

export const textAlertKinds = {
  text: defineAlertKind({
    details: z.object({
      /** A member's name, or else the number. */
      sender: z.string(),
      /** The latest words. */
      excerpt: z.string(),
      isCallForHelp: z.boolean(),
      /** The number from which a false code came. */
      unverifiedNumber: z.string().optional(),
    }),
    urgency: 'high',
    target: 'texts',
    getChannelDelays: () => ({ push: 0, sms: 0, email: 0 }),
    locatesColleague: () => true,
    lockScreenText: textMessages.lockScreen,
    formatTitle: ({ sender, isCallForHelp, unverifiedNumber: number }, t) =>
      joinParts([
        t(isCallForHelp ? textMessages.callForHelpTitle : textMessages.title, { sender }),
        number && t(number === sender ? textMessages.unverified : textMessages.unverifiedFrom, { number }),
      ]),
    formatText: ({ excerpt }) => excerpt,
  }),
};
