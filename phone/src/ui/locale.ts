import { createFormatter, type Formatter } from '@safety/core/formatting';
import { LANGUAGES, type Language, type Translate } from '@safety/core/i18n';
import { createDisplayTranslator, getLanguageDirection, type Direction } from '@safety/core/text-direction';
import { createContext, use } from 'react';

export interface Locale {
  language: Language;
  /** The device's variant of `language`, such as `fr-CD`. */
  languageTag: string;
  direction: Direction;
  t: Translate;
  formatter: Formatter;
}

/** Picks the first supported language in `languageTags`, or English. */
export function resolveLocale(languageTags: string[]): Locale {
  for (const languageTag of languageTags) {
    const language = LANGUAGES.find((code) => code === languageTag.toLowerCase().split('-')[0]);
    if (language) return createLocale(language, languageTag);
  }
  return createLocale('en', 'en-GB');
}

function createLocale(language: Language, languageTag: string): Locale {
  return {
    language,
    languageTag,
    direction: getLanguageDirection(language),
    t: createDisplayTranslator(language),
    formatter: createFormatter(language, languageTag),
  };
}

export const LocaleContext = createContext(resolveLocale([]));

export function useTranslate(): Translate {
  return use(LocaleContext).t;
}

export function useLanguage(): Language {
  return use(LocaleContext).language;
}

export function useFormatter(): Formatter {
  return use(LocaleContext).formatter;
}
