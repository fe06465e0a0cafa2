import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { accuracySchema, pointSchema } from '../geography/position';
import { queuedForHeaderSchema } from '../headers';
import { MINUTE_MS } from '../time';
import { ROLES } from '../viewer';
import { presenceSchema } from './presence';

/** The name of the `LiveSignal` whose items are `Presence` values. */
export const PRESENCE_SIGNAL = 'presence';
/** A user's sockets get presence signals for this long after `listPresence`, so an idle phone gets none. */
export const PRESENCE_SUBSCRIPTION_TTL_MS = 6 * MINUTE_MS;

const statusReportSchema = z
  .object({
    batteryLevel: z.number().min(0).max(1),
    hasBackgroundLocation: z.boolean(),
    hasNotifications: z.boolean(),
  })
  .partial();
export type StatusReport = z.infer<typeof statusReportSchema>;

export const presenceEndpoints = {
  reportLocation: defineEndpoint({
    summary: "Report the caller's position. The newest fix wins, and none is stored while they are off duty",
    method: 'PUT',
    path: '/me/location',
    headers: queuedForHeaderSchema,
    body: z.object({
      ...pointSchema.shape,
      accuracyM: accuracySchema.nullable().default(null),
      fixAgeMs: z.number().default(0).describe('How old the fix is. Queued-For-Ms is added to it'),
      ...statusReportSchema.shape,
    }),
    response: z.void(),
    roles: ROLES,
    allowsExpiredSession: true,
  }),
  reportDeviceStatus: defineEndpoint({
    summary: "Report the battery and permissions of the caller's phone. An omitted field keeps its value",
    method: 'PUT',
    path: '/me/device-status',
    body: statusReportSchema,
    response: z.void(),
    roles: ROLES,
    allowsExpiredSession: true,
  }),
  listPresence: defineEndpoint({
    summary: 'Read the position, battery and last contact of the caller and of the teams that they manage',
    method: 'GET',
    path: '/presence',
    response: z.object({ items: z.array(presenceSchema) }),
    roles: ROLES,
  }),
};
