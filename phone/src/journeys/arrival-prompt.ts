import type { LocalValue } from '@safety/client/local-values';
import { isNearNextWaypoint } from '@safety/core/journeys/arrival';
import { findCurrentJourney, getNextIndex } from '@safety/core/journeys/progress';
import type { Journey } from '@safety/core/journeys/records';
import { noop } from 'es-toolkit';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { messages } from './messages';

/** The `getWaypointKey` of the waypoint that the phone last came near. */
export const NEAR_WAYPOINT_KEY: LocalValue<string | null> = {
  key: 'journeys.nearWaypoint',
  defaultValue: null,
};

export const getWaypointKey = (journey: Journey): string => `${journey.id}/${getNextIndex(journey)}`;

/** Asks for a check-in once at each waypoint. It never makes one: a phone that arrives does not show that its owner is safe. */
export function startArrivalPrompt({ session, device, t }: FeatureContext): FeatureService {
  const { view, localValues } = session;
  return {
    stop: noop,
    async handleFixes(fixes) {
      const journey = findCurrentJourney(view.list('journey'), session.getUser().id);
      if (!journey || localValues.get(NEAR_WAYPOINT_KEY) === getWaypointKey(journey)) return;
      if (!fixes.some((fix) => isNearNextWaypoint(journey, fix))) return;
      await localValues.set(NEAR_WAYPOINT_KEY, getWaypointKey(journey));
      await device.notifications.schedule({
        id: 'journey_arrival',
        title: t(messages.nearLockScreen),
        body: t(messages.nearWaypointHint),
        delayMs: 0,
        urgency: 'high',
        payload: { kind: 'journey_reminder', refId: journey.id },
      });
    },
  };
}
