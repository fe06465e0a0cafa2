import { PHONE_RETURN_URL } from '@safety/core/sso/return-urls';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { PHONE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/paths';

const readText = (path) => readFileSync(join(PHONE_DIRECTORY, path), 'utf8');

/** Each with the reason why `app.config.ts` need not list it. */
const UNLISTED_PLUGINS = {
  '@react-native-community/datetimepicker': 'Only recolors the Android dialog',
  'expo-dev-client': 'Prebuild applies it',
  'expo-file-system': 'Only adds storage permissions and shares the documents directory',
  'expo-font': 'Only embeds fonts, which the app loads at run time',
  'expo-image': 'Only turns off an image decoder',
  'expo-status-bar': 'Only sets the initial style',
  'expo-system-ui': 'Prebuild applies it',
  'expo-task-manager': 'Only adds the fetch background mode',
  'expo-web-browser': 'Only adds an experimental launcher activity',
};

async function loadConfig(environment = {}) {
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  vi.resetModules();
  return (await import('../../phone/app.config')).default;
}

afterEach(() => vi.unstubAllEnvs());

test("every dependency's config plugin is listed or excused", async () => {
  const listedNames = (await loadConfig()).plugins.map((plugin) => [plugin].flat()[0]);
  const unlistedNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
    (name) =>
      existsSync(join(ROOT_DIRECTORY, 'node_modules', name, 'app.plugin.js')) && !listedNames.includes(name),
  );
  expect(unlistedNames).toEqual(Object.keys(UNLISTED_PLUGINS));
});

test("the app's scheme is the one to which the server returns a company sign-in", async () => {
  expect(`${(await loadConfig()).scheme}:`).toBe(new URL(PHONE_RETURN_URL).protocol);
});

describe('Xcode', () => {
  test('is pinned to version 26 in every EAS profile', () => {
    const { base, ...profiles } = JSON.parse(readText('eas.json')).build;
    expect(base.ios.image).toMatch(/-xcode-26\.\d+$/);
    for (const profile of Object.values(profiles)) {
      expect(profile.extends).toBe('base');
      expect(profile).not.toHaveProperty('ios.image');
    }
  });

  test.each([
    ['2600', 0],
    ['2700', 1],
  ])('version %s makes the build phase exit with %i', (version, expected) => {
    const [, script] = readText('modules/system-services/ios/SystemServices.podspec').match(/script: '(.+)'/);
    expect(spawnSync('/bin/sh', ['-c', script], { env: { XCODE_VERSION_MAJOR: version } }).status).toBe(
      expected,
    );
  });
});

describe('a production build', () => {
  test('is refused without a privacy policy', async () => {
    const loading = loadConfig({ EAS_BUILD_PROFILE: 'production', PRIVACY_POLICY_URL: '' });
    await expect(loading).rejects.toThrow('PRIVACY_POLICY_URL');
  });

  test('hands its privacy policy to the app', async () => {
    const url = 'https://example.org/privacy';
    const config = await loadConfig({ EAS_BUILD_PROFILE: 'production', PRIVACY_POLICY_URL: url });
    expect(config.extra.privacyPolicyUrl).toBe(url);
  });
});
