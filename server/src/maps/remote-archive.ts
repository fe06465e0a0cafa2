import { Problem } from '@safety/core/problem';
import { DAY_MS, SECOND_MS, type Clock } from '@safety/core/time';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { FetchSource, PMTiles, ResolvedValueCache, tileIdToZxy, zxyToTileId, type Source } from 'pmtiles';
import { StartupError } from '../startup-error';
import {
  createArchiveError,
  findArchiveFault,
  MAX_CACHED_DIRECTORY_COUNT,
  skipDecompression,
  type StreetArchive,
  type StreetExtent,
} from './street-archive';

export const RANGE_TIMEOUT_MS = 10 * SECOND_MS;
/** The tile route needs no sign-in, and must not use up the sockets that alarms need. */
export const MAX_PENDING_TILE_COUNT = 64;
const MAX_CACHED_BYTES = 64 * 1024 * 1024;
/** Counted for each cached tile, so that empty ones are evicted too. */
const ENTRY_OVERHEAD_BYTES = 512;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
/** Assumed until the archive has been read. */
const PLANET_EXTENT: StreetExtent = { minLon: -180, minLat: -85, maxLon: 180, maxLat: 85, maxZoom: 15 };

function createRangeSource(url: string, clock: Clock): Source {
  const source = new FetchSource(url);
  return {
    getKey: () => url,
    async getBytes(offset, length, _signal, etag) {
      const controller = new AbortController();
      const cancelTimeout = clock.setTimeout(() => controller.abort(), RANGE_TIMEOUT_MS);
      try {
        return await source.getBytes(offset, length, controller.signal, etag);
      } finally {
        cancelTimeout();
        // A host that ignores the range would otherwise go on sending the whole archive.
        controller.abort();
      }
    },
  };
}

/** The address without its credentials and query, which may be a signature. */
function parsePublicAddress(url: string): string {
  if (!URL.canParse(url)) throw createArchiveError('the address', 'it is not a valid URL');
  const { protocol, hostname, origin, pathname, username } = new URL(url);
  const address = origin + pathname;
  if (protocol !== 'https:' && !LOOPBACK_HOSTS.includes(hostname))
    throw createArchiveError(address, 'it must start with https://');
  if (username) throw createArchiveError(address, 'it must not hold a user name or password');
  return address;
}

/** Refuses an archive of the wrong kind. A host that is down does not stop start-up, since alarms do not need it. */
export async function openRemoteArchive(url: string, clock: Clock, log: Logger): Promise<StreetArchive> {
  const address = parsePublicAddress(url);
  const source = createRangeSource(url, clock);
  // SharedPromiseCache would also cache a failed request, for good.
  const directoryCache = new ResolvedValueCache(MAX_CACHED_DIRECTORY_COUNT);
  const archive = new PMTiles(source, directoryCache, skipDecompression);
  let extent: StreetExtent | undefined;
  let pendingTileCount = 0;
  let isFailing = false;

  async function validateArchive(): Promise<void> {
    const fault = await findArchiveFault(new PMTiles(source, directoryCache));
    if (fault) throw createArchiveError(address, fault);
    extent = await archive.getHeader();
  }

  function logFirstFailure(err: unknown): void {
    if (!isFailing)
      log.warn({ err }, `Cannot read PMTILES from ${address}. Maps lack streets until it answers.`);
    isFailing = true;
  }

  async function fetchTile(tileId: number): Promise<Buffer> {
    if (pendingTileCount >= MAX_PENDING_TILE_COUNT)
      throw new Problem('unavailable', 'The street map is busy.');
    pendingTileCount += 1;
    try {
      if (!extent) await validateArchive();
      const tile = await archive.getZxy(...tileIdToZxy(tileId));
      isFailing = false;
      return tile ? Buffer.from(tile.data) : Buffer.alloc(0);
    } catch (error) {
      logFirstFailure(error);
      throw new Problem('unavailable', 'The street map cannot be read at the moment.');
    } finally {
      pendingTileCount -= 1;
    }
  }

  const tiles = new LRUCache<number, Buffer>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: (tile) => tile.length + ENTRY_OVERHEAD_BYTES,
    ttl: DAY_MS,
    ignoreFetchAbort: true,
    fetchMethod: fetchTile,
  });

  await validateArchive().catch((error: unknown) => {
    if (error instanceof StartupError) throw error;
    logFirstFailure(error);
  });
  return {
    getExtent: () => extent ?? PLANET_EXTENT,
    async readTile(zoom, x, y) {
      const tile = await tiles.forceFetch(zxyToTileId(zoom, x, y));
      return tile.length > 0 ? tile : null;
    },
    close: () => Promise.resolve(),
  };
}
