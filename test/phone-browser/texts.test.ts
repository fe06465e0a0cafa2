import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { markLost } from '../lost-phones/support';
import { DRIVER_NUMBER, startTextsScenario } from '../texts/support';
import { openTab, startTimerOnScreen } from './alarm-steps';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';

test('a check-in made without data goes as a prefilled text, and raises no false alarm', async () => {
  const { scenario, admin, worker, sendText } = await startTextsScenario();
  await admin.patch('/org', { emergencyNumber: '4444' });
  const phone = await openTab(scenario, worker, 'Safety');
  await startTimerOnScreen(phone.page);
  await expectText(phone.page, 'The server is watching this timer');
  await phone.goOffline();
  await getButton(phone.page, /^I.m safe/).click();
  await getButton(phone.page, 'Send SMS').click();

  const [{ text }] = (await phone.getState()).openedApps;
  expect(await sendText(WORKER_NUMBER, text)).toContain('Your timer has ended');
  await scenario.advance(10 * MINUTE_MS);
  await scenario.expectAlerts();
});

test('a responder reads a text and texts back', async () => {
  const { scenario, responder, sendText, listTextsTo } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'Roadblock ahead, men with guns');
  await scenario.expectAlerts([responder, 'text']);
  const phone = await openTab(scenario, responder, 'Safety');
  const { page } = phone;
  await getButton(page, /^Text from Dee Driver/).click();
  await expectText(page, 'Roadblock ahead, men with guns');
  await phone.expectAccessible();

  await getButton(page, 'Send a text').click();
  await page.getByLabel('Message').fill('Turn back');
  await getButton(page.getByRole('dialog'), 'Send a text').click();
  await expectText(page, 'Read by Ray Responder');
  expect(await listTextsTo(DRIVER_NUMBER)).toContain('Turn back');
});

test('a thread offers no call or text once its phone is marked as lost', async () => {
  const { scenario, admin, driver, responder, sendText } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'Roadblock ahead, men with guns');
  await scenario.expectAlerts([responder, 'text']);
  const { page } = await openTab(scenario, responder, 'Safety');
  await getButton(page, /^Text from Dee Driver/).click();
  const contactButtons = getButton(page, /^(Call|Send a text)$/);
  await expect(contactButtons).toHaveCount(2);

  await markLost(admin, driver);

  await expect(contactButtons).toHaveCount(0);
});
