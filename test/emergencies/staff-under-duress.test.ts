import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import {
  DURESS_PIN,
  enterPin,
  listEmergencies,
  NAIROBI,
  raiseSos,
  setPins,
  startSosScenario,
} from './support';

/** The responder holds the worker's SOS, and is made to close it. */
async function closeUnderDuress() {
  const context = await startSosScenario();
  const { scenario, manager, responder, admin, emergencyPath } = context;
  await setPins(responder);
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.advance(SECOND_MS);
  const answer = await responder.patch(emergencyPath, { action: 'close', outcome: 'safe', pin: DURESS_PIN });
  await scenario.settle();
  await scenario.expectAlerts([admin, 'duress'], [manager, 'sos']);
  return { ...context, answer };
}

/** The manager is under duress, and is made to open an emergency for the worker, whose position is known. */
async function openUnderDuress() {
  const context = await startStandardScenario();
  const { scenario, worker, manager, responder } = context;
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  await setPins(manager);
  await enterPin(manager, DURESS_PIN);
  await scenario.advance(SECOND_MS);
  const replica = await manager.sync();
  const emergencyPath = `/emergencies/${randomUUID()}`;
  const answer = await manager.put(emergencyPath, { subjectId: worker.id, note: 'Phoned in' });
  await scenario.expectAlertsAmong(
    [responder, 'duress', 'staff_opened'],
    [context.admin, 'duress', 'staff_opened'],
  );
  return { ...context, replica, emergencyPath, answer };
}

test('an emergency opened under duress appears to its opener, without a position', async () => {
  const { manager, replica, emergencyPath, answer } = await openUnderDuress();
  const [synced] = (await manager.sync(replica)).list('emergency');
  for (const emergency of [answer, synced, await manager.get(emergencyPath)])
    expect(emergency).toMatchObject({
      state: 'open',
      subjectName: 'Wes Worker',
      task: 'Phoned in',
      position: null,
    });
});

test('an emergency opened under duress warns the others, and its opener cannot take it', async () => {
  const { manager, responder, emergencyPath } = await openUnderDuress();
  expect((await manager.patch(emergencyPath, { action: 'acknowledge' })).state).toBe('acknowledged');
  const { state, timeline } = await responder.get(emergencyPath);
  expect(state).toBe('open');
  expect(timeline.map(({ event }) => event)).toContain('coerced_opening');
});

test("closing someone's emergency takes the closer's PIN", async () => {
  const { responder, emergencyPath } = await startSosScenario();
  await setPins(responder);
  expect((await responder.request('PATCH', emergencyPath, { action: 'close', outcome: 'safe' })).status).toBe(
    400,
  );
});

test('a close under duress looks ordinary to the closer', async () => {
  const { responder, answer } = await closeUnderDuress();
  for (const emergency of [answer, ...(await listEmergencies(responder))])
    expect(emergency).toMatchObject({ state: 'closed', outcome: 'safe' });
});

test('a close under duress passes the emergency on instead', async () => {
  const { manager, emergencyPath } = await closeUnderDuress();
  expect(await manager.get(emergencyPath)).toMatchObject({ state: 'open', acknowledgement: null });
});

test("a responder under duress gets no colleague's new position", async () => {
  const { scenario, worker, responder, path, emergencyPath } = await closeUnderDuress();
  await scenario.advance(SECOND_MS);
  await worker.put(path, { lat: 5.4321, lng: 5 });
  expect(JSON.stringify([(await responder.sync()).pages, await responder.get(emergencyPath)])).not.toContain(
    '5.4321',
  );
});

test("a responder under duress is not alerted to a colleague's new SOS", async () => {
  const { scenario, org, team, manager } = await closeUnderDuress();
  await raiseSos(await org.addUser('Ana Colleague', 'worker', { teamIds: [team.id] }));
  await scenario.expectAlerts([manager, 'sos']);
});

test("a manager under duress keeps seeing a member's earlier position", async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  await setPins(manager);
  await enterPin(manager, DURESS_PIN);
  await scenario.expectAlerts([responder, 'duress']);
  await worker.put('/me/location', { lat: 5, lng: 5, accuracyM: 10 });
  expect(JSON.stringify(await manager.get('/presence'))).toContain(String(NAIROBI.lng));
});

test('a manager under duress keeps the warning about a member', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  for (const actor of [worker, manager]) {
    await setPins(actor);
    await enterPin(actor, DURESS_PIN);
  }
  await scenario.expectAlertCounts({ duress: 3 });
  expect((await manager.sync()).get('duressWarning', worker.id)).toBeDefined();
});
