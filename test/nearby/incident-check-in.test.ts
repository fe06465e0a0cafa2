import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listGroupNames, readBoard } from '../musters/muster-scenario';
import { startStandardScenario } from '../support/scenario';

/** Mia manages the field team and, with Otto, the drivers. She has asked Wes, Dee and a stranger to check in. */
async function startCheckInScenario() {
  const context = await startStandardScenario();
  const { org, team, worker, manager } = context;
  const incident = await manager.put(`/incidents/${randomUUID()}`, org.buildReport());
  const coManager = await org.addUser('Otto Other', 'manager');
  const drivers = await org.addTeam('Drivers', { managers: [manager, coManager] });
  const [driver, stranger] = await Promise.all([
    org.addUser('Dee Driver', 'worker', { teamIds: [drivers.id] }),
    org.addUser('Sam Stranger', 'worker'),
    org.addUser('Fay Faraway', 'worker', { teamIds: [team.id] }),
  ]);
  const request = await manager.put(`/incidents/${incident.id}/check-ins/${randomUUID()}`, {
    message: 'Are you OK?',
    userIds: [worker.id, driver.id, stranger.id],
  });
  await context.scenario.expectAlerts([worker, 'request'], [driver, 'request']);
  return { ...context, coManager, request };
}

test("an incident check-in asks exactly the chosen people from the sender's teams", async () => {
  const { manager, request } = await startCheckInScenario();
  expect(listGroupNames(await readBoard(manager, request.id)).noResponse).toEqual([
    'Dee Driver',
    'Wes Worker',
  ]);
});

test('a co-manager sees only their own people on its board', async () => {
  const { coManager, request } = await startCheckInScenario();
  expect(listGroupNames(await readBoard(coManager, request.id)).noResponse).toEqual(['Dee Driver']);
});

test('a co-manager who sees part of the board cannot close it', async () => {
  const { coManager, request } = await startCheckInScenario();
  expect((await coManager.request('PATCH', `/requests/${request.id}`, { action: 'close' })).status).toBe(403);
});
