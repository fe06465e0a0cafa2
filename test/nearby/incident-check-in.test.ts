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
  const [driver, stranger, farWorker] = await Promise.all([
    org.addUser('Dee Driver', 'worker', { teamIds: [drivers.id] }),
    org.addUser('Sam Stranger', 'worker'),
    org.addUser('Fay Faraway', 'worker', { teamIds: [team.id] }),
  ]);
  const path = `/incidents/${incident.id}/check-ins/${randomUUID()}`;
  const request = await manager.put(path, {
    message: 'Are you OK?',
    userIds: [worker.id, driver.id, stranger.id],
  });
  await context.scenario.expectAlerts([worker, 'request'], [driver, 'request']);
  const addPeople = (actor, ...people) =>
    actor.request('PUT', path, { message: 'Are you OK?', userIds: people.map(({ id }) => id) });
  const sendSecondCheckIn = async (fields = {}) => {
    const id = randomUUID();
    const body = { message: 'Are you OK?', userIds: [worker.id, farWorker.id], ...fields };
    const answer = await manager.put(`/incidents/${incident.id}/check-ins/${id}`, body);
    return { path: `/requests/${id}`, answer };
  };
  return { ...context, coManager, drivers, farWorker, request, addPeople, sendSecondCheckIn };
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

test('adding people to a running check-in asks only the new ones, on the same board', async () => {
  const { scenario, manager, worker, farWorker, request, addPeople } = await startCheckInScenario();
  await addPeople(manager, worker, farWorker);
  await scenario.expectAlerts([farWorker, 'request']);
  expect((await readBoard(manager, request.id)).totalCount).toBe(3);
});

test('a co-manager adds only their own people', async () => {
  const { scenario, org, coManager, drivers, farWorker, addPeople } = await startCheckInScenario();
  const newDriver = await org.addUser('Ned Driver', 'worker', { teamIds: [drivers.id] });
  await addPeople(coManager, newDriver, farWorker);
  await scenario.expectAlerts([newDriver, 'request']);
});

test('a closed check-in says that it added nobody', async () => {
  const { manager, farWorker, request, addPeople } = await startCheckInScenario();
  await manager.patch(`/requests/${request.id}`, { action: 'close' });
  expect((await addPeople(manager, farWorker)).body.detail).toMatch(/nobody was added/);
});

test('a check-in under a new id joins the running one, with the marks that were queued behind it', async () => {
  const { scenario, manager, farWorker, request, sendSecondCheckIn } = await startCheckInScenario();
  const { path, answer } = await sendSecondCheckIn();
  await scenario.expectAlerts([farWorker, 'request']);
  await manager.put(`${path}/responses/${farWorker.id}`, { answer: 'ok' });
  expect(answer.id).toBe(request.id);
  expect(await readBoard(manager, request.id)).toMatchObject({ totalCount: 3, groups: { safe: [{}] } });
});

test('closing a check-in that has joined another leaves that one open', async () => {
  const { scenario, manager, farWorker, request, sendSecondCheckIn } = await startCheckInScenario();
  const { path } = await sendSecondCheckIn();
  await scenario.expectAlerts([farWorker, 'request']);
  await manager.patch(path, { action: 'close' });
  expect((await manager.sync()).get('request', request.id).closedAt).toBeNull();
});

test('a second check-in with its own wording keeps its own board', async () => {
  const { scenario, worker, farWorker, sendSecondCheckIn } = await startCheckInScenario();
  const { answer } = await sendSecondCheckIn({ message: 'Has the water reached you?' });
  await scenario.expectAlerts([worker, 'request'], [farWorker, 'request']);
  expect(answer.message).toBe('Has the water reached you?');
});
