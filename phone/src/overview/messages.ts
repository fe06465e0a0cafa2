import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  tabTitle: { en: 'Map', fr: 'Carte', es: 'Mapa', ar: 'الخريطة' },
  mainMap: { en: 'Incident map', fr: 'Carte des incidents', es: 'Mapa de incidentes', ar: 'خريطة الحوادث' },
  layersAndLegend: {
    en: 'Layers and legend',
    fr: 'Couches et légende',
    es: 'Capas y leyenda',
    ar: 'الطبقات ومفتاح الخريطة',
  },
  layers: { en: 'Layers', fr: 'Couches', es: 'Capas', ar: 'الطبقات' },
  severity: { en: 'Severity', fr: 'Gravité', es: 'Gravedad', ar: 'الخطورة' },
  clusterExplanation: {
    en: 'A ring counts several incidents. Its colour and corner number give the worst severity among them.',
    fr: 'Un anneau regroupe plusieurs incidents. Sa couleur et le chiffre en coin indiquent la gravité la plus élevée.',
    es: 'Un anillo agrupa varios incidentes. Su color y el número de la esquina indican la mayor gravedad.',
    ar: 'تجمع الحلقة عدة حوادث. يدل لونها والرقم في زاويتها على أعلى درجة خطورة بينها.',
  },
  parties: {
    en: 'Who was involved',
    fr: 'Parties impliquées',
    es: 'Partes implicadas',
    ar: 'الأطراف المعنية',
  },
  places: { en: 'Places', fr: 'Lieux', es: 'Lugares', ar: 'الأماكن' },
  mapData: { en: 'Map data', fr: 'Données cartographiques', es: 'Datos del mapa', ar: 'بيانات الخريطة' },
  credits: {
    en: 'Borders and streets © OpenStreetMap contributors (ODbL). Towns from GeoNames (CC BY 4.0). Land and water from Natural Earth. Borders imply no position on any dispute.',
    fr: 'Frontières et rues © les contributeurs d’OpenStreetMap (ODbL). Villes : GeoNames (CC BY 4.0). Terres et eaux : Natural Earth. Les frontières n’impliquent aucune prise de position.',
    es: 'Fronteras y calles © colaboradores de OpenStreetMap (ODbL). Localidades: GeoNames (CC BY 4.0). Tierra y agua: Natural Earth. Las fronteras no implican postura alguna sobre ninguna disputa.',
    ar: 'الحدود والشوارع © مساهمو OpenStreetMap ‏(ODbL). البلدات من GeoNames ‏(CC BY 4.0). اليابسة والمياه من Natural Earth. لا تعبّر الحدود عن أي موقف من أي نزاع.',
  },
  copyright: {
    en: 'OpenStreetMap copyright',
    fr: 'Droits d’auteur d’OpenStreetMap',
    es: 'Derechos de autor de OpenStreetMap',
    ar: 'حقوق نشر OpenStreetMap',
  },
  incidentsAtSpot: {
    en: 'Incidents at this spot',
    fr: 'Incidents à cet endroit',
    es: 'Incidentes en este punto',
    ar: 'الحوادث في هذا المكان',
  },
  incidentsHidden: {
    en: 'The incident layer is off.',
    fr: 'La couche des incidents est masquée.',
    es: 'La capa de incidentes está oculta.',
    ar: 'طبقة الحوادث مخفية.',
  },
  incidentsOutOfView: {
    en: '{count, plural, one {# incident is} other {# incidents are}} outside this view.',
    fr: '{count, plural, one {# incident est} other {# incidents sont}} hors de cette vue.',
    es: '{count, plural, one {# incidente está} other {# incidentes están}} fuera de esta vista.',
    ar: 'حوادث خارج نطاق العرض: {count, number}.',
  },
  viewAll: { en: 'View all', fr: 'Tout voir', es: 'Ver todos', ar: 'عرض الكل' },
  incidentsNotLoaded: {
    en: 'Incidents have not loaded yet.',
    fr: 'Les incidents ne sont pas encore chargés.',
    es: 'Los incidentes aún no se han cargado.',
    ar: 'لم تُحمَّل الحوادث بعد.',
  },
});
