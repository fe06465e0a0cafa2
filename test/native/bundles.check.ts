import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/expo-cli';
import { PHONE_DIRECTORY } from '../../dev/paths';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const outputDirectory = mkdtempSync(join(tmpdir(), 'safety-bundles-'));

beforeAll(async () => {
  await runExpo(PHONE_DIRECTORY, ['export', '--source-maps', 'true', '--output-dir', outputDirectory]);
  return () => rmSync(outputDirectory, { recursive: true });
});

const readJson = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const getBundlePath = () => readJson('metadata.json').fileMetadata[platform].bundle;
  const listSources = (pattern) =>
    readJson(`${getBundlePath()}.map`).sources.filter((path) => pattern.test(path));

  test('is Hermes bytecode', () => {
    const bundle = readFileSync(join(outputDirectory, getBundlePath()));
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds core, client and phone, and nothing from dev/ or test/', () => {
    const directories = listSources(/^\/(?!node_modules\/)[^/]+\//).map((path) => path.split('/')[1]);
    expect(new Set(directories)).toEqual(new Set(['core', 'client', 'phone']));
  });

  test('holds no browser library', () => {
    expect(listSources(/node_modules\/(react-native-web|react-dom|maplibre-gl|lokijs|idb)\//)).toEqual([]);
  });

  test.each(['react-native-get-random-values', 'intl-pluralrules'])('holds the polyfill %s', (name) => {
    expect(listSources(new RegExp(`node_modules/${name}/`))).not.toEqual([]);
  });
});
