import { PHONE_TEST_DELAY_MS } from '@safety/core/phone-checks/endpoints';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { openTab, pressSos, startTimerOnScreen } from './alarm-steps';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

const pollState = (phone, name) => expect.poll(async () => (await phone.getState())[name]);
const listEmergencies = async (actor) => (await actor.sync()).list('emergency');

async function waitForPushRegistration(phone, actor) {
  await expect.poll(async () => (await actor.get('/auth/session')).user.pushId).toBe(phone.pushToken);
}

async function openKilledPhone(scenario, actor, options = {}) {
  const phone = await openPhone(scenario, actor, options);
  await waitForPushRegistration(phone, actor);
  await phone.kill();
  expect((await phone.getState()).process).toBe('killed');
  return phone;
}

async function pressSosOffline({ scenario, worker }, options) {
  const phone = await openTab(scenario, worker, 'Safety', { isOnline: false, ...options });
  await pressSos(phone.page);
  return phone;
}

test.each([
  ['Android without location', { permissions: { location: 'denied' }, alarmSettings: { battery: false } }],
  [
    'an iPhone with "While using"',
    { platform: 'ios', position: null, permissions: { backgroundLocation: 'denied' } },
  ],
])('on %s, an SOS pressed offline and then locked leaves when the signal returns', async (_name, options) => {
  const context = await startStandardScenario();
  const { scenario, responder, manager, admin } = context;
  const phone = await pressSosOffline(context, options);

  await phone.sendToBackground();
  await scenario.advance(30 * MINUTE_MS);
  await phone.goOnline();

  await expect.poll(() => listEmergencies(responder)).toHaveLength(1);
  await scenario.expectAlerts([responder, 'sos'], [manager, 'sos'], [admin, 'sos']);
});

test('an iPhone without location warns that it stops sending once locked, and does stop', async () => {
  const context = await startStandardScenario();
  const { scenario, responder, manager } = context;
  const phone = await pressSosOffline(context, { platform: 'ios', permissions: { location: 'denied' } });
  await scenario.advance(3 * SECOND_MS);
  await expectText(phone.page, 'This phone stops trying soon after it is locked');

  await phone.sendToBackground();
  await scenario.advance(MINUTE_MS);
  await phone.goOnline();
  await scenario.advance(MINUTE_MS);
  await expectText(phone.page, 'The app is suspended');
  expect(await listEmergencies(responder)).toEqual([]);

  await phone.bringToForeground();
  await expectText(phone.page, 'Responders notified');
  await scenario.expectAlerts([responder, 'sos'], [manager, 'sos']);
});

