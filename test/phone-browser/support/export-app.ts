import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../../dev/expo-cli';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const PROJECT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/phone');
export const EXPORT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');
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
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--max-workers', '1'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' } },
  );
  writeFileSync(HASH_PATH, sourceHash);
}
