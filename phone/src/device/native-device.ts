import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createFetchTransport } from '@safety/client/fetch-transport';
import { getBatteryLevelAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { NativeMapView } from './map-view';
import { createWatermelonStore, STORE_FORMAT } from '../storage/watermelon-store';
import { alarmSettings } from './alarm-settings';
import { isForeground, subscribeToForeground } from './app-state';
import { clock } from './clock';
import { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import { externalApps } from './external-apps';
import { files, uploadFile } from './files';
import { playHaptics } from './haptics';
import { createLocation } from './location';
import { isConnectionMetered, subscribeToNetwork } from './network';
import { createNotifications } from './notifications';
import { createOfflineMaps } from './offline-maps';
import { permissions } from './permissions';
import { PhotoView } from './photo-view';
import { photos } from './photos';
import { screenLock } from './screen-lock';
import { signInBrowser } from './sign-in-browser';
import { vault } from './vault';
import { setWakeLock } from './wake-lock';

/** Errors go to the system log only: the app calls no crash reporting service. */
function reportError(error: unknown): void {
  console.error(error);
}

function readBuildSetting(name: 'serverUrl' | 'privacyPolicyUrl'): string | null {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' ? value : null;
}

export function createNativeDevice(): Device {
  return {
    name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    serverUrl: readBuildSetting('serverUrl'),
    privacyPolicyUrl: readBuildSetting('privacyPolicyUrl'),
    requiresHttps: !__DEV__,
    clock,
    transport: createFetchTransport(uploadFile),
    store: createWatermelonStore(
      new SQLiteAdapter({ dbName: 'store', ...STORE_FORMAT, jsi: false, onSetUpError: reportError }),
    ),
    vault,
    reportError,
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    async getBatteryLevel() {
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : level;
    },
    vibrate: (pattern) => void playHaptics(pattern).catch(reportError),
    subscribeToNetwork,
    isConnectionMetered,
    isForeground,
    subscribeToForeground,
    setWakeLock,
    permissions,
    alarmSettings,
    screenLock,
    location: createLocation(reportError),
    notifications: createNotifications(reportError),
    photos,
    files,
    externalApps,
    signInBrowser,
    offlineMaps: createOfflineMaps(),
    MapView: NativeMapView,
    PhotoView,
    DateTimePicker,
  };
}
