import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { MAX_ANNOUNCED_COUNT } from '@safety/server/voice/conversation';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, raiseSos, setPins } from '../emergencies/support';
import { RESPONDER_NUMBER, startVoiceScenario } from './support';

const MANAGER_NUMBER = '+254700000008';

/** The worker's SOS has gone unacknowledged for a minute, so the responder's phone rings. */
async function startRingingScenario(prepare = async () => {}) {
  const context = await startVoiceScenario();
  await prepare(context);
  const { emergencyPath } = await raiseSos(context.worker);
  await context.scenario.expectAlerts([context.responder, 'sos']);
  await context.scenario.advance(MINUTE_MS);
  return { ...context, emergencyPath, call: context.calls[0] };
}

async function listCallResults(actor, emergencyPath) {
  const { timeline } = await actor.get(emergencyPath);
  return timeline
    .filter(({ delivery }) => delivery?.channel === 'voice')
    .map(({ delivery }) => delivery.result);
}

test('a responder is called after one minute without an acknowledgement, and not before', async () => {
  const { scenario, worker, responder, calls } = await startVoiceScenario();
  await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);

  await scenario.advance(MINUTE_MS - SECOND_MS);
  expect(calls).toEqual([]);
  await scenario.advance(SECOND_MS);

  expect(calls.map(({ to }) => to)).toEqual([RESPONDER_NUMBER]);
});

test('nobody is called about an emergency that is acknowledged in time', async () => {
  const { scenario, worker, responder, calls } = await startVoiceScenario();
  const { emergencyPath } = await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);

  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.advance(MINUTE_MS);

  expect(calls).toEqual([]);
});

test('pressing 1 acknowledges the emergency', async () => {
  const { responder, emergencyPath, call } = await startRingingScenario();
  await call.answer();

  expect(await call.press('1')).toContain('Acknowledged by Ray Responder');
  await call.end();

  expect((await responder.get(emergencyPath)).acknowledgement.userId).toBe(responder.id);
  expect(await listCallResults(responder, emergencyPath)).toEqual(['sent']);
});

test('voicemail hears who and what, and acknowledges nothing', async () => {
  const { responder, emergencyPath, call } = await startRingingScenario();

  expect(await call.answer()).toEqual([
    'This is Workforce Safety.',
    'SOS from Wes Worker',
    'Press 1 to acknowledge.',
  ]);
  await call.end('completed');
  await call.end('completed');

  expect((await responder.get(emergencyPath)).state).toBe('open');
  expect((await listCallResults(responder, emergencyPath)).sort()).toEqual(['sent', 'unanswered']);
});

test('another key repeats the announcement', async () => {
  const { responder, emergencyPath, call } = await startRingingScenario();
  const announcement = await call.answer();

  expect(await call.press('2')).toEqual(announcement);

  expect((await responder.get(emergencyPath)).state).toBe('open');
});

test("a call is in the recipient's language", async () => {
  const { call } = await startRingingScenario(({ responder }) => responder.patch('/me', { language: 'fr' }));

  expect(await call.answer()).toContain('Appuyez sur 1 pour prendre en charge.');
  expect(call.twiml).toContain('language="fr-FR"');
});

test('one person is called three times about an emergency, five minutes apart', async () => {
  const { scenario, calls, manager, admin } = await startRingingScenario();
  const callCounts = [];

  for (const minutes of [4, 1, 4, 1, 5, 5]) {
    await scenario.advance(minutes * MINUTE_MS);
    callCounts.push(calls.length);
  }

  expect(callCounts).toEqual([1, 2, 2, 3, 3, 3]);
  await scenario.expectAlerts([manager, 'sos'], [admin, 'sos']);
});

test('a second emergency is called about five minutes after the last call', async () => {
  const { scenario, org, responder, emergencyPath, calls } = await startRingingScenario();
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await raiseSos(await org.addUser('Ana Colleague', 'worker'));

  await scenario.advance(4 * MINUTE_MS);
  expect(calls).toHaveLength(1);
  await scenario.advance(MINUTE_MS);

  expect(await calls[1].answer()).toContain('SOS from Ana Colleague');
  await scenario.expectAlertKindsAmong('sos');
});

test('one call covers every waiting emergency, and the key acknowledges those that were read out', async () => {
  const { scenario, org, responder, calls } = await startVoiceScenario();
  for (const index of range(MAX_ANNOUNCED_COUNT + 2))
    await raiseSos(await org.addUser(`Worker ${index}`, 'worker'));
  await scenario.advance(MINUTE_MS);

  expect(calls).toHaveLength(1);
  expect(await calls[0].answer()).toContain('2 more emergencies are waiting in the app.');
  await calls[0].press('1');

  const emergencies = (await responder.sync()).list('emergency');
  expect(emergencies.filter(({ state }) => state === 'acknowledged')).toHaveLength(MAX_ANNOUNCED_COUNT);
  await scenario.expectAlertKindsAmong('sos');
});

