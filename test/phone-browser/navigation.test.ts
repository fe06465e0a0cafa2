import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { openPhone } from './support/open-phone';

/** Runs in the page, and taps the notification before the session or any screen exists. */
function tapNotificationAtLaunch(notificationId) {
  Object.defineProperty(window, 'phoneControls', {
    configurable: true,
    set(controls) {
      Object.defineProperty(window, 'phoneControls', { value: controls });
      controls.tapNotification(notificationId);
    },
  });
}

test('a notification that launches the app opens its screen once the record has synced', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const phone = await openPhone(scenario, responder, { isForeground: false, isOnline: false });
  await phone.page.route('**/sync?*', (route) => route.abort());
  await phone.goOnline();
  await responder.patch('/me', { pushId: phone.pushToken });
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.expectAlerts([responder, 'sos']);
  const { id } = await phone.waitForNotification('sos');
  const initScript = await phone.page.addInitScript(tapNotificationAtLaunch, id);
  await phone.relaunch();
  await initScript.dispose();
  await expect(phone.page.getByRole('tab', { selected: true })).toContainText('Alerts');
  await phone.goOffline();
  await phone.page.unrouteAll();
  await phone.goOnline();
  await expect(phone.page.getByRole('heading', { name: 'Emergency', exact: true })).toBeVisible();
});

test('SOS stays reachable after another screen crashes', async () => {
  const { scenario, org, worker } = await startStandardScenario();
  await worker.put(`/incidents/${randomUUID()}`, org.buildReport());
  const phone = await openPhone(scenario, worker, { isOnline: false });
  const { page } = phone;
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const { type, record } of json.changes) if (type === 'incident') record.title = { malformed: true };
    await route.fulfill({ response, json });
  });
  await phone.goOnline();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await page.getByRole('tab', { name: 'Safety' }).click();
  await expect(page.getByRole('button', { name: 'SOS' })).toBeVisible();
  expect(phone.takePageErrors()).not.toEqual([]);
});
