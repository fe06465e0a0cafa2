import { caseCommands } from '@safety/core/cases/commands';
import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';
import {
  addEntry,
  getStatus,
  listUnreadReasons,
  nameHandlers,
  readOwnReport,
  REPORT_TEXT,
  startReportScenario,
} from './support';

const listTexts = ({ messages }) => messages.map(({ event }) => event.text);

test('the reporter follows the state from delivered to read to closed', async () => {
  const { scenario, worker, handler, path } = await startReportScenario();
  expect(await readOwnReport(worker)).toMatchObject({
    state: 'delivered',
    handlers: [{ name: handler.name }],
  });

  await handler.get(path);
  expect((await readOwnReport(worker)).state).toBe('read');

  await handler.patch(path, { action: 'close', cause: 'Substantiated', lessons: 'Training' });
  expect((await readOwnReport(worker)).state).toBe('closed');
  await scenario.expectAlerts([worker, 'case_reply']);
});

test("the reporter gets the handlers' messages and none of their notes", async () => {
  const { scenario, worker, handler, path } = await startReportScenario();

  await addEntry(handler, path, 'A second complaint about him');
  await addEntry(handler, path, 'When did it happen?', 'message');
  await addEntry(worker, path, 'On Friday', 'message');

  expect(listTexts(await readOwnReport(worker))).toEqual([REPORT_TEXT, 'When did it happen?', 'On Friday']);
  expect(JSON.stringify(await worker.get('/me/data'))).not.toContain('second complaint');
  await scenario.expectAlerts([worker, 'case_reply'], [handler, 'case_update']);
});

test('a backdated message cannot take the place of the report', async () => {
  const { scenario, worker, handler, path } = await startReportScenario();

  await handler.put(
    `${path}/entries/${randomUUID()}`,
    { type: 'message', text: 'Nothing happened' },
    formatQueuedHeader(MINUTE_MS),
  );

  expect(listTexts(await readOwnReport(worker))).toEqual([REPORT_TEXT, 'Nothing happened']);
  await scenario.expectAlerts([worker, 'case_reply']);
});

test('sending a report twice keeps the first', async () => {
  const { worker, manager, id } = await startReportScenario();
  const reportsBefore = await worker.get('/me/confidential-reports');

  await worker.put(`/incidents/${id}`, { confidential: true, notes: 'Again', handlerIds: [manager.id] });

  expect(await worker.get('/me/confidential-reports')).toEqual(reportsBefore);
});

test('a handler who is named later gets a report only when a present handler adds them', async () => {
  const context = await startReportScenario();
  const { scenario, admin, handler, path } = context;
  await nameHandlers(context, admin);
  expect(await getStatus(admin, 'GET', path)).toBe(404);

  await handler.put(`${path}/members/${admin.id}`, {});

  expect(await getStatus(admin, 'GET', path)).toBe(200);
  await scenario.expectAlerts([admin, 'confidential_report']);
});

test('a handler cannot add an excluded handler, the reporter or someone who is no handler', async () => {
  const context = await startReportScenario();
  const { worker, manager, responder, handler, path } = context;
  await nameHandlers(context, worker);

  for (const { id } of [manager, worker, responder])
    expect(await getStatus(handler, 'PUT', `${path}/members/${id}`, {})).toBe(409);
});

test('a queued report whose handler was replaced meanwhile is held, and goes to nobody', async () => {
  const context = await startStandardScenario();
  const { scenario, worker, manager, responder, admin } = context;
  await nameHandlers(context, responder);
  const phone = await startHeadlessPhone(scenario, worker);
  phone.cutNetwork();
  await phone.enqueue(
    caseCommands.sendReport,
    { id: randomUUID() },
    { confidential: true, notes: REPORT_TEXT, handlerIds: [responder.id] },
  );
  await admin.delete(`/report-handlers/${responder.id}`);
  await nameHandlers(context, manager);

  await phone.goOnline();
  await phone.waitUntilSynced();

  const report = await readOwnReport(worker);
  expect(report).toMatchObject({ state: 'held', handlers: [] });
  expect(listTexts(report)).toEqual([REPORT_TEXT]);
  await scenario.expectAlerts([worker, 'case_reply']);
});

