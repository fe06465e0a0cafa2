import { compact, escapeRegExp, groupBy, once, range } from 'es-toolkit';

export const MAX_SEARCH_LENGTH = 120;

/** Latin accents and Arabic vowel marks. */
const COMBINING_MARK_PATTERN = '[\\u0300-\\u036f\\u064b-\\u065f]';
const COMBINING_MARKS = new RegExp(COMBINING_MARK_PATTERN, 'g');

/** The blocks that hold precomposed Latin, Greek, Cyrillic and Arabic letters. */
const LETTER_BLOCKS = [
  { start: 0xc0, end: 0x700 },
  { start: 0x1e00, end: 0x1f00 },
];

/** Removes letter case and accents, so that "segou" finds "Ségou". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').normalize('NFC').toLowerCase();
}

const getVariantsByLetter = once((): Record<string, string[] | undefined> => {
  const letters = LETTER_BLOCKS.flatMap(({ start, end }) => range(start, end)).map((code) =>
    String.fromCodePoint(code),
  );
  return groupBy(letters, normalizeSearchText);
});

function buildCharacterPattern(character: string): string {
  const variants = getVariantsByLetter()[character];
  return variants ? `[${character}${variants.join('')}]` : escapeRegExp(character);
}

/**
 * One regular expression for each word of `text`, which finds it with any accents. Match it ignoring case.
 * JavaScript and PostgreSQL both accept it, and it is several times faster than normalizing every incident.
 */
export function buildSearchPatterns(text: string): string[] {
  return compact(normalizeSearchText(text).split(/\s+/)).map((word) =>
    Array.from(word, buildCharacterPattern).join(`${COMBINING_MARK_PATTERN}*`),
  );
}
