import type { Incident } from '@safety/core/incidents/records';
import { redactRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { LRUCache } from 'lru-cache';

/** PostgreSQL changes `xmin` with every update of a row, so an entry under this key is never stale. */
export const VERSION_SQL = 'id::text || xmin AS version';

const MAX_CACHED_JSON_BYTES = 4 * 1024 * 1024;
const SEPARATOR = Buffer.from(',');

export type VersionedIncident = Incident & { version: string };

export interface SerializedIncident {
  record: Incident;
  json: Uint8Array;
}

/** Everyone reads the same newest incidents, and decoding and encoding them is most of a feed page's cost. */
export class SerializedIncidentCache {
  readonly #entries = new LRUCache<string, SerializedIncident>({
    maxSize: MAX_CACHED_JSON_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  /** Undefined unless every version is cached. */
  getAll(orgId: string, versions: string[]): SerializedIncident[] | undefined {
    const entries = versions.map((version) => this.#entries.get(orgId + version));
    return entries.every((entry) => entry !== undefined) ? entries : undefined;
  }

  add({ version, ...record }: VersionedIncident): SerializedIncident {
    // Not Buffer.from, whose shared pool would keep 8 kB alive for each entry.
    const entry = { record, json: new TextEncoder().encode(JSON.stringify(record)) };
    this.#entries.set(record.orgId + version, entry);
    return entry;
  }
}

export function serializePage(
  viewer: Viewer,
  incidents: SerializedIncident[],
  cursor: string | null,
): Buffer {
  const parts = incidents.flatMap(({ record, json }) => {
    const redacted = redactRecord(viewer, 'incident', record);
    return [SEPARATOR, redacted === record ? json : Buffer.from(JSON.stringify(redacted))];
  });
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...parts.slice(1),
    Buffer.from(`],"cursor":${JSON.stringify(cursor)}}`),
  ]);
}
