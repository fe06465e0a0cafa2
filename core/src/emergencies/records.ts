import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { positionSchema } from '../geography/position';
import { defineRecord } from '../record-definition';
import { getPersonalTopics, getUrgentTopic, getUserTopic, type Topic } from '../topics';

export const EMERGENCY_KINDS = ['sos', 'timer', 'help'] as const;
export type EmergencyKind = (typeof EMERGENCY_KINDS)[number];

export const EMERGENCY_OUTCOMES = ['safe', 'confirmed_by_phone', 'false_alarm', 'assisted', 'drill'] as const;
export type EmergencyOutcome = (typeof EMERGENCY_OUTCOMES)[number];

export const LADDER_GROUPS = ['teamManagers', 'teamResponders', 'allResponders', 'admins'] as const;
export type LadderGroup = (typeof LADDER_GROUPS)[number];

const personSchema = z.object({ userId: idSchema, name: z.string() });
export type Person = z.infer<typeof personSchema>;

const recipientSchema = personSchema.extend({
  group: z.enum(LADDER_GROUPS),
  /** Null for a manager who stepped in before the ladder reached them. */
  alertId: idSchema.nullable(),
  alertedAt: timestampSchema,
});
export type Recipient = z.infer<typeof recipientSchema>;

const timelineEntrySchema = z.object({
  event: z.enum(['opened', 'alerted', 'acknowledged', 'reminded', 'resumed', 'escalated', 'closed']),
  /** When it was done. */
  at: timestampSchema,
  /** When the server heard of it. */
  receivedAt: timestampSchema,
  /** Who did it or, for `alerted` and `reminded`, who was told. */
  people: z.array(personSchema),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const emergencySchema = z.object({
  ...recordKeyFields,
  kind: z.enum(EMERGENCY_KINDS),
  /** The id of the SOS, timer or request. */
  refId: idSchema,
  state: z.enum(['open', 'acknowledged', 'closed']),
  drill: z.boolean(),
  subjectId: idSchema,
  subjectName: z.string(),
  subjectPhone: z.string().nullable(),
  /** The sender of the request that a call for help answers. */
  requesterId: idSchema.nullable(),
  /** The timer's task or the request's message. */
  task: z.string().nullable(),
  position: positionSchema.nullable(),
  openedAt: timestampSchema,
  /** The origin of the ladder's offsets. It moves when escalation resumes or is brought forward. */
  ladderStartedAt: timestampSchema,
  recipients: z.array(recipientSchema),
  acknowledgement: personSchema
    .extend({ at: timestampSchema, remindedAt: timestampSchema.nullable() })
    .nullable(),
  closedAt: timestampSchema.nullable(),
  outcome: z.enum(EMERGENCY_OUTCOMES).nullable(),
  timeline: z.array(timelineEntrySchema),
  /** Null only once closed. */
  deadlineAt: timestampSchema.nullable(),
});
export type Emergency = z.infer<typeof emergencySchema>;

export const emergencyRecords = {
  emergency: defineRecord({
    table: 'emergencies',
    schema: emergencySchema,
    // The subject is never in the audience; they follow `EmergencyProgress` on their own record.
    getTopics: ({ state, recipients }) =>
      recipients.map(({ userId }) => (state === 'closed' ? getUserTopic(userId) : getUrgentTopic(userId))),
    redact: (emergency) => (emergency.state === 'closed' ? { ...emergency, position: null } : emergency),
    getCacheWindowStart: (emergency) => emergency.closedAt,
  }),
};

/** The part of an emergency that is copied to its source: the SOS, timer or answer that opened it. */
export const emergencyProgressSchema = z.object({
  emergencyId: idSchema,
  alertedUserIds: z.array(idSchema),
  acknowledgedByName: z.string().nullable(),
});
export type EmergencyProgress = z.infer<typeof emergencyProgressSchema>;

export function getEmergencyProgress(emergency: Emergency): EmergencyProgress {
  return {
    emergencyId: emergency.id,
    alertedUserIds: emergency.recipients.map(({ userId }) => userId),
    acknowledgedByName: emergency.acknowledgement?.name ?? null,
  };
}

/** The fields shared by every record that can open an emergency. */
export const emergencySourceSchema = z.object({
  ...recordKeyFields,
  userId: idSchema,
  userName: z.string(),
  teamIds: z.array(idSchema),
  progress: emergencyProgressSchema.nullable(),
});

/** The audience of an emergency's source: the person, their managers and whoever was alerted. */
export function getSourceTopics(source: z.infer<typeof emergencySourceSchema>, isOpen: boolean): Topic[] {
  return [
    ...(isOpen ? [getUrgentTopic(source.userId)] : []),
    ...getPersonalTopics(source.userId, source.teamIds),
    ...(source.progress?.alertedUserIds.map(getUserTopic) ?? []),
  ];
}
