import type { Store, StoreOperation } from '../ports';

type Fields = Record<string, unknown>;

function migrateSource(source: Fields): Fields {
  const progress = source.progress as Fields | null;
  const id = progress?.emergencyId;
  return { ...source, progress: progress && { ...progress, causeId: id, episodeId: id } };
}

function migrateEmergency(emergency: Fields): Fields {
  const { id, kind, refId, task, requesterId, openedAt, closedAt, closedBy, ladderStartedAt } = emergency;
  const cause = {
    id,
    episodeId: id,
    kind,
    refId,
    task,
    requesterId,
    openedAt,
    receivedAt: openedAt,
    endedAt: closedAt,
    endedBy: closedBy,
    policy: [],
    ladderStartedAt,
    stepIndex: 0,
    alertedUserIds: [],
    hasReachedDevice: true,
    acknowledgedBy: emergency.acknowledgement,
  };
  return {
    ...emergency,
    causes: [cause],
    recipients: (emergency.recipients as Fields[]).map((recipient) => ({
      ...recipient,
      stepIndex: 0,
      removedAt: null,
    })),
    batteryAt: null,
    canEscalate: true,
    endsTimer: null,
    revision: 0,
    repeatAt: null,
  };
}

const RECORD_MIGRATIONS: Partial<Record<string, (record: Fields) => Fields>> = {
  sos: migrateSource,
  safetyTimer: migrateSource,
  response: migrateSource,
  emergency: migrateEmergency,
  alert: (alert) => ({ ...alert, occurredAt: alert.createdAt }),
  // Drops the hashes, from which a search recovers both PINs. The next sync brings the checksums.
  pinSet: ({ id, orgId, publicKey }) => ({ id, orgId, publicKey, checksums: [], secret: null }),
};

/** Store version 2: an emergency has a list of causes. */
export async function migrateToCauses(store: Store): Promise<StoreOperation[]> {
  const collection = 'records';
  const cachedRecords = (await store.readCollection(collection)) as {
    type: string;
    record: Fields & { id: string };
  }[];
  return cachedRecords.flatMap((cached) => {
    const record = RECORD_MIGRATIONS[cached.type]?.(cached.record);
    return record
      ? [{ collection, key: `${cached.type}-${cached.record.id}`, value: { ...cached, record } }]
      : [];
  });
}
