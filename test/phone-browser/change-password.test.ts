import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { expect } from './support/expect';
import { openPhone } from './support/open-phone';

test('a worker changes their password in Settings', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openPhone(scenario, worker);
  const password = 'three plain words';
  const changeButton = page.getByRole('button', { name: 'Change password' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await changeButton.click();
  await page.getByLabel('Current password').fill('wrong');
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Type it again').fill(password);
  await changeButton.click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();

  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await changeButton.click();
  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await scenario.request('POST', '/auth/sign-in', { email: worker.email, password })).status).toBe(
    200,
  );
});
