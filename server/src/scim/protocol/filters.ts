import { replaceUnstorableCharacters } from '@safety/core/fields';
import { filter as createTester, parse, type Filter } from 'scim2-parse-filter';
import { ScimProblem } from './errors';
import { findName, removeSchemaPrefix } from './names';

export const MAX_FILTER_LENGTH = 1000;

export function parseFilter(text: string): Filter {
  try {
    return parse(removeSchemaPrefix(text));
  } catch {
    throw new ScimProblem('invalidFilter', 'The filter cannot be read. Write it like userName eq "name".');
  }
}

export function createMatcher(filter: Filter): (resource: unknown) => boolean {
  return createTester(filter, { caseExact: (path) => findName(['id', 'externalId'], path) !== undefined });
}

/** The text that `filter` compares with, if the whole filter is `attribute eq "text"`. */
export function findEqualValue(filter: Filter | undefined, attribute: string): string | undefined {
  return filter?.op === 'eq' && findName([attribute], filter.attrPath) && typeof filter.compValue === 'string'
    ? replaceUnstorableCharacters(filter.compValue)
    : undefined;
}
