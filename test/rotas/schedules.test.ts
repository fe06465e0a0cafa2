import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, toTimestamp } from '@safety/core/time';
import { listOnDutyIds } from '@safety/server/rotas/on-duty';
import { expect, test } from 'vitest';
import { START_TIME } from '../support/scenario';
import { DRIVER_NUMBER, startTextsScenario } from '../texts/support';
import { saveRota, startRotaScenario } from './support';

const getTimestamp = (offsetMs) => toTimestamp(START_TIME + offsetMs);
const buildOverride = (actor) => ({
  userId: actor.id,
  startsAt: getTimestamp(0),
  endsAt: getTimestamp(HOUR_MS),
});
const createOverridePath = (rota) => `/schedules/${rota.id}/overrides/${randomUUID()}`;

async function listGapDescriptions(admin, kind) {
  const { gaps } = await admin.get('/readiness');
  return gaps.filter((gap) => gap.kind === kind).map(({ description }) => description);
}

test('a member’s record says who is on duty, and lists only their own next shifts', async () => {
  const { first, second, rota } = await startRotaScenario();
  const { onDuty, nextShifts } = (await second.sync()).get('schedule', rota.id);
  expect(onDuty).toEqual({ userId: first.id, name: first.name, endsAt: getTimestamp(DAY_MS) });
  expect(nextShifts.map(({ startsAt }) => startsAt)).toEqual(
    [1, 3, 5, 7].map((days) => getTimestamp(days * DAY_MS)),
  );
});

test('the only person on a rota is on duty without an end', async () => {
  const { first, admin, rota } = await startRotaScenario();
  expect((await saveRota(admin, [first], { id: rota.id })).onDuty.endsAt).toBeNull();
});

test('a hand-off leaves only its own alert unread', async () => {
  const { scenario, first, second } = await startRotaScenario();
  await scenario.advance(DAY_MS);
  await scenario.expectAlerts([first, 'duty_ended'], [second, 'duty_started']);
  const unreadAlerts = (await first.sync()).list('alert').filter(({ ackAt }) => !ackAt);
  expect(unreadAlerts).toMatchObject([{ kind: 'duty_ended', details: { isRelieved: true } }]);
});

test('someone with only a basic phone is texted when their shift starts', async () => {
  const { scenario, admin, driver, listTextsTo } = await startTextsScenario();
  await admin.patch(`/users/${driver.id}`, { role: 'responder' });
  await saveRota(admin, [driver]);
  await scenario.expectAlerts([driver, 'duty_started']);
  expect(await listTextsTo(DRIVER_NUMBER)).toEqual([expect.stringContaining('Your shift has started')]);
});

test('a stand-in cannot give themselves more duty', async () => {
  const { responder, admin, rota } = await startRotaScenario();
  const override = {
    userId: responder.id,
    startsAt: getTimestamp(HOUR_MS),
    endsAt: getTimestamp(2 * HOUR_MS),
  };
  await admin.put(createOverridePath(rota), override);
  expect((await responder.request('PUT', createOverridePath(rota), override)).status).toBe(403);
});

test('a member takes duty once however often they ask, and it returns when the override ends', async () => {
  const { scenario, org, team, first, second, rota } = await startRotaScenario();
  const path = createOverridePath(rota);
  await second.put(path, buildOverride(second));
  expect((await second.put(path, buildOverride(second))).overrides).toHaveLength(1);
  await scenario.expectAlerts([first, 'duty_ended'], [second, 'duty_started']);
  const task = { run: (tx) => listOnDutyIds(tx, [team.id]) };
  expect(await scenario.engine.writer.runTask(org.id, 'routine', task)).toEqual([second.id]);
  await scenario.advance(HOUR_MS);
  await scenario.expectAlerts([second, 'duty_ended'], [first, 'duty_started']);
});

test('a member cannot put someone else on duty', async () => {
  const { first, second, rota } = await startRotaScenario();
  expect((await first.request('PUT', createOverridePath(rota), buildOverride(second))).status).toBe(403);
});

test('invalid rotas are refused with the field at fault', async () => {
  const { worker, first, admin } = await startRotaScenario();
  await expect(saveRota(admin, [first], { timeZone: 'Mars/Olympus' })).rejects.toThrow('timeZone: ');
  await expect(saveRota(admin, [first], { startsAtLocal: '2030-03-04T08:00Z' })).rejects.toThrow(
    'startsAtLocal',
  );
  await expect(saveRota(admin, [worker])).rejects.toThrow('userIds: Wes Worker is not an active responder');
});

test('a rota or policy that is in use cannot be deleted', async () => {
  const { admin, rota, policy } = await startRotaScenario();
  expect((await admin.request('DELETE', `/schedules/${rota.id}`)).status).toBe(409);
  expect((await admin.request('DELETE', `/escalation-policies/${policy.id}`)).status).toBe(409);
});

test('removing a person is warned of, and leaves a gap in the calendar and in Readiness', async () => {
  const { second, admin, rota } = await startRotaScenario();
  expect((await admin.get(`/users/${second.id}/removal-warnings`)).items).toEqual([
    'Their next shift on the rota “Duty officer” is Tue 5 Mar, 08:00 (UTC).',
  ]);
  await admin.delete(`/users/${second.id}`);
  const { gaps } = await admin.get(`/schedules/${rota.id}/shifts?until=${getTimestamp(3 * DAY_MS)}`);
  expect(gaps).toEqual([{ startsAt: getTimestamp(DAY_MS), endsAt: getTimestamp(2 * DAY_MS) }]);
  expect(await listGapDescriptions(admin, 'rota_gap')).toEqual([
    'Rota “Duty officer” has nobody on duty from Tue 5 Mar, 08:00 (UTC)',
  ]);
});

test('Readiness warns of someone coming on duty who cannot be reached', async () => {
  const { second, admin } = await startRotaScenario();
  await second.patch('/me', { pushId: null });
  expect(await listGapDescriptions(admin, 'unreachable_person')).toContain(
    'Sam Second has no working device, and is on duty on “Duty officer” from Tue 5 Mar, 08:00 (UTC)',
  );
});

test('Readiness warns of hours that no rota of a policy covers', async () => {
  const { admin } = await startRotaScenario({
    hours: [{ days: [1, 2, 3, 4, 5], from: '08:00', to: '18:00' }],
  });
  expect(await listGapDescriptions(admin, 'policy_gap')).toEqual([
    'No rota of policy “Duty first” runs from Mon 4 Mar, 18:00 (UTC), so its alarms go to all responders',
  ]);
});

test('erasing the person on duty leaves their name on no rota', async () => {
  const { first, admin, rota } = await startRotaScenario();
  await admin.delete(`/users/${first.id}/personal-data`);
  expect((await admin.sync()).get('schedule', rota.id).onDuty).toBeNull();
});
