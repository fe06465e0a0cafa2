import { getSignedDistanceToRingM, isInsideRing } from '@safety/core/geography/geometry';
import { MAX_AREA_RINGS, MAX_AREA_VERTICES } from '@safety/server/hazards/area';
import { matchesFeedFilter } from '@safety/server/hazards/feeds/feed-filter';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { formatCapAlert, readEntries, readHazard } from './fixtures';

const readArea = (area) => readHazard(formatCapAlert({ area }));
const isInsideArea = ({ area }, lat, lng) => area.some((ring) => isInsideRing({ lat, lng }, ring));

test.each([
  { polygon: '-18,179 -18,-179 -16,-179 -16,179 -18,179' },
  { polygon: '-18,179 -18,181 -16,181 -16,179 -18,179' },
  { polygon: ['-18,179 -18,180 -16,180 -16,179', '-18,-180 -18,-179 -16,-179 -16,-180'] },
  { circle: '-17,180 100' },
])('%j covers both sides of 180° and not the rest of the world', async (area) => {
  const hazard = await readArea(area);
  const coverage = [179.5, -179.5, 170, 0].map((lng) => isInsideArea(hazard, -17, lng));
  expect(coverage).toEqual([true, true, false, false]);
  expect(Math.abs(hazard.lng)).toBeGreaterThan(179);
});

test('a circle of radius 0 is a point', async () => {
  expect(await readArea({ circle: '-16.05,-173.27 0.0' })).toMatchObject({
    lat: -16.05,
    lng: -173.27,
    area: null,
  });
});

test('stray spaces, repeated points and an unclosed ring read like a clean polygon', async () => {
  const clean = await readArea({ polygon: '0,0 0,1 1,1 0,0' });
  expect(await readArea({ polygon: ' 0, 0\n\t0,1 0,1  1 ,1 ' })).toEqual(clean);
});

test('a long edge follows its parallel', async () => {
  const hazard = await readArea({ polygon: '49,-120 49,-100 55,-100 55,-120 49,-120' });
  expect([49.05, 55.05].map((lat) => isInsideArea(hazard, lat, -111))).toEqual([true, false]);
});

test('the pin of an area in two distant parts lies inside one of them', async () => {
  const hazard = await readArea({ circle: ['0,30 50', '0,40 20'] });
  expect(isInsideArea(hazard, hazard.lat, hazard.lng)).toBe(true);
});

test('a detailed polygon is simplified to within the distance that its note states', async () => {
  const vertices = range(5000).map((index) => {
    const angle = (2 * Math.PI * index) / 5000;
    const radius = 2 + 0.1 * Math.sin(angle * 60);
    return { lat: radius * Math.sin(angle), lng: 30 + radius * Math.cos(angle) };
  });
  const polygon = vertices.map(({ lat, lng }) => `${lat},${lng}`).join(' ');
  const [{ message, notes }] = await readEntries(formatCapAlert({ area: { polygon } }));
  const [ring] = message.hazard.area;
  const distancesM = range(0, 5000, 23).map((index) => getSignedDistanceToRingM(vertices[index], ring));
  expect(ring.length).toBeLessThanOrEqual(MAX_AREA_VERTICES);
  expect(Math.max(...distancesM)).toBeLessThanOrEqual(Number(/([\d.]+) km/.exec(notes[0])[1]) * 1000);
});

test('every island stays covered when there are more than the ring limit', async () => {
  const islands = range(300).map((index) => [(index % 20) * 0.1, 73 + Math.floor(index / 20) * 0.1]);
  const hazard = await readArea({ circle: islands.map((center) => `${center} 1`) });
  expect(hazard.area.length).toBeLessThanOrEqual(MAX_AREA_RINGS);
  expect(islands.filter((center) => !isInsideArea(hazard, ...center))).toEqual([]);
});

test.each([
  ['a point in the country', { circle: '-1.29,36.82 0' }, 'KE', true],
  ['a point in its neighbour', { circle: '0.35,32.58 0' }, 'KE', false],
  ['a point 150 km offshore', { circle: '-4,41.2 0' }, 'KE', true],
  ['a point in mid-ocean', { circle: '-15,80 0' }, 'KE', false],
  ['an area that crosses the border', { circle: '0.35,32.58 250' }, 'KE', true],
  ['an area that surrounds a small island state', { circle: '3,163 900' }, 'NR', true],
])('the country filter on %s', async (_description, area, countryCode, isMatch) => {
  expect(matchesFeedFilter(await readArea(area), { minSeverity: 1, countryCodes: [countryCode] })).toBe(
    isMatch,
  );
});
