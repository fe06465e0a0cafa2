import { z } from 'zod';
import { personSchema } from '../emergencies/causes';
import { defineEndpoint } from '../endpoint-definition';
import { idParamsSchema, idSchema } from '../fields';
import { ROLES } from '../viewer';

const phoneSchema = z.string().nullable().describe('Null also if it would reach someone under duress');

const checklistStepSchema = z.object({ id: idSchema, text: z.string(), phone: phoneSchema });
export type ChecklistStep = z.infer<typeof checklistStepSchema>;

const colleagueSchema = personSchema.extend({ phone: phoneSchema, isTeamManager: z.boolean() });
export type Colleague = z.infer<typeof colleagueSchema>;

const briefingSchema = z.object({
  teamNames: z.array(z.string()),
  steps: z.array(checklistStepSchema),
  colleagues: z.array(colleagueSchema).describe("The teams' managers and the others who were alerted"),
});
export type Briefing = z.infer<typeof briefingSchema>;

export const procedureEndpoints = {
  getBriefing: defineEndpoint({
    summary: 'Read the teams, checklist and colleagues of an open emergency that the caller was alerted to',
    method: 'GET',
    path: '/emergencies/:id/briefing',
    params: idParamsSchema,
    response: briefingSchema,
    roles: ROLES,
  }),
};
