import type { MapArea, OfflineMaps, SavedMapArea, Unsubscribe } from '@safety/phone/device/device';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { v4 as createUuid } from 'uuid';
import type { Handset } from '../handset';
import { listAreaUrls, type DownloadStyle } from './area-resources';

/** Owns the resources that a map has drawn. */
const AMBIENT_OWNER = 'ambient';

type StoredArea = SavedMapArea & { styleUrl: string };

interface Schema extends DBSchema {
  areas: { key: string; value: StoredArea };
  resources: {
    key: [owner: string, url: string];
    value: { owner: string; url: string; bytes: ArrayBuffer };
    indexes: { url: string };
  };
}

/** IndexedDB in place of MapLibre Native's offline database. */
export class BrowserOfflineMaps implements OfflineMaps {
  readonly #database: Promise<IDBPDatabase<Schema>>;
  readonly #listeners = new Set<() => void>();
  readonly #downloads = new Map<string, AbortController>();

  constructor(private readonly handset: Handset) {
    this.#database = openDB<Schema>(`maps.${handset.name}`, 1, {
      upgrade(database) {
        database.createObjectStore('areas', { keyPath: 'id' });
        database.createObjectStore('resources', { keyPath: ['owner', 'url'] }).createIndex('url', 'url');
      },
    });
  }

  /** Loads a resource for a map: from the network, or else from what is stored. */
  async loadResource(url: string, signal: AbortSignal): Promise<ArrayBuffer> {
    try {
      return await this.#storeResource(AMBIENT_OWNER, url, signal);
    } catch (error) {
      const resource = await (await this.#database).getFromIndex('resources', 'url', url);
      if (!resource) throw error;
      return resource.bytes;
    }
  }

  async listAreas(): Promise<SavedMapArea[]> {
    return (await this.#database).getAll('areas');
  }

  subscribeToAreas(listener: () => void): Unsubscribe {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  async saveArea(area: MapArea, styleUrl: string): Promise<void> {
    await this.#putArea({ ...area, id: createUuid(), sizeBytes: 0, progress: 0, styleUrl });
    await this.resumeDownloads();
  }

  async resumeDownloads(): Promise<void> {
    if (!this.handset.state.drawsMaps) return;
    for (const area of await (await this.#database).getAll('areas')) {
      if (area.progress === 1 || this.#downloads.has(area.id)) continue;
      const controller = new AbortController();
      this.#downloads.set(area.id, controller);
      // A failed download stays incomplete until the next call.
      void this.#downloadArea(area, controller.signal)
        .catch(console.warn)
        .finally(() => this.#downloads.delete(area.id));
    }
  }

  async deleteArea(id: string): Promise<void> {
    this.#downloads.get(id)?.abort();
    const database = await this.#database;
    await Promise.all([
      database.delete('areas', id),
      database.delete('resources', IDBKeyRange.bound([id], [id, []])),
    ]);
    for (const listener of this.#listeners) listener();
  }

  async deleteAll(): Promise<void> {
    for (const { id } of await this.listAreas()) await this.deleteArea(id);
    await (await this.#database).clear('resources');
  }

  async #downloadArea(area: StoredArea, signal: AbortSignal): Promise<void> {
    const style = (await (await this.#fetchResource(area.styleUrl, signal)).json()) as DownloadStyle;
    const urls = listAreaUrls(style, area.bounds);
    let sizeBytes = 0;
    for (const [index, url] of urls.entries()) {
      sizeBytes += (await this.#storeResource(area.id, url, signal)).byteLength;
      signal.throwIfAborted();
      await this.#putArea({ ...area, sizeBytes, progress: (index + 1) / urls.length });
    }
  }

  async #putArea(area: StoredArea): Promise<void> {
    await (await this.#database).put('areas', area);
    for (const listener of this.#listeners) listener();
  }

  async #storeResource(owner: string, url: string, signal: AbortSignal): Promise<ArrayBuffer> {
    const bytes = await (await this.#fetchResource(url, signal)).arrayBuffer();
    await (await this.#database).put('resources', { owner, url, bytes });
    return bytes;
  }

  async #fetchResource(url: string, signal: AbortSignal): Promise<Response> {
    if (!this.handset.state.isOnline) throw new Error('The handset is offline');
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    return response;
  }
}
