import { isHiddenKind, listOpenCauses } from '@safety/core/emergencies/causes';
import type { ReadTransaction } from '../engine/writes/transaction';
import { findOpenEmergencies } from './open-emergencies';

/** Whether a real alarm about `userId` is open. Hidden causes do not count, so a reply may depend on it. */
export async function hasVisibleAlarm(tx: ReadTransaction, userId: string): Promise<boolean> {
  return (await findOpenEmergencies(tx, [userId]))
    .filter(({ drill }) => !drill)
    .some((emergency) => listOpenCauses(emergency).some(({ kind }) => !isHiddenKind(kind)));
}
