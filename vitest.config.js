import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'node',
          include: ['test/**/*.test.ts'],
          exclude: ['test/phone-browser/**', 'test/console-browser/**'],
          // Tests mock no modules, so the files of one worker can share a module cache.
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
