import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { openRailEntry, signIn } from './support/actions';
import { expect } from './support/expect';
import { openIsolatedConsole } from './support/open-console';

test('a console signs out after 30 unused minutes, but not while it shows Operations', async () => {
  const { scenario, manager } = await startStandardScenario();
  const page = await openIsolatedConsole(scenario, manager);
  const warning = page.getByText('You will be signed out within 2 minutes');
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('heading', { level: 1, name: 'Operations' })).toBeVisible();
  await page.clock.fastForward(60 * MINUTE_MS);

  await openRailEntry(page, 'Incidents');
  await page.clock.fastForward(29 * MINUTE_MS);
  await expect(warning).toBeVisible();
  await page.keyboard.press('Shift');
  await expect(warning).toBeHidden();
  await page.clock.fastForward(30 * MINUTE_MS);

  await expect(page.getByText('You were signed out after 30 minutes without use')).toBeVisible();
  expect((await manager.request('GET', '/sync')).status).toBe(401);
  await signIn(page, manager.email, TEST_PASSWORD);
  await expect(page.getByRole('heading', { level: 1, name: 'Incidents' })).toBeVisible();
});

test('a tab on Operations keeps the other tabs signed in, until it is closed', async () => {
  const { scenario, manager } = await startStandardScenario();
  const watchPage = await openIsolatedConsole(scenario, manager);
  const context = watchPage.context();
  await context.clock.install();
  await watchPage.reload();
  await expect(watchPage.getByRole('heading', { level: 1, name: 'Operations' })).toBeVisible();
  const page = await context.newPage();
  await page.goto('/console/incidents');
  const heading = page.getByRole('heading', { level: 1, name: 'Incidents' });
  await expect(heading).toBeVisible();
  const readIdleState = () => page.evaluate(() => localStorage.getItem('safety.console.idleState'));

  for (let round = 0; round < 3; round += 1) {
    await expect.poll(readIdleState).toBe('watching');
    await context.clock.fastForward(20 * MINUTE_MS);
  }
  await expect(heading).toBeVisible();
  expect((await manager.request('GET', '/sync')).status).toBe(200);

  await watchPage.close();
  await page.keyboard.press('Shift');
  await context.clock.fastForward(31 * MINUTE_MS);
  await expect(page.getByText('You were signed out after 30 minutes without use')).toBeVisible();
});
