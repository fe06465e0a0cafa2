import { open, type FileHandle } from 'node:fs/promises';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Header, type Source } from 'pmtiles';
import { z } from 'zod';
import { StartupError } from '../startup-error';

export interface StreetArchive {
  header: Header;
  /** Gzip-compressed, as stored. Null where the archive has no tile. */
  readTile(z: number, x: number, y: number): Promise<Buffer | null>;
  close(): Promise<void>;
}

/** A directory of a large archive takes about 1 MB in memory. */
const MAX_CACHED_DIRECTORY_COUNT = 16;
const REQUIRED_LAYERS = ['earth', 'roads'];

const metadataSchema = z.object({ vector_layers: z.array(z.object({ id: z.string() })) });

function createFileSource(path: string, file: FileHandle): Source {
  return {
    getKey: () => path,
    async getBytes(offset, length) {
      const { buffer } = await file.read(new Uint8Array(length), 0, length, offset);
      return { data: buffer.buffer };
    },
  };
}

async function readValidHeader(archive: PMTiles, fileSize: number): Promise<Header> {
  const header = await archive.getHeader();
  if (header.tileType !== TileType.Mvt || header.tileCompression !== Compression.Gzip) {
    throw new Error('its tiles are not gzip-compressed vector tiles');
  }
  if (fileSize < header.tileDataOffset + (header.tileDataLength ?? 0)) throw new Error('it is truncated');
  const layers = metadataSchema.safeParse(await archive.getMetadata()).data?.vector_layers ?? [];
  const missingLayer = REQUIRED_LAYERS.find((name) => !layers.some(({ id }) => id === name));
  if (missingLayer) throw new Error(`it has no "${missingLayer}" layer`);
  return header;
}

export async function openStreetArchive(path: string): Promise<StreetArchive> {
  const rejectArchive = (error: unknown): never => {
    const reason = error instanceof Error ? error.message : String(error);
    throw new StartupError(
      `Cannot use ${path} (${reason}). Set PMTILES to a Protomaps basemap file, or unset it. See docs/maps.md.`,
    );
  };
  const file = await open(path).catch(rejectArchive);
  const source = createFileSource(path, file);
  const { size } = await file.stat();
  const header = await readValidHeader(new PMTiles(source), size).catch(async (error: unknown) => {
    await file.close();
    return rejectArchive(error);
  });

  const skipDecompression = (bytes: ArrayBuffer): Promise<ArrayBuffer> => Promise.resolve(bytes);
  const archive = new PMTiles(source, new SharedPromiseCache(MAX_CACHED_DIRECTORY_COUNT), skipDecompression);
  return {
    header,
    async readTile(zoom, x, y) {
      const tile = await archive.getZxy(zoom, x, y);
      return tile ? Buffer.from(tile.data) : null;
    },
    close: () => file.close(),
  };
}
