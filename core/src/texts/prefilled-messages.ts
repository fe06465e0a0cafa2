import { defineMessages } from '../i18n';

/** If its code cannot be verified, a text is judged by these words. So only `sos` may say SOS. */
export const prefilledMessages = defineMessages({
  sos: { en: 'SOS from {name}.', fr: 'SOS de {name}.', es: 'SOS de {name}.', ar: 'استغاثة SOS من {name}.' },
  noPosition: {
    en: 'No position.',
    fr: 'Position inconnue.',
    es: 'Lugar desconocido.',
    ar: 'الموقع غير معروف.',
  },
  safe: {
    en: '{name} is safe.',
    fr: '{name} est en sécurité.',
    es: '{name}: estoy a salvo.',
    ar: '{name} بخير.',
  },
  start: {
    en: '{name} starts a safety timer.',
    fr: '{name} lance un minuteur.',
    es: '{name} inicia un temporizador.',
    ar: '{name} يبدأ مؤقت سلامة.',
  },
  extend: {
    en: '{name} needs more time.',
    fr: '{name} prolonge son minuteur.',
    es: '{name} extiende su temporizador.',
    ar: '{name} يمدد مؤقته.',
  },
  shorten: {
    en: '{name} shortens their timer.',
    fr: '{name} raccourcit son minuteur.',
    es: '{name} acorta su temporizador.',
    ar: '{name} يقصّر مؤقته.',
  },
  end: {
    en: '{name} ends their timer.',
    fr: '{name} termine son minuteur.',
    es: '{name} finaliza su temporizador.',
    ar: '{name} ينهي مؤقته.',
  },
});
