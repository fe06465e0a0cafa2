import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { hash } from 'node:crypto';

/** Two words of the key's hash, then the row number. */
const WORDS_PER_SLOT = 3;
const SLOT_COUNT = Math.ceil(IMPORT_LIMITS.rows * 1.25);

/**
 * The row in which each key first occurred. An open-addressing table of 64-bit hashes,
 * because a `Map` of a million keys would take over 100 MB. This takes 22 MB at most.
 */
export class KeyIndex {
  readonly #words = new Uint32Array(SLOT_COUNT * WORDS_PER_SLOT);

  /** Returns the earlier row with this key, or else records `row`, which must be 1 or more, and returns null. */
  addKey(key: string, row: number): number | null {
    const digest = hash('sha256', key);
    const high = Number.parseInt(digest.slice(0, 8), 16);
    const low = Number.parseInt(digest.slice(8, 16), 16);
    for (let slot = high % SLOT_COUNT; ; slot = (slot + 1) % SLOT_COUNT) {
      const offset = slot * WORDS_PER_SLOT;
      const earlierRow = this.#words[offset + 2];
      if (!earlierRow) {
        this.#words.set([high, low, row], offset);
        return null;
      }
      if (this.#words[offset] === high && this.#words[offset + 1] === low) return earlierRow;
    }
  }
}
