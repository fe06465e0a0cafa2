import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  moreAlerts: {
    en: '{count} more in the app',
    fr: '{count} de plus dans l’application',
    es: '{count} más en la aplicación',
    ar: 'و{count} غيرها في التطبيق',
  },
});
