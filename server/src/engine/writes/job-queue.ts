import { PRIORITIES, type Priority } from './jobs';

const MAX_JOBS_PER_BATCH = 64;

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

  add(priority: Priority, item: Item): void {
    this.#items[priority].push(item);
  }

  count(priority: Priority): number {
    return this.#items[priority].length;
  }

  /** An SOS never shares a batch with slower work, and a bulk job always runs alone. */
  takeBatch(): Item[] {
    if (this.count('sos') > 0) return this.#items.sos.splice(0, MAX_JOBS_PER_BATCH);
    const batch: Item[] = [];
    for (const priority of PRIORITIES) {
      if (priority !== 'bulk')
        batch.push(...this.#items[priority].splice(0, MAX_JOBS_PER_BATCH - batch.length));
    }
    return batch.length > 0 ? batch : this.#items.bulk.splice(0, 1);
  }
}
