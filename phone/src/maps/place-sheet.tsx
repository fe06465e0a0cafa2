import { formatCoordinates } from '@safety/core/formatting';
import type { Point } from '@safety/core/geography/position';
import type { PlaceType } from '@safety/core/places/commands';
import { placeTypeNames, poiTypeNames } from '@safety/core/places/messages';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useDevice, useRecord } from '../app/hooks';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { Sheet } from '../ui/sheet';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { messages } from './messages';

export interface PlaceSelection {
  type: PlaceType;
  ids: string[];
}

function PlaceSummary({ type, id }: { type: PlaceType; id: string }): ReactNode {
  const t = useTranslate();
  const { externalApps } = useDevice();
  const place = useRecord(type, id);
  if (!place) return null;

  async function openDirections({ lat, lng }: Point): Promise<void> {
    if (!(await externalApps.openDirections({ lat, lng }))) showToast(t(messages.noMapsApp), 'caution');
  }

  return (
    <Panel>
      <Stack gap="xs">
        {'type' in place && (
          <Text variant="caption" color={place.type === 'hazard' ? 'caution' : 'secondary'}>
            {t(poiTypeNames[place.type])}
          </Text>
        )}
        <Text variant="heading">{place.name}</Text>
        {'note' in place && place.note !== '' && <Text>{place.note}</Text>}
        {'lat' in place && (
          <Text variant="small" color="secondary">
            {formatCoordinates(place)}
          </Text>
        )}
      </Stack>
      {'lat' in place && (
        <Button
          variant="outline"
          icon={Navigation}
          label={t(messages.directions)}
          onPress={() => void openDirections(place)}
        />
      )}
    </Panel>
  );
}

export function PlaceSheet({ type, ids, onClose }: PlaceSelection & { onClose: () => void }): ReactNode {
  const t = useTranslate();
  return (
    <Sheet isOpen title={t(placeTypeNames[type])} onClose={onClose}>
      {ids.map((id) => (
        <PlaceSummary key={id} type={type} id={id} />
      ))}
    </Sheet>
  );
}
