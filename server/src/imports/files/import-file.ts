import { Problem } from '@safety/core/problem';
import { createReadStream } from 'node:fs';

export const MEGABYTE = 1024 * 1024;

/** Small enough that parsing one block never holds the event loop for long. */
const BLOCK_BYTES = 32 * 1024;

/** A file on disk, which an importer may read several times. */
export class ImportFile {
  /** How far the latest read has come, from 0 to 1. */
  readFraction = 0;

  constructor(
    readonly path: string,
    /** The name that the user knows the file by. */
    readonly name: string,
    readonly size: number,
  ) {}

  assertMaxSize(maxBytes: number): void {
    if (this.size > maxBytes)
      throw new Problem(
        'too_large',
        `The file is larger than ${maxBytes / MEGABYTE} MB. Split it into smaller files.`,
      );
  }

  async *readBlocks(): AsyncGenerator<Buffer> {
    const stream = createReadStream(this.path, { highWaterMark: BLOCK_BYTES });
    for await (const block of stream) {
      this.readFraction = stream.bytesRead / this.size;
      yield block as Buffer;
    }
  }
}
