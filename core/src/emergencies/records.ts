import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { localitySchema, positionSchema } from '../geography/position';
import { defineRecord } from '../record-definition';
import { getUrgentTopic, getUserTopic, type Topic } from '../topics';
import { causeSchema, EMERGENCY_KINDS, EMERGENCY_OUTCOMES, personSchema } from './causes';
import { ladderMembershipSchema } from './ladder';
import { pinSetRecord } from './pins/records';
import { timelineEntrySchema } from './timeline';

const recipientSchema = personSchema.extend({
  ...ladderMembershipSchema.shape,
  /** The step of the policy that alerted them. Null for someone who stepped in before that. */
  stepIndex: z.number().nullable(),
  alertedAt: timestampSchema,
  /** When a change of role or team took the emergency from them. */
  removedAt: timestampSchema.nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;

/** A subject has at most one open emergency, and one open drill. */
export const emergencySchema = z.object({
  ...recordKeyFields,
  /** `kind`, `refId` and `task` follow the most serious open cause. */
  kind: z.enum(EMERGENCY_KINDS),
  refId: idSchema,
  task: z.string().nullable(),
  /** In order of arrival. */
  causes: z.array(causeSchema),
  state: z.enum(['open', 'acknowledged', 'closed']),
  drill: z.boolean(),
  /** The id of a user, a journey, or a tracker that is assigned to nobody. */
  subjectId: idSchema,
  subjectType: z.enum(['user', 'journey', 'tracker']).default('user'),
  /** A journey's travellers. For a person, set once a hidden cause opens during a journey: their captor has them all. */
  travellerIds: z.array(idSchema).default([]),
  subjectName: z.string(),
  /** Null under duress, because a call could endanger the subject, and once closed. */
  subjectPhone: z.string().nullable(),
  /** The subject's phone is marked as lost or seized, which also makes `subjectPhone` null. */
  isSubjectPhoneLost: z.boolean().default(false),
  position: positionSchema.nullable(),
  locality: localitySchema.nullable(),
  /** Only the position before `position`, which shows the heading offline. `EmergencyDetails` has the rest. */
  trail: z.array(positionSchema),
  /** Stays true after the retention period has erased the position. */
  wasPositionShared: z.boolean(),
  /** From 0 to 1. */
  batteryLevel: z.number().nullable(),
  batteryAt: timestampSchema.nullable(),
  openedAt: timestampSchema,
  /** A client receives only its own user's entry. `EmergencyDetails` has everyone's. */
  recipients: z.array(recipientSchema),
  /** Whether any policy has someone left to alert. */
  canEscalate: z.boolean(),
  acknowledgement: personSchema
    .extend({
      at: timestampSchema,
      remindedAt: timestampSchema.nullable(),
      /** When the holder is next reminded, if they chose it. */
      reviewAt: timestampSchema.optional(),
      /** Whom the holder has asked to take over. It stays with the holder until that person acknowledges. */
      handover: personSchema.extend({ at: timestampSchema }).optional(),
    })
    .nullable(),
  /** Who acknowledged last, even if that has lapsed or been dropped since. */
  lastHolder: personSchema.nullable().default(null),
  /** The ticked steps of its checklist. */
  doneStepIds: z.array(idSchema).default([]),
  closedAt: timestampSchema.nullable(),
  closedBy: personSchema.nullable(),
  /** Null while open, and if superseded. */
  outcome: z.enum(EMERGENCY_OUTCOMES).nullable(),
  /** Whether the closer chose to end the subject's missed timer. Null if they did not say. */
  endsTimer: z.boolean().nullable(),
  /** Only on an emergency from release 1, which another took over. It is closed, but its subject was not safe. */
  supersededById: idSchema.nullable(),
  /** Only the latest notes, to be read offline. `EmergencyDetails` has every entry. */
  timeline: z.array(timelineEntrySchema),
  /** Increases whenever something happens, which tells a client to read the details again. */
  revision: z.number(),
  /** When the alarm is next pushed again. Null outside the server. */
  repeatAt: timestampSchema.nullable(),
  /** Null once closed, and outside the server. */
  deadlineAt: timestampSchema.nullable(),
});
export type Emergency = z.infer<typeof emergencySchema>;

/** An emergency with its whole `timeline`, `trail` and `recipients`, which are read when it is opened. */
export const emergencyDetailsSchema = emergencySchema.extend({
  recipients: z.array(recipientSchema.extend({ reachedAt: timestampSchema.nullable() })),
  /** How many delivery attempts `timeline` leaves out. */
  omittedEntryCount: z.number(),
  /** At `position`. With the offset, a phone needs no time zone data of its own. */
  timeZone: z.object({ name: z.string(), offsetMinutes: z.number() }).nullable().default(null),
});
export type EmergencyDetails = z.infer<typeof emergencyDetailsSchema>;

export type ReachedRecipient = EmergencyDetails['recipients'][number];

export const NO_POSITION = { position: null, locality: null, trail: [] } satisfies Partial<Emergency>;

export function listCurrentRecipients<Item extends Recipient>({
  recipients,
}: {
  recipients: Item[];
}): Item[] {
  return recipients.filter(({ removedAt }) => !removedAt);
}

export function findCurrentRecipient({ recipients }: Emergency, userId: string): Recipient | undefined {
  return recipients.find((recipient) => recipient.userId === userId && !recipient.removedAt);
}

export function isUnderDuress({ kind, state }: Pick<Emergency, 'kind' | 'state'>): boolean {
  return kind === 'duress' && state !== 'closed';
}

/** Missed timers come by the thousand when a mobile network fails, and must not delay the other kinds. */
export function isCriticalEmergency({ kind, state }: Pick<Emergency, 'kind' | 'state'>): boolean {
  return kind !== 'timer' && state !== 'closed';
}

/** Exists while a person or a fellow traveller is under duress, with their id. No screen may then offer a way to contact them. */
const duressWarningSchema = z.object({
  ...recordKeyFields,
  emergencyId: idSchema,
  viewerIds: z.array(idSchema),
});
export type DuressWarning = z.infer<typeof duressWarningSchema>;

const getNoTopics = (): Topic[] => [];

export const emergencyRecords = {
  pinSet: pinSetRecord,
  emergency: defineRecord({
    table: 'emergencies',
    schema: emergencySchema,
    serverFields: ['repeatAt', 'deadlineAt'],
    // The subject is never in the audience; they follow `EmergencyProgress` on their own records.
    getTopics: (emergency) =>
      listCurrentRecipients(emergency).map(({ userId }) =>
        emergency.state === 'closed' ? getUserTopic(userId) : getUrgentTopic(userId),
      ),
    redact: (emergency, viewer) => ({
      ...emergency,
      ...(emergency.state === 'closed' && NO_POSITION),
      causes: emergency.causes.map((cause) => ({ ...cause, policy: [], alertedUserIds: [] })),
      recipients: emergency.recipients.filter(({ userId }) => userId === viewer.userId),
      repeatAt: null,
      deadlineAt: null,
    }),
    isWithheld: ({ closedAt }, { frozenAt }) => !closedAt || closedAt >= frozenAt,
    isCritical: isCriticalEmergency,
    getCacheWindowStart: (emergency) => emergency.closedAt,
  }),
  duressWarning: defineRecord({
    table: 'duressWarnings',
    schema: duressWarningSchema,
    getTopics: ({ viewerIds }) => viewerIds.map(getUrgentTopic),
    redact: (warning) => ({ ...warning, viewerIds: [] }),
    isCritical: () => true,
  }),
  /** With the id of a user who is or was under duress. See `Viewer.frozenView`. */
  frozenView: defineRecord({
    table: 'frozenViews',
    schema: z.object({
      ...recordKeyFields,
      frozenAt: timestampSchema.nullable(),
      records: z.record(z.string(), z.unknown()),
      syncGeneration: z.number(),
    }),
    getTopics: getNoTopics,
  }),
  timelineEntry: defineRecord({
    table: 'timelineEntries',
    schema: timelineEntrySchema.omit({ delivery: true, deliveries: true }).extend({
      ...recordKeyFields,
      emergencyId: idSchema,
      /** The emergency's `revision` once this had happened. */
      revision: z.number(),
      causeKind: z.enum(EMERGENCY_KINDS).nullable(),
      note: z.string().nullable(),
      stepText: z.string().nullable(),
      holdMinutes: z.number().nullable(),
    }),
    getTopics: getNoTopics,
  }),
  trailPoint: defineRecord({
    table: 'trailPoints',
    schema: positionSchema.omit({ isUndated: true }).extend({ ...recordKeyFields, emergencyId: idSchema }),
    getTopics: getNoTopics,
  }),
};
