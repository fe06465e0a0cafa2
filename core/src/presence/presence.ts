import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import { positionSchema } from '../geography/position';

/** The newest of everything that a person's phone has reported. It is outside the change log. */
export const presenceSchema = z.object({
  userId: idSchema,
  lastLocation: positionSchema.omit({ stale: true, isUndated: true }).nullable(),
  /** From 0 to 1. */
  batteryLevel: z.number().nullable(),
  /** Null until the phone has reported it. */
  hasBackgroundLocation: z.boolean().nullable(),
  hasNotifications: z.boolean().nullable(),
  lastContactAt: timestampSchema,
});
export type Presence = z.infer<typeof presenceSchema>;
export type LastLocation = NonNullable<Presence['lastLocation']>;
