import { z } from 'zod';
import { defineEndpoint } from '../endpoint-definition';
import { idSchema, timestampSchema } from '../fields';

export const TRACKER_PROTOCOLS = ['inreach', 'traccar', 'osmand'] as const;
export type TrackerProtocol = (typeof TRACKER_PROTOCOLS)[number];

export const MAX_UNKNOWN_DEVICES = 100;

const unknownDeviceSchema = z.object({
  identifier: z.string(),
  protocol: z.enum(TRACKER_PROTOCOLS),
  lastHeardAt: timestampSchema,
  lastSosAt: timestampSchema.nullable(),
});
export type UnknownDevice = z.infer<typeof unknownDeviceSchema>;

/** Without positions, which an admin may not read. */
const trackerStatusSchema = z.object({
  isListening: z.boolean().describe('Whether the secret path exists'),
  contacts: z
    .array(
      z.object({
        trackerId: idSchema,
        lastHeardAt: timestampSchema,
        batteryLevel: z.number().nullable().describe('From 0 to 1'),
      }),
    )
    .describe('Of the registered trackers that have reported'),
  unknownDevices: z.array(unknownDeviceSchema).describe(`At most ${MAX_UNKNOWN_DEVICES}, the latest first`),
});
export type TrackerStatus = z.infer<typeof trackerStatusSchema>;

export const trackerEndpoints = {
  readStatus: defineEndpoint({
    summary: 'Read when each tracker last reported, and the devices that report without being registered',
    method: 'GET',
    path: '/channels/inbound-trackers',
    response: trackerStatusSchema,
    roles: ['admin'],
  }),
  createSecret: defineEndpoint({
    summary: 'Create or replace the secret path to which trackers report. It is shown only once',
    method: 'POST',
    path: '/channels/inbound-trackers',
    response: z.object({
      path: z.string().describe('Devices call PATH/inreach, PATH/traccar or PATH/osmand'),
    }),
    roles: ['admin'],
  }),
  deleteSecret: defineEndpoint({
    summary: 'Stop accepting reports from trackers',
    method: 'DELETE',
    path: '/channels/inbound-trackers',
    response: z.void(),
    roles: ['admin'],
  }),
};
