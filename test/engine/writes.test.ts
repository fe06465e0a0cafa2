import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { START_TIME, startStandardScenario } from '../support/scenario';

const TIMER = { task: 'Inspect the pump', minutes: 30 };

test('a repeated Idempotency-Key changes nothing and answers with the current record', async () => {
  const { worker } = await startStandardScenario();
  const path = `/timers/${randomUUID()}`;
  const headers = { 'idempotency-key': randomUUID() };
  await worker.put(path, TIMER);
  await worker.patch(path, { action: 'extend' }, headers);
  await worker.patch(path, { action: 'check_in' });
  expect(await worker.patch(path, { action: 'extend' }, headers)).toMatchObject({
    extensions: 1,
    state: 'checked_in',
  });
});

test('idempotency keys are scoped to their user', async () => {
  const { worker, manager } = await startStandardScenario();
  const headers = { 'idempotency-key': randomUUID() };
  await worker.put(`/timers/${randomUUID()}`, TIMER, headers);
  expect(await manager.put(`/timers/${randomUUID()}`, TIMER, headers)).toMatchObject({ userId: manager.id });
});

test('a key reused for a different command is refused', async () => {
  const { org, worker } = await startStandardScenario();
  const headers = { 'idempotency-key': randomUUID() };
  await worker.put(`/timers/${randomUUID()}`, TIMER, headers);
  expect((await worker.request('PUT', `/incidents/${randomUUID()}`, org.buildReport(), headers)).status).toBe(
    409,
  );
});

test.each([
  [String(3 * MINUTE_MS), '2030-03-04T07:57:00.000Z'],
  ['-5000', '2030-03-04T08:00:00.000Z'],
  ['not a number', '2030-03-04T08:00:00.000Z'],
  ['1e30', '2030-02-02T08:00:00.000Z'],
])('Queued-For-Ms %s dates the write at %s', async (queuedForMs, expected) => {
  const { org, worker } = await startStandardScenario();
  const incident = await worker.put(`/incidents/${randomUUID()}`, org.buildReport(), {
    'queued-for-ms': queuedForMs,
  });
  expect(incident.reportedAt).toBe(expected);
});

test('an invalid body gets problem details that name the field', async () => {
  const { worker } = await startStandardScenario();
  const { status, headers, body } = await worker.request('PUT', `/timers/${randomUUID()}`, {
    ...TIMER,
    minutes: 4,
  });
  expect(status).toBe(400);
  expect(headers.get('content-type')).toContain('application/problem+json');
  expect(body.errors).toMatchObject([{ path: 'minutes' }]);
});

test('a job that fails unexpectedly does not fail the others in its batch', async () => {
  const { scenario, org, admin } = await startStandardScenario();
  const saveCategory = (name) =>
    scenario.engine.writer.runTask(org.id, 'routine', {
      run: (tx) =>
        tx.insert('category', { id: randomUUID(), orgId: org.id, name, definition: 'Added', active: true }),
    });
  const results = await Promise.allSettled([
    saveCategory('A'),
    saveCategory('B'),
    saveCategory(null),
    saveCategory('C'),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
  const added = (await admin.sync()).list('category').filter(({ definition }) => definition === 'Added');
  expect(added.map(({ name }) => name).sort()).toEqual(['A', 'B', 'C']);
});

test('waiting jobs run by priority, then in order of arrival', async () => {
  const { scenario, org } = await startStandardScenario();
  const order = [];
  const runJob = (priority, name = priority) =>
    scenario.engine.writer.runTask(org.id, priority, { run: () => order.push(name) });
  await Promise.all([
    runJob('routine', 'running'),
    runJob('bulk'),
    runJob('routine'),
    runJob('deadline'),
    runJob('safety'),
    runJob('sos'),
  ]);
  expect(order).toEqual(['running', 'sos', 'safety', 'deadline', 'routine', 'bulk']);
});

test('a refusal is recorded in the audit log', async () => {
  const { scenario, worker, team } = await startStandardScenario();
  await worker.request('PUT', `/teams/${team.id}`, { name: 'Mine', managerIds: [], responderIds: [] });
  const receipts = await scenario.querySql(
    'SELECT command, record_id, outcome, received_at FROM receipts WHERE user_id = $1',
    [worker.id],
  );
  expect(receipts).toEqual([
    { command: 'teams.save', record_id: team.id, outcome: 'forbidden', received_at: new Date(START_TIME) },
  ]);
});

test('the audit log refuses changes, even from the database owner', async () => {
  const { scenario } = await startStandardScenario();
  await expect(scenario.querySql('DELETE FROM receipts')).rejects.toThrow('append-only');
});

test('the OpenAPI document describes the declared commands', async () => {
  const { scenario } = await startStandardScenario();
  const { body } = await scenario.request('GET', '/openapi.json');
  expect(body.paths['/timers/{id}'].put.requestBody.content['application/json'].schema.required).toEqual([
    'task',
    'minutes',
  ]);
});

test('a command that takes no body ignores one', async () => {
  const { admin, team } = await startStandardScenario();
  expect((await admin.request('DELETE', `/teams/${team.id}`, {})).status).toBe(204);
});

test('a batch without a valid command still needs a live session', async () => {
  const { worker } = await startStandardScenario();
  await worker.post('/auth/sign-out');
  const write = { command: 'unknown', params: {}, idempotencyKey: randomUUID(), queuedForMs: 0 };
  expect((await worker.request('POST', '/writes', { writes: [write] })).status).toBe(401);
});
