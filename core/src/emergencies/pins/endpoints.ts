import { z } from 'zod';
import { defineEndpoint } from '../../endpoint-definition';
import { idSchema, timestampInputSchema } from '../../fields';
import { pinProofSchema } from './commands';

export const MAX_UNSENT_PINS = 20;

const unsentPinSchema = pinProofSchema.pick({ sealedPin: true, position: true }).extend({
  id: idSchema.describe('The id for which the PIN was sealed'),
  at: timestampInputSchema,
});
export type UnsentPin = z.infer<typeof unsentPinSchema>;

export const reportUnsentPinsEndpoint = defineEndpoint({
  summary: 'Report the PINs in the queue of a device that has signed out, before revoking its session',
  method: 'POST',
  path: '/auth/unsent-pins',
  body: z.object({
    signOutToken: z.string().max(2000),
    unsentPins: z.array(unsentPinSchema).max(MAX_UNSENT_PINS),
  }),
  response: z.void(),
  roles: 'public',
});
