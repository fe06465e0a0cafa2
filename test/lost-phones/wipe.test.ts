import { randomUUID } from 'node:crypto';
import { createSosId } from '@safety/core/channels/sos-text';
import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { incidentCommands } from '@safety/core/incidents/commands';
import { musterCommands } from '@safety/core/musters/commands';
import { RECORD_TYPES } from '@safety/core/records';
import { sosCommands } from '@safety/core/sos/commands';
import { formatSosText } from '@safety/core/texts/prefilled-texts';
import { MINUTE_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { PRESENCE_SIGNAL_INTERVAL_MS } from '@safety/server/presence/signals';
import { expect, test } from 'vitest';
import {
  DURESS_PIN,
  findOpenEmergency,
  NAIROBI,
  raiseSos,
  setPins,
  startSosScenario,
  startTimer,
} from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';
import { runAdminCommand } from '../support/server-process';
import { createPrefillContext } from '../texts/prefill-context';
import { startTextsScenario, STRANGER_NUMBER } from '../texts/support';
import { clearMark, markLost } from './support';

const waitForWipe = (phone) => expect.poll(() => phone.client.state.getState().wasWiped).toBe(true);

/** The phone retries a refused sync by its clock, which stands still. */
async function waitUntilTracked(phone) {
  const isTracked = async () => (await phone.session.sync()) && phone.view.list('category').length > 0;
  await expect.poll(isTracked).toBe(true);
}

async function startOfflinePhone(context) {
  const phone = await startHeadlessPhone(context.scenario, context.worker);
  phone.cutNetwork();
  return phone;
}

test('a phone is wiped when it next connects, unsent reports included, and its session is deleted', async () => {
  const context = await startStandardScenario();
  const { scenario, org, worker, manager } = context;
  const phone = await startOfflinePhone(context);
  const { sessionId } = phone.session.getTextSigner();
  await phone.enqueue(incidentCommands.reportIncident, { id: randomUUID() }, org.buildReport());
  await markLost(manager, worker);

  await phone.goOnline();

  await waitForWipe(phone);
  await expect.poll(() => scenario.querySql('SELECT FROM sessions WHERE id = $1', [sessionId])).toEqual([]);
  for (const collection of ['records', 'outbox'])
    expect(await phone.store.readCollection(`${org.id}.${worker.id}.${collection}`)).toEqual([]);
  expect(phone.vaultValue).toBeNull();
  expect(phone.reportedErrors).toEqual([]);
});

test('a wiped phone can be signed in to again', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  await markLost(manager, worker);
  await waitForWipe(phone);

  await phone.signIn(worker);
  await phone.waitUntilSynced();
  phone.cutNetwork();
  await phone.launch();

  expect(phone.view.list('team')).toHaveLength(1);
});

test('a queued SOS arrives marked, even after a password reset, and the phone is not wiped', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager, responder, admin } = context;
  const phone = await startOfflinePhone(context);
  await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, NAIROBI);
  await markLost(manager, worker);
  await admin.patch(`/users/${worker.id}`, { password: 'another long passphrase' });

  await phone.goOnline();
  await waitUntilTracked(phone);

  await scenario.expectAlerts([responder, 'sos']);
  expect(await findOpenEmergency(responder)).toMatchObject({
    position: NAIROBI,
    causes: [{ isFromLostPhone: true }],
  });
});

test('a queued "Need help" arrives from behind a write that is refused', async () => {
  const context = await startStandardScenario();
  const { scenario, team, worker, manager, responder } = context;
  const request = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'checkin',
    message: 'OK?',
  });
  const phone = await startOfflinePhone(context);
  await phone.enqueue(timerCommands.startTimer, { id: randomUUID() }, { task: 'Survey', minutes: 30 });
  await phone.enqueue(
    musterCommands.answerRequest,
    { id: request.id, userId: worker.id },
    { answer: 'help' },
  );
  await markLost(manager, worker);

  await phone.goOnline();
  await waitUntilTracked(phone);

  await scenario.expectAlertKindsAmong('request', 'help');
  expect(await findOpenEmergency(responder)).toMatchObject({ kind: 'help' });
});

