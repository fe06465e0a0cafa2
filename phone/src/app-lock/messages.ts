import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  locked: { en: 'App locked', fr: 'Application verrouillée', es: 'Aplicación bloqueada', ar: 'التطبيق مقفل' },
  lockedHint: {
    en: 'SOS, check-ins and “Need help” work without unlocking.',
    fr: 'Le SOS, les pointages et « Besoin d’aide » fonctionnent sans déverrouiller.',
    es: 'El SOS, las confirmaciones y «Necesito ayuda» funcionan sin desbloquear.',
    ar: 'تعمل الاستغاثة وتأكيد السلامة وطلب المساعدة دون فتح القفل.',
  },
  unlock: { en: 'Unlock', fr: 'Déverrouiller', es: 'Desbloquear', ar: 'فتح القفل' },
  unlockPrompt: {
    en: 'Unlock Workforce Safety',
    fr: 'Déverrouiller Workforce Safety',
    es: 'Desbloquear Workforce Safety',
    ar: 'فتح قفل Workforce Safety',
  },
  unlockToRead: {
    en: 'Unlock to read an alert',
    fr: 'Déverrouillez pour lire une alerte',
    es: 'Desbloquee para leer una alerta',
    ar: 'افتح القفل لقراءة تنبيه',
  },
  lockOff: {
    en: 'App lock is off',
    fr: 'Verrouillage de l’application inactif',
    es: 'Bloqueo de la aplicación inactivo',
    ar: 'قفل التطبيق متوقف',
  },
  lockOffHint: {
    en: 'Your organization requires it. Set a screen lock in the phone’s settings.',
    fr: 'Votre organisation l’exige. Définissez un code dans les réglages du téléphone.',
    es: 'Su organización lo exige. Configure un bloqueo de pantalla en los ajustes del teléfono.',
    ar: 'تشترطه منظمتك. اضبط قفل الشاشة في إعدادات الهاتف.',
  },
});
