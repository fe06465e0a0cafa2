import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { httpUrlSchema } from '../fields';
import { localitySchema, pointSchema } from '../geography/position';
import { LANGUAGES } from '../i18n';
import { ROLES } from '../viewer';

const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

/** The parts of a MapLibre style that clients read. Its addresses are paths on the server. */
const basemapStyleSchema = z.looseObject({
  glyphs: z.string(),
  sprite: z.string(),
  sources: z.record(
    z.string(),
    z.looseObject({
      tiles: z.array(z.string()),
      minzoom: z.number().optional(),
      maxzoom: z.number(),
      bounds: boundsSchema.optional(),
    }),
  ),
});
export type BasemapStyle = z.infer<typeof basemapStyleSchema>;

export const mapEndpoints = {
  findLocality: defineEndpoint({
    summary: 'Find the nearest town. A POST, so that no proxy logs the position',
    method: 'POST',
    path: '/locality',
    body: pointSchema,
    response: z.object({ locality: localitySchema.nullable() }),
    roles: ROLES,
  }),
  getStyle: defineEndpoint({
    summary: 'Read the MapLibre style of the basemap',
    method: 'GET',
    path: '/map/styles/:colorScheme',
    params: z.object({ colorScheme: z.enum(['light', 'dark']) }),
    query: z.object({ language: z.enum(LANGUAGES).default('en') }),
    response: basemapStyleSchema,
    roles: 'public',
  }),
  getDownloadStyle: defineEndpoint({
    summary: 'Read a MapLibre style that names every resource of both color schemes, for saving an area',
    method: 'GET',
    path: '/map/download-style',
    query: z.object({
      serverUrl: httpUrlSchema.describe(
        "This server's address, with which the style's addresses are to begin",
      ),
    }),
    response: z.looseObject({ version: z.literal(8) }),
    roles: 'public',
  }),
};
