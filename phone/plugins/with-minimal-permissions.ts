import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** The photo picker needs the storage permissions up to Android 10 only. */
const MAX_STORAGE_SDK_VERSION = '29';

/** Narrows what Expo's template and plugins declare by default. */
const withMinimalPermissions: ConfigPlugin = (config) => {
  const iosConfig = withInfoPlist(config, (mod) => {
    // expo-task-manager adds `fetch`, which the app does not use.
    mod.modResults.UIBackgroundModes = ['location', 'remote-notification'];
    return mod;
  });
  return withAndroidManifest(iosConfig, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'].endsWith('_EXTERNAL_STORAGE'))
        Object.assign(attributes, {
          'android:maxSdkVersion': MAX_STORAGE_SDK_VERSION,
          'tools:replace': 'android:maxSdkVersion',
        });
    }
    return mod;
  });
};

export default withMinimalPermissions;
