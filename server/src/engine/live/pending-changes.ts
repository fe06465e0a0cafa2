import type { Viewer } from '@safety/core/viewer';

/** One change, shared by all the sockets that get it. */
export interface LiveChange {
  /** The same for every change to one record. */
  key: string;
  seq: number;
  isCritical: boolean;
  serialize(viewer: Viewer): string;
}

interface PendingChange {
  /** Of the earliest unsent change that `change` has replaced. */
  firstSeq: number;
  change: LiveChange;
}

/** What one socket has yet to be sent: the latest change to each record, critical ones first. */
export class PendingChanges {
  readonly #critical = new Map<string, PendingChange>();
  readonly #ordinary = new Map<string, PendingChange>();

  get size(): number {
    return this.#critical.size + this.#ordinary.size;
  }

  /** Every change before this sequence number has been taken or replaced. Infinity if none is pending. */
  get firstSeq(): number {
    const [critical] = this.#critical.values();
    const [ordinary] = this.#ordinary.values();
    return Math.min(critical?.firstSeq ?? Infinity, ordinary?.firstSeq ?? Infinity);
  }

  /** Call in order of `seq`. A record keeps its turn, so one that changes often is not starved. */
  add(change: LiveChange): void {
    const { key, seq } = change;
    // The end of an SOS must not take its unsent acknowledgement to the back of a flood.
    const isCritical = change.isCritical || this.#critical.has(key);
    const lane = isCritical ? this.#critical : this.#ordinary;
    (isCritical ? this.#ordinary : this.#critical).delete(key);
    lane.set(key, { firstSeq: lane.get(key)?.firstSeq ?? seq, change });
  }

  takeNext(): LiveChange | undefined {
    const lane = this.#critical.size > 0 ? this.#critical : this.#ordinary;
    const [next] = lane.values();
    if (next) lane.delete(next.change.key);
    return next?.change;
  }

  removeUpTo(seq: number): void {
    for (const lane of [this.#critical, this.#ordinary]) {
      for (const [key, { change }] of lane) if (change.seq <= seq) lane.delete(key);
    }
  }
}
