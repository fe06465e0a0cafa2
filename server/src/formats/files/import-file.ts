import { describeOversizedFile, IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { decodeText } from './text';

/** Small enough that parsing one block never holds the event loop for long. */
const BLOCK_BYTES = 16 * 1024;

/** Matched against the first bytes as Latin-1, after any UTF-8 byte order mark and white space. */
const SIGNATURES = {
  zip: /^PK\p{Cc}{2}/u,
  xls: /^\xD0\xCF.\xE0/,
  xml: /^(?:\xFF\xFE|\xFE\xFF\0)?</,
  json: /^(?:\{|\[\s*[{[\]])/,
};

export type FileSyntax = keyof typeof SIGNATURES | 'text';

/** Goes by content, because file extensions are often wrong. */
export function detectSyntax(firstBlock: Buffer): FileSyntax {
  const start = firstBlock.toString('latin1').replace(/^(?:\xEF\xBB\xBF)?\s*/, '');
  const match = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start));
  return (match?.[0] ?? 'text') as FileSyntax;
}

/** A file on disk, which an importer may read several times. */
export class ImportFile {
  /** How far the latest read has come, from 0 to 1. */
  readFraction = 0;

  constructor(
    readonly path: string,
    /** The name that the user knows the file by. */
    readonly name: string,
    readonly size: number,
    /** Once it is aborted, reading throws its reason. */
    readonly signal?: AbortSignal,
  ) {}

  assertMaxSize(maxBytes: number): void {
    if (this.size > maxBytes) throw new Problem('too_large', describeOversizedFile(maxBytes));
  }

  readBlocks(): AsyncGenerator<Buffer> {
    return this.trackBlocks(createReadStream(this.path, { highWaterMark: BLOCK_BYTES }), this.size);
  }

  readText(): AsyncGenerator<string> {
    return decodeText(this.readBlocks());
  }

  /** Passes on the blocks of this file, or of a file archived in it, and updates `readFraction`. */
  async *trackBlocks(blocks: AsyncIterable<Buffer>, totalBytes: number): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for await (const block of blocks) {
      this.signal?.throwIfAborted();
      byteCount += block.length;
      this.readFraction = byteCount / totalBytes;
      yield block;
    }
  }

  async detectSyntax(): Promise<FileSyntax> {
    for await (const block of this.readBlocks()) return detectSyntax(block);
    return 'text';
  }
}

/** Streams `blocks` to a private temporary file, which exists until `work` has settled. */
export async function runWithTemporaryFile<Result>(
  { blocks, name, signal }: { blocks: AsyncIterable<Buffer>; name: string; signal?: AbortSignal },
  work: (file: ImportFile) => Promise<Result>,
): Promise<Result> {
  let size = 0;
  async function* limitSize(): AsyncGenerator<Buffer> {
    for await (const block of blocks) {
      size += block.length;
      if (size > IMPORT_LIMITS.fileBytes)
        throw new Problem('too_large', describeOversizedFile(IMPORT_LIMITS.fileBytes));
      yield block;
    }
  }

  const directory = await mkdtemp(join(tmpdir(), 'safety-import-'));
  try {
    const path = join(directory, 'upload');
    await pipeline(limitSize, createWriteStream(path));
    return await work(new ImportFile(path, name, size, signal));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
