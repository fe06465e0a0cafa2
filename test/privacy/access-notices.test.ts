import { randomUUID } from 'node:crypto';
import { buildUser } from '@safety/server/accounts/users';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, findOpenEmergency, raiseSos, setPins } from '../emergencies/support';
import { planJourney } from '../journeys/support';
import { startRotaScenario } from '../rotas/support';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

const WEBHOOK = { name: 'Alarm centre', url: 'http://127.0.0.1:9/hook', events: ['emergency.opened'] };

async function listNotices(actor) {
  return (await actor.sync())
    .list('accessNotice')
    .map(({ readers, accountChange, changedBy }) =>
      [accountChange, ...readers.map(({ name }) => name), changedBy?.name].filter(Boolean).join(' / '),
    );
}

const listReaderNames = async (actor) =>
  (await actor.get('/me/position-readers')).items.map(({ name }) => name);

const editManagers = ({ admin, team }, edit) =>
  admin.patch(`/teams/${team.id}`, { managerIds: { added: [], removed: [], ...edit } });

test('an admin who makes themselves a manager cannot take the notice back', async () => {
  const context = await startStandardScenario();
  const { admin, worker, team } = context;
  await editManagers(context, { added: [admin.id] });

  await editManagers(context, { removed: [admin.id] });
  await admin.delete(`/teams/${team.id}`);

  expect(await listNotices(worker)).toEqual(['Ada Admin']);
});

test.each([
  ['oversight', ({ admin }) => admin.patch(`/users/${admin.id}`, { oversees: 'all' }), 'Ada Admin'],
  [
    'a second team',
    async ({ org, admin, manager, worker, team }) => {
      const { id } = await org.addTeam('Watchlist', { managers: [admin, manager] });
      await admin.patch(`/users/${worker.id}`, { teamIds: [team.id, id] });
    },
    'Ada Admin',
  ],
  [
    'a webhook',
    ({ admin }) => admin.put(`/channels/webhooks/${randomUUID()}`, WEBHOOK),
    'Alarm centre (127.0.0.1:9)',
  ],
  [
    'an SMS gateway',
    ({ admin }) =>
      admin.put('/channels/sms', { method: 'GET', url: 'http://127.0.0.1:9/?to={to}&text={text}' }),
    'SMS gateway',
  ],
])('access through %s is announced and listed', async (_name, grantAccess, readerName) => {
  const context = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  await grantAccess(context);
  expect(await listNotices(context.worker)).toEqual([readerName]);
  expect(await listReaderNames(context.worker)).toEqual([readerName, 'Mia Manager'].sort());
});

test('a reactivated manager is announced', async () => {
  const { admin, manager, worker } = await startStandardScenario();
  await admin.patch(`/users/${manager.id}`, { active: false });
  expect(await listReaderNames(worker)).toEqual([]);
  await admin.patch(`/users/${manager.id}`, { active: true });
  expect(await listNotices(worker)).toEqual(['Mia Manager']);
});

test('a change that gives nobody new access is not announced', async () => {
  const { admin, manager, worker, team } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  await admin.patch(`/teams/${team.id}`, { name: 'Renamed' });
  await admin.patch(`/users/${manager.id}`, { oversees: 'all' });
  await admin.put(`/channels/webhooks/${randomUUID()}`, { ...WEBHOOK, events: ['incident.verified'] });
  expect(await listNotices(worker)).toEqual([]);
});

test.each([
  [
    'password / Mia Manager / Ada Admin',
    (admin, path) => admin.patch(path, { password: 'another long passphrase' }),
  ],
  ['link / Mia Manager / Ada Admin', (admin, path) => admin.post(`${path}/password-link`)],
  ['email / Mia Manager', (admin, path) => admin.patch(path, { email: 'ada-again@example.org' })],
  ['phone / Mia Manager', (admin, path) => admin.patch(path, { phone: '+254700000007' })],
])(
  "a manager and their members are told of a change to the manager's account: %s",
  async (expected, change) => {
    const { org, admin, manager, worker } = await startStandardScenario();
    await change(admin, `/users/${manager.id}`);
    expect(await listNotices(worker)).toEqual([expected]);
    expect(await listNotices(await org.createActor(manager.user))).toEqual([expected]);
  },
);

