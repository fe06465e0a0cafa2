import { z } from 'zod';
import { defineAlertKind, definePushKind } from '../alert-definition';
import { timerAlertMessages as messages } from './alert-messages';

export const timerPushKinds = {
  timer_reminder: definePushKind({ urgency: 'high', target: 'timer', lockScreenText: messages.reminder }),
  timer_due: definePushKind({ urgency: 'emergency', target: 'timer', lockScreenText: messages.due }),
};

export const timerAlertKinds = {
  timer_ended: defineAlertKind({
    details: z.object({ closedByName: z.string() }),
    urgency: 'high',
    target: 'timer',
    // Someone who missed a check-in often has no data connection.
    getChannelDelays: () => ({ push: 0, sms: 0 }),
    lockScreenText: messages.endedLockScreen,
    formatTitle: (details, t) => t(messages.endedTitle, details),
    formatText: (_details, t) => t(messages.endedText),
  }),
};
