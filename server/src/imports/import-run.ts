import { describeExcessRows, IMPORT_LIMITS, MEGABYTE } from '@safety/core/imports/limits';
import type { ImportKind, ImportReport } from '@safety/core/imports/report';
import type { ImportProgress } from '@safety/core/imports/upload';
import { Problem } from '@safety/core/problem';
import { noop } from 'es-toolkit';
import { OPERATOR_USER_ID } from '../accounts/organizations';
import type { TaskAudit } from '../engine/writes/jobs';
import type { ImportFile } from '../formats/files/import-file';
import type { ImportEntry } from '../formats/import-entry';
import { loadImporter, type ImportContext, type Importer } from './importer';
import { KeyIndex } from './key-index';

/** An SOS waits for at most one chunk, which holds the organization's lock. */
const DEFAULT_CHUNK_SIZE = 500;
const MAX_CHUNK_BYTES = MEGABYTE / 2;
const MAX_SAMPLES = 10;
const MAX_NOTES = 200;
const MAX_ROWS_PER_NOTE = 10;

type ItemEntry = Extract<ImportEntry<unknown>, { item: unknown }>;

/** One import of one file: the flow that the console and the command line share. */
export class ImportRun {
  /** Grows while the import runs. */
  readonly report: ImportReport = {
    format: null,
    mapping: null,
    created: 0,
    updated: 0,
    unchanged: 0,
    rejected: [],
    notes: [],
    samples: [],
  };
  readonly #keyIndex = new KeyIndex();
  #itemCount = 0;
  #isAudited = false;

  constructor(
    private readonly kind: ImportKind,
    private readonly file: ImportFile,
    private readonly context: ImportContext & { dryRun: boolean },
  ) {}

  getProgress(): ImportProgress {
    const rowCount = this.#countAcceptedRows() + this.report.rejected.length;
    // The passes that check a file before its first row would make the fraction jump back.
    return { rowCount, fraction: rowCount > 0 ? this.file.readFraction : 0 };
  }

  /** Throws a `Problem` if the file as a whole is refused. */
  async execute(): Promise<ImportReport> {
    if (this.file.size === 0) throw new Problem('invalid', 'The file is empty.');
    this.file.assertMaxSize(IMPORT_LIMITS.fileBytes);
    try {
      await this.#importEntries(await loadImporter(this.context.engine, this.kind));
    } catch (error) {
      const savedCount = this.context.dryRun ? 0 : this.#countAcceptedRows();
      if (!(error instanceof Problem) || savedCount === 0) throw error;
      throw new Problem(
        error.code,
        `${error.message} The ${savedCount.toLocaleString('en')} rows before this point were saved, and importing again will not repeat them.`,
      );
    }
    this.report.rejected.sort((first, second) => first.row - second.row);
    return this.report;
  }

  /** Reads the next chunk while PostgreSQL writes the previous one. */
  async #importEntries(importer: Importer): Promise<void> {
    const { file, context } = this;
    const chunk: ItemEntry[] = [];
    let chunkStartFraction = 0;
    let pendingWrite = Promise.resolve();
    try {
      for await (const entry of importer.readEntries(file, context)) {
        if (!('item' in entry)) this.#recordEntry(entry);
        else if (this.#admitItem(importer, entry)) chunk.push(entry);

        const chunkBytes = (file.readFraction - chunkStartFraction) * file.size;
        if (chunk.length < (importer.chunkSize ?? DEFAULT_CHUNK_SIZE) && chunkBytes < MAX_CHUNK_BYTES)
          continue;
        await pendingWrite;
        file.signal?.throwIfAborted();
        chunkStartFraction = file.readFraction;
        await new Promise<void>((resolve) => {
          // Reading resumes once the statements are sent; any earlier, it would only delay them.
          pendingWrite = this.#writeChunk(importer, chunk.splice(0), () => setImmediate(resolve));
          // A failure is thrown where `pendingWrite` is awaited.
          pendingWrite.then(resolve, resolve);
        });
      }
    } finally {
      await pendingWrite;
    }
    await this.#writeChunk(importer, chunk);
  }

  #admitItem(importer: Importer, { row, item }: ItemEntry): boolean {
    this.#itemCount += 1;
    const maxCount = importer.maxItemCount ?? IMPORT_LIMITS.rows;
    if (this.#itemCount > maxCount) throw new Problem('too_large', describeExcessRows(maxCount));
    const key = importer.getKey?.(item);
    const earlierRow = key && this.#keyIndex.addKey(key.value, row);
    if (earlierRow)
      this.#recordEntry({ row, reason: `Duplicate of row ${earlierRow}, which has the same ${key.label}.` });
    return !earlierRow;
  }

  async #writeChunk(importer: Importer, entries: ItemEntry[], onStaged = noop): Promise<void> {
    if (entries.length === 0) return;
    const { engine, orgId, userId, dryRun } = this.context;
    const items = entries.map(({ item }) => item);
    const audit: TaskAudit = {
      userId: userId ?? OPERATOR_USER_ID,
      command: `imports.${this.kind}`,
      recordType: 'org',
      recordId: orgId,
    };
    const outcomes = await engine.writer.runTask(orgId, 'bulk', {
      // With the first chunk, so that an interrupted import is on record too.
      audit: dryRun || this.#isAudited ? undefined : audit,
      run: async (tx) => {
        const plan = await importer.planItems(tx, items, this.context);
        if (!dryRun) await plan.apply(tx);
        onStaged();
        return plan.outcomes;
      },
    });
    this.#isAudited = true;

    for (const [index, outcome] of outcomes.entries()) {
      const { row, item, notes = [] } = entries[index] as ItemEntry;
      if (typeof outcome === 'object') {
        this.#recordEntry({ row, ...outcome });
        continue;
      }
      this.report[outcome] += 1;
      for (const note of notes) this.#addNote(row, note);
      if (this.report.samples.length < MAX_SAMPLES)
        this.report.samples.push({ row, outcome, values: importer.describeItem(item) });
    }
  }

  #recordEntry(entry: Exclude<ImportEntry<unknown>, ItemEntry>): void {
    if ('note' in entry) this.#addNote(entry.row, entry.note);
    else if ('reason' in entry) this.report.rejected.push(entry);
    else Object.assign(this.report, entry);
    if (this.report.rejected.length > IMPORT_LIMITS.rejectedRows) {
      throw new Problem(
        'invalid',
        `More than ${IMPORT_LIMITS.rejectedRows.toLocaleString('en')} rows were rejected. The first: ${this.report.rejected[0]?.reason ?? ''}`,
      );
    }
  }

  #addNote(row: number | null, noteText: string): void {
    const { notes } = this.report;
    const isListed = notes.length < MAX_NOTES || notes.some(({ text }) => text === noteText);
    const text = isListed ? noteText : 'Further notes like those above are not listed.';
    const note = notes.find((candidate) => candidate.text === text) ?? {
      text,
      rowCount: 0,
      rows: [] as number[],
    };
    if (!notes.includes(note)) notes.push(note);
    if (row === null || note.rows.at(-1) === row) return;
    note.rowCount += 1;
    if (note.rows.length < MAX_ROWS_PER_NOTE) note.rows.push(row);
  }

  #countAcceptedRows(): number {
    return this.report.created + this.report.updated + this.report.unchanged;
  }
}
