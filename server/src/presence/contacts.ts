import { MINUTE_MS } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';
import type { WritePresence } from './write-presence';

/** A socket's contact is stored at most once in this interval. */
export const CONTACT_WRITE_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * Keeps `lastContactAt` current for connected phones. All sockets are pinged together, so their
 * answers coalesce into a few statements. Returns a function that stops and waits for the last write.
 */
export function startRecordingContacts(
  { hub, clock, log }: Engine,
  writePresence: WritePresence,
): () => Promise<void> {
  // Each socket has its own `Viewer` object, so an entry lives as long as its socket.
  const lastWriteTimes = new WeakMap<Viewer, number>();
  const activeWrites = new Set<Promise<void>>();

  function recordContact(viewer: Viewer): void {
    const now = clock.getMonotonicTime();
    if (now - (lastWriteTimes.get(viewer) ?? -Infinity) < CONTACT_WRITE_INTERVAL_MS) return;
    lastWriteTimes.set(viewer, now);
    const write = writePresence(viewer.orgId, { userId: viewer.userId })
      .catch((err: unknown) => log.debug({ err }, 'Contact write failed'))
      .finally(() => activeWrites.delete(write));
    activeWrites.add(write);
  }

  hub.on('contact', recordContact);
  return async () => {
    hub.off('contact', recordContact);
    await Promise.all(activeWrites);
  };
}
