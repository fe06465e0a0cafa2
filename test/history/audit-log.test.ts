import { COMMAND_LABELS, formatAuditAction } from '@safety/core/audit-labels';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addVerifiedIncident, submitReport } from '../incidents/fixtures';
import { startMusterScenario } from '../musters/muster-scenario';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { START_TIME, startScenario, startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';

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

test('the log tells deactivating from reactivating', async () => {
  const { admin, worker } = await startStandardScenario();
  for (const active of [false, true]) await admin.patch(`/users/${worker.id}`, { active });
  expect(await listActions(admin, `recordId=${worker.id}`)).toEqual([
    'Ada Admin: Reactivated a person',
    'Ada Admin: Deactivated a person',
  ]);
});

test('a refused erasure is not logged as a removal', async () => {
  const { admin } = await startStandardScenario();
  await admin.request('DELETE', `/users/${admin.id}/personal-data`);
  expect(await listActions(admin, 'outcome=refused')).toEqual(['Ada Admin: Asked to erase a person']);
});

test('the log names a signed-out device until its owner is erased', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await scenario.request('POST', '/auth/sign-in', {
    email: worker.email,
    password: TEST_PASSWORD,
    deviceName: 'Wes’s phone',
  });
  const device = (await admin.get(`/users/${worker.id}/devices`)).items.find(({ name }) => name);
  await admin.delete(`/users/${worker.id}/devices/${device.id}`);
  expect(await listActions(admin, 'command=devices.revoke')).toEqual([
    'Ada Admin: Signed out a device: Wes’s phone',
  ]);

  await admin.delete(`/users/${worker.id}/personal-data`);
  expect(await listActions(admin, 'command=devices.revoke')).toEqual(['Ada Admin: Signed out a device']);
});

test('the log names a deleted webhook', async () => {
  const { admin } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const { url } = await startHttpReceiver();
  const path = `/channels/webhooks/${randomUUID()}`;
  await admin.put(path, { name: 'Alarm centre', url, events: ['muster.started'] });
  await admin.delete(path);
  expect(await listActions(admin, 'limit=2')).toEqual([
    'Ada Admin: Deleted a webhook: Alarm centre',
    'Ada Admin: Saved a webhook: Alarm centre',
  ]);
});

test('the log names a deleted team', async () => {
  const { admin, team } = await startStandardScenario();
  await admin.delete(`/teams/${team.id}`);
  expect(await listActions(admin, 'limit=1')).toEqual(['Ada Admin: Deleted a team: Field team']);
});
