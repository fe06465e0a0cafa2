import { range } from 'es-toolkit';
import { inject, test } from 'vitest';
import { runHistory } from './run-history';

const HISTORY_COUNT = 400;
const STEPS_PER_HISTORY = 250;

const { index, count } = inject('modelShard');

test.each(range(100 + index, 100 + HISTORY_COUNT, count))(
  'the eight invariants hold after every step of history %s',
  async (seed) => {
    await runHistory(seed, STEPS_PER_HISTORY);
  },
);
