import { z } from 'zod';
import { personSchema } from '../emergencies/causes';
import { coverQuerySchema, coverStepSchema } from '../emergencies/endpoints';
import { defineEndpoint } from '../endpoint-definition';
import { createTextSchema, idParamsSchema, idSchema } from '../fields';
import { localitySchema, pointSchema, positionSchema } from '../geography/position';
import { ROLES } from '../viewer';
import { journeySchema } from './records';

export const MAX_COLLEAGUE_COUNT = 1000;
export const MAX_TRAIL_POINT_COUNT = 300;
export const MIN_TOWN_QUERY_LENGTH = 2;

const journeyPositionSchema = z.object({
  journeyId: idSchema,
  position: positionSchema,
  locality: localitySchema.nullable(),
});
export type JourneyPosition = z.infer<typeof journeyPositionSchema>;

const emergencyJourneysSchema = z.object({
  items: z.array(journeySchema),
  trackerPositions: z
    .array(z.object({ journeyId: idSchema, trackerId: idSchema, position: positionSchema }))
    .describe('The newest position of each shared tracker. The person may no longer be with it'),
});
export type EmergencyJourneys = z.infer<typeof emergencyJourneysSchema>;
export type TrackerPosition = EmergencyJourneys['trackerPositions'][number];

const travellerPhoneSchema = z.object({ userId: idSchema, phone: z.string() });
export type TravellerPhone = z.infer<typeof travellerPhoneSchema>;

const disclosureSchema = journeySchema
  .pick({ id: true, title: true, departedAt: true, endedAt: true })
  .extend({ readerNames: z.array(z.string()) });
export type JourneyDisclosure = z.infer<typeof disclosureSchema>;

const townSchema = pointSchema.extend({ name: z.string(), countryCode: z.string().nullable() });
export type Town = z.infer<typeof townSchema>;

export const journeyEndpoints = {
  listPositions: defineEndpoint({
    summary: 'List the newest position of each journey under way that the caller watches',
    method: 'GET',
    path: '/journey-positions',
    response: z.object({ items: z.array(journeyPositionSchema) }),
    roles: ROLES,
  }),
  getTrail: defineEndpoint({
    summary: `Read the trail of a journey that the caller watches, oldest first and thinned to ${MAX_TRAIL_POINT_COUNT} points`,
    method: 'GET',
    path: '/journeys/:id/trail',
    params: idParamsSchema,
    response: z.object({ items: z.array(positionSchema) }),
    roles: ROLES,
  }),
  listPhones: defineEndpoint({
    summary:
      "List the travellers' numbers for staff who watch a journey. Empty while any traveller is under duress",
    method: 'GET',
    path: '/journeys/:id/phones',
    params: idParamsSchema,
    response: z.object({ items: z.array(travellerPhoneSchema) }),
    roles: ROLES,
  }),
  getCover: defineEndpoint({
    summary: 'Read who would be alerted for a missed waypoint, when, and whether they can be reached',
    method: 'GET',
    path: '/journeys/:id/cover',
    params: idParamsSchema,
    query: coverQuerySchema,
    response: z.object({ items: z.array(coverStepSchema) }),
    roles: ROLES,
  }),
  listEmergencyJourneys: defineEndpoint({
    summary: 'List the journeys under way of the person in an open emergency that the caller was alerted to',
    method: 'GET',
    path: '/emergencies/:id/journeys',
    params: idParamsSchema,
    response: emergencyJourneysSchema,
    roles: ROLES,
  }),
  listColleagues: defineEndpoint({
    summary: `List the names of the first ${MAX_COLLEAGUE_COUNT} members and managers of the caller's teams, to choose travellers from`,
    method: 'GET',
    path: '/me/colleagues',
    response: z.object({ items: z.array(personSchema) }),
    roles: ROLES,
  }),
  listDisclosures: defineEndpoint({
    summary: "List the caller's journeys whose trail is kept, newest first, with everyone who could read it",
    method: 'GET',
    path: '/me/journey-disclosures',
    response: z.object({ items: z.array(disclosureSchema) }),
    roles: ROLES,
  }),
  searchTowns: defineEndpoint({
    summary:
      'Find towns by the start of their name, nearest first. A POST, so that no proxy logs the position',
    method: 'POST',
    path: '/town-search',
    body: z.object({ text: createTextSchema(MIN_TOWN_QUERY_LENGTH, 120), near: pointSchema.optional() }),
    response: z.object({ items: z.array(townSchema) }),
    roles: ROLES,
  }),
};
