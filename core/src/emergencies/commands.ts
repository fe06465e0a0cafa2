import { z } from 'zod';
import { defineCommand, getIdParam } from '../command-definition';
import { createTextSchema, emptySchema, idParamsSchema } from '../fields';
import { ROLES } from '../viewer';
import { positionReportSchema } from './position-report';
import { EMERGENCY_OUTCOMES } from './records';

export const MAX_NOTE_LENGTH = 1000;
const noteSchema = createTextSchema(1, MAX_NOTE_LENGTH);

export const noteUpdateSchema = z.object({ action: z.literal('note'), note: noteSchema });
export const closureSchema = z.object({
  action: z.literal('close'),
  outcome: z.enum(EMERGENCY_OUTCOMES),
  note: noteSchema.optional(),
});

const emergencyUpdateSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('acknowledge') }),
  z.object({ action: z.literal('escalate') }),
  noteUpdateSchema,
  closureSchema,
]);
export type EmergencyUpdate = z.infer<typeof emergencyUpdateSchema>;

const EMERGENCY_TARGET = {
  params: idParamsSchema,
  lane: 'safety',
  roles: ROLES,
  recordType: 'emergency',
  getRecordId: getIdParam,
} as const;

/** None has a prediction: an emergency shows as taken or closed only once the server says so. */
export const emergencyCommands = {
  updateEmergency: defineCommand({
    ...EMERGENCY_TARGET,
    name: 'emergencies.update',
    auditLabel: 'Handled an emergency',
    actionLabels: {
      acknowledge: 'Acknowledged an emergency',
      escalate: 'Escalated an emergency',
      note: 'Added a note to an emergency',
      close: 'Closed an emergency',
    },
    summary: 'Acknowledge, escalate, add a note to or close an emergency that the caller was alerted to',
    method: 'PATCH',
    path: '/emergencies/:id',
    body: emergencyUpdateSchema,
    getAction: (body) => body.action,
  }),
  confirmArrival: defineCommand({
    ...EMERGENCY_TARGET,
    name: 'emergencies.confirmArrival',
    auditLabel: 'Received an emergency on a device',
    summary: "Confirm that an emergency has reached the caller's device",
    method: 'PUT',
    path: '/emergencies/:id/arrival',
    body: emptySchema,
  }),
  reportPosition: defineCommand({
    ...EMERGENCY_TARGET,
    name: 'emergencies.reportPosition',
    auditLabel: 'Sent a position in an emergency',
    summary: "Add a position and battery level to the caller's own open emergency",
    method: 'PUT',
    path: '/emergencies/:id/position',
    body: positionReportSchema,
  }),
};
