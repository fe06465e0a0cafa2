import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { localitySchema, pointSchema, ringSchema } from '../geography/position';
import { defineRecord } from '../record-definition';
import {
  EVERYONE_TOPIC,
  getReporterTopic,
  UNVERIFIED_INCIDENTS_TOPIC,
  VERIFIED_INCIDENTS_TOPIC,
} from '../topics';
import type { Viewer } from '../viewer';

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

/** `pending_upload` exists only on the phone. */
export const INCIDENT_STATUSES = [
  'pending_upload',
  'submitted',
  'verified',
  'rejected',
  'retracted',
] as const;
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number];

export const categorySchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  definition: z.string(),
  active: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

const incidentUpdateSchema = z.object({
  id: idSchema,
  text: z.string(),
  at: timestampSchema,
});
export type IncidentUpdate = z.infer<typeof incidentUpdateSchema>;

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
  /** Null for an imported incident, and with `hideReporter` for everyone but the reporter. */
  reporterId: idSchema.nullable(),
  reporterName: z.string().nullable(),
  hideReporter: z.boolean(),
  /** Paths on the server. Fetching one needs the `Authorization` header. */
  photoUrls: z.array(z.string()),
  status: z.enum(INCIDENT_STATUSES),
  /** Why the incident was rejected or retracted. */
  reason: z.string().nullable(),
  /** Oldest first. */
  updates: z.array(incidentUpdateSchema),
  /** The file or feed that an imported incident came from. */
  source: z
    .object({
      name: z.string(),
      externalId: z.string(),
      url: z.string().nullable(),
      /** The fields that a manager has corrected, which later imports leave alone. */
      correctedFields: z.array(z.string()).optional(),
    })
    .nullable(),
  /** The area that a hazard covers; people inside it count as nearby. */
  area: z.array(ringSchema).nullable(),
  /** The end of a hazard's validity. */
  inForceUntil: timestampSchema.nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

/** A hidden report stores no name, so that renaming its reporter changes nothing that others receive. */
function redactReporter(incident: Incident, { userId, displayName }: Viewer): Incident {
  if (!incident.hideReporter) return incident;
  return userId === incident.reporterId
    ? { ...incident, reporterName: displayName }
    : { ...incident, reporterId: null, reporterName: null };
}

export const incidentRecords = {
  category: defineRecord({ table: 'categories', schema: categorySchema, getTopics: () => [EVERYONE_TOPIC] }),
  incident: defineRecord({
    table: 'incidents',
    schema: incidentSchema,
    getTopics({ status, reporterId }) {
      if (status === 'verified') return [VERIFIED_INCIDENTS_TOPIC];
      return reporterId
        ? [UNVERIFIED_INCIDENTS_TOPIC, getReporterTopic(reporterId)]
        : [UNVERIFIED_INCIDENTS_TOPIC];
    },
    redact: redactReporter,
    getCacheWindowStart({ status, occurredAt, reportedAt, inForceUntil }) {
      if (status === 'verified') return inForceUntil ?? occurredAt;
      // A report awaiting review stays cached however long ago it occurred.
      return status === 'submitted' ? null : reportedAt;
    },
  }),
};
