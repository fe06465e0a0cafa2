import { musterCommands } from '@safety/core/musters/commands';
import { MINUTE_MS } from '@safety/core/time';
import { buildUser } from '@safety/server/accounts/users';
import { FAN_OUT_TIMEOUT_MS, MEMBERS_PER_JOB } from '@safety/server/musters/fan-out';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { CITY, FAR_AWAY, readNotice, sendNotice } from './notice-scenario';

const MEMBER_COUNT = 2 * MEMBERS_PER_JOB + 1;

async function startLargeTeamScenario() {
  const context = await startStandardScenario();
  const { scenario, org, team } = context;
  await scenario.engine.writer.runTask(org.id, 'bulk', {
    run(tx) {
      for (const index of range(MEMBER_COUNT - 1))
        tx.insert(
          'user',
          buildUser({
            id: randomUUID(),
            orgId: org.id,
            email: null,
            displayName: `Worker ${index}`,
            role: 'worker',
            teamIds: [team.id],
          }),
        );
    },
  });
  const countAlerts = async (condition = 'true') =>
    (await scenario.querySql(`SELECT FROM alerts WHERE kind = 'request' AND ${condition}`)).length;
  return { ...context, countAlerts };
}

/** Commits a send's first job only, as a process that dies right afterwards does. */
function commitFirstJob({ scenario, org, team, manager }) {
  const { engine } = scenario;
  const { command, ...handler } = engine.features
    .flatMap(({ commands = [] }) => commands)
    .find((candidate) => candidate.command === musterCommands.sendRequest);
  const viewer = { orgId: org.id, userId: manager.id, displayName: manager.name, managedTeamIds: [team.id] };
  const params = { id: randomUUID() };
  const body = command.body.parse({ kind: 'muster', message: 'Fire', teamId: team.id });
  return engine.writer
    .runTask(org.id, 'safety', {
      run: (tx) => handler.run(tx, { viewer, params, body, prepared: [], issuedAt: tx.timestamp }),
    })
    .then(() => params.id);
}

test('all alerts of a large send exist when it answers', async () => {
  const context = await startLargeTeamScenario();
  await sendNotice(context);
  await context.scenario.expectAlertCounts({ request: MEMBER_COUNT });
});

test('an SOS is committed between the jobs of a large send', async () => {
  const context = await startLargeTeamScenario();
  const { scenario, worker } = context;
  await commitFirstJob(context);
  await scenario.advance(FAN_OUT_TIMEOUT_MS);
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.expectAlertCounts({ request: MEMBERS_PER_JOB, sos: 1 });
});

test('a large send whose process died is completed by its deadline', async () => {
  const context = await startLargeTeamScenario();
  const { scenario, team, worker } = context;
  const id = await commitFirstJob(context);
  expect((await worker.sync()).get('request', id).broadcastTeamIds).toEqual([team.id]);
  for (let jobCount = 0; jobCount < 3; jobCount += 1) await scenario.advance(FAN_OUT_TIMEOUT_MS);
  await scenario.expectAlertCounts({ request: MEMBER_COUNT });
  expect((await worker.sync()).get('request', id).broadcastTeamIds).toEqual([]);
});

test('a reminder and a withdrawal reach all of a large notice', async () => {
  const context = await startLargeTeamScenario();
  const { scenario, manager, worker, countAlerts } = context;
  const notice = await sendNotice(context);
  await readNotice(worker, notice);
  await scenario.advance(MINUTE_MS);
  await manager.patch(notice.path, { action: 'remind' });
  expect(await countAlerts('notified_at > created_at')).toBe(MEMBER_COUNT - 1);
  await manager.patch(notice.path, { action: 'close' });
  expect(await countAlerts("details ? 'isClosed'")).toBe(MEMBER_COUNT);
  await scenario.expectAlertCounts({ request: MEMBER_COUNT });
});

test('someone who joins the team during a broadcast can answer the muster that their phone shows', async () => {
  const context = await startLargeTeamScenario();
  const { scenario, org, team } = context;
  const id = await commitFirstJob(context);
  const newcomer = await org.addUser('Nia New', 'worker', { teamIds: [team.id] });
  await newcomer.put(`/requests/${id}/responses/${newcomer.id}`, { answer: 'ok' });
  await scenario.expectAlerts([newcomer, 'request']);
});

test('a large send to an area is broadcast only to the teams that it asks whole', async () => {
  const context = await startLargeTeamScenario();
  const { scenario, org, team, manager } = context;
  const drivers = await org.addTeam('Drivers', { managers: [manager] });
  await org.addUser('Dee Driver', 'worker', { teamIds: [drivers.id] });
  const farWorker = await org.addUser('Fay Faraway', 'worker', { teamIds: [drivers.id] });
  await farWorker.put('/me/location', FAR_AWAY);
  expect((await sendNotice(context, { area: CITY })).broadcastTeamIds).toEqual([team.id]);
  await scenario.expectAlertCounts({ request: MEMBER_COUNT + 1 });
});
