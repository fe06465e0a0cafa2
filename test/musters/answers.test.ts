import { MINUTE_MS } from '@safety/core/time';
import { MAX_HISTORY_LENGTH } from '@safety/server/musters/answers';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { readBoard, startMusterScenario } from './muster-scenario';

const PINS = { safePin: '1234', duressPin: '9876' };

/** Wes answered "Need help" a minute ago. */
async function startHelpScenario(requestFields = {}) {
  const context = await startMusterScenario(requestFields);
  const { scenario, worker, manager, responder, sendAnswer } = context;
  const helpResponse = await sendAnswer(worker, 'help');
  const helpAlerts = await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
  await scenario.advance(MINUTE_MS);
  const expectAllClear = () => scenario.expectAlerts([manager, 'all_clear'], [responder, 'all_clear']);
  return { ...context, helpResponse, helpAlerts, expectAllClear };
}

test('"Need help" is listed under Needs help, and its alerts refer to the request', async () => {
  const { request, helpAlerts, readGroupNames } = await startHelpScenario();
  expect((await readGroupNames()).needsHelp).toEqual(['Wes Worker']);
  expect(helpAlerts.map(({ refId }) => refId)).toEqual([request.id, request.id]);
});

test("an acknowledgement shows on the caller's response", async () => {
  const { worker, responder, helpResponse } = await startHelpScenario();
  await responder.patch(`/emergencies/${helpResponse.progress.emergencyId}`, { action: 'acknowledge' });
  expect((await worker.sync()).get('response', helpResponse.id)).toMatchObject({
    progress: { acknowledgedByName: 'Ray Responder' },
  });
});

test('"I\'m OK" after "Need help" sends the all-clear and keeps both answers', async () => {
  const { worker, sendAnswer, expectAllClear } = await startHelpScenario();
  expect(await sendAnswer(worker, 'ok')).toMatchObject({
    answer: 'ok',
    progress: { isOpen: false },
    history: [{ answer: 'help' }, { answer: 'ok' }],
  });
  await expectAllClear();
});

test('someone with PINs cannot end their call for help without one', async () => {
  const { worker, getResponsePath } = await startHelpScenario();
  await worker.put('/me/pins', { newPins: PINS });
  expect((await worker.request('PUT', getResponsePath(worker), { answer: 'ok' })).status).toBe(400);
});

test('the duress PIN appears to end a call for help, and raises duress instead of the all-clear', async () => {
  const { scenario, worker, manager, responder, getResponsePath } = await startHelpScenario();
  await worker.put('/me/pins', { newPins: PINS });
  const response = await worker.put(`${getResponsePath(worker)}/with-pin`, {
    answer: 'ok',
    pin: PINS.duressPin,
  });
  expect(response).toMatchObject({ answer: 'ok', progress: { isOpen: false } });
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
});

test('a repeated "Need help" opens no second emergency', async () => {
  const { worker, helpResponse, sendAnswer } = await startHelpScenario();
  expect((await sendAnswer(worker, 'help')).progress).toEqual(helpResponse.progress);
});

test('a drill is flagged on the request alert and on a call for help', async () => {
  const { alerts, helpAlerts } = await startHelpScenario({ drill: true });
  expect([...alerts, ...helpAlerts].map(({ details }) => details.drill)).toEqual([true, true, true, true]);
});

test('an older "I\'m OK" that arrives after "Need help" does not count', async () => {
  const { worker, sendAnswer } = await startHelpScenario();
  expect(await sendAnswer(worker, 'ok', formatQueuedHeader(2 * MINUTE_MS))).toMatchObject({
    answer: 'help',
    progress: { isOpen: true },
  });
});

test('an older "Need help" that arrives after the person\'s own "I\'m OK" alerts nobody', async () => {
  const { scenario, worker, sendAnswer } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  expect((await sendAnswer(worker, 'help', formatQueuedHeader(MINUTE_MS))).answer).toBe('ok');
  await scenario.expectAlerts();
});