test('a locked phone goes on sending positions after Android has stopped running its jobs', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Safety', {
    hasJobQuota: false,
    permissions: { backgroundLocation: 'denied' },
  });
  await pressSos(phone.page);
  await pollState(phone, 'backgroundTracking').toMatchObject({ mode: 'emergency' });
  await phone.sendToBackground();
  await expect.poll(() => listEmergencies(responder)).toHaveLength(1);

  await phone.moveTo({ lat: -1.3, lng: 36.9 });
  await scenario.advance(20 * SECOND_MS);

  await expect.poll(() => listEmergencies(responder)).toMatchObject([{ position: { lat: -1.3, lng: 36.9 } }]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('an emergency rings on a killed app until someone else acknowledges it', async () => {
  const { scenario, org, worker, responder } = await startStandardScenario();
  const colleague = await org.addUser('Cleo Colleague', 'responder');
  const phone = await openKilledPhone(scenario, responder, { alarmSettings: { battery: false } });

  await raiseSos(worker);
  await pollState(phone, 'wakeLock').not.toBeNull();
  await scenario.advance(45 * SECOND_MS);
  expect(await phone.getState()).toMatchObject({
    process: 'headless',
    shownNotifications: [{ id: 'sos', sound: 'looping' }],
  });

  const [{ id }] = await listEmergencies(colleague);
  await colleague.patch(`/emergencies/${id}`, { action: 'acknowledge' });
  await pollState(phone, 'shownNotifications').toEqual([]);
  await pollState(phone, 'wakeLock').toBeNull();
  await scenario.expectAlerts([responder, 'sos'], [colleague, 'sos']);
});

test('opening an emergency stops its ring', async () => {
  const { scenario, worker, responder } = await startStandardScenario({ pushSender: null });
  const phone = await openPhone(scenario, responder);
  await raiseSos(worker);
  await pollState(phone, 'shownNotifications').toMatchObject([{ sound: 'looping' }]);

  await getButton(phone.page, 'SOS from Wes Worker').click();

  await pollState(phone, 'shownNotifications').toEqual([]);
  await scenario.expectAlerts([responder, 'sos']);
});

test("unlocking onto one emergency leaves a later emergency's ring", async () => {
  const { scenario, org, team, worker, responder } = await startStandardScenario({ pushSender: null });
  const teammate = await org.addUser('Tess Teammate', 'worker', { teamIds: [team.id] });
  const phone = await openPhone(scenario, responder);
  await raiseSos(worker);
  await phone.tapNotification('sos');
  await expect(getButton(phone.page, 'Close emergency')).toBeVisible();
  await scenario.advance(SECOND_MS);
  await raiseSos(teammate);
  await phone.waitForNotification('sos');

  await phone.sendToBackground();
  await phone.bringToForeground();

  await expectText(phone.page, '2 open emergencies');
  expect((await phone.getState()).shownNotifications).toMatchObject([{ sound: 'looping' }]);
  await scenario.expectAlertKindsAmong('sos');
});

test('without pushes, an unanswered emergency rings again after a relaunch', async () => {
  const { scenario, worker, responder } = await startStandardScenario({ pushSender: null });
  const phone = await openPhone(scenario, responder);
  await raiseSos(worker);
  await phone.tapNotification('sos');
  await expectText(phone.page, 'Reached the device of');
  await phone.relaunch();
  await expectText(phone.page, 'SOS from Wes Worker');

  await scenario.advance(MINUTE_MS);

  expect(await phone.waitForNotification('sos')).toMatchObject({ sound: 'looping' });
  await scenario.expectAlertKindsAmong('sos');
});

test('signing out stops a ring that a push began', async () => {
  const { scenario, responder } = await startStandardScenario();
  const phone = await openTab(scenario, responder, 'Settings', { showsOverlays: false });
  const payload = { kind: 'phone_test', refId: randomUUID() };
  await phone.receivePush({ payload, urgency: 'emergency', text: 'Phone test' });
  await phone.waitForNotification('phone_test');

  await getButton(phone.page, 'Sign out').click();
  await getButton(phone.page.getByRole('dialog'), 'Sign out').click();

  await pollState(phone, 'shownNotifications').toEqual([]);
});

test('a new SOS removes the all-clear that an earlier run of the app showed', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const phone = await openTab(scenario, responder, 'Alerts', { showsOverlays: false });
  await waitForPushRegistration(phone, responder);
  const { path } = await raiseSos(worker);
  await phone.waitForNotification('sos');
  await worker.patch(path, { action: 'resolve' });
  await scenario.settle();
  await expectText(phone.page, /All clear/);
  await phone.kill();
  await phone.waitForNotification('all_clear');

  await raiseSos(worker);

  await pollState(phone, 'shownNotifications').toMatchObject([{ id: 'sos' }]);
  await scenario.expectAlertKindsAmong('sos', 'all_clear');
});

test("Android's tracking notice stays true for a timer that is sent while the phone is locked", async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Safety', { isOnline: false });
  await startTimerOnScreen(phone.page);
  await pollState(phone, 'wakeLock').not.toBeNull();
  await phone.sendToBackground();

  await phone.goOnline();

  await pollState(phone, 'wakeLock').toBeNull();
  expect((await phone.getState()).backgroundTracking.notice.body).toContain('may not be sent yet');
});

test("during its owner's SOS, a phone only vibrates for a colleague's emergency", async () => {
  const { scenario, worker, responder, manager, admin } = await startStandardScenario();
  await raiseSos(responder);
  const phone = await openPhone(scenario, responder);
  await expectText(phone.page, 'Your SOS is active');
  await phone.sendToBackground();

  await raiseSos(worker);

  expect(await phone.waitForNotification('sos')).toMatchObject({ sound: 'vibration' });
  await scenario.expectAlertsAmong([responder, 'sos'], [manager, 'sos'], [admin, 'sos']);
});

