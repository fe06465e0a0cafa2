import { build } from 'esbuild';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import writeFileAtomically from 'write-file-atomic';
import packageJson from './package.json' with { type: 'json' };

/** Each has hundreds of modules, which Node would keep in memory whether or not they are used. */
const BUNDLED_PACKAGES = ['es-toolkit', 'jose', 'kysely'];

// Workspace packages are TypeScript source and are bundled too; all others load from node_modules.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@safety/') && !BUNDLED_PACKAGES.includes(name),
);

export async function buildBundle(entryPoint: string, outputDirectory: string): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: [entryPoint],
    outdir: outputDirectory,
    bundle: true,
    // Without splitting, the packages behind a dynamic import would load at start-up.
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external,
    write: false,
  });
  // Another process may be loading the bundle, and a directory that is up to date may be read-only.
  for (const { path, text } of outputFiles) {
    if (existsSync(path) && (await readFile(path, 'utf8')) === text) continue;
    await mkdir(dirname(path), { recursive: true });
    await writeFileAtomically(path, text);
  }
}