test('a mark records the manager who made it', async () => {
  const { manager, worker, getResponsePath } = await startMusterScenario();
  const response = await manager.put(getResponsePath(worker), { answer: 'ok' });
  expect(response).toMatchObject({ userId: worker.id, answer: 'ok', markedBy: manager.id });
});

test('a worker cannot answer for a colleague', async () => {
  const { worker, colleague, getResponsePath } = await startMusterScenario();
  expect((await worker.request('PUT', getResponsePath(colleague), { answer: 'ok' })).status).toBe(403);
});

test('marking someone safe over their "Need help" is refused without a reason', async () => {
  const { manager, worker, getResponsePath, readGroupNames } = await startHelpScenario();
  expect((await manager.request('PUT', getResponsePath(worker), { answer: 'ok' })).status).toBe(409);
  expect((await readGroupNames()).needsHelp).toEqual(['Wes Worker']);
});

test('marking someone safe with a reason ends their call for help', async () => {
  const { scenario, manager, responder, worker, getResponsePath } = await startHelpScenario();
  const mark = { answer: 'ok', reason: 'I am standing next to him' };
  expect(await manager.put(getResponsePath(worker), mark)).toMatchObject(mark);
  await scenario.expectAlerts([responder, 'all_clear']);
});

test('an older "Need help" that arrives after a mark still counts and alerts', async () => {
  const { scenario, manager, responder, worker, getResponsePath, sendAnswer } = await startMusterScenario();
  await manager.put(getResponsePath(worker), { answer: 'ok' });
  expect((await sendAnswer(worker, 'help', formatQueuedHeader(MINUTE_MS))).answer).toBe('help');
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
});

test('a reason does not cover a newer call for help that the manager had not seen', async () => {
  const { manager, worker, helpResponse, getResponsePath, sendAnswer } = await startHelpScenario();
  await sendAnswer(worker, 'help');
  const mark = { answer: 'ok', reason: 'He pressed it by mistake', seenHelpAt: helpResponse.at };
  expect((await manager.request('PUT', getResponsePath(worker), mark)).status).toBe(409);
});

test('an unlisted assembly point is refused with "I\'m OK"', async () => {
  const { worker, getResponsePath } = await startMusterScenario();
  const { status } = await worker.request('PUT', getResponsePath(worker), {
    answer: 'ok',
    assemblyPointId: randomUUID(),
  });
  expect(status).toBe(400);
});

test('an answer after closing leaves the board frozen and is listed as late', async () => {
  const { manager, worker, path, request, sendAnswer } = await startMusterScenario();
  await manager.patch(path, { action: 'close' });
  await sendAnswer(worker, 'ok', formatQueuedHeader(MINUTE_MS));
  expect(await readBoard(manager, request.id)).toMatchObject({
    accountedCount: 0,
    lateEntries: [{ member: { name: 'Wes Worker' } }],
  });
});

test('a late "Need help" still alerts, and the frozen board keeps the earlier answer', async () => {
  const { scenario, manager, responder, worker, path, sendAnswer, readGroupNames } =
    await startMusterScenario();
  await sendAnswer(worker, 'ok');
  await manager.patch(path, { action: 'close' });
  await sendAnswer(worker, 'help');
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
  expect((await readGroupNames()).safe).toEqual(['Wes Worker']);
});

test('closing a muster leaves a call for help escalating', async () => {
  const { scenario, manager, admin, path } = await startHelpScenario();
  await manager.patch(path, { action: 'close' });
  await scenario.advance(4 * MINUTE_MS);
  await scenario.expectAlerts([admin, 'help']);
});

test('a full history refuses another "I\'m OK" but never a call for help', async () => {
  const { scenario, manager, responder, worker, request, sendAnswer } = await startMusterScenario();
  const writes = Array.from({ length: MAX_HISTORY_LENGTH + 1 }, () => ({
    command: 'responses.answer',
    params: { id: request.id, userId: worker.id },
    body: { answer: 'ok' },
    idempotencyKey: randomUUID(),
    queuedForMs: 0,
  }));
  const { results } = await worker.post('/writes', { writes });
  expect(results.at(-1).problem.code).toBe('conflict');
  await sendAnswer(worker, 'help');
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
});
