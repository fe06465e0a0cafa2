import { defineConfig } from 'vitest/config';

// Run by `npm run check:native --workspace phone`. Bundling for two platforms is too slow for `npm test`.
export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  test: { include: ['*.check.ts'], testTimeout: 120_000, hookTimeout: 600_000 },
});
