import { MAX_HANDLER_COUNT, type User } from '@safety/core/accounts/records';
import { Problem } from '@safety/core/problem';
import type { ReadTransaction } from '../engine/writes/transaction';

/** Someone without an email has only a basic phone, and so can read no case. */
export function canSignIn(user: User | undefined): boolean {
  return user?.active === true && user.email !== null;
}

export async function assertCanHandleReports(tx: ReadTransaction, userIds: string[]): Promise<void> {
  if (userIds.length > MAX_HANDLER_COUNT)
    throw new Problem('conflict', `An organization can name at most ${MAX_HANDLER_COUNT} handlers.`);
  for (const userId of userIds) {
    const user = await tx.require('user', userId);
    if (!canSignIn(user))
      throw new Problem('conflict', `${user.displayName} cannot sign in, and so could not read a report.`);
  }
}
