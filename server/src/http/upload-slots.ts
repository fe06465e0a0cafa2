import { Problem } from '@safety/core/problem';
import { SECOND_MS, type CancelTimeout, type Clock } from '@safety/core/time';
import { groupBy, maxBy, sumBy } from 'es-toolkit';

/** The large bodies that one process, and one user on it, may have in flight. */
export const BODY_BUDGET_BYTES = { total: 128 * 1024 * 1024, perUser: 32 * 1024 * 1024 };
/** About 4 kbit/s, a twelfth of the slowest link that the app is built for. */
export const MIN_UPLOAD_PROGRESS = { bytes: 16 * 1024, intervalMs: 30 * SECOND_MS };

export interface Upload {
  userId: string;
  /** The memory that its body can occupy. */
  reservedBytes: number;
  /** Increases as the body arrives. */
  countReceivedBytes(): number;
  isComplete(): boolean;
  abort(): void;
}

const sumReservedBytes = (uploads: Upload[]): number => sumBy(uploads, ({ reservedBytes }) => reservedBytes);

/** Caps the memory that request bodies can occupy, and keeps slow senders from holding it. */
export class UploadSlots {
  readonly #progressTimeouts = new Map<Upload, CancelTimeout>();

  constructor(private readonly clock: Clock) {}

  /** Throws a `Problem` if there is no room. Call `release` when the request ends. */
  reserve(upload: Upload): void {
    const userBytes = sumReservedBytes([
      upload,
      ...this.#listUploads().filter(({ userId }) => userId === upload.userId),
    ]);
    if (userBytes > BODY_BUDGET_BYTES.perUser)
      throw new Problem('rate_limited', 'You have too many uploads in progress. Try again when they finish.');

    while (sumReservedBytes([upload, ...this.#listUploads()]) > BODY_BUDGET_BYTES.total) {
      const evicted = this.#findUploadOfLargerUser(userBytes);
      if (!evicted)
        throw new Problem('unavailable', 'The server has too many uploads in progress. Try again shortly.');
      this.#abort(evicted);
    }
    this.#watchProgress(upload);
  }

  release(upload: Upload): void {
    this.#progressTimeouts.get(upload)?.();
    this.#progressTimeouts.delete(upload);
  }

  #listUploads(): Upload[] {
    return [...this.#progressTimeouts.keys()];
  }

  /** The newest unfinished upload of the user who holds the most, if that is more than `userBytes`. */
  #findUploadOfLargerUser(userBytes: number): Upload | undefined {
    const unfinished = this.#listUploads().filter((upload) => !upload.isComplete());
    const largestShare =
      maxBy(Object.values(groupBy(unfinished, ({ userId }) => userId)), sumReservedBytes) ?? [];
    // Someone with a single upload is never displaced, or a large photo might never get through.
    return largestShare.length > 1 && sumReservedBytes(largestShare) > userBytes
      ? largestShare.at(-1)
      : undefined;
  }

  #watchProgress(upload: Upload): void {
    const expectedBytes = upload.countReceivedBytes() + MIN_UPLOAD_PROGRESS.bytes;
    const checkProgress = (): void => {
      if (upload.isComplete()) return;
      if (upload.countReceivedBytes() >= expectedBytes) this.#watchProgress(upload);
      else this.#abort(upload);
    };
    this.#progressTimeouts.set(upload, this.clock.setTimeout(checkProgress, MIN_UPLOAD_PROGRESS.intervalMs));
  }

  #abort(upload: Upload): void {
    this.release(upload);
    upload.abort();
  }
}
