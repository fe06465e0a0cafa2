import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT_DIRECTORY } from '../paths';

interface CachedBuild {
  sourcePatterns: string[];
  outputDirectory: string;
  build: () => Promise<unknown>;
}

function hashSources(patterns: string[]): string {
  const ignore = ['**/node_modules/**', '**/dist/**', '**/*.tsbuildinfo'];
  const hash = createHash('sha256');
  for (const path of globSync(patterns, { cwd: ROOT_DIRECTORY, ignore }).sort())
    hash.update(path).update(readFileSync(join(ROOT_DIRECTORY, path)));
  return hash.digest('hex');
}

/** Calls `build`, unless `outputDirectory` was last built from the same sources. */
export async function buildIfChanged({ sourcePatterns, outputDirectory, build }: CachedBuild): Promise<void> {
  const hashPath = join(outputDirectory, 'sources.sha256');
  const sourceHash = hashSources(sourcePatterns);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;
  await build();
  writeFileSync(hashPath, sourceHash);
}
