import { Compression, TileType, type Header, type PMTiles } from 'pmtiles';
import { z } from 'zod';
import { StartupError } from '../startup-error';

export type StreetExtent = Pick<Header, 'minLon' | 'minLat' | 'maxLon' | 'maxLat' | 'maxZoom'>;

export interface StreetArchive {
  getExtent(): StreetExtent;
  /** Gzip-compressed, as stored. Null where the archive has no tile. */
  readTile(z: number, x: number, y: number): Promise<Buffer | null>;
  close(): Promise<void>;
}

/** A directory of a large archive takes about 1 MB in memory. */
export const MAX_CACHED_DIRECTORY_COUNT = 16;

const REQUIRED_LAYERS = ['earth', 'roads'];
/** Version 4 renamed it to `kind`, by which the style selects roads. */
const VERSION_3_FIELD = 'pmap:kind';

const metadataSchema = z.object({
  vector_layers: z.array(z.object({ id: z.string(), fields: z.record(z.string(), z.unknown()).default({}) })),
});

export const skipDecompression = (bytes: ArrayBuffer): Promise<ArrayBuffer> => Promise.resolve(bytes);

/** Why the style cannot draw `archive`, or undefined if it can. Rejects if the archive cannot be read. */
export async function findArchiveFault(archive: PMTiles): Promise<string | undefined> {
  const header = await archive.getHeader();
  if (header.tileType !== TileType.Mvt || header.tileCompression !== Compression.Gzip)
    return 'its tiles are not gzip-compressed vector tiles';
  const layers = metadataSchema.safeParse(await archive.getMetadata()).data?.vector_layers ?? [];
  const missingLayer = REQUIRED_LAYERS.find((name) => !layers.some(({ id }) => id === name));
  if (missingLayer) return `it has no "${missingLayer}" layer`;
  if (layers.some(({ fields }) => VERSION_3_FIELD in fields))
    return 'it is a Protomaps basemap of version 3 or earlier, and version 4 is needed';
  return undefined;
}

export function createArchiveError(location: string, cause: unknown): StartupError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new StartupError(
    `Cannot use ${location} (${reason}). Set PMTILES to a Protomaps basemap, or unset it. See docs/operators/maps.md.`,
  );
}
