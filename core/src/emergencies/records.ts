import { z } from 'zod';
import type { User } from '../accounts/records';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { localitySchema, positionSchema } from '../geography/position';
import { defineRecord } from '../record-definition';
import { getTeamManagersTopic, getUrgentTopic, getUserTopic, type Topic } from '../topics';
import { pinSetRecord } from './pins/records';

export const EMERGENCY_KINDS = ['sos', 'timer', 'help', 'duress'] as const;
export type EmergencyKind = (typeof EMERGENCY_KINDS)[number];

export const EMERGENCY_OUTCOMES = ['safe', 'confirmed_by_phone', 'false_alarm', 'assisted', 'drill'] as const;
export type EmergencyOutcome = (typeof EMERGENCY_OUTCOMES)[number];

export const LADDER_GROUPS = ['teamManagers', 'teamResponders', 'allResponders', 'admins'] as const;
export type LadderGroup = (typeof LADDER_GROUPS)[number];

export const personSchema = z.object({ userId: idSchema, name: z.string() });
export type Person = z.infer<typeof personSchema>;

const recipientSchema = personSchema.extend({
  group: z.enum(LADDER_GROUPS),
  /** Null for a manager who stepped in before the ladder reached them. */
  alertId: idSchema.nullable(),
  alertedAt: timestampSchema,
  /** When the recipient's app or console first confirmed that it holds the emergency. */
  reachedAt: timestampSchema.nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;

const deliveryAttemptSchema = z.object({
  channel: z.string(),
  attemptNumber: z.number(),
  /** `retrying` is a failure with attempts left. */
  result: z.enum(['sent', 'retrying', 'failed']),
});
export type DeliveryAttempt = z.infer<typeof deliveryAttemptSchema>;

const timelineEntrySchema = z.object({
  event: z.enum([
    'opened',
    'alerted',
    'delivery',
    'reached',
    'acknowledged',
    'reminded',
    'resumed',
    'escalated',
    'note',
    'duress',
    'closed',
  ]),
  /** When it was done. */
  at: timestampSchema,
  /** When the server heard of it. */
  receivedAt: timestampSchema,
  /** Who did it or, for `alerted`, `delivery`, `reached` and `reminded`, who was told. */
  people: z.array(personSchema),
  note: z.string().optional(),
  delivery: deliveryAttemptSchema.optional(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const emergencySchema = z.object({
  ...recordKeyFields,
  kind: z.enum(EMERGENCY_KINDS),
  /** The id of the SOS, timer or request; the subject's id for a duress PIN entered in PIN settings. */
  refId: idSchema,
  state: z.enum(['open', 'acknowledged', 'closed']),
  drill: z.boolean(),
  subjectId: idSchema,
  subjectName: z.string(),
  /** Null for duress, because a call could endanger the subject. */
  subjectPhone: z.string().nullable(),
  /** The sender of the request that a call for help answers. */
  requesterId: idSchema.nullable(),
  /** The timer's task or the request's message. */
  task: z.string().nullable(),
  position: positionSchema.nullable(),
  locality: localitySchema.nullable(),
  /** The positions before `position`, oldest first. */
  trail: z.array(positionSchema),
  /** Stays true after the retention period has erased the position. */
  wasPositionShared: z.boolean(),
  /** From 0 to 1. */
  batteryLevel: z.number().nullable(),
  openedAt: timestampSchema,
  /** The origin of the ladder's offsets. It moves when escalation resumes or is brought forward. */
  ladderStartedAt: timestampSchema,
  recipients: z.array(recipientSchema),
  acknowledgement: personSchema
    .extend({ at: timestampSchema, remindedAt: timestampSchema.nullable() })
    .nullable(),
  closedAt: timestampSchema.nullable(),
  closedBy: personSchema.nullable(),
  /** Null while open, and if superseded. */
  outcome: z.enum(EMERGENCY_OUTCOMES).nullable(),
  /** The duress emergency that took over. This one is then closed, but its subject is not safe. */
  supersededById: idSchema.nullable(),
  timeline: z.array(timelineEntrySchema),
  /** How many routine entries were dropped to bound `timeline`. */
  omittedEntryCount: z.number(),
  /** Null only once closed. */
  deadlineAt: timestampSchema.nullable(),
});
export type Emergency = z.infer<typeof emergencySchema>;

export const NO_POSITION = { position: null, locality: null, trail: [] } satisfies Partial<Emergency>;

export const emergencyRecords = {
  pinSet: pinSetRecord,
  emergency: defineRecord({
    table: 'emergencies',
    schema: emergencySchema,
    // The subject is never in the audience; they follow `EmergencyProgress` on their own record.
    getTopics: ({ state, recipients }) =>
      recipients.map(({ userId }) => (state === 'closed' ? getUserTopic(userId) : getUrgentTopic(userId))),
    redact: (emergency) => (emergency.state === 'closed' ? { ...emergency, ...NO_POSITION } : emergency),
    getCacheWindowStart: (emergency) => emergency.closedAt,
  }),
};

/** The part of an emergency that is copied to its source: the SOS, timer or answer that opened it. */
export const emergencyProgressSchema = z.object({
  emergencyId: idSchema,
  isOpen: z.boolean(),
  alertedUserIds: z.array(idSchema),
  hasReachedDevice: z.boolean(),
  acknowledgedByName: z.string().nullable(),
  /** Null unless someone other than the subject closed it. */
  closedByName: z.string().nullable(),
});
export type EmergencyProgress = z.infer<typeof emergencyProgressSchema>;

export function getEmergencyProgress(emergency: Emergency): EmergencyProgress {
  const { recipients, closedBy } = emergency;
  return {
    emergencyId: emergency.id,
    isOpen: emergency.state !== 'closed',
    alertedUserIds: recipients.map(({ userId }) => userId),
    hasReachedDevice: recipients.some(({ reachedAt }) => reachedAt !== null),
    acknowledgedByName: emergency.acknowledgement?.name ?? null,
    closedByName: closedBy && closedBy.userId !== emergency.subjectId ? closedBy.name : null,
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
export type EmergencySource = z.infer<typeof emergencySourceSchema>;

export function createEmergencySource(id: string, user: User): EmergencySource {
  return {
    id,
    orgId: user.orgId,
    userId: user.id,
    userName: user.displayName,
    teamIds: user.teamIds,
    progress: null,
  };
}

/** The audience of an emergency's source: the person, their managers and whoever was alerted. */
export function getSourceTopics(source: EmergencySource, isOpen: boolean): Topic[] {
  return [
    isOpen ? getUrgentTopic(source.userId) : getUserTopic(source.userId),
    ...source.teamIds.map(getTeamManagersTopic),
    ...(source.progress?.alertedUserIds.map(getUserTopic) ?? []),
  ];
}
