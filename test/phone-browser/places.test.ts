import { toPoint } from '@safety/core/geography/geometry';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { createGeofence, INSIDE, METERS_PER_DEGREE, SQUARE } from '../places/fixtures';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { openPhone } from './support/open-phone';

const clickButton = (scope, name) => scope.getByRole('button', { name }).click();
const getOutlineMap = (page) => page.getByLabel('Map. Tap to add a corner.');
const listPlaces = async (actor, type) => (await actor.sync()).list(type);

async function openPlaces(scenario, manager, options = {}) {
  const phone = await openPhone(scenario, manager, { position: INSIDE, ...options });
  await phone.page.getByRole('tab', { name: 'Team' }).click();
  await clickButton(phone.page, 'Places');
  return phone;
}

async function startAddingPlace(page, typeName, name) {
  await clickButton(page, 'Add a place');
  await clickButton(page.getByRole('dialog'), typeName);
  await page.getByLabel('Name', { exact: true }).fill(name);
}

/** Each offset is in pixels from the map's center. */
async function addVertices(page, offsets) {
  const map = getOutlineMap(page);
  const { width, height } = await map.boundingBox();
  for (const [index, [x, y]] of offsets.entries()) {
    await map.click({ position: { x: width / 2 + x, y: height / 2 + y } });
    await expect(page.getByText(new RegExp(`^${index + 1} corner`))).toBeVisible();
  }
}

test('acceptance 11: geofence exit', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const workerPhone = await openPhone(scenario, worker, { position: INSIDE });
  await workerPhone.page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(workerPhone.page, 'What is shared');
  const { page } = await openPlaces(scenario, manager, { drawsMaps: true });
  await startAddingPlace(page, 'Geofence', 'Clinic');
  await addVertices(page, [
    [-80, -80],
    [80, -80],
    [80, 80],
    [-80, 80],
  ]);
  await clickButton(page, 'Choose members');
  await page.getByRole('checkbox', { name: worker.name }).click();
  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: 'Leaving' }).click();
  await clickButton(page, 'Save');
  await expect(workerPhone.page.getByText('Inside', { exact: true })).toBeVisible();

  const [{ polygon }] = await listPlaces(manager, 'geofence');
  await workerPhone.sendToBackground();
  await workerPhone.moveTo({ ...INSIDE, lng: toPoint(polygon[1]).lng + 60 / METERS_PER_DEGREE });

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await clickButton(page, /^Wes Worker left Clinic.*just now/);
  await expect(page.getByRole('heading', { name: 'Wes Worker' })).toBeVisible();
  await scenario.expectAlerts([manager, 'geofence']);
});

test('a typed outline that crosses itself is refused with the reason, and saves after an undo', async () => {
  const { scenario, manager } = await startStandardScenario();
  const { page } = await openPlaces(scenario, manager);
  await startAddingPlace(page, 'Geofence', 'Clinic');
  for (const coordinates of ['0, 30', '0.01, 30.01', '0, 30.01', '0.01, 30']) {
    await page.getByLabel('Coordinates').fill(coordinates);
    await clickButton(page, 'Add corner');
  }
  await clickButton(page, 'Save');
  await expect(page.getByText('The outline crosses or touches itself')).toBeVisible();

  await clickButton(page, 'Undo');
  await clickButton(page, 'Save');
  await expect
    .poll(async () => (await listPlaces(manager, 'geofence')).map(({ polygon }) => polygon.length))
    .toEqual([3]);
});

test('dragging a corner moves only that vertex', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await createGeofence(manager, [worker]);
  const { page } = await openPlaces(scenario, manager, { drawsMaps: true });
  await clickButton(page, 'Compound');

  await page
    .locator('.maplibregl-marker')
    .first()
    .dragTo(getOutlineMap(page), { targetPosition: { x: 140, y: 210 } });
  await clickButton(page, 'Save');

  await expect
    .poll(() => listPlaces(manager, 'geofence'))
    .toMatchObject([
      { polygon: [expect.not.arrayContaining(SQUARE[0]), ...SQUARE.slice(1)], watchedUserIds: [worker.id] },
    ]);
});

