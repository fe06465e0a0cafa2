import { union } from 'es-toolkit';
import { z } from 'zod';
import { supervisesTeam } from '../accounts/oversight';
import { defineCommand, getIdParam, type Command, type PredictionContext } from '../command-definition';
import { applyListEdit, createListEditSchema } from '../edits';
import { createIdListSchema, createTextSchema, idParamsSchema, idSchema, nameSchema } from '../fields';
import { pointSchema } from '../geography/position';
import { ROLES, type Role } from '../viewer';
import { polygonSchema } from './polygon';
import {
  GEOFENCE_ALERT_CHOICES,
  GEOFENCE_DEFAULTS,
  GEOFENCE_EVENT_KINDS,
  POI_TYPES,
  type AssemblyPoint,
} from './records';

export const PLACE_EDITOR_ROLES: readonly Role[] = ['manager', 'admin'];
export const MAX_POI_NOTE_LENGTH = 2000;
export const MAX_WATCHED_USERS = 10_000;
export const MAX_TEAMS_PER_POINT = 50;

export type PlaceType = 'poi' | 'assemblyPoint' | 'geofence';

export const assemblyPointInputSchema = pointSchema.extend({
  name: nameSchema,
  teamIds: createIdListSchema(MAX_TEAMS_PER_POINT)
    .optional()
    .describe(
      'Limits it to these teams and admins; empty means everyone. Unchanged if absent. A hazard has none',
    ),
});

const poiNoteSchema = createTextSchema(0, MAX_POI_NOTE_LENGTH);

export const poiInputSchema = assemblyPointInputSchema.extend({
  type: z.enum(POI_TYPES),
  note: poiNoteSchema.default(''),
});

export const geofenceInputSchema = z.object({
  name: nameSchema,
  polygon: polygonSchema,
  watchedUserIds: createIdListSchema(MAX_WATCHED_USERS).describe(
    "Whom to watch among the members of the caller's teams. Members of other teams stay watched",
  ),
  alertOn: z
    .enum(GEOFENCE_ALERT_CHOICES)
    .optional()
    .describe('Unchanged if absent; `both` for a new geofence'),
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

/** Without `teamIds`, the point keeps those that it has. */
function predictPointSave<Body extends z.output<typeof assemblyPointInputSchema>>({
  current,
  params,
  body,
  user,
}: PredictionContext<{ id: string }, Body, 'poi' | 'assemblyPoint'>): Body & AssemblyPoint {
  const teamIds = body.teamIds ?? current?.teamIds ?? [];
  return { ...body, teamIds, id: params.id, orgId: user.orgId, locality: null };
}

/** A place that has moved has no locality until the server has found it. */
function predictPointEdit<Place extends AssemblyPoint>(place: Place, edit: NoInfer<Partial<Place>>): Place {
  const edited = { ...place, ...edit };
  return edited.lat === place.lat && edited.lng === place.lng ? edited : { ...edited, locality: null };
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
    predict: predictPointSave,
  }),
  updatePoi: defineCommand({
    ...placeCommandFields,
    name: 'pois.update',
    auditLabel: 'Changed a point of interest',
    summary: 'Change some fields of a point of interest',
    method: 'PATCH',
    path: '/pois/:id',
    body: poiInputSchema.extend({ note: poiNoteSchema }).partial(),
    recordType: 'poi',
    predict: ({ current, body }) => current && predictPointEdit(current, body),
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
    predict: predictPointSave,
  }),
  updateAssemblyPoint: defineCommand({
    ...placeCommandFields,
    name: 'assemblyPoints.update',
    auditLabel: 'Changed an assembly point',
    summary: 'Change some fields of an assembly point',
    method: 'PATCH',
    path: '/assembly-points/:id',
    body: assemblyPointInputSchema.partial(),
    recordType: 'assemblyPoint',
    predict: ({ current, body }) => current && predictPointEdit(current, body),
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
          supervisesTeam(user.id, getRecord('team', teamId)),
        );
      const retainedIds = current?.watchedUserIds.filter((userId) => !isManaged(userId)) ?? [];
      return {
        ...GEOFENCE_DEFAULTS,
        createdBy: user.id,
        ...current,
        ...body,
        id: params.id,
        orgId: user.orgId,
        watchedUserIds: union(body.watchedUserIds, retainedIds),
      };
    },
  }),
  updateGeofence: defineCommand({
    ...placeCommandFields,
    name: 'geofences.update',
    auditLabel: 'Changed a geofence',
    summary: "Change some fields of a geofence, or add and remove members of the caller's teams",
    method: 'PATCH',
    path: '/geofences/:id',
    body: geofenceInputSchema
      .extend({ watchedUserIds: createListEditSchema(createIdListSchema(MAX_WATCHED_USERS)) })
      .partial(),
    recordType: 'geofence',
    predict: ({ current, body }) =>
      current && {
        ...current,
        ...body,
        watchedUserIds: applyListEdit(current.watchedUserIds, body.watchedUserIds),
      },
  }),
  deleteGeofence: defineDeleteCommand({
    name: 'geofences.delete',
    auditLabel: 'Deleted a geofence',
    summary: "Delete a geofence, but not its events. Only an admin can if it watches other teams' members",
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
