import { getResponseId, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { followCauses } from '../emergencies/follow-causes';
import { endCause, type Act } from '../emergencies/handling';
import { openCauses } from '../emergencies/open-causes';
import type { Transaction } from '../engine/writes/transaction';

export async function openHelpCall(
  tx: Transaction,
  request: TeamRequest,
  subjectId: string,
  openedAt: string,
): Promise<void> {
  await openCauses(tx, [
    {
      kind: 'help',
      refId: request.id,
      subjectId,
      openedAt,
      requesterId: request.createdBy,
      task: request.message,
      drill: request.drill,
    },
  ]);
}

export async function endHelpCall(
  tx: Transaction,
  request: TeamRequest,
  { progress, reason }: TeamResponse,
  { by, at }: Act,
): Promise<void> {
  if (!progress) return;
  const emergency = await tx.require('emergency', progress.emergencyId);
  await endCause(tx, emergency, progress.causeId, {
    by,
    at,
    outcome: request.drill ? 'drill' : 'safe',
    note: reason ?? undefined,
  });
}

export const helpCallObservers = followCauses({
  kind: 'help',
  type: 'response',
  getSourceId: ({ refId }, { subjectId }) => getResponseId(refId, subjectId),
});
