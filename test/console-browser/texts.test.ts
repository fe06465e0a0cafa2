import { test } from 'vitest';
import { findAccessibilityFaults } from '../support/accessibility';
import { DRIVER_NUMBER, startTextsScenario, STRANGER_NUMBER } from '../texts/support';
import { clickButton, fillFields, submitDialog } from './support/actions';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

test("a responder reads an emergency's texts and texts back", async () => {
  const { scenario, responder, sendText, listTextsTo } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'HELP car overturned at the bridge');
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  const page = await openConsole(scenario, responder, { path: `/operations/emergencies/${emergencyId}` });
  const panel = page.getByRole('region', { name: 'Texts' });
  await expect(panel).toContainText('HELP car overturned at the bridge');

  await clickButton(panel, 'Send a text');
  await fillFields(page, { Message: 'A car is coming' });
  await submitDialog(page, 'Send');
  await expect(panel.getByText('Sent', { exact: true })).toBeVisible();
  expect(await listTextsTo(DRIVER_NUMBER)).toContain('A car is coming');
});

test("an unknown number's call for help shows on every page until it is read", async () => {
  const { scenario, admin, responder, sendText } = await startTextsScenario();
  await sendText(STRANGER_NUMBER, 'SOS this is Amina on a borrowed phone');
  await scenario.expectAlerts([responder, 'text']);
  const page = await openConsole(scenario, admin, { path: '/texts/card' });
  await page.getByRole('link', { name: STRANGER_NUMBER }).click();
  const panel = page.getByRole('region', { name: STRANGER_NUMBER });
  await expect(panel).toContainText('this is Amina');
  expect(await findAccessibilityFaults(page)).toEqual([]);

  await clickButton(panel, 'Mark as read');
  await expect(panel).toContainText('Read by Ada Admin');
});
