import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { clickButton, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

test('an admin marks a phone as lost, finds it in Readiness and clears the mark', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const page = await openConsole(scenario, admin, { path: `/people/${worker.id}` });
  await clickButton(page, 'Mark as lost');
  await submitDialog(page, 'Mark as lost');
  expect((await worker.request('GET', '/sync')).status).toBe(401);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Readiness' }).click();
  await page.getByRole('link', { name: 'Review the mark' }).click();
  await clickButton(page, 'Clear the mark');
  await submitDialog(page, 'Clear the mark');

  expect(await admin.get(`/users/${worker.id}`)).toMatchObject({ phoneLostAt: null });
});
