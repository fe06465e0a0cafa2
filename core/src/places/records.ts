import { z } from 'zod';
import { idSchema, recordKeyFields, timestampSchema } from '../fields';
import { localitySchema, pointSchema, ringSchema } from '../geography/position';
import { defineRecord } from '../record-definition';
import {
  EVERYONE_TOPIC,
  getPersonalTopics,
  getRoleTopic,
  getTeamManagersTopic,
  getTeamMembersTopic,
  type Topic,
} from '../topics';

export const POI_TYPES = ['site', 'office', 'hazard'] as const;
export type PoiType = (typeof POI_TYPES)[number];

export const GEOFENCE_EVENT_KINDS = ['enter', 'exit'] as const;
export type GeofenceEventKind = (typeof GEOFENCE_EVENT_KINDS)[number];

export const GEOFENCE_ALERT_CHOICES = [...GEOFENCE_EVENT_KINDS, 'both'] as const;

/** `locality` is null on the open sea, and until the server has the place. */
const locationFields = { ...pointSchema.shape, locality: localitySchema.nullable() };

/** The teams whose phones hold the point. Empty means the whole organization. */
const teamIdsSchema = z.array(idSchema).default([]);

const poiSchema = z.object({
  ...recordKeyFields,
  type: z.enum(POI_TYPES),
  name: z.string(),
  note: z.string(),
  teamIds: teamIdsSchema,
  ...locationFields,
});
export type Poi = z.infer<typeof poiSchema>;

export const assemblyPointSchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  ...locationFields,
  teamIds: teamIdsSchema,
});
export type AssemblyPoint = z.infer<typeof assemblyPointSchema>;

const geofenceSchema = z.object({
  ...recordKeyFields,
  name: z.string(),
  polygon: ringSchema,
  /** For a viewer who is not a manager, it holds their own id or nothing. */
  watchedUserIds: z.array(idSchema),
  /** The events that alert managers. The others are only recorded. */
  alertOn: z.enum(GEOFENCE_ALERT_CHOICES).default('both'),
  /** Null for a geofence imported from the command line. */
  createdBy: idSchema.nullable(),
});
export type Geofence = z.infer<typeof geofenceSchema>;

export const GEOFENCE_DEFAULTS: Pick<Geofence, 'watchedUserIds' | 'alertOn'> = {
  watchedUserIds: [],
  alertOn: 'both',
};

const geofenceEventSchema = z.object({
  ...recordKeyFields,
  /** The geofence may have been deleted since. */
  geofenceId: idSchema,
  geofenceName: z.string(),
  userId: idSchema,
  userName: z.string(),
  teamIds: z.array(idSchema),
  kind: z.enum(GEOFENCE_EVENT_KINDS),
  at: timestampSchema,
});
export type GeofenceEvent = z.infer<typeof geofenceEventSchema>;

/** A deleted team stays in `teamIds`, so that deleting it never sends the point to everyone. */
function getPointTopics({ teamIds }: Pick<Poi, 'teamIds'>): Topic[] {
  if (teamIds.length === 0) return [EVERYONE_TOPIC];
  return [...teamIds.map(getTeamMembersTopic), ...teamIds.map(getTeamManagersTopic), getRoleTopic('admin')];
}

/** Everyone must be warned of a hazard. */
export const canLimitToTeams = (type: PoiType): boolean => type !== 'hazard';

export const placeRecords = {
  poi: defineRecord({ table: 'pois', schema: poiSchema, getTopics: getPointTopics }),
  assemblyPoint: defineRecord({
    table: 'assemblyPoints',
    schema: assemblyPointSchema,
    getTopics: getPointTopics,
  }),
  geofence: defineRecord({
    table: 'geofences',
    schema: geofenceSchema,
    getTopics: () => [EVERYONE_TOPIC],
    redact(geofence, viewer) {
      if (viewer.role === 'manager' || viewer.managedTeamIds.length > 0) return geofence;
      return { ...geofence, watchedUserIds: geofence.watchedUserIds.filter((id) => id === viewer.userId) };
    },
  }),
  geofenceEvent: defineRecord({
    table: 'geofenceEvents',
    schema: geofenceEventSchema,
    getTopics: (event) => getPersonalTopics(event.userId, event.teamIds),
    isWithheld: (event, { userId, frozenAt }) => event.userId !== userId && event.at >= frozenAt,
    getCacheWindowStart: (event) => event.at,
  }),
};
