import { z } from 'zod';
import { TEAM_MANAGER_ROLES } from '../accounts/records';
import { defineEndpoint } from '../endpoint-definition';
import { audienceSchema } from './audience';
import { REQUEST_KINDS } from './records';

const reachSchema = z.object({
  recipientCount: z.number(),
  unreachableCount: z.number().describe('Those whom neither a push, a text nor an open app would reach'),
  textCount: z
    .number()
    .describe('The SMS messages that go out if nobody answers in time, before any reminder'),
  teamlessCount: z
    .number()
    .describe(
      'For a caller who oversees all teams and names an area: the others in no team, who are left out',
    ),
});
export type Reach = z.infer<typeof reachSchema>;

export const musterEndpoints = {
  previewRequest: defineEndpoint({
    summary: 'Count the people whom a request would reach. Nothing is sent',
    method: 'POST',
    path: '/request-previews',
    body: audienceSchema.safeExtend({ kind: z.enum(REQUEST_KINDS), urgent: z.boolean().default(false) }),
    response: reachSchema,
    roles: TEAM_MANAGER_ROLES,
  }),
};
