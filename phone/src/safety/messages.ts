import { defineMessages } from '@safety/core/i18n';

export const messages = defineMessages({
  safety: { en: 'Safety', fr: 'Sécurité', es: 'Seguridad', ar: 'السلامة' },
});
