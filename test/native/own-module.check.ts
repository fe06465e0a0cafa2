import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { AndroidConfig } from 'expo/config-plugins.js';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { PHONE_DIRECTORY, ROOT_DIRECTORY } from '../../dev/paths';

registerDynamicLanguage({ kotlin, swift });

const MODULE_DIRECTORY = join(PHONE_DIRECTORY, 'modules/system-services');
const KOTLIN_DIRECTORY = join(MODULE_DIRECTORY, 'android/src/main/java/expo/modules/systemservices');
const SWIFT_DIRECTORY = join(MODULE_DIRECTORY, 'ios');
const ADAPTER_DIRECTORY = join(PHONE_DIRECTORY, 'src/device');
const LIBRARY_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules');
const NOTIFICATIONS_SOURCE = 'expo-notifications/android/src/main/java/expo/modules/notifications/service';
const HEADLESS_SERVICE_SOURCE =
  'react-native/ReactAndroid/src/main/java/com/facebook/react/HeadlessJsTaskService.kt';
const PICKER_SOURCE =
  'react-native-image-crop-picker/android/src/main/java/com/reactnative/ivpusic/imagepicker/ImageCropPicker.java';

const readText = (...segments) => readFileSync(join(...segments), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
const readManifest = async (directory) =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(directory, 'android/src/main/AndroidManifest.xml'),
    )
  ).manifest;

/** The parser marks what it cannot read as `ERROR`, and inserts an empty token for one that is missing. */
function listSyntaxErrors(node) {
  const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken)
    return [`line ${node.range().start.line + 1}: ${node.text()}`];
  return node.children().flatMap(listSyntaxErrors);
}

describe.each([
  { language: 'kotlin', directory: KOTLIN_DIRECTORY, extension: '.kt', interfaceName: 'AndroidServices' },
  { language: 'swift', directory: SWIFT_DIRECTORY, extension: '.swift', interfaceName: 'IosServices' },
])('the $language source', ({ language, directory, extension, interfaceName }) => {
  const moduleSource = readText(directory, `SystemServicesModule${extension}`);

  test.each(readdirSync(directory).filter((name) => name.endsWith(extension)))('%s parses', (name) => {
    expect(listSyntaxErrors(parse(language, readText(directory, name)).root())).toEqual([]);
  });

  test('would not parse without its last brace', () => {
    expect(listSyntaxErrors(parse(language, moduleSource.trimEnd().slice(0, -1)).root())).not.toEqual([]);
  });

  test('defines exactly the functions that TypeScript declares', () => {
    const interfacePattern = new RegExp(`interface (?:SharedServices|${interfaceName}) {([^}]+)}`, 'g');
    const declarations = listMatches(
      readText(ADAPTER_DIRECTORY, 'system-services.ts'),
      interfacePattern,
    ).join('');
    expect(listMatches(moduleSource, /Function[^(\n]*\("(\w+)"\)/g)).toEqual(
      listMatches(declarations, /^ {2}(\w+)\(/gm),
    );
  });
});

describe('the Android manifest', () => {
  test('names only classes that exist', async () => {
    const [{ service, receiver, activity }] = (await readManifest(MODULE_DIRECTORY)).application;
    const fileNames = [...service, ...receiver, ...activity].map(
      ({ $ }) => `${$['android:name'].slice(1)}.kt`,
    );
    expect(readdirSync(KOTLIN_DIRECTORY)).toEqual(expect.arrayContaining(fileNames));
  });

  test('declares a foreground service that needs no location permission, and its wake lock', async () => {
    const manifest = await readManifest(MODULE_DIRECTORY);
    expect(manifest.application[0].service[0].$['android:foregroundServiceType']).toBe('specialUse');
    expect(manifest['uses-permission'].map(({ $ }) => $['android:name'])).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test("gives the ringing receiver priority over expo-notifications' own", async () => {
    const readPriority = async (directory) =>
      Number(
        (await readManifest(directory)).application[0].receiver[0]['intent-filter'][0].$['android:priority'],
      );
    expect(await readPriority(MODULE_DIRECTORY)).toBeGreaterThan(
      await readPriority(join(LIBRARY_DIRECTORY, 'expo-notifications')),
    );
  });

  test('shows the ringing activity over the lock screen', async () => {
    expect((await readManifest(MODULE_DIRECTORY)).application[0].activity[0].$).toMatchObject({
      'android:exported': 'false',
      'android:showWhenLocked': 'true',
      'android:turnScreenOn': 'true',
    });
  });
});

test('the service starts the headless task that JavaScript registers', () => {
  const [, taskName] = readText(KOTLIN_DIRECTORY, 'WakeLockService.kt').match(/TASK_NAME = "(\w+)"/);
  expect(readText(ADAPTER_DIRECTORY, 'wake-lock.ts')).toContain(`TASK_NAME = '${taskName}'`);
});

test.each([
  ['open fun getPresentationDelegate(context: Context)', `${NOTIFICATIONS_SOURCE}/NotificationsService.kt`],
  [
    'open suspend fun createNotification(notification: Notification, notificationBehavior: NotificationBehaviorRecord?)',
    `${NOTIFICATIONS_SOURCE}/delegates/ExpoPresentationDelegate.kt`,
  ],
  ['open fun getTaskConfig(intent: Intent?)', HEADLESS_SERVICE_SOURCE],
  ['acquireWakeLockNow(this)', HEADLESS_SERVICE_SOURCE],
])('the library that the module extends still has `%s`', (code, path) => {
  expect(readText(LIBRARY_DIRECTORY, path)).toContain(code);
});

test.each([
  [
    'getExternalFilesDir(Environment.DIRECTORY_PICTURES)',
    'getExternalFilesDir(Environment.DIRECTORY_PICTURES)',
  ],
  ['getExternalCacheDir(), "/temp/"', 'externalCacheDir?.resolve("temp")'],
  ['getCacheDir() + "/react-native-image-crop-picker"', 'cacheDir, "react-native-image-crop-picker"'],
])("deletePickerFiles names the picker's directory `%s`", (pickerCode, moduleCode) => {
  expect(readText(LIBRARY_DIRECTORY, PICKER_SOURCE)).toContain(pickerCode);
  expect(readText(KOTLIN_DIRECTORY, 'SystemServicesModule.kt')).toContain(moduleCode);
});
