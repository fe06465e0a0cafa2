import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { createTextSchema, idParamsSchema, idSchema, timestampInputSchema } from '../fields';
import { countryCodeSchema } from '../geography/position';
import { MAX_SEARCH_LENGTH } from '../search';
import { ROLES } from '../viewer';
import { AT_SEA } from './filters';
import { INCIDENT_STATUSES, incidentSchema, INVOLVED_PARTIES, SEVERITIES } from './records';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 1000;
const MAX_FILTER_VALUES = 300;

/** A query parameter such as `CD,UG`. An empty list does not filter. */
function createListParameter<Value>(
  valueSchema: z.ZodType<Value, string>,
): z.ZodOptional<z.ZodType<Value[], string>> {
  return z
    .string()
    .transform((text) => compact(text.split(',').map((value) => value.trim())))
    .pipe(z.array(valueSchema).max(MAX_FILTER_VALUES).overwrite(uniq))
    .optional();
}

/** The filters of every server-side query over incidents: the list, exports and charts. */
export const incidentQuerySchema = z.object({
  country: createListParameter(
    z.union([z.literal(AT_SEA), countryCodeSchema], `Expected a two-letter country code or "${AT_SEA}"`),
  ),
  since: timestampInputSchema.optional().describe('Inclusive lower bound of occurredAt'),
  until: timestampInputSchema.optional().describe('Exclusive upper bound of occurredAt'),
  status: createListParameter(z.enum(INCIDENT_STATUSES)),
  severity: createListParameter(z.string().transform(Number).pipe(z.literal(SEVERITIES))),
  category: createListParameter(idSchema),
  party: createListParameter(z.enum(INVOLVED_PARTIES)),
  text: createTextSchema(0, MAX_SEARCH_LENGTH).optional(),
});
export type IncidentQuery = z.output<typeof incidentQuerySchema>;

export const incidentEndpoints = {
  getIncident: defineEndpoint({
    summary: 'Read an incident',
    method: 'GET',
    path: '/incidents/:id',
    params: idParamsSchema,
    response: incidentSchema,
    roles: ROLES,
  }),
  listIncidents: defineEndpoint({
    summary: 'List the incidents that the caller may see, newest first. Lists are comma-separated',
    method: 'GET',
    path: '/incidents',
    query: incidentQuerySchema.extend({
      limit: z.coerce.number<number | string>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
      cursor: z.string().max(200).optional(),
    }),
    response: z.object({ items: z.array(incidentSchema), cursor: z.string().nullable() }),
    roles: ROLES,
  }),
};
