import { appSchema, Database, Model, Q, tableSchema, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { Store, StoreOperation } from '@safety/client/ports';

const TABLE = 'entries';

/** Pass this to the adapter. */
export const STORE_SCHEMA = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: TABLE,
      columns: [
        { name: 'collection_name', type: 'string', isIndexed: true },
        { name: 'json', type: 'string' },
      ],
    }),
  ],
});

class Entry extends Model {
  static override table = TABLE;
}

const getEntryId = ({ collection, key }: StoreOperation): string => `${collection}.${key}`;

/** The client's store on WatermelonDB. Readers and writers share one queue, which keeps calls in order. */
export function createWatermelonStore(adapter: DatabaseAdapter): Store {
  const database = new Database({ adapter, modelClasses: [Entry] });
  const entries = database.get<Entry>(TABLE);

  function prepareOperation(operation: StoreOperation, existing: Entry | undefined): Entry | undefined {
    if (operation.value === undefined) return existing?.prepareDestroyPermanently();
    const json = JSON.stringify(operation.value);
    if (existing) return existing.prepareUpdate((entry) => entry._setRaw('json', json));
    return entries.prepareCreateFromDirtyRaw({
      id: getEntryId(operation),
      collection_name: operation.collection,
      json,
    });
  }

  return {
    readCollection: (collection) =>
      database.read(async () => {
        // Raw rows skip the model cache, which is most of the cost of loading thousands of incidents.
        const rows = (await entries.query(Q.where('collection_name', collection)).unsafeFetchRaw()) as {
          json: string;
        }[];
        return rows.map(({ json }): unknown => JSON.parse(json));
      }),

    write: (operations) =>
      database.write(async () => {
        const existing = await entries.query(Q.where('id', Q.oneOf(operations.map(getEntryId)))).fetch();
        const existingById = new Map(existing.map((entry) => [entry.id, entry]));
        // `database.write` does not roll back; a single batch is what makes this atomic.
        await database.batch(
          operations.flatMap(
            (operation) => prepareOperation(operation, existingById.get(getEntryId(operation))) ?? [],
          ),
        );
      }),

    clearCollections: (collections) =>
      database.write(async () => {
        const obsolete = await entries.query(Q.where('collection_name', Q.oneOf(collections))).fetch();
        await database.batch(obsolete.map((entry) => entry.prepareDestroyPermanently()));
      }),
  };
}
