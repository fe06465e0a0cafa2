import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { LANDMARK_KINDS } from '@safety/server/maps/basemap-schema';
import { mapValues, range } from 'es-toolkit';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startScenario } from '../support/scenario';

const LAKE_KIVU_TILE = '/map/world/7/74/64';
const SOUTH_PACIFIC_TILE = '/map/world/7/17/79';

async function fetchBytes(url) {
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

/** The properties of every feature, by layer. */
async function fetchTile(url) {
  const { layers } = new VectorTile(new PbfReader(await fetchBytes(url)));
  return mapValues(layers, (layer) => range(layer.length).map((index) => layer.feature(index).properties));
}

test.each(['light', 'dark'])('the %s style is valid and loads only from this server', async (colorScheme) => {
  const scenario = await startScenario();
  const { body: style } = await scenario.request('GET', `/map/styles/${colorScheme}`);
  expect(validateStyleMin(style)).toEqual([]);
  const addresses = [
    style.glyphs,
    style.sprite,
    ...Object.values(style.sources).flatMap(({ tiles }) => tiles),
  ];
  expect(addresses.filter((address) => !address.startsWith('/map/'))).toEqual([]);
});

test('a land tile holds land, water, borders and the names of countries and towns', async () => {
  const { url } = await startScenario();
  const tile = await fetchTile(url + LAKE_KIVU_TILE);
  expect(Object.keys(tile)).toEqual(expect.arrayContaining(['land', 'lakes', 'borders']));
  expect(tile.towns).toContainEqual(expect.objectContaining({ name: 'Goma' }));
  expect(tile.countries).toContainEqual(expect.objectContaining({ name_en: 'Rwanda', name_es: 'Ruanda' }));
});

test('an ocean tile holds only sea', async () => {
  const { url } = await startScenario();
  expect(Object.keys(await fetchTile(url + SOUTH_PACIFIC_TILE))).toEqual(['sea']);
});

test('tiles are compressed and cacheable', async () => {
  const { url } = await startScenario();
  const { headers } = await fetch(url + SOUTH_PACIFIC_TILE);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=604800',
  });
});

test('a glyph range that the font lacks is empty instead of missing', async () => {
  const { url } = await startScenario();
  expect((await fetchBytes(`${url}/map/glyphs/Noto Sans Regular/1536-1791`)).length).toBeGreaterThan(10_000);
  expect(await fetchBytes(`${url}/map/glyphs/Noto Sans Regular/19968-20223`)).toHaveLength(0);
});

test('the sprite holds an icon for every landmark', async () => {
  const scenario = await startScenario();
  const { body: index } = await scenario.request('GET', '/map/sprites/dark@2x.json');
  const { width } = await sharp(await fetchBytes(`${scenario.url}/map/sprites/dark@2x.png`)).metadata();
  for (const kind of LANDMARK_KINDS) expect(index[kind].x + index[kind].width).toBeLessThanOrEqual(width);
});

test('a malformed address answers 400', async () => {
  const scenario = await startScenario();
  const paths = [
    'world/8/0/0',
    'world/2/4/0',
    'world/2/-1/0',
    'streets/2/x/0',
    'glyphs/Noto/1-2',
    'sprites/..%2Fgeography%2Ftowns.bin',
    'styles/sepia',
  ];
  for (const path of paths) expect((await scenario.request('GET', `/map/${path}`)).status, path).toBe(400);
});
