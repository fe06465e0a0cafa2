import { normalizeName } from './text';

const toWordSet = (words: string): Set<string> => new Set(words.split(' ').map(normalizeName));

/** Include what spreadsheets write for a boolean in their own language. */
const YES_WORDS = toWordSet('yes y true t 1 oui vrai sí verdadero نعم ja wahr sim verdadeiro');
const NO_WORDS = toWordSet('no n false f 0 non faux falso لا nein falsch não');

const readWord = (text: string): string => (/^[01][.,]0+$/.test(text) ? text.charAt(0) : normalizeName(text));

/** A word that is neither yes nor no is unknown, so `!isNo(text)` does not mean yes. */
export const isYes = (text: string): boolean => YES_WORDS.has(readWord(text));

export const isNo = (text: string): boolean => NO_WORDS.has(readWord(text));
