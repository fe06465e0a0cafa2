import { MINUTE_MS } from '@safety/core/time';
import { withTimeout } from 'es-toolkit';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect } from 'vitest';
import { querySql } from '../support/database';
import { checkDeliveries } from './check-deliveries';
import { checkInvariants } from './checker';
import { startCluster } from './cluster';
import { FAULTS } from './faults';
import { createSeededRandom } from './seeded-random';
import { Workload } from './workload';

const SETTLE_OPTIONS = { timeout: 2 * MINUTE_MS, interval: 200 };

const flushPhones = ({ phones }) => Promise.all(phones.map(({ session }) => session.outbox.flush()));

async function enqueueUntil(workload, writeCount) {
  while (workload.writeCount < writeCount) {
    await workload.enqueueNext();
    await yieldToEventLoop();
  }
}

/** Saves waiting a minute for each message that a recipient's limit holds back. */
function skipMessageLimits({ databaseUrl }) {
  return querySql(
    databaseUrl,
    `DELETE FROM message_quotas;
     UPDATE deliveries SET due_at = now() WHERE id IN (
       SELECT id FROM deliveries WHERE is_rate_limited AND attempt_count = 0 FOR UPDATE SKIP LOCKED)`,
  );
}

/** Waits until nothing is left to send, to raise or to deliver. */
async function settleCluster(cluster) {
  const { phones, databaseUrl } = cluster;
  const listPendingWrites = () =>
    flushPhones(cluster).then(() => phones.flatMap((phone) => phone.listEntries('pending')));
  await expect.poll(listPendingWrites, SETTLE_OPTIONS).toHaveLength(0);
  const listDueWork = () =>
    querySql(
      databaseUrl,
      "SELECT id FROM safety_timers WHERE task = 'Overdue' AND state = 'running' UNION SELECT id FROM deliveries",
    );
  await expect.poll(() => skipMessageLimits(cluster).then(listDueWork), SETTLE_OPTIONS).toEqual([]);
  await Promise.all(phones.map((phone) => phone.waitUntilSynced()));
}

/**
 * Injects each fault while writes are in flight, and ends it once the phones have tried to send
 * everything, or after `maxFaultDurationMs` if they are blocked. The seed fixes the faults and their targets.
 */
export async function runWithFaults({
  seed,
  workerCount,
  writeCount,
  faultCount,
  maxFaultDurationMs,
  faults = FAULTS,
}) {
  const [faultRandom, workloadRandom, routingRandom] = ['faults', 'workload', 'routing'].map((name) =>
    createSeededRandom(name + seed),
  );
  const cluster = await startCluster({ workerCount, random: routingRandom });
  const workload = new Workload(cluster, workloadRandom);
  const faultNames = Object.keys(faults);
  const faultCounts = {};

  for (let index = 0; index < faultCount; index += 1) {
    const name = faultNames[index] ?? faultRandom.pick(faultNames);
    faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    await enqueueUntil(workload, (writeCount * (index + 0.5)) / faultCount);
    const endFault = await faults[name](cluster, createSeededRandom(`${seed} ${index}`));
    await enqueueUntil(workload, (writeCount * (index + 1)) / faultCount);
    await Promise.allSettled([withTimeout(() => flushPhones(cluster), maxFaultDurationMs)]);
    await endFault?.();
    expect(
      cluster.servers.map(({ isRunning }) => isRunning),
      `a server crashed after fault ${name}`,
    ).toEqual([true, true]);
  }

  await settleCluster(cluster);
  // Polled, because a later step of an open emergency may just have been raised.
  await expect
    .poll(() => skipMessageLimits(cluster).then(() => checkDeliveries(cluster)), SETTLE_OPTIONS)
    .toEqual([]);
  // An open emergency repeats its alerts every minute, which would race with the comparison of phones.
  await workload.closeEmergencies();
  await settleCluster(cluster);
  return {
    writeCount: workload.writeCount,
    faultCounts,
    ...(await checkInvariants(cluster, workload.ledger)),
  };
}
