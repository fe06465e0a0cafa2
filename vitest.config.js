import { defineConfig } from 'vitest/config';

const UNIT_TESTS = 'test/**/*.unit.test.ts';

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      // Tests mock no modules, so the files of one worker can share a module cache.
      { test: { name: 'unit', include: [UNIT_TESTS], isolate: false, testTimeout: 60_000 } },
      {
        test: {
          name: 'node',
          globalSetup: 'test/support/global-setup.ts',
          include: ['test/**/*.test.ts'],
          exclude: [UNIT_TESTS, 'test/phone-browser/**', 'test/console-browser/**'],
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000, interval: 10 } },
        },
      },
      'test/*/vitest.config.js',
    ],
  },
});
