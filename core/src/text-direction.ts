import { mapValues } from 'es-toolkit';
import { getTranslator, type Language, type Translate } from './i18n';

export type Direction = 'ltr' | 'rtl';

const ISOLATE_INITIATORS: Record<Direction, string> = { ltr: '\u2066', rtl: '\u2067' };
const POP_ISOLATE = '\u2069';
const ISOLATE_CHARACTERS = /[\u2066-\u2069]/g;
const ISOLATED_RUN = /[\u2066-\u2068][^\u2069]*\u2069/g;

/** Hebrew, Arabic and their neighbours, without the Arabic digits. */
const RTL_LETTERS = /[\u05D0-\u05F2\u0620-\u064A\u066E-\u06D3\u06FA-\u08C9\uFB1D-\uFDFC\uFE70-\uFEFC]/g;
/** Latin, Greek, Cyrillic, and the scripts of Ethiopia and of South and East Asia. */
const LTR_LETTERS = /[A-Za-z\u00C0-\u02AF\u0370-\u0587\u0904-\u1FFC\u3041-\uD7A3]/g;
/** An isolate ends at a line break, and each part that `joinParts` joins has a direction of its own. */
const SEGMENT_SEPARATOR = /(\n| · )/;

/** The direction of most of the letters outside isolates. Undefined if there are none. */
export function detectDirection(text: string): Direction | undefined {
  const ownText = text.replace(ISOLATED_RUN, '');
  const rtlCount = ownText.match(RTL_LETTERS)?.length ?? 0;
  const ltrCount = ownText.match(LTR_LETTERS)?.length ?? 0;
  if (rtlCount + ltrCount === 0) return undefined;
  return rtlCount >= ltrCount ? 'rtl' : 'ltr';
}

export function isolateText(text: string, direction: Direction): string {
  return ISOLATE_INITIATORS[direction] + text + POP_ISOLATE;
}

export function removeIsolates(text: string): string {
  return text.replace(ISOLATE_CHARACTERS, '');
}

/** Keeps the numbers and punctuation of `text` in order where it runs against `baseDirection`. */
export function isolateOppositeText(text: string, baseDirection: Direction): string {
  const opposite = baseDirection === 'ltr' ? 'rtl' : 'ltr';
  if (text.search(opposite === 'rtl' ? RTL_LETTERS : LTR_LETTERS) === -1) return text;
  return text
    .split(SEGMENT_SEPARATOR)
    .map((segment) => (detectDirection(segment) === opposite ? isolateText(segment, opposite) : segment))
    .join('');
}

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** A translator for screens: a name or other text in a placeholder keeps its own direction. */
export function createDisplayTranslator(language: Language): Translate {
  const translate = getTranslator(language);
  const direction = getLanguageDirection(language);
  return (message, values = {}) => {
    // Any other value selects a branch of the message, and must match it exactly.
    const isShown = (name: string): boolean => message[language].includes(`{${name}}`);
    const isolatedValues = mapValues(values, (value, name) =>
      typeof value === 'string' && isShown(name) ? isolateOppositeText(value, direction) : value,
    );
    return translate(message, isolatedValues);
  };
}
