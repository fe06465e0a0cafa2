import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { PHONE_DIRECTORY } from '../../dev/paths';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');
const { dependencies } = JSON.parse(readFileSync(join(PHONE_DIRECTORY, 'package.json'), 'utf8'));
const CONFIG_ONLY_PACKAGES = ['expo-build-properties', 'expo-status-bar'];

function runAutolinking(command, platform) {
  const commandArguments = [CLI_PATH, command, '--platform', platform, '--json'];
  return JSON.parse(
    execFileSync(process.execPath, commandArguments, { cwd: PHONE_DIRECTORY, encoding: 'utf8' }),
  );
}

test("autolinking finds the package that installs Android's HTTP client", () => {
  expect(JSON.stringify(runAutolinking('resolve', 'android'))).toContain(
    'expo.modules.systemservices.NetworkPackage',
  );
});

describe.each(['ios', 'android'])('autolinking for %s', (platform) => {
  test('finds no native module in two versions', () => {
    expect(runAutolinking('verify', platform).duplicates).toEqual([]);
  });

  test('links every Expo module and the local one', () => {
    const expected = Object.keys(dependencies).filter(
      (name) => name.startsWith('expo-') && !CONFIG_ONLY_PACKAGES.includes(name),
    );
    const linked = runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName);
    expect(linked).toEqual(expect.arrayContaining([...expected, 'system-services']));
  });

  test('links every React Native module', () => {
    expect(Object.keys(runAutolinking('react-native-config', platform).dependencies).sort()).toEqual([
      '@maplibre/maplibre-react-native',
      // WatermelonDB's pod depends on this one, and `pod install` fails unless it is linked exactly once.
      ...(platform === 'ios' ? ['@nozbe/simdjson'] : []),
      '@nozbe/watermelondb',
      '@react-native-community/datetimepicker',
      '@react-native-community/netinfo',
      'expo',
      'react-native-get-random-values',
      'react-native-image-crop-picker',
      'react-native-safe-area-context',
      'react-native-screens',
      'react-native-svg',
    ]);
  });
});
