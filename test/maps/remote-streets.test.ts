import {
  MAX_PENDING_TILE_COUNT,
  openRemoteArchive,
  RANGE_TIMEOUT_MS,
} from '@safety/server/maps/remote-archive';
import { noop, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';
import { startHttpReceiver } from '../support/http-receiver';
import { startScenario } from '../support/scenario';
import { ARCHIVE_TILE, buildArchive } from './pmtiles-fixture';

const UNAVAILABLE = { code: 'unavailable' };

const serveRanges = (bytes) => (response, request) => {
  const [start, end] = request.headers.range.match(/\d+/g).map(Number);
  response.writeHead(206).end(bytes.subarray(start, end + 1));
};
const answerWith = (status) => (response) => response.writeHead(status).end();

async function startHost(respond = serveRanges(buildArchive())) {
  return Object.assign(await startHttpReceiver(), { respond });
}

async function openArchive(host) {
  const clock = new MovableClock(createFrozenClock(0));
  const log = { warn: vi.fn() };
  const archive = await openRemoteArchive(`${host.url}/planet.pmtiles?signature=secret`, clock, log);
  return { archive, clock, log };
}

test('the server serves a tile of a remote archive', async () => {
  const host = await startHost();
  const { url } = await startScenario({ environment: { PMTILES: `${host.url}/planet.pmtiles` } });
  expect(await (await fetch(url + ARCHIVE_TILE.path)).text()).toBe(ARCHIVE_TILE.content);
});

test('concurrent and later reads of a tile share one request', async () => {
  const host = await startHost();
  const { archive } = await openArchive(host);
  const startupRequestCount = host.requests.length;

  await Promise.all([archive.readTile(1, 1, 1), archive.readTile(1, 1, 1)]);
  await archive.readTile(1, 1, 1);

  expect(host.requests).toHaveLength(startupRequestCount + 1);
});

test('a tile that the archive lacks is null', async () => {
  const { archive } = await openArchive(await startHost());
  expect(await archive.readTile(9, 0, 0)).toBeNull();
});

test.each([403, 500])('a host that answers %i at start-up is used once it recovers', async (status) => {
  const host = await startHost(answerWith(status));
  const { archive } = await openArchive(host);
  await expect(archive.readTile(1, 1, 1)).rejects.toMatchObject(UNAVAILABLE);

  host.respond = serveRanges(buildArchive());

  expect(await archive.readTile(1, 1, 1)).not.toBeNull();
});

test("an outage is logged once, without the address's query", async () => {
  const { archive, log } = await openArchive(await startHost(answerWith(500)));
  await archive.readTile(1, 1, 1).catch(noop);
  expect(log.warn).toHaveBeenCalledExactlyOnceWith(expect.anything(), expect.not.stringContaining('secret'));
});

test('a request that hangs fails at the timeout', async () => {
  const host = await startHost();
  const { archive, clock } = await openArchive(host);
  host.respond = () => clock.advance(RANGE_TIMEOUT_MS);
  await expect(archive.readTile(1, 1, 1)).rejects.toMatchObject(UNAVAILABLE);
});

test('a read beyond the limit of pending tiles is refused at once', async () => {
  const host = await startHost(answerWith(500));
  const { archive } = await openArchive(host);
  host.respond = noop;
  for (const x of range(MAX_PENDING_TILE_COUNT)) archive.readTile(10, x, 0).catch(noop);
  await expect(archive.readTile(10, 0, 1)).rejects.toThrow('busy');
});

test('a Protomaps version 3 archive stops start-up', async () => {
  const host = await startHost(serveRanges(buildArchive({ fields: { 'pmap:kind': 'String' } })));
  await expect(openArchive(host)).rejects.toThrow('version 4 is needed');
});

test('a cleartext address on another host stops start-up before any request', async () => {
  await expect(openArchive({ url: 'http://tiles.invalid' })).rejects.toThrow('must start with https://');
});
