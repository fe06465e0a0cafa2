import type { Priority } from './jobs';

const MAX_JOBS_PER_BATCH = 32;

/** One organization's waiting jobs: by priority, then in order of arrival. */
export class JobQueue<Item> {
  readonly #items: Record<Priority, Item[]> = {
    sos: [],
    safety: [],
    deadline: [],
    routine: [],
    photos: [],
    bulk: [],
  };

  #wasLastBatchSos = false;

  add(priority: Priority, item: Item): void {
    this.#items[priority].push(item);
  }

  count(priority: Priority): number {
    return this.#items[priority].length;
  }

  /** An SOS never shares a batch with slower work, and a bulk job always runs alone. */
  takeBatch(): Item[] {
    // Taking turns keeps a stream of SOS writes from starving check-ins and deadlines.
    const mustYield = this.#wasLastBatchSos && this.count('safety') + this.count('deadline') > 0;
    this.#wasLastBatchSos = this.count('sos') > 0 && !mustYield;
    if (this.#wasLastBatchSos) return this.#items.sos.splice(0, MAX_JOBS_PER_BATCH);

    const batch: Item[] = [];
    for (const priority of ['safety', 'deadline', 'routine', 'photos'] as const) {
      // At least one of each, so that a flood at one priority starves no other.
      batch.push(...this.#items[priority].splice(0, Math.max(1, MAX_JOBS_PER_BATCH - batch.length)));
    }
    return batch.length > 0 ? batch : this.#items.bulk.splice(0, 1);
  }
}
