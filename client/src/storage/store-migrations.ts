import type { Store, StoreOperation } from '../ports';
import { migrateReportDrafts } from './migrate-report-drafts';
import { migrateToCauses } from './migrate-to-causes';
import { removeHiddenReporters } from './remove-hidden-reporters';

const COLLECTION = 'format';
const KEY = 'version';

/** Returns the writes that take one user's stored values to the next version. */
export type StoreMigration = (store: Store, userId: string) => Promise<StoreOperation[]>;

/** The entry at index 0 leads from version 1 to version 2, and so on. Never change a released one. */
const STORE_MIGRATIONS: StoreMigration[] = [migrateToCauses, removeHiddenReporters, migrateReportDrafts];

export const STORE_VERSION = STORE_MIGRATIONS.length + 1;

/** Each step is written atomically with its version number. A store without one has version 1. */
export async function migrateStore(
  store: Store,
  userId: string,
  migrations = STORE_MIGRATIONS,
): Promise<void> {
  const [storedVersion = 1] = (await store.readCollection(COLLECTION)) as number[];
  for (const [index, migrate] of migrations.entries()) {
    const version = index + 2;
    if (version > storedVersion)
      await store.write([
        ...(await migrate(store, userId)),
        { collection: COLLECTION, key: KEY, value: version },
      ]);
  }
}
