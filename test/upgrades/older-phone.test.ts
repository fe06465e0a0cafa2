import { randomUUID } from 'node:crypto';
import { accountCommands } from '@safety/core/accounts/commands';
import { formatAlert } from '@safety/core/alerts/wording';
import { getTranslator } from '@safety/core/i18n';
import { parseProblem, Problem } from '@safety/core/problem';
import { sosCommands } from '@safety/core/sos/commands';
import { SECOND_MS, toTimestamp } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { describe, expect, test } from 'vitest';
import { NAIROBI, startSosScenario } from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';
import { START_TIME, startStandardScenario } from '../support/scenario';

const t = getTranslator('en');
const SERVER_WORDING = {
  title: 'Convoy overdue',
  text: 'Five travellers',
  lockScreenText: 'A journey is overdue.',
  urgency: 'emergency',
};

const getCollection = ({ orgId, id }, name) => `${orgId}.${id}.${name}`;

/** Relaunches a phone, offline, with a write that another version of the app queued ahead of everything else. */
async function relaunchWithStoredEntry(scenario, actor, fields) {
  const phone = await startHeadlessPhone(scenario, actor);
  const id = randomUUID();
  const entry = {
    state: 'pending',
    idempotencyKey: id,
    index: 0,
    lane: 'sos',
    params: { id },
    body: {},
    recordType: 'sos',
    recordId: id,
    issuedAt: toTimestamp(START_TIME),
    ...fields,
  };
  await phone.store.write([{ collection: getCollection(actor, 'outbox'), key: id, value: entry }]);
  phone.cutNetwork();
  await phone.launch();
  return phone;
}

test('the server words each alert in its recipient’s language', async () => {
  const { responder } = await startSosScenario();

  await responder.patch('/me', { language: 'fr' });

  expect((await responder.sync()).list('alert')).toMatchObject([
    { wording: { title: 'SOS de Wes Worker', urgency: 'emergency' } },
  ]);
});

test.each([
  ['kind', { kind: 'from_a_later_version', details: {} }],
  [
    'outcome',
    {
      kind: 'all_clear',
      details: { personName: 'Wes', closedByName: 'Ray', outcome: 'from_a_later_version' },
    },
  ],
])('an alert with an unknown %s shows in the server’s wording', (_name, alert) => {
  expect(formatAlert({ ...alert, wording: SERVER_WORDING }, t)).toEqual(SERVER_WORDING);
});

test('a refusal with an unknown code keeps its status and its words', () => {
  const problem = parseProblem({
    type: 'urn:new',
    title: 'New',
    status: 409,
    code: 'from_a_later_version',
    detail: 'Not now.',
  });

  expect(problem).toMatchObject({ status: 409, message: 'Not now.' });
});

test('after an app update, the phone fetches the records whose type it did not know', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const poi = await manager.put(`/pois/${randomUUID()}`, { type: 'site', name: 'Depot', ...NAIROBI });
  const phone = await startHeadlessPhone(scenario, worker);
  await phone.kill();
  const [position] = await phone.store.readCollection(getCollection(worker, 'sync'));
  await phone.store.write([
    { collection: getCollection(worker, 'records'), key: `poi-${poi.id}`, value: undefined },
    {
      collection: getCollection(worker, 'sync'),
      key: 'position',
      value: { ...position, format: 'without pois' },
    },
  ]);

  await phone.launch();
  await phone.waitUntilSynced();

  expect(phone.view.get('poi', poi.id)).toEqual(poi);
});

describe.each([
  ['an unknown command', { command: 'sos.fromALaterVersion' }],
  ['an unknown action', { command: 'sos.update', body: { action: 'from_a_later_version' } }],
  ['a damaged time', { command: 'sos.raise', issuedAt: 'never' }],
])('a stored write with %s', (_name, fields) => {
  test('is set aside, and the next SOS shows and is sent', async () => {
    const { scenario, worker, responder } = await startStandardScenario();
    const phone = await relaunchWithStoredEntry(scenario, worker, fields);

    await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, NAIROBI);

    expect(phone.view.list('sos')).toMatchObject([{ state: 'active' }]);
    await phone.goOnline();
    await scenario.expectAlerts([responder, 'sos']);
    expect(phone.session.outbox.state.getState().setAsideEntries).toHaveLength(1);
  });
});

test('a stored write that the server fails on does not hold back a new SOS', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const phone = await relaunchWithStoredEntry(scenario, worker, {
    command: 'sos.update',
    body: { action: 'resolve' },
  });
  const headers = (request) => ({
    'reply-nonce': request.headers['request-nonce'],
    'server-time': scenario.clock.getTime(),
  });
  phone.interceptRequest = async (request, forward) =>
    request.body?.includes('resolve')
      ? {
          status: 500,
          getHeader: (name) => headers(request)[name],
          body: JSON.stringify(new Problem('internal', 'Failed').toDetails()),
        }
      : forward(request);
  const { recordId } = await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, NAIROBI);

  await phone.goOnline();
  await scenario.advance(5 * SECOND_MS);

  await expect.poll(() => phone.view.get('sos', recordId).progress).not.toBeNull();
  await scenario.expectAlerts([responder, 'sos']);
});

describe('a defect is reported, not taken for a lost connection', () => {
  const replaceBodies = (urlPart, body) => async (request, forward) => {
    const response = await forward(request);
    return request.url.includes(urlPart) ? { ...response, body } : response;
  };

  test('in sync', async () => {
    const { scenario, worker } = await startStandardScenario();
    const phone = await startHeadlessPhone(scenario, worker);
    phone.interceptRequest = replaceBodies('/sync', '{"changes":null}');

    await phone.session.refresh();

    expect(phone.reportedErrors[0]).toBeInstanceOf(TypeError);
  });

  test('in a lane', async () => {
    const { scenario, worker } = await startStandardScenario();
    const phone = await startHeadlessPhone(scenario, worker);
    phone.interceptRequest = replaceBodies('/writes', '{}');

    await Promise.all(
      ['cancel', 'finish'].map((action) =>
        phone.enqueue(timerCommands.updateTimer, { id: randomUUID() }, { action }),
      ),
    );

    await expect.poll(() => phone.reportedErrors[0]).toBeInstanceOf(TypeError);
  });

  test('but a lost connection is not reported', async () => {
    const { scenario, worker } = await startStandardScenario();
    const phone = await startHeadlessPhone(scenario, worker);
    phone.cutNetwork();

    await phone.enqueue(accountCommands.updateMe, {}, { nearbyRadiusKm: 5 });
    await phone.session.refresh();

    expect(phone.reportedErrors).toEqual([]);
  });
});
