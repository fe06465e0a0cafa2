import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { EMERGENCY_KINDS, type EmergencyKind } from '../emergencies/causes';
import { stepTextSchema } from '../emergencies/commands';
import { idSchema, phoneNumberSchema, recordKeyFields } from '../fields';
import { defineRecord } from '../record-definition';
import { getRoleTopic } from '../topics';

export const MAX_STEP_COUNT = 20;

const procedureStepSchema = z.object({
  text: stepTextSchema,
  phone: phoneNumberSchema.nullable().default(null),
});
export type ProcedureStep = z.infer<typeof procedureStepSchema>;

export const procedureInputSchema = z.object({
  steps: z.array(procedureStepSchema).min(1, 'Add at least one step').max(MAX_STEP_COUNT),
});

/** The checklist for one kind of emergency. */
const procedureSchema = procedureInputSchema.extend({
  ...recordKeyFields,
  /** Null for the organization's own, which applies where a team has none. */
  teamId: idSchema.nullable(),
  kind: z.enum(EMERGENCY_KINDS),
});
export type Procedure = z.infer<typeof procedureSchema>;

/** `ownerId` is the id of a team or of the organization. */
export function getProcedureId(ownerId: string, kind: EmergencyKind): string {
  return createUuidV5(`procedure ${ownerId} ${kind}`, createUuidV5.URL);
}

export const procedureRecords = {
  // Responders read it in a `Briefing`, from which the server can withhold a number.
  procedure: defineRecord({
    table: 'procedures',
    schema: procedureSchema,
    getTopics: () => [getRoleTopic('admin')],
  }),
};
