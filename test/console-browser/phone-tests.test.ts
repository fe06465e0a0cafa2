import { PHONE_TEST_DELAY_MS } from '@safety/core/phone-checks/endpoints';
import { test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { expect } from './support/expect';
import { openConsole } from './support/open-console';

test('readiness shows when each phone last passed its test', async () => {
  const { scenario, admin, responder } = await startStandardScenario();
  await responder.patch('/me', { pushId: 'responder-phone' });
  await responder.post('/me/phone-tests');
  await scenario.advance(PHONE_TEST_DELAY_MS);
  await responder.post(`/me/phone-tests/${scenario.pushes[0].refId}/pass`);

  const page = await openConsole(scenario, admin);

  const table = page.getByRole('table', { name: 'Phone tests' });
  await expect(table.getByRole('row', { name: 'Ray Responder' })).toContainText('4 Mar 2030');
  await expect(table.getByRole('row', { name: 'Mia Manager' })).toContainText('Never');
});
