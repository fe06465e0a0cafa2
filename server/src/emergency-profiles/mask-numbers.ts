import { SHARED_SUFFIX_LENGTH } from '@safety/core/accounts/phone-numbers';

/** The code points of zero in Latin, Arabic-Indic and Persian digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0];
const SEPARATOR_PATTERN = String.raw`[\s\p{Cf}\p{Pd}()./]*`;
const MASK = '•'.repeat(SHARED_SUFFIX_LENGTH);

function getDigitPattern(digit: string): string {
  return `[${String.fromCodePoint(...ZERO_CODE_POINTS.map((zero) => zero + Number(digit)))}]`;
}

/**
 * Makes each of `numbers` undiallable in `text`, however it is spelled. Only its last digits go, so that
 * a dose or a doctor's number beside it stays whole.
 */
export function maskNumbers(text: string, numbers: string[]): string {
  return numbers.reduce((masked, number) => {
    const digits = number.match(/\d/g)?.slice(-SHARED_SUFFIX_LENGTH) ?? [];
    if (digits.length < SHARED_SUFFIX_LENGTH) return masked;
    return masked.replace(new RegExp(digits.map(getDigitPattern).join(SEPARATOR_PATTERN), 'gu'), MASK);
  }, text);
}
