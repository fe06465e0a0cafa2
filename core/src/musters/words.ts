import { z } from 'zod';
import { createTextSchema } from '../fields';
import { LANGUAGES } from '../i18n';
import { REQUEST_KINDS } from './records';

export const MAX_MESSAGE_LENGTH = 500;

export const requestMessageSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

/** What a request says, which is also what a template saves. */
export const requestWordsSchema = z.object({
  kind: z.enum(REQUEST_KINDS),
  message: requestMessageSchema,
  translations: z
    .partialRecord(z.enum(LANGUAGES), requestMessageSchema)
    .default({})
    .describe('By language. Someone whose language is absent gets `message`'),
  urgent: z.boolean().default(false).describe('Makes a notice sound, and be texted, like a muster'),
});
export type RequestWords = z.output<typeof requestWordsSchema>;
