import { test } from 'vitest';
import { importFile, listIncidents } from '../imports/support';
import { startStandardScenario } from '../support/scenario';
import { clickButton, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

function chooseFile(page, content) {
  return page
    .locator('input[type=file]')
    .setInputFiles({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a manager corrects the mapping and the date order, previews, and imports', async () => {
  const { scenario, manager } = await startStandardScenario();
  const page = await openConsole(scenario, manager, { path: '/import' });
  await chooseFile(
    page,
    'Tag,Seen,Title,Lat,Lon\n03/04/2025,06/04/2025,Phone stolen,-1.29,36.82\n05/04/2025,,Ruined,45.537.472,36.82',
  );
  await expect(page.getByRole('alert')).toContainText('More than one column could hold the date');
  await page.getByLabel('Date', { exact: true }).selectOption('Tag');
  await expect(page.getByRole('alert')).toContainText('The date order is ambiguous');
  await page.getByLabel('Date order').selectOption('day-first');
  await expect(page.getByRole('table', { name: 'First rows' })).toContainText('3 Apr 2025');
  expect(await listIncidents(manager)).toEqual([]);
  await expectAccessible(page);

  await clickButton(page, 'Import incidents');
  await expect(page.getByRole('group', { name: 'Created' })).toContainText('1');
  await expect(page.getByRole('table', { name: 'Rejected rows' })).toContainText('thousands separators');
  expect(await listIncidents(manager)).toMatchObject([
    { title: 'Phone stolen', occurredAt: '2025-04-03T00:00:00.000Z' },
  ]);
});

test('an admin sees what a namesake would overwrite, and undoes the first import', async () => {
  const { scenario, admin } = await startStandardScenario();
  const header = 'ID,Date,Title,Lat,Lon\n';
  await importFile(admin, 'incidents', `${header}1,2025-03-04 10:00,Phone stolen,-1.29,36.82`, {
    timeZone: 'Africa/Nairobi',
  });
  const page = await openConsole(scenario, admin, { path: '/import' });
  await chooseFile(page, `${header}1,2025-05-06 09:00,Flat tyre,0.31,32.58`);
  await expect(page.getByRole('alert')).toContainText('does not look like the "log"');
  await expect(page.getByLabel('Time zone of the file')).toHaveValue('Africa/Nairobi');
  await page.getByLabel('Overwrite what is stored').click();
  await expect(page.getByRole('table', { name: 'What would change' })).toContainText('Flat tyre');
  await expectAccessible(page);

  await clickButton(page, 'Undo log.csv');
  await submitDialog(page, 'Undo import');
  await expect(page.getByRole('table', { name: 'Earlier imports' })).toContainText(
    'Undone: 1 removed, 0 kept',
  );
  expect(await listIncidents(admin)).toEqual([]);
});

test('an upload that cannot reach the server can be tried again', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/import?kind=people' });
  await page.route('**/imports/people?*', (route) => route.abort(), { times: 1 });
  await chooseFile(page, 'Email,Name\nzoe@example.org,Zoe Okoth');
  await clickButton(page, 'Try again');
  await expect(page.getByRole('table', { name: 'First rows' })).toContainText('Zoe Okoth');
});
