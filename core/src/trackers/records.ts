import { z } from 'zod';
import { idSchema, recordKeyFields } from '../fields';
import { defineRecord } from '../record-definition';
import { EVERYONE_TOPIC, getRoleTopic, getUserTopic } from '../topics';

/** A GPS tracker or satellite messenger that an admin has registered. */
const trackerSchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  /** The IMEI or device id that its reports carry. Empty for everyone but admins. */
  identifier: z.string(),
  /** Null for shared equipment, which a journey can take along. */
  userId: idSchema.nullable(),
});
export type Tracker = z.infer<typeof trackerSchema>;

export const trackerRecords = {
  tracker: defineRecord({
    table: 'trackers',
    schema: trackerSchema,
    getTopics: ({ userId }) => (userId ? [getUserTopic(userId), getRoleTopic('admin')] : [EVERYONE_TOPIC]),
    // Every device knows the secret path, so only the identifier keeps one from reporting as another.
    redact: (tracker, { role }) => (role === 'admin' ? tracker : { ...tracker, identifier: '' }),
  }),
};
