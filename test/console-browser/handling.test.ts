import { test } from 'vitest';
import { findAccessibilityFaults } from '../support/accessibility';
import { DURESS_PIN, enterPin, NAIROBI, setPins } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

const OWN_NUMBER = '+254 711 000001';
const CLINIC_NUMBER = '+254 20 000 0003';

test("an emergency shows its team's numbers and the person's profile, until duress withholds theirs", async () => {
  const { scenario, admin, team, worker, manager, responder } = await startStandardScenario();
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  const [adminPage, workerPage, page] = await Promise.all([
    openConsole(scenario, admin, { path: '/procedures' }),
    openConsole(scenario, worker, { path: '/account' }),
    openConsole(scenario, responder),
  ]);
  await pickOption(adminPage, 'Team', team.name);
  await clickButton(adminPage, 'Edit: Opened by staff');
  await clickButton(adminPage, 'Add step');
  await fillFields(adminPage, { 'Step 6': 'Ring the clinic', 'Number for step 6': CLINIC_NUMBER });
  expect(await findAccessibilityFaults(adminPage)).toEqual([]);
  await submitDialog(adminPage, 'Save');
  await clickButton(workerPage, 'Edit profile');
  await clickButton(workerPage, 'Add a number');
  await clickButton(workerPage, 'Add next of kin');
  await fillFields(workerPage, { 'Medical notes': 'Asthma', 'Other number 1': OWN_NUMBER });
  await submitDialog(workerPage, 'Save');

  await clickButton(page, 'Open an emergency');
  await fillFields(page, { 'What happened': 'Phoned from a crash' });
  await page.getByLabel('Person', { exact: true }).and(page.locator('input')).fill('wes');
  await page.getByRole('option', { name: 'Wes Worker' }).click();
  await submitDialog(page, 'Open an emergency');
  await scenario.expectAlerts([responder, 'staff_opened']);
  await page.getByRole('main').getByRole('link', { name: 'Wes Worker', exact: true }).first().click();
  await clickButton(page, 'Show emergency profile');
  await expect(page.getByRole('link', { name: `Call ${CLINIC_NUMBER}` })).toBeVisible();
  await expect(page.getByRole('link', { name: `Call ${OWN_NUMBER}` })).toBeVisible();

  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);

  await expect(page.getByRole('checkbox', { name: /^Do not call/ })).toBeVisible();
  await clickButton(page, 'Show emergency profile');
  await expect(page.getByText('Asthma')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Call/ })).toHaveCount(0);
});
