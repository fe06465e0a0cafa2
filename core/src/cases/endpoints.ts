import { z } from 'zod';
import { personSchema } from '../emergencies/causes';
import { defineEndpoint } from '../endpoint-definition';
import { createTextSchema, idParamsSchema } from '../fields';
import { MAX_SEARCH_LENGTH } from '../search';
import { ROLES } from '../viewer';
import { MAX_CANDIDATE_COUNT } from './limits';
import { caseDetailsSchema, caseSummarySchema, ownActionSchema, ownReportSchema } from './views';

const candidateSchema = personSchema.extend({
  teamNames: z.array(z.string()).describe('Tells apart two people with one name'),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const caseEndpoints = {
  listCases: defineEndpoint({
    summary: 'List the cases of which the caller is a member: open ones first, then by their latest entry',
    method: 'GET',
    path: '/cases',
    response: z.object({ items: z.array(caseSummarySchema) }),
    roles: ROLES,
  }),
  getCase: defineEndpoint({
    summary: 'Read a case as a member. The other members see that the caller has read it',
    method: 'GET',
    path: '/cases/:id',
    params: idParamsSchema,
    response: caseDetailsSchema,
    roles: ROLES,
  }),
  listCandidates: defineEndpoint({
    summary: `Find up to ${MAX_CANDIDATE_COUNT} active users by name, as a member of a case`,
    method: 'GET',
    path: '/cases/:id/candidates',
    params: idParamsSchema,
    query: z.object({ text: createTextSchema(0, MAX_SEARCH_LENGTH).default('') }),
    response: z.object({ items: z.array(candidateSchema) }),
    roles: ROLES,
  }),
  listOwnActions: defineEndpoint({
    summary: 'List the actions that the caller owns: open ones first, then by due time',
    method: 'GET',
    path: '/me/actions',
    response: z.object({ items: z.array(ownActionSchema) }),
    roles: ROLES,
  }),
  listOwnReports: defineEndpoint({
    summary: "List the caller's own confidential reports with their messages, newest first",
    method: 'GET',
    path: '/me/confidential-reports',
    response: z.object({ items: z.array(ownReportSchema) }),
    roles: ROLES,
  }),
};
