import { capitalize, lowerCase, memoize } from 'es-toolkit';
import { IntlMessageFormat } from 'intl-messageformat';

export const LANGUAGES = ['en', 'fr', 'es', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One ICU message in every language, so a missing translation is a type error. */
export type Message = Record<Language, string>;
export type MessageValues = Record<string, string | number | boolean | Date>;
export type Translate = (message: Message, values?: MessageValues) => string;

export function defineMessages<Key extends string>(catalogue: Record<Key, Message>): Record<Key, Message> {
  return catalogue;
}

/** For a `key` that the server chose. One that a newer server has added is shown as it is spelled. */
export function getMessage(catalogue: Partial<Record<string, Message>>, key: string): Message {
  const text = capitalize(lowerCase(key));
  return catalogue[key] ?? { en: text, fr: text, es: text, ar: text };
}

export const getTranslator = memoize((language: Language): Translate => {
  const compileMessage = memoize(
    (source: string) => new IntlMessageFormat(source, language, undefined, { ignoreTag: true }),
  );
  return (message, values) => String(compileMessage(message[language]).format(values));
});
