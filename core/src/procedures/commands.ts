import { z } from 'zod';
import { defineCommand } from '../command-definition';
import { EMERGENCY_KINDS } from '../emergencies/causes';
import { idSchema } from '../fields';
import { getProcedureId, procedureInputSchema } from './records';

const paramsSchema = z.object({
  ownerId: idSchema.describe('A team, or the organization'),
  kind: z.enum(EMERGENCY_KINDS),
});

const PROCEDURE_TARGET = {
  path: '/procedures/:ownerId/:kind',
  params: paramsSchema,
  lane: 'routine',
  roles: ['admin'],
  recordType: 'procedure',
  getRecordId: ({ ownerId, kind }: z.infer<typeof paramsSchema>) => getProcedureId(ownerId, kind),
} as const;

export const procedureCommands = {
  saveProcedure: defineCommand({
    ...PROCEDURE_TARGET,
    name: 'procedures.save',
    auditLabel: 'Saved a procedure',
    summary: 'Set the checklist of a team, or of the organization, for one kind of emergency',
    method: 'PUT',
    body: procedureInputSchema,
  }),
  deleteProcedure: defineCommand({
    ...PROCEDURE_TARGET,
    name: 'procedures.delete',
    auditLabel: 'Reset a procedure',
    summary: "Return a team to the organization's checklist, or the organization to the built-in one",
    method: 'DELETE',
    body: z.undefined(),
  }),
};
