import { MINUTE_MS } from '@safety/core/time';
import { uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runWithFaults } from './fault-run';

const OPTIONS = { timeout: 4 * MINUTE_MS };
const SHORT_RUN = { seed: 1, workerCount: 4, writeCount: 1000, faultCount: 16, maxFaultDurationMs: 500 };

async function listViolatedInvariants(sabotage) {
  const { violations } = await runWithFaults({
    ...SHORT_RUN,
    writeCount: 80,
    faultCount: 1,
    faults: { sabotage },
  });
  return uniq(violations.map(({ invariant }) => invariant));
}

test('nothing is lost or doubled under faults', OPTIONS, async () => {
  const { violations, alertCount } = await runWithFaults(SHORT_RUN);
  expect(violations).toEqual([]);
  expect(alertCount).toBeGreaterThan(100);
});

test('the checker fails when idempotency is broken', OPTIONS, async () => {
  const repeatUnderNewKeys = async (request, forward) => {
    const body = request.body?.replace(/(?<="idempotencyKey":")[^"]+/g, () => randomUUID());
    await forward({ ...request, body, headers: { ...request.headers, 'idempotency-key': randomUUID() } });
    return forward(request);
  };
  const sabotage = ({ phones }) => phones.forEach((phone) => (phone.interceptRequest = repeatUnderNewKeys));
  expect(await listViolatedInvariants(sabotage)).toContain('write exists once');
});

test('the checker fails when the cursor skips changes', OPTIONS, async () => {
  const dropChanges = async (request, forward) => {
    const response = await forward(request);
    return request.url.includes('/sync')
      ? { ...response, body: JSON.stringify({ ...JSON.parse(response.body), changes: [] }) }
      : response;
  };
  const sabotage = ({ manager }) => {
    manager.cutNetwork();
    manager.interceptRequest = dropChanges;
    return () => manager.goOnline();
  };
  expect(await listViolatedInvariants(sabotage)).toContain('phone equals a fresh sync');
});
