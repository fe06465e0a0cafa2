import type { Files } from '@safety/client/incidents/photo-storage';
import { createMissingFileProblem } from '@safety/phone/device/missing-file';
import { createStore, del, get, keys, set, type UseStore } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

const getDirectoryUri = (directory: string): string => `file:///documents/${directory}/`;

/** Durable files live in IndexedDB. Temporary ones live in memory, so a relaunch deletes them. */
export class BrowserFiles implements Files {
  readonly #temporaryFiles = new Map<string, Blob>();
  readonly #durableFiles: UseStore;

  constructor(phoneName: string) {
    this.#durableFiles = createStore(`files.${phoneName}`, 'files');
  }

  writeTemporaryFile(content: Blob): string {
    const uri = `file:///tmp/${createUuid()}.jpg`;
    this.#temporaryFiles.set(uri, content);
    return uri;
  }

  async readFile(uri: string): Promise<Blob> {
    const content = this.#temporaryFiles.get(uri) ?? (await get<Blob>(uri, this.#durableFiles));
    if (!content) throw createMissingFileProblem();
    return content;
  }

  async persist(temporaryUri: string, directory: string): Promise<string> {
    const uri = `${getDirectoryUri(directory)}${createUuid()}.jpg`;
    await set(uri, await this.readFile(temporaryUri), this.#durableFiles);
    return uri;
  }

  async list(directory: string): Promise<string[]> {
    const uris = await keys<string>(this.#durableFiles);
    return uris.filter((uri) => uri.startsWith(getDirectoryUri(directory)));
  }

  remove(uri: string): Promise<void> {
    this.#temporaryFiles.delete(uri);
    return del(uri, this.#durableFiles);
  }
}
