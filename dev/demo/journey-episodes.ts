import type { Point } from '@safety/core/geography/position';
import { journeyCommands } from '@safety/core/journeys/commands';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { getDemoId } from './demo-api';
import type { Episode, EpisodeContext } from './episode';
import { NAIROBI } from './sites';

const DRIVER = 'Hassan Abdi';
export const TRAVELLERS = [DRIVER, 'Mercy Achieng'];
/** On the road, just past Naivasha. */
export const TRAVELLER_POSITION: Point = { lat: -0.6021, lng: 36.3794 };

const TITLE = 'Vaccines to Kisumu';
const PARAMS = { id: getDemoId(TITLE) };

/** The last leg is long, so that moving the demo's clock by an hour or two does not make the journey overdue. */
const WAYPOINTS = [
  { ...NAIROBI.office, dueInHours: 0 },
  { name: 'Naivasha', lat: -0.7167, lng: 36.4333, dueInHours: 1.75 },
  { name: 'Kisumu', lat: -0.0917, lng: 34.768, dueInHours: 8 },
];

async function replayDeparture({ api, getTime }: EpisodeContext): Promise<void> {
  await api.sendCommand(DRIVER, journeyCommands.planJourney, PARAMS, {
    title: TITLE,
    userIds: TRAVELLERS.map(getDemoId),
    vehicle: 'White Land Cruiser, fleet number 12',
    waypoints: WAYPOINTS.map(({ dueInHours, ...waypoint }) => ({
      ...waypoint,
      dueAt: toTimestamp(getTime() + dueInHours * HOUR_MS),
    })),
  });
  await api.sendCommand(DRIVER, journeyCommands.updateJourney, PARAMS, { action: 'depart' });
}

async function replayCheckIn({ api }: EpisodeContext): Promise<void> {
  await api.sendCommand(DRIVER, journeyCommands.updateJourney, PARAMS, { action: 'check_in' });
}

/** A journey that is still under way when the demo starts. */
export const JOURNEY_EPISODES: Episode[] = [
  { hoursAgo: 1.8, replay: replayDeparture },
  { hoursAgo: 0.2, replay: replayCheckIn },
];
