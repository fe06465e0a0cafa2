import { defineMessages } from '../i18n';

/** By `PlaceType`. */
export const placeTypeNames = defineMessages({
  poi: { en: 'Point of interest', fr: 'Point d’intérêt', es: 'Punto de interés', ar: 'نقطة اهتمام' },
  assemblyPoint: {
    en: 'Assembly point',
    fr: 'Point de rassemblement',
    es: 'Punto de encuentro',
    ar: 'نقطة تجمع',
  },
  geofence: { en: 'Geofence', fr: 'Zone surveillée', es: 'Geocerca', ar: 'نطاق جغرافي' },
});

/** By `PoiType`. */
export const poiTypeNames = defineMessages({
  site: { en: 'Site', fr: 'Site', es: 'Sitio', ar: 'موقع عمل' },
  office: { en: 'Office', fr: 'Bureau', es: 'Oficina', ar: 'مكتب' },
  hazard: { en: 'Hazard', fr: 'Danger', es: 'Peligro', ar: 'خطر' },
});
