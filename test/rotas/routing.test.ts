import { DAY_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import {
  DURESS_PIN,
  enterPin,
  raiseSos,
  registerPushToken,
  setPins,
  startTimer,
} from '../emergencies/support';
import { START_TIME } from '../support/scenario';
import { assignPolicy, startRotaScenario } from './support';

const summarizeSteps = (steps) => steps.map(({ offsetMs, people }) => [offsetMs / MINUTE_MS, people[0].name]);

test('an SOS goes to the person on duty, then all responders, then the admins, as cover said', async () => {
  const { scenario, worker, first, responder, admin } = await startRotaScenario();
  expect(summarizeSteps((await worker.get('/me/cover')).sos)).toEqual([
    [0, first.name],
    [5, responder.name],
    [8, admin.name],
  ]);
  await raiseSos(worker);
  await scenario.advance(5 * MINUTE_MS - 1);
  await scenario.expectAlerts([first, 'sos']);
  await scenario.advance(1);
  await scenario.expectAlerts([responder, 'sos']);
  await scenario.advance(3 * MINUTE_MS);
  await scenario.expectAlerts([admin, 'sos']);
});

test('a missed timer reaches the person on duty as a first alert', async () => {
  const { scenario, worker, first } = await startRotaScenario();
  await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([first, 'timer_missed']);
});

test('duress reaches the person on duty and the managers at once', async () => {
  const { scenario, worker, first, manager } = await startRotaScenario();
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await scenario.expectAlerts([first, 'duress'], [manager, 'duress']);
});

test('a gap in the rota is skipped at once', async () => {
  const { scenario, worker, first, responder, admin } = await startRotaScenario();
  await admin.patch(`/users/${first.id}`, { active: false });
  await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);
});

test('“Off duty” does not apply during a shift', async () => {
  const { scenario, worker, first } = await startRotaScenario();
  await first.patch('/me', { offDuty: true });
  await raiseSos(worker);
  await scenario.expectAlerts([first, 'sos']);
});

test('whoever comes on duty is alerted to an unanswered emergency', async () => {
  const { scenario, worker, first, second } = await startRotaScenario();
  await scenario.advance(DAY_MS - MINUTE_MS / 2);
  await raiseSos(worker);
  await scenario.expectAlerts([first, 'sos']);
  await scenario.advance(MINUTE_MS / 2);
  await scenario.expectAlerts([first, 'duty_ended'], [second, 'duty_started'], [second, 'sos']);
});

test('an acknowledged emergency stays with its holder after a hand-off', async () => {
  const { scenario, worker, first, second } = await startRotaScenario();
  await scenario.advance(2 * DAY_MS - MINUTE_MS);
  const { emergencyPath } = await raiseSos(worker);
  await second.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.expectAlerts([first, 'duty_ended'], [second, 'duty_started'], [second, 'sos']);
  await scenario.advance(MINUTE_MS);
  await scenario.expectAlerts([second, 'duty_ended'], [first, 'duty_started']);
  expect((await second.get(emergencyPath)).acknowledgement.userId).toBe(second.id);
});

test('an open emergency keeps the steps that it started with', async () => {
  const { scenario, org, team, worker, first, admin, policy } = await startRotaScenario();
  const named = await org.addUser('Ned Named', 'manager');
  await registerPushToken(named);
  await assignPolicy(admin, team, [...policy.steps, { userIds: [named.id], timeoutMinutes: 5 }], policy.id);
  await raiseSos(worker);
  await scenario.expectAlerts([first, 'sos']);
  await assignPolicy(admin, team, policy.steps, policy.id);
  await scenario.advance(5 * MINUTE_MS);
  await scenario.expectAlerts([named, 'sos']);
});

test('clearing a team’s policy restores the default for that kind only', async () => {
  const { team, worker, first, manager, admin } = await startRotaScenario();
  await admin.patch(`/teams/${team.id}`, { policyIds: { timer: null } });
  const { timer, sos } = await worker.get('/me/cover');
  expect([timer[0].people[0].name, sos[0].people[0].name]).toEqual([manager.name, first.name]);
});

test('cover for a chosen time names whoever is on duty then', async () => {
  const { worker, second, admin } = await startRotaScenario();
  const query = `at=${toTimestamp(START_TIME + DAY_MS)}`;
  const expected = { assignment: 'onDuty', people: [{ name: second.name }] };
  expect((await admin.get(`/users/${worker.id}/cover?${query}`)).sos[0]).toMatchObject(expected);
  expect((await admin.get(`/readiness?${query}`)).teams[0].cover.sos[0]).toMatchObject(expected);
});

test('an overseer who takes an SOS keeps it', async () => {
  const { scenario, org, worker, first, admin } = await startRotaScenario();
  const overseer = await org.addUser('Olga Overseer', 'manager');
  await admin.patch(`/users/${overseer.id}`, { oversees: 'all' });
  const { path, emergencyPath } = await raiseSos(worker);
  await overseer.patch(path, { action: 'acknowledge' });
  await first.patch('/me', { offDuty: true });
  await scenario.expectAlerts([first, 'sos']);
  expect((await overseer.get(emergencyPath)).acknowledgement.userId).toBe(overseer.id);
});
