import { compareNames } from '@safety/core/names';
import type { Geofence } from '@safety/core/places/records';
import type { Session } from '../session';

export function selectWatchingGeofences(geofences: readonly Geofence[], userId: string): Geofence[] {
  return geofences
    .filter(({ watchedUserIds }) => watchedUserIds.includes(userId))
    .sort((first, second) => compareNames(first.name, second.name));
}

/** The geofences that judge the user's fixes now: none while they are off duty. */
export function listActiveGeofences(session: Session): Geofence[] {
  const { id, offDuty } = session.getUser();
  return offDuty ? [] : selectWatchingGeofences(session.view.list('geofence'), id);
}
