import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { trySignIn } from '../accounts/second-factor-steps';
import { startScenario, startStandardScenario } from '../support/scenario';

const listEvents = ({ logEntries }) => logEntries.filter(({ event }) => event);

test('a failed sign-in is logged with its account and address, and without what was typed', async () => {
  const { scenario, worker } = await startStandardScenario();

  await trySignIn(scenario, worker, { password: 'typed wrongly' });
  await trySignIn(scenario, { email: 'typed-a-password-here' });

  const expected = { event: 'sign_in_failed', code: 'invalid_credentials', address: '127.0.0.1' };
  expect(listEvents(scenario)).toMatchObject([{ ...expected, userId: worker.id }, expected]);
  expect(JSON.stringify(scenario.logEntries)).not.toContain('typed');
});

test('a refused read or write is logged with who asked for what', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const recordId = randomUUID();

  await worker.request('GET', '/readiness');
  await worker.request('GET', `/incidents/${recordId}`);
  await worker.request('PATCH', `/users/${manager.id}`, { role: 'worker' });

  expect(listEvents(scenario)).toMatchObject([
    { event: 'read_refused', userId: worker.id, route: '/readiness' },
    { event: 'read_refused', userId: worker.id, route: '/incidents/:id', recordId },
    { event: 'write_refused', userId: worker.id, recordId: manager.id },
  ]);
});

test("a socket opens only from the server's own origin, PUBLIC_URL or none", async () => {
  const scenario = await startScenario({ environment: { PUBLIC_URL: 'https://safety.example' } });
  async function tryOrigin(origin) {
    const socket = new WebSocket(`${scenario.url.replace('http', 'ws')}/live`, { origin });
    return once(socket, 'open').then(
      () => 'open',
      ({ message }) => message.slice(-3),
    );
  }

  const accepted = await Promise.all([undefined, scenario.url, 'https://safety.example'].map(tryOrigin));
  const refused = await Promise.all(
    ['https://other.example', 'https://safety.example.other.example', 'null'].map(tryOrigin),
  );

  expect([accepted, refused]).toEqual([Array(3).fill('open'), Array(3).fill('403')]);
});
