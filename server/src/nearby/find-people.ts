import { NEARBY_RADII_KM, type User } from '@safety/core/accounts/records';
import { EARTH_RADIUS_M, getDistanceM, KM_PER_DEGREE, toPoint } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { createDistanceMeasurer, type IncidentExtent } from '@safety/core/nearby/proximity';
import { at } from 'es-toolkit';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { prepareStatement } from '../database/connection';
import type { Transaction } from '../engine/writes/transaction';

export type Candidate = Pick<User, 'id' | 'displayName' | 'teamIds' | 'nearbyRadiusKm'> &
  Point & { positionAt: string };
export type LocatedPerson = Candidate & { distanceKm: number };

/** The index takes a slightly different radius for the Earth, and an area's edge can lie beyond its vertices. */
const SEARCH_MARGIN = 1.1;

/** The fields of a `Candidate`, from `presence` joined to `users`. */
export const CANDIDATE_COLUMNS_SQL = `users.id, display_name AS "displayName", team_ids AS "teamIds",
  nearby_radius_km AS "nearbyRadiusKm", lat, lng, position_at AS "positionAt"`;

// The latitude band spares most rows the trigonometry. A longitude range would be wrong across 180°.
// Each difference has a floor, because PostgreSQL raises an error when a square underflows.
const FIND_CANDIDATES = prepareStatement<Candidate>(`
  SELECT ${CANDIDATE_COLUMNS_SQL}
  FROM presence JOIN users ON users.org_id = presence.org_id AND users.id = presence.user_id,
    LATERAL (
      SELECT ${(2 * EARTH_RADIUS_M) / 1000} * asin(least(1, sqrt(
        sind(greatest(abs(lat - $2), 1e-12) / 2) ^ 2
        + cosd($2) * cosd(lat) * sind(greatest(abs(lng - $3), 1e-12) / 2) ^ 2
      ))) AS distance_km
    ) AS haversine
  WHERE presence.org_id = $1 AND lat BETWEEN $4 AND $5 AND distance_km <= $6
    AND active AND NOT off_duty AND distance_km <= greatest(nearby_radius_km, $7::float8)`);

/** The distance from the incident's centre to the farthest vertex of its area. */
function getAreaReachKm(incident: IncidentExtent): number {
  const vertices = incident.area?.flat() ?? [];
  return vertices.reduce(
    (maxKm, vertex) => Math.max(maxKm, getDistanceM(incident, toPoint(vertex)) / 1000),
    0,
  );
}

/** The `candidates` within `maxDistanceKm` of the incident, nearest first. */
function locatePeople(
  incident: IncidentExtent,
  candidates: Candidate[],
  maxDistanceKm: number,
): LocatedPerson[] {
  const measureDistanceKm = createDistanceMeasurer(incident);
  const people: LocatedPerson[] = [];
  for (const candidate of candidates) {
    const distanceKm = measureDistanceKm(candidate);
    if (distanceKm <= maxDistanceKm) people.push({ distanceKm, ...candidate });
  }
  return people.sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Like `findPeopleNear`, among `candidates`, which it indexes once for many incidents. */
export function createPeopleFinder(
  candidates: Candidate[],
  minRadiusKm: number,
): (incident: IncidentExtent) => LocatedPerson[] {
  const index = new KDBush(candidates.length);
  for (const { lng, lat } of candidates) index.add(lng, lat);
  index.finish();
  const maxRadiusKm = candidates.reduce(
    (maxKm, { nearbyRadiusKm }) => Math.max(maxKm, nearbyRadiusKm),
    minRadiusKm,
  );
  return (incident) => {
    const searchRadiusKm = Math.max(maxRadiusKm, getAreaReachKm(incident)) * SEARCH_MARGIN;
    const indexes = around(index, incident.lng, incident.lat, Infinity, searchRadiusKm);
    return locatePeople(incident, at(candidates, indexes), maxRadiusKm).filter(
      ({ distanceKm, nearbyRadiusKm }) => distanceKm <= Math.max(nearbyRadiusKm, minRadiusKm),
    );
  };
}

/**
 * A superset of the on-duty people who are in the incident's area, within their own radius of it, or
 * within `minRadiusKm` of it. Nearest first.
 */
export async function findPeopleNear(
  tx: Transaction,
  incident: IncidentExtent,
  minRadiusKm: number,
): Promise<LocatedPerson[]> {
  const { lat, lng } = incident;
  const sharedRadiusKm = Math.max(minRadiusKm, getAreaReachKm(incident));
  const maxRadiusKm = Math.max(sharedRadiusKm, ...NEARBY_RADII_KM);
  const latitudeRange = [lat - maxRadiusKm / KM_PER_DEGREE, lat + maxRadiusKm / KM_PER_DEGREE];
  const values = [tx.orgId, lat, lng, ...latitudeRange, maxRadiusKm, sharedRadiusKm];
  const candidates = await tx.readSql((connection) => connection.execute(FIND_CANDIDATES, values));
  return locatePeople(incident, candidates, maxRadiusKm);
}
