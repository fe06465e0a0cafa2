import { union } from 'es-toolkit';
import { z } from 'zod';
import { defineCommand, getIdParam, type Command } from '../command-definition';
import { createIdListSchema, createTextSchema, idParamsSchema, idSchema, nameSchema } from '../fields';
import { pointSchema } from '../geography/position';
import { ROLES, type Role } from '../viewer';
import { polygonSchema } from './polygon';
import { GEOFENCE_EVENT_KINDS, POI_TYPES } from './records';

export const PLACE_EDITOR_ROLES: readonly Role[] = ['manager', 'admin'];
export const MAX_POI_NOTE_LENGTH = 2000;
export const MAX_WATCHED_USERS = 10_000;

export type PlaceType = 'poi' | 'assemblyPoint' | 'geofence';

export const assemblyPointInputSchema = pointSchema.extend({ name: nameSchema });

export const poiInputSchema = assemblyPointInputSchema.extend({
  type: z.enum(POI_TYPES),
  note: createTextSchema(0, MAX_POI_NOTE_LENGTH).default(''),
});

export const geofenceInputSchema = z.object({
  name: nameSchema,
  polygon: polygonSchema,
  watchedUserIds: createIdListSchema(MAX_WATCHED_USERS).describe(
    "Whom to watch among the members of the caller's teams. Members of other teams stay watched",
  ),
});

const placeCommandFields = {
  params: idParamsSchema,
  lane: 'routine',
  roles: PLACE_EDITOR_ROLES,
  getRecordId: getIdParam,
} as const;

function defineDeleteCommand<Type extends PlaceType>(fields: {
  name: string;
  summary: string;
  auditLabel: string;
  path: string;
  recordType: Type;
}): Command<typeof idParamsSchema, z.ZodUndefined, Type> {
  return {
    ...placeCommandFields,
    ...fields,
    method: 'DELETE',
    body: z.undefined(),
    predict: () => undefined,
  };
}

export const placeCommands = {
  savePoi: defineCommand({
    ...placeCommandFields,
    name: 'pois.save',
    auditLabel: 'Saved a point of interest',
    summary: 'Create or replace a point of interest',
    method: 'PUT',
    path: '/pois/:id',
    body: poiInputSchema,
    recordType: 'poi',
    predict: ({ params, body, user }) => ({ ...body, id: params.id, orgId: user.orgId, locality: null }),
  }),
  deletePoi: defineDeleteCommand({
    name: 'pois.delete',
    auditLabel: 'Deleted a point of interest',
    summary: 'Delete a point of interest',
    path: '/pois/:id',
    recordType: 'poi',
  }),
  saveAssemblyPoint: defineCommand({
    ...placeCommandFields,
    name: 'assemblyPoints.save',
    auditLabel: 'Saved an assembly point',
    summary: 'Create or replace an assembly point',
    method: 'PUT',
    path: '/assembly-points/:id',
    body: assemblyPointInputSchema,
    recordType: 'assemblyPoint',
    predict: ({ params, body, user }) => ({ ...body, id: params.id, orgId: user.orgId, locality: null }),
  }),
  deleteAssemblyPoint: defineDeleteCommand({
    name: 'assemblyPoints.delete',
    auditLabel: 'Deleted an assembly point',
    summary: 'Delete an assembly point',
    path: '/assembly-points/:id',
    recordType: 'assemblyPoint',
  }),
  saveGeofence: defineCommand({
    ...placeCommandFields,
    name: 'geofences.save',
    auditLabel: 'Saved a geofence',
    summary: 'Create or replace a geofence',
    method: 'PUT',
    path: '/geofences/:id',
    body: geofenceInputSchema,
    recordType: 'geofence',
    predict({ current, params, body, user, getRecord }) {
      const isManaged = (userId: string): boolean =>
        (getRecord('user', userId)?.teamIds ?? []).some((teamId) =>
          getRecord('team', teamId)?.managerIds.includes(user.id),
        );
      const retainedIds = current?.watchedUserIds.filter((userId) => !isManaged(userId)) ?? [];
      return {
        ...body,
        id: params.id,
        orgId: user.orgId,
        watchedUserIds: union(body.watchedUserIds, retainedIds),
        createdBy: current ? current.createdBy : user.id,
      };
    },
  }),
  deleteGeofence: defineDeleteCommand({
    name: 'geofences.delete',
    auditLabel: 'Deleted a geofence',
    summary: 'Delete a geofence. Its events are kept',
    path: '/geofences/:id',
    recordType: 'geofence',
  }),
  reportGeofenceEvent: defineCommand({
    name: 'geofenceEvents.report',
    auditLabel: 'Reported a geofence event',
    summary: "Report that the caller entered or left a geofence, which alerts the caller's managers",
    method: 'PUT',
    path: '/geofence-events/:id',
    params: idParamsSchema,
    body: z.object({
      geofenceId: idSchema,
      kind: z.enum(GEOFENCE_EVENT_KINDS),
      ignoreIfUnwatched: z
        .boolean()
        .optional()
        .describe('Answer 204 instead of an error if the geofence is gone or no longer watches the caller'),
    }),
    lane: 'safety',
    roles: ROLES,
    recordType: 'geofenceEvent',
    getRecordId: getIdParam,
    getAction: (body) => body.kind,
  }),
};
