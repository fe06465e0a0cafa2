import { hash } from 'node:crypto';

/** Two words of the key's hash, then the row number. */
const WORDS_PER_SLOT = 3;
const INITIAL_SLOT_COUNT = 1024;
const MAX_LOAD_FACTOR = 0.8;

/** The offset of the slot that holds this hash, or else of the empty slot where it belongs. */
function findOffset(words: Uint32Array, high: number, low: number): number {
  let offset = (high * WORDS_PER_SLOT) % words.length;
  while (words[offset + 2] && (words[offset] !== high || words[offset + 1] !== low))
    offset = (offset + WORDS_PER_SLOT) % words.length;
  return offset;
}

function writeSlot(words: Uint32Array, offset: number, high: number, low: number, row: number): void {
  words[offset] = high;
  words[offset + 1] = low;
  words[offset + 2] = row;
}

/**
 * The row in which each key first occurred. An open-addressing table of 64-bit hashes,
 * because a `Map` of a million keys would take over 100 MB. This takes 25 MB.
 */
export class KeyIndex {
  #words = new Uint32Array(INITIAL_SLOT_COUNT * WORDS_PER_SLOT);
  #keyCount = 0;

  /** Returns the earlier row with this key, or else records `row`, which must be 1 or more, and returns null. */
  addKey(key: string, row: number): number | null {
    const digest = hash('sha256', key);
    const high = Number.parseInt(digest.slice(0, 8), 16);
    const low = Number.parseInt(digest.slice(8, 16), 16);
    const offset = findOffset(this.#words, high, low);
    const earlierRow = this.#words[offset + 2];
    if (earlierRow) return earlierRow;
    writeSlot(this.#words, offset, high, low, row);
    this.#keyCount += 1;
    if (this.#keyCount * WORDS_PER_SLOT > this.#words.length * MAX_LOAD_FACTOR) this.#doubleCapacity();
    return null;
  }

  #doubleCapacity(): void {
    const words = new Uint32Array(this.#words.length * 2);
    for (let offset = 0; offset < this.#words.length; offset += WORDS_PER_SLOT) {
      const high = this.#words[offset] ?? 0;
      const low = this.#words[offset + 1] ?? 0;
      const row = this.#words[offset + 2];
      if (row) writeSlot(words, findOffset(words, high, low), high, low, row);
    }
    this.#words = words;
  }
}
