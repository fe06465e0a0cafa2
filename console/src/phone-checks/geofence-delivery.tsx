import { Text } from '@mantine/core';
import { useGeofenceDelivery } from '@safety/client/phone-checks/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import type { Geofence } from '@safety/core/places/records';
import type { ReactNode } from 'react';
import { formatCount, summarizeNames } from '../ui/format';

function DeliveryText({ geofence }: { geofence: Geofence }): ReactNode {
  const delivery = useGeofenceDelivery(geofence);
  if (!delivery) return null;
  const names = delivery.unconfirmedMembers.map(({ displayName }) => displayName);
  return names.length > 0 ? (
    <Text size="sm" fw={700}>
      Not yet on the phone of {summarizeNames(names)}
    </Text>
  ) : (
    <Text size="sm" c="dimmed">
      Received by {formatCount(delivery.confirmedCount, 'phone')}
    </Text>
  );
}

/** Says whether the watched members' phones have a geofence, since only they can judge it. */
export function GeofenceDelivery({ geofenceId }: { geofenceId: string }): ReactNode {
  const geofence = useRecord('geofence', geofenceId);
  return geofence && <DeliveryText geofence={geofence} />;
}
