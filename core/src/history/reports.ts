import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { alertSchema } from '../alerts/records';
import { personSchema } from '../emergencies/causes';
import { emergencyDetailsSchema, emergencySchema } from '../emergencies/records';
import { idSchema, timestampSchema } from '../fields';
import { findEffectiveAnswer } from '../musters/answers';
import { BOARD_GROUPS } from '../musters/board';
import { requestSchema, responseSchema, visitorSchema, type Answer } from '../musters/records';

export const emergencySummarySchema = emergencySchema
  .pick({
    id: true,
    kind: true,
    state: true,
    subjectName: true,
    openedAt: true,
    closedAt: true,
    outcome: true,
    supersededById: true,
  })
  .extend({
    /** Raised as a drill, or closed as one. */
    drill: z.boolean(),
    /** Of the first acknowledgement, even if escalation resumed after it. */
    acknowledgedByName: z.string().nullable(),
    timeToAcknowledgeMs: z.number().nullable(),
  });
export type EmergencySummary = z.infer<typeof emergencySummarySchema>;

export const emergencyReportSchema = z.object({
  summary: emergencySummarySchema,
  emergency: emergencyDetailsSchema,
  /** Oldest first. */
  alerts: z.array(alertSchema),
  /** Visitors included. Empty unless the subject is a journey. */
  travellerNames: z.array(z.string()),
});
export type EmergencyReport = z.infer<typeof emergencyReportSchema>;

export const musterSummarySchema = requestSchema
  .pick({
    id: true,
    kind: true,
    message: true,
    drill: true,
    teamIds: true,
    createdByName: true,
    createdAt: true,
    closedAt: true,
  })
  .extend({
    /** Includes teams that have been deleted. */
    teamNames: z.array(z.string()),
    totalCount: z.number(),
    accountedCount: z.number(),
    /** Null unless everyone was safe by the time it closed. */
    timeToAccountMs: z.number().nullable(),
  });
export type MusterSummary = z.infer<typeof musterSummarySchema>;

const musterMemberSchema = personSchema.extend({
  group: z.enum(BOARD_GROUPS),
  /** The emergency that puts them in `needsHelp` although they answered that they were safe. */
  alarm: emergencySchema.pick({ kind: true, outcome: true }).nullable(),
  alertedAt: timestampSchema.nullable(),
  /** The latest reminder. */
  remindedAt: timestampSchema.nullable(),
  /** In the order in which they were given. */
  answers: responseSchema.shape.history,
});
export type MusterMember = z.infer<typeof musterMemberSchema>;

export const musterReportSchema = z.object({
  summary: musterSummarySchema,
  request: requestSchema,
  /** In the board's order. */
  members: z.array(musterMemberSchema),
  pointCounts: z.array(
    z.object({ id: idSchema, name: z.string(), memberCount: z.number(), visitorCount: z.number() }),
  ),
  visitors: z.array(visitorSchema),
});
export type MusterReport = z.infer<typeof musterReportSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  userId: idSchema,
  /** Null for the operator's command line. */
  userName: z.string().nullable(),
  command: z.string(),
  action: z.string().nullable(),
  recordType: z.string(),
  recordId: idSchema,
  /** The name of the device or webhook that was acted on. */
  partName: z.string().nullable(),
  /** `accepted`, or the code of the refusal. */
  outcome: z.string(),
  /** When it was done. */
  issuedAt: timestampSchema,
  /** When the server heard of it. */
  receivedAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** When the board began to show the person as safe for good, or null if it does not show them so. */
export function getSafeSince(history: readonly Answer[]): string | null {
  const answers = sortBy(
    history.filter(({ late }) => !late),
    ['at'],
  );
  let safeSince: string | null = null;
  for (const [index, { at }] of answers.entries()) {
    if (findEffectiveAnswer(answers.slice(0, index + 1))?.answer === 'ok') safeSince ??= at;
    else safeSince = null;
  }
  return safeSince;
}
