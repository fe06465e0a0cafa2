import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { openFileArchive } from '@safety/server/maps/file-archive';
import { StartupError } from '@safety/server/startup-error';
import { TileType } from 'pmtiles';
import { expect, test } from 'vitest';
import { startScenario } from '../support/scenario';
import { ARCHIVE_BOUNDS, ARCHIVE_TILE, buildArchive, writeArchiveFile } from './pmtiles-fixture';

async function startStreetScenario() {
  return startScenario({ environment: { PMTILES: await writeArchiveFile(buildArchive()) } });
}

test('the style gains valid street layers within the bounds of the file', async () => {
  const scenario = await startStreetScenario();
  const { body: style } = await scenario.request('GET', '/map/styles/dark?language=ar');
  expect(style.sources.streets).toMatchObject({ bounds: ARCHIVE_BOUNDS, maxzoom: 15 });
  expect(style.layers).toContainEqual(
    expect.objectContaining({ source: 'streets', 'source-layer': 'buildings' }),
  );
  expect(validateStyleMin(style)).toEqual([]);
});

test('the download style is valid, and names the streets and both sprites by absolute address', async () => {
  const scenario = await startStreetScenario();
  const { body: style } = await scenario.request(
    'GET',
    '/map/download-style?serverUrl=https://safety.example',
  );
  expect(style).toMatchObject({
    sources: { streets: { tiles: ['https://safety.example/map/streets/{z}/{x}/{y}'] } },
    sprite: [
      { url: 'https://safety.example/map/sprites/light' },
      { url: 'https://safety.example/map/sprites/dark' },
    ],
  });
  expect(validateStyleMin(style)).toEqual([]);
});

test('a tile of the file is served', async () => {
  const { url } = await startStreetScenario();
  const response = await fetch(url + ARCHIVE_TILE.path);
  expect(await response.text()).toBe(ARCHIVE_TILE.content);
});

test('a tile that the file lacks answers 204', async () => {
  const { url } = await startStreetScenario();
  expect((await fetch(`${url}/map/streets/9/0/0`)).status).toBe(204);
});

test.each([
  ['another format', Buffer.from('SQLite format 3'), /magic number/],
  ['an interrupted download', buildArchive().subarray(0, -5), /truncated/],
  ['raster tiles', buildArchive({ tileType: TileType.Png }), /vector tiles/],
  ['another layer schema', buildArchive({ layerNames: ['transportation'] }), /no "earth" layer/],
  ['Protomaps version 3', buildArchive({ fields: { 'pmap:kind': 'String' } }), /version 4 is needed/],
])('a file of %s stops start-up with one line that names the cause', async (_name, bytes, cause) => {
  const error = await openFileArchive(await writeArchiveFile(bytes)).catch((error) => error);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).toMatch(cause);
  expect(error.message).not.toContain('\n');
});

test('a missing file stops start-up and names the setting', async () => {
  await expect(openFileArchive('missing.pmtiles')).rejects.toThrow(/no such file.*Set PMTILES/);
});
