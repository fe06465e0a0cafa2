import { listBoardMembers } from '@safety/core/musters/board';
import { buildReadership } from '@safety/core/musters/readership';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { ARRIVAL_CHECK_INTERVAL_MS } from '@safety/server/nearby/follow-positions';
import { purgeHistory } from '@safety/server/alerts/purge-history';
import { mapValues } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { listOwnNotices } from './muster-scenario';
import { CITY, CURFEW, FAR_AWAY, IN_CITY, readNotice, sendNotice } from './notice-scenario';

/** Wes and Ana have a notice. */
async function startNoticeScenario(fields = {}) {
  const context = await startStandardScenario();
  const { scenario, org, team, worker } = context;
  const colleague = await org.addUser('Ana Colleague', 'worker', { teamIds: [team.id] });
  await worker.patch('/me', { pushId: 'wes' });
  await colleague.patch('/me', { pushId: 'ana', language: 'fr' });
  const notice = await sendNotice(context, fields);
  const alerts = await scenario.expectAlerts([worker, 'request'], [colleague, 'request']);
  await scenario.settle();
  const countNotices = async (actor) => (await listOwnNotices(actor, scenario.clock.getTime())).length;
  return { ...context, colleague, notice, alerts, countNotices };
}

async function listReaderNames(manager, { id }) {
  const replica = await manager.sync();
  const readership = buildReadership(
    replica.get('request', id),
    listBoardMembers(replica.list('roster')),
    replica.list('response'),
  );
  return mapValues(readership, (readers) => readers.map(({ member }) => member.name));
}

const findPush = ({ pushes }, pushId) => pushes.find((push) => push.pushId === pushId);

test('the sender sees who has read a notice, and it stays with the reader', async () => {
  const { manager, worker, notice, countNotices } = await startNoticeScenario();
  await readNotice(worker, notice);
  expect(await listReaderNames(manager, notice)).toEqual({ read: ['Wes Worker'], unread: ['Ana Colleague'] });
  expect(await countNotices(worker)).toBe(1);
});

test('reading twice equals reading once', async () => {
  const { scenario, worker, notice } = await startNoticeScenario();
  const response = await readNotice(worker, notice);
  await scenario.advance(MINUTE_MS);
  expect(await readNotice(worker, notice)).toEqual(response);
});

test('a notice cannot show anyone as safe, or be read on their behalf', async () => {
  const { manager, worker, notice } = await startNoticeScenario();
  const sendAnswer = async (actor, answer) =>
    (await actor.request('PUT', `${notice.path}/responses/${worker.id}`, { answer })).status;
  expect([
    await sendAnswer(worker, 'ok'),
    await sendAnswer(manager, 'ok'),
    await sendAnswer(manager, 'read'),
  ]).toEqual([400, 400, 400]);
});

test('reading does not answer a check-in', async () => {
  const { worker, notice } = await startNoticeScenario({ kind: 'checkin' });
  await expect(readNotice(worker, notice)).rejects.toThrow('400');
});

test.each([
  [false, 'normal', 'You have a notice to read.'],
  [true, 'high', 'Urgent notice. Please read it now.'],
])('a notice with urgent=%s is pushed as %s', async (urgent, urgency, text) => {
  const { scenario } = await startNoticeScenario({ urgent });
  expect(findPush(scenario, 'wes').hints).toMatchObject({ urgency, text });
});

test('each person is alerted in their own language', async () => {
  const { alerts } = await startNoticeScenario({ translations: { fr: 'Couvre-feu', es: 'Toque de queda' } });
  expect(
    Object.fromEntries(alerts.map(({ recipientName, details }) => [recipientName, details.subject])),
  ).toEqual({
    'Wes Worker': CURFEW,
    'Ana Colleague': 'Couvre-feu',
  });
});

test('a reminder goes only to those who have not read it', async () => {
  const { scenario, manager, worker, notice } = await startNoticeScenario();
  await readNotice(worker, notice);
  await scenario.advance(MINUTE_MS);
  scenario.pushes.length = 0;
  await manager.patch(notice.path, { action: 'remind' });
  await scenario.settle();
  expect(scenario.pushes).toMatchObject([{ pushId: 'ana' }]);
});

test('a notice ends at its expiry', async () => {
  const expiresAt = toTimestamp(START_TIME + HOUR_MS);
  const { scenario, worker, notice } = await startNoticeScenario({ expiresAt });
  await scenario.advance(2 * HOUR_MS);
  const replica = await worker.sync();
  expect(replica.get('request', notice.id).closedAt).toBe(expiresAt);
  expect(replica.list('alert')).toMatchObject([{ wording: { title: 'Notice ended' } }]);
});

