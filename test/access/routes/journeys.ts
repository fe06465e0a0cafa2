import { randomUUID } from 'node:crypto';
import { buildPlan, NAIROBI, planJourney } from '../../journeys/support';
import { MEMBERS, RESPONDERS } from '../callers';

async function createJourneyParams({ scenario, worker }) {
  const { journey } = await planJourney(scenario, worker, [worker]);
  return { params: { id: journey.id } };
}

const buildUpdate = (body) => async (fixture) => ({ ...(await createJourneyParams(fixture)), body });

export const ROUTES = [
  {
    route: 'PUT /journeys/{id}',
    allowed: ['worker', 'manager'],
    acceptsExpiredToken: true,
    build: ({ scenario, worker }) => ({
      params: { id: randomUUID() },
      body: buildPlan(scenario.clock.getTime(), [worker.id], {
        visitorNames: ['Val Visitor'],
        trackerIds: [],
      }),
    }),
  },
  {
    route: 'PATCH /journeys/{id}',
    variant: 'report',
    allowed: ['worker', 'manager'],
    acceptsExpiredToken: true,
    build: buildUpdate({ action: 'delay', minutes: 10, waypointIndex: 0, fromDueAt: '2030-03-04T08:00:00Z' }),
  },
  {
    route: 'PATCH /journeys/{id}',
    variant: 'approve',
    allowed: ['manager'],
    acceptsExpiredToken: true,
    build: buildUpdate({ action: 'approve', revision: 1 }),
  },
  { route: 'GET /journeys/{id}/trail', allowed: ['manager'], build: createJourneyParams },
  { route: 'GET /journeys/{id}/phones', allowed: ['manager'], build: createJourneyParams },
  { route: 'GET /journeys/{id}/cover', allowed: ['worker', 'manager'], build: createJourneyParams },
  {
    route: 'GET /emergencies/{id}/journeys',
    allowed: RESPONDERS,
    build: ({ openEmergency }) => ({ params: openEmergency }),
  },
  { route: 'GET /journey-positions', allowed: MEMBERS },
  { route: 'GET /me/colleagues', allowed: MEMBERS },
  { route: 'GET /me/journey-disclosures', allowed: MEMBERS },
  { route: 'POST /town-search', allowed: MEMBERS, build: () => ({ body: { text: 'Naiv', near: NAIROBI } }) },
];
