import type { Engine } from '../../engine/engine';
import type { ReadTransaction } from '../../engine/writes/transaction';

declare module '../../engine/feature' {
  interface Feature {
    /** Those of the incidents or places in `recordIds` that the feature refers to. Undoing an import keeps them. */
    findLinkedIds?: (tx: ReadTransaction, recordIds: string[]) => Promise<string[]>;
  }
}

export async function findLinkedIds(
  { features }: Engine,
  tx: ReadTransaction,
  recordIds: string[],
): Promise<Set<string>> {
  const linkedIds: string[] = [];
  for (const feature of features) linkedIds.push(...((await feature.findLinkedIds?.(tx, recordIds)) ?? []));
  return new Set(linkedIds);
}
