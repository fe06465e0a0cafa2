import { Api, UnreachableError } from '@safety/client/api';
import { HEADERS } from '@safety/core/headers';
import { expect, test } from 'vitest';
import { createFrozenClock } from '../../dev/movable-clock';

function requestWithAnswer(status, body) {
  const transport = {
    sendRequest: async ({ headers }) => ({
      status,
      body,
      getHeader: (name) => (name === HEADERS.replyNonce ? headers[HEADERS.requestNonce] : null),
    }),
  };
  const api = new Api({ serverUrl: 'https://safety.example', transport, clock: createFrozenClock(0) });
  return api.sendRequest({ method: 'POST', path: '/auth/sign-in' });
}

test.each([
  [200, ''],
  [200, '{"token":"ab'],
  [403, ''],
])('a %i whose body is cut off at %j counts as no answer', async (status, body) => {
  await expect(requestWithAnswer(status, body)).rejects.toBeInstanceOf(UnreachableError);
});

test('a 204 needs no body', async () => {
  await expect(requestWithAnswer(204, '')).resolves.toMatchObject({ body: undefined });
});
