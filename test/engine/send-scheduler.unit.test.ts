import { SendScheduler, SOCKETS_PER_TURN } from '@safety/server/engine/live/send-scheduler';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

function startFanOut(socketCount) {
  const servedNames = [];
  const createSender = (name) => ({ sendPending: () => servedNames.push(name) });
  const scheduler = new SendScheduler();
  scheduler.send(range(socketCount).map(createSender));
  return { scheduler, createSender, servedNames };
}

test('a large fan-out reaches every socket once', async () => {
  const { servedNames } = startFanOut(3 * SOCKETS_PER_TURN + 1);
  await expect.poll(() => servedNames).toEqual(range(3 * SOCKETS_PER_TURN + 1));
});

test('a small send overtakes the rest of a large fan-out', () => {
  const { scheduler, createSender, servedNames } = startFanOut(3 * SOCKETS_PER_TURN);
  scheduler.send([createSender('responder')]);
  expect(servedNames.indexOf('responder')).toBe(SOCKETS_PER_TURN);
});
