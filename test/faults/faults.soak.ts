import { SECOND_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { runWithFaults } from './fault-run';
import { FAULTS } from './faults';

const seed = process.env.SOAK_SEED ?? 1;
const scale = Number(process.env.SOAK_SCALE ?? 1);
const [writeCount, faultCount] = [100_000, 500].map((count) => Math.ceil(count * scale));

test(`${writeCount} writes under ${faultCount} faults`, async () => {
  const run = { seed, workerCount: 20, writeCount, faultCount, maxFaultDurationMs: SECOND_MS };
  const { violations, ...figures } = await runWithFaults(run);
  console.log(figures);
  expect(violations).toEqual([]);
});

test("processes frozen for longer than the database's idle transaction timeout", async () => {
  const run = { seed, workerCount: 20, writeCount: 2000, faultCount: 4, maxFaultDurationMs: 15 * SECOND_MS };
  const { violations } = await runWithFaults({ ...run, faults: { freezeServer: FAULTS.freezeServer } });
  expect(violations).toEqual([]);
});
