import { join } from 'node:path';
import { runExpo } from '../expo-cli';
import { BROWSER_PHONE_DIRECTORY } from '../paths';
import { buildIfChanged } from './cached-build';

export const EXPORT_DIRECTORY = join(BROWSER_PHONE_DIRECTORY, 'dist');

/** Bundles the app with its browser stand-ins. The default export, as Vitest's `globalSetup` requires. */
export default function exportPhoneApp(): Promise<void> {
  return buildIfChanged({
    sourcePatterns: [
      '{core,client,phone}/src/**',
      'phone/metro.config.mjs',
      'dev/phone/**',
      'dev/movable-clock.ts',
      'package-lock.json',
    ],
    outputDirectory: EXPORT_DIRECTORY,
    build: () => runExpo(BROWSER_PHONE_DIRECTORY, ['export', '--no-minify', '--max-workers', '1']),
  });
}
