import { z } from 'zod';
import { defineAlertKind, sendByPush } from '../alert-definition';
import { personSchema } from '../emergencies/causes';
import { formatNames } from '../emergencies/wording';
import { timestampSchema } from '../fields';
import { joinParts } from '../formatting';
import { incidentDetailsSchema } from '../incidents/alert-kinds';
import { incidentAlertMessages } from '../incidents/alert-messages';
import { nearbyAlertMessages as messages } from './alert-messages';

const MAX_NAMED_PEOPLE = 3;

export const nearbyAlertKinds = {
  nearby_incident: defineAlertKind({
    details: incidentDetailsSchema.extend({
      /** The recipient's own distance, if they are near. */
      distanceKm: z.number().optional(),
      /** Whether `distanceKm` was measured from a position older than `RECENT_POSITION_MS`. */
      isPositionOld: z.boolean().optional(),
      /** The recipient's team members who are near, nearest first; `peopleCount` counts all of them. */
      people: z
        .array(personSchema.extend({ distanceKm: z.number(), positionAt: timestampSchema }))
        .optional(),
      peopleCount: z.number().optional(),
      /** The incident's position has changed, and nobody whom this alert was about is known to be near it. */
      hasMovedAway: z.boolean().optional(),
      isRetracted: z.boolean().optional(),
      /** The hazard's source has ended it. */
      isEnded: z.boolean().optional(),
    }),
    urgency: 'high',
    target: 'nearbyIncident',
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    locatesColleague: ({ people }) => people !== undefined,
    hasEnded: ({ isEnded }) => isEnded === true,
    formatTitle: ({ subject }, t) => t(messages.title, { subject }),
    formatText(details, t) {
      const { severity, distanceKm, people = [], peopleCount = people.length } = details;
      if (details.isRetracted) return t(messages.retracted);
      if (details.isEnded) return t(messages.ended);
      const names = people.slice(0, MAX_NAMED_PEOPLE).map((person) => t(messages.personDistance, person));
      return joinParts([
        t(incidentAlertMessages.severity, { severity }),
        details.hasMovedAway && t(messages.movedAway),
        distanceKm !== undefined &&
          t(details.isPositionOld ? messages.oldDistance : messages.ownDistance, { distanceKm }),
        names.length === 0 && peopleCount > 0 && t(messages.nearUnnamedPeople, { count: peopleCount }),
        names.length > 0 && t(messages.nearPeople, { names: formatNames(names, t, peopleCount) }),
      ]);
    },
  }),
};