test('the duress PIN in a queued check-in raises its alarm', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager, responder } = context;
  const pinSet = await setPins(worker);
  const { timer } = await startTimer(worker);
  const phone = await startOfflinePhone(context);
  const body = { action: 'check_in', sealedPin: sealPin(pinSet, timer.id, DURESS_PIN) };
  await phone.enqueue(timerCommands.updateTimer, { id: timer.id }, body);
  await markLost(manager, worker);

  await phone.goOnline();
  await waitUntilTracked(phone);

  await scenario.expectAlertKindsAmong('duress');
  expect(await findOpenEmergency(responder)).toMatchObject({ kind: 'duress' });
});

test('a signed SOS arrives marked through another SIM card', async () => {
  const context = await startTextsScenario();
  const { scenario, worker, manager, responder, sendText } = context;
  const phone = await startOfflinePhone(context);
  const id = createSosId(worker.id);
  await phone.enqueue(sosCommands.raiseSos, { id }, NAIROBI);
  const prefillContext = createPrefillContext(phone.session.getTextSigner(), scenario.clock.getTime());
  await markLost(manager, worker);

  await sendText(STRANGER_NUMBER, formatSosText(phone.view.get('sos', id), prefillContext));

  await scenario.expectAlerts([responder, 'sos']);
  expect(await findOpenEmergency(responder)).toMatchObject({
    subjectId: worker.id,
    causes: [{ isFromLostPhone: true }],
  });
});

/** The manager, who holds the worker's emergency and has an SOS of their own, has just lost their phone. */
async function startTrackedScenario() {
  const context = await startSosScenario();
  const { scenario, manager, admin } = context;
  await scenario.advance(2 * MINUTE_MS);
  await manager.put(`/pois/${randomUUID()}`, { type: 'office', name: 'Guest house', ...NAIROBI });
  const own = await raiseSos(manager);
  const phone = await startHeadlessPhone(scenario, manager);
  await markLost(admin, manager);
  await scenario.expectAlertKindsAmong('sos');
  return { ...context, own, phone };
}

test("during its owner's emergency, a phone loses only other people's data", async () => {
  const { phone, manager, worker, own } = await startTrackedScenario();
  const listHeld = () => JSON.stringify(RECORD_TYPES.map((type) => phone.view.list(type)));

  await expect.poll(listHeld).not.toMatch(new RegExp(`${worker.name}|Guest house`));

  expect(phone.view.list('sos')).toMatchObject([{ id: own.sos.id }]);
  expect(phone.view.list('user')).toMatchObject([{ id: manager.id, phoneLostAt: null }]);
  expect(phone.session.state.getState()).toMatchObject({ connection: 'online', isExpired: false });
});

test("during its owner's emergency, a phone goes on sending positions", async () => {
  const { scenario, manager, responder, own } = await startTrackedScenario();
  await scenario.advance(1000);
  await manager.put('/me/location', { lat: 1, lng: 2, accuracyM: 5 });
  expect(await responder.get(own.emergencyPath)).toMatchObject({ position: { lat: 1, lng: 2 } });
});

