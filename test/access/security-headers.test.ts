import { expect, test } from 'vitest';
import { startScenario, startStandardScenario } from '../support/scenario';

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

test.each([
  ['an answer', '/sync', 200],
  ['a refusal', '/readiness', 403],
  ['an unknown route', '/nothing', 404],
  ['a path that cannot be decoded', '/incidents/%E0', 400],
])('%s may not be cached, framed, sniffed or run as a page', async (_description, path, expectedStatus) => {
  const { worker } = await startStandardScenario();
  const { status, headers } = await worker.request('GET', path);
  expect(status).toBe(expectedStatus);
  expect(Object.fromEntries(headers)).toMatchObject(API_HEADERS);
});

test('the console may load scripts and data from its own origin only, and may not be framed', async () => {
  const { headers } = await (await startScenario()).request('GET', '/console/');
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "connect-src 'self' blob:",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ]),
  );
});

test('a page on another origin may not read an answer', async () => {
  const { worker } = await startStandardScenario();
  const { headers } = await worker.request('GET', '/sync', undefined, { origin: 'https://other.example' });
  expect(headers.get('access-control-allow-origin')).toBeNull();
});
