import { OfflineManager, type OfflinePack } from '@maplibre/maplibre-react-native';
import { MAX_SAVED_ZOOM } from '@safety/core/maps/saved-areas';
import { noop } from 'es-toolkit';
import type { OfflineMaps, SavedMapArea } from './device';

/** `percentage` can reach 100 before the style has told MapLibre how many tiles there are. */
const MAX_UNFINISHED_PROGRESS = 0.99;

async function describePack(pack: OfflinePack): Promise<SavedMapArea> {
  const { state, percentage, completedResourceSize } = await pack.status();
  const { name } = pack.metadata;
  return {
    id: pack.id,
    name: typeof name === 'string' ? name : null,
    bounds: pack.bounds,
    sizeBytes: completedResourceSize,
    // Android's percentage is NaN until the style has loaded.
    progress: state === 'complete' ? 1 : Math.min(percentage / 100 || 0, MAX_UNFINISHED_PROGRESS),
  };
}

export function createOfflineMaps(): OfflineMaps {
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  async function deleteArea(id: string): Promise<void> {
    await OfflineManager.deletePack(id);
    OfflineManager.removeListener(id);
    notifyListeners();
  }

  return {
    listAreas: async () => Promise.all((await OfflineManager.getPacks()).map(describePack)),
    subscribeToAreas(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async saveArea({ name, bounds }, styleUrl) {
      const options = { mapStyle: styleUrl, bounds, minZoom: 0, maxZoom: MAX_SAVED_ZOOM, metadata: { name } };
      // MapLibre retries a failed request by itself, so errors need no listener.
      await OfflineManager.createPack(options, notifyListeners, noop);
      notifyListeners();
    },
    async resumeDownloads() {
      for (const pack of await OfflineManager.getPacks()) {
        if ((await pack.status()).state !== 'inactive') continue;
        await OfflineManager.addListener(pack.id, notifyListeners, noop);
        await pack.resume();
      }
    },
    deleteArea,
    async deleteAll() {
      for (const { id } of await OfflineManager.getPacks()) await deleteArea(id);
      await OfflineManager.clearAmbientCache();
    },
  };
}
