import { z } from 'zod';
import { TEAM_MANAGER_ROLES } from '../accounts/records';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema } from '../fields';
import { responseSchema, rosterSchema } from '../musters/records';

const rollCallRecordsSchema = z.object({
  rosters: z.array(rosterSchema),
  responses: z.array(responseSchema),
});
export type RollCallRecords = z.infer<typeof rollCallRecordsSchema>;

export const archiveEndpoints = {
  getRollCallRecords: defineEndpoint({
    summary: "Read the rosters and answers of a request's board, which leave sync a day after it has closed",
    method: 'GET',
    path: '/requests/:id/responses',
    params: idParamsSchema,
    response: rollCallRecordsSchema,
    roles: TEAM_MANAGER_ROLES,
  }),
};
