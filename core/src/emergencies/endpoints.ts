import { z } from 'zod';
import { TEAM_RESPONDER_ROLES } from '../accounts/records';
import { defineEndpoint } from '../endpoint-definition';
import { createTextSchema, idParamsSchema, idSchema, timestampInputSchema } from '../fields';
import { MAX_SEARCH_LENGTH } from '../search';
import { ROLES } from '../viewer';
import { personSchema } from './causes';
import { ladderMembershipSchema } from './ladder';
import { emergencyDetailsSchema, emergencySchema } from './records';

export const MAX_PEOPLE_PER_COVER_STEP = 20;
export const MAX_DISCLOSURE_COUNT = 500;
export const MAX_FOUND_SUBJECT_COUNT = 20;

/** `app` means that the person's app or console was in contact moments ago. */
const contactChannelSchema = z.enum(['app', 'push', 'sms', 'email', 'voice']);
export type ContactChannel = z.infer<typeof contactChannelSchema>;

export const coverStepSchema = z.object({
  ...ladderMembershipSchema.shape,
  offsetMs: z.number().describe('Time from the start of the emergency until this step is alerted'),
  personCount: z.number(),
  reachableCount: z.number(),
  people: z
    .array(personSchema.extend({ channels: z.array(contactChannelSchema).describe('Empty if unreachable') }))
    .describe(`The first ${MAX_PEOPLE_PER_COVER_STEP}`),
});
export type CoverStep = z.infer<typeof coverStepSchema>;

const coverSchema = z.object({
  timer: z.array(coverStepSchema),
  sos: z.array(coverStepSchema),
  help: z.array(coverStepSchema),
});
export type Cover = z.infer<typeof coverSchema>;

export const coverQuerySchema = z.object({
  at: timestampInputSchema.optional().describe('Whose shift it is at this time applies. The default is now'),
});

const gapSchema = z.object({
  kind: z.string().describe('For example no_responder, unreachable_person or team_without_manager'),
  id: idSchema.describe('The organization, team or person'),
  name: z.string(),
  description: z.string(),
  remedy: z.object({ label: z.string(), path: z.string().describe('A page of the console') }),
});
export type ReadinessGap = z.infer<typeof gapSchema>;

const readinessSchema = z.object({
  gaps: z.array(gapSchema).describe('Most serious first'),
  teams: z.array(z.object({ id: idSchema, name: z.string(), memberCount: z.number(), cover: coverSchema })),
});
export type Readiness = z.infer<typeof readinessSchema>;

const disclosureSchema = emergencySchema
  .pick({ id: true, kind: true, drill: true, openedAt: true, closedAt: true })
  .extend({
    recipientNames: z.array(z.string()),
    readerNames: z
      .array(z.string())
      .describe('The managers who can read the coordinates of its SOS, even once it is closed'),
  });
export type PositionDisclosure = z.infer<typeof disclosureSchema>;

const foundSubjectSchema = personSchema.extend({ teamIds: z.array(idSchema) });
export type FoundSubject = z.infer<typeof foundSubjectSchema>;

/** Without a position or a number, so that nobody's "What is shared" needs to list its reader. */
const watchedEmergencySchema = emergencySchema
  .pick({ id: true, kind: true, drill: true, subjectId: true, subjectName: true, openedAt: true })
  .extend({ isInTeam: z.boolean(), holderName: z.string().nullable(), hasLostAcknowledgement: z.boolean() });
export type WatchedEmergency = z.infer<typeof watchedEmergencySchema>;

export const emergencyEndpoints = {
  listWatchedEmergencies: defineEndpoint({
    summary:
      'List the open emergencies that the caller may watch, has not been alerted to, and cannot follow through sync',
    method: 'GET',
    path: '/watched-emergencies',
    response: z.object({ items: z.array(watchedEmergencySchema) }),
    roles: ['manager', 'admin'],
  }),
  getEmergency: defineEndpoint({
    summary: 'Read an emergency that the caller was alerted to',
    method: 'GET',
    path: '/emergencies/:id',
    params: idParamsSchema,
    query: z.object({
      attempts: z
        .enum(['listed', 'folded'])
        .optional()
        .describe('`folded` replaces the `delivery` entries with one `deliveries` entry for each person'),
    }),
    response: emergencyDetailsSchema,
    roles: ROLES,
  }),
  listHandoverCandidates: defineEndpoint({
    summary: 'List the people who could take over an emergency that the caller was alerted to',
    method: 'GET',
    path: '/emergencies/:id/handover-candidates',
    params: idParamsSchema,
    response: z.object({ items: z.array(personSchema) }),
    roles: ROLES,
  }),
  findSubjects: defineEndpoint({
    summary: `Find, by name, up to ${MAX_FOUND_SUBJECT_COUNT} people for whom the caller may open an emergency`,
    method: 'GET',
    path: '/emergency-subjects',
    query: z.object({ search: createTextSchema(1, MAX_SEARCH_LENGTH) }),
    response: z.object({ items: z.array(foundSubjectSchema) }),
    roles: TEAM_RESPONDER_ROLES,
  }),
  getOwnCover: defineEndpoint({
    summary: 'Read who would be alerted for the caller, when, and whether they can be reached',
    method: 'GET',
    path: '/me/cover',
    query: coverQuerySchema,
    response: coverSchema,
    roles: ROLES,
  }),
  getUserCover: defineEndpoint({
    summary: 'Read who would be alerted for a user',
    method: 'GET',
    path: '/users/:id/cover',
    params: idParamsSchema,
    query: coverQuerySchema,
    response: coverSchema,
    roles: ['admin'],
  }),
  getReadiness: defineEndpoint({
    summary: "Read who would be alerted for each team's members, and the gaps",
    method: 'GET',
    path: '/readiness',
    query: coverQuerySchema,
    response: readinessSchema,
    roles: ['admin'],
  }),
  listPositionDisclosures: defineEndpoint({
    summary: "List the emergencies in which the caller's position went to someone else, newest first",
    method: 'GET',
    path: '/me/position-disclosures',
    response: z.object({ items: z.array(disclosureSchema) }),
    roles: ROLES,
  }),
};
