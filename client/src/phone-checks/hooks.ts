import type { User } from '@safety/core/accounts/records';
import { phoneCheckEndpoints } from '@safety/core/phone-checks/endpoints';
import { getGeofenceKey } from '@safety/core/phone-checks/geofence-key';
import type { Geofence } from '@safety/core/places/records';
import { SECOND_MS } from '@safety/core/time';
import { useMemo } from 'react';
import { selectManagedMembers } from '../people/selectors';
import { useRecords, useUser } from '../react/record-hooks';
import { useEndpoint } from '../react/use-endpoint';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export interface GeofenceDeliveryStatus {
  confirmedCount: number;
  /** None of their phones has reported the geofence's current outline. */
  unconfirmedMembers: User[];
}

/** Covers the watched members of the user's own teams. Null if there are none, and until the server has answered. */
export function useGeofenceDelivery(geofence: Geofence): GeofenceDeliveryStatus | null {
  const users = useRecords('user');
  const teams = useRecords('team');
  const { id: userId } = useUser();
  const members = useMemo(() => {
    const watchedIds = new Set(geofence.watchedUserIds);
    return selectManagedMembers(users, teams, userId).filter(({ id }) => watchedIds.has(id));
  }, [users, teams, userId, geofence]);
  const key = useMemo(() => getGeofenceKey(geofence), [geofence]);
  const { data } = useEndpoint(
    phoneCheckEndpoints.listHeldGeofences,
    {},
    { enabled: members.length > 0, refetchInterval: POLL_INTERVAL_MS },
  );
  if (!data || members.length === 0) return null;

  const holderIds = new Set(data.items.find(({ geofenceKey }) => geofenceKey === key)?.userIds);
  const unconfirmedMembers = members.filter(({ id }) => !holderIds.has(id));
  return { confirmedCount: members.length - unconfirmedMembers.length, unconfirmedMembers };
}
