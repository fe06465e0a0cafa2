import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { addVerifiedIncident, GOMA, KAMPALA, submitReport } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import {
  getMapCamera,
  moveMap,
  pressMap,
  queryClusters,
  queryLayer,
  queryMarkerImages,
  queryPins,
  waitForBasemap,
} from './map-queries';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

const SAKE = { lat: -1.574, lng: 29.043 };
const BRIDGE = { lat: -1.5, lng: 29.15 };

async function addPlaces({ manager }) {
  await manager.put(`/pois/${randomUUID()}`, {
    type: 'hazard',
    name: 'Weak bridge',
    note: '3 t limit',
    ...BRIDGE,
  });
  await manager.put(`/assembly-points/${randomUUID()}`, { name: 'Car park', lat: -1.7, lng: 29.1 });
  await manager.put(`/geofences/${randomUUID()}`, {
    name: 'Compound',
    polygon: [
      [-1.6, 29.1],
      [-1.6, 29.15],
      [-1.63, 29.12],
    ],
    watchedUserIds: [],
  });
}

/** Without a position, the map opens on all incidents and places. */
async function openMap({ scenario, worker }, options = {}) {
  const phone = await openPhone(scenario, worker, { drawsMaps: true, position: null, ...options });
  await waitForBasemap(phone);
  return phone;
}

async function hasGeofenceOutline(phone) {
  return (await queryLayer(phone, 'shapes-outlines')).some(
    ({ properties }) => properties.kind === 'geofence',
  );
}

test('only a verified incident has a pin, which opens its detail', async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context, { ...GOMA, severity: 3, title: 'Road blocked' });
  await submitReport(context, SAKE);
  const phone = await openMap(context);
  await expect.poll(() => queryPins(phone)).toEqual([{ id, severity: 3, parties: [] }]);

  await pressMap(phone, GOMA);
  await expect(phone.page.getByRole('heading', { name: 'Road blocked' })).toBeVisible();
});

test('a cluster shows its count and worst severity, and splits when pressed', async () => {
  const context = await startStandardScenario();
  await Promise.all(Array.from({ length: 11 }, () => addVerifiedIncident(context, { ...GOMA, severity: 1 })));
  await addVerifiedIncident(context, { ...SAKE, severity: 3 });
  const phone = await openMap(context);
  await expect.poll(() => queryPins(phone)).toHaveLength(1);
  await moveMap(phone, GOMA, 3);
  await expect.poll(() => queryClusters(phone)).toEqual([{ count: 12, severity: 3 }]);

  await pressMap(phone, GOMA);
  await expect.poll(() => queryClusters(phone)).toEqual([{ count: 11, severity: 1 }]);
});

test('incidents at the same spot can each be opened', async () => {
  const context = await startStandardScenario();
  const titles = ['Morning protest', 'Evening curfew'];
  for (const title of titles) await addVerifiedIncident(context, { ...GOMA, title });
  const phone = await openMap(context);
  await expect.poll(() => queryClusters(phone)).toHaveLength(1);

  await pressMap(phone, GOMA);
  await expect(phone.page.getByRole('heading', { name: 'Incidents at this spot' })).toBeVisible();
  await phone.expectAccessible();
  for (const name of titles) {
    await phone.page.getByRole('button', { name }).click();
    await expect(phone.page.getByRole('heading', { name })).toBeVisible();
    await phone.page.getByRole('button', { name: 'Back' }).click();
  }
});

test('after an offline relaunch, pins, clusters and places draw on the base that was seen', async () => {
  const context = await startStandardScenario();
  const parties = ['security_forces', 'criminal_group'];
  const { id } = await addVerifiedIncident(context, { ...SAKE, severity: 3, parties });
  await Promise.all([
    addVerifiedIncident(context, GOMA),
    addVerifiedIncident(context, GOMA),
    addPlaces(context),
  ]);
  const phone = await openMap(context);
  await expect.poll(() => queryPins(phone)).toHaveLength(1);

  await phone.goOffline();
  await phone.relaunch();

  await expect(phone.page.getByText('Offline – showing cached data').first()).toBeVisible();
  await expect.poll(() => queryPins(phone)).toEqual([{ id, severity: 3, parties }]);
  await expect.poll(() => queryClusters(phone)).toEqual([{ count: 2, severity: 2 }]);
  await expect.poll(() => queryMarkerImages(phone)).toEqual(['assembly-point', 'poi-hazard']);
  await expect.poll(() => hasGeofenceOutline(phone)).toBe(true);
  await expect.poll(() => queryLayer(phone, 'world-land')).not.toEqual([]);
});

