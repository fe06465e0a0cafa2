import { randomUUID } from 'node:crypto';
import { describeExcessRows, IMPORT_LIMITS, MEGABYTE } from '@safety/core/imports/limits';
import type { ImportKind, ImportReport } from '@safety/core/imports/report';
import type { ImportProgress } from '@safety/core/imports/upload';
import { Problem } from '@safety/core/problem';
import { noop } from 'es-toolkit';
import { OPERATOR_USER_ID } from '../accounts/organizations';
import { runWithSessionLock } from '../database/session-lock';
import type { TaskAudit } from '../engine/writes/jobs';
import type { ImportFile } from '../formats/files/import-file';
import { saveImportChunk } from './history/save-import';
import { loadImporter, type ImportContext, type Importer } from './importer';
import { KeyIndex } from './key-index';
import { assertOptionsApply } from './options';
import { ReportBuilder, type ItemEntry } from './report-builder';

/** An SOS waits for at most one chunk, which holds the organization's lock. */
const DEFAULT_CHUNK_SIZE = 500;
const MAX_CHUNK_BYTES = MEGABYTE / 2;

/** One import of one file: the flow that the console and the command line share. */
export class ImportRun {
  /** Grows while the import runs. */
  readonly report: ImportReport;
  readonly #id = randomUUID();
  readonly #builder: ReportBuilder;
  readonly #keyIndex = new KeyIndex();
  #itemCount = 0;

  constructor(
    private readonly kind: ImportKind,
    private readonly file: ImportFile,
    private readonly context: ImportContext & { dryRun: boolean },
  ) {
    this.#builder = new ReportBuilder(context.options);
    this.report = this.#builder.report;
  }

  getProgress(): ImportProgress {
    const rowCount = this.#builder.countAcceptedRows() + this.report.rejected.length;
    // The passes that check a file before its first row would make the fraction jump back.
    return { rowCount, fraction: rowCount > 0 ? this.file.readFraction : 0 };
  }

  /** Throws a `Problem` if the file as a whole is refused. */
  async execute(): Promise<ImportReport> {
    if (this.file.size === 0) throw new Problem('invalid', 'The file is empty.');
    this.file.assertMaxSize(IMPORT_LIMITS.fileBytes);
    const importer = await loadImporter(this.context.engine, this.kind);
    assertOptionsApply(this.context.options, importer.optionNames, `an import of ${this.kind}`);
    const { engine, orgId, dryRun } = this.context;
    // An import recognizes its source by what is stored when it starts, so two at once could double or overwrite rows.
    const lock = { url: engine.database.url, name: `import:${orgId}`, signal: this.file.signal };
    const importEntries = (): Promise<void> => this.#importEntries(importer);
    try {
      await (dryRun ? importEntries() : runWithSessionLock(lock, importEntries));
    } catch (error) {
      const savedCount = dryRun ? 0 : this.#builder.countAcceptedRows();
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
      for await (const entries of importer.readEntries(file, context)) {
        for (const entry of entries) {
          if (!('item' in entry)) this.#builder.addEntry(entry);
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
      this.#builder.addEntry({
        row,
        reason: `Duplicate of row ${earlierRow}, which has the same ${key.label}.`,
      });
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
    const summary = { id: this.#id, kind: this.kind, fileName: this.file.name, userId, report: this.report };
    const plan = await engine.writer.runTask(orgId, 'bulk', {
      // With the first chunk, so that an interrupted import is on record too.
      audit: dryRun || this.report.importId ? undefined : audit,
      run: async (tx) => {
        const chunkPlan = await importer.planItems(tx, items, this.context);
        if (!dryRun) {
          await saveImportChunk(tx, summary, chunkPlan);
          await chunkPlan.apply(tx);
        }
        onStaged();
        return chunkPlan;
      },
    });
    if (!dryRun) this.report.importId = this.#id;
    this.#builder.addPlan(entries, plan, (item) => importer.describeItem(item));
  }
}
