import type { RootStore, StoreOperation } from '@safety/client/ports';
import { noop } from 'es-toolkit';

interface Batch {
  operationsById: Map<string, StoreOperation>;
  saving: Promise<void>;
}

export const getEntryId = ({ collection, key }: StoreOperation): string => `${collection}.${key}`;

/**
 * Merges consecutive writes that are waiting for `store` into one, in which the last value of a key wins.
 * However fast changes arrive, a write such as an SOS then waits for one transaction, not for a backlog.
 */
export function coalesceWrites(store: RootStore): RootStore {
  let queue: Promise<unknown> = Promise.resolve();
  /** The last call in the queue, if that is a write which has not started. */
  let openBatch: Batch | null = null;

  function enqueue<Result>(call: () => Promise<Result>): Promise<Result> {
    openBatch = null;
    const result = queue.then(call);
    queue = result.catch(noop);
    return result;
  }

  function enqueueBatch(): Batch {
    const operationsById = new Map<string, StoreOperation>();
    const saving = enqueue(() => {
      if (openBatch?.operationsById === operationsById) openBatch = null;
      return store.write([...operationsById.values()]);
    });
    return { operationsById, saving };
  }

  return {
    readCollection: (collection) => enqueue(() => store.readCollection(collection)),
    readPage: (collection, range) => enqueue(() => store.readPage(collection, range)),
    clearAll: () => enqueue(() => store.clearAll()),
    clearCollections: (collections) => enqueue(() => store.clearCollections(collections)),
    write(operations) {
      openBatch ??= enqueueBatch();
      for (const operation of operations) openBatch.operationsById.set(getEntryId(operation), operation);
      return openBatch.saving;
    },
  };
}
