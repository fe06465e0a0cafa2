import { z } from 'zod';
import { defineCommand, getIdParam } from '../command-definition';
import { createTextSchema, idParamsSchema, idSchema, nameSchema } from '../fields';

export const MAX_IDENTIFIER_LENGTH = 100;

export const trackerInputSchema = z.object({
  name: nameSchema,
  identifier: createTextSchema(1, MAX_IDENTIFIER_LENGTH).describe('The IMEI or device id in its reports'),
  userId: idSchema.nullable().default(null).describe('Who carries it. Null for shared equipment'),
});

const TRACKER_TARGET = {
  path: '/trackers/:id',
  params: idParamsSchema,
  lane: 'routine',
  roles: ['admin'],
  recordType: 'tracker',
  getRecordId: getIdParam,
} as const;

export const trackerCommands = {
  saveTracker: defineCommand({
    ...TRACKER_TARGET,
    name: 'trackers.save',
    auditLabel: 'Registered a tracker',
    summary: 'Register a tracker or satellite messenger, to a person or as shared equipment',
    method: 'PUT',
    body: trackerInputSchema,
  }),
  updateTracker: defineCommand({
    ...TRACKER_TARGET,
    name: 'trackers.update',
    auditLabel: 'Changed a tracker',
    summary: 'Change some fields of a tracker',
    method: 'PATCH',
    body: trackerInputSchema.extend({ userId: idSchema.nullable() }).partial(),
    getAction: (body) => Object.keys(body).join(),
  }),
  deleteTracker: defineCommand({
    ...TRACKER_TARGET,
    name: 'trackers.delete',
    auditLabel: 'Deleted a tracker',
    summary: 'Delete a tracker. Its reports then count as those of an unknown device',
    method: 'DELETE',
    body: z.undefined(),
  }),
};