test('a pin draws when tiles, glyphs and icons fail', async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context, { ...GOMA, parties: ['protesters'] });
  const phone = await openPhone(context.scenario, context.worker, {
    drawsMaps: true,
    position: null,
    isOnline: false,
  });
  await phone.page.route(/\/map\/(world|glyphs|sprites)\//, (route) => route.abort());

  const spriteFailure = phone.page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/sprites/'),
  );
  await phone.goOnline();
  await spriteFailure;

  await expect.poll(() => queryPins(phone)).toEqual([{ id, severity: 2, parties: ['protesters'] }]);
  expect(await queryLayer(phone, 'world-land')).toEqual([]);
});

test('a layer switch hides only its own layer', async () => {
  const context = await startStandardScenario();
  await Promise.all([addVerifiedIncident(context, GOMA), addPlaces(context)]);
  const phone = await openMap(context);
  await expect.poll(() => queryPins(phone)).toHaveLength(1);

  await phone.page.getByRole('button', { name: 'Layers and legend' }).click();
  await phone.page.getByRole('switch', { name: 'Incidents' }).click();
  await phone.page.getByRole('switch', { name: 'Points of interest' }).click();

  await expect.poll(() => queryPins(phone)).toEqual([]);
  await expect.poll(() => queryMarkerImages(phone)).toEqual(['assembly-point']);
});

test('the filter chip filters the pins', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, GOMA);
  const { id } = await addVerifiedIncident(context, KAMPALA);
  const phone = await openMap(context);
  await expect.poll(() => queryPins(phone)).toHaveLength(2);

  await phone.page.getByRole('button', { name: 'Filters' }).click();
  await phone.page.getByRole('checkbox', { name: 'Uganda' }).click();
  await phone.page.getByRole('button', { name: /^Show/ }).click();

  await expect.poll(() => queryPins(phone)).toMatchObject([{ id }]);
});

test('pressing a place shows its note', async () => {
  const context = await startStandardScenario();
  await addPlaces(context);
  const phone = await openMap(context);
  await expect.poll(() => hasGeofenceOutline(phone)).toBe(true);

  await pressMap(phone, BRIDGE);
  await expect(phone.page.getByRole('dialog')).toContainText(/Weak bridge.*3 t limit/);
});

test('"My position" centers the map on the phone', async () => {
  const phone = await openMap(await startStandardScenario(), { position: { ...KAMPALA, accuracyM: 20 } });
  await moveMap(phone, GOMA, 8);
  await phone.page.getByRole('button', { name: 'My position' }).click();
  await expect
    .poll(() => getMapCamera(phone))
    .toMatchObject({ lat: expect.closeTo(KAMPALA.lat), lng: expect.closeTo(KAMPALA.lng) });
  await expect.poll(() => queryLayer(phone, 'position')).toHaveLength(1);
});

test("a worker's map opens where they are, and offers the incidents that are out of view", async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context, GOMA);
  const phone = await openMap(context, { position: KAMPALA });
  await expect
    .poll(() => getMapCamera(phone))
    .toMatchObject({ lat: expect.closeTo(KAMPALA.lat), lng: expect.closeTo(KAMPALA.lng) });
  await expectText(phone.page, '1 incident is outside this view');

  await getButton(phone.page, 'View all').click();

  await expect.poll(() => queryPins(phone)).toMatchObject([{ id }]);
});

test('the area around the user draws offline at a zoom and in a theme that were never viewed', async () => {
  const phone = await openMap(await startStandardScenario(), { position: KAMPALA });
  await getButton(phone.page, 'Offline maps').click();
  await expectText(phone.page, /^Saved · [\d.]+ MB/);

  await phone.goOffline();
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.relaunch();
  await moveMap(phone, KAMPALA, 5);

  await expect.poll(() => queryLayer(phone, 'world-land')).not.toEqual([]);
});

test('an area is saved under the name of its nearest town, and can be deleted', async () => {
  const phone = await openMap(await startStandardScenario());
  await moveMap(phone, GOMA, 9);
  await getButton(phone.page, 'Offline maps').click();

  await getButton(phone.page, 'Save this area').click();
  await expectText(phone.page, /^Saved · [\d.]+ MB/);
  await phone.expectAccessible();

  await getButton(phone.page, /^Delete .*Goma/).click();
  await getButton(phone.page.getByRole('dialog'), /^Delete$/).click();
  await expect(phone.page.getByText('On this phone')).toBeHidden();
});
