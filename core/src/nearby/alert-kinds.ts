import { z } from 'zod';
import { defineAlertKind } from '../alert-definition';
import { personSchema } from '../emergencies/causes';
import { formatNames } from '../emergencies/wording';
import { timestampSchema } from '../fields';
import { joinParts } from '../formatting';
import { incidentDetailsSchema } from '../incidents/alert-kinds';
import { incidentAlertMessages } from '../incidents/alert-messages';
import { CORRIDOR_RADIUS_KM } from '../geography/corridor';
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
      /** It lies ahead of a journey that the recipient is on. */
      isOnOwnRoute: z.boolean().optional(),
      /** The journeys of the recipient's teams that it lies ahead of. */
      journeyTitles: z.array(z.string()).optional(),
      /** The incident's position has changed, and nobody whom this alert was about is known to be near it. */
      hasMovedAway: z.boolean().optional(),
      isRetracted: z.boolean().optional(),
      /** The hazard's source has ended it. */
      isEnded: z.boolean().optional(),
    }),
    urgency: 'high',
    target: 'nearbyIncident',
    // On the road, a text often arrives where a push does not.
    getChannelDelays: ({ isOnOwnRoute }) => (isOnOwnRoute ? { push: 0, sms: 0 } : { push: 0 }),
    lockScreenText: messages.lockScreen,
    locatesColleague: ({ people, journeyTitles = [] }) => people !== undefined || journeyTitles.length > 0,
    hasEnded: ({ isEnded }) => isEnded === true,
    formatTitle: ({ subject, isOnOwnRoute }, t) =>
      t(isOnOwnRoute ? messages.aheadTitle : messages.title, { subject }),
    formatText(details, t) {
      const { severity, distanceKm, people = [], peopleCount = people.length, journeyTitles = [] } = details;
      if (details.isRetracted) return t(messages.retracted);
      if (details.isEnded) return t(messages.ended);
      const names = people.slice(0, MAX_NAMED_PEOPLE).map((person) => t(messages.personDistance, person));
      return joinParts([
        t(incidentAlertMessages.severity, { severity }),
        details.isOnOwnRoute && t(messages.onOwnRoute, { radiusKm: CORRIDOR_RADIUS_KM }),
        journeyTitles.length > 0 &&
          t(messages.aheadOfJourneys, {
            titles: formatNames(journeyTitles.slice(0, MAX_NAMED_PEOPLE), t, journeyTitles.length),
          }),
        details.hasMovedAway && t(messages.movedAway),
        distanceKm !== undefined &&
          t(details.isPositionOld ? messages.oldDistance : messages.ownDistance, { distanceKm }),
        names.length === 0 && peopleCount > 0 && t(messages.nearUnnamedPeople, { count: peopleCount }),
        names.length > 0 && t(messages.nearPeople, { names: formatNames(names, t, peopleCount) }),
      ]);
    },
  }),
};
