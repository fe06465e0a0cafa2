import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { test } from 'vitest';
import { DURESS_PIN, SAFE_PIN, startTimer } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { openTab, pressSos, startTimerOnScreen } from './alarm-steps';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';

test('acceptance 7: missed timer escalation', async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  const [workerPhone, managerPhone, responderPhone] = await Promise.all([
    openTab(scenario, worker, 'Safety'),
    openTab(scenario, manager, 'Alerts'),
    openTab(scenario, responder, 'Alerts'),
  ]);
  await startTimerOnScreen(workerPhone.page);
  await expectText(workerPhone.page, 'The server is watching this timer');
  await expectText(workerPhone.page, /8:17 · Team responders/);
  await scenario.advance(4 * MINUTE_MS);
  await workerPhone.waitForNotification('timer_reminder');
  await scenario.advance(MINUTE_MS);
  await workerPhone.waitForNotification('timer_due');
  await expectText(workerPhone.page, 'Check in now');

  await scenario.advance(2 * MINUTE_MS);
  await expectText(managerPhone.page, 'Wes Worker missed a check-in');
  await scenario.expectAlerts([manager, 'timer_missed']);

  await scenario.advance(10 * MINUTE_MS);
  await expectText(responderPhone.page, 'Escalated: Wes Worker missed a check-in');
  await scenario.expectAlerts([responder, 'escalation']);
  await expectText(workerPhone.page, 'You missed your check-in');

  await responderPhone.goOffline();
  await getButton(responderPhone.page, 'Acknowledge: Wes Worker').click();
  await expectText(responderPhone.page, 'Acknowledgement not sent yet');
  await responderPhone.goOnline();
  await expectText(workerPhone.page, 'Acknowledged by Ray Responder');
});

test('acceptance 8: check-in stops alerts', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Safety');
  await startTimerOnScreen(phone.page);
  await expectText(phone.page, 'The server is watching this timer');
  await getButton(phone.page, 'I’m safe').click();
  await expectText(phone.page, 'Checked in');
  expect((await phone.getState()).scheduledNotifications).toEqual([]);
  await scenario.advance(20 * MINUTE_MS);
  expect((await worker.sync()).list('safetyTimer')).toMatchObject([{ state: 'checked_in' }]);
  await scenario.expectAlerts();
});

test('acceptance 9: SOS', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const [{ page: workerPage }, responderPhone] = await Promise.all([
    openTab(scenario, worker, 'Safety', { position: { lat: -1.6792, lng: 29.2228, accuracyM: 8 } }),
    openTab(scenario, responder, 'Alerts'),
  ]);
  const { page: responderPage } = responderPhone;
  await pressSos(workerPage);
  await scenario.advance(3 * SECOND_MS);
  await expectText(workerPage, 'Responders notified');
  await expectText(workerPage, 'Reached a responder’s device');

  await responderPhone.tapNotification('sos');
  await expectText(responderPage, '-1.67920, 29.22280');
  await getButton(responderPage, 'Acknowledge: Wes Worker').click();
  await expectText(workerPage, 'Acknowledged by Ray Responder');

  await getButton(responderPage, 'Close emergency').click();
  await responderPage.getByRole('radio', { name: 'Assisted' }).click();
  await getButton(responderPage, 'Close and send all-clear').click();
  await expectText(workerPage, 'Ray Responder closed your SOS');
  await scenario.expectAlerts([responder, 'sos']);
});

