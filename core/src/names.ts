import { deburr } from 'es-toolkit';
import { normalizeSearchText } from './search';

const nameCollator = new Intl.Collator();

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Ignores letter case, accents and outer spaces. `deburr` also maps letters such as "ø" that do not decompose. */
export function toSearchKey(text: string): string {
  return deburr(normalizeSearchText(text)).trim();
}

/** Returns a predicate for the search keys that contain every word of `query`. */
export function createNameMatcher(query: string): (searchKey: string) => boolean {
  const words = toSearchKey(query).split(/\s+/);
  return (searchKey) => words.every((word) => searchKey.includes(word));
}
