import { compact, deburr, escapeRegExp, groupBy, once, range } from 'es-toolkit';

export const MAX_SEARCH_LENGTH = 120;

const APOSTROPHES = "'`´ʻʼ‘’";
/** Latin accents, Arabic vowel marks and elongation, apostrophes, and invisible direction marks. */
const IGNORED_PATTERN = `[\\u0300-\\u036f\\u064b-\\u065f\\u0640${APOSTROPHES}\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]`;
const IGNORED_CHARACTERS = new RegExp(IGNORED_PATTERN, 'g');
const WORD_SEPARATORS = new RegExp(`[\\s${APOSTROPHES},;:!?/"()«»“”¿¡·،؛؟–—-]|\\.+(?=\\s|$)`);

/** Arabic letters that are commonly typed for each other. */
const EQUIVALENT_LETTERS: Record<string, string> = { ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', ٱ: 'ا' };
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** The blocks that hold precomposed Latin, Greek, Cyrillic and Arabic letters. */
const LETTER_BLOCKS = [
  { start: 0xc0, end: 0x700 },
  { start: 0x1e00, end: 0x1f00 },
];

/** Removes letter case, accents and spelling variants, so that "segou" finds "Ségou" and "soeur" finds "sœur". */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD').replace(IGNORED_CHARACTERS, ''))
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ىیةکٱ]/g, (letter) => EQUIVALENT_LETTERS[letter] ?? letter)
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** The normalized words of `query`. A query of punctuation alone is one word, so that it does not match everything. */
export function splitSearchWords(query: string): string[] {
  const words = compact(query.split(WORD_SEPARATORS).map(normalizeSearchText));
  return words.length > 0 ? words : compact([normalizeSearchText(query.trim())]);
}

const getVariantsByLetters = once((): Record<string, string[] | undefined> => {
  const letters = LETTER_BLOCKS.flatMap(({ start, end }) => range(start, end)).map((code) =>
    String.fromCodePoint(code),
  );
  return groupBy(letters, normalizeSearchText);
});

function buildCharacterPattern(character: string): string {
  const variants = getVariantsByLetters()[character];
  return variants ? `[${character}${variants.join('')}]` : escapeRegExp(character);
}

/** `unit` is one character, or two that a ligature can stand for. */
function buildUnitPattern(unit: string): string {
  const characters = Array.from(unit, buildCharacterPattern);
  const ligatures = characters.length > 1 ? getVariantsByLetters()[unit] : undefined;
  return ligatures ? `(?:${characters.join('')}|[${ligatures.join('')}])` : characters.join('');
}

/**
 * One regular expression for each word of `text`, which finds it in any spelling. Match it ignoring case.
 * JavaScript and PostgreSQL both accept it, and it is several times faster than normalizing every incident.
 */
export function buildSearchPatterns(text: string): string[] {
  return splitSearchWords(text).map((word) =>
    Array.from(word.matchAll(/oe|ae|ss|./gsu), ([unit]) => buildUnitPattern(unit)).join(
      `${IGNORED_PATTERN}*`,
    ),
  );
}
