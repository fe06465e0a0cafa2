import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'phone',
    globalSetup: ['../support/global-setup.ts', '../../dev/browser/phone-export.ts'],
    // The files of one worker share its Chromium.
    isolate: false,
    // Chromium renders in real time, so a slow machine can lose a race.
    retry: 2,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 50 } },
  },
});
