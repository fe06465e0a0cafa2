import { defineConfig } from 'vitest/config';

const MODEL_SHARD_COUNT = 4;

const modelShards = Array.from({ length: MODEL_SHARD_COUNT }, (_, index) => ({
  extends: true,
  test: {
    name: `model-${index}`,
    include: ['test/model/*.soak.ts'],
    provide: { modelShard: { index, count: MODEL_SHARD_COUNT } },
  },
}));

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    projects: [
      { extends: true, test: { name: 'faults', include: ['test/faults/*.soak.ts'] } },
      {
        extends: true,
        test: {
          name: 'malformed-input',
          include: ['test/access/malformed-input.property.test.ts'],
          env: { RUNS_PER_FIELD: '5' },
        },
      },
      ...modelShards,
    ],
    reporters: ['verbose'],
    testTimeout: 60 * 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 120_000, interval: 100 } },
  },
});
