import { observeRecords, type Observer } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

export type NamesByUserId = Map<string, string>;

/** Runs `applyNames` with the new names of the users who were renamed or anonymized. */
export function observeRenames(
  applyNames: (tx: Transaction, names: NamesByUserId) => Promise<void>,
): Observer {
  return observeRecords('user', async (tx, changes) => {
    const names: NamesByUserId = new Map();
    for (const { previous, current } of changes) {
      if (previous && current && previous.displayName !== current.displayName)
        names.set(current.id, current.displayName);
    }
    if (names.size > 0) await applyNames(tx, names);
  });
}
