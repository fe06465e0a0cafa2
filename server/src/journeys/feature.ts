import { journeyCommands } from '@safety/core/journeys/commands';
import { journeyEndpoints } from '@safety/core/journeys/endpoints';
import { HOUR_MS } from '@safety/core/time';
import { readPinEntry } from '../emergencies/pins/verification';
import { createCoalescer } from '../engine/coalescer';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand } from '../engine/writes/handlers';
import { searchTowns } from '../geography/search-towns';
import { followCoercedDepartures, followJourneyEmergencies } from './alarms';
import { announceDutyReaders } from './announce-readers';
import { journeyDataRules } from './data-rules';
import { journeyDeadlines, journeyPromptComposer } from './deadlines';
import { travellerObservers } from './follow-travellers';
import { notifyOfJourneys } from './notifications';
import { planJourney } from './plan-journey';
import {
  listColleagues,
  listEmergencyJourneys,
  listJourneyDisclosures,
  listTravellerPhones,
  readJourneyCover,
} from './read-journeys';
import { listJourneyPositions, readJourneyTrail } from './read-trails';
import { loadJourneyLines, updateTextedJourney } from './texts';
import { purgeExpiredTrails, recordFixes, type MemberFix } from './trail';
import { updateJourney } from './update-journey';

export const createJourneysFeature: FeatureFactory = (engine) => {
  const recordFix = createCoalescer((orgId, fixes: MemberFix[]) => recordFixes(engine, orgId, fixes));
  return {
    ...journeyDataRules,
    commands: [
      planJourney,
      handleCommand(journeyCommands.updateJourney, {
        prepare: ({ viewer, params, body }) =>
          readPinEntry(engine, {
            viewer: { ...viewer, userId: body.pinUserId ?? viewer.userId },
            params,
            body,
          }),
        run: updateJourney,
      }),
    ],
    endpoints: [
      handleEndpoint(journeyEndpoints.listPositions, ({ viewer }) => listJourneyPositions(engine, viewer)),
      handleEndpoint(journeyEndpoints.getTrail, ({ viewer, params }) =>
        readJourneyTrail(engine, viewer, params.id),
      ),
      handleEndpoint(journeyEndpoints.listPhones, ({ viewer, params }) =>
        listTravellerPhones(engine, viewer, params.id),
      ),
      handleEndpoint(journeyEndpoints.getCover, ({ viewer, params, query }) =>
        readJourneyCover(engine, viewer, params.id, query.at),
      ),
      handleEndpoint(journeyEndpoints.listEmergencyJourneys, ({ viewer, params }) =>
        listEmergencyJourneys(engine, viewer, params.id),
      ),
      handleEndpoint(journeyEndpoints.listColleagues, ({ viewer }) => listColleagues(engine, viewer)),
      handleEndpoint(journeyEndpoints.listDisclosures, ({ viewer }) =>
        listJourneyDisclosures(engine, viewer),
      ),
      handleEndpoint(journeyEndpoints.searchTowns, async ({ body }) => ({
        items: await searchTowns(body.text, body.near),
      })),
    ],
    observers: [
      followJourneyEmergencies,
      followCoercedDepartures,
      notifyOfJourneys,
      ...travellerObservers,
      announceDutyReaders,
    ],
    deadlines: [journeyDeadlines],
    loops: [{ name: 'journey trail purge', intervalMs: HOUR_MS, runPass: () => purgeExpiredTrails(engine) }],
    messageComposers: [journeyPromptComposer],
    textCommands: [updateTextedJourney],
    loadEmergencyLines: loadJourneyLines,
    followTraveller: (orgId, { userId, location, batteryLevel }) =>
      recordFix(orgId, { memberId: userId, batteryLevel, ...location }),
  };
};
