import { exec } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { buildIfChanged } from './cached-build';
import { ROOT_DIRECTORY } from '../paths';

export default async function buildConsole(): Promise<void> {
  const cwd = join(ROOT_DIRECTORY, 'console');
  await buildIfChanged({
    sourcePatterns: ['{core,client}/src/**', 'console/**', 'package-lock.json'],
    outputDirectory: join(cwd, 'dist'),
    build: () => promisify(exec)('npm run build', { cwd, env: { ...process.env, NODE_ENV: 'production' } }),
  });
}
