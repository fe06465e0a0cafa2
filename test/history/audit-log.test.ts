import { COMMAND_LABELS, formatAuditAction } from '@safety/core/audit-labels';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addVerifiedIncident, submitReport } from '../incidents/fixtures';
import { startMusterScenario } from '../musters/muster-scenario';
import { START_TIME, startScenario, startStandardScenario } from '../support/scenario';

const readLog = (admin, query = '') => admin.get(`/history/audit-log?${query}`);

async function listActions(admin, query) {
  return (await readLog(admin, query)).items.map((entry) => `${entry.userName}: ${formatAuditAction(entry)}`);
}

test('the log filters by person, action, record, outcome and time', async () => {
  const context = await startStandardScenario();
  const { scenario, admin, manager, worker } = context;
  const incident = await addVerifiedIncident(context);
  await manager.request('PATCH', `/incidents/${incident.id}`, { status: 'rejected' });
  await scenario.advance(MINUTE_MS);
  await admin.patch(`/users/${worker.id}`, { displayName: 'Wes W.' });

  const [rejected, verified] = ['Mia Manager: Rejected a report', 'Mia Manager: Verified a report'];
  for (const [query, expected] of Object.entries({
    [`userId=${manager.id}`]: [rejected, verified],
    'command=incidents.report': ['Wes W.: Reported an incident'],
    [`recordId=${incident.id}&outcome=accepted`]: [verified, 'Wes W.: Reported an incident'],
    'command=incidents.review&outcome=refused': [rejected],
    [`since=${toTimestamp(START_TIME + 1)}`]: ['Ada Admin: Changed a person: display name'],
  }))
    expect(await listActions(admin, query), query).toEqual(expected);
});

test('paging returns each entry once when entries share a time and a batch', async () => {
  const context = await startStandardScenario();
  await Promise.all(range(8).map(() => submitReport(context)));
  let page = await readLog(context.admin, 'limit=3');
  const entries = [...page.items];
  while (page.cursor) {
    page = await readLog(context.admin, `limit=3&cursor=${page.cursor}`);
    entries.push(...page.items);
  }
  expect(entries).toEqual((await readLog(context.admin)).items);
});

test('the log says that a person answered, but not what', async () => {
  const { admin, worker, sendAnswer } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  expect((await readLog(admin, `userId=${worker.id}`)).items).toMatchObject([
    { command: 'responses.answer', action: null },
  ]);
});

test('the log does not name a reporter who hid their name', async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context, { hideReporter: true });
  expect(await listActions(context.admin, `recordId=${id}`)).toEqual(['Mia Manager: Verified a report']);
});

test('only admins can read the log', async () => {
  const { manager, responder, worker } = await startStandardScenario();
  for (const actor of [manager, responder, worker])
    expect((await actor.request('GET', '/history/audit-log')).status).toBe(403);
});

test('a malformed filter or cursor is refused as invalid', async () => {
  const { admin } = await startStandardScenario();
  for (const query of ['cursor=a.b', 'recordId=42', 'since=yesterday', 'limit=100000'])
    expect((await admin.request('GET', `/history/audit-log?${query}`)).status, query).toBe(400);
});

test('every command has a label', async () => {
  const { engine } = await startScenario();
  const names = engine.features.flatMap(({ commands = [] }) => commands.map(({ command }) => command.name));
  expect(names.filter((name) => !COMMAND_LABELS[name])).toEqual([]);
});
