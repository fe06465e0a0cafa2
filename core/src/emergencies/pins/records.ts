import { z } from 'zod';
import { recordKeyFields } from '../../fields';
import { defineRecord } from '../../record-definition';
import { getUrgentTopic } from '../../topics';

/** A user's safe PIN and duress PIN. Its id is the user's id. */
const pinSetSchema = z.object({
  ...recordKeyFields,
  /** Seals a PIN for the outbox, and salts the verifiers. */
  publicKey: z.string(),
  /** The hashes of both PINs, sorted so that their order does not tell which is which. */
  verifiers: z.array(z.string()),
  /** Null outside the server. */
  secret: z.object({ privateKey: z.string(), duressVerifier: z.string() }).nullable(),
});
export type PinSet = z.infer<typeof pinSetSchema>;

export const pinSetRecord = defineRecord({
  table: 'pinSets',
  schema: pinSetSchema,
  getTopics: ({ id }) => [getUrgentTopic(id)],
  redact: (pinSet) => ({ ...pinSet, secret: null }),
});
