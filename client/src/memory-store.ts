import { orderBy } from 'es-toolkit';
import type { RootStore, StoreOperation } from './ports';

/** For a client that must leave no data behind, such as the console on a shared computer. */
export function createMemoryStore(): RootStore {
  const collections = new Map<string, Map<string, StoreOperation>>();
  const listEntries = (collection: string): StoreOperation[] => [
    ...(collections.get(collection)?.values() ?? []),
  ];
  return {
    readCollection: (collection) => Promise.resolve(listEntries(collection).map(({ value }) => value)),
    readPage(collection, { before, limit }) {
      const entries = listEntries(collection).filter(({ sortKey = '' }) => !before || sortKey < before);
      const page = orderBy(entries, ['sortKey'], ['desc']).slice(0, limit);
      return Promise.resolve(page.map(({ value }) => value));
    },
    write(operations) {
      for (const operation of operations) {
        const entries = collections.get(operation.collection) ?? new Map<string, StoreOperation>();
        collections.set(operation.collection, entries);
        if (operation.value === undefined) entries.delete(operation.key);
        else entries.set(operation.key, operation);
      }
      return Promise.resolve();
    },
    clearAll() {
      collections.clear();
      return Promise.resolve();
    },
    clearCollections(names) {
      for (const name of names) collections.delete(name);
      return Promise.resolve();
    },
  };
}
