import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { httpUrlSchema, idParamsSchema, idSchema, nameSchema, timestampSchema } from '../fields';
import { COUNTRY_CODES } from '../geography/countries';
import { countryCodeSchema } from '../geography/position';
import { SEVERITIES } from '../incidents/records';
import { MINUTE_MS } from '../time';

export const MAX_FEEDS = 20;
export const POLL_INTERVAL_MS = 2 * MINUTE_MS;
/** A hazard on the open sea matches every country within this distance. */
export const OFFSHORE_RANGE_KM = 300;

const knownCountrySchema = countryCodeSchema.refine(
  (code) => COUNTRY_CODES.includes(code),
  'Use an ISO 3166 country code, such as GB',
);

const feedSettingsSchema = z.object({
  name: nameSchema,
  minSeverity: z.literal(SEVERITIES),
  countryCodes: z
    .array(knownCountrySchema)
    .max(COUNTRY_CODES.length)
    .overwrite(uniq)
    .describe('Empty for the whole world'),
  autoVerify: z.boolean().describe('If false, new hazards go to review'),
});
export type FeedSettings = z.infer<typeof feedSettingsSchema>;

export const feedInputSchema = feedSettingsSchema.extend({
  url: httpUrlSchema.optional().describe('Required for a new feed'),
});
export type FeedInput = z.infer<typeof feedInputSchema>;

const feedReportSchema = z.object({
  /** Without tests and exercises. */
  entryCount: z.number(),
  /** The entries that passed the severity and country filters. */
  matchedCount: z.number(),
  rejectedCount: z.number(),
  /** The first distinct reasons. */
  rejectionReasons: z.array(z.string()),
});
export type FeedReport = z.infer<typeof feedReportSchema>;

const hazardFeedSchema = feedSettingsSchema.extend({
  id: idSchema,
  displayUrl: z.string().describe('The address without its credentials and query'),
  lastSuccessAt: timestampSchema.nullable(),
  lastPollAt: timestampSchema.nullable().describe('Null until the current settings have been tried'),
  error: z.string().nullable().describe('Why the last poll failed'),
  report: feedReportSchema.nullable().describe('What the feed held when it was last read'),
  isPolling: z.boolean(),
});
export type HazardFeed = z.infer<typeof hazardFeedSchema>;

export const hazardEndpoints = {
  listFeeds: defineEndpoint({
    summary: 'List the hazard feeds, with their last results',
    method: 'GET',
    path: '/hazard-feeds',
    response: z.object({ items: z.array(hazardFeedSchema) }),
    roles: ['admin'],
  }),
  saveFeed: defineEndpoint({
    summary: 'Subscribe to a hazard feed or change its settings. It is polled at once',
    method: 'PUT',
    path: '/hazard-feeds/:id',
    params: idParamsSchema,
    body: feedInputSchema,
    response: hazardFeedSchema,
    roles: ['admin'],
  }),
  pollFeed: defineEndpoint({
    summary: 'Start a poll of a hazard feed now',
    method: 'POST',
    path: '/hazard-feeds/:id/poll',
    params: idParamsSchema,
    response: z.void(),
    roles: ['admin'],
  }),
  deleteFeed: defineEndpoint({
    summary: 'Unsubscribe from a hazard feed. Its incidents stay',
    method: 'DELETE',
    path: '/hazard-feeds/:id',
    params: idParamsSchema,
    response: z.void(),
    roles: ['admin'],
  }),
};