test("an offline SOS with location denied says so and offers an SMS to the team's number", async () => {
  const { scenario, worker, team, admin } = await startStandardScenario();
  await admin.put(`/teams/${team.id}`, { ...team, emergencyNumber: '+254 700 999000' });
  const phone = await openTab(scenario, worker, 'Alerts', {
    width: 320,
    height: 568,
    permissions: { location: 'denied' },
  });
  await expectText(phone.page, 'No alerts');
  await phone.goOffline();
  await phone.page.getByRole('tab', { name: 'Safety' }).click();
  await pressSos(phone.page);
  await scenario.advance(3 * SECOND_MS);
  await expectText(phone.page, 'Not sent yet');
  await expectText(phone.page, 'No location will be shared');
  await expect(phone.page.getByText('Responders notified')).toBeHidden();
  await expect(getButton(phone.page, 'Send SMS')).toBeInViewport({ ratio: 1 });
  await getButton(phone.page, 'Send SMS').click();
  expect((await phone.getState()).openedApps).toMatchObject([
    { app: 'sms', phoneNumber: '+254 700 999000', text: expect.stringContaining('SOS from Wes Worker') },
  ]);
});

test.each([
  ['app', (phone) => phone.sendToBackground()],
  ['screen', (phone) => getButton(phone.page, 'Back').click()],
])('leaving the %s during the countdown sends the SOS at once', async (_name, leave) => {
  const { scenario, worker, responder } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Safety');
  await pressSos(phone.page);
  await leave(phone);
  await expect.poll(async () => (await responder.sync()).list('sos')).toHaveLength(1);
  await scenario.expectAlerts([responder, 'sos']);
});

test('an unsent start and an unsent check-in each say what the server will do', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Safety', { isOnline: false });
  await startTimerOnScreen(phone.page);
  await expectText(phone.page, 'nobody is watching yet');
  await phone.goOnline();
  await expectText(phone.page, 'The server is watching this timer');
  await phone.goOffline();
  await scenario.advance(SECOND_MS);
  await getButton(phone.page, 'Extend').click();
  await getButton(phone.page, 'I’m safe').click();
  await expectText(phone.page, 'Check-in not sent yet');
  await expectText(phone.page, /Your team will still be alerted at 0?8:07/);
});

test('the timer form warns that reminders cannot show without notifications', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openTab(scenario, worker, 'Safety', { permissions: { notifications: 'denied' } });

  await getButton(page, /^Start safety timer/).click();

  await expect(getButton(page, 'Allow notifications')).toContainText('timer reminders can’t reach you');
});

test('a refused start stays on screen with its reason', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Safety', { isOnline: false });
  await startTimer(worker, { task: 'Started on another phone' });
  await startTimerOnScreen(phone.page);
  await phone.goOnline();
  await expectText(phone.page, 'Refused: Start safety timer');
  await expectText(phone.page, 'You already have a safety timer running.');
});

test('with PINs set, a mistyped PIN is caught and the duress PIN looks like a check-in', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openTab(scenario, worker, 'Settings');
  await getButton(page, /^PINs/).click();
  for (const label of ['Safe PIN', 'Repeat safe PIN'])
    await page.getByLabel(label, { exact: true }).fill(SAFE_PIN);
  for (const label of ['Duress PIN', 'Repeat duress PIN'])
    await page.getByLabel(label, { exact: true }).fill(DURESS_PIN);
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^PINs\s*On/)).toBeVisible();

  await page.getByRole('tab', { name: 'Safety' }).click();
  await startTimerOnScreen(page);
  await getButton(page, 'I’m safe').click();
  await page.getByLabel('PIN', { exact: true }).fill('0000');
  await expectText(page, 'That PIN is not right');
  await page.getByLabel('PIN', { exact: true }).fill(DURESS_PIN);
  await expectText(page, 'Checked in');
  await scenario.expectAlertCounts({ duress: 2 });
});

test('after the fourth extension the phone offers a new timer', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openTab(scenario, worker, 'Safety');
  await startTimerOnScreen(page);
  for (let count = 0; count < 4; count += 1) {
    await scenario.advance(SECOND_MS);
    await getButton(page, 'Extend').click();
  }
  await getButton(page, 'New timer').click();
  await page.getByRole('radio', { name: '2 h' }).click();
  await getButton(page, 'Check in and start new timer').click();
  await expectText(page, 'the alarm is raised at 10:02');
});
