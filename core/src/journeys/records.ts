import { z } from 'zod';
import { EMERGENCY_KINDS, personSchema } from '../emergencies/causes';
import { publicPinSetSchema } from '../emergencies/pins/records';
import { emergencyProgressSchema } from '../emergencies/sources';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { defineRecord } from '../record-definition';
import { getTeamManagersTopic, getUrgentTopic, getUserTopic } from '../topics';

export const JOURNEY_ACTIONS = ['approve', 'depart', 'check_in', 'delay', 'finish', 'cancel'] as const;

const waypointSchema = z.object({
  name: z.string(),
  /** Both are null for a waypoint that is only a name. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** `dueAt` before any delay. */
  plannedAt: timestampSchema,
  dueAt: timestampSchema,
  checkedInAt: timestampSchema.nullable(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

const logEntrySchema = z.object({
  /** `resume` follows the closing of an alarm by staff. */
  action: z.enum([...JOURNEY_ACTIONS, 'resume']),
  at: timestampSchema,
  by: personSchema,
  waypointIndex: z.number(),
  /** How far it moved the remaining waypoints. */
  minutes: z.number(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const journeySchema = z.object({
  ...recordKeyFields,
  title: z.string(),
  vehicle: z.string().nullable(),
  userIds: z.array(idSchema),
  /** The names of `userIds`, in the same order. */
  userNames: z.array(z.string()),
  /** Travellers who have no account. */
  visitorNames: z.array(z.string()),
  trackerIds: z.array(idSchema),
  /** The first is the start. */
  waypoints: z.array(waypointSchema),
  /** Counts the changes to the plan, so that an approval names the plan that was read. */
  revision: z.number(),
  /** When the server first held the plan. Null in a client's prediction. */
  receivedAt: timestampSchema.nullable(),
  state: z.enum(['planned', 'under_way', 'overdue', 'finished', 'cancelled']),
  departedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  /** Oldest first. */
  log: z.array(logEntrySchema),
  /** The travellers' teams. */
  teamIds: z.array(idSchema),
  needsApproval: z.boolean(),
  approvedBy: personSchema.nullable(),
  /** Who is on duty for `teamIds`. */
  onDutyIds: z.array(idSchema),
  /** The public part of the travellers' PIN sets, so that any of them can enter their PIN on any traveller's phone. */
  pinSets: z.array(publicPinSetSchema),
  /** The travellers who have used it by text, and so get its reminders by text. */
  textingUserIds: z.array(idSchema),
  /** When the server raises the alarm. Only the server sets it, so a queued write never moves it. */
  alertAt: timestampSchema.nullable(),
  /** The latest missed waypoint, as the travellers may know it. */
  alarm: emergencyProgressSchema.nullable(),
  /** The latest emergency of the journey. Null for travellers, since duress keeps it open after their check-in. */
  emergency: z
    .object({
      id: idSchema,
      kind: z.enum(EMERGENCY_KINDS),
      isOpen: z.boolean(),
      recipientIds: z.array(idSchema),
    })
    .nullable(),
  /** Everyone besides managers who could read the trail. Empty outside the server. */
  disclosedToIds: z.array(idSchema),
  /** The next reminder or the end of the grace period. Null outside the server. */
  deadlineAt: timestampSchema.nullable(),
});
export type Journey = z.infer<typeof journeySchema>;

export function isUnderWay({ state }: Pick<Journey, 'state'>): boolean {
  return state === 'under_way' || state === 'overdue';
}

export const journeyRecords = {
  journey: defineRecord({
    table: 'journeys',
    schema: journeySchema,
    serverFields: ['disclosedToIds', 'deadlineAt'],
    getTopics: (journey) => [
      ...journey.userIds.map(journey.endedAt ? getUserTopic : getUrgentTopic),
      ...journey.teamIds.map(getTeamManagersTopic),
      ...[...journey.onDutyIds, ...(journey.emergency?.recipientIds ?? [])].map(getUserTopic),
    ],
    redact(journey, { userId }) {
      const { alarm, userIds } = journey;
      const shown = { ...journey, disclosedToIds: [], deadlineAt: null };
      if (!userIds.includes(userId)) return { ...shown, pinSets: [] };
      return {
        ...shown,
        emergency: null,
        // An emergency id that two alarms share would show that duress kept it open between them.
        alarm: alarm && { ...alarm, emergencyId: alarm.causeId, episodeId: alarm.causeId },
      };
    },
    isWithheld: ({ userIds, endedAt }, { userId, frozenAt }) =>
      !userIds.includes(userId) && (!endedAt || endedAt >= frozenAt),
    getCacheWindowStart: ({ state, endedAt, waypoints }) =>
      state === 'planned' ? (waypoints.at(-1)?.dueAt ?? null) : endedAt,
  }),
};
