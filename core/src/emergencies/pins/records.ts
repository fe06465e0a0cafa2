import { z } from 'zod';
import { recordKeyFields, timestampSchema } from '../../fields';
import { defineRecord } from '../../record-definition';
import { getUrgentTopic } from '../../topics';

/** A user's safe PIN and duress PIN. Its id is the user's id. */
const pinSetSchema = z.object({
  ...recordKeyFields,
  /** Seals a PIN for the outbox, and salts the verifiers. */
  publicKey: z.string(),
  /** Of both PINs, sorted so that their order does not tell which is which. Empty if they are not known. */
  checksums: z.array(z.number()),
  /** The server lacks the key of `secret`, so it accepts no PIN and cannot recognize the duress PIN. */
  isUnreadable: z.boolean().default(false),
  /** Null outside the server. */
  secret: z
    .object({
      /** The private key and both verifiers. */
      sealedKeys: z.string(),
      /** A write made before this could not have asked for a PIN. */
      requiredSince: timestampSchema,
      /** Oldest first. The duress PIN counts as right. */
      recentEntries: z.array(
        z.object({ at: timestampSchema, isRight: z.boolean(), key: z.string().optional() }),
      ),
    })
    .nullable(),
});
export type PinSet = z.infer<typeof pinSetSchema>;

/** What a phone needs in order to ask for a PIN and seal it. */
export const publicPinSetSchema = pinSetSchema.pick({ id: true, publicKey: true, checksums: true });
export type PublicPinSet = z.infer<typeof publicPinSetSchema>;

export const pinSetRecord = defineRecord({
  table: 'pinSets',
  schema: pinSetSchema,
  serverFields: ['secret'],
  getTopics: ({ id }) => [getUrgentTopic(id)],
  redact: (pinSet) => ({ ...pinSet, secret: null }),
});

/** A user's previous PINs, kept only to recognize the duress PIN in a write that was queued before the change. */
export const retiredPinRecords = {
  retiredPinSet: defineRecord({
    table: 'retiredPinSets',
    schema: z.object({
      ...recordKeyFields,
      publicKey: z.string(),
      sealedKeys: z.string(),
    }),
    getTopics: () => [],
  }),
};
