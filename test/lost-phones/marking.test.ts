import { randomUUID } from 'node:crypto';
import { canTextSubject } from '@safety/core/texts/conversations';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { RESPONDER_NUMBER, WORKER_NUMBER } from '../channels/sms-scenario';
import {
  findOpenEmergency,
  raiseSos,
  registerPushToken,
  startSosScenario,
  startTimer,
} from '../emergencies/support';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { DRIVER_NUMBER, listRecords, startTextsScenario } from '../texts/support';
import { clearMark, markLost } from './support';

test('whoever holds the emergency can mark the phone, and is no longer offered its number', async () => {
  const { worker, responder } = await startSosScenario();
  await markLost(responder, worker);
  expect(await findOpenEmergency(responder)).toMatchObject({ isSubjectPhoneLost: true, subjectPhone: null });
});

test('a marked responder gets no push, text or email about a colleague', async () => {
  const { url, emails } = await startSmtpReceiver();
  const { scenario, worker, manager, responder, admin } = await startStandardScenario({
    environment: { SMTP_URL: url },
  });
  await registerPushToken(responder);
  await markLost(admin, responder);

  await raiseSos(worker);
  await scenario.settle();

  await scenario.expectAlerts([responder, 'sos'], [manager, 'sos']);
  expect(emails.flatMap(({ recipients }) => recipients)).toEqual([manager.email]);
  expect(scenario.pushes).toEqual([]);
});

test('texts stop with the mark and resume once it is cleared', async () => {
  const { scenario, worker, driver, manager, responder, admin, sendText, listTextsTo } =
    await startTextsScenario();
  await markLost(admin, responder);
  await raiseSos(worker);
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual([]);

  await clearMark(admin, responder);
  await sendText(driver.phone, 'SOS');

  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual([expect.stringContaining(driver.name)]);
  await scenario.expectAlertsAmong([responder, 'sos'], [manager, 'sos']);
});

test('cover and Readiness say that a marked responder cannot be reached', async () => {
  const { worker, responder, admin } = await startTextsScenario();
  await registerPushToken(responder);
  await markLost(admin, responder);

  expect((await worker.get('/me/cover')).sos[0]).toMatchObject({
    reachableCount: 0,
    people: [{ channels: [] }],
  });
  const { gaps } = await admin.get('/readiness');
  expect(gaps.filter(({ id }) => id === responder.id).map(({ kind }) => kind)).toEqual([
    'unreachable_person',
    'lost_phone',
  ]);
});

test('a replacement phone can sign in and be reached while the mark stands', async () => {
  const { org, worker, responder, admin } = await startTextsScenario();
  await markLost(admin, responder);
  await registerPushToken(await org.createActor(responder.user));
  expect((await worker.get('/me/cover')).sos[0].people).toMatchObject([{ channels: ['push'] }]);
});

test('a mark that was queued spares a phone that signed in meanwhile', async () => {
  const { scenario, org, worker, manager } = await startStandardScenario();
  await scenario.advance(10 * MINUTE_MS);
  const replacement = await org.createActor(worker.user);

  await manager.post(`/users/${worker.id}/lost-phone`, undefined, formatQueuedHeader(5 * MINUTE_MS));

  expect((await replacement.request('GET', '/sync')).status).toBe(200);
  expect((await worker.request('GET', '/sync')).body.code).toBe('phone_lost');
});

test('clearing the mark does not revive the lost session', async () => {
  const { worker, manager } = await startStandardScenario();
  await markLost(manager, worker);
  await clearMark(manager, worker);
  expect((await worker.request('GET', '/sync')).body.code).toBe('phone_lost');
});

test('a manager cannot clear the mark on their own phone', async () => {
  const { org, team, manager, admin } = await startStandardScenario();
  await admin.patch(`/users/${manager.id}`, { teamIds: [team.id] });
  await markLost(admin, manager);
  const signedInAgain = await org.createActor(manager.user);
  expect((await signedInAgain.request('DELETE', `/users/${manager.id}/lost-phone`)).status).toBe(403);
});

test('the mark voids a password link, and a new one is shown instead of emailed', async () => {
  const { url, emails } = await startSmtpReceiver();
  const { scenario, worker, admin } = await startStandardScenario({ environment: { SMTP_URL: url } });
  await admin.post(`/users/${worker.id}/password-link`);
  await scenario.settle();
  const [, token] = /set-password#([\w-]+)/.exec(emails[0].source.replaceAll('=\r\n', ''));

  await markLost(admin, worker);

  expect((await scenario.request('POST', '/auth/password-link', { token })).status).toBe(404);
  expect(await admin.post(`/users/${worker.id}/password-link`)).toMatchObject({
    url: expect.any(String),
    isEmailQueued: false,
  });
});

test('a texted SOS arrives marked, and gets no reply', async () => {
  const { scenario, worker, manager, responder, sendText, listTextsTo } = await startTextsScenario();
  await markLost(manager, worker);

  expect(await sendText(WORKER_NUMBER, 'SOS')).toBeUndefined();

  await scenario.expectAlerts([responder, 'sos']);
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual([
    expect.stringContaining('Sent from a phone marked as lost'),
  ]);
});

