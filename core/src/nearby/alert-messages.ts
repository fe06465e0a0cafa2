import { defineMessages } from '../i18n';

export const nearbyAlertMessages = defineMessages({
  lockScreen: {
    en: 'An incident was reported near you or your team.',
    fr: 'Un incident a été signalé près de vous ou de votre équipe.',
    es: 'Se ha notificado un incidente cerca de usted o de su equipo.',
    ar: 'أُبلغ عن حادثة بالقرب منك أو من فريقك.',
  },
  title: {
    en: 'Incident nearby: {subject}',
    fr: 'Incident à proximité : {subject}',
    es: 'Incidente cercano: {subject}',
    ar: 'حادث قريب: {subject}',
  },
  aheadTitle: {
    en: 'Incident ahead: {subject}',
    fr: 'Incident sur votre route : {subject}',
    es: 'Incidente más adelante: {subject}',
    ar: 'حادث على طريقك: {subject}',
  },
  onOwnRoute: {
    en: 'Within {radiusKm} km of the straight line between your waypoints',
    fr: 'À moins de {radiusKm} km de la ligne droite entre vos étapes',
    es: 'A menos de {radiusKm} km de la línea recta entre sus paradas',
    ar: 'ضمن {radiusKm} كم من الخط المستقيم بين محطاتك',
  },
  aheadOfJourneys: {
    en: 'Ahead of {titles}',
    fr: 'Sur la route de {titles}',
    es: 'En la ruta de {titles}',
    ar: 'على طريق {titles}',
  },
  ownDistance: {
    en: '{distanceKm, number, ::.#} km from you',
    fr: 'À {distanceKm, number, ::.#} km de vous',
    es: 'A {distanceKm, number, ::.#} km de usted',
    ar: 'على بعد {distanceKm, number, ::.#} كم منك',
  },
  oldDistance: {
    en: '{distanceKm, number, ::.#} km from your last known position',
    fr: 'À {distanceKm, number, ::.#} km de votre dernière position connue',
    es: 'A {distanceKm, number, ::.#} km de su última posición conocida',
    ar: 'على بعد {distanceKm, number, ::.#} كم من آخر موقع معروف لك',
  },
  movedAway: {
    en: 'Its location has since changed',
    fr: 'Son emplacement a changé depuis',
    es: 'Su ubicación ha cambiado desde entonces',
    ar: 'تغيّر موقعه منذ ذلك الحين',
  },
  retracted: {
    en: 'Withdrawn. This alert no longer applies.',
    fr: 'Retiré. Cette alerte ne s’applique plus.',
    es: 'Retirado. Esta alerta ya no es válida.',
    ar: 'سُحب. لم يعد هذا التنبيه ساريًا.',
  },
  ended: {
    en: 'This warning is no longer in force.',
    fr: 'Cet avertissement n’est plus en vigueur.',
    es: 'Este aviso ya no está en vigor.',
    ar: 'لم يعد هذا التحذير ساريًا.',
  },
  nearUnnamedPeople: {
    en: 'Your people nearby: {count}',
    fr: 'Vos collaborateurs à proximité : {count}',
    es: 'Personal suyo cerca: {count}',
    ar: 'أفراد فريقك القريبون: {count}',
  },
  nearPeople: { en: 'Near {names}', fr: 'Près de {names}', es: 'Cerca de {names}', ar: 'بالقرب من {names}' },
  personDistance: {
    en: '{name} ({distanceKm, number, ::.#} km)',
    fr: '{name} ({distanceKm, number, ::.#} km)',
    es: '{name} ({distanceKm, number, ::.#} km)',
    ar: '{name} ({distanceKm, number, ::.#} كم)',
  },
});
