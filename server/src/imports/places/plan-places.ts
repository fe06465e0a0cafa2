import { formatCoordinates } from '@safety/core/formatting';
import { getBoundingCircle } from '@safety/core/geography/geometry';
import { canLimitToTeams, GEOFENCE_DEFAULTS, type Geofence, type Poi } from '@safety/core/places/records';
import { isEqual, pick } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';
import { compareWithStored, type ImportPlan, type RecordDescription } from '../../formats/import-plan';
import { findLocality } from '../../geography/geography';
import { alertOtherManagers } from '../../places/change-alerts';
import { deleteAliases, resolveAliases, saveAliases } from '../history/aliases';
import { ImportedValues } from '../history/imported-values';
import type { ImportContext } from '../importer';
import { getPlaceKey } from './match-places';
import type { ImportedPlace } from './read-places';

export type MatchedPlace = ImportedPlace & { id: string };

const VALUE_FIELDS = ['name', 'vertices', 'note', 'poiType'] as const;
type PlaceValues = Partial<Pick<ImportedPlace, (typeof VALUE_FIELDS)[number]>>;

const KEPT_NOTE =
  'A place that was changed or deleted here since it was imported stays so, unless you choose to overwrite (--overwrite on the command line).';

/** The stored place, or a new one, with `values` applied. */
function buildRecord(
  tx: ReadTransaction,
  { id, type, ...place }: MatchedPlace,
  values: PlaceValues,
  { orgId, userId }: ImportContext,
): Poi | Geofence {
  if (type === 'geofence') {
    const stored = tx.getLoaded('geofence', id);
    const { name = stored?.name ?? place.name, vertices: polygon = stored?.polygon ?? place.vertices } =
      values;
    return { id, orgId, ...GEOFENCE_DEFAULTS, createdBy: userId, ...stored, name, polygon };
  }
  const stored = tx.getLoaded('poi', id);
  const {
    name = stored?.name ?? place.name,
    poiType = stored?.type ?? 'site',
    note = stored?.note ?? '',
  } = values;
  const [lat = stored?.lat ?? 0, lng = stored?.lng ?? 0] = values.vertices?.flat() ?? [];
  const teamIds = canLimitToTeams(poiType) ? (stored?.teamIds ?? []) : [];
  return { id, orgId, type: poiType, name, note, teamIds, lat, lng, locality: findLocality({ lat, lng }) };
}

function describePlace(place: Poi | Geofence): RecordDescription {
  if (!('polygon' in place))
    return {
      Name: place.name,
      Type: place.type,
      Position: formatCoordinates(place),
      Description: place.note,
    };
  return {
    Name: place.name,
    Position: formatCoordinates(getBoundingCircle(place.polygon)),
    Corners: String(place.polygon.length),
  };
}

async function savePlace(tx: Transaction, place: Poi | Geofence): Promise<void> {
  if (!('polygon' in place)) {
    tx.upsert('poi', place);
    return;
  }
  const stored = tx.getLoaded('geofence', place.id);
  tx.upsert('geofence', place);
  if (stored && !isEqual(stored.polygon, place.polygon))
    await alertOtherManagers(tx, null, stored, { isChanged: true });
}

/** Applies only the values that have changed in the file since it was last imported. */
export async function planPlaces(
  tx: ReadTransaction,
  matchedPlaces: MatchedPlace[],
  context: ImportContext,
): Promise<ImportPlan> {
  const earlierIdsByKey = await resolveAliases(tx, matchedPlaces.map(getPlaceKey));
  const ids = [...matchedPlaces.map(({ id }) => id), ...earlierIdsByKey.values()];
  await Promise.all([tx.getMany('poi', ids), tx.getMany('geofence', ids)]);
  const importedValues = await ImportedValues.load(tx, ids);
  const { overwrite } = context.options;

  const plans = matchedPlaces.map((matchedPlace) => {
    const earlierId = earlierIdsByKey.get(getPlaceKey(matchedPlace));
    const stored =
      tx.getLoaded(matchedPlace.type, earlierId ?? matchedPlace.id) ??
      tx.getLoaded(matchedPlace.type, matchedPlace.id);
    const place = { ...matchedPlace, id: stored?.id ?? matchedPlace.id };
    const values = pick(place, VALUE_FIELDS);
    const changedValues = importedValues.pickChanged(place.id, values);
    importedValues.stageValues(place.id, changedValues);
    const asInFile = buildRecord(tx, place, values, context);
    if (overwrite === true || (!stored && !earlierId))
      return { place, stored, record: asInFile, isKept: false };
    const record = stored && buildRecord(tx, place, changedValues, context);
    return { place, stored, record, isKept: compareWithStored(record, asInFile) !== 'unchanged' };
  });

  return {
    outcomes: plans.map(({ stored, record }) => (record ? compareWithStored(stored, record) : 'unchanged')),
    notes: plans.flatMap(({ isKept }, index) =>
      isKept ? [{ index, note: KEPT_NOTE, offer: 'overwrite' as const }] : [],
    ),
    createdIds: plans.flatMap(({ stored, record }) => (record && !stored ? [record.id] : [])),
    describeUpdate(index) {
      const { stored, record } = plans[index] ?? {};
      return stored && record && { before: describePlace(stored), after: describePlace(record) };
    },
    async apply(writeTx) {
      await deleteAliases(
        writeTx,
        plans.map(({ place }) => place.id),
      );
      await saveAliases(writeTx, new Map(plans.map(({ place }) => [getPlaceKey(place), place.id])));
      await importedValues.saveChanges(writeTx);
      for (const { record } of plans) if (record) await savePlace(writeTx, record);
    },
  };
}
