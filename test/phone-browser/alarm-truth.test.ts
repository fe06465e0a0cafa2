import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { test } from 'vitest';
import {
  DURESS_PIN,
  findOpenEmergency,
  SAFE_PIN,
  setPins,
  startMissedTimerScenario,
  startSosScenario,
  startTimer,
} from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { fillTimerForm, openTab, pressSos, startTimerOnScreen, typePin } from './alarm-steps';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';

async function openTimerScreen({ scenario, worker }) {
  const phone = await openTab(scenario, worker, 'Safety');
  await getButton(phone.page, /^Inspect the pump/).click();
  return phone;
}

async function openEmergencyScreen(scenario, actor, title) {
  const phone = await openTab(scenario, actor, 'Alerts');
  await getButton(phone.page, title).last().click();
  return phone;
}

test('a double tap on Start timer or Extend counts once', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openTab(scenario, worker, 'Safety');
  await fillTimerForm(page);
  await getButton(page, 'Start timer').dblclick({ position: { x: 40, y: 20 }, delay: 50 });
  await expectText(page, '4 of 4 left');
  await scenario.advance(SECOND_MS);
  await getButton(page, 'Extend').dblclick({ delay: 50 });
  await expectText(page, /the alarm is raised at 0?8:22/);
});

test('the notifications of an unsent timer and SOS say that they are unsent', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await openTab(scenario, worker, 'Safety', { isOnline: false });
  await startTimerOnScreen(phone.page);
  await expectText(phone.page, 'nobody is watching yet');
  await scenario.advance(4 * MINUTE_MS);
  expect((await phone.waitForNotification('timer_reminder')).body).toContain('nobody is watching');
  await getButton(phone.page, 'Back').click();
  await pressSos(phone.page);
  await scenario.advance(3 * SECOND_MS);
  await expect
    .poll(async () => JSON.stringify(await phone.getState()))
    .toContain('Your alarm may not be sent yet');
});

test('a check-in is confirmed, and clears the reminder from the tray', async () => {
  const context = await startStandardScenario();
  await startTimer(context.worker, { repeats: true });
  const phone = await openTimerScreen(context);
  await context.scenario.advance(4 * MINUTE_MS);
  await phone.waitForNotification('timer_reminder');
  await getButton(phone.page, 'I’m safe').click();
  await expectText(phone.page, 'Check-in received');
  expect((await phone.getState()).shownNotifications).toEqual([]);
});

test('a long-overdue timer offers a new timer instead of an extension', async () => {
  const context = await startMissedTimerScenario();
  await context.scenario.advance(20 * MINUTE_MS);
  await context.scenario.expectAlertCounts({ escalation: 2 });
  const { page } = await openTimerScreen(context);
  await expectText(page, 'Too late to extend');
  await expect(getButton(page, 'Extend')).toBeHidden();
});

test('a worker sees that their managers were alerted, and then that they closed it', async () => {
  const context = await startMissedTimerScenario();
  const { page } = await openTimerScreen(context);
  await expectText(page, 'Your managers were notified');
  await context.manager.patch(context.emergencyPath, { action: 'close', outcome: 'confirmed_by_phone' });
  await expectText(page, 'Your team closed your missed check-in');
});

test('the SOS screen warns that background location is denied', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { page } = await openTab(scenario, worker, 'Safety', {
    isOnline: false,
    permissions: { backgroundLocation: 'denied' },
  });
  await pressSos(page);
  await scenario.advance(3 * SECOND_MS);
  await expectText(page, 'your position may stop updating');
});

test("the emergency screen says that the responder's phone is offline", async () => {
  const { scenario, responder } = await startSosScenario();
  const phone = await openEmergencyScreen(scenario, responder, 'SOS from Wes Worker');
  await phone.goOffline();
  await expectText(phone.page, 'Your phone is offline');
});

test('with nobody left to alert, the emergency screen offers no escalation', async () => {
  const { scenario, responder } = await startSosScenario();
  await scenario.advance(5 * MINUTE_MS);
  await scenario.expectAlertCounts({ sos: 2 });
  const { page } = await openEmergencyScreen(scenario, responder, 'SOS from Wes Worker');
  await expectText(page, 'Everyone who can be alerted has been');
  await expect(getButton(page, 'Escalate now')).toBeHidden();
});

test('a manager with PINs closes a missed timer and ends its check-ins', async () => {
  const { scenario, worker, manager } = await startMissedTimerScenario();
  await setPins(manager);
  const { page } = await openEmergencyScreen(scenario, manager, 'Wes Worker missed a check-in');
  await getButton(page, 'Close emergency').click();
  await page.getByRole('radio', { name: 'Injured' }).click();
  await page.getByRole('switch', { name: 'Also end their repeating check-ins' }).click();
  await getButton(page, 'Close without an all-clear').click();
  await typePin(page, SAFE_PIN);
  await expectText(page, 'Injured · Closed by Mia Manager');
  await scenario.expectAlerts([worker, 'timer_ended']);
});

test.each(['Change', 'Turn off'])(
  'the duress PIN under %s raises the alarm once the phone is online',
  async (action) => {
    const { scenario, worker, responder } = await startStandardScenario();
    await setPins(worker);
    const phone = await openTab(scenario, worker, 'Settings');
    await getButton(phone.page, /^PINs\s*On/).click();
    await phone.goOffline();
    await getButton(phone.page, action).click();
    await typePin(phone.page, DURESS_PIN);
    await expectText(phone.page, action === 'Change' ? 'Second PIN' : 'Connect first');
    await expect(phone.page.getByText(/duress|forcing/i)).toHaveCount(0);
    await getButton(phone.page, 'Back').click();
    await phone.goOnline();
    await expect.poll(() => findOpenEmergency(responder)).toMatchObject({ kind: 'duress' });
    await scenario.expectAlertCounts({ duress: 2 });
  },
);
