import type { Files } from '@safety/client/incidents/photo-storage';
import type { ClientPorts } from '@safety/client/ports';
import type { Urgency } from '@safety/core/alert-definition';
import type { PushPayload } from '@safety/core/alert-kinds';
import type { Fix, Point } from '@safety/core/geography/position';
import type { Bounds } from '@safety/core/maps/bounds';
import type { MapViewProps } from '@safety/core/maps/map-view';
import type { AlarmSetting } from '@safety/core/phone-checks/problems';
import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export type Unsubscribe = () => void;

export type PermissionName = 'location' | 'backgroundLocation' | 'notifications' | 'camera' | 'photoLibrary';
/** `denied` means that only the system's settings can change it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** The system's settings, besides permissions, that can delay or silence an alarm. */
export interface AlarmSettings {
  /** True for each that lets alarms through. Those that the platform lacks are left out. */
  getStatuses(): Promise<Partial<Record<AlarmSetting, boolean>>>;
  /** Opens the system's page for it. */
  openSetting(name: AlarmSetting): Promise<void>;
}

/** The text of the notification that Android shows for a foreground service. */
export interface ServiceNotice {
  title: string;
  body: string;
}

export interface BackgroundTracking {
  /** `emergency` trades battery for frequent, precise fixes. */
  mode: 'standard' | 'emergency';
  notice: ServiceNotice;
  /** Circles whose crossing wakes the app, nearest first. The adapter keeps as many as the system allows. */
  wakeRegions: (Point & { radiusM: number })[];
}

export interface Location {
  /** Whether the system's location switch is on. */
  isEnabled(): Promise<boolean>;
  /** False if the user has allowed only an approximate location, which is kilometres out. */
  isPrecise(): Promise<boolean>;
  /** Null if there is none, or no permission. */
  getLastKnownFix(): Promise<Fix | null>;
  /** Precise fixes while the app is in the foreground. Delivers nothing while location is denied or off. */
  watchFixes(listener: (fix: Fix) => void): Unsubscribe;
  /** Null stops tracking. Fixes go to `BackgroundTasks`. Rejects if the system refuses to start. */
  setBackgroundTracking(tracking: BackgroundTracking | null): Promise<void>;
}

export interface LocalNotification {
  /** Scheduling the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  urgency: Urgency;
  payload: PushPayload;
  /** Zero shows it now. */
  delayMs: number;
}

/** Notifications move to the `silent` channel while `Ringing.isSilent` is set. */
export type NotificationChannel = Urgency | 'silent';

export interface Ringing {
  /** The notifications that ring: on Android until they are dismissed, on iOS for 28 s. */
  ids: string[];
  /** If true, every notification only vibrates. */
  isSilent: boolean;
  /** The button that Android shows over the lock screen. */
  openLabel: string;
}

export interface Notifications {
  /** Creates or renames the system's channels. Call it before asking for permission. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** On Android it also applies to pushes, even after the app was killed. On iOS a push names its own sound. */
  configureRinging(ringing: Ringing): Promise<void>;
  /** Whether the user has muted the emergency channel or its sound in the system's settings. */
  isEmergencyChannelMuted(): Promise<boolean>;
  /** Null if the platform's push service cannot be reached. */
  getPushToken(): Promise<string | null>;
  subscribeToPushToken(listener: (token: string) => void): Unsubscribe;
  schedule(notification: LocalNotification): Promise<void>;
  listShownIds(): Promise<string[]>;
  /** Cancels it if scheduled, and dismisses it if shown. */
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (payload: PushPayload) => void): Unsubscribe;
}

export interface PickedPhoto {
  /** A temporary file that the system may delete at any time. */
  uri: string;
  sizeBytes: number;
}

export interface Photos {
  /** Resolves to an empty list if the user cancels. Photos are JPEG, scaled down to `maxSidePx`. */
  pick(
    source: 'camera' | 'photoLibrary',
    limits: { maxCount: number; maxSidePx: number },
  ): Promise<PickedPhoto[] | 'denied'>;
}

