import { Problem } from '@safety/core/problem';
import { toTimestamp } from '@safety/core/time';
import { uniq } from 'es-toolkit';
import { DateTime } from 'luxon';
import { z } from 'zod';

export const epochTimeSchema = z.number().min(Date.UTC(1900)).lt(Date.UTC(3000)).transform(toTimestamp);

export const isoTimeSchema = z
  .string()
  .max(40)
  .regex(/:[\d.]+(?:Z|[+-]\d\d(?::?\d\d)?)$/, 'is not a time with a time zone')
  .transform((text) => DateTime.fromISO(text).toMillis())
  .pipe(epochTimeSchema);

export const rssTimeSchema = z
  .string()
  .max(40)
  .transform((text) => DateTime.fromRFC2822(text).toMillis())
  .pipe(epochTimeSchema);

/** One of the lower-case `codes`, written in any letter case. */
export function createCodeSchema<const Code extends string>(codes: Code[]): z.ZodType<Code, string> {
  return z.string().toLowerCase().pipe(z.literal(codes));
}

/** Throws a `Problem` that names the faulty fields as the source names them. */
export function parseFields<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: () => 'is not valid', reportInput: true });
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message, input: value }) => {
    const field = path.findLast((key) => typeof key === 'string') ?? 'entry';
    return `"${field}" ${value === undefined || value === null ? 'is missing' : message}`;
  });
  throw new Problem('invalid', `The field ${uniq(faults).join(', and ')}.`);
}
