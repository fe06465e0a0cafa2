import { z } from 'zod';
import { defineCommand, getIdParam } from '../command-definition';
import { idParamsSchema } from '../fields';
import { ROLES } from '../viewer';
import { EMERGENCY_OUTCOMES } from './records';

export const emergencyCommands = {
  updateEmergency: defineCommand({
    name: 'emergencies.update',
    summary: 'Acknowledge, escalate or close an emergency that the caller was alerted to',
    method: 'PATCH',
    path: '/emergencies/:id',
    params: idParamsSchema,
    body: z.discriminatedUnion('action', [
      z.object({ action: z.literal('acknowledge') }),
      z.object({ action: z.literal('escalate') }),
      z.object({ action: z.literal('close'), outcome: z.enum(EMERGENCY_OUTCOMES) }),
    ]),
    lane: 'safety',
    roles: ROLES,
    recordType: 'emergency',
    getRecordId: getIdParam,
    getAction: (body) => body.action,
  }),
};
