import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };
import { ensureMapData } from './src/maps/ensure-map-data';

// Workspace packages are TypeScript source and are bundled; all others load from node_modules.
const external = Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@safety/'));

await ensureMapData();
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  // Without splitting, the packages behind a dynamic import would load at start-up.
  splitting: true,
  chunkNames: 'chunks/[name]-[hash]',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external,
});
