import { FIELD_AUDIENCES, RECORD_AUDIENCES } from './record-table';
import { RECORD_TYPES } from '@safety/core/records';
import { uniq } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readCloseCode } from '../support/socket';
import { createUnauthenticatedCallers, getMembers, getOutsiders, mapCallers, MEMBERS } from './callers';
import { createRecords, startAccessScenario, startPopulatedScenario } from './fixture';

const getPeople = (fixture) => ({ ...getMembers(fixture), ...getOutsiders(fixture) });

function expectAudiences(fixture, replicas) {
  const listReaders = (readValue) => Object.keys(replicas).filter((name) => readValue(replicas[name]));
  for (const [type, name, expected] of RECORD_AUDIENCES) {
    const readers = listReaders((replica) => replica.get(type, fixture[name].id));
    expect.soft(readers.sort(), `${type} ${name}`).toEqual(expected.toSorted());
  }
  for (const [type, name, field, expected] of FIELD_AUDIENCES) {
    const readers = listReaders((replica) => get(replica.get(type, fixture[name].id), field));
    expect.soft(readers.sort(), `${name}.${field}`).toEqual(expected.toSorted());
  }
  expect(listReaders(({ pages }) => JSON.stringify(pages).includes(fixture.org.id))).toEqual(MEMBERS);
}

/** Pages arrive in order, so a socket that has a new category has every change before it. */
async function waitForSockets({ admin }, replicas) {
  const body = { name: 'Last', definition: 'The last change', active: true };
  const { id } = await admin.put(`/categories/${randomUUID()}`, body);
  await expect.poll(() => MEMBERS.every((name) => replicas[name].get('category', id))).toBe(true);
}

test('the table has every record type', () => {
  expect(uniq(RECORD_AUDIENCES.map(([type]) => type)).sort()).toEqual(RECORD_TYPES.toSorted());
});

test('a first sync gives each record and field to its audience only', async () => {
  const fixture = await startPopulatedScenario();
  expectAudiences(fixture, await mapCallers(getPeople(fixture), (actor) => actor.sync()));
});

test('a socket that resumes from a cursor gives each record and field to its audience only', async () => {
  const context = await startAccessScenario();
  const synced = await mapCallers(getPeople(context), async (actor) => ({
    actor,
    replica: await actor.sync(),
  }));
  const fixture = await createRecords(context);
  expectAudiences(fixture, await mapCallers(synced, ({ actor, replica }) => actor.openLive(replica)));
});

test.each([
  ['the same', (scenario) => scenario.servers[0]],
  ['another', (scenario) => scenario.startServer()],
])(
  'an open socket on %s process gives each record and field to its audience only',
  async (_name, getServer) => {
    const context = await startAccessScenario();
    const server = await getServer(context.scenario);
    const replicas = await mapCallers(getPeople(context), (actor) => actor.withServer(server).openLive());
    const fixture = await createRecords(context);
    await waitForSockets(fixture, replicas);
    expectAudiences(fixture, replicas);
  },
);

test('the socket refuses every unusable token', async () => {
  const context = await startAccessScenario();
  const callers = await createUnauthenticatedCallers(context, context.worker);
  expect(
    await mapCallers(callers, ({ token }) => readCloseCode(context.scenario, JSON.stringify({ token }))),
  ).toEqual({ revoked: 4401, expired: 4401, lapsed: 4401, forged: 4401, anonymous: 4401 });
});
