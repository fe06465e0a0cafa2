import { createSosId, formatSosText } from '@safety/core/channels/sos-text';
import { getTranslator, LANGUAGES } from '@safety/core/i18n';
import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSmsScenario, WORKER_NUMBER } from './sms-scenario';

const POSITION = { lat: -1.2864, lng: 36.8172, stale: true };

async function startTextedMuster() {
  const context = await startSmsScenario();
  const { scenario, team, manager, worker } = context;
  const request = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire',
  });
  await scenario.expectAlerts([worker, 'request']);
  await scenario.advance(2 * MINUTE_MS);
  return { ...context, request, code: /OK (\d{6})/.exec(context.listSentTexts()[0].text)[1] };
}

test.each(LANGUAGES)('the prefilled text in %s and the queued write raise one SOS', async (language) => {
  const { scenario, worker, responder, receiveText } = await startSmsScenario();
  const id = createSosId(worker.id);
  await receiveText(
    WORKER_NUMBER,
    formatSosText({ id, userName: worker.name, ...POSITION }, getTranslator(language)),
  );
  expect((await responder.sync()).list('sos')).toMatchObject([{ id, ...POSITION }]);
  await worker.put(`/sos/${id}`, POSITION);
  await scenario.expectAlerts([responder, 'sos']);
});

test('the prefilled text works from a borrowed phone', async () => {
  const { scenario, worker, responder, receiveText } = await startSmsScenario();
  await receiveText(
    '+15550100',
    formatSosText({ id: createSosId(worker.id), userName: worker.name, ...POSITION }, getTranslator('en')),
  );
  await scenario.expectAlerts([responder, 'sos']);
});

test.each([
  [WORKER_NUMBER, 'sos'],
  ['0700 000001', 'Please Help!'],
  [254700000001, 'SOS'],
])('a text from %s saying "%s" raises one emergency, however often it arrives', async (from, text) => {
  const { scenario, responder, receiveText } = await startSmsScenario();
  await Promise.all([receiveText(from, text), receiveText(from, text)]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a form with capitalized field names is understood', async () => {
  const { scenario, responder, inboundPath } = await startSmsScenario();
  const form = Buffer.from(new URLSearchParams({ From: WORKER_NUMBER, Body: 'SOS' }).toString());
  await scenario.request('POST', inboundPath, form, { 'content-type': 'application/x-www-form-urlencoded' });
  await scenario.expectAlerts([responder, 'sos']);
});

test("a stranger's SOS raises nothing", async () => {
  const { scenario, receiveText } = await startSmsScenario();
  expect((await receiveText('+15550100', 'SOS')).status).toBe(200);
  await scenario.expectAlerts();
});

test('a replaced secret is refused', async () => {
  const { admin, receiveText } = await startSmsScenario();
  await admin.post('/channels/inbound-sms');
  expect((await receiveText(WORKER_NUMBER, 'SOS')).status).toBe(401);
});

test('"OK" answers a muster only with the texted code', async () => {
  const { manager, code, receiveText } = await startTextedMuster();
  await receiveText(WORKER_NUMBER, 'OK');
  await receiveText(WORKER_NUMBER, `OK ${code === '000000' ? '000001' : '000000'}`);
  expect((await manager.sync()).list('response')).toEqual([]);
  await receiveText(WORKER_NUMBER, `ok ${code}`);
  expect((await manager.sync()).list('response')).toMatchObject([{ answer: 'ok' }]);
});

test('a text never closes a call for help', async () => {
  const { scenario, worker, manager, responder, request, code, receiveText } = await startTextedMuster();
  await worker.put(`/requests/${request.id}/responses/${worker.id}`, { answer: 'help' });
  await receiveText(WORKER_NUMBER, `OK ${code}`);
  expect((await manager.sync()).list('emergency')).toMatchObject([{ state: 'open' }]);
  await scenario.expectAlerts([responder, 'help'], [manager, 'help']);
});
