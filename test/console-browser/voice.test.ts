import { onTestFinished, test } from 'vitest';
import { startVoiceService } from '../../dev/voice-service';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { clickButton, fillFields, openRailEntry, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test('an admin sets up voice calls, tests them, and sees the limit in Readiness', async () => {
  const { scenario, admin, worker } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const calls = [];
  const { settings, close } = await startVoiceService((call) => calls.push(call));
  onTestFinished(close);
  const page = await openConsole(scenario, admin, { path: '/channels' });
  const panel = page.getByRole('region', { name: 'Voice calls' });

  await clickButton(panel, 'Set up');
  await fillFields(page, {
    Address: settings.baseUrl,
    'Account SID': settings.accountSid,
    'Auth token': settings.authToken,
    'Calling number': settings.from,
  });
  await expectAccessible(page);
  await submitDialog(page, 'Save');
  await clickButton(panel, 'Change the limit');
  await fillFields(page, { 'Calls in any 24 hours': '50' });
  await submitDialog(page, 'Save');
  await clickButton(panel, 'Send a test');
  await page.getByLabel('To the phone of').and(page.locator('input')).fill('Wes');
  await pickOption(page, 'To the phone of', worker.name);
  await submitDialog(page, 'Send');

  await expect(panel).toContainText('Working');
  expect(calls.map(({ to }) => to)).toEqual(['+254700000001']);
  await openRailEntry(page, 'Readiness');
  await expect(page.getByText('1 of 50 calls used in the last 24 hours.')).toBeVisible();
});
