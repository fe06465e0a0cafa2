import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { RECENT_CONTACT_MS } from '@safety/server/emergencies/staff';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { NAIROBI, registerPushToken, startTimer } from './support';

const readSosChannels = async (actor) => (await actor.get('/me/cover')).sos[0].people[0].channels;

test('a worker sees who would be alerted for a missed timer, and when', async () => {
  const { worker } = await startStandardScenario();
  const { timer } = await worker.get('/me/cover');
  expect(timer.map(({ offsetMs, people }) => [offsetMs / MINUTE_MS, people[0].name])).toEqual([
    [0, 'Mia Manager'],
    [10, 'Ray Responder'],
    [12, 'Ada Admin'],
  ]);
});

test('worker and admin are told beforehand that the only responder has no working device', async () => {
  const { worker, responder, admin } = await startStandardScenario();
  expect((await worker.get('/me/cover')).sos[0]).toMatchObject({ personCount: 1, reachableCount: 0 });
  expect((await admin.get('/readiness')).gaps).toContainEqual(
    expect.objectContaining({ kind: 'unreachable_person', id: responder.id, name: responder.name }),
  );
});

test('a push token makes a responder reachable', async () => {
  const { worker, responder } = await startStandardScenario();
  await registerPushToken(responder);
  expect(await readSosChannels(worker)).toEqual(['push']);
});

test('contact from the app makes a responder reachable for a few minutes only', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await responder.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  await expect.poll(() => readSosChannels(worker)).toEqual(['app']);
  await scenario.advance(RECENT_CONTACT_MS + 1);
  expect(await readSosChannels(worker)).toEqual([]);
});

test("a responder's own cover leaves them out", async () => {
  const { responder, admin } = await startStandardScenario();
  const { sos } = await admin.get(`/users/${responder.id}/cover`);
  expect(sos).toMatchObject([{ group: 'admins', offsetMs: 0 }]);
});

test('readiness lists an unstaffed team, a missing emergency number and a person in no team', async () => {
  const { org, manager, responder, admin } = await startStandardScenario();
  await Promise.all([manager, responder, admin].map(registerPushToken));
  await org.addTeam('Night shift');
  await org.addUser('Lou Loner', 'worker');
  const { gaps } = await admin.get('/readiness');
  // The gaps that other features add come after these.
  expect(gaps.slice(0, 4).map(({ kind, name }) => [kind, name])).toEqual([
    ['team_without_responder', 'Night shift'],
    ['team_without_manager', 'Night shift'],
    ['no_emergency_number', 'Relief Works'],
    ['person_without_team', 'Lou Loner'],
  ]);
});

test('a push token does not count while notifications are denied', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await registerPushToken(responder);
  await responder.put('/me/location', { ...NAIROBI, accuracyM: 10, hasNotifications: false });
  await scenario.advance(3 * HOUR_MS);
  expect(await readSosChannels(worker)).toEqual([]);
});

test('email does not count for someone who has no password and no session', async () => {
  const { url: SMTP_URL } = await startSmtpReceiver();
  const { scenario, worker, responder } = await startStandardScenario({ environment: { SMTP_URL } });
  expect(await readSosChannels(worker)).toEqual(['email']);
  await responder.post('/auth/sign-out');
  await scenario.querySql('UPDATE credentials SET password_hash = NULL WHERE user_id = $1', [responder.id]);
  expect(await readSosChannels(worker)).toEqual([]);
});

test('a missed timer does not wait on a manager who is off duty', async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  await Promise.all([manager, responder].map(registerPushToken));
  await manager.patch('/me', { offDuty: true });
  await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed'], [responder, 'escalation']);
});
