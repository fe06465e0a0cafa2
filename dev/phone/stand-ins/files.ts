import type { Files } from '@safety/client/incidents/photo-storage';
import { createMissingFileProblem } from '@safety/phone/device/missing-file';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { v4 as createUuid } from 'uuid';

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
}

const DOCUMENTS_URI = 'file:///documents/';

const getDirectoryUri = (directory: string): string => `${DOCUMENTS_URI}${directory}/`;

/** Durable files live in IndexedDB. Temporary ones live in memory, so a relaunch deletes them. */
export class BrowserFiles implements Files {
  readonly #temporaryFiles = new Map<string, Blob>();
  readonly #database: Promise<IDBPDatabase<Schema>>;

  constructor(phoneName: string) {
    this.#database = openDB<Schema>(`files.${phoneName}`, 1, {
      upgrade: (database) => void database.createObjectStore('files'),
    });
  }

  writeTemporaryFile(content: Blob): string {
    const uri = `file:///tmp/${createUuid()}.jpg`;
    this.#temporaryFiles.set(uri, content);
    return uri;
  }

  async readFile(uri: string): Promise<Blob> {
    const content = this.#temporaryFiles.get(uri) ?? (await (await this.#database).get('files', uri));
    if (!content) throw createMissingFileProblem();
    return content;
  }

  async persist(temporaryUri: string, directory: string): Promise<string> {
    const uri = `${getDirectoryUri(directory)}${createUuid()}.jpg`;
    await (await this.#database).put('files', await this.readFile(temporaryUri), uri);
    return uri;
  }

  async list(directory: string): Promise<string[]> {
    const uris = await (await this.#database).getAllKeys('files');
    return uris.filter((uri) => uri.startsWith(getDirectoryUri(directory)));
  }

  async removeDirectories(prefix: string): Promise<void> {
    const uris = await (await this.#database).getAllKeys('files');
    for (const uri of uris) if (uri.startsWith(DOCUMENTS_URI + prefix)) await this.remove(uri);
  }

  async remove(uri: string): Promise<void> {
    this.#temporaryFiles.delete(uri);
    await (await this.#database).delete('files', uri);
  }
}
