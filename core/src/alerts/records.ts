import { z } from 'zod';
import { EMERGENCY_OUTCOMES } from '../emergencies/records';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { defineRecord } from '../record-definition';
import { getUserTopic } from '../topics';

export const ALERT_KINDS = [
  'sos',
  'timer_missed',
  'escalation',
  'help',
  'duress',
  'emergency_reminder',
  'all_clear',
  'request',
  'geofence',
  'nearby_incident',
  'incident_retracted',
  'report_review',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** What the alert's wording needs, so it reads correctly without the record that it refers to. */
const alertDetailsSchema = z
  .object({
    personName: z.string(),
    /** The timer's task, request's message, incident's title or geofence's name. */
    subject: z.string(),
    drill: z.boolean(),
    outcome: z.enum(EMERGENCY_OUTCOMES),
    closedByName: z.string(),
    requestKind: z.enum(['checkin', 'muster']),
    geofenceEventKind: z.enum(['enter', 'exit']),
    severity: z.number(),
    /** The recipient's own distance from a nearby incident. */
    distanceKm: z.number(),
    /** The recipient's team members near an incident, nearest first; `peopleCount` counts all of them. */
    people: z.array(
      z.object({ userId: idSchema, name: z.string(), distanceKm: z.number(), positionAt: timestampSchema }),
    ),
    peopleCount: z.number(),
  })
  .partial();
export type AlertDetails = z.infer<typeof alertDetailsSchema>;

export const alertSchema = z.object({
  ...recordKeyFields,
  recipientId: idSchema,
  kind: z.enum(ALERT_KINDS),
  refId: idSchema,
  emergencyId: idSchema.nullable(),
  details: alertDetailsSchema,
  createdAt: timestampSchema,
  /** Moves forward each time an unanswered emergency repeats this alert. */
  notifiedAt: timestampSchema,
  ackAt: timestampSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertRecords = {
  alert: defineRecord({
    table: 'alerts',
    schema: alertSchema,
    getTopics: (alert) => [getUserTopic(alert.recipientId)],
    getCacheWindowStart: (alert) => alert.notifiedAt,
  }),
};
