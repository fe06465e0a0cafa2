import type { RootStore, StoreOperation, Vault } from '@safety/client/ports';
import { coalesceWrites } from '@safety/phone/storage/coalesce-writes';
import { chunk } from 'es-toolkit';
import { openDB, type DBSchema, type IDBPObjectStore } from 'idb';
import type { Handset } from '../handset';

/** IndexedDB has no batch request, and each request costs time on the JavaScript thread. */
const REQUESTS_PER_TASK = 100;

interface Entry {
  collection: string;
  key: string;
  sortKey: string | undefined;
  json: string;
}

interface Schema extends DBSchema {
  entries: { key: [string, string]; value: Entry; indexes: { sortKey: [string, string] } };
}

/** In IndexedDB's key order, an array follows every string. */
function getCollectionRange(collection: string, before?: string): IDBKeyRange {
  return IDBKeyRange.bound([collection], [collection, before ?? []], false, true);
}

const parseEntry = ({ json }: Entry): unknown => JSON.parse(json);

async function applyOperations(
  store: IDBPObjectStore<Schema, ['entries'], 'entries', 'readwrite'>,
  operations: StoreOperation[],
): Promise<void> {
  for (const taskOperations of chunk(operations, REQUESTS_PER_TASK)) {
    await Promise.all(
      taskOperations.map(({ collection, key, sortKey, value }) =>
        value === undefined
          ? store.delete([collection, key])
          : store.put({ collection, key, sortKey, json: JSON.stringify(value) }),
      ),
    );
  }
}

/**
 * IndexedDB in place of SQLite: both read through an index, off the JavaScript thread. WatermelonDB's web
 * adapter does neither: it loads the whole database at launch and scans it for each query.
 */
export function createBrowserStore(phoneName: string): RootStore {
  const opening = openDB<Schema>(`entries.${phoneName}`, 1, {
    upgrade(database) {
      const entries = database.createObjectStore('entries', { keyPath: ['collection', 'key'] });
      entries.createIndex('sortKey', ['collection', 'sortKey']);
    },
  });

  return coalesceWrites({
    async readCollection(collection) {
      const entries = await (await opening).getAll('entries', getCollectionRange(collection));
      return entries.map(parseEntry);
    },

    async readPage(collection, { before, limit }) {
      const index = (await opening).transaction('entries').store.index('sortKey');
      const range = getCollectionRange(collection, before);
      // `getAll` reads in ascending order only, so a cursor finds the entry just below the page.
      const below = await (await index.openKeyCursor(range, 'prev'))?.advance(limit);
      const entries = await index.getAll(
        below ? IDBKeyRange.bound(below.key, range.upper, true, true) : range,
      );
      return entries.reverse().map(parseEntry);
    },

    async write(operations) {
      const { store, done } = (await opening).transaction('entries', 'readwrite');
      await Promise.all([applyOperations(store, operations), done]);
    },

    clearAll: async () => (await opening).clear('entries'),

    async clearCollections(collections) {
      const { store, done } = (await opening).transaction('entries', 'readwrite');
      await Promise.all([...collections.map((name) => store.delete(getCollectionRange(name))), done]);
    },
  });
}

export function createVault(handset: Handset): Vault {
  return {
    read: () =>
      handset.state.isVaultLocked
        ? Promise.reject(new Error('The vault is locked'))
        : Promise.resolve(handset.state.vault),
    write(value) {
      handset.update({ vault: value });
      return Promise.resolve();
    },
  };
}
