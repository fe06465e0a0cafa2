import { isCoordinatePair, isDegrees } from '../values/position';
import { createField, type Fields } from './columns';
import { FEATURE_HEADERS } from './sheet';

/** Any header, unless it says that the longitude comes first. */
const PAIR_HEADER = /^(?!.*\b(?:(?:lon|lng)\w* lat|x ?y\b))/;

export const POSITION_FIELDS = {
  lat: {
    label: 'Latitude',
    names: [
      FEATURE_HEADERS.lat,
      'latitude',
      'lat',
      'gps latitude',
      'gps lat',
      'location latitude',
      'decimal latitude',
      'lat dd',
      'latitud',
      'خط العرض',
      'point y',
      'y',
      /\blat(?:itude?)?\b/,
    ],
    tags: ['#geo+lat'],
    acceptsValue: (text) => isDegrees(text, 'latitude') && !isCoordinatePair(text),
    alternative: 'position',
  },
  lng: {
    label: 'Longitude',
    names: [
      FEATURE_HEADERS.lng,
      'longitude',
      'lng',
      'lon',
      'long',
      'gps longitude',
      'gps lon',
      'gps long',
      'location longitude',
      'decimal longitude',
      'lon dd',
      'longitud',
      'خط الطول',
      'point x',
      'x',
      /\b(?:lng|lon|longitude?)\b/,
    ],
    tags: ['#geo+lon'],
    acceptsValue: (text) => isDegrees(text, 'longitude') && !isCoordinatePair(text),
    alternative: 'position',
  },
  position: {
    ...createField(
      'Coordinates',
      'gps',
      'gps coordinates',
      'lat lng',
      'lat lon',
      'lat long',
      'latitude longitude',
      'position',
      'geopoint',
      'wkt',
      'geom wkt',
      'geometry',
      'coordonnées',
      'coordenadas',
      PAIR_HEADER,
    ),
    tags: ['#geo+coord'],
    acceptsValue: isCoordinatePair,
    alternative: 'lat',
  },
} satisfies Fields;
