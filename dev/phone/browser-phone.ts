import type { BackgroundTasks, Device } from '@safety/phone/device/device';
import { AppProcess } from './app-process';
import { createMapView } from './browser-map-view';
import { Handset } from './handset';
import type { PhoneControls } from './handset-state';
import { createAlarmSettings } from './stand-ins/alarm-settings';
import { BrowserDateTimePicker } from './stand-ins/date-time-picker';
import { createExternalApps } from './stand-ins/external-apps';
import { BrowserFiles } from './stand-ins/files';
import { createLocation } from './stand-ins/location';
import { BrowserNotifications } from './stand-ins/notifications';
import { BrowserOfflineMaps } from './stand-ins/offline-maps';
import { createPermissions } from './stand-ins/permissions';
import { createPhotoView } from './stand-ins/photo-view';
import { createPhotos } from './stand-ins/photos';
import { createScreenLock } from './stand-ins/screen-lock';
import { signInBrowser } from './stand-ins/sign-in-browser';
import { createBrowserStore, createVault } from './stand-ins/storage';
import { BrowserTransport } from './stand-ins/transport';
import { canRunCode } from './suspension-rules';

const MAX_RECORDED_VIBRATIONS = 50;

interface BrowserPhone {
  device: Device;
  handset: Handset;
  controls: PhoneControls;
}

/** `launchApp` starts the app, unless it is running. */
export function createBrowserPhone(name: string, launchApp: () => BackgroundTasks): BrowserPhone {
  const handset = new Handset(name);
  const appProcess = new AppProcess(handset, launchApp);
  const offlineMaps = new BrowserOfflineMaps(handset);
  const store = createBrowserStore(name);
  const files = new BrowserFiles(name);
  const transport = new BrowserTransport(handset, files);
  const permissions = createPermissions(handset);
  const notifications = new BrowserNotifications(handset, (payload) => appProcess.deliverPush(payload));

  const device: Device = {
    name: 'Browser phone',
    platform: handset.state.platform,
    appVersion: 'development',
    serverUrl: handset.state.hasServerUrl ? location.origin : null,
    requiresHttps: false,
    privacyPolicyUrl: 'https://larkfield.example/privacy',
    clock: appProcess.clock,
    transport,
    store,
    vault: createVault(handset),
    reportError: (error) => reportError(error),
    getLanguageTags: () => [handset.state.languageTag],
    getBatteryLevel: () => Promise.resolve(handset.state.batteryLevel),
    vibrate: (pattern) =>
      handset.update({ vibrations: [...handset.state.vibrations, pattern].slice(-MAX_RECORDED_VIBRATIONS) }),
    subscribeToNetwork: (listener) =>
      handset.watch(
        (state) => state.isOnline,
        () => handset.runWhen(canRunCode, listener),
      ),
    isConnectionMetered: () => Promise.resolve(handset.state.isConnectionMetered),
    isForeground: () => handset.state.isForeground,
    subscribeToForeground: (listener) => handset.watch((state) => state.isForeground, listener),
    setWakeLock: (notice) => appProcess.setWakeLock(notice),
    permissions,
    alarmSettings: createAlarmSettings(handset),
    screenLock: createScreenLock(handset),
    location: createLocation(handset, (fixes) => appProcess.deliverFixes(fixes)),
    notifications,
    photos: createPhotos(permissions, files),
    files,
    externalApps: createExternalApps(handset),
    signInBrowser,
    offlineMaps,
    MapView: handset.state.drawsMaps ? createMapView(offlineMaps) : () => null,
    PhotoView: createPhotoView(handset, files),
    DateTimePicker: BrowserDateTimePicker,
  };

  const controls: PhoneControls = {
    getState: () => handset.state,
    subscribe: (listener) => handset.store.subscribe(listener),
    update: (changes) => handset.update(changes),
    receivePush: (push) => void notifications.receivePush(push),
    tapNotification: (id) => notifications.tapNotification(id),
    async beginClockJump(durationMs) {
      await transport.pauseWhenIdle();
      handset.update({ clockOffsetMs: handset.state.clockOffsetMs + durationMs });
    },
    endClockJump: () => transport.resume(),
    flushStore: () => store.write([]),
    async prepareKill() {
      handset.update({ isForeground: false, process: 'killed' });
      await store.write([]);
    },
  };

  return { device, handset, controls };
}