test('the key does not acknowledge a cause that opened after the announcement', async () => {
  const { scenario, worker, manager, responder, emergencyPath, call } = await startRingingScenario(
    ({ worker }) => setPins(worker),
  );
  await call.answer();
  await enterPin(worker, DURESS_PIN);

  expect(await call.press('1')).toContain('Duress: do not call Wes Worker');

  expect((await responder.get(emergencyPath)).state).toBe('open');
  await scenario.expectAlerts([responder, 'duress'], [manager, 'duress']);
});

test('a repeated key request does not acknowledge an emergency that has been escalated since', async () => {
  const { scenario, manager, responder, emergencyPath, call } = await startRingingScenario();
  await call.answer();
  const duplicate = new call.constructor(call.fields);
  await duplicate.answer();
  await call.press('1');
  await responder.patch(emergencyPath, { action: 'escalate' });

  await duplicate.press('1');

  expect((await responder.get(emergencyPath)).state).toBe('open');
  await scenario.expectAlerts([manager, 'sos']);
});

test('the recipients are called again once an acknowledgement has ended', async () => {
  const { scenario, worker, manager, responder, calls } = await startVoiceScenario();
  const { emergencyPath } = await raiseSos(worker);
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.advance(MINUTE_MS);

  await responder.patch(emergencyPath, { action: 'escalate' });
  await scenario.advance(MINUTE_MS);

  expect(calls.map(({ to }) => to)).toEqual([RESPONDER_NUMBER]);
  await scenario.expectAlerts([responder, 'sos'], [manager, 'sos']);
});

test('the person asked to take over is called, and the key accepts', async () => {
  const { scenario, admin, worker, manager, responder, calls } = await startVoiceScenario();
  await admin.patch(`/users/${manager.id}`, { phone: MANAGER_NUMBER });
  const { emergencyPath } = await raiseSos(worker);
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await responder.patch(emergencyPath, { action: 'hand_over', userId: manager.id });
  await scenario.advance(MINUTE_MS);

  expect(calls.map(({ to }) => to)).toEqual([MANAGER_NUMBER]);
  expect(await calls[0].answer()).toContain('Can you take over the emergency of Wes Worker?');
  expect(await calls[0].press('1')).toContain('Acknowledged by Mia Manager');
  await scenario.expectAlerts([responder, 'sos'], [manager, 'handover'], [responder, 'handover_answered']);
});

test('a holder who sleeps through their review is called, and the key keeps the emergency with them', async () => {
  const { scenario, worker, responder, calls } = await startVoiceScenario();
  const { emergencyPath } = await raiseSos(worker);
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await responder.patch(emergencyPath, { action: 'hold', minutes: 240 });
  await scenario.advance(240 * MINUTE_MS);
  expect(calls).toEqual([]);

  await scenario.advance(MINUTE_MS);
  expect(await calls[0].answer()).toContain('Are you still helping Wes Worker?');
  await calls[0].press('1');
  await scenario.advance(10 * MINUTE_MS);

  expect(calls).toHaveLength(1);
  await scenario.expectAlerts([responder, 'sos'], [responder, 'emergency_reminder']);
});

test.each([
  ['is under duress', ({ responder }) => setPins(responder).then(() => enterPin(responder, DURESS_PIN))],
  [
    'has lost their phone',
    ({ scenario, responder }) =>
      scenario.querySql('UPDATE users SET phone_lost_at = now() WHERE id = $1', [responder.id]),
  ],
])('a recipient who %s hears nothing, and is not called again', async (_name, changeRecipient) => {
  const context = await startRingingScenario();
  await changeRecipient(context);

  expect((await context.call.answer()).join()).not.toContain('Wes Worker');
  await context.scenario.advance(5 * MINUTE_MS);

  expect(context.calls).toHaveLength(1);
  await context.scenario.expectAlertKindsAmong('sos', 'duress');
});

test('a callback without a valid signature is refused', async () => {
  const { responder, emergencyPath, call } = await startRingingScenario();
  await call.answer();
  const postKey = (url, headers) =>
    fetch(url, { method: 'POST', headers, body: new URLSearchParams({ Digits: '1' }) });
  const url = call.fields.get('Url');

  expect((await postKey(url, {})).status).toBe(403);
  expect((await postKey(url, { 'x-twilio-signature': 'AAAA' })).status).toBe(403);
  expect((await postKey(new URL(randomUUID(), url), {})).status).toBe(404);

  expect((await responder.get(emergencyPath)).state).toBe('open');
});
