import { MINUTE_MS } from '@safety/core/time';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { openRailEntry, signIn } from './support/actions';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

test('a console signs out after 30 unused minutes, but not while it shows Operations', async () => {
  const { scenario, manager } = await startStandardScenario();
  const page = await openConsole(scenario, manager);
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
