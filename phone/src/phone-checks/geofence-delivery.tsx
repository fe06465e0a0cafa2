import { useGeofenceDelivery } from '@safety/client/phone-checks/hooks';
import { formatNames } from '@safety/core/emergencies/wording';
import type { Geofence } from '@safety/core/places/records';
import type { ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { Text } from '../ui/text';
import { messages } from './messages';

const MAX_LISTED_NAMES = 3;

/** Says whether the watched members' phones have a geofence, since only they can judge it. */
export function GeofenceDelivery({ geofence }: { geofence: Geofence }): ReactNode {
  const t = useTranslate();
  const delivery = useGeofenceDelivery(geofence);
  if (!delivery) return null;
  const { confirmedCount, unconfirmedMembers } = delivery;
  const names = unconfirmedMembers.slice(0, MAX_LISTED_NAMES).map(({ displayName }) => displayName);
  return names.length > 0 ? (
    <Text variant="smallStrong" color="caution">
      {t(messages.geofenceUnconfirmed, { names: formatNames(names, t, unconfirmedMembers.length) })}
    </Text>
  ) : (
    <Text variant="small" color="safe">
      {t(messages.geofenceConfirmed, { count: confirmedCount })}
    </Text>
  );
}
