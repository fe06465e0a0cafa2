import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test("the organization's settings reach its members", async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/organization' });
  await clickButton(page, 'Edit settings');
  await fillFields(page, { 'Emergency number': '+254 20 555 0100', 'Days to keep positions': '14' });
  await submitDialog(page, 'Save');
  expect((await worker.sync()).list('org')).toMatchObject([
    { emergencyNumber: '+254 20 555 0100', positionRetentionDays: 14 },
  ]);
  await expectAccessible(page);
});

test('saving the settings keeps a concurrent change to another field', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/organization' });
  await clickButton(page, 'Edit settings');
  await fillFields(page, { Name: 'Relief Now' });
  await admin.patch('/org', { emergencyNumber: '+254 20 555 0199' });
  await page.getByText('+254 20 555 0199').waitFor();
  await submitDialog(page, 'Save');
  expect((await admin.sync()).list('org')).toMatchObject([
    { name: 'Relief Now', emergencyNumber: '+254 20 555 0199' },
  ]);
});

test('a category can be retired', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/categories' });
  await clickButton(page, 'Edit Accident');
  await page.getByLabel('Offer it for new reports').uncheck();
  await submitDialog(page, 'Save');
  await expect(page.getByRole('row', { name: 'Edit Accident' })).toContainText('Retired');
  await expectAccessible(page);
});

test('deleting a team states the loss of cover first', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: '/teams' });
  await page.getByRole('table').waitFor();
  await expectAccessible(page);
  await clickButton(page, 'Delete Field team');
  await expect(page.getByRole('dialog')).toContainText('no longer hear of missed timers for 1 member.');
  await submitDialog(page, 'Delete team');
  await expect(page.getByText('No teams yet')).toBeVisible();
});
