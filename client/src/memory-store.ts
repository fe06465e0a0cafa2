import type { Store } from './ports';

/** For a client that must leave no data behind, such as the console on a shared computer. */
export function createMemoryStore(): Store {
  const collections = new Map<string, Map<string, unknown>>();
  return {
    readCollection: (collection) => Promise.resolve([...(collections.get(collection)?.values() ?? [])]),
    write(operations) {
      for (const { collection, key, value } of operations) {
        const entries = collections.get(collection) ?? new Map<string, unknown>();
        collections.set(collection, entries);
        if (value === undefined) entries.delete(key);
        else entries.set(key, value);
      }
      return Promise.resolve();
    },
    clearCollections(names) {
      for (const name of names) collections.delete(name);
      return Promise.resolve();
    },
  };
}
