import { parseInput } from '@safety/core/problem';
import { isPlainObject } from 'es-toolkit';
import type { Filter } from 'scim2-parse-filter';
import { z } from 'zod';
import { ScimProblem } from './errors';
import { MAX_FILTER_LENGTH, parseFilter } from './filters';
import { createScimObjectSchema, removeSchemaPrefix } from './names';

const MAX_OPERATIONS = 1000;
const PATH_PATTERN = /^(?<attribute>[\w$-]+)(?:\[(?<filter>.+)\])?(?:\.(?<subAttribute>[\w$-]+))?$/;

/** One operation on one attribute. Names keep the case that they were sent in. */
export interface Operation {
  op: 'add' | 'replace' | 'remove';
  attribute: string;
  filter?: Filter;
  subAttribute?: string;
  value?: unknown;
}

const patchSchema = createScimObjectSchema({
  Operations: z
    .array(
      createScimObjectSchema({
        op: z
          .string()
          .toLowerCase()
          .pipe(z.enum(['add', 'replace', 'remove'])),
        path: z.string().max(MAX_FILTER_LENGTH).nullish(),
        value: z.unknown().optional(),
      }),
    )
    .max(MAX_OPERATIONS),
});

/** Returns nothing for an attribute of a schema extension, since none is stored. */
function parseOperation(op: Operation['op'], fullPath: string, value: unknown): Operation[] {
  const path = removeSchemaPrefix(fullPath);
  if (/^urn:/i.test(path)) return [];
  const { attribute, filter, subAttribute } = PATH_PATTERN.exec(path)?.groups ?? {};
  if (!attribute) throw new ScimProblem('invalidPath', `The path "${path.slice(0, 100)}" cannot be read.`);
  if (op !== 'remove' && value === undefined)
    throw new ScimProblem('invalidValue', `The operation "${op}" needs a value.`);
  return [{ op, attribute, filter: filter ? parseFilter(filter) : undefined, subAttribute, value }];
}

/** An operation without a path becomes one for each key of its value, where Entra puts whole paths. */
export function parsePatch(body: unknown): Operation[] {
  return parseInput(patchSchema, body).Operations.flatMap(({ op, path, value }) => {
    if (path) return parseOperation(op, path, value);
    if (op === 'remove' || !isPlainObject(value))
      throw new ScimProblem('noTarget', `The operation "${op}" needs a path.`);
    return Object.entries(value).flatMap(([key, keyValue]) => parseOperation(op, key, keyValue));
  });
}
