import { open, type FileHandle } from 'node:fs/promises';
import { PMTiles, SharedPromiseCache, type Header, type Source } from 'pmtiles';
import {
  createArchiveError,
  findArchiveFault,
  MAX_CACHED_DIRECTORY_COUNT,
  skipDecompression,
  type StreetArchive,
} from './street-archive';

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
  if (fileSize < header.tileDataOffset + (header.tileDataLength ?? 0)) throw new Error('it is truncated');
  const fault = await findArchiveFault(archive);
  if (fault) throw new Error(fault);
  return header;
}

export async function openFileArchive(path: string): Promise<StreetArchive> {
  const file = await open(path).catch((error: unknown) => {
    throw createArchiveError(path, error);
  });
  const source = createFileSource(path, file);
  const { size } = await file.stat();
  const header = await readValidHeader(new PMTiles(source), size).catch(async (error: unknown) => {
    await file.close();
    throw createArchiveError(path, error);
  });

  const archive = new PMTiles(source, new SharedPromiseCache(MAX_CACHED_DIRECTORY_COUNT), skipDecompression);
  return {
    getExtent: () => header,
    async readTile(zoom, x, y) {
      const tile = await archive.getZxy(zoom, x, y);
      return tile ? Buffer.from(tile.data) : null;
    },
    close: () => file.close(),
  };
}
