import { defineMessages } from '../i18n';

export const channelAlertMessages = defineMessages({
  test: {
    en: 'This is a test from Workforce Safety. Nobody needs help.',
    fr: 'Ceci est un test de Workforce Safety. Personne n’a besoin d’aide.',
    es: 'Esto es una prueba de Workforce Safety. Nadie necesita ayuda.',
    ar: 'هذا اختبار من Workforce Safety. لا أحد يحتاج إلى مساعدة.',
  },
});
