import { z } from 'zod';
import { emergencySourceSchema, getSourceTopics, isOthersAlarm, redactSource } from '../emergencies/sources';
import { idSchema, timestampSchema } from '../fields';
import { defineRecord } from '../record-definition';
import { managesAnyTeam } from '../viewer';

const sosSchema = emergencySourceSchema.extend({
  state: z.enum(['active', 'acknowledged', 'resolved']),
  drill: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  stale: z.boolean(),
  /** When the position was measured. */
  locatedAt: timestampSchema.nullable().default(null),
  /** It came by text, so its progress is texted back. */
  isTexted: z.boolean().default(false),
  createdAt: timestampSchema,
  ackBy: idSchema.nullable(),
  resolvedAt: timestampSchema.nullable(),
});
export type Sos = z.infer<typeof sosSchema>;

export const sosRecords = {
  sos: defineRecord({
    table: 'sos',
    schema: sosSchema,
    getTopics: (sos) => getSourceTopics(sos, sos.state !== 'resolved'),
    redact(sos, viewer) {
      const seesPosition =
        sos.state !== 'resolved' || sos.userId === viewer.userId || managesAnyTeam(viewer, sos.teamIds);
      return seesPosition ? redactSource(sos, viewer) : { ...sos, lat: null, lng: null, accuracyM: null };
    },
    isCritical: (sos) => sos.state !== 'resolved',
    isWithheld: isOthersAlarm,
    getCacheWindowStart: (sos) => sos.resolvedAt,
  }),
};
