import { PHOTO_SIZES, type PhotoSize } from '@safety/core/incidents/photos';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { Problem } from '@safety/core/problem';
import { mkdir, open, readFile, rm, statfs } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { hasErrorCode } from '../../error-code';
import type { PhotoImages } from './process-photo';

/** Photos leave this much free, because the database may be on the same disk. */
const RESERVED_BYTES = 256 * 1024 * 1024;

export interface StoredPhoto {
  orgId: string;
  incidentId: string;
  /** An entry of `Incident.photoUrls`. */
  url: string;
}

function createStorageFullProblem(): Problem {
  return new Problem('storage_full', incidentRefusals.storageFull);
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

/** The photos on disk: `ORG/IN/INCIDENT.PHOTO.SIZE.jpg`, where `IN` is the start of the incident's id. */
export class PhotoFiles {
  constructor(
    private readonly rootDirectory: string,
    private readonly reservedBytes = RESERVED_BYTES,
  ) {}

  /** The files survive a power failure once this resolves. */
  async write(photo: StoredPhoto, images: PhotoImages): Promise<void> {
    const directory = dirname(this.#getPath(photo, 'full'));
    try {
      await mkdir(directory, { recursive: true, mode: 0o750 });
      const { bavail, bsize } = await statfs(directory);
      if (bavail * bsize < this.reservedBytes) throw createStorageFullProblem();
      for (const size of PHOTO_SIZES) await writeFileAtomic(this.#getPath(photo, size), images[size]);
      await syncDirectory(directory);
    } catch (error) {
      throw hasErrorCode(error, 'ENOSPC', 'EDQUOT') ? createStorageFullProblem() : error;
    }
  }

  /** Null if the file does not exist. */
  async read(photo: StoredPhoto, size: PhotoSize): Promise<Buffer | null> {
    try {
      return await readFile(this.#getPath(photo, size));
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT')) return null;
      throw error;
    }
  }

  async remove(photo: StoredPhoto): Promise<void> {
    for (const size of PHOTO_SIZES) await rm(this.#getPath(photo, size), { force: true });
  }

  #getPath({ orgId, incidentId, url }: StoredPhoto, size: PhotoSize): string {
    const fileName = `${incidentId}.${posix.basename(url)}.${size}.jpg`;
    return join(this.rootDirectory, orgId, incidentId.slice(0, 2), fileName);
  }
}
