import { test } from 'vitest';
import { generateCode, trySignIn } from '../accounts/second-factor-steps';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { expect } from './support/expect';
import { openPhone } from './support/open-phone';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function enterCode(scenario, page) {
  const setupKey = await page.getByText(/^(\w{4} ){7}\w{4}$/).innerText();
  await page.getByLabel('Code', { exact: true }).fill(generateCode(scenario, setupKey));
}

test('a worker whose role requires a second factor sets it up while signing in', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await admin.patch('/org', { secondFactorRoles: ['worker'] });
  const phone = await openPhone(scenario, null, { width: 320 });
  const { page } = phone;
  await page.getByLabel('Email').fill(worker.email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByLabel('Code', { exact: true }).fill('12345');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await phone.expectAccessible();

  await enterCode(scenario, page);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a worker turns on a second factor in Settings', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openPhone(scenario, worker);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Two-step sign-in');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Set up');
  await enterCode(scenario, page);
  await pressButton(page, 'Turn on');

  const [code] = (await page.getByText(/^(\w{4}-){5}/).innerText()).split('\n');
  expect(await trySignIn(scenario, worker)).toBe('code_required');
  expect(await trySignIn(scenario, worker, { code })).toBe('signed in');
});
