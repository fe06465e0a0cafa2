import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addVerifiedIncident } from '../incidents/fixtures';
import { startMusterScenario } from '../musters/muster-scenario';
import { START_TIME, startStandardScenario } from '../support/scenario';

/** Sends each `[member, answer]` one minute after the previous one. */
async function answerEachMinute({ scenario, sendAnswer }, ...answers) {
  for (const [member, answer] of answers) {
    await scenario.advance(MINUTE_MS);
    await sendAnswer(member, answer);
  }
  await scenario.expectAlertKindsAmong('all_clear', 'help');
}

const readSummary = async (manager) => (await manager.get('/history/musters')).items[0];

test('the time to account for everyone ends with the last person, not with a repeated answer', async () => {
  const context = await startMusterScenario();
  const { worker, colleague, manager } = context;
  await answerEachMinute(context, [worker, 'ok'], [colleague, 'ok'], [worker, 'ok']);
  expect(await readSummary(manager)).toMatchObject({
    accountedCount: 2,
    totalCount: 2,
    timeToAccountMs: 2 * MINUTE_MS,
  });
});

test('a person who called for help is accounted for only once they are safe again', async () => {
  const context = await startMusterScenario();
  const { worker, colleague, manager } = context;
  await answerEachMinute(context, [worker, 'ok'], [colleague, 'ok'], [worker, 'help']);
  expect(await readSummary(manager)).toMatchObject({ accountedCount: 1, timeToAccountMs: null });
  await answerEachMinute(context, [worker, 'ok']);
  expect(await readSummary(manager)).toMatchObject({ accountedCount: 2, timeToAccountMs: 4 * MINUTE_MS });
});

test('an answer after closing does not complete a muster', async () => {
  const context = await startMusterScenario();
  const { worker, colleague, manager, path } = context;
  await answerEachMinute(context, [worker, 'ok']);
  await manager.patch(path, { action: 'close' });
  await answerEachMinute(context, [colleague, 'ok']);
  expect(await readSummary(manager)).toMatchObject({ accountedCount: 1, timeToAccountMs: null });
});

test("an admin's figures count a drill apart", async () => {
  const context = await startMusterScenario({ drill: true });
  await answerEachMinute(context, [context.worker, 'ok'], [context.colleague, 'ok']);
  expect(await context.admin.get('/history/figures/musters')).toMatchObject({
    real: { total: { count: 0 } },
    drills: { total: { count: 1, timedCount: 1, medianMs: 2 * MINUTE_MS } },
  });
});

test('the report says who was asked and reminded, and who answered', async () => {
  const context = await startMusterScenario();
  const { worker, colleague, manager, path, request } = context;
  await answerEachMinute(context, [worker, 'ok']);
  await manager.patch(path, { action: 'remind' });
  const [alertedAt, later] = [START_TIME, START_TIME + MINUTE_MS].map(toTimestamp);
  expect((await manager.get(`/history/musters/${request.id}`)).members).toMatchObject([
    { name: colleague.name, group: 'noResponse', alertedAt, remindedAt: later, answers: [] },
    { name: worker.name, group: 'safe', alertedAt, remindedAt: null, answers: [{ answer: 'ok', at: later }] },
  ]);
});

test.for(['admin', 'manager'])('an uninvolved %s can neither list nor open a muster', async (role) => {
  const { org, request } = await startMusterScenario();
  const outsider = await org.addUser('Olga Outsider', role);
  expect((await outsider.get('/history/musters')).items).toEqual([]);
  expect((await outsider.request('GET', `/history/musters/${request.id}`)).status).toBe(404);
});

test("a check-in across teams shows each manager their own teams' people, once each", async () => {
  const context = await startStandardScenario();
  const { scenario, org, admin, team, manager, worker } = context;
  const otherManager = await org.addUser('Omar Manager', 'manager');
  const otherTeam = await org.addTeam('Drivers', { managers: [manager, otherManager] });
  const colleague = await org.addUser('Ana Colleague', 'worker', { teamIds: [team.id] });
  await admin.patch(`/users/${worker.id}`, { teamIds: [team.id, otherTeam.id] });
  const incident = await addVerifiedIncident(context);
  const { id } = await manager.put(`/incidents/${incident.id}/check-ins/${randomUUID()}`, {
    message: 'Are you safe?',
    userIds: [worker.id, colleague.id],
  });
  await colleague.put(`/requests/${id}/responses/${colleague.id}`, { answer: 'ok' });
  await scenario.expectAlertCounts({ request: 2 });

  expect(await readSummary(manager)).toMatchObject({ totalCount: 2, accountedCount: 1 });
  expect(await otherManager.get(`/history/musters/${id}`)).toMatchObject({
    summary: { totalCount: 1, accountedCount: 0 },
    members: [{ name: worker.name }],
  });
});