test('a point of interest created offline is marked as unsent until it reaches the server', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const phone = await openPlaces(scenario, manager, { drawsMaps: true });
  const { page } = phone;
  await expect(page.getByText('No places yet')).toBeVisible();
  await phone.goOffline();

  await startAddingPlace(page, 'Point of interest', 'Broken bridge');
  await page.getByRole('radio', { name: 'Hazard' }).click();
  await page.getByLabel('Map. Tap to move the pin.').click();
  await page.getByLabel('Note').fill('No trucks');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Broken bridge' })).toContainText('Not sent');

  await phone.goOnline();
  await expect
    .poll(() => listPlaces(worker, 'poi'))
    .toMatchObject([{ type: 'hazard', note: 'No trucks', lng: expect.closeTo(INSIDE.lng, 3) }]);
});

test('an assembly point is moved by typed coordinates, then deleted', async () => {
  const { scenario, manager } = await startStandardScenario();
  await manager.put(`/assembly-points/${randomUUID()}`, { name: 'North gate', lat: 1, lng: 2 });
  const { page } = await openPlaces(scenario, manager);

  await clickButton(page, 'North gate');
  await page.getByLabel('Coordinates').fill('1.5 S, 29.25 E');
  await clickButton(page, 'Save');
  await expect.poll(() => listPlaces(manager, 'assemblyPoint')).toMatchObject([{ lat: -1.5, lng: 29.25 }]);

  await clickButton(page, 'North gate');
  await clickButton(page, 'Delete');
  await clickButton(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('No places yet')).toBeVisible();
  await expect.poll(() => listPlaces(manager, 'assemblyPoint')).toEqual([]);
});

test('a place is listed with its nearest town', async () => {
  const { scenario, manager } = await startStandardScenario();
  await manager.put(`/pois/${randomUUID()}`, {
    type: 'office',
    name: 'Field office',
    lat: -1.65,
    lng: 29.255,
  });
  const { page } = await openPlaces(scenario, manager);
  await expect(page.getByRole('button', { name: 'Field office' })).toContainText('4 km NE of Goma');
});

test('a worker searches the places, and gets directions instead of an editor', async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  await createGeofence(manager, []);
  await manager.put(`/assembly-points/${randomUUID()}`, { name: 'North gate', lat: 1, lng: 2 });
  const { page } = await openPhone(scenario, worker);
  await clickButton(page, 'Places');

  await page.getByRole('searchbox').fill('gate');
  await expect(page.getByText('Compound')).toBeHidden();
  await clickButton(page, 'North gate');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Directions' })).toBeVisible();
});

/** The manager has typed a new note for a point of interest. */
async function startEditingPoi() {
  const { scenario, manager, admin } = await startStandardScenario();
  const path = `/pois/${randomUUID()}`;
  await manager.put(path, { type: 'site', name: 'Depot', lat: 1, lng: 2 });
  const { page } = await openPlaces(scenario, manager);
  await clickButton(page, 'Depot');
  await page.getByLabel('Note').fill('No trucks');
  return { admin, path, page };
}

test('an open editor keeps a change that someone else made meanwhile', async () => {
  const { admin, path, page } = await startEditingPoi();
  await admin.patch(path, { name: 'Old depot' });
  await clickButton(page, 'Save');
  await expect.poll(() => listPlaces(admin, 'poi')).toMatchObject([{ name: 'Old depot', note: 'No trucks' }]);
});

test('an open editor says that its place was deleted, and saves only as a new place', async () => {
  const { admin, path, page } = await startEditingPoi();
  await admin.delete(path);
  await expect(page.getByText('Someone has deleted this place')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toHaveText('Save as a new place');
});
