import type { User } from '@safety/core/accounts/records';
import type { Store } from './ports';

/** Prefixes every collection, so that nothing stored for one user is ever read for another. */
export function createUserStore(store: Store, user: Pick<User, 'id' | 'orgId'>): Store {
  const addPrefix = (collection: string): string => `${user.orgId}.${user.id}.${collection}`;
  return {
    readCollection: (collection) => store.readCollection(addPrefix(collection)),
    readPage: (collection, range) => store.readPage(addPrefix(collection), range),
    write: (operations) =>
      store.write(
        operations.map((operation) => ({ ...operation, collection: addPrefix(operation.collection) })),
      ),
    clearCollections: (collections) => store.clearCollections(collections.map(addPrefix)),
  };
}
