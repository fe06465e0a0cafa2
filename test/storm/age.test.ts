import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { raiseSos, startTimer } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

async function listNewChanges(actor, replica, pageSize = undefined) {
  const pageCount = replica.pages.length;
  return (await actor.sync(replica, pageSize)).pages.slice(pageCount).flatMap(({ changes }) => changes);
}

test('a manager who is given an empty team is sent only that team', async () => {
  const { org, manager } = await startStandardScenario();
  const replica = await manager.sync();
  const { id } = await org.addTeam('Empty team', { managers: [manager] });
  expect(await listNewChanges(manager, replica)).toMatchObject([{ type: 'team', id }]);
});

test('a worker who joins a team is not sent everything again', async () => {
  const { org, admin, team, worker } = await startStandardScenario();
  const { id } = await org.addTeam('Second team');
  const replica = await worker.sync();
  await admin.patch(`/users/${worker.id}`, { teamIds: [team.id, id] });
  expect(await listNewChanges(worker, replica)).toMatchObject([{ type: 'user', id: worker.id }]);
});

/** A manager who has synced is then given the standard team, after `changeTeam` has run. */
async function giveTeamToNewManager({ org, admin, team }, changeTeam) {
  const newManager = await org.addUser('Noor Manager', 'manager');
  const replica = await newManager.sync();
  await changeTeam(newManager);
  await admin.put(`/teams/${team.id}`, { name: team.name, managerIds: [newManager.id], responderIds: [] });
  return { newManager, replica, changes: await listNewChanges(newManager, replica, 1) };
}

test('a manager who gains two teams while offline gets their earlier records without a reset', async () => {
  const context = await startStandardScenario();
  await startTimer(context.worker);
  const { newManager, replica } = await giveTeamToNewManager(context, (manager) =>
    context.org.addTeam('Second team', { managers: [manager] }),
  );
  expect(replica.records).toEqual((await newManager.sync()).records);
  expect(replica.pages.filter(({ reset }) => reset)).toEqual([]);
});

test("a team's new manager does not learn who left it before", async () => {
  const context = await startStandardScenario();
  const { admin, worker } = context;
  const { changes } = await giveTeamToNewManager(context, () =>
    admin.patch(`/users/${worker.id}`, { teamIds: [] }),
  );
  expect(changes.map(({ id }) => id)).not.toContain(worker.id);
});

/** The worker finished a timer 40 days ago, and now moves to another manager's team. */
async function startMoveScenario() {
  const { scenario, org, admin, worker, manager } = await startStandardScenario();
  const newManager = await org.addUser('Noor Manager', 'manager');
  const newTeam = await org.addTeam('New team', { managers: [newManager] });
  await worker.patch((await startTimer(worker)).path, { action: 'finish' });
  await scenario.advance(40 * DAY_MS);
  const readRowVersions = () => scenario.querySql('SELECT xmin FROM safety_timers');
  const earlierVersions = await readRowVersions();
  await (await org.createActor(admin.user)).patch(`/users/${worker.id}`, { teamIds: [newTeam.id] });
  return { org, manager, newManager, earlierVersions, readRowVersions };
}

test('a move to another team rewrites no record that has left sync', async () => {
  const { earlierVersions, readRowVersions } = await startMoveScenario();
  expect(await readRowVersions()).toEqual(earlierVersions);
});

test("a person's old check-ins move to their new manager all the same", async () => {
  const { org, manager, newManager } = await startMoveScenario();
  const exportCheckIns = async ({ user }) =>
    String(await (await org.createActor(user)).get('/exports/check-ins.csv'));
  expect(await exportCheckIns(newManager)).toContain('Wes Worker');
  expect(await exportCheckIns(manager)).not.toContain('Wes Worker');
});

/** One geofence event and one SOS alert, both 100 days old. Returns what is left of them. */
async function countAgedRows({ retentionDays, isSosOpen = false }) {
  const { scenario, org, worker, responder } = await startStandardScenario();
  const { path } = await raiseSos(worker);
  if (!isSosOpen) await responder.patch(path, { action: 'resolve' });
  await scenario.querySql(
    `INSERT INTO geofence_events (org_id, id, geofence_id, geofence_name, user_id, user_name, team_ids, kind, at)
     VALUES ($1, $2, $2, 'Depot', $3, 'Wes Worker', '{}', 'enter', $4)`,
    [org.id, randomUUID(), worker.id, new Date(scenario.clock.getTime())],
  );
  if (retentionDays) await org.admin.patch('/org', { historyRetentionDays: retentionDays });
  await scenario.advance(100 * DAY_MS);
  await scenario.expectAlertKindsAmong('sos');
  return {
    events: (await scenario.querySql('SELECT FROM geofence_events')).length,
    alerts: (await scenario.querySql('SELECT FROM alerts WHERE recipient_id = $1', [responder.id])).length,
  };
}

test.each([
  ['nothing is deleted until an admin sets a period', { retentionDays: null }, { events: 1, alerts: 1 }],
  ['alerts and geofence events are kept for the period', { retentionDays: 101 }, { events: 1, alerts: 1 }],
  [
    'alerts and geofence events are deleted after the period',
    { retentionDays: 99 },
    { events: 0, alerts: 0 },
  ],
  [
    "an open emergency's alert outlasts the period",
    { retentionDays: 99, isSosOpen: true },
    { events: 0, alerts: 1 },
  ],
])('%s', async (_description, options, expected) => {
  expect(await countAgedRows(options)).toEqual(expected);
});
