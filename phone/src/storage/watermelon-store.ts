import { appSchema, Database, Model, Q, tableSchema, type DatabaseAdapter } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { RootStore, StoreOperation } from '@safety/client/ports';
import { attempt, isNotNil } from 'es-toolkit';
import { coalesceWrites, getEntryId } from './coalesce-writes';

const TABLE = 'entries';

const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: TABLE,
      columns: [
        { name: 'collection_name', type: 'string', isIndexed: true },
        { name: 'sort_key', type: 'string' },
        { name: 'json', type: 'string' },
      ],
      // `isIndexed` covers one column, which would make SQLite sort the whole collection for each page.
      unsafeSql: (sql) => `${sql}create index entries_sort_key on ${TABLE} (collection_name, sort_key);`,
    }),
  ],
});

/** Pass both to the adapter. A new `version` needs a migration here, or WatermelonDB deletes the database. */
export const STORE_FORMAT = { schema, migrations: schemaMigrations({ migrations: [] }) };

class Entry extends Model {
  static override table = TABLE;
}

/** The client's store on WatermelonDB. Readers and writers share one queue, which keeps calls in order. */
export function createWatermelonStore(adapter: DatabaseAdapter): RootStore {
  const database = new Database({ adapter, modelClasses: [Entry] });
  const entries = database.get<Entry>(TABLE);

  function prepareOperation(operation: StoreOperation, existing: Entry | undefined): Entry | undefined {
    if (operation.value === undefined) return existing?.prepareDestroyPermanently();
    const json = JSON.stringify(operation.value);
    const { collection, sortKey = '' } = operation;
    if (!existing) {
      const id = getEntryId(operation);
      return entries.prepareCreateFromDirtyRaw({ id, collection_name: collection, sort_key: sortKey, json });
    }
    return existing.prepareUpdate((entry) => {
      entry._setRaw('sort_key', sortKey);
      entry._setRaw('json', json);
    });
  }

  function readValues(collection: string, clauses: Q.Clause[]): Promise<unknown[]> {
    return database.read(async () => {
      // Raw rows skip the model cache, which is most of the cost of loading thousands of incidents.
      const rows = await entries.query(Q.where('collection_name', collection), ...clauses).unsafeFetchRaw();
      // One damaged row must not make a whole collection, such as the outbox, unreadable.
      return (rows as { json: string }[])
        .map(({ json }) => attempt((): unknown => JSON.parse(json))[1])
        .filter(isNotNil);
    });
  }

  return coalesceWrites({
    readCollection: (collection) => readValues(collection, []),

    readPage: (collection, { before, limit }) =>
      readValues(collection, [
        ...(before ? [Q.where('sort_key', Q.lt(before))] : []),
        Q.sortBy('sort_key', Q.desc),
        Q.take(limit),
      ]),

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

    // Unlike a delete, a reset leaves no rows in the file's free pages.
    clearAll: () => database.write(() => database.unsafeResetDatabase()),

    clearCollections: (collections) =>
      database.write(async () => {
        const obsolete = await entries.query(Q.where('collection_name', Q.oneOf(collections))).fetch();
        await database.batch(obsolete.map((entry) => entry.prepareDestroyPermanently()));
      }),
  });
}
