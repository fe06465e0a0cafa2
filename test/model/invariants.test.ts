import { range } from 'es-toolkit';
import { test } from 'vitest';
import { runHistory } from './run-history';

const STEP_COUNT = 120;
const SEEDS = process.env.MODEL_SEEDS?.split(',') ?? range(1, 4);

test.each(SEEDS)('the eight invariants hold after every step of history %s', async (seed) => {
  await runHistory(seed, Number(process.env.MODEL_STEPS ?? STEP_COUNT));
});
