import type { Fix } from '@safety/core/geography/position';
import type { Device } from '@safety/phone/device/device';
import { BrowserMapView } from './browser-map-view';
import { Handset } from './handset';
import type { PhoneControls } from './handset-state';
import { BrowserDateTimePicker } from './stand-ins/date-time-picker';
import { createExternalApps } from './stand-ins/external-apps';
import { BrowserFiles } from './stand-ins/files';
import { createLocation } from './stand-ins/location';
import { BrowserNotifications } from './stand-ins/notifications';
import { createPermissions } from './stand-ins/permissions';
import { createPhotoView } from './stand-ins/photo-view';
import { createPhotos } from './stand-ins/photos';
import { createBrowserStore, createVault } from './stand-ins/storage';
import { BrowserTransport } from './stand-ins/transport';

const MAX_RECORDED_VIBRATIONS = 50;

interface BrowserPhone {
  device: Device;
  handset: Handset;
  controls: PhoneControls;
}

export function createBrowserPhone(name: string, handleFixes: (fixes: Fix[]) => Promise<void>): BrowserPhone {
  const handset = new Handset(name);
  const store = createBrowserStore(name);
  const files = new BrowserFiles(name);
  const transport = new BrowserTransport(handset, files);
  const permissions = createPermissions(handset);
  const notifications = new BrowserNotifications(handset);

  const device: Device = {
    name: 'Browser phone',
    platform: 'android',
    appVersion: 'development',
    serverUrl: handset.state.hasServerUrl ? location.origin : null,
    requiresHttps: false,
    clock: handset.clock,
    transport,
    store,
    vault: createVault(handset),
    reportError: (error) => reportError(error),
    getLanguageTags: () => [handset.state.languageTag],
    getBatteryLevel: () => Promise.resolve(handset.state.batteryLevel),
    vibrate: (pattern) =>
      handset.update({ vibrations: [...handset.state.vibrations, pattern].slice(-MAX_RECORDED_VIBRATIONS) }),
    subscribeToNetwork: (listener) => handset.watch((state) => state.isOnline, listener),
    isForeground: () => handset.state.isForeground,
    subscribeToForeground: (listener) => handset.watch((state) => state.isForeground, listener),
    permissions,
    location: createLocation(handset, handleFixes),
    notifications,
    photos: createPhotos(permissions, files),
    files,
    externalApps: createExternalApps(handset),
    MapView: handset.state.drawsMaps ? BrowserMapView : () => null,
    PhotoView: createPhotoView(handset, files),
    DateTimePicker: BrowserDateTimePicker,
  };

  const controls: PhoneControls = {
    getState: () => handset.state,
    subscribe: (listener) => handset.store.subscribe(listener),
    update: (changes) => handset.update(changes),
    receivePush: (push) => notifications.receivePush(push),
    tapNotification: (id) => notifications.tapNotification(id),
    async beginClockJump(durationMs) {
      await transport.pauseWhenIdle();
      handset.update({ clockOffsetMs: handset.state.clockOffsetMs + durationMs });
    },
    endClockJump: () => transport.resume(),
    flushStore: () => store.write([]),
  };

  return { device, handset, controls };
}
