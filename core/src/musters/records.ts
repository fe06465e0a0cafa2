import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { emergencySourceSchema, getSourceTopics, isOthersAlarm, redactSource } from '../emergencies/sources';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { assemblyPointSchema } from '../places/records';
import { defineRecord } from '../record-definition';
import { getTeamManagersTopic, getTeamMembersTopic, getUserTopic } from '../topics';

export const REQUEST_KINDS = ['checkin', 'muster'] as const;
export const ANSWERS = ['ok', 'help'] as const;

const musterPointSchema = assemblyPointSchema.omit({ orgId: true, locality: true });
export type MusterPoint = z.infer<typeof musterPointSchema>;

/** Shared by whole teams, so its size is independent of theirs. A `request` alert marks who is asked. */
export const requestSchema = z.object({
  ...recordKeyFields,
  /** Null for a check-in of the people near an incident. */
  teamId: idSchema.nullable(),
  /** Every team that has a roster for this request. */
  teamIds: z.array(idSchema),
  incidentId: idSchema.nullable(),
  kind: z.enum(REQUEST_KINDS),
  message: z.string(),
  drill: z.boolean(),
  assemblyPointIds: z.array(idSchema),
  /** Copies, which outlive a deleted assembly point. They follow its edits until the muster closes. */
  assemblyPoints: z.array(musterPointSchema),
  /** People on a roster who left its team while the request was open. Always redacted. */
  formerMemberIds: z.array(idSchema),
  createdBy: idSchema,
  createdByName: z.string(),
  createdAt: timestampSchema,
  remindedAt: timestampSchema.nullable(),
  closedAt: timestampSchema.nullable(),
});
export type TeamRequest = z.infer<typeof requestSchema>;

/** The people of one team whom a request asked. Only their names ever change. */
export const rosterSchema = z.object({
  ...recordKeyFields,
  requestId: idSchema,
  teamId: idSchema,
  members: z.array(z.object({ userId: idSchema, name: z.string() })),
  createdAt: timestampSchema,
});
export type Roster = z.infer<typeof rosterSchema>;

const answerFields = {
  answer: z.enum(ANSWERS),
  assemblyPointId: idSchema.nullable(),
  /** When the answer was given, not when it arrived. */
  at: timestampSchema,
  /** The manager who answered on the person's behalf. */
  markedBy: idSchema.nullable(),
  markedByName: z.string().nullable(),
  reason: z.string().nullable(),
  /** The `at` of the call for help that `reason` responds to. */
  seenHelpAt: timestampSchema.nullable(),
  /** True if the answer arrived after the request was closed. */
  late: z.boolean(),
};
const answerSchema = z.object({
  ...answerFields,
  /** Set on a manager's mark that was undone. It then no longer counts. */
  undoneAt: timestampSchema.optional(),
});
export type Answer = z.infer<typeof answerSchema>;

/** One person's answers to one request. The top-level answer fields repeat the effective one. */
export const responseSchema = emergencySourceSchema.extend({
  requestId: idSchema,
  /** The teams on whose rosters the person is, whether or not they still belong to them. */
  rosterTeamIds: z.array(idSchema),
  ...answerFields,
  /** In order of arrival. */
  history: z.array(answerSchema),
});
export type TeamResponse = z.infer<typeof responseSchema>;

export const visitorSchema = z.object({
  ...recordKeyFields,
  requestId: idSchema,
  teamIds: z.array(idSchema),
  name: z.string(),
  assemblyPointId: idSchema.nullable(),
  at: timestampSchema,
  late: z.boolean(),
});
export type Visitor = z.infer<typeof visitorSchema>;

export function getResponseId(requestId: string, userId: string): string {
  return createUuidV5(`/requests/${requestId}/responses/${userId}`, createUuidV5.URL);
}

/** Includes a call for help that is still in the outbox, and so has no `progress` yet. */
export function hasOpenHelpCall({ answer, progress }: TeamResponse): boolean {
  return progress ? progress.isOpen : answer === 'help';
}

export const musterRecords = {
  request: defineRecord({
    table: 'requests',
    schema: requestSchema,
    getTopics: ({ teamIds, formerMemberIds }) => [
      ...teamIds.map(getTeamMembersTopic),
      ...teamIds.map(getTeamManagersTopic),
      ...formerMemberIds.map(getUserTopic),
    ],
    // Returning the same object lets the live hub serialize it once for all sockets.
    redact: (request) => (request.formerMemberIds.length > 0 ? { ...request, formerMemberIds: [] } : request),
    getCacheWindowStart: (request) => request.createdAt,
  }),
  roster: defineRecord({
    table: 'rosters',
    schema: rosterSchema,
    getTopics: (roster) => [getTeamManagersTopic(roster.teamId)],
    getCacheWindowStart: (roster) => roster.createdAt,
  }),
  response: defineRecord({
    table: 'responses',
    schema: responseSchema,
    getTopics: (response) => [
      ...getSourceTopics(response, hasOpenHelpCall(response)),
      ...response.rosterTeamIds.map(getTeamManagersTopic),
    ],
    redact: redactSource,
    isWithheld: isOthersAlarm,
    getCacheWindowStart: (response) => (hasOpenHelpCall(response) ? null : response.at),
  }),
  visitor: defineRecord({
    table: 'visitors',
    schema: visitorSchema,
    getTopics: (visitor) => visitor.teamIds.map(getTeamManagersTopic),
    getCacheWindowStart: (visitor) => visitor.at,
  }),
};