/** Each resolves to false if the device cannot do it. */
export interface ExternalApps {
  composeSms(phoneNumber: string, text: string): Promise<boolean>;
  startCall(phoneNumber: string): Promise<boolean>;
  openDirections(destination: Point): Promise<boolean>;
  openUrl(url: string): Promise<boolean>;
}

/** The system's browser for signing in, whose pages the app cannot read. */
export interface SignInBrowser {
  /** Resolves once a page redirects to an address that starts with `returnUrl`, or the user closes the browser. */
  open(url: string, returnUrl: string): Promise<{ returnUrl: string } | 'cancelled' | 'unavailable'>;
}

export interface MapArea {
  /** Null for the area that the app saves around the user. */
  name: string | null;
  bounds: Bounds;
}

export interface SavedMapArea extends MapArea {
  id: string;
  sizeBytes: number;
  /** From 0 to 1, and exactly 1 only once the whole area is stored. */
  progress: number;
}

/** Keeps map tiles for use offline. Tiles that a map has drawn are kept too, while there is room. */
export interface OfflineMaps {
  listAreas(): Promise<SavedMapArea[]>;
  /** Reports each change to the result of `listAreas`, including progress. */
  subscribeToAreas(listener: () => void): Unsubscribe;
  /** Resolves once the download of everything that the style at `styleUrl` needs for `area` has started. */
  saveArea(area: MapArea, styleUrl: string): Promise<void>;
  /** Continues the downloads that a relaunch or a lost connection has interrupted. */
  resumeDownloads(): Promise<void>;
  deleteArea(id: string): Promise<void>;
  /** Deletes every area and every other tile. */
  deleteAll(): Promise<void>;
}

/** What the system calls when it wakes the app, possibly with no view. It may suspend the app once a call resolves. */
export interface BackgroundTasks {
  handleFixes(fixes: Fix[]): Promise<void>;
  handlePush(payload: PushPayload): Promise<void>;
  /** Resolves once the app has decided whether it needs a wake lock, which may be left from an earlier run. */
  handleWakeLockStart(): Promise<void>;
}

export interface PhotoViewProps {
  /** A local file, or an address on the server that needs `headers`. */
  uri: string;
  headers?: Record<string, string>;
  fit: 'cover' | 'contain';
  accessibilityLabel: string;
  style: StyleProp<ImageStyle>;
  onError?: () => void;
}

export interface DateTimePickerProps {
  value: Date;
  maximumValue: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when a picker that the platform shows as a dialog has closed. */
  onClose: () => void;
}

/** The phone's own biometrics or passcode. */
export interface ScreenLock {
  isSetUp(): Promise<boolean>;
  /** Shows the system's prompt. Resolves to false if the user cancels or fails it. */
  authenticate(prompt: { title: string; cancelLabel: string }): Promise<boolean>;
}

/** Everything that the app needs from the platform. An entry point builds one and hands it in. */
export interface Device extends ClientPorts {
  name: string;
  platform: 'ios' | 'android';
  appVersion: string;
  /** Null if the build names no server, in which case the user enters it at sign-in. */
  serverUrl: string | null;
  requiresHttps: boolean;
  privacyPolicyUrl: string | null;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** From 0 to 1, or null if unknown. */
  getBatteryLevel(): Promise<number | null>;
  vibrate(pattern: 'tick' | 'success' | 'alarm'): void;
  subscribeToNetwork(listener: () => void): Unsubscribe;
  /** True on mobile data or a hotspot, and if unknown. */
  isConnectionMetered(): Promise<boolean>;
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Keeps timers and the network running in the background. Null releases. Rejects if the system refuses. */
  setWakeLock(notice: ServiceNotice | null): Promise<void>;
  permissions: Permissions;
  alarmSettings: AlarmSettings;
  screenLock: ScreenLock;
  location: Location;
  notifications: Notifications;
  photos: Photos;
  files: Files;
  externalApps: ExternalApps;
  signInBrowser: SignInBrowser;
  offlineMaps: OfflineMaps;
  MapView: ComponentType<MapViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
  /** Shown while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
