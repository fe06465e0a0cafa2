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
    const sourceIds = changes.flatMap(({ current }) =>
      current?.kind === kind ? [getSourceId(current)] : [],
    );
    await tx.getMany(type, sourceIds);
    for (const { current: emergency } of changes) {
      if (emergency?.kind !== kind) continue;
      const source = tx.getLoaded(type, getSourceId(emergency));
      if (source?.progress?.emergencyId === emergency.id) updateSource(tx, source, emergency);
    }
  });
}
