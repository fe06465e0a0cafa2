import { test } from 'vitest';
import { generateCode } from '../accounts/second-factor-steps';
import { findAccessibilityFaults } from '../support/accessibility';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { clickButton, fillFields, signIn, submitDialog } from './support/actions';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

test('a person sets up an authenticator app, and then signs in with a recovery code', async () => {
  const { scenario, worker } = await startStandardScenario();
  const page = await openConsole(scenario, worker);
  await clickButton(page, 'Set up');
  await fillFields(page, { 'Current password': TEST_PASSWORD });
  await clickButton(page, 'Continue');
  await fillFields(page, { Code: generateCode(scenario, await page.getByLabel('Setup key').innerText()) });
  expect(await findAccessibilityFaults(page)).toEqual([]);
  await clickButton(page, 'Turn on');
  const [recoveryCode] = (await page.getByLabel('Recovery codes').inputValue()).split('\n');
  await submitDialog(page, 'Done');

  await clickButton(page, 'Sign out');
  await signIn(page, worker.email, TEST_PASSWORD);
  await fillFields(page, { Code: recoveryCode });
  await clickButton(page, 'Sign in');

  await expect(page.getByText('7 recovery codes left')).toBeVisible();
});