test('a notice that expired while it was queued calls nobody to action', async () => {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  await worker.patch('/me', { pushId: 'wes' });
  await sendNotice(
    context,
    { urgent: true, expiresAt: toTimestamp(START_TIME - HOUR_MS) },
    formatQueuedHeader(2 * HOUR_MS),
  );
  await scenario.settle();
  expect(await scenario.expectAlerts([worker, 'request'])).toMatchObject([{ details: { isClosed: true } }]);
  expect(scenario.pushes).toEqual([]);
});

test('an expiry in the past is refused', async () => {
  await expect(
    sendNotice(await startStandardScenario(), { expiresAt: toTimestamp(START_TIME - 1) }),
  ).rejects.toThrow('must be in the future');
});

test('someone who joins the team gets its notice, until it is withdrawn', async () => {
  const { scenario, org, team, manager, notice, countNotices } = await startNoticeScenario();
  const newcomer = await org.addUser('Nia New', 'worker', { teamIds: [team.id] });
  await scenario.expectAlerts([newcomer, 'request']);
  expect((await listReaderNames(manager, notice)).unread).toContain('Nia New');
  expect(await countNotices(newcomer)).toBe(1);

  await manager.patch(notice.path, { action: 'close' });
  await org.addUser('Lee Late', 'worker', { teamIds: [team.id] });
  expect(await countNotices(newcomer)).toBe(0);
});

/** Two months pass, in which the actors keep renewing their sessions. */
async function skipMonths({ scenario, admin, manager, worker }) {
  await admin.patch('/org', { historyRetentionDays: 30 });
  for (let count = 0; count < 3; count += 1) {
    await scenario.advance(20 * DAY_MS);
    for (const actor of [manager, worker]) actor.token = (await actor.get('/auth/session')).token;
  }
  await purgeHistory(scenario.engine);
}

test('a standing notice and its readers outlast the cache window and the retention of alerts', async () => {
  const context = await startNoticeScenario();
  const { manager, worker, notice, countNotices } = context;
  await readNotice(worker, notice);
  await skipMonths(context);
  expect(await countNotices(worker)).toBe(1);
  expect(await listReaderNames(manager, notice)).toEqual({ read: ['Wes Worker'], unread: ['Ana Colleague'] });
});

test('an old notice leaves sync with all of its records once it is withdrawn', async () => {
  const context = await startNoticeScenario();
  const { manager, worker, notice } = context;
  await readNotice(worker, notice);
  await skipMonths(context);
  const replicas = [await manager.sync(), await worker.sync()];
  await manager.patch(notice.path, { action: 'close' });
  await Promise.all([manager.sync(replicas[0]), worker.sync(replicas[1])]);
  expect(
    replicas.flatMap((replica) =>
      ['request', 'roster', 'response', 'alert'].flatMap((type) => replica.list(type)),
    ),
  ).toEqual([]);
});

test('reports of musters leave notices out', async () => {
  const { manager } = await startNoticeScenario();
  expect((await manager.get('/history/musters')).items).toEqual([]);
});

/** An overseer of two teams. Wes is in the city, Fay is far away, Una shares no position and Otis is off duty. */
async function startAreaScenario() {
  const context = await startStandardScenario();
  const { org, team, admin, worker } = context;
  const drivers = await org.addTeam('Drivers');
  const [overseer, farWorker, unknownWorker, offDutyWorker, stranger] = await Promise.all([
    org.addUser('Cora Country', 'manager'),
    org.addUser('Fay Faraway', 'worker', { teamIds: [drivers.id] }),
    org.addUser('Una Unknown', 'worker', { teamIds: [team.id] }),
    org.addUser('Otis Offduty', 'worker', { teamIds: [team.id] }),
    org.addUser('Sam Stranger', 'worker'),
  ]);
  await admin.patch(`/users/${overseer.id}`, { oversees: [team.id, drivers.id] });
  await Promise.all([
    worker.put('/me/location', IN_CITY),
    stranger.put('/me/location', IN_CITY),
    farWorker.put('/me/location', FAR_AWAY),
    offDutyWorker.patch('/me', { offDuty: true }),
  ]);
  const expectAsked = (...actors) =>
    context.scenario.expectAlerts(...actors.map((actor) => [actor, 'request']));
  return { ...context, manager: overseer, drivers, farWorker, unknownWorker, offDutyWorker, expectAsked };
}

