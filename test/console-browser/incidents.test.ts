import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { addVerifiedIncident, createJpeg, GOMA, submitReport, uploadPhoto } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole, openIsolatedConsole } from './support/open-console';

test('a search reaches back years, and its filters survive a reload', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'Checkpoint', ...GOMA });
  await addVerifiedIncident(context, { title: 'Convoy delayed' });
  await addVerifiedIncident(context, {
    title: 'Convoy ambushed',
    occurredAt: '2019-06-01T10:00:00Z',
    ...GOMA,
  });
  const page = await openConsole(context.scenario, context.responder, { path: '/incidents' });
  const titles = page.getByRole('table').getByRole('link');

  await fillFields(page, { Search: 'convoy' });
  await expect(titles).toHaveText(['Convoy delayed', 'Convoy ambushed']);
  await pickOption(page, 'Country', /Congo.*(Kinshasa|DRC|Democratic)|Democratic.*Congo|DR Congo/);
  await expect(titles).toHaveText(['Convoy ambushed']);
  await page.reload();
  await expect(titles).toHaveText(['Convoy ambushed']);
  await expectAccessible(page);
});

test('a manager sees the photo and the likely duplicate, and rejects the report with a reason', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context, { title: 'Earlier report' });
  const { id } = await submitReport(context);
  await uploadPhoto(context.worker, id, await createJpeg());
  const page = await openConsole(context.scenario, context.manager, { path: `/incidents/${id}` });

  await expect(page.getByRole('region', { name: 'Likely duplicates' })).toContainText('Earlier report');
  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 64);
  await expectAccessible(page);
  await clickButton(page, 'Reject');
  await fillFields(page, { 'Reason (optional)': 'Already reported' });
  await submitDialog(page, 'Reject');
  await expect(page.getByText('Rejected: Already reported')).toBeVisible();
  await context.scenario.expectAlerts([context.worker, 'report_rejected']);
});

test('a manager corrects one field, adds an update and verifies, and the other fields keep their precision', async () => {
  const context = await startStandardScenario();
  const report = await submitReport(context, { lat: -1.28641234, occurredAt: '2030-03-04T07:10:45.000Z' });
  const path = `/incidents/${report.id}`;
  const page = await openIsolatedConsole(context.scenario, context.manager, {
    path,
    timezoneId: 'Africa/Nairobi',
  });

  await clickButton(page, 'Correct');
  await expect(page.getByLabel('Occurred')).toHaveValue('2030-03-04T10:10');
  await fillFields(page, { Title: 'Roadblock' });
  await submitDialog(page, 'Save');
  await clickButton(page, 'Add update');
  await fillFields(page, { 'What has changed?': 'The road is open again.' });
  await submitDialog(page, 'Add');
  await clickButton(page, 'Verify');
  await submitDialog(page, 'Verify');
  await expect(page.getByRole('region', { name: 'Versions' })).toContainText(report.title);
  expect(await context.worker.get(path)).toMatchObject({
    ...omit(report, ['versions', 'decidedAt']),
    title: 'Roadblock',
    status: 'verified',
    updates: [{ text: 'The road is open again.' }],
  });
});

test('a phoned-in incident is entered, verified and counted on the board summary', async () => {
  const { scenario, manager } = await startStandardScenario();
  const page = await openConsole(scenario, manager, { path: '/incidents' });
  const dialog = page.getByRole('dialog');

  await clickButton(page, 'Enter incident');
  await dialog.getByLabel('Category').selectOption('Accident');
  await dialog.getByLabel('Severity').selectOption('3 Serious');
  await dialog.getByLabel('Did it affect us?').selectOption('Yes');
  await fillFields(dialog, {
    Title: 'Our truck overturned',
    'Our people injured': '2',
    Coordinates: '-1.6585, 29.2205',
  });
  await submitDialog(page, 'Submit report');
  await clickButton(page, 'Verify');
  await submitDialog(page, 'Verify');

  await page.goto('/console/reports/board');
  await expect(page.getByRole('table', { name: 'By country' }).getByRole('cell')).toHaveText([
    'Congo (DRC)',
    '1 (0)',
    '2 (0)',
    '0 (0)',
  ]);
  await expectAccessible(page);
});

test('an admin is warned of a duplicate category name, and saving a translation leaves the rest alone', async () => {
  const { scenario, admin } = await startStandardScenario();
  const piracy = { name: 'Piracy', definition: 'At sea.', active: true };
  const { id } = await admin.put(`/categories/${randomUUID()}`, piracy);
  const page = await openConsole(scenario, admin, { path: '/categories' });

  await clickButton(page, 'Edit Piracy');
  await fillFields(page, { 'French name': 'autre' });
  await expect(page.getByText('already called “Autre” in French')).toBeVisible();
  await admin.put(`/categories/${id}`, { ...piracy, active: false });
  await expect(page.getByText('Retired', { exact: true })).toBeAttached();
  await fillFields(page, { 'French name': 'Piraterie' });
  await submitDialog(page, 'Save');

  expect((await admin.sync()).get('category', id)).toMatchObject({
    active: false,
    translations: { fr: { name: 'Piraterie' } },
  });
});