test('a forced sign-out during an SOS shows on the lock screen, without a sound', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await raiseSos(worker);
  const phone = await openPhone(scenario, worker);
  await expectText(phone.page, 'Your SOS is active');
  await phone.sendToBackground();

  const { signOutToken } = await worker.get('/auth/session');
  await scenario.request('POST', '/auth/revoke', { signOutToken });

  await pollState(phone, 'shownNotifications').toMatchObject([
    { title: 'You were signed out with an alarm or timer open', sound: 'vibration' },
  ]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a killed app starts tracking for a new geofence, and the manager sees whose phone lacks it', async () => {
  const { scenario, org, team, worker, manager } = await startStandardScenario();
  const teammate = await org.addUser('Tess Teammate', 'worker', { teamIds: [team.id] });
  const phone = await openKilledPhone(scenario, worker);

  await manager.put(`/geofences/${randomUUID()}`, {
    name: 'Yard',
    polygon: [
      [-1.28, 36.81],
      [-1.28, 36.83],
      [-1.3, 36.82],
    ],
    watchedUserIds: [worker.id, teammate.id],
  });

  await pollState(phone, 'backgroundTracking').toMatchObject({ mode: 'standard' });
  await expect
    .poll(() => manager.get('/phone-checks/geofences'))
    .toMatchObject({ items: [{ userIds: [worker.id] }] });
  const { page } = await openPhone(scenario, manager);
  await getButton(page, 'Places').click();
  await expectText(page, /^Not yet on the phone of Tess Teammate$/);
});

test('Do Not Disturb is a gap in readiness until it is fixed from the checklist', async () => {
  const { scenario, responder, admin } = await startStandardScenario();
  const listGapKinds = async () => (await admin.get('/readiness')).gaps.map(({ kind }) => kind);
  const phone = await openTab(scenario, responder, 'Settings', { alarmSettings: { doNotDisturb: false } });
  await expect.poll(listGapKinds).toContain('phone_may_not_ring');

  await getButton(phone.page, 'Enable in Settings: Ring in Do Not Disturb').click();
  expect((await phone.getState()).openedApps).toEqual([{ app: 'settings', setting: 'doNotDisturb' }]);
  await phone.update({ alarmSettings: { doNotDisturb: true } });

  await expect.poll(listGapKinds).not.toContain('phone_may_not_ring');
});

test('"Test this phone" passes only for a push that rang while the phone was locked', async () => {
  const { scenario, responder } = await startStandardScenario();
  const phone = await openTab(scenario, responder, 'Settings');
  const { page } = phone;
  await waitForPushRegistration(phone, responder);
  await getButton(page, 'Test this phone').click();
  await getButton(page, 'Start test').click();
  await expectText(page, 'Lock the phone now');
  await scenario.advance(PHONE_TEST_DELAY_MS);
  await phone.tapNotification('phone_test');
  await expectText(page, 'The app was still open');

  await getButton(page, 'Start test').click();
  await expect(getButton(page, 'Nothing arrived')).toBeVisible();
  await phone.sendToBackground();
  await scenario.advance(PHONE_TEST_DELAY_MS);
  expect(await phone.waitForNotification('phone_test')).toMatchObject({ sound: 'looping' });
  await phone.tapNotification('phone_test');
  await expectText(page, 'Did you hear it ring?');
  await phone.expectAccessible();
  await getButton(page, 'Yes, I heard it').click();

  await expect(getButton(page, 'Test this phone')).toContainText('Last passed');
});

test('"Test this phone" can be answered without tapping its notification, which stops the ring', async () => {
  const { scenario, responder } = await startStandardScenario();
  const phone = await openTab(scenario, responder, 'Settings', { showsOverlays: false });
  await waitForPushRegistration(phone, responder);
  await getButton(phone.page, 'Test this phone').click();
  await getButton(phone.page, 'Start test').click();
  await expectText(phone.page, 'Lock the phone now');
  await phone.sendToBackground();
  await scenario.advance(PHONE_TEST_DELAY_MS);
  await phone.waitForNotification('phone_test');
  await pollState(phone, 'backgroundTaskCount').toBe(0);

  await phone.bringToForeground();
  await getButton(phone.page, 'Yes, I heard it').click();

  await expect(getButton(phone.page, 'Test this phone')).toContainText('Last passed');
  expect((await phone.getState()).shownNotifications).toEqual([]);
});
