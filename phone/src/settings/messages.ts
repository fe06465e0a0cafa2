import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  settings: { en: 'Settings', fr: 'Réglages', es: 'Ajustes', ar: 'الإعدادات' },
  worker: { en: 'Worker', fr: 'Agent', es: 'Trabajador', ar: 'موظف' },
  manager: { en: 'Manager', fr: 'Responsable', es: 'Responsable', ar: 'مدير' },
  responder: { en: 'Responder', fr: 'Intervenant', es: 'Personal de respuesta', ar: 'مستجيب' },
  admin: { en: 'Admin', fr: 'Administrateur', es: 'Administrador', ar: 'مسؤول' },
  nearbyRadius: {
    en: 'Nearby-incident radius',
    fr: 'Rayon des incidents proches',
    es: 'Radio de incidentes cercanos',
    ar: 'نطاق الحوادث القريبة',
  },
  nearbyRadiusHint: {
    en: 'You are alerted when an incident is verified within this distance of your last location.',
    fr: 'Vous recevez une alerte quand un incident est vérifié dans ce rayon autour de votre dernière position.',
    es: 'Recibe una alerta cuando se verifica un incidente dentro de esta distancia de su última ubicación.',
    ar: 'يصلك تنبيه عند التحقق من حادث ضمن هذه المسافة من آخر موقع لك.',
  },
  settingsChange: {
    en: 'Change to your settings',
    fr: 'Modification de vos réglages',
    es: 'Cambio en sus ajustes',
    ar: 'تغيير في إعداداتك',
  },
  thisPhone: { en: 'This phone', fr: 'Ce téléphone', es: 'Este teléfono', ar: 'هذا الهاتف' },
  language: { en: 'Language', fr: 'Langue', es: 'Idioma', ar: 'اللغة' },
  currentLanguage: {
    en: 'English, from your phone’s settings',
    fr: 'Français, selon les réglages du téléphone',
    es: 'Español, según los ajustes del teléfono',
    ar: 'العربية، وفق إعدادات هاتفك',
  },
  privacyPolicy: {
    en: 'Privacy policy',
    fr: 'Politique de confidentialité',
    es: 'Política de privacidad',
    ar: 'سياسة الخصوصية',
  },
  server: { en: 'Server', fr: 'Serveur', es: 'Servidor', ar: 'الخادم' },
  version: {
    en: 'Version {version}',
    fr: 'Version {version}',
    es: 'Versión {version}',
    ar: 'الإصدار {version}',
  },
  positionWithheld: {
    en: 'This phone isn’t sharing its position, so you may miss incidents near you.',
    fr: 'Ce téléphone ne partage pas sa position : des incidents proches peuvent vous échapper.',
    es: 'Este teléfono no comparte su posición, así que podría no enterarse de incidentes cercanos.',
    ar: 'هذا الهاتف لا يشارك موقعه، لذا قد تفوتك حوادث قريبة منك.',
  },
});
