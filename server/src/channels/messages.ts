import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  position: {
    en: 'Position {coordinates} ({age})',
    fr: 'Position {coordinates} ({age})',
    es: 'Posición {coordinates} ({age})',
    ar: 'الموقع {coordinates} ({age})',
  },
  stalePosition: {
    en: 'Last known position {coordinates}',
    fr: 'Dernière position connue {coordinates}',
    es: 'Última posición conocida {coordinates}',
    ar: 'آخر موقع معروف {coordinates}',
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
  moreAlerts: {
    en: '{count} more in the app',
    fr: '{count} de plus dans l’application',
    es: '{count} más en la aplicación',
    ar: 'و{count} غيرها في التطبيق',
  },
  replyInstructions: {
    en: 'Reply OK {code} if you are safe, or HELP.',
    fr: 'Répondez OK {code} si tout va bien, ou HELP.',
    es: 'Responda OK {code} si está a salvo, o HELP.',
    ar: 'أرسل OK {code} إن كنت بخير، أو HELP.',
  },
  appInstructions: {
    en: 'Answer in the app, or call your manager.',
    fr: 'Répondez dans l’application ou appelez votre responsable.',
    es: 'Responda en la aplicación o llame a su responsable.',
    ar: 'أجب في التطبيق أو اتصل بمديرك.',
  },
});
