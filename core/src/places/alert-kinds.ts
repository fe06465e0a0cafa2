import { z } from 'zod';
import { defineAlertKind, sendByPush } from '../alert-definition';
import { personSchema } from '../emergencies/causes';
import { formatNames } from '../emergencies/wording';
import { idSchema } from '../fields';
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
    target: 'geofenceEvent',
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    locatesColleague: () => true,
    formatTitle: (details, t) => t(messages.title, details),
  }),
  geofence_changed: defineAlertKind({
    details: z.object({
      /** Null, like `editorName`, for an import. */
      editorId: idSchema.nullable(),
      editorName: z.string().nullable(),
      subject: z.string(),
      isDeleted: z.boolean(),
      /** The recipient's members whom it no longer watches. `people` has the first few. */
      removed: z.object({ count: z.number(), people: z.array(personSchema) }).optional(),
    }),
    urgency: 'high',
    target: 'places',
    getChannelDelays: sendByPush,
    lockScreenText: messages.changedLockScreen,
    formatTitle({ editorName, subject, isDeleted }, t) {
      if (editorName === null) return t(messages.importedTitle, { subject });
      return t(isDeleted ? messages.deletedTitle : messages.changedTitle, { editorName, subject });
    },
    formatText({ isDeleted, removed }, t) {
      if (!removed) return t(isDeleted ? messages.deletedText : messages.changedText);
      const names = removed.people.map(({ name }) => name);
      return t(messages.removedText, { names: formatNames(names, t, removed.count) });
    },
  }),
};
