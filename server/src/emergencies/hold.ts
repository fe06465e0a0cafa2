import { isHolder } from '@safety/core/emergencies/acknowledgement';
import type { Emergency } from '@safety/core/emergencies/records';
import { emergencyRefusals } from '@safety/core/emergencies/refusals';
import { Problem } from '@safety/core/problem';
import { addToTimestamp, MINUTE_MS } from '@safety/core/time';
import type { Transaction } from '../engine/writes/transaction';
import { applyCoercedAction } from './coerced-actions';
import { isFrozen } from './duress';
import { acknowledgeOwnAlerts, findUnseenCause, postponeDeadline, type Act } from './handling';
import { addTimelineEntry } from './timeline';

type Hold = Act & { minutes: number };

/** Also refuses a write that was queued before a cause arrived, even if its author has acknowledged again since. */
export function assertHolder(emergency: Emergency, act: Act): void {
  if (emergency.state === 'closed') throw new Problem('conflict', emergencyRefusals.alreadyClosed);
  if (!isHolder(emergency, act.by.userId) || findUnseenCause(emergency, act))
    throw new Problem('forbidden', emergencyRefusals.notHolder);
}

const getReviewAt = ({ at, minutes }: Hold): string => addToTimestamp(at, minutes * MINUTE_MS);

function markHeld(emergency: Emergency, hold: Hold): Emergency {
  const { acknowledgement } = emergency;
  const reviewAt = getReviewAt(hold);
  return {
    ...emergency,
    acknowledgement: acknowledgement && { ...acknowledgement, remindedAt: null, reviewAt },
  };
}

/** Moves the holder's reminder. Whatever drops the acknowledgement drops the hold with it. */
export async function holdEmergency(tx: Transaction, emergency: Emergency, hold: Hold): Promise<void> {
  const { by, at, minutes: holdMinutes } = hold;
  if (await isFrozen(tx, by.userId))
    return applyCoercedAction(tx, emergency, hold, (copy) => markHeld(copy, hold));
  assertHolder(emergency, hold);

  const recorded = addTimelineEntry(tx, emergency, { event: 'held', people: [by], at, holdMinutes });
  const deadlineAt = postponeDeadline(tx, emergency, getReviewAt(hold));
  tx.update('emergency', { ...markHeld(recorded, hold), deadlineAt });
  await acknowledgeOwnAlerts(tx, emergency, hold);
}
