import { z } from 'zod';
import { defineAlertKind, sendByPush } from '../alert-definition';
import { dutyAlertMessages as messages } from './alert-messages';

/** `refId` is the rota. */
export const dutyAlertKinds = {
  duty_started: defineAlertKind({
    details: z.object({ rotaName: z.string() }),
    urgency: 'normal',
    target: 'duty',
    getChannelDelays: sendByPush,
    lockScreenText: messages.startedTitle,
    formatTitle: (_details, t) => t(messages.startedTitle),
    formatText: ({ rotaName }) => rotaName,
  }),
  duty_ended: defineAlertKind({
    details: z.object({ rotaName: z.string(), isRelieved: z.boolean() }),
    urgency: 'normal',
    target: 'duty',
    getChannelDelays: sendByPush,
    lockScreenText: messages.endedTitle,
    formatTitle: (_details, t) => t(messages.endedTitle),
    formatText: ({ rotaName, isRelieved }, t) =>
      t(isRelieved ? messages.relieved : messages.unrelieved, { rotaName }),
  }),
};
