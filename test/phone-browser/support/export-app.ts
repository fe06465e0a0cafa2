import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { runExpo } from '../../../dev/expo-cli';
import { BROWSER_PHONE_DIRECTORY, ROOT_DIRECTORY } from '../../../dev/paths';

export const EXPORT_DIRECTORY = join(BROWSER_PHONE_DIRECTORY, 'dist');
const HASH_PATH = join(EXPORT_DIRECTORY, 'sources.sha256');
const SOURCE_PATTERNS = [
  '{core,client,phone}/src/**',
  'phone/assets/**',
  'dev/phone/**',
  'dev/movable-clock.ts',
  'package-lock.json',
];

function hashSources() {
  const ignore = ['**/node_modules/**', '**/dist/**', '**/*.tsbuildinfo'];
  const hash = createHash('sha256');
  for (const path of globSync(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY, ignore }).sort())
    hash.update(path).update(readFileSync(join(ROOT_DIRECTORY, path)));
  return hash.digest('hex');
}

/** Bundles the app with its browser stand-ins, unless the last bundle was made from the same sources. */
export default async function exportApp() {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;
  await runExpo(BROWSER_PHONE_DIRECTORY, ['export', '--no-minify', '--max-workers', '1']);
  writeFileSync(HASH_PATH, sourceHash);
}
