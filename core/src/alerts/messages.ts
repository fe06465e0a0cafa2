import { defineMessages } from '../i18n';

export const messages = defineMessages({
  moreAlerts: {
    en: 'And {count} more',
    fr: 'Et {count} de plus',
    es: 'Y {count} más',
    ar: 'وتنبيهات أخرى: {count}',
  },
});
