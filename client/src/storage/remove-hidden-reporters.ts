import type { Store, StoreOperation } from '../ports';

interface StoredIncident {
  id: string;
  occurredAt: string;
  hideReporter?: boolean;
  reporterId?: string | null;
}

/** Store version 3: a manager's phone no longer holds who sent a report with `hideReporter`. */
export async function removeHiddenReporters(store: Store, userId: string): Promise<StoreOperation[]> {
  const namesHiddenReporter = ({ record }: { record?: StoredIncident | null }): boolean =>
    record?.hideReporter === true && record.reporterId !== userId;
  const removeReporter = (stored: { record?: StoredIncident | null }): object => ({
    ...stored,
    record: { ...stored.record, reporterId: null, reporterName: null },
  });

  const cachedIncidents = (await store.readCollection('incidents')) as { record: StoredIncident }[];
  // An accepted write holds the server's answer until sync has caught up.
  const outboxEntries = (await store.readCollection('outbox')) as {
    idempotencyKey: string;
    record?: StoredIncident | null;
  }[];
  return [
    ...cachedIncidents.filter(namesHiddenReporter).map((cached) => ({
      collection: 'incidents',
      key: `incident-${cached.record.id}`,
      sortKey: `${cached.record.occurredAt} ${cached.record.id}`,
      value: removeReporter(cached),
    })),
    ...outboxEntries
      .filter(namesHiddenReporter)
      .map((entry) => ({ collection: 'outbox', key: entry.idempotencyKey, value: removeReporter(entry) })),
  ];
}
