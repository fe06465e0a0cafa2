import type { RecordType } from '@safety/core/records';
import { sumBy } from 'es-toolkit';
import type { View } from './view';

/** Calls `select` again only once a record of one of `inputTypes` has changed. */
export function createViewSelector<Result>(
  view: View,
  inputTypes: RecordType[],
  select: (view: View) => Result,
): () => Result {
  let cached: { changeCount: number; result: Result } | undefined;
  return () => {
    const changeCount = sumBy(inputTypes, (type) => view.countChanges(type));
    if (cached?.changeCount !== changeCount) cached = { changeCount, result: select(view) };
    return cached.result;
  };
}
