import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import type { Store, Vault } from '@safety/client/ports';
import { createWatermelonStore, STORE_SCHEMA } from '@safety/phone/storage/watermelon-store';
import type { Handset } from '../handset';

interface Loki {
  saveDatabase(callback: (error?: Error) => void): void;
}

function saveDatabase(adapter: LokiJSAdapter): Promise<void> {
  return new Promise((resolve, reject) => {
    adapter.unsafeExecute(
      { loki: (loki: Loki) => loki.saveDatabase((error) => (error ? reject(error) : resolve())) },
      (result) => {
        if ('error' in result) reject(result.error);
      },
    );
  });
}

/** LokiJS saves on a timer by default, but `Store` promises that a write is durable once it resolves. */
export function createLokiStore(phoneName: string): Store {
  logger.silence();
  const adapter = new LokiJSAdapter({
    dbName: `store.${phoneName}`,
    schema: STORE_SCHEMA,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosave: false },
  });
  const store = createWatermelonStore(adapter);
  return {
    readCollection: (collection) => store.readCollection(collection),
    write: (operations) => store.write(operations).then(() => saveDatabase(adapter)),
    clearCollections: (collections) => store.clearCollections(collections).then(() => saveDatabase(adapter)),
  };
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
