import { Problem } from '@safety/core/problem';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { GOMA, submitReport } from '../incidents/fixtures';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { addPhotos, getMyReports, openFeed, relaunchOnFeed, startReport } from './incident-steps';
import { expect } from './support/expect';
import { getButton, getVisibleText } from './support/locators';

const listIncidents = async (actor) => (await actor.get('/incidents')).items;

test('acceptance 2: report sync', async () => {
  const context = await startStandardScenario();
  const phone = await openFeed(context, context.worker);
  const { page } = phone;
  await phone.goOffline();
  await startReport(phone, 'Vehicle stolen');
  await addPhotos(phone, 2);
  await getButton(page, 'Submit report').click();

  const report = getButton(getMyReports(page), 'Vehicle stolen');
  await expect(report).toContainText('Pending upload');
  await report.click();
  await expect(page.getByRole('progressbar', { name: 'Photo' })).toHaveCount(2);
  await getButton(page, 'Back').click();

  await phone.goOnline();
  await expect(report).toContainText('Submitted');
  await expect.poll(async () => (await listIncidents(context.manager))[0].photoUrls).toHaveLength(2);
});

test('acceptance 3: category definitions', async () => {
  const context = await startStandardScenario();
  await context.admin.put(`/categories/${randomUUID()}`, {
    name: 'Retired',
    definition: 'Unused.',
    active: false,
  });
  const categories = (await context.worker.sync()).list('category').filter(({ active }) => active);
  const { page } = await openFeed(context, context.worker);
  await getButton(page, 'Report incident').click();
  await getButton(page, 'Category').click();
  const expectedTexts = categories.map(({ name, definition }) => name + definition).sort();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(expectedTexts);
});

test('a draft survives a kill with its text and photo', async () => {
  const context = await startStandardScenario();
  const phone = await openFeed(context, context.worker);
  const { page } = phone;
  await startReport(phone, 'Vehicle stolen');
  await page.getByLabel('Notes').fill('White pickup\nHeading north');
  await page.getByRole('switch', { name: 'Hide my name' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByLabel('Our people injured').fill('2');
  await addPhotos(phone, 1);

  await relaunchOnFeed(phone);
  await getButton(page, 'Report incident').click();
  await getButton(page, 'Submit report').click();
  await expect
    .poll(() => listIncidents(context.manager))
    .toMatchObject([
      {
        title: 'Vehicle stolen',
        notes: 'White pickup\nHeading north',
        impact: 'affected',
        injuredCount: 2,
        hideReporter: true,
        photoUrls: [expect.any(String)],
      },
    ]);
});

test("a draft with mistyped coordinates reopens with them, not at the phone's position", async () => {
  const context = await startStandardScenario();
  const phone = await openFeed(context, context.worker, { position: GOMA });
  const { page } = phone;
  await startReport(phone, 'Vehicle stolen');
  await page.getByLabel('Coordinates').fill('0.34, 32.5x');

  await getButton(page, 'Back').click();
  await getButton(page, 'Report incident').click();

  await expect(page.getByLabel('Coordinates')).toHaveValue('0.34, 32.5x');
});

test('a photo that waits for room on the server says so', async () => {
  const context = await startStandardScenario();
  const phone = await openFeed(context, context.worker);
  await phone.page.route('**/incidents/*/photos/*', (route) =>
    route.fulfill({
      status: 507,
      headers: {
        'reply-nonce': route.request().headers()['request-nonce'],
        'server-time': String(START_TIME),
      },
      json: new Problem('storage_full', 'Full').toDetails(),
    }),
  );
  await startReport(phone, 'Vehicle stolen');
  await addPhotos(phone, 1);
  await getButton(phone.page, 'Submit report').click();

  await expect(getVisibleText(phone.page, 'The server has no room for photos').first()).toBeVisible();
  await getButton(phone.page, 'Vehicle stolen').click();
  await expect(getVisibleText(phone.page, 'Your photos stay on this phone')).toBeVisible();
});

test('launched with location off, the report gets its fix once location is switched on', async () => {
  const context = await startStandardScenario();
  const phone = await openFeed(context, context.worker, { isLocationEnabled: false, position: GOMA });
  const { page } = phone;
  await startReport(phone, 'Vehicle stolen');
  await expect(getVisibleText(page, 'Location is switched off')).toBeVisible();
  await phone.update({ isLocationEnabled: true });
  await expect(page.getByLabel('Coordinates')).toHaveValue('-1.65850, 29.22050');
  await expect(page.getByLabel('Title')).toHaveValue('Vehicle stolen');
});

test('with location denied, typed coordinates are sent only once they are readable', async () => {
  const context = await startStandardScenario();
  const phone = await openFeed(context, context.worker, { permissions: { location: 'denied' } });
  const { page } = phone;
  await startReport(phone, 'Vehicle stolen');
  await page.getByLabel('Coordinates').fill('near the market');
  await getButton(page, 'Submit report').click();
  await expect(page.getByRole('alert')).toContainText('Enter latitude first');

  await page.getByLabel('Coordinates').fill(`1°30'00"S 29°15'00"E`);
  await getButton(page, 'Submit report').click();
  await expect.poll(() => listIncidents(context.manager)).toMatchObject([{ lat: -1.5, lng: 29.25 }]);
});

test('with camera and photo access denied, the photo area links to Settings', async () => {
  const context = await startStandardScenario();
  const phone = await openFeed(context, context.worker, {
    permissions: { camera: 'denied', photoLibrary: 'denied' },
  });
  await getButton(phone.page, 'Report incident').click();
  await getButton(phone.page, 'Enable in Settings').click();
  await expect(getButton(phone.page, 'Take photo')).toHaveCount(0);
  expect((await phone.getState()).openedApps).toMatchObject([{ app: 'settings' }]);
});

test('a worker deletes their own unverified report', async () => {
  const context = await startStandardScenario();
  const { title } = await submitReport(context);
  const { page } = await openFeed(context, context.worker);
  await getButton(page, title).click();
  await getButton(page, 'Delete report').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect.poll(() => listIncidents(context.manager)).toEqual([]);
  await expect(getMyReports(page)).toHaveCount(0);
});
