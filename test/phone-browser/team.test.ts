import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { DURESS_PIN, setPins, startTimer } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';
import { openPhone } from './support/open-phone';

/** The manager's Team tab, with a worker whom the depot's geofence watches. */
async function openTeamTab(deviceStatus) {
  const context = await startStandardScenario();
  const { scenario, manager, worker } = context;
  const polygon = [
    [0, 30],
    [0, 30.01],
    [0.01, 30],
  ];
  const geofence = await manager.put(`/geofences/${randomUUID()}`, {
    name: 'Depot',
    polygon,
    watchedUserIds: [worker.id],
  });
  await worker.put('/me/location', { lat: 0, lng: 30, accuracyM: 10, ...deviceStatus });
  const phone = await openPhone(scenario, manager);
  await phone.page.getByRole('tab', { name: 'Team' }).click();
  const workerRow = phone.page.getByRole('group', { name: 'Wes Worker' });
  await expect(workerRow).toContainText('Position just now');
  return { ...context, geofence, phone, workerRow };
}

test("a member's row shows their timer, geofence event and phone status, and calls them", async () => {
  const { scenario, manager, worker, geofence, phone, workerRow } = await openTeamTab({
    hasBackgroundLocation: false,
    batteryLevel: 0.42,
  });
  await worker.put(`/timers/${randomUUID()}`, { task: 'Inspect the pump', minutes: 30 });
  await worker.put(`/geofence-events/${randomUUID()}`, { geofenceId: geofence.id, kind: 'exit' });
  await scenario.expectAlerts([manager, 'geofence']);
  for (const text of [/Timer due 0?8:30: Inspect the pump/, 'Left Depot', 'Geofence off', 'Battery 42%'])
    await expect(workerRow).toContainText(text);

  await workerRow.getByRole('button', { name: 'Call Wes Worker' }).click();
  expect((await phone.getState()).openedApps).toMatchObject([
    { app: 'call', phoneNumber: worker.user.phone },
  ]);
});

test('a phone with permission that has been silent for 30 minutes is shown with the time', async () => {
  const { scenario, workerRow } = await openTeamTab({ hasBackgroundLocation: true });
  await expect(workerRow).not.toContainText('Phone silent');
  await scenario.advance(30 * MINUTE_MS);
  await expect(workerRow).toContainText(/Phone silent since 0?8:00/);
});

test('a manager of two teams switches between them', async () => {
  const { org, manager, phone, workerRow } = await openTeamTab({});
  const secondTeam = await org.addTeam('Transport', { managers: [manager] });
  await org.addUser('Dee Driver', 'worker', { teamIds: [secondTeam.id], offDuty: true });
  await phone.page.getByRole('radio', { name: 'Transport' }).click();
  await expect(phone.page.getByRole('group', { name: 'Dee Driver' })).toContainText('Off duty');
  await expect(workerRow).toBeHidden();
});

test('a member under duress cannot be called', async () => {
  const { scenario, worker, phone, workerRow } = await openTeamTab({});
  await setPins(worker);
  const { path, timer } = await startTimer(worker);
  const [pinSet] = (await worker.sync()).list('pinSet');

  await worker.patch(path, { action: 'check_in', sealedPin: sealPin(pinSet, timer.id, DURESS_PIN) });
  await scenario.expectAlertCounts({ duress: 2 });

  await expect(workerRow).toContainText('Duress: do not call');
  await expect(getButton(phone.page, /^Call/)).toHaveCount(0);
  await getButton(workerRow, 'Open emergency').click();
  await expectText(phone.page, 'A call or text could put them in danger');
  await expect(getButton(phone.page, /^Call/)).toHaveCount(0);
});

test("a member's row opens their position", async () => {
  const { phone, workerRow } = await openTeamTab({});
  await getButton(workerRow, 'Where is Wes Worker?').click();
  await expectText(phone.page, '0.00000, 30.00000');
  await phone.expectAccessible();
});
