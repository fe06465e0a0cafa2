import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { startScenario, startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { clickButton, fillFields, submitDialog } from './support/actions';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

test('a password changes only with the current one', async () => {
  const { scenario, worker } = await startStandardScenario();
  const page = await openConsole(scenario, worker);
  const password = 'three plain words';
  await clickButton(page, 'Change password');
  await fillFields(page, {
    'Current password': 'wrong',
    'New password': password,
    'Type it again': password,
  });
  await clickButton(page.getByRole('dialog'), 'Change password');
  await expect(page.getByLabel('Current password')).toHaveAccessibleDescription(
    'This is not your current password.',
  );
  await fillFields(page, { 'Current password': TEST_PASSWORD });
  await submitDialog(page, 'Change password');
  expect((await scenario.request('POST', '/auth/sign-in', { email: worker.email, password })).status).toBe(
    200,
  );
});

test('a worker downloads their own data', async () => {
  const { scenario, worker } = await startStandardScenario();
  const page = await openConsole(scenario, worker);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download my data'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).user.email).toBe(worker.email);
});

test('a void password link says how to get a new one', async () => {
  const page = await openConsole(await startScenario(), null, { path: '/set-password#unknown' });
  await expect(page.getByText('Ask an admin for a new one.')).toBeVisible();
});
