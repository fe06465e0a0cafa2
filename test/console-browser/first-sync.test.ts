import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

/** Opens `path` with a first sync that stalls at the first record of its "people" stage. */
async function openWithStalledSync(scenario, actor, path) {
  const { pages } = await actor.sync(undefined, 1);
  const limit = pages.findIndex(({ stage }) => stage === 'people') + 1;
  const page = await openConsole(scenario, actor, { path: '/account' });
  await page.route(/\/sync\?/, async (route) => {
    const isFirstPage = !route.request().url().includes('cursor=');
    if (isFirstPage) await route.continue({ url: new URL(`/sync?limit=${limit}`, page.url()).href });
  });
  await page.goto(`/console${path}`);
  return page;
}

test('Places says that there are none before the first sync has ended', async () => {
  const { scenario, admin } = await startStandardScenario();
  const page = await openWithStalledSync(scenario, admin, '/places');
  await expect(page.getByText('No places yet')).toBeVisible();
});

test('a person who has not synced yet is shown, but cannot be edited', async () => {
  const { scenario, admin, manager } = await startStandardScenario();
  const page = await openWithStalledSync(scenario, admin, `/people/${manager.id}`);
  await expect(page.getByRole('heading', { name: manager.name })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

test('the review queue does not claim to be empty before its stage has synced', async () => {
  const { scenario, manager } = await startStandardScenario();
  const page = await openWithStalledSync(scenario, manager, '/operations');
  await expect(page.getByText('No open emergencies')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Review queue' })).toContainText('Loading…');
});