test('a texted OK checks nobody in, and goes to a person as unverified', async () => {
  const { scenario, worker, manager, responder, sendText } = await startTextsScenario();
  await startTimer(worker);
  await markLost(manager, worker);

  await sendText(WORKER_NUMBER, 'OK');

  await scenario.expectAlerts([responder, 'text']);
  expect(await listRecords(manager, 'safetyTimer')).toMatchObject([{ endedAt: null }]);
  expect(await listRecords(responder, 'text')).toMatchObject([{ verification: 'unverified' }]);
});

test("the alert for a marked phone's text does not offer its number", async () => {
  const { scenario, worker, manager, responder, sendText, listTextsTo } = await startTextsScenario();
  await markLost(manager, worker);

  await sendText(WORKER_NUMBER, 'OK');

  await scenario.expectAlerts([responder, 'text']);
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual(['Text from Wes Worker · Unverified\nOK']);
});

test("a thread's number stops being lost when the mark is cleared", async () => {
  const { scenario, worker, manager, responder, sendText } = await startTextsScenario();
  await markLost(manager, worker);
  await sendText(WORKER_NUMBER, 'OK');
  await scenario.expectAlerts([responder, 'text']);
  expect(await listRecords(responder, 'textThread')).toMatchObject([{ isNumberLost: true }]);

  await clearMark(manager, worker);

  expect(await listRecords(responder, 'textThread')).toMatchObject([{ isNumberLost: false }]);
});

test('staff cannot text a marked phone', async () => {
  const { scenario, worker, responder, sendText } = await startTextsScenario();
  await sendText(WORKER_NUMBER, 'SOS');
  const [{ emergencyId }] = await scenario.expectAlerts([responder, 'sos']);
  await markLost(responder, worker);

  const response = await responder.request('PUT', `/texts/${randomUUID()}`, {
    emergencyId,
    text: 'Stay there',
  });

  expect(response.body.detail).toContain('marked as lost');
});

test('an emergency offers no answer to the texts of a marked phone', async () => {
  const { scenario, worker, responder, sendText } = await startTextsScenario();
  await sendText(WORKER_NUMBER, 'SOS');
  await scenario.expectAlerts([responder, 'sos']);

  await markLost(responder, worker);

  expect(canTextSubject(await findOpenEmergency(responder), await listRecords(responder, 'text'))).toBe(
    false,
  );
});

/** The driver's phone, whose number the responder has too, has just been marked as lost. */
async function startSharedNumberScenario() {
  const context = await startTextsScenario();
  const { admin, manager, driver } = context;
  await admin.patch(`/users/${driver.id}`, { phone: RESPONDER_NUMBER });
  await markLost(manager, driver);
  return context;
}

const listResponderChannels = async (worker) => (await worker.get('/me/cover')).sos[0].people[0].channels;

test('a colleague who shares the lost number is not texted on it', async () => {
  const { scenario, worker, listTextsTo } = await startSharedNumberScenario();
  await raiseSos(worker);
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual([]);
  await scenario.expectAlertKindsAmong('sos');
});

test('cover and Readiness say that a colleague who shares the lost number gets no texts', async () => {
  const { worker, responder, admin } = await startSharedNumberScenario();
  expect(await listResponderChannels(worker)).not.toContain('sms');
  expect((await admin.get('/readiness')).gaps).toContainEqual(
    expect.objectContaining({ kind: 'lost_number', id: responder.id }),
  );
});

test.each([
  ['the mark is cleared', ({ manager, driver }) => clearMark(manager, driver)],
  [
    'they get another number',
    ({ admin, responder }) => admin.patch(`/users/${responder.id}`, { phone: DRIVER_NUMBER }),
  ],
])('a colleague who shared the lost number can be texted once %s', async (_name, change) => {
  const context = await startSharedNumberScenario();
  await change(context);
  expect(await listResponderChannels(context.worker)).toContain('sms');
});

test('a shared number stays blocked when the marked person gets another', async () => {
  const { worker, manager, driver, admin } = await startSharedNumberScenario();
  await admin.patch(`/users/${driver.id}`, { phone: DRIVER_NUMBER });
  await clearMark(manager, driver);
  expect(await listResponderChannels(worker)).not.toContain('sms');
});

test('a reply that waits for the gateway is dropped once the phone is marked', async () => {
  const { scenario, gateway, manager, driver, sendText, listTextsTo } = await startTextsScenario();
  gateway.respond = (response) => response.writeHead(503).end();
  await sendText(DRIVER_NUMBER, 'SOS');
  const attemptCount = (await listTextsTo(DRIVER_NUMBER)).length;

  await markLost(manager, driver);
  await scenario.advance(2 * MINUTE_MS);

  expect(await listTextsTo(DRIVER_NUMBER)).toHaveLength(attemptCount);
  await scenario.expectAlertKindsAmong('sos');
});
