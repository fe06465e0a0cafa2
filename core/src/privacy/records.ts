import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { defineRecord } from '../record-definition';
import { getUserTopic } from '../topics';

/** A person or an outside service that can read someone's position. */
export const readerSchema = z.object({
  type: z.enum(['person', 'webhook', 'smsGateway', 'voiceService']),
  id: idSchema,
  name: z.string().describe("A webhook's ends with its host"),
});
export type Reader = z.infer<typeof readerSchema>;

/** The ways in which an admin can come to sign in as someone else, or to get and answer their texts. */
const ACCOUNT_CHANGES = ['password', 'link', 'email', 'phone', 'secondFactor', 'companyAccount'] as const;
export type AccountChange = (typeof ACCOUNT_CHANGES)[number];

/** Tells people that someone has gained access to their position. It stays when that access is taken back. */
const accessNoticeSchema = z.object({
  ...recordKeyFields,
  at: timestampSchema,
  /** With `accountChange`, the one person whose account was changed. */
  readers: z.array(readerSchema),
  accountChange: z.enum(ACCOUNT_CHANGES).nullable(),
  /** Who changed the account. Null for an email address or a number, which an import or a directory can change too. */
  changedBy: readerSchema.nullable(),
  /** Empty outside the server. */
  subjectIds: z.array(idSchema),
});
export type AccessNotice = z.infer<typeof accessNoticeSchema>;

export const privacyRecords = {
  accessNotice: defineRecord({
    table: 'accessNotices',
    schema: accessNoticeSchema,
    getTopics: ({ subjectIds }) => subjectIds.map(getUserTopic),
    redact: (notice) => ({ ...notice, subjectIds: [] }),
    // New watchers just after the duress PIN would give it away.
    isWithheld: ({ at }, { frozenAt }) => at >= frozenAt,
    getCacheWindowStart: ({ at }) => at,
  }),
};
