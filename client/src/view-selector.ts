import type { RecordType } from '@safety/core/records';
import type { View } from './view';

/** Calls `select` again only once a record of one of `inputTypes` has changed. */
export function createViewSelector<Result>(
  view: View,
  inputTypes: RecordType[],
  select: (view: View) => Result,
): () => Result {
  let cached: { lists: unknown[]; result: Result } | undefined;
  return () => {
    const lists = inputTypes.map((type) => view.list(type));
    if (!cached?.lists.every((list, index) => list === lists[index]))
      cached = { lists, result: select(view) };
    return cached.result;
  };
}
