import { Problem } from '@safety/core/problem';
import { HEADERS } from '@safety/core/headers';
import { test } from 'vitest';
import { raiseSos, startTimer } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { expectText } from './support/locators';
import { openPhone } from './support/open-phone';

async function openSettings(options = {}) {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openPhone(scenario, worker, options);
  await phone.page.getByRole('tab').last().click();
  const readUser = async () => (await worker.get('/auth/session')).user;
  return { scenario, worker, phone, page: phone.page, readUser };
}

/** Answers a change of radius as the server would if it refused the write with `problem`. */
function refuseRadiusChange(scenario, page, problem) {
  return page.route('**/me', (route, request) => {
    if (!request.postDataJSON().nearbyRadiusKm) return route.fallback();
    const headers = {
      [HEADERS.replyNonce]: request.headers()[HEADERS.requestNonce],
      [HEADERS.serverTime]: String(scenario.clock.getTime()),
    };
    return route.fulfill({ status: problem.status, headers, json: problem.toDetails() });
  });
}

test('a radius chosen offline is listed as waiting until it reaches the server', async () => {
  const { phone, page, readUser } = await openSettings({ isOnline: false });
  await expect(page.getByText('Offline – showing cached data')).toBeVisible();
  await expect(page.getByRole('radio', { name: '25 km' })).toBeChecked();
  await page.getByRole('radio', { name: '100 km' }).click();
  await page.getByRole('button', { name: 'Waiting to send' }).click();
  await expect(page.getByText('Change to your settings')).toBeVisible();
  await phone.goOnline();
  await expect(page.getByText('Change to your settings')).toBeHidden();
  expect((await readUser()).nearbyRadiusKm).toBe(100);
});

test('the checklist gives the reason for a permission before the system asks', async () => {
  const { phone, page } = await openSettings({ permissions: { notifications: 'undetermined' } });
  const check = page.getByRole('group', { name: 'Notifications' });
  await check.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('dialog')).toContainText('can’t reach you while the app is closed');
  await page.getByRole('button', { name: 'Continue' }).click();
  await phone.answerPermissionPrompt('Allow');
  await expect(check).toContainText('Allowed');
});

test("a denied permission leads to the system's settings and is read again on return", async () => {
  const { phone, page } = await openSettings({ permissions: { location: 'denied' } });
  const check = page.getByRole('group', { name: 'Location', exact: true });
  await expect(check).toContainText('Denied');
  await check.getByRole('button', { name: 'Enable in Settings' }).click();
  expect((await phone.getState()).openedApps).toEqual([{ app: 'settings' }]);
  await phone.update({ isForeground: false, permissions: { location: 'granted' } });
  await phone.bringToForeground();
  await expect(check).toContainText('Allowed');
});

test('the checklist does not pass an approximate location as allowed', async () => {
  const { page } = await openSettings({ isLocationPrecise: false });

  await expect(page.getByRole('group', { name: 'Location', exact: true })).toContainText('Approximate');
});

test('signing out warns about a running timer, an open SOS and an unsent write', async () => {
  const { scenario, worker, phone, page } = await openSettings({ position: null, batteryLevel: null });
  await startTimer(worker);
  await raiseSos(worker);
  await scenario.expectAlertCounts({ sos: 1 });
  await expectText(page, 'Your SOS is active');
  await phone.goOffline();
  await page.getByRole('radio', { name: '100 km' }).click();
  await expect(page.getByRole('button', { name: 'Waiting to send' })).toContainText('1 not sent');
  await page.getByRole('button', { name: 'Sign out' }).click();
  for (const warning of [
    'Your safety timer keeps running',
    'Your SOS is still open',
    '1 item has not been sent',
  ])
    await expect(page.getByRole('dialog')).toContainText(warning);
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a write refused with 403 shows a toast and is dropped', async () => {
  const { scenario, page } = await openSettings();
  await refuseRadiusChange(scenario, page, new Problem('forbidden', 'Your role does not allow this.'));
  await page.getByRole('radio', { name: '100 km' }).click();
  await expect(page.getByRole('alert')).toContainText('You don’t have permission');
  await expect(page.getByRole('button', { name: 'Waiting to send' })).toContainText('Nothing is waiting');
  await expect(page.getByRole('radio', { name: '25 km' })).toBeChecked();
});

test('a write refused as invalid stays visible until it is dismissed', async () => {
  const { scenario, page } = await openSettings();
  await refuseRadiusChange(scenario, page, new Problem('invalid', 'That radius is not offered.'));
  await page.getByRole('radio', { name: '100 km' }).click();
  await page.getByRole('button', { name: '1 item was not accepted' }).click();
  await expect(page.getByText('That radius is not offered.')).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('That radius is not offered.')).toBeHidden();
});

test('a phone set to Arabic lays the app out from right to left', async () => {
  const { page } = await openSettings({ languageTag: 'ar-SD' });
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  const firstTabBox = await page.getByRole('tab').first().boundingBox();
  const lastTabBox = await page.getByRole('tab').last().boundingBox();
  expect(firstTabBox.x).toBeGreaterThan(lastTabBox.x);
});
