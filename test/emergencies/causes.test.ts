import { randomUUID } from 'node:crypto';
import { listCurrentAlerts } from '@safety/client/alerts/selectors';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';
import { listEmergencies, raiseSos, startMissedTimerScenario, startSosScenario } from './support';

async function startTwoCauseScenario() {
  const context = await startMissedTimerScenario();
  const { scenario, worker, manager, responder, emergencyPath } = context;
  await manager.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.advance(MINUTE_MS);
  const { path: sosPath } = await raiseSos(worker);
  await scenario.expectAlerts([manager, 'sos'], [responder, 'sos']);
  return { ...context, sosPath };
}

test('a new cause joins the open emergency, and drops its acknowledgement', async () => {
  const { manager } = await startTwoCauseScenario();
  expect(await listEmergencies(manager)).toMatchObject([
    { kind: 'sos', state: 'open', causes: [{ kind: 'timer' }, { kind: 'sos' }] },
  ]);
});

test('a check-in sends no all-clear while an SOS is open', async () => {
  const { scenario, worker, path } = await startTwoCauseScenario();
  await worker.patch(path, { action: 'check_in' });
  await scenario.expectAlerts();
});

test('the end of the last cause sends the all-clear', async () => {
  const { scenario, worker, manager, responder, path, sosPath } = await startTwoCauseScenario();
  await worker.patch(sosPath, { action: 'resolve' });
  await worker.patch(path, { action: 'check_in' });
  await scenario.expectAlerts([manager, 'all_clear'], [responder, 'all_clear']);
});

test('a close that was queued offline leaves open a cause that its author never saw', async () => {
  const { manager, emergencyPath } = await startTwoCauseScenario();
  const emergency = await manager.patch(
    emergencyPath,
    { action: 'close', outcome: 'safe' },
    formatQueuedHeader(30 * SECOND_MS),
  );
  expect(emergency).toMatchObject({ kind: 'sos', state: 'open' });
});

test('an SOS raised after an offline resolve outranks its all-clear', async () => {
  const { scenario, worker, responder, path } = await startSosScenario();
  await scenario.advance(MINUTE_MS);
  await worker.patch(path, { action: 'resolve' }, formatQueuedHeader(20 * SECOND_MS));
  await raiseSos(worker, {}, formatQueuedHeader(10 * SECOND_MS));
  await scenario.expectAlerts([responder, 'all_clear'], [responder, 'sos']);
  const { view } = await startHeadlessPhone(scenario, responder);
  expect(listCurrentAlerts(view).map(({ kind }) => kind)).toEqual(['sos', 'sos']);
});

test('an emergency that has not alerted a manager withdraws their earlier all-clear', async () => {
  const { scenario, worker, manager, responder, path } = await startMissedTimerScenario();
  await worker.patch(path, { action: 'finish' });
  await responder.put(`/emergencies/${randomUUID()}`, { subjectId: worker.id, note: 'Seen at a roadblock' });
  await scenario.expectAlerts([manager, 'all_clear'], [responder, 'staff_opened']);
  const { view } = await startHeadlessPhone(scenario, manager);
  expect(listCurrentAlerts(view).map(({ kind }) => kind)).toEqual(['timer_missed']);
});

test('a drill never joins a real emergency', async () => {
  const { scenario, worker, responder } = await startSosScenario();
  await raiseSos(worker, { drill: true });
  await scenario.expectAlerts([responder, 'sos']);
  expect(await listEmergencies(responder)).toHaveLength(2);
});

test('a repeat sends no record to an open app', async () => {
  const { scenario, responder } = await startSosScenario();
  const replica = await responder.sync();
  await scenario.advance(MINUTE_MS);
  expect(scenario.pushes).toHaveLength(2);
  expect((await responder.sync(replica)).pages.at(-1).changes).toEqual([]);
});

test('opening an emergency for someone twice under one id adds one cause', async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  const path = `/emergencies/${randomUUID()}`;
  for (let count = 0; count < 2; count += 1)
    await manager.put(path, { subjectId: worker.id, note: 'Phoned in' });
  await scenario.expectAlertsAmong([responder, 'staff_opened'], [manager, 'staff_opened']);
  expect(await listEmergencies(responder)).toMatchObject([
    { causes: [{ kind: 'staff', task: 'Phoned in' }] },
  ]);
});
