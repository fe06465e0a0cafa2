import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { RESPONDER_NUMBER, WORKER_NUMBER } from '../channels/sms-scenario';
import { raiseSos } from '../emergencies/support';
import { DRIVER_NUMBER, startTextedMuster, startTextsScenario, STRANGER_NUMBER } from './support';

test('words that are no command alert a person, and the sender is told so', async () => {
  const { scenario, responder, sendText, listTextsTo } = await startTextsScenario();
  expect(await sendText(DRIVER_NUMBER, 'We are being shot at')).toContain(
    'someone is being alerted to read it',
  );
  expect(await listTextsTo(RESPONDER_NUMBER)).toEqual(['Text from Dee Driver\nWe are being shot at']);
  await scenario.expectAlerts([responder, 'text']);
});

test('a text goes first to the sender of the open request, and widens until it is read', async () => {
  const context = await startTextsScenario();
  const { scenario, manager, responder, sendText } = context;
  const { code } = await startTextedMuster(context);
  await sendText(WORKER_NUMBER, `pas ok ${code} je suis blessé`);
  await scenario.expectAlerts([manager, 'text']);
  await scenario.advance(2 * MINUTE_MS);
  const [alert] = await scenario.expectAlerts([responder, 'text']);
  await responder.patch(`/alerts/${alert.id}`, { action: 'acknowledge' });
  await scenario.advance(10 * MINUTE_MS);
  await scenario.expectAlerts();
});

test('reading a thread does not cover a text that arrived meanwhile', async () => {
  const { scenario, responder, sendText } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'Roadblock');
  const [{ refId }] = await scenario.expectAlerts([responder, 'text']);
  await scenario.advance(SECOND_MS);
  await sendText(DRIVER_NUMBER, 'They have guns');
  expect(await responder.patch(`/text-threads/${refId}`, { action: 'read', textCount: 1 })).toMatchObject({
    readAt: null,
  });
});

test("an alerted responder's text is a note on that emergency", async () => {
  const { scenario, worker, responder, sendText } = await startTextsScenario();
  const { emergencyPath } = await raiseSos(worker);
  await sendText(RESPONDER_NUMBER, 'On my way to help');
  expect((await responder.get(emergencyPath)).timeline).toContainEqual(
    expect.objectContaining({ event: 'note', note: 'On my way to help' }),
  );
  await scenario.expectAlerts([responder, 'sos']);
});

test("a stranger's text goes to the inbox once, with no alert and no reply", async () => {
  const { scenario, admin, inboundPath, listTextsTo } = await startTextsScenario();
  const body = { From: STRANGER_NUMBER, Body: 'Cheap loans', MessageSid: 'SM1' };
  await scenario.request('POST', inboundPath, body);
  await scenario.request('POST', inboundPath, body);
  expect((await admin.get('/texts')).items).toMatchObject([
    { from: STRANGER_NUMBER, text: 'Cheap loans', userId: null },
  ]);
  expect(await listTextsTo(STRANGER_NUMBER)).toEqual([]);
});

test('a bare OK reaches the responder who asked a question', async () => {
  const { scenario, responder, sendText, listTextsTo } = await startTextsScenario();
  await sendText(DRIVER_NUMBER, 'Roadblock');
  const [{ refId: threadId }] = await scenario.expectAlerts([responder, 'text']);
  await responder.put(`/texts/${randomUUID()}`, { threadId, text: 'Can you turn back?' });
  expect(await listTextsTo(DRIVER_NUMBER)).toContain('Can you turn back?');
  await sendText(DRIVER_NUMBER, 'OK');
  await scenario.expectAlerts([responder, 'text']);
});

test('a replaced secret is refused', async () => {
  const { admin, receiveText } = await startTextsScenario();
  await admin.post('/channels/inbound-sms');
  expect((await receiveText(WORKER_NUMBER, 'SOS')).status).toBe(401);
});

async function startScenarioWithReadText() {
  const context = await startTextsScenario();
  const { scenario, responder, sendText } = context;
  await sendText(DRIVER_NUMBER, 'At the blue gate');
  const [{ id }] = await scenario.expectAlerts([responder, 'text']);
  await responder.patch(`/alerts/${id}`, { action: 'acknowledge' });
  const listStoredRows = () =>
    scenario.querySql('SELECT id FROM texts UNION SELECT id FROM text_threads UNION SELECT id FROM alerts');
  return { ...context, listStoredRows };
}

test('erasure deletes a person’s texts, and the alerts that quote them', async () => {
  const { admin, driver, listStoredRows } = await startScenarioWithReadText();
  await admin.delete(`/users/${driver.id}/personal-data`);
  expect(await listStoredRows()).toEqual([]);
});

test('texts are deleted after the retention period', async () => {
  const { scenario, listStoredRows } = await startScenarioWithReadText();
  await scenario.advance(29 * DAY_MS);
  expect(await listStoredRows()).toHaveLength(3);
  await scenario.advance(DAY_MS);
  expect(await listStoredRows()).toEqual([]);
});