test("during its owner's emergency, a phone can end no alarm and read no colleague's position", async () => {
  const { manager, own, emergencyPath } = await startTrackedScenario();
  const responses = await Promise.all([
    manager.request('PATCH', own.path, { action: 'resolve' }),
    manager.request('PATCH', emergencyPath, { action: 'acknowledge' }),
    manager.request('GET', emergencyPath),
    manager.request('GET', '/presence'),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
});

test("a tracked phone's socket gets no presence that its owner's new phone has asked for", async () => {
  const { scenario, org, manager, worker } = await startTrackedScenario();
  const replacement = await org.createActor(manager.user);
  const [lostSocket, newSocket] = await Promise.all([manager.openLive(), replacement.openLive()]);
  await replacement.get('/presence');
  await scenario.advance(PRESENCE_SIGNAL_INTERVAL_MS);

  await worker.put('/me/location', { lat: 1, lng: 2, accuracyM: 5 });
  await scenario.advance(PRESENCE_SIGNAL_INTERVAL_MS);

  await expect.poll(() => JSON.stringify(newSocket.signals)).toContain(worker.id);
  expect(lostSocket.signals).toEqual([]);
});

test("a tracked phone is wiped when its owner's emergency closes", async () => {
  const { scenario, responder, phone, own } = await startTrackedScenario();
  await waitUntilTracked(phone);
  await responder.patch(own.emergencyPath, { action: 'close', outcome: 'assisted' });
  await waitForWipe(phone);
  await scenario.expectAlertKindsAmong('all_clear', 'sos');
});

test('a marked phone is wiped although its owner has been deactivated since', async () => {
  const context = await startStandardScenario();
  const { worker, manager, admin } = context;
  const phone = await startOfflinePhone(context);
  await markLost(manager, worker);
  await admin.patch(`/users/${worker.id}`, { active: false });

  await phone.goOnline();

  await waitForWipe(phone);
});

test('a marked phone sends its SOS and positions although its owner has been deactivated since', async () => {
  const { scenario, worker, manager, responder, admin } = await startStandardScenario();
  await markLost(manager, worker);
  await admin.patch(`/users/${worker.id}`, { active: false });

  await worker.put(`/sos/${randomUUID()}`, NAIROBI);
  await scenario.advance(1000);
  await worker.put('/me/location', { lat: 1, lng: 2, accuracyM: 5 });

  await scenario.expectAlerts([responder, 'sos']);
  expect(await findOpenEmergency(responder)).toMatchObject({ position: { lat: 1, lng: 2 } });
});

test("during its owner's emergency, a phone loses its stored copies of the server's answers", async () => {
  const { scenario, worker, manager } = await startSosScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  const colleagues = { key: 'colleagues', defaultValue: [], isServerCopy: true };
  await phone.session.localValues.set(colleagues, [manager.name]);

  await markLost(manager, worker);

  await expect.poll(() => phone.session.localValues.get(colleagues)).toEqual([]);
  await phone.launch();
  expect(phone.session.localValues.get(colleagues)).toEqual([]);
});

test("a tracked phone loses other people's data although the password was changed before the mark", async () => {
  const { scenario, manager, worker, admin } = await startStandardScenario();
  await raiseSos(manager);
  const phone = await startOfflinePhone({ scenario, worker: manager });
  await admin.patch(`/users/${manager.id}`, { password: 'another long passphrase' });
  await markLost(admin, manager);

  await phone.goOnline();
  await waitUntilTracked(phone);

  await expect.poll(() => phone.view.get('user', worker.id)).toBeUndefined();
  await scenario.expectAlertKindsAmong('sos');
});

test('a queued SOS arrives although its owner was deactivated before the mark', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager, responder, admin } = context;
  const phone = await startOfflinePhone(context);
  await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, NAIROBI);
  await admin.patch(`/users/${worker.id}`, { active: false });
  await markLost(manager, worker);

  await phone.goOnline();
  await waitUntilTracked(phone);

  await scenario.expectAlerts([responder, 'sos']);
});

test("a tracked phone is wiped when its owner's emergency closes, although the mark has been cleared", async () => {
  const { scenario, responder, admin, manager, phone, own } = await startTrackedScenario();
  await clearMark(admin, manager);
  await waitUntilTracked(phone);
  await responder.patch(own.emergencyPath, { action: 'close', outcome: 'assisted' });
  await waitForWipe(phone);
  await scenario.expectAlertKindsAmong('all_clear', 'sos');
});

test("a tracked phone loses other people's data although the server was restored after the mark", async () => {
  const { scenario, manager, worker, admin } = await startStandardScenario();
  await raiseSos(manager);
  const phone = await startOfflinePhone({ scenario, worker: manager });
  await markLost(admin, manager);
  await runAdminCommand(['after-restore'], {
    DATABASE_URL: scenario.databaseUrl,
    DATA_DIR: scenario.dataDirectory,
  });

  await phone.goOnline();
  await waitUntilTracked(phone);

  await expect.poll(() => phone.view.get('user', worker.id)).toBeUndefined();
  await scenario.expectAlertKindsAmong('sos');
});
