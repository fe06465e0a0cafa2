import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

test("a deleted team's manager no longer sees its members", async () => {
  const { admin, manager, worker, team } = await startStandardScenario();
  const replica = await manager.sync();
  await admin.delete(`/teams/${team.id}`);
  await manager.sync(replica);
  expect(replica.list('team')).toEqual([]);
  expect(replica.get('user', worker.id)).toBeUndefined();
});

test("a member's timer still raises the alarm after their team is deleted", async () => {
  const { scenario, admin, responder, worker, team } = await startStandardScenario();
  await worker.put(`/timers/${randomUUID()}`, { task: 'Meter reading', minutes: 5 });
  await admin.delete(`/teams/${team.id}`);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([responder, 'escalation']);
});

test('a team cannot be deleted during its muster', async () => {
  const { scenario, admin, manager, worker, team } = await startStandardScenario();
  await manager.put(`/requests/${randomUUID()}`, { teamId: team.id, kind: 'muster', message: 'Fire alarm' });
  await scenario.expectAlerts([worker, 'request']);
  expect((await admin.request('DELETE', `/teams/${team.id}`)).status).toBe(409);
});
