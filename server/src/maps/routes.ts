import { parseInput } from '@safety/core/problem';
import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { hasErrorCode } from '../error-code';
import { describeRoute } from '../http/openapi';
import {
  formatGlyphFileName,
  formatTileFileName,
  GLYPH_RANGES,
  SEA_TILE_FILE,
  WORLD_MAX_ZOOM,
} from './basemap-schema';
import { getDatasetDirectory } from '../server-directory';
import type { StreetArchive } from './street-archive';

interface Asset {
  headers: Record<string, string>;
  /** Null answers 204. */
  body: Buffer | null;
}

interface AssetRoute<Params extends z.ZodType> {
  summary: string;
  path: string;
  params: Params;
  readAsset: (params: z.output<Params>) => Promise<Asset>;
}

const CACHE_CONTROL = 'public, max-age=604800';
const PROTOBUF_HEADERS = { 'content-type': 'application/x-protobuf', 'content-encoding': 'gzip' };
const STREETS_MAX_ZOOM = 22;

function createTileSchema(maxZoom: number): z.ZodType<{ z: number; x: number; y: number }> {
  const indexSchema = z.coerce.number().int().min(0);
  return z
    .object({ z: indexSchema.max(maxZoom), x: indexSchema, y: indexSchema })
    .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be below 2^z');
}

const readBasemapFile = (name: string): Promise<Buffer> =>
  readFile(join(getDatasetDirectory('basemap'), name));

async function readWorldTile(fileName: string): Promise<Buffer> {
  try {
    return await readBasemapFile(fileName);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOENT')) throw error;
    return readBasemapFile(SEA_TILE_FILE);
  }
}

function registerAssetRoute<Params extends z.ZodType>(
  app: FastifyInstance,
  { summary, path, params, readAsset }: AssetRoute<Params>,
): void {
  const schema = describeRoute({
    summary,
    roles: 'public',
    params,
    response: z.string().meta({ format: 'binary' }),
  });
  app.get(path, { schema, compress: false }, async (request, reply) => {
    const { headers, body } = await readAsset(parseInput(params, request.params));
    reply.header('cache-control', CACHE_CONTROL);
    return body ? reply.headers(headers).send(body) : reply.code(204).send();
  });
}

/** The basemap is public data, so its routes need no sign-in. */
export function registerBasemapRoutes(app: FastifyInstance, streets: StreetArchive | null): void {
  registerAssetRoute(app, {
    summary: 'Read a vector tile of the world map',
    path: '/map/world/:z/:x/:y',
    params: createTileSchema(WORLD_MAX_ZOOM),
    readAsset: async (tile) => ({
      headers: PROTOBUF_HEADERS,
      body: await readWorldTile(formatTileFileName(tile.z, tile.x, tile.y)),
    }),
  });
  registerAssetRoute(app, {
    summary: 'Read a vector tile of the PMTILES archive, or 204 where it has none',
    path: '/map/streets/:z/:x/:y',
    params: createTileSchema(STREETS_MAX_ZOOM),
    readAsset: async (tile) => ({
      headers: PROTOBUF_HEADERS,
      body: streets && (await streets.readTile(tile.z, tile.x, tile.y)),
    }),
  });
  registerAssetRoute(app, {
    summary: 'Read a range of glyphs. Every font name gives Noto Sans',
    path: '/map/glyphs/:font/:range',
    params: z.object({
      font: z.string().max(100),
      range: z.string().refine((range) => GLYPH_RANGES.includes(range), 'must be a range such as 0-255'),
    }),
    readAsset: async ({ range }) => ({
      headers: PROTOBUF_HEADERS,
      body: await readBasemapFile(formatGlyphFileName(range)),
    }),
  });
  registerAssetRoute(app, {
    summary: 'Read the icons of the basemap, or their index',
    path: '/map/sprites/:fileName',
    params: z.object({ fileName: z.string().regex(/^(light|dark)(@2x)?\.(json|png)$/) }),
    readAsset: async ({ fileName }) => ({
      headers: { 'content-type': fileName.endsWith('.png') ? 'image/png' : 'application/json' },
      body: await readBasemapFile(fileName),
    }),
  });
}
