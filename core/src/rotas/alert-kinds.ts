import { z } from 'zod';
import { defineAlertKind } from '../alert-definition';
import { dutyAlertMessages as messages } from './alert-messages';

const dutyDetailsSchema = z.object({
  rotaName: z.string(),
  /** The recipient has only a basic phone. */
  isTexted: z.boolean().optional(),
});

const chooseChannel = (isTexted = false): { sms: number } | { push: number } =>
  isTexted ? { sms: 0 } : { push: 0 };

/** `refId` is the rota. */
export const dutyAlertKinds = {
  duty_started: defineAlertKind({
    details: dutyDetailsSchema,
    urgency: 'normal',
    target: 'duty',
    getChannelDelays: ({ isTexted }) => chooseChannel(isTexted),
    lockScreenText: messages.startedTitle,
    formatTitle: (_details, t) => t(messages.startedTitle),
    formatText: ({ rotaName }) => rotaName,
  }),
  duty_ended: defineAlertKind({
    details: dutyDetailsSchema.extend({ isRelieved: z.boolean() }),
    urgency: 'normal',
    target: 'duty',
    getChannelDelays: ({ isTexted }) => chooseChannel(isTexted),
    lockScreenText: messages.endedTitle,
    formatTitle: (_details, t) => t(messages.endedTitle),
    formatText: ({ rotaName, isRelieved }, t) =>
      t(isRelieved ? messages.relieved : messages.unrelieved, { rotaName }),
  }),
};
