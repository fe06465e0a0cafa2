import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { createTemporaryDirectory } from '../support/server-process';

export const ARCHIVE_TILE = { path: '/map/streets/1/1/1', content: 'street tile' };
export const ARCHIVE_BOUNDS = [29, -2, 30, -1];

const HEADER_BYTES = 127;

/** A PMTiles version 3 archive that holds `ARCHIVE_TILE`. */
export function buildArchive({
  tileType = TileType.Mvt,
  layerNames = ['earth', 'roads'],
  fields = { kind: 'String' },
} = {}) {
  const tile = gzipSync(ARCHIVE_TILE.content);
  // One-byte varints: entry count, tile id, run length, byte length, offset + 1.
  const rootDirectory = gzipSync(Buffer.from([1, zxyToTileId(1, 1, 1), 1, tile.length, 1]));
  const metadata = gzipSync(JSON.stringify({ vector_layers: layerNames.map((id) => ({ id, fields })) }));
  const leafDirectories = Buffer.alloc(0);
  const sections = [rootDirectory, metadata, leafDirectories, tile];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  for (const [index, section] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(section.length, 16 + index * 16);
    offset += section.length;
  }
  const [minZoom, maxZoom] = [0, 15];
  header.set([Compression.Gzip, Compression.Gzip, tileType, minZoom, maxZoom], 97);
  for (const [index, degrees] of ARCHIVE_BOUNDS.entries())
    header.writeInt32LE(degrees * 1e7, 102 + index * 4);
  return Buffer.concat([header, ...sections]);
}

export async function writeArchiveFile(bytes) {
  const directory = await createTemporaryDirectory();
  const path = join(directory, 'streets.pmtiles');
  await writeFile(path, bytes);
  return path;
}
