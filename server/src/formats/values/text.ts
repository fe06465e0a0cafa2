import { replaceUnstorableCharacters } from '@safety/core/fields';

const PLACEHOLDER = /^(?:|-+|\?|\[\]|\{\}|n\/?a|none|null|unknown|no information.*|not applicable)$/i;
/** White space other than a single space. */
const IRREGULAR_SPACE = /\s{2,}|[^\S ]/g;

/** Trims a cell, drops the NUL padding of fixed-width exports, and makes the text storable. */
export function cleanCell(text: string): string {
  return replaceUnstorableCharacters(text.replaceAll('\0', '')).trim();
}

/** A name on one line, with accents composed however the file stored them. */
export function cleanName(text: string): string {
  return cleanCell(text).normalize().replace(IRREGULAR_SPACE, ' ');
}

/** Lowercases and removes accents. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Equal for two spellings of one team's or category's name. */
export function getNameKey(name: string): string {
  return foldText(cleanName(name)).replace(/\.$/, '');
}

/** Keeps only letters and digits, folded, so that "Event_Date" equals "event date". */
export function normalizeName(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Turns full-width and Arabic digits, and typographic signs and spaces, into ASCII. */
export function normalizeDigits(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .replaceAll('º', '°')
    .replaceAll('″', '"')
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replaceAll('٫', '.')
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Empty for the words that sheets use in place of a missing value. */
export function omitPlaceholder(text: string): string {
  return text === '' || PLACEHOLDER.test(text) ? '' : text;
}

/** True for what a person wrote, as opposed to a number, a code such as "INC-17", an address or JSON. */
export function isWords(text: string): boolean {
  return /\p{L}/u.test(text) && !/^(?=.*(?:\d|:\/\/))[!-~]+$|^#\S+$|^[[{]+["']/.test(text.slice(0, 200));
}
