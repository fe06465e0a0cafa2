import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  title: {
    en: 'People nearby',
    fr: 'Personnes à proximité',
    es: 'Personas cercanas',
    ar: 'الأشخاص القريبون',
  },
  openPeople: {
    en: 'Check in people nearby',
    fr: 'Prendre des nouvelles à proximité',
    es: 'Controlar a las personas cercanas',
    ar: 'الاطمئنان على القريبين',
  },
  offline: {
    en: 'Offline – positions may be out of date',
    fr: 'Hors ligne – les positions peuvent être périmées',
    es: 'Sin conexión – las posiciones pueden estar desfasadas',
    ar: 'غير متصل – قد تكون المواقع قديمة',
  },
  positionsNotLoaded: {
    en: 'Positions could not be loaded – others may be near',
    fr: 'Positions non chargées – d’autres peuvent être à proximité',
    es: 'No se cargaron las posiciones – puede haber más personas cerca',
    ar: 'تعذّر تحميل المواقع – قد يكون آخرون قريبين',
  },
  near: { en: 'Near', fr: 'Proches', es: 'Cerca', ar: 'قريب' },
  unknown: { en: 'Unknown', fr: 'Inconnu', es: 'Sin datos', ar: 'غير معروف' },
  clear: { en: 'Clear', fr: 'Éloignés', es: 'Lejos', ar: 'بعيد' },
});
