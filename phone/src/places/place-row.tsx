import { usePendingWrites } from '@safety/client/react/session-hooks';
import { formatCoordinates } from '@safety/core/formatting';
import { formatLocality } from '@safety/core/geography/locality';
import type { Language, Translate } from '@safety/core/i18n';
import type { PlaceType } from '@safety/core/places/commands';
import { poiTypeNames } from '@safety/core/places/messages';
import type { PoiType } from '@safety/core/places/records';
import type { RecordOf } from '@safety/core/records';
import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { UnsentAnnunciator } from '../outbox/unsent-annunciator';
import { useStackNavigation } from '../shell/navigation';
import { isolateLeftToRight } from '../ui/bidi';
import type { IconComponent } from '../ui/icon';
import { useLanguage, useTranslate } from '../ui/locale';
import { Row } from '../ui/row';
import { messages } from './messages';
import { PLACE_TYPE_DETAILS } from './place-types';

export type Place = RecordOf<PlaceType>;

const POI_ICONS: Record<PoiType, IconComponent> = { site: MapPin, office: Building2, hazard: TriangleAlert };

function summarizePlace(place: Place, t: Translate, language: Language): string {
  if ('polygon' in place) return t(messages.watchedCount, { count: place.watchedUserIds.length });
  const location = place.locality
    ? formatLocality(place.locality, language)
    : isolateLeftToRight(formatCoordinates(place));
  return 'type' in place ? `${t(poiTypeNames[place.type])} · ${location}` : location;
}

export function PlaceRow({ type, place }: { type: PlaceType; place: Place }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const isUnsent = usePendingWrites(place.id).length > 0;
  const { icon, editor } = PLACE_TYPE_DETAILS[type];
  const poiType = 'type' in place ? place.type : undefined;
  return (
    <Row
      icon={poiType ? POI_ICONS[poiType] : icon}
      iconColor={poiType === 'hazard' ? 'caution' : 'secondary'}
      title={place.name}
      subtitle={summarizePlace(place, t, language)}
      onPress={() => navigation.navigate(editor, { id: place.id })}
    >
      {isUnsent && <UnsentAnnunciator />}
    </Row>
  );
}
