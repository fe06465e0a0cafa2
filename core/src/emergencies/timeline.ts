import { z } from 'zod';
import { timestampSchema } from '../fields';
import { EMERGENCY_KINDS, personSchema } from './causes';

const deliveryAttemptSchema = z.object({
  channel: z.string(),
  attemptNumber: z.number(),
  /** `retrying` is a failure with attempts left. */
  result: z.enum(['sent', 'retrying', 'failed']),
});
export type DeliveryAttempt = z.infer<typeof deliveryAttemptSchema>;

/** An attempt, or the end of a call that nobody acknowledged. */
const deliveryReportSchema = deliveryAttemptSchema.extend({
  result: z.enum([...deliveryAttemptSchema.shape.result.options, 'unanswered']),
});
export type DeliveryReport = z.infer<typeof deliveryReportSchema>;

export const timelineEntrySchema = z.object({
  event: z.enum([
    'opened',
    'cause_opened',
    'cause_ended',
    'alerted',
    'delivery',
    'deliveries',
    'reached',
    'acknowledged',
    'held',
    'handover_offered',
    'handover_accepted',
    'handover_withdrawn',
    'step_done',
    'step_undone',
    'reminded',
    'resumed',
    'escalated',
    'withdrawn',
    'coerced',
    'coerced_opening',
    'note',
    'tracker_sos',
    'tracker_cancelled',
    'duress',
    'closed',
  ]),
  /** When it was done. */
  at: timestampSchema,
  /** When the server heard of it. */
  receivedAt: timestampSchema,
  /** Who did it or, for what the server did, whom it concerns. `handover_offered` has the holder, then the other. */
  people: z.array(personSchema),
  causeKind: z.enum(EMERGENCY_KINDS).optional(),
  note: z.string().optional(),
  stepText: z.string().optional(),
  holdMinutes: z.number().optional(),
  /** The latest attempt on each channel, numbered among all of that channel's attempts. */
  deliveries: z.array(deliveryReportSchema).optional(),
  delivery: deliveryReportSchema.optional(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
