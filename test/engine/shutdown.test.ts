import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTestDatabase, holdLock, listLockWaiters } from '../support/database';
import { startStandardScenario } from '../support/scenario';

test('a handler that outlives both its client and the database pool logs no error', async () => {
  const { scenario, worker } = await startStandardScenario({ databaseUrl: await createTestDatabase() });
  const { database } = scenario.engine;
  const releaseLock = await holdLock(scenario.databaseUrl, 'LOCK TABLE sessions');
  const abortController = new AbortController();
  fetch(`${scenario.url}/sync`, {
    headers: { authorization: `Bearer ${worker.token}` },
    signal: abortController.signal,
  }).catch(noop);
  await expect.poll(() => listLockWaiters(scenario.databaseUrl, 'relation')).toHaveLength(1);

  abortController.abort();
  const shutdown = scenario.stopServers();
  const tryQuery = () => database.runInOrgScope(worker.orgId, noop).catch((error) => error);
  await expect.poll(tryQuery).toBeInstanceOf(Error);
  await releaseLock();
  await shutdown;

  expect(scenario.takeLoggedErrors()).toEqual([]);
});
