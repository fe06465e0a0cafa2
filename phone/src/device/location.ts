import * as Expo from 'expo-location';
import { BackgroundTracker } from './background-location';
import { clock } from './clock';
import type { Location } from './device';
import { toFix } from './fixes';
import { subscribeWithRetry } from './retrying-subscription';

const WATCH_OPTIONS: Expo.LocationOptions = {
  accuracy: Expo.Accuracy.Highest,
  distanceInterval: 0,
  // Android's dialog would cover the SOS countdown.
  mayShowUserSettingsDialog: false,
};

export function createLocation(reportError: (error: unknown) => void): Location {
  const tracker = new BackgroundTracker(reportError);
  return {
    isEnabled: Expo.hasServicesEnabledAsync,
    async isPrecise() {
      const { ios, android } = await Expo.getForegroundPermissionsAsync();
      return ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
    },
    async getLastKnownFix() {
      // It rejects without the permission.
      const location = await Expo.getLastKnownPositionAsync().catch(() => null);
      return location && toFix(location);
    },
    // A watch fails while location is denied or off, and has to start once the user changes that.
    watchFixes: (listener) =>
      subscribeWithRetry(clock, (onError) =>
        Expo.watchPositionAsync(WATCH_OPTIONS, (location) => listener(toFix(location)), onError),
      ),
    setBackgroundTracking: (tracking) => tracker.setTracking(tracking),
  };
}
