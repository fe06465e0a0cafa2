import { z } from 'zod';
import { createIdListSchema, idSchema } from '../fields';
import { getDistanceM } from '../geography/geometry';
import type { Point, Ring } from '../geography/position';
import { createCircleRing } from '../maps/geojson';
import { getProximity } from '../nearby/proximity';
import type { LastLocation } from '../presence/presence';
import { areaSchema, type Area } from './records';

const MAX_AUDIENCE_TEAMS = 1000;

export const audienceSchema = z
  .object({
    teamId: idSchema.optional(),
    teamIds: createIdListSchema(MAX_AUDIENCE_TEAMS).min(1).optional(),
    area: areaSchema.optional().describe('The people there, among those whom the caller manages or oversees'),
    includeUnknown: z.boolean().default(true).describe('Adds to `area` those whose position is unknown'),
  })
  .refine(({ teamId, teamIds, area }) => [teamId, teamIds, area].filter(Boolean).length === 1, {
    path: ['teamIds'],
    error: 'Give exactly one of teamId, teamIds and area',
  });
export type Audience = z.output<typeof audienceSchema>;

/** The teams from which `audience` draws its people. */
export function listAudienceTeamIds({ teamId, teamIds }: Audience, managedTeamIds: string[]): string[] {
  return teamId ? [teamId] : (teamIds ?? managedTeamIds);
}

export function getSoleTeamId(audience: Audience): string | null {
  const [teamId = null, ...otherIds] = listAudienceTeamIds(audience, []);
  return otherIds.length === 0 ? teamId : null;
}

export function createAreaRing(area: Area): Ring {
  return createCircleRing(area, area.radiusKm * 1000);
}

/** Negative inside the area. */
export function getAreaMarginKm(area: Area, point: Point): number {
  return getDistanceM(area, point) / 1000 - area.radiusKm;
}

/** Someone who is off duty shares no position and may be anywhere, so every area includes them. */
export function isIncludedByArea(
  { area, includeUnknown }: { area: Area; includeUnknown: boolean },
  { offDuty, lastLocation }: { offDuty: boolean; lastLocation: LastLocation | null | undefined },
  now: number,
): boolean {
  if (offDuty) return true;
  const proximity = lastLocation
    ? getProximity(lastLocation, getAreaMarginKm(area, lastLocation), now)
    : 'unknown';
  return proximity === 'near' || (proximity === 'unknown' && includeUnknown);
}
