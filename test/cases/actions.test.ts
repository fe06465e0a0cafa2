import { DAY_MS, toTimestamp } from '@safety/core/time';
import { countOverdueActions } from '@safety/server/cases/overdue-actions';
import { expect, test } from 'vitest';
import { addAction, getStatus, listUnreadReasons, startCaseScenario } from './support';

/** The worker, who is no member, owns an action that is due in three days. */
async function startActionScenario() {
  const context = await startCaseScenario();
  const { scenario, manager, worker, path } = context;
  const actionId = await addAction(context, manager, path, worker);
  await scenario.expectAlerts([worker, 'case_action']);
  return { ...context, actionPath: `${path}/actions/${actionId}` };
}

test('an owner who is no member sees the action and not its case', async () => {
  const { worker, path } = await startActionScenario();

  expect((await worker.get('/me/actions')).items).toMatchObject([
    { title: 'Replace the radio', doneAt: null },
  ]);
  expect(await getStatus(worker, 'GET', path)).toBe(404);
});

test('an owner is reminded a day ahead and when due, also after the case has closed', async () => {
  const { scenario, manager, worker, path } = await startActionScenario();
  await manager.patch(path, { action: 'close', cause: 'Flat battery', lessons: 'Carry a spare' });

  await scenario.advance(2 * DAY_MS);
  expect(await listUnreadReasons(worker)).toEqual(['dueSoon']);

  await scenario.advance(DAY_MS);
  expect(await listUnreadReasons(worker)).toEqual(['overdue']);
});

test('a completed action withdraws its alert and is not reminded again', async () => {
  const { scenario, worker, actionPath } = await startActionScenario();

  await worker.put(`${actionPath}/completion`, { isDone: true });
  await scenario.advance(11 * DAY_MS);

  expect(await listUnreadReasons(worker)).toEqual([]);
});

test('two members who edit different fields of an action keep both changes', async () => {
  const { manager, responder, path, actionPath } = await startActionScenario();

  await manager.patch(actionPath, { title: 'Replace both radios' });
  await responder.patch(actionPath, { ownerId: responder.id });

  expect((await manager.get(path)).actions).toMatchObject([
    { title: 'Replace both radios', owner: { name: responder.name } },
  ]);
});

test('an action shows as having no owner once its owner has left the organization', async () => {
  const { manager, worker, admin, path } = await startActionScenario();

  await admin.delete(`/users/${worker.id}`);

  expect((await manager.get(path)).actions).toMatchObject([{ owner: null }]);
});

test('an action counts as overdue from its due time until it was done', async () => {
  const { scenario, org, worker, actionPath } = await startActionScenario();
  const startTime = scenario.clock.getTime();
  await scenario.advance(5 * DAY_MS);
  await worker.put(`${actionPath}/completion`, { isDone: true });

  const countOnDay = (day) =>
    scenario.engine.database.runInOrgScope(org.id, (connection) =>
      countOverdueActions(connection, { orgId: org.id }, toTimestamp(startTime + day * DAY_MS)),
    );

  expect(await Promise.all([2, 4, 6].map(countOnDay))).toEqual([0, 1, 0]);
});
