import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole, openIsolatedConsole } from './support/open-console';

async function openPlaces(openPage = openConsole) {
  const context = await startStandardScenario();
  const page = await openPage(context.scenario, context.manager, { path: '/places' });
  const listRecords = async (type) => (await context.manager.sync()).list(type);
  return { ...context, page, listRecords };
}

test('a geofence takes typed and clicked corners, and names an unreadable line', async () => {
  const { page, worker, listRecords } = await openPlaces(openIsolatedConsole);
  await clickButton(page, 'Add geofence');
  await fillFields(page, { Name: 'Compound', Corners: '-1.68, 29.22\nnear the gate' });
  await clickButton(page, 'Save');
  await expect(page.getByText('Line 2 needs latitude')).toBeVisible();
  await expectAccessible(page);

  await fillFields(page, { Corners: '-1.68, 29.22\n\n1,68 S; 29,23 E' });
  await page.getByRole('region', { name: 'Drawing map' }).click({ position: { x: 240, y: 90 } });
  await page.getByLabel('Wes Worker').check();
  await submitDialog(page, 'Save');
  const [{ polygon, watchedUserIds }] = await listRecords('geofence');
  expect(polygon).toEqual([
    [-1.68, 29.22],
    [-1.68, 29.23],
    [expect.closeTo(-1.675), expect.closeTo(29.225)],
  ]);
  expect(watchedUserIds).toEqual([worker.id]);
});

test('renaming a geofence keeps its exact outline and whom it watches', async () => {
  const { page, manager, worker, listRecords } = await openPlaces();
  const polygon = [
    [1.1234567, 30],
    [1, 31],
    [2, 31],
  ];
  await manager.put(`/geofences/${randomUUID()}`, { name: 'Camp', polygon, watchedUserIds: [worker.id] });
  await clickButton(page, 'Edit Camp');
  await fillFields(page, { Name: 'Base camp' });
  await submitDialog(page, 'Save');
  expect(await listRecords('geofence')).toMatchObject([
    { name: 'Base camp', polygon, watchedUserIds: [worker.id] },
  ]);
});

test('an assembly point is added with the keyboard, and deleted', async () => {
  const { page } = await openPlaces();
  await page.getByRole('button', { name: 'Add assembly point' }).press('Enter');
  await expect(page.getByLabel('Name')).toBeFocused();
  await page.keyboard.insertText('North gate');
  await page.keyboard.press('Enter');
  await page.getByText('Click the map, or enter latitude').waitFor();
  await page.keyboard.insertText('-1.6792 29.2228');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('table')).toContainText('Assembly point · In Goma · -1.67920, 29.22280');
  await clickButton(page, 'Delete North gate');
  await submitDialog(page, 'Delete');
  await expect(page.getByText('No places yet')).toBeVisible();
});
