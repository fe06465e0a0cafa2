import { z } from 'zod';
import { TEAM_RESPONDER_ROLES } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { createTextSchema, emptySchema, idParamsSchema, idSchema } from '../fields';
import { ROLES } from '../viewer';
import { EMERGENCY_OUTCOMES } from './causes';
import { pinProofSchema } from './pins/commands';
import { positionReportSchema } from './position-report';

export const MAX_NOTE_LENGTH = 1000;
const noteSchema = createTextSchema(1, MAX_NOTE_LENGTH);

export const MAX_STEP_LENGTH = 200;
export const stepTextSchema = createTextSchema(1, MAX_STEP_LENGTH);

const MAX_HOLD_MINUTES = 12 * 60;
/** The choices that the apps offer. */
export const HOLD_PRESET_MINUTES = [30, 60, 120, 240, 480, MAX_HOLD_MINUTES];

export const openingSchema = z.object({ subjectId: idSchema, note: noteSchema });

export const noteUpdateSchema = z.object({ action: z.literal('note'), note: noteSchema });
const causeCountSchema = z
  .int()
  .min(1)
  .optional()
  .describe('How many causes the caller has seen. By default, those that had arrived when they acted');

export const closureSchema = pinProofSchema.extend({
  action: z.literal('close'),
  outcome: z.enum(EMERGENCY_OUTCOMES),
  note: noteSchema.optional(),
  endsTimer: z
    .boolean()
    .optional()
    .describe('Whether a missed timer ends. By default, only one that does not repeat'),
  causeCount: causeCountSchema,
});

export const holdSchema = z.object({
  action: z.literal('hold'),
  minutes: z.int().min(1).max(MAX_HOLD_MINUTES).describe('Until the holder is next reminded'),
  causeCount: causeCountSchema,
});

export const handoverSchema = z.object({
  action: z.literal('hand_over'),
  userId: idSchema.describe('Takes the emergency by acknowledging it'),
});

const tickSchema = z.object({
  action: z.literal('tick'),
  stepId: idSchema,
  text: stepTextSchema.describe('The step as the caller read it, since it may have been edited meanwhile'),
  isDone: z.boolean(),
});
export type Tick = z.infer<typeof tickSchema>;

const emergencyUpdateSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('acknowledge'), causeCount: causeCountSchema }),
  z.object({ action: z.literal('escalate') }),
  holdSchema,
  handoverSchema,
  z.object({ action: z.literal('withdraw_handover') }).describe('By the holder, or by the person asked'),
  tickSchema,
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
  openEmergency: defineCommand({
    ...EMERGENCY_TARGET,
    name: 'emergencies.open',
    auditLabel: 'Opened an emergency for someone',
    summary: "Open an emergency for someone else. It answers with that person's open emergency",
    method: 'PUT',
    path: '/emergencies/:id',
    body: openingSchema,
    roles: TEAM_RESPONDER_ROLES,
  }),

  updateEmergency: defineCommand({
    ...EMERGENCY_TARGET,
    name: 'emergencies.update',
    auditLabel: 'Handled an emergency',
    actionLabels: {
      acknowledge: 'Acknowledged an emergency',
      escalate: 'Escalated an emergency',
      hold: 'Set the next review of an emergency',
      hand_over: 'Asked a colleague to take over an emergency',
      withdraw_handover: 'Withdrew or declined the hand-over of an emergency',
      tick: 'Updated the checklist of an emergency',
      note: 'Added a note to an emergency',
      close: 'Closed an emergency',
    },
    summary: 'Act on an emergency that the caller was alerted to',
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
    isOwnSafety: true,
    raisesAlarm: () => true,
  }),
};
