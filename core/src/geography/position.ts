import { z } from 'zod';
import { timestampSchema } from '../fields';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const accuracySchema = z.number().min(0).max(20_000_000);
export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

/** A polygon's vertices as `[lat, lng]`, without a repeated closing vertex. */
export const ringSchema = z.array(z.tuple([latitudeSchema, longitudeSchema]));
export type Ring = z.infer<typeof ringSchema>;

/** A point relative to its nearest town, as in "4 km NE of Goma". */
export const localitySchema = z.object({
  town: z.string(),
  distanceKm: z.number(),
  direction: z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']),
});
export type Locality = z.infer<typeof localitySchema>;

export const positionSchema = pointSchema.extend({
  accuracyM: accuracySchema.nullable(),
  at: timestampSchema,
  /** True for a last known position that the phone could not refresh. */
  stale: z.boolean(),
  /** True if it came without an age, so that `at` is only when it was sent. */
  isUndated: z.boolean().optional(),
});
export type Position = z.infer<typeof positionSchema>;

/** A position as the device reports it. */
export interface Fix extends Point {
  accuracyM: number | null;
  /** On the device's wall clock, which may be wrong. */
  time: number;
}
