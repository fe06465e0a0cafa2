import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { TEAM_MANAGER_ROLES } from '../accounts/records';
import {
  emergencySourceSchema,
  findArchiveTopics,
  getSourceTopics,
  isArchivedSchema,
  isOthersAlarm,
  redactSource,
} from '../emergencies/sources';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { pointSchema } from '../geography/position';
import { LANGUAGES } from '../i18n';
import { assemblyPointSchema } from '../places/records';
import { defineRecord } from '../record-definition';
import { getRoleTopic, getTeamManagersTopic, getTeamMembersTopic, getUserTopic, type Topic } from '../topics';
import type { FrozenViewer } from '../viewer';

/** The kinds that ask whether people are safe. A notice asks only to be read. */
export const ROLL_CALL_KINDS = ['checkin', 'muster'] as const;
export const REQUEST_KINDS = ['notice', ...ROLL_CALL_KINDS] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];
/** `read` answers a notice, and the others a roll call. */
export const ANSWERS = ['ok', 'help', 'read'] as const;
export const MAX_AREA_RADIUS_KM = 2000;

export const areaSchema = pointSchema.extend({ radiusKm: z.number().positive().max(MAX_AREA_RADIUS_KM) });
export type Area = z.infer<typeof areaSchema>;

const translationsSchema = z.partialRecord(z.enum(LANGUAGES), z.string());
export type Translations = z.infer<typeof translationsSchema>;

/** The sender, if one of the teams was deleted while the request was queued. They keep its board. */
const fallbackManagerIdSchema = idSchema.nullable().default(null);
/** Set while its notice is in force, which keeps the record in sync however old it is. */
const isStandingSchema = z.boolean().default(false);

/** When the positions that selected these people were read. Null if no position did. */
const locatedAtSchema = timestampSchema.nullable().default(null);

const musterPointSchema = assemblyPointSchema.pick({ id: true, name: true, lat: true, lng: true });
export type MusterPoint = z.infer<typeof musterPointSchema>;

/** Shared by whole teams, so its size is independent of theirs. A `request` alert marks who is asked. */
export const requestSchema = z.object({
  ...recordKeyFields,
  /** Null unless it was sent to exactly one team. */
  teamId: idSchema.nullable(),
  /** Every team that has a roster for this request. */
  teamIds: z.array(idSchema),
  /** The teams from which its people are drawn. With an `area`, some of them may have no roster. */
  audienceTeamIds: z.array(idSchema).default([]),
  area: areaSchema.nullable().default(null),
  /** Whether `area` also takes those whose position is unknown. */
  includeUnknown: z.boolean().default(true),
  incidentId: idSchema.nullable(),
  /** The ids of check-ins about the same incident that arrived while this one was open, and were added to it. */
  mergedIds: z.array(idSchema).default([]),
  kind: z.enum(REQUEST_KINDS),
  message: z.string(),
  /** Each replaces `message` for the people who use that language. */
  translations: translationsSchema.default({}),
  /** Only a notice can be urgent, or expire. */
  urgent: z.boolean().default(false),
  expiresAt: timestampSchema.nullable().default(null),
  /** `expiresAt` until the notice is closed. */
  deadlineAt: timestampSchema.nullable().default(null),
  drill: z.boolean(),
  assemblyPointIds: z.array(idSchema),
  /** Copies, which outlive a deleted assembly point. They follow its edits until the muster closes. */
  assemblyPoints: z.array(musterPointSchema),
  /** People on a roster who left its team while the request was open. Always redacted. */
  formerMemberIds: z.array(idSchema),
  fallbackManagerId: fallbackManagerIdSchema,
  /** While a large send raises its alerts, the teams all of whose members it asks. Their phones need not wait. */
  broadcastTeamIds: z.array(idSchema).default([]),
  createdBy: idSchema,
  createdByName: z.string(),
  createdAt: timestampSchema,
  remindedAt: timestampSchema.nullable(),
  closedAt: timestampSchema.nullable(),
});
export type TeamRequest = z.infer<typeof requestSchema>;

/** People of one team whom a request asked. Those who are added later get a roster of their own. */
export const rosterSchema = z.object({
  ...recordKeyFields,
  requestId: idSchema,
  teamId: idSchema,
  members: z.array(z.object({ userId: idSchema, name: z.string() })),
  fallbackManagerId: fallbackManagerIdSchema,
  isStanding: isStandingSchema,
  locatedAt: locatedAtSchema,
  /** Set a day after its roll call has closed. It then leaves sync. */
  isArchived: z.boolean().default(false),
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
  fallbackManagerId: fallbackManagerIdSchema,
  isStanding: isStandingSchema,
  locatedAt: locatedAtSchema,
  isArchived: isArchivedSchema,
  ...answerFields,
  /** In order of arrival. */
  history: z.array(answerSchema),
});
export type TeamResponse = z.infer<typeof responseSchema>;

