import type { RecordOf, RecordType } from '@safety/core/records';

/** A filtered and sorted list of records. `View.select` keeps its result for as long as this object lives. */
export interface RecordQuery<Type extends RecordType> {
  type: Type;
  isMatch: (record: RecordOf<Type>) => boolean;
  /** Must return 0 only for records with the same id. */
  compare: (first: RecordOf<Type>, second: RecordOf<Type>) => number;
  /** Set by `narrowQuery`. */
  parent?: RecordQuery<Type>;
}

/** By code unit, which suits ids and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** A query for a result whose order does not matter. */
export function createFilterQuery<Type extends RecordType>(
  type: Type,
  isMatch: RecordQuery<Type>['isMatch'],
): RecordQuery<Type> {
  return { type, isMatch, compare: (first, second) => compareStrings(first.id, second.id) };
}

/** The result is filtered from the parent's, so a new filter sorts nothing. */
export function narrowQuery<Type extends RecordType>(
  parent: RecordQuery<Type>,
  isMatch: RecordQuery<Type>['isMatch'],
): RecordQuery<Type> {
  return { ...parent, parent, isMatch: (record) => parent.isMatch(record) && isMatch(record) };
}

/** The records that match a query, updated without testing or sorting those that did not change. */
export class QueryResult<Type extends RecordType> {
  readonly #recordsById = new Map<string, RecordOf<Type>>();

  constructor(
    private readonly query: RecordQuery<Type>,
    /** In the query's order. Replaced, never mutated. */
    public records: readonly RecordOf<Type>[],
  ) {
    for (const record of records) this.#recordsById.set(record.id, record);
  }

  applyChanges(ids: string[], getRecord: (id: string) => RecordOf<Type> | undefined): void {
    let records: RecordOf<Type>[] | undefined;
    for (const id of ids) {
      const record = getRecord(id);
      const match = record && this.query.isMatch(record) ? record : undefined;
      const previousMatch = this.#recordsById.get(id);
      if (match === previousMatch) continue;
      records ??= this.records.slice();
      if (previousMatch) {
        records.splice(this.#findSortedIndex(records, previousMatch), 1);
        this.#recordsById.delete(id);
      }
      if (match) {
        records.splice(this.#findSortedIndex(records, match), 0, match);
        this.#recordsById.set(id, match);
      }
    }
    this.records = records ?? this.records;
  }

  /** Binary search for the index that `record` has, or would have, in `records`. */
  #findSortedIndex(records: RecordOf<Type>[], record: RecordOf<Type>): number {
    let [low, high] = [0, records.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.query.compare(records[middle] as RecordOf<Type>, record) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
