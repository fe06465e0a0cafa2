import { COMBINING_MARKS_PATTERN, normalizeSearchText } from '@safety/core/incidents/filters';
import { escapeRegExp, groupBy, once, range } from 'es-toolkit';

/** From Latin-1 to Greek Extended, which spans every precomposed Latin, Greek, Cyrillic and Arabic letter. */
const LETTER_CODE_POINTS = { start: 0xc0, end: 0x2000 };

const getVariantsByLetter = once((): Record<string, string[] | undefined> => {
  const letters = range(LETTER_CODE_POINTS.start, LETTER_CODE_POINTS.end).map((codePoint) =>
    String.fromCodePoint(codePoint),
  );
  return groupBy(
    letters.filter((letter) => normalizeSearchText(letter) !== letter),
    normalizeSearchText,
  );
});

/**
 * A PostgreSQL regular expression that finds the normalized `term` with any accents.
 * Matching it is several times faster than normalizing each row's text in SQL.
 */
export function buildSearchPattern(term: string): string {
  return Array.from(term, (character) => {
    const variants = getVariantsByLetter()[character];
    return variants ? `[${character}${variants.join('')}]` : escapeRegExp(character);
  }).join(`${COMBINING_MARKS_PATTERN}*`);
}
