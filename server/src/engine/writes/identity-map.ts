import type { RecordOf, RecordType } from '@safety/core/records';

/** `previous` is undefined for a new record and `current` for a removed one. */
export interface RecordChange<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  previous: RecordOf<Type> | undefined;
  current: RecordOf<Type> | undefined;
}

/** The points against which changes are measured. */
type Baseline = 'committed' | 'flushed' | 'observed';

/** The records that a batch has read or written, and what changed since each baseline. */
export class IdentityMap {
  readonly #records = new Map<string, unknown>();
  readonly #changes: Record<Baseline, Map<string, RecordChange>> = {
    committed: new Map(),
    flushed: new Map(),
    observed: new Map(),
  };

  isLoaded(type: RecordType, id: string): boolean {
    return this.#records.has(type + id);
  }

  get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.#records.get(type + id) as RecordOf<Type> | undefined;
  }

  /** Notes what the database holds; undefined notes that the record does not exist. */
  markLoaded<Type extends RecordType>(type: Type, id: string, record: RecordOf<Type> | undefined): void {
    if (!this.isLoaded(type, id)) this.#records.set(type + id, record);
  }

  set<Type extends RecordType>(type: Type, id: string, record: RecordOf<Type> | undefined): void {
    const key = type + id;
    const previous = this.get(type, id);
    this.#records.set(key, record);
    for (const changes of Object.values(this.#changes)) {
      const change = changes.get(key);
      if (change) change.current = record;
      else changes.set(key, { type, id, previous, current: record });
    }
  }

  /** Returns the net changes since `baseline`, and moves that baseline to now. */
  takeChanges(baseline: Baseline): RecordChange[] {
    const changes = [...this.#changes[baseline].values()];
    this.#changes[baseline].clear();
    return changes.filter(({ previous, current }) => previous !== current);
  }
}
