import { LENGTH_PER_TURN, SendScheduler, SOCKETS_PER_TURN } from '@safety/server/engine/live/send-scheduler';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

function startFanOut(socketCount, { pageCount = 1, pageLength = 1 } = {}) {
  const servedNames = [];
  const createSender = (name) => ({
    canSend: true,
    sendNextPage() {
      servedNames.push(name);
      this.canSend = servedNames.filter((servedName) => servedName === name).length < pageCount;
      return pageLength;
    },
  });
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

test('long pages wait for the next turn once this one is full', () => {
  const { scheduler, createSender, servedNames } = startFanOut(3, { pageLength: LENGTH_PER_TURN / 2 });
  scheduler.send([createSender('responder')]);
  expect(servedNames).toEqual([0, 1]);
});

test('sockets with a backlog take turns, a page each', async () => {
  const { servedNames } = startFanOut(2, { pageCount: 3, pageLength: LENGTH_PER_TURN });
  await expect.poll(() => servedNames).toEqual([0, 1, 0, 1, 0, 1]);
});
