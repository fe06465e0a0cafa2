import plist from '@expo/plist';
import { LANGUAGES } from '@safety/core/i18n';
import { AndroidConfig } from 'expo/config-plugins.js';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/expo-cli';
import { PHONE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/paths';

const PERMISSION_TEXT_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const projectDirectory = mkdtempSync(join(tmpdir(), 'safety-prebuild-'));
const readText = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readPlist = (name) => plist.parse(readText(`ios/WorkforceSafety/${name}`));
const readManifest = async () =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    )
  ).manifest;

// Prebuild edits package.json, so it runs on a copy.
beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins'])
    cpSync(join(PHONE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
  return () => rmSync(projectDirectory, { recursive: true });
});

describe('the iOS project', () => {
  test('runs in the background for location and pushes only', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['location', 'remote-notification']);
  });

  test('refuses cleartext connections to the internet', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('keeps none of the generic permission texts', () => {
    expect(readText('ios/WorkforceSafety/Info.plist')).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test.each(LANGUAGES)('explains every permission in %s', (language) => {
    const strings = readText(`ios/WorkforceSafety/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/NS\w+UsageDescription/g).sort()).toEqual(PERMISSION_TEXT_KEYS);
  });

  test('is entitled to pushes and time-sensitive notifications', () => {
    expect(readPlist('WorkforceSafety.entitlements')).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test.each(['alarm.wav', 'ring.wav', 'silence.wav'])('bundles %s', (name) => {
    expect(readText('ios/WorkforceSafety.xcodeproj/project.pbxproj')).toContain(`${name} in Resources`);
  });

  test("links MapLibre's Swift package", () => {
    expect(readText('ios/Podfile')).toContain('$MLRN.post_install(installer)');
  });

  test('starts JavaScript at launch, without waiting for a scene that a background launch never gets', () => {
    expect(readPlist('Info.plist')).not.toHaveProperty('UIApplicationSceneManifest');
    expect(readText('ios/WorkforceSafety/AppDelegate.swift')).toContain('factory.startReactNative(');
  });
});

describe('the Android project', () => {
  test('declares only the permissions that the app needs', async () => {
    const permissions = (await readManifest())['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) =>
        [$['android:name'].replace('android.permission.', ''), $['android:maxSdkVersion']].join(' ').trim(),
      );
    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NOTIFICATION_POLICY',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE 29',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE 29',
    ]);
  });

  test.each([
    ['android:allowBackup', 'false'],
    ['android:usesCleartextTraffic', 'false'],
    ['android:supportsRtl', 'true'],
  ])('sets %s to %s', async (attribute, expected) => {
    expect((await readManifest()).application[0].$[attribute]).toBe(expected);
  });

  test('bundles the alarm sound', () => {
    expect(readText('android/app/src/main/res/raw/alarm.wav')).toMatch(/^RIFF/);
  });

  test("has the icon that the wake lock's notification names", () => {
    expect(readText('android/app/src/main/res/drawable-mdpi/notification_icon.png')).toContain('PNG');
  });
});
