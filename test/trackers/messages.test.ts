import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { DURESS_PIN, findOpenEmergency, setPins, startTimer } from '../emergencies/support';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { START_TIME } from '../support/scenario';
import { listRecords } from '../texts/support';
import { PERSONAL_IMEI, SHARED_IMEI, startTrackersScenario } from './support';

test.each([
  ['a personal tracker', PERSONAL_IMEI],
  ['shared equipment', SHARED_IMEI],
])('a message from %s alerts a person, once', async (_name, imei) => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();

  await sendEvent(imei, 'text', { freeText: 'Bridge is out' });
  await sendEvent(imei, 'text', { freeText: 'Bridge is out' });

  await scenario.expectAlerts([responder, 'text']);
  expect(await listRecords(responder, 'text')).toMatchObject([{ text: 'Bridge is out' }]);
});

test("a call for help from shared equipment raises an SOS, with the message's words", async () => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();

  await sendEvent(SHARED_IMEI, 'text', { freeText: 'Help, we have rolled' });

  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  expect(await listRecords(responder, 'text')).toMatchObject([{ emergencyId, text: 'Help, we have rolled' }]);
});

test('OK from a personal tracker checks in, and no reply is texted to the device', async () => {
  const { scenario, admin, worker, sendEvent } = await startTrackersScenario({ environment: ALLOW_LOOPBACK });
  const gateway = await startHttpReceiver();
  await admin.put('/channels/sms', { method: 'GET', url: `${gateway.url}/?to={to}&text={text}` });
  const { timer } = await startTimer(worker, { minutes: 30, repeats: true });
  await scenario.advance(10 * MINUTE_MS);

  await sendEvent(PERSONAL_IMEI, 'text', { freeText: 'OK' });
  await scenario.settle();

  const [{ dueAt }] = await listRecords(worker, 'safetyTimer');
  expect(Date.parse(dueAt) - Date.parse(timer.dueAt)).toBe(10 * MINUTE_MS);
  expect(gateway.requests).toEqual([]);
});

test('a delayed OK checks nobody in, and a person reads it with its age', async () => {
  const { scenario, worker, responder, sendEvent } = await startTrackersScenario();
  const { timer } = await startTimer(worker, { minutes: 30, repeats: true });
  await scenario.advance(MINUTE_MS);

  await sendEvent(PERSONAL_IMEI, 'text', { freeText: 'OK', timeStamp: START_TIME - 2 * HOUR_MS });

  expect(await listRecords(worker, 'safetyTimer')).toMatchObject([{ dueAt: timer.dueAt }]);
  expect((await listRecords(responder, 'text'))[0].text).toMatch(/^OK \(2\sh.* ago\)$/);
  await scenario.expectAlerts([responder, 'text']);
});

test('a refused command reaches a person, because the device gets no reply', async () => {
  const { scenario, responder, sendEvent } = await startTrackersScenario();

  await sendEvent(PERSONAL_IMEI, 'text', { freeText: 'START 1.5 h patrol' });

  await scenario.expectAlerts([responder, 'text']);
});

test('the duress PIN in a message raises duress, and is not stored', async () => {
  const { scenario, worker, manager, responder, sendEvent } = await startTrackersScenario();
  await setPins(worker);

  await sendEvent(PERSONAL_IMEI, 'text', { freeText: `All fine ${DURESS_PIN}` });

  expect((await findOpenEmergency(responder)).kind).toBe('duress');
  expect(await listRecords(responder, 'text')).toMatchObject([{ text: 'All fine ****' }]);
  await scenario.expectAlerts([responder, 'duress'], [manager, 'duress']);
});