test("a new person's first password is not announced", async () => {
  const { scenario, admin } = await startStandardScenario();
  const fields = { email: 'nia@example.org', displayName: 'Nia New', role: 'worker', teamIds: [] };
  await admin.put(`/users/${randomUUID()}`, { ...fields, password: 'another long passphrase' });
  expect(await scenario.querySql('SELECT FROM access_notices')).toEqual([]);
});

test('someone under duress is told only once it has ended', async () => {
  const context = await startStandardScenario();
  const { scenario, admin, worker, responder } = context;
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);

  await editManagers(context, { added: [admin.id] });

  expect(await listNotices(worker)).toEqual([]);
  expect((await worker.get('/me/data')).accessNotices).toEqual([]);
  const { id } = await findOpenEmergency(responder);
  await responder.patch(`/emergencies/${id}`, { action: 'close', outcome: 'assisted' });
  expect(await listNotices(worker)).toEqual(['Ada Admin']);
  await scenario.expectAlertKindsAmong('duress', 'all_clear');
});

test('a large team shares its notices', async () => {
  const context = await startStandardScenario();
  const { scenario, org, admin, team } = context;
  const fields = { orgId: org.id, email: null, displayName: 'Member', role: 'worker', teamIds: [team.id] };
  await scenario.engine.writer.runTask(org.id, 'bulk', {
    run: (tx) => range(499).forEach(() => tx.insert('user', buildUser({ id: randomUUID(), ...fields }))),
  });
  await scenario.querySql(
    'INSERT INTO presence (org_id, user_id, last_contact_at) SELECT org_id, id, now() FROM users ON CONFLICT DO NOTHING',
  );

  await editManagers(context, { added: [admin.id] });

  const rows = await scenario.querySql('SELECT cardinality(subject_ids) AS count FROM access_notices');
  expect(rows.map(({ count }) => count)).toEqual([100, 100, 100, 100, 100]);
});

test("erasure removes a reader's name from notices", async () => {
  const { admin, manager, worker } = await startStandardScenario();
  await admin.post(`/users/${manager.id}/password-link`);
  await admin.delete(`/users/${manager.id}/personal-data`);
  expect(await listNotices(worker)).toEqual(['link / Erased person / Ada Admin']);
});

test("an off-duty worker's list names the managers who can read her closed SOS", async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await worker.patch('/me', { offDuty: true });
  const { path } = await raiseSos(worker);
  await worker.patch(path, { action: 'resolve' });
  await scenario.expectAlertKindsAmong('sos', 'all_clear');

  expect((await worker.get('/me/position-disclosures')).items).toMatchObject([
    { recipientNames: expect.arrayContaining([responder.name]), readerNames: ['Mia Manager'] },
  ]);
});

test('someone who has never signed in is told nothing of the set-up', async () => {
  const context = await startStandardScenario();
  const { org, admin, team } = context;
  const fields = { email: 'nia@example.org', displayName: 'Nia New', role: 'worker', teamIds: [] };
  const { id } = await admin.put(`/users/${randomUUID()}`, fields);

  const user = await admin.patch(`/users/${id}`, { teamIds: [team.id], phone: '+254700000007' });
  await editManagers(context, { added: [admin.id] });

  expect(await listNotices(await org.createActor(user))).toEqual([]);
});

test('someone who signs in without a password is told when an admin sets one', async () => {
  const { scenario, org, admin, worker } = await startStandardScenario();
  await scenario.querySql('UPDATE credentials SET password_hash = NULL WHERE user_id = $1', [worker.id]);
  await admin.patch(`/users/${worker.id}`, { password: 'another long passphrase' });
  expect(await listNotices(await org.createActor(worker.user))).toEqual([
    'password / Wes Worker / Ada Admin',
  ]);
});

test('a traveller is told once of a person on duty who can read their trail', async () => {
  const { scenario, worker, first } = await startRotaScenario();

  for (const title of ['Outward', 'Return']) {
    const { path } = await planJourney(scenario, worker, [worker], { title });
    await worker.patch(path, { action: 'depart' });
    await worker.patch(path, { action: 'cancel' });
  }

  expect(await listNotices(worker)).toEqual([first.name]);
});
