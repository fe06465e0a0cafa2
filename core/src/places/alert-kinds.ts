import { z } from 'zod';
import { defineAlertKind, sendByPush } from '../alert-definition';
import { placeAlertMessages as messages } from './alert-messages';
import { GEOFENCE_EVENT_KINDS } from './records';

export const placeAlertKinds = {
  geofence: defineAlertKind({
    details: z.object({
      personName: z.string(),
      subject: z.string(),
      geofenceEventKind: z.enum(GEOFENCE_EVENT_KINDS),
    }),
    urgency: 'normal',
    target: 'alerts',
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    locatesColleague: () => true,
    formatTitle: (details, t) => t(messages.title, details),
  }),
};
