const DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as a run from zero to nine, and some runs adjoin. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Rewrites the digits of any script as ASCII, and drops direction marks. */
export function foldDigits(text: string): string {
  return text.replace(/\p{Cf}/gu, '').replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/**
 * Lower case without accents, with one space for each run of spaces and punctuation.
 * Symbols stay, because "OK" with a thumbs-down is not "OK".
 */
export function foldText(text: string): string {
  return foldDigits(text.normalize('NFKD'))
    .replace(/[\p{M}\u0640]/gu, '')
    .toLowerCase()
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
}
