import { getReportedPosition } from '@safety/core/emergencies/position-report';
import { getEmergencyProgress, type Emergency } from '@safety/core/emergencies/records';
import { Problem } from '@safety/core/problem';
import { createSos, type SosInput } from '@safety/core/sos/commands';
import type { Sos } from '@safety/core/sos/records';
import { openEmergency } from '../emergencies/lifecycle';
import { applyPositionReport } from '../emergencies/positions';
import type { Transaction } from '../engine/writes/transaction';

export function getSosEmergency(tx: Transaction, sos: Sos): Promise<Emergency> {
  if (!sos.progress) throw new Error(`SOS ${sos.id} has no emergency`);
  return tx.require('emergency', sos.progress.emergencyId);
}

/** Raises SOS `id` for `userId` or, if it exists, adds the position in `input` to it. */
export async function raiseSos(
  tx: Transaction,
  { id, userId, input, issuedAt }: { id: string; userId: string; input: SosInput; issuedAt: string },
): Promise<void> {
  const existing = await tx.get('sos', id);
  if (existing) {
    if (existing.userId !== userId) throw new Problem('forbidden', 'This SOS belongs to someone else.');
    applyPositionReport(tx, await getSosEmergency(tx, existing), input, issuedAt);
    return;
  }
  const sos = createSos(id, await tx.require('user', userId), input, issuedAt);
  const emergency = await openEmergency(tx, {
    kind: 'sos',
    refId: id,
    subjectId: userId,
    openedAt: issuedAt,
    position: getReportedPosition(input, issuedAt),
    batteryLevel: input.batteryLevel ?? null,
    drill: sos.drill,
  });
  tx.insert('sos', { ...sos, progress: getEmergencyProgress(emergency) });
}
