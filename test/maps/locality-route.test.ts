import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

test('a member can look up the nearest town to a point', async () => {
  const { worker } = await startStandardScenario();
  expect(await worker.post('/locality', { lat: -1.31, lng: 36.79 })).toMatchObject({
    locality: { town: 'Nairobi', direction: 'SW' },
  });
});
