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
      /** The recipient's team members who are near, nearest first; `peopleCount` counts all of them. */
      people: z
        .array(personSchema.extend({ distanceKm: z.number(), positionAt: timestampSchema }))
        .optional(),
      peopleCount: z.number().optional(),
    }),
    urgency: 'high',
    target: 'nearbyIncident',
    getChannelDelays: sendByPush,
    lockScreenText: messages.lockScreen,
    locatesColleague: ({ people }) => people !== undefined,
    formatTitle: ({ subject }, t) => t(messages.title, { subject }),
    formatText({ severity, distanceKm, people = [], peopleCount = people.length }, t) {
      const names = people.slice(0, MAX_NAMED_PEOPLE).map((person) => t(messages.personDistance, person));
      return joinParts([
        t(incidentAlertMessages.severity, { severity }),
        distanceKm !== undefined && t(messages.ownDistance, { distanceKm }),
        names.length > 0 && t(messages.nearPeople, { names: formatNames(names, t, peopleCount) }),
      ]);
    },
  }),
};
