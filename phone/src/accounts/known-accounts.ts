import type { Store } from '@safety/client/ports';
import { normalizedEmailSchema } from '@safety/core/accounts/commands';
import { v5 as createUuidV5 } from 'uuid';

const COLLECTION = 'knownAccounts';

interface Account {
  serverUrl: string;
  email: string;
}

/** A hash, so that a signed-out phone holds no readable list of who has used it. */
function getAccountKey({ serverUrl, email }: Account): string {
  return createUuidV5(`${serverUrl}/${normalizedEmailSchema.parse(email)}`, createUuidV5.URL);
}

export function saveKnownAccount(store: Store, account: Account): Promise<void> {
  const key = getAccountKey(account);
  return store.write([{ collection: COLLECTION, key, value: key }]);
}

/** Whether `account` has signed in on this phone before. */
export async function isKnownAccount(store: Store, account: Account): Promise<boolean> {
  return (await store.readCollection(COLLECTION)).includes(getAccountKey(account));
}