test("an area takes the sender's people who are in it, off duty or of unknown position", async () => {
  const context = await startAreaScenario();
  const { worker, unknownWorker, offDutyWorker, expectAsked } = context;
  await sendNotice(context, { area: CITY });
  await expectAsked(worker, unknownWorker, offDutyWorker);
});

test('the sender can leave out those whose position is unknown', async () => {
  const context = await startAreaScenario();
  await sendNotice(context, { area: CITY, includeUnknown: false, kind: 'muster' });
  await context.expectAsked(context.worker, context.offDutyWorker);
});

test('someone who enters the area gets its notice once', async () => {
  const context = await startAreaScenario();
  const { scenario, worker, farWorker, offDutyWorker, expectAsked } = context;
  await sendNotice(context, { area: CITY, includeUnknown: false });
  await expectAsked(worker, offDutyWorker);
  for (let count = 0; count < 2; count += 1) {
    await farWorker.put('/me/location', IN_CITY);
    await scenario.advance(ARRIVAL_CHECK_INTERVAL_MS);
  }
  await expectAsked(farWorker);
  expect(await listOwnNotices(farWorker, START_TIME)).toHaveLength(1);
});

test('a mark made offline is kept although its person was outside the area when the muster arrived', async () => {
  const context = await startAreaScenario();
  const { manager, worker, farWorker, offDutyWorker, expectAsked } = context;
  const { path } = await sendNotice(context, {
    kind: 'muster',
    area: CITY,
    includeUnknown: false,
    listedUserIds: [farWorker.id],
  });
  await expectAsked(worker, farWorker, offDutyWorker);
  expect(await manager.put(`${path}/responses/${farWorker.id}`, { answer: 'ok' })).toMatchObject({
    answer: 'ok',
  });
});

test('someone in two of the chosen teams is asked once', async () => {
  const context = await startAreaScenario();
  const { admin, team, drivers, worker, farWorker, unknownWorker, offDutyWorker, expectAsked } = context;
  await admin.patch(`/users/${worker.id}`, { teamIds: [team.id, drivers.id] });
  await sendNotice(context, { kind: 'checkin', teamIds: [team.id, drivers.id] });
  await expectAsked(worker, farWorker, unknownWorker, offDutyWorker);
});

test('a request is refused if one of its teams is not managed by the sender', async () => {
  const context = await startStandardScenario();
  const otherTeam = await context.org.addTeam('Drivers');
  await expect(sendNotice(context, { teamIds: [context.team.id, otherTeam.id] })).rejects.toThrow('403');
});

test('a template is shared with other managers, who cannot delete it', async () => {
  const { org, manager } = await startStandardScenario();
  const otherManager = await org.addUser('Otto Other', 'manager');
  const path = `/request-templates/${randomUUID()}`;
  await manager.put(path, { kind: 'notice', message: CURFEW });
  expect((await otherManager.request('DELETE', path)).status).toBe(403);
  expect((await otherManager.sync()).list('requestTemplate')).toMatchObject([{ message: CURFEW }]);
});

test('an area’s notice from someone who oversees all reaches a team that is created later', async () => {
  const context = await startAreaScenario();
  const { org, admin, manager, worker, unknownWorker, offDutyWorker, expectAsked } = context;
  await admin.patch(`/users/${manager.id}`, { oversees: 'all' });
  await sendNotice(context, { area: CITY });
  const visitors = await org.addTeam('Visitors');
  const visitor = await org.addUser('Vic Visitor', 'worker', { teamIds: [visitors.id] });
  await expectAsked(worker, unknownWorker, offDutyWorker, visitor);
});

test('the remaining team’s manager can withdraw a notice once its other team is deleted', async () => {
  const context = await startStandardScenario();
  const { scenario, org, team, admin, manager, worker } = context;
  const sender = await org.addUser('Cora Country', 'manager');
  const drivers = await org.addTeam('Drivers');
  await admin.patch(`/users/${sender.id}`, { oversees: 'all' });
  const { path } = await sendNotice({ ...context, manager: sender }, { teamIds: [team.id, drivers.id] });
  await scenario.expectAlerts([worker, 'request']);
  await admin.delete(`/teams/${drivers.id}`);
  expect((await manager.patch(path, { action: 'close' })).closedAt).not.toBeNull();
});

test('the preview tells someone who oversees all how many people in no team an area leaves out', async () => {
  const { admin, manager } = await startAreaScenario();
  await admin.patch(`/users/${manager.id}`, { oversees: 'all' });
  const reach = await manager.post('/request-previews', { kind: 'notice', area: CITY });
  // Sam, and the standard organization's admin, manager and responder.
  expect(reach).toMatchObject({ recipientCount: 3, teamlessCount: 4 });
});
