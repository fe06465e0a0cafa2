import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { localitySchema, pointSchema, ringSchema } from '../geography/position';
import { defineRecord } from '../record-definition';
import {
  EVERYONE_TOPIC,
  getUserTopic,
  UNVERIFIED_INCIDENTS_TOPIC,
  VERIFIED_INCIDENTS_TOPIC,
} from '../topics';

export const INVOLVED_PARTIES = [
  'security_forces',
  'criminal_group',
  'armed_group',
  'civilians',
  'protesters',
  'unknown',
  'other',
] as const;
export type InvolvedParty = (typeof INVOLVED_PARTIES)[number];

export const SEVERITIES = [1, 2, 3, 4, 5] as const;
export type Severity = (typeof SEVERITIES)[number];

export const categorySchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  definition: z.string(),
  active: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const incidentSchema = z.object({
  ...recordKeyFields,
  categoryId: idSchema,
  severity: z.literal(SEVERITIES),
  title: z.string(),
  notes: z.string(),
  parties: z.array(z.enum(INVOLVED_PARTIES)),
  ...pointSchema.shape,
  /** Null on the open sea, and on the phone until the server has looked it up. */
  countryCode: z.string().nullable(),
  locality: localitySchema.nullable(),
  occurredAt: timestampSchema,
  reportedAt: timestampSchema,
  /** Null for an imported incident. */
  reporterId: idSchema.nullable(),
  reporterName: z.string().nullable(),
  photoUrls: z.array(z.string()),
  /** `pending_upload` exists only on the phone. */
  status: z.enum(['pending_upload', 'submitted', 'verified', 'rejected']),
  /** The file or feed that an imported incident came from. */
  source: z.object({ name: z.string(), externalId: z.string(), url: z.string().nullable() }).nullable(),
  /** The area that a hazard covers; people inside it count as nearby. */
  area: z.array(ringSchema).nullable(),
  /** The end of a hazard's validity. */
  inForceUntil: timestampSchema.nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentRecords = {
  category: defineRecord({ table: 'categories', schema: categorySchema, getTopics: () => [EVERYONE_TOPIC] }),
  incident: defineRecord({
    table: 'incidents',
    schema: incidentSchema,
    getTopics({ status, reporterId }) {
      if (status === 'verified') return [VERIFIED_INCIDENTS_TOPIC];
      return reporterId
        ? [UNVERIFIED_INCIDENTS_TOPIC, getUserTopic(reporterId)]
        : [UNVERIFIED_INCIDENTS_TOPIC];
    },
    getCacheWindowStart({ status, occurredAt, reportedAt, inForceUntil }) {
      if (status === 'verified') return inForceUntil ?? occurredAt;
      // A report awaiting review stays cached however long ago it occurred.
      return status === 'rejected' ? reportedAt : null;
    },
  }),
};
