import { z } from 'zod';
import { timestampSchema } from '../fields';
import { EMERGENCY_KINDS, personSchema } from './causes';

const deliveryAttemptSchema = z.object({
  channel: z.string(),
  attemptNumber: z.number(),
  /** `retrying` is a failure with attempts left. `unanswered` is a call that ended without the key. */
  result: z.enum(['sent', 'retrying', 'failed', 'unanswered']),
});
export type DeliveryAttempt = z.infer<typeof deliveryAttemptSchema>;

export const timelineEntrySchema = z.object({
  event: z.enum([
    'opened',
    'cause_opened',
    'cause_ended',
    'alerted',
    'delivery',
    'reached',
    'acknowledged',
    'reminded',
    'resumed',
    'escalated',
    'withdrawn',
    'coerced',
    'note',
    'duress',
    'closed',
  ]),
  /** When it was done. */
  at: timestampSchema,
  /** When the server heard of it. */
  receivedAt: timestampSchema,
  /** Who did it or, for `alerted`, `delivery`, `reached`, `reminded` and `withdrawn`, whom it concerns. */
  people: z.array(personSchema),
  causeKind: z.enum(EMERGENCY_KINDS).optional(),
  note: z.string().optional(),
  delivery: deliveryAttemptSchema.optional(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
