import { defineConfig } from 'vitest/config';

// Needs Debian's package `kannel`, so it is not part of `npm test`.
export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    include: ['test/kannel/*.check.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 50 } },
  },
});
