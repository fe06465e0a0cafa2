import { WEBHOOK_EVENTS } from '@safety/core/channels/records';
import { DAY_MS } from '@safety/core/time';
import { omit, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { getMembers, mapCallers } from '../access/callers';
import { startPopulatedScenario } from '../access/fixture';
import { buildRequest, formatRowName, ROUTE_TABLE, sendRequest } from '../access/route-table';
import { registerPushToken } from '../emergencies/support';
import { addVerifiedIncident, createJpeg } from '../incidents/fixtures';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { addEntry, nameHandlers, REPORT_TEXT, sendConfidentialReport } from './support';

const PRIVATE_TEXT = 'The cook saw it';

const PROTECTED_ROWS = ROUTE_TABLE.filter(({ allowed }) => allowed !== 'public');
/** The audit log is compared apart from the others, because each export adds an entry to it. */
const READ_ROWS = PROTECTED_ROWS.filter(
  ({ route }) => route.startsWith('GET') && !route.includes('audit-log'),
);
const CREATING_ROUTES = ['PUT /cases/{id}'];
const CASE_ROWS = PROTECTED_ROWS.filter(
  ({ route }) => /(cases|confidential-reports)\/\{id\}/.test(route) && !CREATING_ROUTES.includes(route),
);

/** Any write moves the sync position, each renewal issues new tokens, and a download lists the caller's exports. */
function omitVolatileFields({ route }, body) {
  return omit(body, route === 'GET /me/data' ? ['actions'] : ['cursor', 'seq', 'token', 'signOutToken']);
}

async function buildRequests(rows, fixture) {
  const requests = [];
  for (const row of rows) requests.push({ name: formatRowName(row), ...(await buildRequest(row, fixture)) });
  await fixture.scenario.takeAlerts();
  return requests;
}

/** By caller name, then by request name. */
function readAnswers(callers, requests) {
  return mapCallers(callers, async (caller) => {
    const answers = {};
    for (const request of requests) {
      const { status, body } = await sendRequest(caller, request);
      answers[request.name] = {
        status,
        body: Buffer.isBuffer(body) ? body.toString() : omitVolatileFields(request, body),
      };
    }
    return answers;
  });
}

/** Adds a reporter and a handler. The reporter's manager and the admin are handlers too, whom they will exclude. */
async function addParties(context) {
  const { scenario, org, team, worker, manager, responder, admin } = context;
  const reporter = await org.addUser('Rita Reporter', 'worker', {
    teamIds: [team.id],
    phone: '+254700000021',
  });
  const handler = await org.addUser('Hope Handler', 'worker', { phone: '+254700000022' });
  await nameHandlers(context, handler, manager, admin);
  await Promise.all([reporter, handler, worker, manager, responder, admin].map(registerPushToken));
  await scenario.settle();
  return { ...context, reporter, handler };
}

/** The standard organization with push, email, SMS and a webhook for every event. */
async function startChannelScenario() {
  const [smtp, receiver] = await Promise.all([startSmtpReceiver(), startHttpReceiver()]);
  const context = await startStandardScenario({ environment: { ...ALLOW_LOOPBACK, SMTP_URL: smtp.url } });
  const verifiedIncident = await addVerifiedIncident(context);
  const { url } = receiver;
  await context.admin.put(`/channels/webhooks/${randomUUID()}`, { name: 'All', url, events: WEBHOOK_EVENTS });
  await context.admin.put('/channels/sms', { method: 'POST', url, body: '{"to":"{to}","text":"{text}"}' });
  return addParties({ ...context, smtp, receiver, verifiedIncident });
}

/** Takes a report from sending to closing, and resolves to its id. */
async function handleReport({ scenario, reporter, handler, manager, admin, verifiedIncident }) {
  const { id, path } = await sendConfidentialReport(reporter, [handler], [manager, admin]);
  await scenario.settle();
  await handler.get(path);
  await addEntry(handler, path, PRIVATE_TEXT, 'message');
  await addEntry(reporter, path, PRIVATE_TEXT, 'message');
  await handler.put(`${path}/entries/${await addEntry(handler, path, PRIVATE_TEXT)}/redaction`, {});
  await handler.put(`${path}/photos/${randomUUID()}`, await createJpeg());
  await handler.put(`${path}/links/${verifiedIncident.id}`, { type: 'incident' });
  await handler.put(`${path}/people/${manager.id}`, { status: 'detained' });
  const overdueAction = { title: PRIVATE_TEXT, ownerId: handler.id, dueAt: '2030-01-01T00:00:00Z' };
  await handler.put(`${path}/actions/${randomUUID()}`, overdueAction);
  await handler.patch(path, { action: 'close', cause: PRIVATE_TEXT, lessons: PRIVATE_TEXT });
  await scenario.settle();

  const alerts = await scenario.expectAlerts(
    [handler, 'confidential_report'],
    [handler, 'case_update'],
    [reporter, 'case_reply'],
  );
  for (const actor of [handler, reporter]) {
    const alert = alerts.find(({ recipientId }) => recipientId === actor.id);
    await actor.patch(`/alerts/${alert.id}`, { action: 'acknowledge' });
  }
  return id;
}

test('every route, sync page and export answers everyone else as it did before the report', async () => {
  const fixture = await addParties(await startPopulatedScenario());
  const others = { ...getMembers(fixture), foreignAdmin: fixture.foreign.admin };
  const requests = await buildRequests(READ_ROWS, fixture);
  // Reading the fixture's own cases changes who has read them.
  await readAnswers(
    others,
    requests.filter(({ route }) => route === 'GET /cases/{id}'),
  );
  const answersBefore = await readAnswers(others, requests);

  const id = await handleReport(fixture);

  expect(await readAnswers(others, requests)).toEqual(answersBefore);
  expect(JSON.stringify(await readAnswers({ reporter: fixture.reporter }, requests))).toContain(id);
}, 60_000);

test("everyone else gets the same answers for the report's id as for an unused one", async () => {
  const fixture = await addParties(await startPopulatedScenario());
  const requests = await buildRequests(CASE_ROWS, fixture);
  const readAnswersFor = (id) =>
    readAnswers(
      { manager: fixture.manager, admin: fixture.admin, otherManager: fixture.otherManager },
      requests.map((request) => ({ ...request, params: { ...request.params, id } })),
    );

  expect(await readAnswersFor(await handleReport(fixture))).toEqual(await readAnswersFor(randomUUID()));
});

test('the audit log and its export gain no entry', async () => {
  const context = await startChannelScenario();
  const { admin, reporter, handler } = context;
  const logBefore = await admin.get('/history/audit-log');

  await handleReport(context);

  expect(await admin.get('/history/audit-log')).toEqual(logBefore);
  const lines = (await admin.get('/exports/audit-log.csv')).toString().split('\n');
  expect(lines.filter((line) => line.includes(reporter.name) || line.includes(handler.name))).toEqual([
    expect.stringContaining('me.update'),
    expect.stringContaining('me.update'),
  ]);
});

test("no change or signal reaches anyone else's socket", async () => {
  const context = await startChannelScenario();
  const { worker, manager, responder, admin } = context;
  const sockets = await Promise.all([worker, manager, responder, admin].map((actor) => actor.openLive()));
  for (const { pages } of sockets) pages.length = 0;

  const id = await handleReport(context);

  // Pages arrive in order, so a socket that has this change has every earlier one.
  await admin.patch('/org', { name: 'Renamed' });
  for (const { pages, signals } of sockets) {
    await expect.poll(() => pages.flatMap(({ changes }) => changes.map(({ type }) => type))).toEqual(['org']);
    expect(JSON.stringify([pages, signals])).not.toContain(id);
  }
});

test('only the handler and the reporter get a delivery, and it says nothing', async () => {
  const context = await startChannelScenario();
  const { scenario, handler, reporter, smtp, receiver } = context;

  await handleReport(context);

  expect(receiver.requests).toEqual([]);
  expect(uniq(scenario.pushes.map(({ pushId }) => pushId))).toEqual([
    `token-${handler.id}`,
    `token-${reporter.id}`,
  ]);
  expect(uniq(scenario.pushes.map(({ hints }) => hints.text))).toEqual([
    'There is an update for you in the safety app.',
  ]);
  expect(uniq(smtp.emails.flatMap(({ recipients }) => recipients))).toEqual([handler.email]);
  expect(JSON.stringify(smtp.emails)).not.toMatch(/case|report|confidential|cook|storeroom/i);
});

test('an admin does not see that a push to the handler failed and was given up', async () => {
  const pushSender = { send: vi.fn().mockRejectedValue(new Error('The push service is down')) };
  const { scenario, admin, reporter, handler } = await addParties(
    await startStandardScenario({ pushSender }),
  );
  const readAdminPages = async () => [await admin.get('/channels'), (await admin.get('/readiness')).gaps];
  const pagesBefore = await readAdminPages();

  await sendConfidentialReport(reporter, [handler]);
  while ((await scenario.querySql('SELECT FROM deliveries')).length > 0) await scenario.advance(DAY_MS);

  expect(pushSender.send).toHaveBeenCalled();
  expect(await readAdminPages()).toEqual(pagesBefore);
  await scenario.expectAlerts([handler, 'confidential_report']);
});

test("the text is not synced even to the handler's and the reporter's own devices", async () => {
  const context = await startChannelScenario();

  await handleReport(context);

  for (const actor of [context.handler, context.reporter]) {
    const text = JSON.stringify((await actor.sync()).pages);
    for (const trace of [REPORT_TEXT, PRIVATE_TEXT, 'Confidential report']) expect(text).not.toContain(trace);
  }
});

test('the audit log gains no entry when old alerts are deleted', async () => {
  const context = await startChannelScenario();
  const { scenario, org, admin, handler } = context;
  await admin.patch('/org', { historyRetentionDays: 30 });
  await handleReport(context);

  await scenario.advance(31 * DAY_MS);

  const signedInAdmin = await org.createActor(admin.user);
  expect((await signedInAdmin.get('/history/audit-log?command=alerts.acknowledge')).items).toEqual([]);
  await scenario.expectAlerts([handler, 'case_action']);
});
