import { listQueuedPhotos } from '@safety/client/incidents/queued-reports';
import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { useOutboxEntries, useSession } from '@safety/client/react/session-hooks';
import { formatPhotoUrl, formatThumbnailUrl, type PhotoSize } from '@safety/core/incidents/photos';
import type { Incident } from '@safety/core/incidents/records';

export interface IncidentPhoto {
  uris: Record<PhotoSize, string>;
  headers?: Record<string, string>;
  /** Set until the server has the photo. */
  entry?: OutboxEntry;
}

/** The server's photos, followed by those still in this phone's outbox. */
export function useIncidentPhotos({ id, photoUrls }: Incident): IncidentPhoto[] {
  const { api } = useSession();
  const uploadedPhotos = photoUrls.map((url) => ({
    uris: { full: api.serverUrl + url, thumbnail: api.serverUrl + formatThumbnailUrl(url) },
    headers: api.getAuthorizationHeaders(),
  }));
  const queuedPhotos = listQueuedPhotos(useOutboxEntries(), id)
    .filter((photo) => !photoUrls.includes(formatPhotoUrl({ id, photoId: photo.id })))
    .map(({ uri, entry }) => ({ uris: { full: uri, thumbnail: uri }, entry }));
  return [...uploadedPhotos, ...queuedPhotos];
}
