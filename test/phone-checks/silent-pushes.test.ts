import { PHONE_TEST_DELAY_MS } from '@safety/core/phone-checks/endpoints';
import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

test('a push that was queued before its recipient pressed SOS is sent silent', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await worker.patch('/me', { pushId: 'worker-phone', pushPlatform: 'ios' });
  await worker.post('/me/phone-tests');

  await raiseSos(worker);
  await scenario.advance(PHONE_TEST_DELAY_MS);

  expect(scenario.pushes).toMatchObject([{ kind: 'phone_test', hints: { isSilent: true } }]);
  await scenario.expectAlerts([responder, 'sos']);
});
