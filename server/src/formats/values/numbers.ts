import { quoteValue, RowError } from '../row-error';
import { normalizeDigits, omitPlaceholder } from './text';

const PLAIN_DECIMAL = /^-?\d+(?:\.\d+)?$/;
const DECIMAL = /^[-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?$/i;
const ACCOUNTING_NEGATIVE = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[, ]\d{3})+$/;

/** Accepts a decimal point or comma, and a spreadsheet's leading apostrophe. Null for anything else. */
export function parseDecimal(input: string): number | null {
  if (PLAIN_DECIMAL.test(input)) return Number(input);
  const text = normalizeDigits(input).replace(/^'/, '').replace(ACCOUNTING_NEGATIVE, '-$1$2');
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
}

/** A number of people. A missing value counts as 0. */
export function parseCount(input: string, label: string): number {
  const text = normalizeDigits(omitPlaceholder(input)) || '0';
  const count = GROUPED_INTEGER.test(text) ? Number(text.replace(/\D/g, '')) : parseDecimal(text);
  if (count === null || !Number.isSafeInteger(count) || count < 0)
    throw new RowError(`The number of ${label}, ${quoteValue(input)}, is not a whole number.`);
  return count;
}
