import { crc32 } from 'node:zlib';
import { RowError } from '../../../formats/row-error';
import type { SheetRow } from '../../../formats/sheets/sheet';
import { KeyIndex } from '../../key-index';
import type { RowIdentity } from './row-identity';

/** Within one file, only rows that are equal in every cell are duplicates. */
export class RepeatDetector {
  readonly #firstRowsById = new KeyIndex();
  readonly #checksumsByRow: number[] = [];
  readonly #repeatsByText = new KeyIndex();
  /** Only of the ids that occur more than once. */
  readonly #countsById = new Map<string, number>();

  constructor(private readonly rules: { allowsRepeatedIds: boolean }) {}

  /** Rejects a duplicate, and numbers an id that an earlier, different row has used. */
  distinguishRow({ number, cells }: SheetRow, identity: RowIdentity, notes: string[]): RowIdentity {
    const { externalId, key } = identity;
    const firstRow = this.#firstRowsById.addKey(externalId, number);
    // An identity without an id already covers every cell.
    const text = key === null ? cells.join('\0') : '';
    this.#checksumsByRow[number] = crc32(text);
    if (!firstRow) return identity;

    const equalsFirstRow = this.#checksumsByRow[number] === this.#checksumsByRow[firstRow];
    const equalRow = equalsFirstRow ? firstRow : this.#repeatsByText.addKey(text, number);
    if (equalRow) throw new RowError(`Duplicate of row ${equalRow}, which has the same value in every cell.`);
    if (!this.rules.allowsRepeatedIds)
      throw new RowError(`Duplicate of row ${firstRow}, which has the same id.`);

    const count = (this.#countsById.get(externalId) ?? 1) + 1;
    this.#countsById.set(externalId, count);
    notes.push('A row that repeats an id, but differs in another cell, is a separate incident.');
    return { externalId: `${externalId} (repeat ${count})`, key };
  }
}
