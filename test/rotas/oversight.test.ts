import { randomUUID } from 'node:crypto';
import { getTranslator } from '@safety/core/i18n';
import { formatHelpProgress } from '@safety/core/musters/wording';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, raiseSos, setPins, startTimer } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

async function startOversightScenario() {
  const context = await startStandardScenario();
  const overseer = await context.org.addUser('Olga Overseer', 'manager');
  await context.admin.patch(`/users/${overseer.id}`, { oversees: [context.team.id] });
  return { ...context, overseer };
}

test('an overseer sees a missed timer and is not alerted to it', async () => {
  const { scenario, worker, manager, overseer } = await startOversightScenario();
  const { timer } = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
  expect((await overseer.sync()).get('safetyTimer', timer.id).progress.isOpen).toBe(true);
});

test('an overseer can ask the team to check in', async () => {
  const { scenario, team, worker, overseer } = await startOversightScenario();
  await overseer.put(`/requests/${randomUUID()}`, { teamId: team.id, kind: 'checkin', message: 'All well?' });
  await scenario.expectAlerts([worker, 'request']);
});

test('an overseer is not alerted to a new report', async () => {
  const { scenario, org, worker, manager } = await startOversightScenario();
  await worker.put(`/incidents/${randomUUID()}`, org.buildReport({ severity: 5 }));
  expect((await scenario.takeAlerts()).map(({ recipientId }) => recipientId)).toEqual([manager.id]);
});

test('an overseer is warned not to contact someone under duress', async () => {
  const { scenario, worker, manager, responder, overseer } = await startOversightScenario();
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await scenario.expectAlerts([responder, 'duress'], [manager, 'duress']);
  expect((await overseer.sync()).get('duressWarning', worker.id)).toBeDefined();
});

test('overseeing all teams includes one that is created later', async () => {
  const { org, admin } = await startStandardScenario();
  await admin.patch(`/users/${admin.id}`, { oversees: 'all' });
  const team = await org.addTeam('Night shift');
  expect(team.overseerIds).toEqual([admin.id]);
});

test.each([
  ['ending it', { oversees: [] }],
  ['a demotion', { role: 'worker' }],
])('%s takes the team’s records from an overseer', async (_name, body) => {
  const { scenario, worker, responder, admin, overseer } = await startOversightScenario();
  const { sos } = await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);
  const replica = await overseer.sync();
  expect(replica.get('sos', sos.id)).toBeDefined();
  await admin.patch(`/users/${overseer.id}`, body);
  expect((await overseer.sync(replica)).get('sos', sos.id)).toBeUndefined();
});

test('an overseer reads that a lapsed acknowledgement needs renewing', async () => {
  const { scenario, worker, responder, overseer } = await startOversightScenario();
  const { sos, emergencyPath } = await raiseSos(worker);
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.advance(15 * MINUTE_MS);
  await scenario.advance(10 * MINUTE_MS);

  const { progress } = (await overseer.sync()).get('sos', sos.id);
  expect(formatHelpProgress(progress, getTranslator('en'))).toBe('Needs acknowledging again');
  await scenario.expectAlertKindsAmong('sos', 'emergency_reminder');
});

/** The overseer oversees all teams, and `loner` is in none. */
async function startTeamlessScenario() {
  const context = await startOversightScenario();
  await context.admin.patch(`/users/${context.overseer.id}`, { oversees: 'all' });
  return { ...context, loner: await context.org.addUser('Lou Loner', 'worker') };
}

const listWatchedNames = async (actor) =>
  (await actor.get('/watched-emergencies')).items.map(({ subjectName }) => subjectName);

test('only someone who oversees all teams sees the emergency of a person in no team', async () => {
  const { scenario, worker, manager, overseer, loner } = await startTeamlessScenario();
  await Promise.all([raiseSos(loner), raiseSos(worker)]);
  expect(await listWatchedNames(overseer)).toEqual([loner.name]);
  expect(await listWatchedNames(manager)).toEqual([]);
  await scenario.expectAlertKindsAmong('sos');
});

test('an overseer sees who holds an emergency that staff opened in their teams, and none in other teams', async () => {
  const { scenario, org, worker, responder, overseer } = await startOversightScenario();
  const otherTeam = await org.addTeam('Night shift');
  const stranger = await org.addUser('Sid Stranger', 'worker', { teamIds: [otherTeam.id] });
  for (const { id: subjectId } of [worker, stranger]) {
    const { id } = await responder.put(`/emergencies/${randomUUID()}`, { subjectId, note: 'Phoned in' });
    await responder.patch(`/emergencies/${id}`, { action: 'acknowledge' });
  }

  expect((await overseer.get('/watched-emergencies')).items).toMatchObject([
    { subjectName: worker.name, kind: 'staff', holderName: responder.name },
  ]);
  await scenario.expectAlertKindsAmong('staff_opened');
});

test('an overseer under duress keeps the teamless emergencies that they saw, and sees no others', async () => {
  const { scenario, org, overseer, loner } = await startTeamlessScenario();
  await raiseSos(loner);
  await setPins(overseer);
  await enterPin(overseer, DURESS_PIN);
  await raiseSos(await org.addUser('Nia Newcomer', 'worker'));
  expect(await listWatchedNames(overseer)).toEqual([loner.name]);
  await scenario.expectAlertKindsAmong('sos', 'duress');
});

test('a worker cannot be made an overseer', async () => {
  const { admin, worker } = await startStandardScenario();
  const response = await admin.request('PATCH', `/users/${worker.id}`, { oversees: 'all' });
  expect(response.body.detail).toBe('oversees: Only a manager or an admin can oversee teams');
});

test('deleting a team removes it from what people oversee', async () => {
  const { team, admin, overseer } = await startOversightScenario();
  await admin.delete(`/teams/${team.id}`);
  expect((await admin.sync()).get('user', overseer.id).oversees).toEqual([]);
});