test.each([
  ['is no longer named', ({ admin, handler }) => admin.delete(`/report-handlers/${handler.id}`)],
  ['is deactivated', ({ admin, handler }) => admin.patch(`/users/${handler.id}`, { active: false })],
  ['is erased', ({ admin, handler }) => admin.delete(`/users/${handler.id}/personal-data`)],
  ['hands it back', ({ handler, path }) => handler.patch(path, { action: 'hand_back' })],
])(
  'if the last handler %s, the reporter is told and addresses the report to another',
  async (_name, removeHandler) => {
    const context = await startReportScenario();
    const { scenario, worker, responder, id, path } = context;
    await nameHandlers(context, responder);

    await removeHandler(context);
    expect(await listUnreadReasons(worker)).toEqual(['held']);
    await worker.put(`/confidential-reports/${id}/handlers`, { handlerIds: [responder.id] });

    expect((await responder.get(path)).members).toEqual([{ userId: responder.id, name: responder.name }]);
    expect(await listUnreadReasons(worker)).toEqual([]);
    await scenario.expectAlerts([worker, 'case_reply'], [responder, 'confidential_report']);
  },
);

test('the last handler cannot simply leave', async () => {
  const { handler, path } = await startReportScenario();

  const { status, body } = await handler.request('DELETE', `${path}/members/${handler.id}`);

  expect([status, body.detail]).toEqual([409, expect.stringContaining('last handler')]);
});

test("a removed handler's queued message is kept in the log, and does not reach the reporter", async () => {
  const context = await startReportScenario();
  const { scenario, worker, responder, admin, handler, path } = context;
  await nameHandlers(context, responder);
  await handler.put(`${path}/members/${responder.id}`, {});
  await scenario.advance(10 * MINUTE_MS);
  await admin.delete(`/report-handlers/${handler.id}`);

  await handler.put(
    `${path}/entries/${randomUUID()}`,
    { type: 'message', text: 'Late' },
    formatQueuedHeader(MINUTE_MS),
  );

  expect((await responder.get(path)).entries.map(({ event }) => event)).toContainEqual({
    type: 'note',
    text: 'Late',
  });
  expect(listTexts(await readOwnReport(worker))).toEqual([REPORT_TEXT]);
  await scenario.expectAlerts([responder, 'confidential_report']);
});

test("erasing the reporter removes their name and leaves the report's text", async () => {
  const { worker, admin, handler, path } = await startReportScenario();

  await admin.delete(`/users/${worker.id}/personal-data`);

  const text = JSON.stringify(await handler.get(path));
  expect(text).not.toContain(worker.name);
  expect(text).toContain(REPORT_TEXT);
});

test('someone who has only a basic phone cannot be named a handler', async () => {
  const context = await startStandardScenario();
  const id = randomUUID();
  await context.admin.put(`/users/${id}`, {
    email: null,
    displayName: 'Gus Guard',
    role: 'worker',
    teamIds: [],
    phone: '+254700000031',
  });

  await expect(nameHandlers(context, { id })).rejects.toThrow('cannot sign in');
});

test('Readiness shows a gap until two handlers are named', async () => {
  const context = await startStandardScenario();
  const listGapKinds = async () =>
    (await context.admin.get('/readiness')).gaps
      .map(({ kind }) => kind)
      .filter((kind) => kind.includes('handler'));
  expect(await listGapKinds()).toEqual(['no_report_handler']);

  await nameHandlers(context, context.manager);
  expect(await listGapKinds()).toEqual(['single_report_handler']);

  await nameHandlers(context, context.responder);
  expect(await listGapKinds()).toEqual([]);
});

test("a report's default title is in the language of the handler who reads it", async () => {
  const { handler, path } = await startReportScenario();
  await handler.patch('/me', { language: 'fr' });

  expect((await handler.get(path)).title).toBe('Signalement confidentiel');
});
