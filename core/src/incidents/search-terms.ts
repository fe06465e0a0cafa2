import { COUNTRY_CODES, getCountryName } from '../geography/countries';
import type { Language } from '../i18n';
import { buildSearchPatterns } from '../search';
import { translateCategory } from './categories';
import { partyLabels } from './messages';
import { INVOLVED_PARTIES, type Category, type InvolvedParty } from './records';

/** What is needed to know the labels that an incident's row shows. */
export interface SearchLabels {
  languages: Language[];
  categories: readonly Category[];
}

/** One word of a search. An incident matches if its text has `pattern`, or if it has one of the listed values. */
export interface SearchTerm {
  pattern: string;
  /** Null is the open sea. */
  countryCodes: (string | null)[];
  categoryIds: string[];
  parties: InvolvedParty[];
}

export function buildSearchTerms(text: string, { languages, categories }: SearchLabels): SearchTerm[] {
  return buildSearchPatterns(text).map((pattern) => {
    const expression = new RegExp(pattern, 'i');
    const isInLabel = (getLabel: (language: Language) => string): boolean =>
      languages.some((language) => expression.test(getLabel(language)));
    return {
      pattern,
      countryCodes: [null, ...COUNTRY_CODES].filter((code) =>
        isInLabel((language) => getCountryName(code, language)),
      ),
      categoryIds: categories
        .filter((category) => isInLabel((language) => translateCategory(category, language).name))
        .map(({ id }) => id),
      parties: INVOLVED_PARTIES.filter((party) => isInLabel((language) => partyLabels[party][language])),
    };
  });
}
