import type { Emergency, EmergencyKind } from '@safety/core/emergencies/records';
import type { RecordOf } from '@safety/core/records';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Calls `updateSource` for the timer, SOS or response behind each changed emergency of `kind`. */
export function followEmergency<Type extends 'safetyTimer' | 'sos' | 'response'>(
  kind: EmergencyKind,
  type: Type,
  updateSource: (tx: Transaction, source: RecordOf<Type>, emergency: Emergency) => void,
  getSourceId: (emergency: Emergency) => string = ({ refId }) => refId,
): Observer {
  return observeRecords('emergency', async (tx, changes) => {
    // A source that refers to a new emergency was saved in this transaction, so it needs no loading.
    const sourceIds = changes.flatMap(({ previous }) =>
      previous?.kind === kind ? [getSourceId(previous)] : [],
    );
    await tx.getMany(type, sourceIds);
    for (const { current: emergency } of changes) {
      if (emergency?.kind !== kind) continue;
      const source = tx.records.get(type, getSourceId(emergency));
      if (source?.progress?.emergencyId === emergency.id) updateSource(tx, source, emergency);
    }
  });
}
