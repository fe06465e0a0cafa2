import { expect, test } from 'vitest';
import { startScenario } from '../support/scenario';

test.each(['/', '/console', '/console/people/some-id'])(
  '%s leads to the console page, which is revalidated',
  async (path) => {
    const scenario = await startScenario();
    const { body, headers } = await scenario.request('GET', path);
    expect(body.toString()).toContain('<div id="root">');
    expect(headers.get('cache-control')).toBe('no-cache');
  },
);

test('an asset is cached as immutable', async () => {
  const scenario = await startScenario();
  const [scriptPath] = (await scenario.request('GET', '/console/')).body
    .toString()
    .match(/\/console\/assets\/[^"]+\.js/);
  expect((await scenario.request('GET', scriptPath)).headers.get('cache-control')).toContain('immutable');
});

test('a missing asset is an uncached 404, not the page', async () => {
  const scenario = await startScenario();
  const { status, headers } = await scenario.request('GET', '/console/assets/from-an-older-build.js');
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('an asset name cannot leave the build directory', async () => {
  const scenario = await startScenario();
  expect((await scenario.request('GET', '/console/assets/..%2F..%2Fpackage.json')).status).toBe(403);
});
