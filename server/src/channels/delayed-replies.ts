import { createFormatter } from '@safety/core/formatting';
import { defineMessages, getTranslator, type Language } from '@safety/core/i18n';
import { MINUTE_MS } from '@safety/core/time';

const messages = defineMessages({
  delayed: {
    en: 'Delayed reply, written {age}: {text}',
    fr: 'Réponse retardée, écrite {age} : {text}',
    es: 'Respuesta con retraso, escrita {age}: {text}',
    ar: 'رد متأخر، كُتب {age}: {text}',
  },
});

export interface ReplyOrigin {
  writtenAt: string;
  language: Language;
}

/** A reply is worded once, so after a gateway outage its "check in within 30 min" needs an age to be true. */
export function addReplyAge(text: string, { writtenAt, language }: ReplyOrigin, now: number): string {
  if (now - Date.parse(writtenAt) < MINUTE_MS) return text;
  const age = createFormatter(language).formatAge(writtenAt, now);
  return getTranslator(language)(messages.delayed, { age, text });
}
