import { z } from 'zod';
import { TEAM_RESPONDER_ROLES } from '../accounts/records';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema, timestampInputSchema } from '../fields';
import { shiftSchema } from './records';

export const MAX_CALENDAR_DAYS = 366;
/** How far ahead Readiness looks for gaps. */
export const WARNING_DAYS = 14;

const calendarSchema = z.object({
  items: z.array(shiftSchema.extend({ name: z.string() })),
  gaps: z.array(shiftSchema.omit({ userId: true })).describe("Within the rota's hours, with nobody on duty"),
});
export type Calendar = z.infer<typeof calendarSchema>;

export const rotaEndpoints = {
  listShifts: defineEndpoint({
    summary: "List a rota's shifts and gaps in order, cut off at `since` and `until`",
    method: 'GET',
    path: '/schedules/:id/shifts',
    params: idParamsSchema,
    query: z.object({
      since: timestampInputSchema.optional().describe('The default is now'),
      until: timestampInputSchema
        .optional()
        .describe(`At most ${MAX_CALENDAR_DAYS} days after \`since\`. The default is ${WARNING_DAYS} days`),
    }),
    response: calendarSchema,
    roles: TEAM_RESPONDER_ROLES,
  }),
  listRemovalWarnings: defineEndpoint({
    summary: 'List what would be left uncovered if a user were deactivated or removed',
    method: 'GET',
    path: '/users/:id/removal-warnings',
    params: idParamsSchema,
    response: z.object({ items: z.array(z.string()) }),
    roles: ['admin'],
  }),
};
