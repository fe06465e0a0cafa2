import { once } from 'es-toolkit';
import { normalizeSearchText, splitSearchWords } from './search';

// Constructing the first collator loads its data, so it is kept out of start-up.
const getNameCollator = once(() => new Intl.Collator());

export function compareNames(first: string, second: string): number {
  return getNameCollator().compare(first, second);
}

/** Ignores letter case, accents and outer spaces. */
export function toSearchKey(text: string): string {
  return normalizeSearchText(text).trim();
}

/** Returns a predicate for the search keys that contain every word of `query`. */
export function createNameMatcher(query: string): (searchKey: string) => boolean {
  const words = splitSearchWords(query);
  return (searchKey) => words.every((word) => searchKey.includes(word));
}