export const visitorSchema = z.object({
  ...recordKeyFields,
  requestId: idSchema,
  teamIds: z.array(idSchema),
  fallbackManagerId: fallbackManagerIdSchema,
  name: z.string(),
  assemblyPointId: idSchema.nullable(),
  at: timestampSchema,
  late: z.boolean(),
});
export type Visitor = z.infer<typeof visitorSchema>;

/** Saved wording, shared by everyone who may send. */
const requestTemplateSchema = requestSchema.pick({
  id: true,
  orgId: true,
  kind: true,
  message: true,
  translations: true,
  urgent: true,
  createdBy: true,
});
export type RequestTemplate = z.infer<typeof requestTemplateSchema>;

/** The server's progress in updating a large request's alerts. Its id is the request's. No client receives it. */
const requestFanOutSchema = z.object({
  ...recordKeyFields,
  /** Members are handled in order of id. */
  lastUserId: idSchema,
  deadlineAt: timestampSchema.nullable(),
});

export function getResponseId(requestId: string, userId: string): string {
  return createUuidV5(`/requests/${requestId}/responses/${userId}`, createUuidV5.URL);
}

/** Includes a call for help that is still in the outbox, and so has no `progress` yet. */
export function hasOpenHelpCall({ answer, progress }: TeamResponse): boolean {
  return progress ? progress.isOpen : answer === 'help';
}

export function isStandingNotice({ kind, closedAt }: TeamRequest): boolean {
  return kind === 'notice' && closedAt === null;
}

export function isOpenRollCall({ kind, closedAt }: TeamRequest): boolean {
  return kind !== 'notice' && closedAt === null;
}

/** Being asked by area reveals a position, which someone under duress must not learn after `frozenAt`. */
function isLocatedAfter({ locatedAt }: Pick<Roster, 'locatedAt'>, { frozenAt }: FrozenViewer): boolean {
  return locatedAt !== null && locatedAt > frozenAt;
}

function getBoardTopics(teamIds: string[], fallbackManagerId: string | null): Topic[] {
  const topics = teamIds.map(getTeamManagersTopic);
  return fallbackManagerId ? [...topics, getUserTopic(fallbackManagerId)] : topics;
}

export const musterRecords = {
  request: defineRecord({
    table: 'requests',
    schema: requestSchema,
    // Clearing it would write to every socket again, and the value that they hold stays true of their users.
    serverFields: ['broadcastTeamIds'],
    getTopics: ({ teamIds, formerMemberIds, fallbackManagerId }) => [
      ...teamIds.map(getTeamMembersTopic),
      ...getBoardTopics(teamIds, fallbackManagerId),
      ...formerMemberIds.map(getUserTopic),
    ],
    // Returning the same object lets the live hub serialize it once for all sockets.
    redact: (request) => (request.formerMemberIds.length > 0 ? { ...request, formerMemberIds: [] } : request),
    getCacheWindowStart: (request) => (isStandingNotice(request) ? null : request.createdAt),
  }),
  roster: defineRecord({
    table: 'rosters',
    schema: rosterSchema,
    getTopics: (roster) =>
      roster.isArchived ? [] : getBoardTopics([roster.teamId], roster.fallbackManagerId),
    isWithheld: isLocatedAfter,
    getCacheWindowStart: (roster) => (roster.isStanding ? null : roster.createdAt),
  }),
  response: defineRecord({
    table: 'responses',
    schema: responseSchema,
    getTopics: (response) =>
      findArchiveTopics(response) ?? [
        ...getSourceTopics(response, hasOpenHelpCall(response)),
        ...getBoardTopics(response.rosterTeamIds, response.fallbackManagerId),
      ],
    redact: redactSource,
    isWithheld: (response, viewer) =>
      isOthersAlarm(response, viewer) ||
      (response.userId !== viewer.userId && isLocatedAfter(response, viewer)),
    getCacheWindowStart: (response) =>
      response.isStanding || hasOpenHelpCall(response) ? null : response.at,
  }),
  visitor: defineRecord({
    table: 'visitors',
    schema: visitorSchema,
    getTopics: (visitor) => getBoardTopics(visitor.teamIds, visitor.fallbackManagerId),
    getCacheWindowStart: (visitor) => visitor.at,
  }),
  requestTemplate: defineRecord({
    table: 'requestTemplates',
    schema: requestTemplateSchema,
    getTopics: () => TEAM_MANAGER_ROLES.map(getRoleTopic),
  }),
  requestFanOut: defineRecord({ table: 'requestFanOuts', schema: requestFanOutSchema, getTopics: () => [] }),
};
