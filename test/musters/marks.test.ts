import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { DURESS_PIN, SAFE_PIN, setPins, WRONG_PIN } from '../emergencies/support';
import { readCsvExport } from '../exports/read-export';
import { listOpenRequestIds, readBoard, startMusterScenario } from './muster-scenario';

/** The manager has marked the worker safe. */
async function startMarkScenario(requestFields) {
  const context = await startMusterScenario(requestFields);
  const responsePath = context.getResponsePath(context.worker);
  await context.manager.put(responsePath, { answer: 'ok' });
  return { ...context, markPath: `${responsePath}/mark` };
}

/** The worker has called for help. */
async function startHelpScenario() {
  const context = await startMusterScenario();
  const { scenario, manager, responder, worker, sendAnswer, getResponsePath } = context;
  await sendAnswer(worker, 'help');
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
  const markSafe = (pin) =>
    manager.request('PUT', `${getResponsePath(worker)}/with-pin`, { answer: 'ok', reason: 'Seen', pin });
  return { ...context, markSafe, markPath: `${getResponsePath(worker)}/mark` };
}

test('a person whom a manager marked safe is still asked', async () => {
  const { worker, request } = await startMarkScenario({ kind: 'checkin' });
  expect(await listOpenRequestIds(worker)).toEqual([request.id]);
});

test('undoing a mark, even twice, returns the person to "No response" and asks them once more', async () => {
  const { scenario, manager, worker, markPath, readGroupNames } = await startMarkScenario();
  await scenario.advance(MINUTE_MS);
  await worker.patch('/me', { pushId: 'token' });
  await manager.delete(markPath);
  await manager.delete(markPath);
  await scenario.settle();
  expect((await readGroupNames()).noResponse).toEqual(['Ana Colleague', 'Wes Worker']);
  expect(scenario.pushes).toMatchObject([{ pushId: 'token', kind: 'request' }]);
});

test("undoing a mark keeps the person's own answer", async () => {
  const { manager, worker, markPath, sendAnswer, readGroupNames } = await startMarkScenario();
  await sendAnswer(worker, 'ok');
  await manager.delete(markPath);
  expect((await readGroupNames()).safe).toEqual(['Wes Worker']);
});

test('a mark on a frozen board cannot be undone', async () => {
  const { manager, path, markPath } = await startMarkScenario();
  await manager.patch(path, { action: 'close' });
  expect((await manager.request('DELETE', markPath)).status).toBe(409);
});

test('undoing a mark reopens the call for help that it ended, and keeps its reason', async () => {
  const { scenario, manager, responder, markSafe, markPath } = await startHelpScenario();
  await markSafe();
  await scenario.expectAlerts([responder, 'all_clear']);
  expect(await manager.delete(markPath)).toMatchObject({
    progress: { isOpen: true },
    history: [{ answer: 'help' }, { reason: 'Seen', undoneAt: expect.any(String) }],
  });
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
});

test('a manager who has PINs needs the right one to mark someone safe over a call for help', async () => {
  const { scenario, manager, responder, markSafe } = await startHelpScenario();
  await setPins(manager);
  for (const pin of [undefined, WRONG_PIN]) expect((await markSafe(pin)).status).toBe(400);
  await markSafe(SAFE_PIN);
  await scenario.expectAlerts([responder, 'all_clear']);
});

test('a mark with the duress PIN seems to work, but the call for help stays open', async () => {
  const { scenario, manager, responder, worker, markSafe } = await startHelpScenario();
  await setPins(manager);
  expect((await markSafe(DURESS_PIN)).body).toMatchObject({ answer: 'ok', progress: { isOpen: false } });
  expect((await worker.sync()).list('response')).toMatchObject([{ progress: { isOpen: true } }]);
  await scenario.expectAlerts([responder, 'duress']);
});

test('a mark made under duress seems to be undone', async () => {
  const { scenario, manager, responder, markSafe, markPath } = await startHelpScenario();
  await setPins(manager);
  await markSafe(DURESS_PIN);
  expect(await manager.delete(markPath)).toMatchObject({ answer: 'help' });
  await scenario.expectAlerts([responder, 'duress']);
});

test('a mark without an assembly point keeps the one at which the worker checked in', async () => {
  const { manager, worker, point, request, getResponsePath } = await startMusterScenario();
  await worker.put(getResponsePath(worker), { answer: 'ok', assemblyPointId: point.id });
  await manager.put(getResponsePath(worker), { answer: 'ok', assemblyPointId: null });
  expect((await readBoard(manager, request.id)).pointCounts).toMatchObject([{ memberCount: 1 }]);
});

test("the export shows a late mark as the manager's", async () => {
  const { manager, worker, path, getResponsePath } = await startMusterScenario();
  await manager.patch(path, { action: 'close' });
  await manager.put(getResponsePath(worker), { answer: 'ok' });
  const rows = await readCsvExport(manager, 'musters');
  expect(rows.map((row) => row['Late answer'])).toEqual(['', 'Marked safe by Mia Manager']);
});
