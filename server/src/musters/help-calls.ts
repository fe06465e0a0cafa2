import { getEmergencyProgress, type Person } from '@safety/core/emergencies/records';
import { getResponseId, type TeamRequest, type TeamResponse } from '@safety/core/musters/records';
import { followEmergency } from '../emergencies/follow-emergency';
import { closeEmergency, openEmergency } from '../emergencies/lifecycle';
import { raiseDuress } from '../emergencies/pins/duress';
import type { Transaction } from '../engine/writes/transaction';

export async function openHelpCall(
  tx: Transaction,
  request: TeamRequest,
  response: TeamResponse,
): Promise<void> {
  const emergency = await openEmergency(tx, {
    kind: 'help',
    refId: request.id,
    subjectId: response.userId,
    openedAt: response.at,
    requesterId: request.createdBy,
    task: request.message,
    drill: request.drill,
  });
  tx.update('response', { ...response, progress: getEmergencyProgress(emergency) });
}

export async function endHelpCall(
  tx: Transaction,
  request: TeamRequest,
  { progress, reason }: TeamResponse,
  { by, at, isDuress }: { by: Person; at: string; isDuress: boolean },
): Promise<void> {
  const emergency = progress ? await tx.require('emergency', progress.emergencyId) : undefined;
  if (isDuress) {
    await raiseDuress(tx, { subject: by, at, refId: request.id, endedEmergency: emergency });
  } else if (emergency) {
    closeEmergency(tx, emergency, {
      by,
      at,
      outcome: request.drill ? 'drill' : 'safe',
      note: reason ?? undefined,
    });
  }
}

export const followHelpEmergency = followEmergency(
  'help',
  'response',
  (tx, response, emergency) =>
    tx.update('response', { ...response, progress: getEmergencyProgress(emergency) }),
  ({ refId, subjectId }) => getResponseId(refId, subjectId),
);
