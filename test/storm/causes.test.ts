import { MAX_CAUSE_COUNT } from '@safety/server/emergencies/cause-limit';
import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

test('a phone that raises SOS after SOS alerts each time, and its open ones are exactly the bounded causes', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const sosCount = MAX_CAUSE_COUNT + 5;
  for (let count = 0; count < sosCount; count += 1) await raiseSos(worker);
  await scenario.expectAlertCounts({ sos: sosCount });

  const replica = await responder.sync();
  const [{ causes }] = replica.list('emergency');
  const openSosIds = replica.list('sos').flatMap(({ id, resolvedAt }) => (resolvedAt ? [] : id));
  expect(causes).toHaveLength(MAX_CAUSE_COUNT + 1);
  expect(causes.flatMap(({ refId, endedAt }) => (endedAt ? [] : refId)).sort()).toEqual(openSosIds.sort());
});
