import { useRecord } from '@safety/client/react/record-hooks';
import { formatCoordinates } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import type { PlaceType } from '@safety/core/places/commands';
import { placeTypeNames, poiTypeNames } from '@safety/core/places/messages';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useExternalApps } from '../shell/use-external-apps';
import { isolateLeftToRight } from '../ui/bidi';
import { Button } from '../ui/button';
import { useLanguage, useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Panel } from '../ui/panel';
import { Sheet } from '../ui/sheet';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';

export interface PlaceSelection {
  type: PlaceType;
  ids: string[];
}

function PlaceSummary({ type, id }: { type: PlaceType; id: string }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const { openDirections } = useExternalApps();
  const place = useRecord(type, id);
  if (!place) return null;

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
        {'locality' in place && place.locality && (
          <Text variant="small" color="secondary">
            {formatLocality(place.locality, language)}
          </Text>
        )}
        {'lat' in place && (
          <Text variant="small" color="secondary">
            {isolateLeftToRight(formatCoordinates(place))}
          </Text>
        )}
      </Stack>
      {'lat' in place && (
        <Button
          variant="outline"
          icon={Navigation}
          label={t(commonMessages.directions)}
          onPress={() => openDirections(place)}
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
