import { useUser } from '@safety/client/react/record-hooks';
import { usePendingWrites } from '@safety/client/react/session-hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import { formatCoordinates } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import type { Language, Translate } from '@safety/core/i18n';
import type { PlaceType } from '@safety/core/places/commands';
import { poiTypeNames } from '@safety/core/places/messages';
import type { AssemblyPoint, Geofence, Poi, PoiType } from '@safety/core/places/records';
import type { RecordOf } from '@safety/core/records';
import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { UnsentAnnunciator } from '../outbox/unsent-annunciator';
import { GeofenceDelivery } from '../phone-checks/geofence-delivery';
import { isolateLeftToRight } from '../ui/bidi';
import type { IconComponent } from '../ui/icon';
import { useLanguage, useTranslate } from '../ui/locale';
import { Row } from '../ui/row';
import { messages } from './messages';
import { PLACE_TYPE_DETAILS } from './place-types';

export type Place = RecordOf<PlaceType>;

const POI_ICONS: Record<PoiType, IconComponent> = { site: MapPin, office: Building2, hazard: TriangleAlert };

function describeLocation(place: Poi | AssemblyPoint, t: Translate, language: Language): string {
  const location = place.locality
    ? formatLocality(place.locality, language)
    : isolateLeftToRight(formatCoordinates(place));
  return 'type' in place ? `${t(poiTypeNames[place.type])} · ${location}` : location;
}

interface PlaceRowProps {
  type: PlaceType;
  place: Place;
  onPress: () => void;
}

export function PlaceRow({ type, place, onPress }: PlaceRowProps): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const user = useUser();
  const isManager = useManagedTeams().length > 0 || user.role === 'manager';
  const isUnsent = usePendingWrites(place.id).length > 0;
  const poiType = 'type' in place ? place.type : undefined;

  /** Only a manager learns whom else a geofence watches. */
  function describeWatchedPeople({ watchedUserIds }: Geofence): string {
    if (isManager) return t(messages.watchedCount, { count: watchedUserIds.length });
    return t(watchedUserIds.includes(user.id) ? messages.watchesYou : messages.doesNotWatchYou);
  }

  return (
    <Row
      icon={poiType ? POI_ICONS[poiType] : PLACE_TYPE_DETAILS[type].icon}
      iconColor={poiType === 'hazard' ? 'caution' : 'secondary'}
      title={place.name}
      subtitle={'polygon' in place ? describeWatchedPeople(place) : describeLocation(place, t, language)}
      onPress={onPress}
    >
      {isUnsent && <UnsentAnnunciator />}
      {'polygon' in place && <GeofenceDelivery geofence={place} />}
    </Row>
  );
}
