import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  settings: { en: 'Settings', fr: 'Réglages', es: 'Ajustes', ar: 'الإعدادات' },
});
