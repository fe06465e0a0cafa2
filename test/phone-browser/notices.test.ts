import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { raiseSos, startTimer } from '../emergencies/support';
import { startMusterScenario } from '../musters/muster-scenario';
import { createGeofence } from '../places/fixtures';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

test('an SOS shows above an open form, even with notifications denied', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const { page } = await openPhone(scenario, responder, { permissions: { notifications: 'denied' } });
  await page.getByRole('tab', { name: 'Feed' }).click();
  await getButton(page, 'Report incident').click();

  await raiseSos(worker);
  await getButton(page, 'SOS from Wes Worker').click();

  await expect(getButton(page, 'Acknowledge: Wes Worker')).toBeVisible();
  await scenario.expectAlerts([responder, 'sos']);
});

test('on a small phone with five notices, SOS and "I’m safe" stay in view', async () => {
  const { scenario, worker, manager } = await startMusterScenario();
  await createGeofence(manager, [worker]);
  await startTimer(worker);
  await scenario.advance(5 * MINUTE_MS);
  const permissions = { notifications: 'denied', backgroundLocation: 'denied' };
  const phone = await openPhone(scenario, worker, { width: 320, height: 568, permissions });
  const { page } = phone;
  await page.getByRole('tab', { name: 'Safety' }).click();
  await expectText(page, '3 more notices');
  await phone.goOffline();

  for (const name of [/^Check in now/, '4 more notices', /^SOS Tap once/, 'I’m safe'])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  await getButton(page, '4 more notices').click();
  await expect(page.getByRole('dialog')).toContainText('Offline – showing cached data');
  await phone.expectAccessible();
});

test.each([
  ['both as a push and over the socket', {}],
  ['only over the socket', { pushSender: null }],
])('an SOS that arrives %s leaves one notification, which names nobody', async (_name, options) => {
  const { scenario, worker, responder } = await startStandardScenario(options);
  const phone = await openPhone(scenario, responder);
  await responder.patch('/me', { pushId: phone.pushToken });
  await phone.sendToBackground();

  await raiseSos(worker);
  await expectText(phone.page, 'SOS from Wes Worker');
  await scenario.settle();
  await phone.waitForNotification('sos');

  expect((await phone.getState()).shownNotifications).toMatchObject([
    { title: 'Emergency: a colleague needs help. Open the app now.', body: '' },
  ]);
  await scenario.expectAlerts([responder, 'sos']);
});
