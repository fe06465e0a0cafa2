import { formatMegabytes, IMPORT_LIMITS, MEGABYTE } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { sumBy } from 'es-toolkit';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import type { ImportFile } from './import-file';

const DAMAGED_ARCHIVE = 'The file is a damaged or incomplete archive. Save or download it again.';

function toArchiveProblem(error: unknown): Problem {
  return error instanceof Problem ? error : new Problem('invalid', DAMAGED_ARCHIVE);
}

/** An xlsx or KMZ file. Nothing is extracted to disk. The caller must close it. */
export class Archive {
  private constructor(
    private readonly file: ImportFile,
    private readonly zipFile: ZipFile,
    private readonly entries: Map<string, Entry>,
  ) {}

  static async open(file: ImportFile): Promise<Archive> {
    let zipFile: ZipFile | undefined;
    try {
      zipFile = await openPromise(file.path, { lazyEntries: true, autoClose: false });
      if (zipFile.entryCount > IMPORT_LIMITS.archiveEntries)
        throw new Problem(
          'too_large',
          `The archive holds more than ${IMPORT_LIMITS.archiveEntries.toLocaleString('en')} files.`,
        );
      const entries = new Map<string, Entry>();
      for await (const entry of zipFile.eachEntry()) entries.set(entry.fileName, entry);
      return new Archive(file, zipFile, entries);
    } catch (error) {
      zipFile?.close();
      throw toArchiveProblem(error);
    }
  }

  listPaths(): string[] {
    return [...this.entries.keys()];
  }

  /** Goes by the declared sizes, which yauzl enforces while it reads. */
  assertMaxExpandedSize(paths: string[], maxBytes: number): void {
    const expandedBytes = sumBy(paths, (path) => this.entries.get(path)?.uncompressedSize ?? 0);
    if (expandedBytes > maxBytes)
      throw new Problem(
        'too_large',
        `The archive expands to more than ${formatMegabytes(maxBytes)}. Split it, or save a workbook as CSV.`,
      );
    if (expandedBytes > Math.max(MEGABYTE, this.file.size * IMPORT_LIMITS.expansionRatio))
      throw new Problem(
        'too_large',
        `The archive expands to more than ${IMPORT_LIMITS.expansionRatio} times its size. Unpack it, or save a workbook as CSV.`,
      );
  }

  readBlocks(path: string, maxBytes = IMPORT_LIMITS.expandedBytes): AsyncGenerator<Buffer> {
    const entry = this.entries.get(path);
    if (!entry) throw new Problem('invalid', DAMAGED_ARCHIVE);
    this.assertMaxExpandedSize([path], maxBytes);
    return this.#readEntry(entry);
  }

  close(): void {
    this.zipFile.close();
  }

  async *#readEntry(entry: Entry): AsyncGenerator<Buffer> {
    let checksum = 0;
    try {
      const stream = await this.zipFile.openReadStreamPromise(entry);
      for await (const block of this.file.trackBlocks(stream, entry.uncompressedSize)) {
        checksum = crc32(block, checksum);
        yield block;
      }
    } catch (error) {
      throw toArchiveProblem(error);
    }
    if (checksum !== entry.crc32) throw new Problem('invalid', DAMAGED_ARCHIVE);
  }
}
