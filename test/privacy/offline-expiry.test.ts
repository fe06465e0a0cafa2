import { OFFLINE_EXPIRY_MS } from '@safety/core/privacy/offline-expiry';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { NAIROBI, raiseSos, startSosScenario } from '../emergencies/support';
import { missWaypoint, NAIVASHA, startDepartedScenario } from '../journeys/support';
import { startHeadlessPhone } from '../support/headless-phone';

/** The responder's phone holds a closed emergency and an open one, and has just gone offline. */
async function startOfflinePhone() {
  const { scenario, worker, responder, path } = await startSosScenario();
  await worker.patch(path, { action: 'resolve' });
  await raiseSos(worker);
  await scenario.expectAlertKindsAmong('sos', 'all_clear');
  const phone = await startHeadlessPhone(scenario, responder);
  phone.cutNetwork();
  return phone;
}

async function relaunchAfter(phone, durationMs) {
  phone.wallClockErrorMs += durationMs;
  await phone.launch();
}

const holdsPosition = (value) => JSON.stringify(value).includes(String(NAIROBI.lng));

test('positions and closed emergencies leave the store after 72 hours offline, and phone numbers stay', async () => {
  const phone = await startOfflinePhone();
  await relaunchAfter(phone, OFFLINE_EXPIRY_MS - MINUTE_MS);
  expect(phone.view.list('emergency')).toHaveLength(2);

  await relaunchAfter(phone, MINUTE_MS);

  const { id, orgId } = phone.session.getUser();
  expect(holdsPosition(await phone.store.readCollection(`${orgId}.${id}.records`))).toBe(false);
  expect(phone.view.list('emergency')).toMatchObject([{ state: 'open', subjectPhone: '+254 700 000001' }]);
  expect(phone.view.list('alert')).toHaveLength(1);
});

test('they leave a running app too, and return with the connection', async () => {
  const phone = await startOfflinePhone();
  phone.wallClockErrorMs = OFFLINE_EXPIRY_MS;
  await phone.session.sync();
  expect(holdsPosition(phone.view.list('emergency'))).toBe(false);

  await phone.goOnline();
  await phone.waitUntilSynced();

  expect(phone.view.list('emergency')).toHaveLength(2);
  expect(holdsPosition(phone.view.list('emergency'))).toBe(true);
});

test("a colleague's route leaves the store after 72 hours offline", async () => {
  const { scenario, manager } = await startDepartedScenario();
  const phone = await startHeadlessPhone(scenario, manager);
  phone.cutNetwork();
  const readRecords = () => phone.store.readCollection(`${manager.user.orgId}.${manager.id}.records`);
  expect(JSON.stringify(await readRecords())).toContain(NAIVASHA.name);

  await relaunchAfter(phone, OFFLINE_EXPIRY_MS);

  expect(JSON.stringify(await readRecords())).not.toContain(NAIVASHA.name);
});

test('an overdue journey stays after 72 hours offline, without its coordinates', async () => {
  const context = await startDepartedScenario();
  await missWaypoint(context);
  const phone = await startHeadlessPhone(context.scenario, context.manager);
  phone.cutNetwork();

  await relaunchAfter(phone, OFFLINE_EXPIRY_MS);

  expect(phone.view.list('journey')[0].waypoints[1]).toMatchObject({ name: NAIVASHA.name, lng: null });
});

test('positions leave a connected phone 72 hours after a new password has stopped its sync', async () => {
  const { scenario, admin, responder } = await startSosScenario();
  const phone = await startHeadlessPhone(scenario, responder);
  await admin.patch(`/users/${responder.id}`, { password: 'another long passphrase' });
  await phone.session.sync();
  expect(holdsPosition(phone.view.list('emergency'))).toBe(true);

  await relaunchAfter(phone, OFFLINE_EXPIRY_MS);

  expect(holdsPosition(phone.view.list('emergency'))).toBe(false);
});
