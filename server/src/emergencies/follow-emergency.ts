import type { Emergency, EmergencyKind } from '@safety/core/emergencies/records';
import type { RecordOf } from '@safety/core/records';
import { observeRecords, type Observer } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Calls `updateSource` for the timer or SOS behind each changed emergency of `kind`. */
export function followEmergency<Type extends 'safetyTimer' | 'sos'>(
  kind: EmergencyKind,
  type: Type,
  updateSource: (tx: Transaction, source: RecordOf<Type>, emergency: Emergency) => void,
): Observer {
  return observeRecords('emergency', async (tx, changes) => {
    const emergencies = changes.flatMap(({ current }) => (current?.kind === kind ? [current] : []));
    await tx.getMany(
      type,
      emergencies.map(({ refId }) => refId),
    );
    for (const emergency of emergencies) {
      const source = await tx.get(type, emergency.refId);
      if (source?.progress?.emergencyId === emergency.id) updateSource(tx, source, emergency);
    }
  });
}
