import { randomUUID } from 'node:crypto';

export const METERS_PER_DEGREE = 111_195.08;
const HALF_WIDTH_DEGREES = 0.005;

/** A square on the equator, about 1.1 km wide. */
export const SQUARE = [
  [-HALF_WIDTH_DEGREES, 30 - HALF_WIDTH_DEGREES],
  [-HALF_WIDTH_DEGREES, 30 + HALF_WIDTH_DEGREES],
  [HALF_WIDTH_DEGREES, 30 + HALF_WIDTH_DEGREES],
  [HALF_WIDTH_DEGREES, 30 - HALF_WIDTH_DEGREES],
];

/** A position `distanceM` beyond the east edge of `SQUARE`; a negative distance is inside. */
export function buildPosition(distanceM, accuracyM = 5) {
  return { lat: 0, lng: 30 + HALF_WIDTH_DEGREES + distanceM / METERS_PER_DEGREE, accuracyM };
}

export const INSIDE = buildPosition(-300);
export const OUTSIDE = buildPosition(60);

export function buildGeofence(watchedUsers, fields = {}) {
  return { name: 'Compound', polygon: SQUARE, watchedUserIds: watchedUsers.map(({ id }) => id), ...fields };
}

export function createGeofence(manager, watchedUsers, fields = {}) {
  return manager.put(`/geofences/${randomUUID()}`, buildGeofence(watchedUsers, fields));
}
