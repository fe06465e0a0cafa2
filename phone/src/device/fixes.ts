import type { Fix } from '@safety/core/geography/position';
import type { LocationObject } from 'expo-location';

export function toFix({ coords: { latitude, longitude, accuracy }, timestamp }: LocationObject): Fix {
  return {
    lat: latitude,
    lng: longitude,
    // An unknown accuracy is zero on Android and negative on iOS.
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    time: Math.round(timestamp),
  };
}
