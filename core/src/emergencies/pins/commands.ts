import { z } from 'zod';
import { defineCommand, getIdParam } from '../../command-definition';
import { emptySchema, idParamsSchema } from '../../fields';
import { ROLES } from '../../viewer';
import { positionReportSchema } from '../position-report';

/** Both PINs have one length, so neither a sealed PIN's size nor the number of taps tells them apart. */
export const PIN_LENGTH = 4;
const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/, 'Use digits only');

/** The part of a command's body that a user with PINs must fill in to end an alarm. */
export const pinProofSchema = z.object({
  pin: pinSchema.optional().describe('For a caller that does not store the request'),
  sealedPin: z.string().max(512).optional().describe("The PIN, encrypted with the PIN set's public key"),
  position: positionReportSchema
    .optional()
    .catch(undefined)
    .describe('Sent alike with either PIN, and kept only if the PIN raises an alarm'),
});
export type PinProof = z.infer<typeof pinProofSchema>;

export const pinCommands = {
  /** For a PIN that no other write carries: one that the phone caught as wrong, or that only unlocked a screen. */
  enterPin: defineCommand({
    name: 'pins.enter',
    auditLabel: 'Entered a PIN',
    summary: 'Report that a PIN was entered. The answer is the same for any PIN',
    method: 'PUT',
    path: '/me/pin-entries/:id',
    params: idParamsSchema,
    body: pinProofSchema,
    lane: 'safety',
    isOwnSafety: true,
    raisesAlarm: () => true,
    isSilent: true,
    roles: ROLES,
    recordType: 'pinSet',
    getRecordId: (_params, { userId }) => userId,
  }),

  /** It carries PINs in the clear, so it is sent directly and never queued. */
  setPins: defineCommand({
    name: 'pins.set',
    auditLabel: 'Changed their PINs',
    summary: "Set, change or remove the caller's PINs. `pin` is a current PIN, if there are any",
    method: 'PUT',
    path: '/me/pins',
    params: emptySchema,
    body: z.object({
      pin: pinSchema.optional(),
      entryId: z
        .string()
        .max(512)
        .optional()
        .describe('The `sealedPin` that has already reported `pin`, so that it counts once'),
      newPins: z
        .object({ safePin: pinSchema, duressPin: pinSchema })
        .refine(({ safePin, duressPin }) => safePin !== duressPin, 'The two PINs must differ')
        .nullable()
        .describe('Null removes the PINs'),
    }),
    lane: 'safety',
    roles: ROLES,
    recordType: 'pinSet',
    getRecordId: (_params, { userId }) => userId,
  }),
  resetPins: defineCommand({
    name: 'pins.reset',
    auditLabel: 'Reset a person’s PINs',
    summary: 'Remove the PINs of another user who has forgotten them',
    method: 'DELETE',
    path: '/users/:id/pins',
    params: idParamsSchema,
    body: z.undefined(),
    lane: 'routine',
    roles: ['admin'],
    recordType: 'pinSet',
    getRecordId: getIdParam,
  }),
};
