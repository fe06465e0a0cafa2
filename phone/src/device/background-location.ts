import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { invariant, isEqual, Mutex, sortBy, withTimeout } from 'es-toolkit';
import * as Expo from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { isForeground, subscribeToForeground } from './app-state';
import type { BackgroundTasks, BackgroundTracking } from './device';
import { toFix } from './fixes';

const UPDATES_TASK = 'location-updates';
const WAKE_TASK = 'wake-regions';
const MAX_WAKE_REGIONS = Platform.OS === 'ios' ? 20 : 100;
const IOS_FOREGROUND_DISTANCE_FILTER_M = 10;
/** iOS gives an app that a region has woken about 10 seconds. */
const WAKE_FIX_TIMEOUT_MS = 8 * SECOND_MS;

/** `timeInterval` is Android's. In the background, iOS batches its fixes by `deferredUpdatesInterval`. */
const MODE_OPTIONS: Record<BackgroundTracking['mode'], Expo.LocationTaskOptions> = {
  // `Balanced` is accurate to 100 m, which is too coarse for a geofence's 50 m hysteresis.
  standard: {
    accuracy: Expo.Accuracy.High,
    timeInterval: MINUTE_MS,
    deferredUpdatesInterval: 30 * SECOND_MS,
  },
  emergency: {
    accuracy: Expo.Accuracy.Highest,
    timeInterval: 10 * SECOND_MS,
    deferredUpdatesInterval: 5 * SECOND_MS,
  },
};

/** Call it at module scope. `handleFixes` also drains the outbox, so it runs even when there is no fix. */
export function defineLocationTasks(tasks: BackgroundTasks, reportError: (error: unknown) => void): void {
  defineTask<{ locations?: Expo.LocationObject[] } | null>(UPDATES_TASK, async ({ data, error }) => {
    if (error) reportError(error);
    await tasks.handleFixes(data?.locations?.map(toFix) ?? []);
  });

  // A region event carries no position, and the geofences are polygons that the app judges itself.
  defineTask(WAKE_TASK, async ({ error }) => {
    if (error) reportError(error);
    const location = await withTimeout(
      () => Expo.getCurrentPositionAsync({ accuracy: Expo.Accuracy.High, mayShowUserSettingsDialog: false }),
      WAKE_FIX_TIMEOUT_MS,
    ).catch(() => null);
    await tasks.handleFixes(location ? [toFix(location)] : []);
  });
}

/** Unlike expo-location's own stop functions, this works after a permission has been withdrawn. */
export async function stopTask(name: string): Promise<void> {
  if (await isTaskRegisteredAsync(name)) await unregisterTaskAsync(name);
}

function buildUpdateOptions({ mode, notice }: BackgroundTracking): Expo.LocationTaskOptions {
  return {
    ...MODE_OPTIONS[mode],
    // Zero keeps a stationary phone reporting. In the foreground, iOS would then deliver a fix every second.
    distanceInterval: Platform.OS === 'ios' && isForeground() ? IOS_FOREGROUND_DISTANCE_FILTER_M : 0,
    pausesUpdatesAutomatically: false,
    // Android refuses this option in the background. Leaving it out there keeps a running service alive.
    ...(isForeground() && {
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
    }),
  };
}

function buildRegions(wakeRegions: BackgroundTracking['wakeRegions']): Expo.LocationRegion[] {
  const regions = wakeRegions.slice(0, MAX_WAKE_REGIONS).map(({ lat, lng, radiusM }) => ({
    identifier: `${lat},${lng},${radiusM}`,
    latitude: lat,
    longitude: lng,
    radius: radiusM,
  }));
  return sortBy(regions, ['identifier']);
}

/** Keeps the system's two location tasks registered as the app last asked. */
export class BackgroundTracker {
  readonly #mutex = new Mutex();
  #tracking: BackgroundTracking | null = null;
  // Registering again delivers an event at once, so repeating an unchanged registration would loop.
  #registeredOptions: Expo.LocationTaskOptions | null = null;
  #registeredRegions: Expo.LocationRegion[] = [];

  constructor(reportError: (error: unknown) => void) {
    // The options depend on whether the app is in the foreground.
    subscribeToForeground(() => {
      // Android drops its regions when location is switched off.
      this.#registeredRegions = [];
      if (this.#tracking) this.setTracking(this.#tracking).catch(reportError);
    });
  }

  async setTracking(tracking: BackgroundTracking | null): Promise<void> {
    this.#tracking = tracking;
    await this.#mutex.acquire();
    try {
      const canWake = tracking !== null && (await Expo.getBackgroundPermissionsAsync()).granted;
      if (!tracking || canWake || isForeground()) {
        await this.#registerUpdates(tracking && buildUpdateOptions(tracking));
      } else {
        // With "While using", updates that began in the foreground go on, but cannot be started or changed.
        invariant(this.#registeredOptions, 'Tracking cannot start in the background without "Always"');
      }
      await this.#registerRegions(canWake ? buildRegions(tracking.wakeRegions) : []);
    } finally {
      this.#mutex.release();
    }
  }

  async #registerUpdates(options: Expo.LocationTaskOptions | null): Promise<void> {
    if (!options) await stopTask(UPDATES_TASK);
    else if (!isEqual(options, this.#registeredOptions))
      await Expo.startLocationUpdatesAsync(UPDATES_TASK, options);
    this.#registeredOptions = options;
  }

  async #registerRegions(regions: Expo.LocationRegion[]): Promise<void> {
    if (regions.length === 0) await stopTask(WAKE_TASK);
    else if (!isEqual(regions, this.#registeredRegions)) await Expo.startGeofencingAsync(WAKE_TASK, regions);
    this.#registeredRegions = regions;
  }
}
