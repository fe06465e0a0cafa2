import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

function hashSources(patterns) {
  const ignore = ['**/node_modules/**', '**/dist/**', '**/*.tsbuildinfo'];
  const hash = createHash('sha256');
  for (const path of globSync(patterns, { cwd: ROOT_DIRECTORY, ignore }).sort())
    hash.update(path).update(readFileSync(join(ROOT_DIRECTORY, path)));
  return hash.digest('hex');
}

/** Calls `build`, unless `outputDirectory` was last built from the same sources. */
export async function buildIfChanged({ sourcePatterns, outputDirectory, build }) {
  const hashPath = join(outputDirectory, 'sources.sha256');
  const sourceHash = hashSources(sourcePatterns);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;
  await build();
  writeFileSync(hashPath, sourceHash);
}
