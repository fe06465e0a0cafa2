import { getBoundingCircle, getDistanceM } from '@safety/core/geography/geometry';
import { sql } from 'kysely';
import { v5 as createUuidV5 } from 'uuid';
import type { ImportContext } from '../importer';
import type { ImportedPlace, PlaceOutline } from './read-places';

/** A namesake farther away than this is another place: every country has its "Main office". */
const MAX_MOVE_M = { newFile: 250, revisedFile: 5000 };

type StoredPlace = PlaceOutline & { id: string };

export const getPlaceKey = ({ type, name, vertices }: PlaceOutline): string =>
  JSON.stringify([type, name, vertices]);

const getNamesakeKey = ({ type, name }: PlaceOutline): string => `${type} ${name}`;

/** Null for a name that several places share. */
function indexByName<Place extends PlaceOutline>(places: Place[]): Map<string, Place | null> {
  const index = new Map<string, Place | null>();
  for (const place of places)
    index.set(getNamesakeKey(place), index.has(getNamesakeKey(place)) ? null : place);
  return index;
}

function areNeighbors(first: PlaceOutline, second: PlaceOutline, maxMoveM: number): boolean {
  const [firstCircle, secondCircle] = [getBoundingCircle(first.vertices), getBoundingCircle(second.vertices)];
  return (
    getDistanceM(firstCircle, secondCircle) <=
    Math.max(maxMoveM, Math.min(firstCircle.radiusM, secondCircle.radiusM))
  );
}

/** Leaves out the points of teams that the importer does not manage, whose position a preview would show. */
function loadStoredPlaces({ engine, orgId, userId, isAdmin }: ImportContext): Promise<StoredPlace[]> {
  return engine.database.runInOrgScope(orgId, async ({ db }) => {
    const pois = await db
      .selectFrom('pois')
      .select(['id', 'name', 'lat', 'lng'])
      .where('orgId', '=', orgId)
      .where(
        sql<boolean>`(${isAdmin} OR team_ids = '{}' OR team_ids && ARRAY(
          SELECT id FROM teams WHERE org_id = ${orgId} AND ${userId} = ANY(manager_ids || overseer_ids)))`,
      )
      .execute();
    const geofences = await db
      .selectFrom('geofences')
      .select(['id', 'name', 'polygon'])
      .where('orgId', '=', orgId)
      .execute();
    return [
      ...pois.map(({ id, name, lat, lng }): StoredPlace => ({
        id,
        type: 'poi',
        name,
        vertices: [[lat, lng]],
      })),
      ...geofences.map(({ id, name, polygon }): StoredPlace => ({
        id,
        type: 'geofence',
        name,
        vertices: polygon,
      })),
    ];
  });
}

/**
 * Returns a function that gives each of a file's `places` its id. Files of places carry no stable ids, so a place
 * is the stored one with the same name and shape, or else its only namesake if that lies nearby, or else the one
 * with its shape that took its name from another column, or else new.
 */
export async function createPlaceMatcher(
  places: ImportedPlace[],
  context: ImportContext,
): Promise<(place: ImportedPlace) => string> {
  const storedPlaces = await loadStoredPlaces(context);
  const storedIdsByKey = new Map(storedPlaces.map((place) => [getPlaceKey(place), place.id]));
  const storedByName = indexByName(storedPlaces);
  const importedByName = indexByName(places);
  const isRevisedFile = places.some((place) => storedIdsByKey.has(getPlaceKey(place)));
  const maxMoveM = isRevisedFile ? MAX_MOVE_M.revisedFile : MAX_MOVE_M.newFile;

  const takenKeys = new Set(places.map(getPlaceKey));

  function takeMisnamedId(place: ImportedPlace): string | undefined {
    const key = place.otherNames
      .filter((name) => storedByName.has(getNamesakeKey({ ...place, name })))
      .map((name) => getPlaceKey({ ...place, name }))
      .find((otherKey) => storedIdsByKey.has(otherKey) && !takenKeys.has(otherKey));
    if (key === undefined) return undefined;
    takenKeys.add(key);
    return storedIdsByKey.get(key);
  }

  return (place) => {
    const key = getPlaceKey(place);
    const namesake = importedByName.get(getNamesakeKey(place)) && storedByName.get(getNamesakeKey(place));
    if (namesake && areNeighbors(namesake, place, maxMoveM)) return namesake.id;
    return storedIdsByKey.get(key) ?? takeMisnamedId(place) ?? createUuidV5(Buffer.from(key), context.orgId);
  };
}
