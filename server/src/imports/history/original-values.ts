import type { User } from '@safety/core/accounts/records';
import type { RecordOf } from '@safety/core/records';
import { isEqual, omitBy } from 'es-toolkit';
import { observeRecords, type Observer } from '../../engine/writes/handlers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { getNameKey } from '../../formats/values/text';
import { saveOriginalValues } from './imported-values';

/** By field, as the record's importer compares them. */
type Values = Record<string, unknown>;

const pickReplaced = (previous: Values, current: Values): Values =>
  omitBy(previous, (value, field) => isEqual(value, current[field]));

const getPersonValues = ({ displayName, phone, role }: User): Values => ({ displayName, phone, role });

async function readReplacedTeams(tx: ReadTransaction, previous: User, current: User): Promise<Values> {
  if (isEqual(previous.teamIds, current.teamIds)) return {};
  const teams = await tx.getMany('team', previous.teamIds);
  return { teams: teams.map(({ name }) => getNameKey(name)).sort() };
}

const observePeople = observeRecords('user', async (tx, changes) => {
  const valuesById = new Map<string, Values>();
  for (const { id, previous, current } of changes) {
    // An erasure must leave no hash of what it replaces.
    if (!previous || !current || current.departure) continue;
    valuesById.set(id, {
      ...pickReplaced(getPersonValues(previous), getPersonValues(current)),
      ...(await readReplacedTeams(tx, previous, current)),
    });
  }
  await saveOriginalValues(tx, valuesById);
});

function observePlaces<Type extends 'poi' | 'geofence'>(
  type: Type,
  getValues: (place: RecordOf<Type>) => Values,
): Observer {
  return observeRecords(type, (tx, changes) => {
    const entries = changes.flatMap(({ id, previous, current }) =>
      previous && current ? [[id, pickReplaced(getValues(previous), getValues(current))] as const] : [],
    );
    return saveOriginalValues(tx, new Map(entries));
  });
}

/** Release 1 did not record what its imports said. The value that a field's first edit replaces stands for that. */
export const originalValueObservers = [
  observePeople,
  observePlaces('poi', ({ name, lat, lng, note, type }) => ({
    name,
    vertices: [[lat, lng]],
    note,
    poiType: type,
  })),
  observePlaces('geofence', ({ name, polygon }) => ({ name, vertices: polygon })),
];
