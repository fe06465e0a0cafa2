import arabic from 'cldr-localenames-full/main/ar/territories.json';
import english from 'cldr-localenames-full/main/en/territories.json';
import spanish from 'cldr-localenames-full/main/es/territories.json';
import french from 'cldr-localenames-full/main/fr/territories.json';
import { getTranslator, type Language } from '../i18n';
import { geographyMessages } from './messages';

// Bundled from CLDR, because Hermes has no Intl.DisplayNames.
const TERRITORY_NAMES: Record<Language, Record<string, string>> = {
  en: english.main.en.localeDisplayNames.territories,
  fr: french.main.fr.localeDisplayNames.territories,
  es: spanish.main.es.localeDisplayNames.territories,
  ar: arabic.main.ar.localeDisplayNames.territories,
};

/** CLDR's alternatives that are better known than its default, such as "Congo (DRC)". */
const PREFERRED_NAME_KEYS: Record<string, string> = {
  CD: 'CD-alt-variant',
  CG: 'CG-alt-variant',
  HK: 'HK-alt-short',
  MO: 'MO-alt-short',
};

/** CLDR's groupings, test codes and codes that ISO 3166-1 only reserves. */
const NON_COUNTRY_CODES = new Set('AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' '));

/** ISO 3166-1 alpha-2, and XK for Kosovo. */
export const COUNTRY_CODES = Object.keys(TERRITORY_NAMES.en).filter(
  (key) => key.length === 2 && !NON_COUNTRY_CODES.has(key),
);

/** "At sea" for null. An unknown code is returned as it is. */
export function getCountryName(code: string | null, language: Language): string {
  if (code === null) return getTranslator(language)(geographyMessages.atSea);
  const names = TERRITORY_NAMES[language];
  return names[PREFERRED_NAME_KEYS[code] ?? code] ?? names[code] ?? code;
}
