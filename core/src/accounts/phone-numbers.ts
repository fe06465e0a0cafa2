import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import type { Org, Team } from './records';

/** Any two spellings of one number end in this many identical digits. */
export const SHARED_SUFFIX_LENGTH = 6;
/** Without a plus sign, a shorter number is more likely to be national than to start with a country code. */
const MIN_INTERNATIONAL_DIGITS = 11;

/** Mexico dropped its mobile prefix in 2019, but some networks still present it. */
const MEXICAN_MOBILE_PREFIX = /^(\+?52)[ -]?1(?=(?:\D*\d){10}$)/;
/** Argentina's mobile 9 and Brazil's ninth digit, which a network may present or omit. */
const OPTIONAL_MOBILE_DIGITS = [/^(\+54)9(?=\d{10}$)/, /^(\+55\d\d)9(?=\d{8}$)/];

/** Removes what address books and spreadsheets add: direction marks, "(+254)" and a trailing ".0". */
function cleanNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^\(\+(\d+)\)/, '+$1')
    .replace(/^(\+?\d+)\.0$/, '$1')
    .replace(/^00/, '+')
    .replace(MEXICAN_MOBILE_PREFIX, '$1');
}

function parseNumber(
  text: string,
  defaults: { defaultCountry?: PhoneNumber['country']; defaultCallingCode?: string } = {},
): PhoneNumber | undefined {
  const cleanText = cleanNumberText(text);
  const asWritten = parsePhoneNumberFromString(cleanText, { extract: false, ...defaults });
  if (asWritten?.isValid()) return asWritten;
  const withPlusSign = parsePhoneNumberFromString(`+${cleanText}`, { extract: false });
  if (withPlusSign?.isValid() && withPlusSign.number.length > MIN_INTERNATIONAL_DIGITS) return withPlusSign;
  // The right length is enough, because operators open new ranges before the library lists them.
  return asWritten?.isPossible() ? asWritten : undefined;
}

/** Returns `text` in E.164, or null if it is not one phone number. `country` applies to a national number. */
export function normalizePhoneNumber(text: string, country: string | null = null): string | null {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  return parseNumber(text, { defaultCountry })?.number ?? null;
}

/** The country of a person's national number: that of the first of their `teams` to have one, or of `org`. */
export function findPhoneCountry(
  teams: readonly Pick<Team, 'phoneCountry'>[],
  org: Pick<Org, 'phoneCountry'>,
): string | null {
  return teams.find(({ phoneCountry }) => phoneCountry)?.phoneCountry ?? org.phoneCountry;
}

function getComparisonKey(text: string, defaultCallingCode: string | undefined): string {
  const number = parseNumber(text, { defaultCallingCode })?.number ?? text.replace(/[^\p{L}\d]/gu, '');
  return OPTIONAL_MOBILE_DIGITS.reduce<string>((key, pattern) => key.replace(pattern, '$1'), number);
}

/** If only one of the numbers names its country, the other is read as a national number of that country. */
export function isSamePhoneNumber(first: string, second: string): boolean {
  const [stated, other] = first.startsWith('+') ? [first, second] : [second, first];
  const callingCode = (parseNumber(stated) ?? parseNumber(other))?.countryCallingCode;
  return getComparisonKey(first, callingCode) === getComparisonKey(second, callingCode);
}
