import type { Fix, Point } from '@safety/core/geography/position';
import type { AlarmSetting } from '@safety/core/phone-checks/problems';
import type {
  BackgroundTracking,
  Device,
  LocalNotification,
  PermissionName,
  PermissionStatus,
  Ringing,
  ServiceNotice,
} from '@safety/phone/device/device';
import type { Push } from '../demo/protocol';

export type NotificationContent = Omit<LocalNotification, 'delayMs'>;

export interface ShownNotification extends NotificationContent {
  /** `looping` lasts until the notification is dismissed. */
  sound: 'once' | 'looping' | 'vibration';
}

export type IncomingPush = Push & { isSilent?: boolean };

export type OpenedApp =
  | { app: 'sms'; phoneNumber: string; text: string }
  | { app: 'call'; phoneNumber: string }
  | { app: 'directions'; destination: Point }
  | { app: 'browser'; url: string }
  | { app: 'settings'; setting?: AlarmSetting };

/** Everything outside the app: hardware, surroundings and the operating system. It survives a relaunch. */
export interface HandsetState {
  /** Whose rules for background work apply. Read at launch. */
  platform: Device['platform'];
  /** If set, time passes only through `clockOffsetMs`. */
  frozenTime: number | null;
  clockOffsetMs: number;
  isOnline: boolean;
  isConnectionMetered: boolean;
  isForeground: boolean;
  /** `headless` runs without a view. To kill the app, use `PhoneControls.prepareKill`. */
  process: 'killed' | 'headless' | 'running';
  /** The system leaves an app running for a moment after it has left the screen. */
  isInGracePeriod: boolean;
  backgroundTaskCount: number;
  wakeLock: ServiceNotice | null;
  /** If false, Android delivers no background fixes, because it runs each as a job. */
  hasJobQuota: boolean;
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
  /** Null while there is no satellite signal. */
  position: (Point & { accuracyM?: number }) | null;
  lastKnownFix: Fix | null;
  backgroundTracking: BackgroundTracking | null;
  permissions: Record<PermissionName, PermissionStatus>;
  batteryLevel: number | null;
  languageTag: string;
  vault: string | null;
  isVaultLocked: boolean;
  /** Whether the phone has a passcode or biometrics, which the app lock needs. */
  hasScreenLock: boolean;
  isEmergencyChannelMuted: boolean;
  alarmSettings: Record<AlarmSetting, boolean>;
  ringing: Omit<Ringing, 'openLabel'>;
  scheduledNotifications: (NotificationContent & { dueTime: number })[];
  shownNotifications: ShownNotification[];
  /** False on a device that can neither text nor call. */
  hasTelephony: boolean;
  openedApps: OpenedApp[];
  vibrations: string[];
  /** Whether notification banners and other apps are drawn over the app, or only recorded. */
  showsOverlays: boolean;
  /** If false, maps are left blank, since software WebGL costs more than the rest of the app. Read at launch. */
  drawsMaps: boolean;
  /** If false, the app behaves like a build that names no server. Read at launch. */
  hasServerUrl: boolean;
}

export type HandsetChanges = Partial<Omit<HandsetState, 'permissions' | 'alarmSettings'>> & {
  alarmSettings?: Partial<HandsetState['alarmSettings']>;
  permissions?: Partial<HandsetState['permissions']>;
};

/** How the dev page and the tests drive a running phone. */
export interface PhoneControls {
  getState(): HandsetState;
  subscribe(listener: () => void): () => void;
  update(changes: HandsetChanges): void;
  receivePush(push: IncomingPush): void;
  tapNotification(id: string): void;
  /** Waits for the requests in flight, then jumps the clock. New requests wait for `endClockJump`. */
  beginClockJump(durationMs: number): Promise<void>;
  /** Call it once the server's clock has made the same jump. */
  endClockJump(): void;
  /** Resolves when every store write made so far is durable. */
  flushStore(): Promise<void>;
  /** Locks the phone. After the page is next loaded, the app does not run until something wakes it. */
  prepareKill(): Promise<void>;
}

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}

export const DEFAULT_HANDSET_STATE: HandsetState = {
  platform: 'android',
  frozenTime: null,
  clockOffsetMs: 0,
  isOnline: true,
  isConnectionMetered: false,
  isForeground: true,
  process: 'running',
  isInGracePeriod: true,
  backgroundTaskCount: 0,
  wakeLock: null,
  hasJobQuota: true,
  isLocationEnabled: true,
  isLocationPrecise: true,
  position: { lat: -1.2864, lng: 36.8172 },
  lastKnownFix: null,
  backgroundTracking: null,
  permissions: {
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    camera: 'granted',
    photoLibrary: 'granted',
  },
  batteryLevel: 0.8,
  languageTag: 'en-GB',
  vault: null,
  isVaultLocked: false,
  hasScreenLock: true,
  isEmergencyChannelMuted: false,
  alarmSettings: { doNotDisturb: true, fullScreen: true, exactAlarms: true, battery: true },
  ringing: { ids: [], isSilent: false },
  scheduledNotifications: [],
  shownNotifications: [],
  hasTelephony: true,
  openedApps: [],
  vibrations: [],
  showsOverlays: true,
  drawsMaps: true,
  hasServerUrl: true,
};

/** The `localStorage` key of a phone's `HandsetState`. A host may write it before the phone starts. */
export const getHandsetKey = (phoneName: string): string => `handset.${phoneName}`;

export const getPushToken = (phoneName: string): string => `browser-phone-${phoneName}`;

export function applyHandsetChanges(state: HandsetState, changes: HandsetChanges): HandsetState {
  return {
    ...state,
    ...changes,
    permissions: { ...state.permissions, ...changes.permissions },
    alarmSettings: { ...state.alarmSettings, ...changes.alarmSettings },
  };
}

export function readHandsetState(phoneName: string): HandsetState {
  const stored = JSON.parse(localStorage.getItem(getHandsetKey(phoneName)) ?? '{}') as HandsetChanges;
  return applyHandsetChanges(DEFAULT_HANDSET_STATE, stored);
}

export function writeHandsetState(phoneName: string, state: HandsetState): void {
  localStorage.setItem(getHandsetKey(phoneName), JSON.stringify(state));
}
