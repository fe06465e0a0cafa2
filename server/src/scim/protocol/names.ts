import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

export const USER_SCHEMA = 'urn:ietf:params:scim:schemas:core:2.0:User';
export const GROUP_SCHEMA = 'urn:ietf:params:scim:schemas:core:2.0:Group';

const CORE_SCHEMA_PREFIX = /^urn:ietf:params:scim:schemas:core:2\.0:(User|Group):/i;

export function removeSchemaPrefix(path: string): string {
  return path.replace(CORE_SCHEMA_PREFIX, '');
}

/** SCIM's attribute names ignore case. */
export function findName<Name extends string>(names: readonly Name[], text: string): Name | undefined {
  return names.find((name) => name.toLowerCase() === text.toLowerCase());
}

/** Like `z.object`, but its keys ignore case. */
export function createScimObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const names = Object.keys(shape);
  return z.preprocess(
    (input) =>
      isPlainObject(input)
        ? Object.fromEntries(Object.entries(input).map(([key, value]) => [findName(names, key) ?? '', value]))
        : input,
    z.object(shape),
  );
}

/** Entra sends "True" and "False". */
export const scimBooleanSchema = z.union(
  [z.boolean(), z.stringbool({ truthy: ['true'], falsy: ['false'] })],
  'Expected true or false',
);
