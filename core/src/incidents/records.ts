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
import { hasManagerRights, type Viewer } from '../viewer';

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

/** What an incident did to the organization's own people, property or work. */
export const IMPACTS = ['none', 'near_miss', 'affected'] as const;
export type Impact = (typeof IMPACTS)[number];

/** A category's own `name` and `definition` serve English, and any language without a translation. */
export const TRANSLATED_LANGUAGES = ['fr', 'es', 'ar'] as const;

const categoryTextSchema = z.object({ name: z.string(), definition: z.string() });
export type CategoryText = z.infer<typeof categoryTextSchema>;

const categorySchema = z.object({
  ...recordKeyFields,
  ...categoryTextSchema.shape,
  active: z.boolean(),
  /** What an admin has entered; an empty text is untranslated. Read it through `translateCategory`. */
  translations: z.partialRecord(z.enum(TRANSLATED_LANGUAGES), categoryTextSchema).nullish(),
});
export type Category = z.infer<typeof categorySchema>;

const authorSchema = z.object({ userId: idSchema, name: z.string() });
export type Author = z.infer<typeof authorSchema>;

const incidentUpdateSchema = z.object({
  id: idSchema,
  text: z.string(),
  at: timestampSchema,
  /** Null for an imported update. */
  author: authorSchema.nullable().default(null),
});
export type IncidentUpdate = z.infer<typeof incidentUpdateSchema>;

/** The fields that a manager can correct. */
export const incidentContentSchema = z.object({
  title: z.string(),
  notes: z.string(),
  categoryId: idSchema,
  severity: z.literal(SEVERITIES),
  parties: z.array(z.enum(INVOLVED_PARTIES)),
  /** Null if nobody has stated it. */
  impact: z.enum(IMPACTS).nullable(),
  /** Of the organization's own people. Zero unless `impact` is `affected`. */
  injuredCount: z.number(),
  occurredAt: timestampSchema,
  ...pointSchema.shape,
  /** Null on the open sea, and on the phone until the server has looked it up. */
  countryCode: z.string().nullable(),
});
export type IncidentContent = z.infer<typeof incidentContentSchema>;

const incidentVersionSchema = z.object({
  at: timestampSchema,
  /** Null for the original, so that it cannot name a hidden reporter. */
  author: authorSchema.nullable(),
  /** Every field of the original, or those that a correction changed. Empty once redacted. */
  fields: incidentContentSchema.partial(),
  /** Its `author` is null if the reporter redacted the original. */
  redaction: z.object({ at: timestampSchema, author: authorSchema.nullable() }).nullable(),
});
export type IncidentVersion = z.infer<typeof incidentVersionSchema>;

export const incidentSchema = z.object({
  ...recordKeyFields,
  ...incidentContentSchema.shape,
  impact: incidentContentSchema.shape.impact.default(null),
  injuredCount: incidentContentSchema.shape.injuredCount.default(0),
  locality: localitySchema.nullable(),
  reportedAt: timestampSchema,
  /** Null for an imported incident, and with `hideReporter` for everyone but the reporter. */
  reporterId: idSchema.nullable(),
  reporterName: z.string().nullable(),
  hideReporter: z.boolean(),
  /** Paths on the server. Fetching one needs the `Authorization` header. */
  photoUrls: z.array(z.string()),
  status: z.enum(INCIDENT_STATUSES),
  /** When the server applied the manager's decision that gave the incident its status. */
  decidedAt: timestampSchema.nullable().default(null),
  /** Why the incident was first rejected or retracted. */
  reason: z.string().nullable(),
  /** Each manager's rejection or retraction, oldest first. */
  decisions: z
    .array(z.object({ at: timestampSchema, author: authorSchema, reason: z.string().nullable() }))
    .default([]),
  /** The original and then each correction; empty until the first. Only the reporter and managers get it. */
  versions: z.array(incidentVersionSchema).default([]),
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

/** A correction may have removed something that must not be published. */
function redactVersions(incident: Incident, viewer: Viewer): Incident {
  const canReadVersions = viewer.userId === incident.reporterId || hasManagerRights(viewer);
  return canReadVersions || incident.versions.length === 0 ? incident : { ...incident, versions: [] };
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
    redact: (incident, viewer) => redactReporter(redactVersions(incident, viewer), viewer),
    getCacheWindowStart({ status, source, occurredAt, reportedAt, decidedAt, inForceUntil }) {
      // However long ago it occurred, a report stays cached while it awaits review, and its reporter sees the result.
      if (status === 'submitted') return null;
      if (status !== 'verified') return decidedAt ?? reportedAt;
      return (source ? inForceUntil : decidedAt) ?? occurredAt;
    },
  }),
};
