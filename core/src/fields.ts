import { uniq } from 'es-toolkit';
import { z } from 'zod';

/** Lowercased so that string comparison agrees with PostgreSQL's uuid comparison. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});

export function createIdListSchema(maxLength: number): z.ZodArray<typeof idSchema> {
  return z.array(idSchema).max(maxLength).overwrite(uniq);
}

/** A timestamp in a record: UTC with milliseconds, so string order equals time order. */
export const timestampSchema = z.iso.datetime();

/** A timestamp from a caller, in any offset, normalized to the record format. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => text >= '1900' && text < '3000', { error: 'The year must be 1900 to 2999', abort: true })
  .overwrite((text) => new Date(text).toISOString());

/** PostgreSQL cannot store NUL or an unpaired surrogate; both become U+FFFD. */
export function replaceUnstorableCharacters(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD');
}

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength).overwrite(replaceUnstorableCharacters);
}

export const nameSchema = createTextSchema(1, 120);

export const phoneNumberSchema = z
  .string()
  .trim()
  .max(32)
  .regex(/^\+?(?:[ ().-]*\d){3,20}$/, 'Enter a phone number such as +254 700 123456');

export const httpUrlSchema = createTextSchema(1, 2000).pipe(
  z.url({ protocol: /^https?$/, hostname: /^[^{}]+$/, error: 'Enter an http or https address' }),
);

/** The key of every record. */
export const recordKeyFields = { id: idSchema, orgId: idSchema };
