import { z } from 'zod';
import { defineAlertKind } from '../alert-definition';
import { joinParts } from '../formatting';
import { textMessages } from './messages';

export const textAlertKinds = {
  text: defineAlertKind({
    details: z.object({
      /** A member's name, or else the number. Never a member's number, since duress may begin at any time. */
      sender: z.string(),
      /** The latest words. */
      excerpt: z.string(),
      isCallForHelp: z.boolean(),
      /** It had a false code, or came from a lost phone. */
      isUnverified: z.boolean().optional(),
    }),
    urgency: 'high',
    target: 'texts',
    getChannelDelays: () => ({ push: 0, sms: 0, email: 0 }),
    locatesColleague: () => true,
    lockScreenText: textMessages.lockScreen,
    formatTitle: ({ sender, isCallForHelp, isUnverified }, t) =>
      joinParts([
        t(isCallForHelp ? textMessages.callForHelpTitle : textMessages.title, { sender }),
        isUnverified && t(textMessages.unverified),
      ]),
    formatText: ({ excerpt }) => excerpt,
  }),
};
