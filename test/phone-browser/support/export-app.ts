import { join } from 'node:path';
import { runExpo } from '../../../dev/expo-cli';
import { BROWSER_PHONE_DIRECTORY } from '../../../dev/paths';
import { buildIfChanged } from '../../support/cached-build';

export const EXPORT_DIRECTORY = join(BROWSER_PHONE_DIRECTORY, 'dist');

/** Bundles the app with its browser stand-ins. */
export default function exportApp() {
  return buildIfChanged({
    sourcePatterns: [
      '{core,client,phone}/src/**',
      'dev/phone/**',
      'dev/movable-clock.ts',
      'package-lock.json',
    ],
    outputDirectory: EXPORT_DIRECTORY,
    build: () => runExpo(BROWSER_PHONE_DIRECTORY, ['export', '--no-minify', '--max-workers', '1']),
  });
}
