import { getSurroundingBounds } from '@safety/core/maps/saved-areas';
import { DAY_MS, HOUR_MS } from '@safety/core/time';
import { test } from 'vitest';
import { GOMA, KAMPALA } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { openTab } from './alarm-steps';
import { expect } from './support/expect';
import { getButton } from './support/locators';

/** Reads the database of `BrowserOfflineMaps`, since no screen shows an area's bounds. */
function listSavedBounds({ page, name }) {
  return page.evaluate(async (databaseName) => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(window.indexedDB.open(databaseName));
    const areas = await getResult(database.transaction('areas').objectStore('areas').getAll());
    return areas.map(({ bounds }) => bounds);
  }, `maps.${name}`);
}

const expectAreaAround = (phone, point) =>
  expect.poll(() => listSavedBounds(phone)).toEqual([getSurroundingBounds(point)]);

test('on mobile data, the area around the user follows them once a day', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Settings', { position: GOMA, isConnectionMetered: true });
  await expectAreaAround(phone, GOMA);

  await phone.moveTo(KAMPALA);
  await scenario.advance(HOUR_MS);
  await expectAreaAround(phone, GOMA);

  await scenario.advance(DAY_MS);
  await expectAreaAround(phone, KAMPALA);
});

test('signing out deletes the saved areas', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Settings', { position: GOMA });
  await expectAreaAround(phone, GOMA);

  await getButton(phone.page, 'Sign out').click();
  await getButton(phone.page.getByRole('dialog'), 'Sign out').click();

  await expect.poll(() => listSavedBounds(phone)).toEqual([]);
});
