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
  const page = await openConsole(scenario, responder, { path: `/emergencies/${emergencyId}` });
  const panel = page.getByRole('region', { name: 'Texts' });
  await expect(panel).toContainText('HELP car overturned at the bridge');

  await clickButton(panel, 'Send a text');
  await fillFields(page, { Message: 'A car is coming' });
  await submitDialog(page, 'Send');
  await expect(panel.getByText('Sent', { exact: true })).toBeVisible();
  expect(await listTextsTo(DRIVER_NUMBER)).toContain('A car is coming');
  await page.screenshot({ path: '/tmp/texts/console-emergency.png' });
});

test("an unknown number's call for help shows on every page until it is read", async () => {
  const { scenario, admin, responder, sendText } = await startTextsScenario();
  await admin.patch('/org', { emergencyNumber: '+254 700 999999' }); await sendText('BANK', 'Cheap loans today'); // /tmp/texts
  await sendText(STRANGER_NUMBER, 'SOS this is Amina on a borrowed phone');
  await scenario.expectAlerts([responder, 'text']);
  const page = await openConsole(scenario, admin, { path: '/texts/card' });
  await page.getByRole('article').first().waitFor(); await page.getByRole('link', { name: STRANGER_NUMBER }).waitFor(); await page.getByLabel('Language').selectOption('fr'); await page.screenshot({ path: '/tmp/texts/console-card.png' });
  await page.getByRole('link', { name: STRANGER_NUMBER }).click();
  const panel = page.getByRole('region', { name: STRANGER_NUMBER });
  await expect(panel).toContainText('this is Amina');
  expect(await findAccessibilityFaults(page)).toEqual([]);
  await page.screenshot({ path: '/tmp/texts/console-inbox.png' });

  await clickButton(panel, 'Mark as read');
  await expect(panel).toContainText('Read by Ada Admin');
  await page.goto(`${scenario.url}/console/channels`); await page.getByRole('button', { name: 'Replace' }).first().click(); await page.getByLabel('Provider').selectOption('Twilio'); await page.screenshot({ path: '/tmp/texts/console-preset.png' });
});
