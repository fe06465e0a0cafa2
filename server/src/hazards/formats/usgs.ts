import { createTextSchema } from '@safety/core/fields';
import { latitudeSchema, longitudeSchema } from '@safety/core/geography/position';
import type { Severity } from '@safety/core/incidents/records';
import { capitalize, compact, round } from 'es-toolkit';
import { z } from 'zod';
import { getImportedIncidentId } from '../../incidents/imported/plan-incident';
import { buildHazardText, sourceUrlSchema, type Hazard, type HazardEntry } from '../hazard';
import { epochTimeSchema, parseFields } from './fields';

const SOURCE_NAME = 'USGS';
const NATURAL_EVENT_TYPE = /quake|slide|avalanche|volcanic/;

const MAGNITUDE_SEVERITIES: { minMagnitude: number; severity: Severity }[] = [
  { minMagnitude: 7, severity: 5 },
  { minMagnitude: 6, severity: 4 },
  { minMagnitude: 5, severity: 3 },
  { minMagnitude: 4, severity: 2 },
];
/** By the level of PAGER, the USGS estimate of deaths and damage. */
const IMPACT_SEVERITIES = new Map<unknown, Severity>([
  ['yellow', 3],
  ['orange', 4],
  ['red', 5],
]);

const identitySchema = z.object({
  id: createTextSchema(1, 100),
  properties: z.object({
    time: epochTimeSchema,
    updated: epochTimeSchema.nullish(),
    /** Every network's id for the event. Any of them can become `id` later. */
    ids: z.string().max(2000).nullish(),
    status: z.string().toLowerCase().nullish(),
  }),
});

const eventSchema = identitySchema.extend({
  properties: identitySchema.shape.properties.extend({
    mag: z.number().nullable(),
    title: z.string().trim().nullish(),
    place: z.string().nullish(),
    type: z.string().nullish(),
    alert: z.string().toLowerCase().nullish(),
    url: sourceUrlSchema,
  }),
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema, z.number().nullish()]) }),
});
type SeismicEvent = z.output<typeof eventSchema>;

export const usgsCollectionSchema = z
  .union([
    z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
    z.looseObject({ type: z.literal('Feature') }).transform((feature): unknown[] => [feature]),
  ])
  .refine(
    (features) =>
      features.length === 0 || features.some((feature) => identitySchema.safeParse(feature).success),
  );

function getSeverity({ mag, alert }: SeismicEvent['properties']): Severity {
  const byMagnitude =
    MAGNITUDE_SEVERITIES.find(({ minMagnitude }) => (mag ?? 0) >= minMagnitude)?.severity ?? 1;
  const byImpact = IMPACT_SEVERITIES.get(alert) ?? 1;
  return byImpact > byMagnitude ? byImpact : byMagnitude;
}

function toHazard({ id, properties, geometry }: SeismicEvent): Hazard {
  const { mag, title, place, alert, time, url } = properties;
  const [lng, lat, depthKm] = geometry.coordinates;
  const type = properties.type ?? 'earthquake';
  const summary = compact([
    capitalize(type),
    mag !== null && `of magnitude ${round(mag, 1)}`,
    typeof depthKm === 'number' && `at a depth of ${round(depthKm)} km`,
  ]).join(' ');
  return {
    ...buildHazardText(title || compact([summary, place]).join(', '), [
      `${summary}.`,
      alert && `Estimated impact (PAGER): ${alert}.`,
    ]),
    category: NATURAL_EVENT_TYPE.test(type) ? 'naturalHazard' : 'other',
    severity: getSeverity(properties),
    lat,
    lng,
    area: null,
    occurredAt: time,
    inForceUntil: null,
    source: { name: SOURCE_NAME, externalId: id, url },
  };
}

export function readUsgsFeature(feature: unknown): HazardEntry {
  const { id, properties } = parseFields(identitySchema, feature);
  const getMessageId = (externalId: string): string =>
    getImportedIncidentId({ name: SOURCE_NAME, externalId });
  return {
    message: {
      id: getMessageId(id),
      referencedIds: compact(properties.ids?.split(',') ?? []).map(getMessageId),
      sentAt: properties.updated ?? properties.time,
      hazard: properties.status === 'deleted' ? null : toHazard(parseFields(eventSchema, feature)),
    },
  };
}
