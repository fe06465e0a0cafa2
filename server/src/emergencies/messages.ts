import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  position: {
    en: 'Position {coordinates} ({age})',
    fr: 'Position {coordinates} ({age})',
    es: 'Posición {coordinates} ({age})',
    ar: 'الموقع {coordinates} ({age})',
  },
  stalePosition: {
    en: 'Last known position {coordinates} ({age})',
    fr: 'Dernière position connue {coordinates} ({age})',
    es: 'Última posición conocida {coordinates} ({age})',
    ar: 'آخر موقع معروف {coordinates} ({age})',
  },
  otherCauses: {
    en: 'Also open: {causes}',
    fr: 'Également en cours : {causes}',
    es: 'También abierto: {causes}',
    ar: 'مفتوح أيضًا: {causes}',
  },
  noPosition: {
    en: 'Position unknown',
    fr: 'Position inconnue',
    es: 'Posición desconocida',
    ar: 'الموقع غير معروف',
  },
  callSubject: {
    en: 'Call {number}',
    fr: 'Appelez le {number}',
    es: 'Llame al {number}',
    ar: 'اتصل بالرقم {number}',
  },
  callEmergencyLine: {
    en: 'Emergency line {number}',
    fr: 'Ligne d’urgence {number}',
    es: 'Línea de emergencia {number}',
    ar: 'خط الطوارئ {number}',
  },
});
