import type { RecordOf, RecordType } from '@safety/core/records';

/** `previous` is undefined for a new record and `current` for a removed one. */
export interface RecordChange<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  previous: RecordOf<Type> | undefined;
  current: RecordOf<Type> | undefined;
}

/** The points against which changes are measured. */
const BASELINES = ['logged', 'flushed', 'observed'] as const;
type Baseline = (typeof BASELINES)[number];

interface Slot {
  record: unknown;
}

/** The records that a batch has read or written, and what changed since each baseline. */
export class IdentityMap {
  readonly #slotsByType: Partial<Record<RecordType, Map<string, Slot>>> = {};
  readonly #changes: Record<Baseline, Map<Slot, RecordChange>> = {
    logged: new Map(),
    flushed: new Map(),
    observed: new Map(),
  };

  isLoaded(type: RecordType, id: string): boolean {
    return this.#slotsByType[type]?.has(id) ?? false;
  }

  get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.#slotsByType[type]?.get(id)?.record as RecordOf<Type> | undefined;
  }

  /** Notes what the database holds; undefined notes that the record does not exist. */
  markLoaded<Type extends RecordType>(type: Type, id: string, record: RecordOf<Type> | undefined): void {
    this.#getOrCreateSlot(type, id, record);
  }

  set<Type extends RecordType>(type: Type, id: string, record: RecordOf<Type> | undefined): void {
    const previous = this.get(type, id);
    const slot = this.#getOrCreateSlot(type, id, record);
    slot.record = record;
    for (const baseline of BASELINES) {
      const change = this.#changes[baseline].get(slot);
      if (change) change.current = record;
      else this.#changes[baseline].set(slot, { type, id, previous, current: record });
    }
  }

  /** Returns the net changes since `baseline`, and moves that baseline to now. */
  takeChanges(baseline: Baseline): RecordChange[] {
    const changes = [...this.#changes[baseline].values()];
    this.#changes[baseline].clear();
    return changes.filter(({ previous, current }) => previous !== current);
  }

  #getOrCreateSlot(type: RecordType, id: string, initialRecord: unknown): Slot {
    const slots = (this.#slotsByType[type] ??= new Map<string, Slot>());
    const slot = slots.get(id) ?? { record: initialRecord };
    slots.set(id, slot);
    return slot;
  }
}
