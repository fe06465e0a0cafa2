import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, SAFE_PIN, setPins, WRONG_PIN } from '../emergencies/support';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';
import {
  GILGIL,
  missWaypoint,
  planJourney,
  readJourney,
  reportPosition,
  startDepartedScenario,
  startPlannedScenario,
} from './support';

const listWarnedIds = async (actor) =>
  (await actor.sync())
    .list('duressWarning')
    .map(({ id }) => id)
    .sort();

test("a traveller without PINs needs a fellow traveller's PIN to check in, delay, finish or cancel", async () => {
  const { worker, teammate, path } = await startDepartedScenario();
  await setPins(worker);
  for (const body of [
    { action: 'check_in' },
    { action: 'delay', minutes: 5 },
    { action: 'finish' },
    { action: 'cancel', pin: WRONG_PIN },
  ])
    expect((await teammate.request('PATCH', path, body)).body.errors).toMatchObject([{ path: 'pin' }]);
  expect((await teammate.patch(path, { action: 'check_in', pin: SAFE_PIN })).log).toHaveLength(2);
});

test('a check-in that was queued before a fellow traveller set PINs is kept', async () => {
  const { scenario, worker, teammate, path } = await startDepartedScenario();
  await scenario.advance(20 * MINUTE_MS);
  await setPins(worker);
  const journey = await teammate.patch(path, { action: 'check_in' }, formatQueuedHeader(5 * MINUTE_MS));
  expect(journey.log).toHaveLength(2);
});

test("a duress PIN on a fellow traveller's phone raises its owner's alarm and hides every traveller's contacts", async () => {
  const { scenario, worker, teammate, manager, responder, path, journey } = await startDepartedScenario();
  await setPins(worker);
  const [pinSet] = (await readJourney(teammate, journey)).pinSets;
  const sealedPin = sealPin(pinSet, journey.id, DURESS_PIN);
  await teammate.patch(path, { action: 'check_in', pinUserId: worker.id, sealedPin });
  const [{ emergencyId }] = await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  expect(await listWarnedIds(responder)).toEqual([worker.id, teammate.id].sort());

  await responder.patch(`/emergencies/${emergencyId}`, { action: 'close', outcome: 'assisted' });
  await scenario.expectAlerts([manager, 'all_clear']);
  expect(await listWarnedIds(responder)).toEqual([]);
});

test('contacts stay hidden until the last duress on a journey has ended', async () => {
  const { scenario, worker, teammate, responder } = await startDepartedScenario();
  for (const traveller of [worker, teammate]) {
    await setPins(traveller);
    await enterPin(traveller, DURESS_PIN);
  }
  const [{ id }] = (await responder.sync()).list('emergency');
  await responder.patch(`/emergencies/${id}`, { action: 'close', outcome: 'assisted' });
  await scenario.expectAlertKindsAmong('duress', 'all_clear');
  expect(await listWarnedIds(responder)).toEqual([worker.id, teammate.id].sort());
});

test("a manager in the same vehicle learns nothing of a traveller's duress", async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  const { path } = await planJourney(scenario, manager, [worker, manager]);
  await manager.patch(path, { action: 'depart' });
  await setPins(worker);
  await worker.patch(path, { action: 'finish', pin: DURESS_PIN });
  await scenario.advance(MINUTE_MS);
  await scenario.expectAlerts([worker, 'journey_started'], [manager, 'journey_ended'], [responder, 'duress']);
  const replica = await manager.sync();
  expect([...replica.list('emergency'), ...replica.list('duressWarning')]).toEqual([]);
});

test("a late check-in under duress looks like a safe one, but leaves the journey's emergency open", async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, manager, responder, path } = context;
  await setPins(worker);
  const emergencyPath = await missWaypoint(context);
  const answer = await worker.patch(path, { action: 'check_in', pin: DURESS_PIN });
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  expect(answer).toMatchObject({ state: 'under_way', alarm: null, emergency: null, disclosedToIds: [] });
  expect(await manager.get(emergencyPath)).toMatchObject({ state: 'open' });

  await manager.patch(emergencyPath, { action: 'acknowledge' });
  expect(await readJourney(worker, answer)).toEqual(answer);
});

test('what a manager under duress reports changes only their own copy, and they get no new position', async () => {
  const { scenario, worker, manager, responder, path, journey } = await startDepartedScenario();
  await setPins(manager);
  const answer = await manager.patch(path, { action: 'finish', pin: DURESS_PIN });
  await scenario.expectAlerts([responder, 'duress']);
  await scenario.advance(MINUTE_MS);
  await reportPosition(worker, GILGIL);

  expect(answer.state).toBe('finished');
  expect(await readJourney(manager, journey)).toEqual(answer);
  expect((await manager.get(`${path}/trail`)).items).toEqual([]);
  expect((await readJourney(worker, journey)).state).toBe('under_way');
});

test('a duress that began before the departure hides the contacts of those who then leave too', async () => {
  const { scenario, worker, teammate, responder, path } = await startPlannedScenario();
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await worker.patch(path, { action: 'depart' });
  await scenario.expectAlertCounts({ duress: 2, journey_started: 1 });
  expect(await listWarnedIds(responder)).toEqual([worker.id, teammate.id].sort());
});

test("an alerted responder gets the travellers' numbers, until any of them is under duress", async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, responder, path } = context;
  await missWaypoint(context);
  await scenario.advance(10 * MINUTE_MS);
  expect((await responder.get(`${path}/phones`)).items).toMatchObject([{ userId: worker.id }]);

  await setPins(teammate);
  await enterPin(teammate, DURESS_PIN);
  await scenario.expectAlertCounts({ journey_overdue: 1, duress: 2 });
  expect((await responder.get(`${path}/phones`)).items).toEqual([]);
});
