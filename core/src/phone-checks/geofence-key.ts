import { v5 as createNameBasedUuid } from 'uuid';
import type { Geofence } from '../places/records';

/** Identifies one outline of one geofence, so that a phone which holds an earlier outline does not count. */
export function getGeofenceKey({ id, polygon }: Pick<Geofence, 'id' | 'polygon'>): string {
  return createNameBasedUuid(JSON.stringify([id, polygon]), createNameBasedUuid.URL);
}
