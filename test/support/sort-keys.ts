import { isPlainObject, pick } from 'es-toolkit';

/** For a `JSON.stringify` replacer: a record's key order depends on whether it came from memory or from jsonb. */
export function sortKeys(value) {
  return isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value;
}
