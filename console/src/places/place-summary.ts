import { formatCoordinates, joinParts } from '@safety/core/formatting';
import { toPoint } from '@safety/core/geography/geometry';
import { formatLocality } from '@safety/core/geography/locality';
import type { Point } from '@safety/core/geography/position';
import type { PlaceType } from '@safety/core/places/commands';
import { placeTypeNames, poiTypeNames } from '@safety/core/places/messages';
import type { RecordOf } from '@safety/core/records';
import { formatCount, t } from '../ui/format';

export interface PlaceSummary {
  id: string;
  name: string;
  type: PlaceType;
  typeName: string;
  detail: string;
  points: Point[];
}

export function describePlace(place: RecordOf<PlaceType>): PlaceSummary {
  const { id, name } = place;
  if ('polygon' in place) {
    const watchedCount = place.watchedUserIds.length;
    // A count of zero is left out, because it is also what a viewer who may not see the list receives.
    const detail = joinParts([
      formatCount(place.polygon.length, 'corner'),
      watchedCount > 0 && `Watches ${formatCount(watchedCount, 'person', 'people')}`,
    ]);
    const points = place.polygon.map(toPoint);
    return { id, name, type: 'geofence', typeName: t(placeTypeNames.geofence), detail, points };
  }
  const location = joinParts([
    place.locality && formatLocality(place.locality, 'en'),
    formatCoordinates(place),
  ]);
  const summary = { id, name, points: [place], detail: location };
  return 'note' in place
    ? { ...summary, type: 'poi', typeName: t(poiTypeNames[place.type]), detail: place.note || summary.detail }
    : { ...summary, type: 'assemblyPoint', typeName: t(placeTypeNames.assemblyPoint) };
}
