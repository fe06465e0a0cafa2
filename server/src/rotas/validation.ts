import { createFieldProblem, Problem } from '@safety/core/problem';
import { canBeOnDuty } from '@safety/core/rotas/records';
import { uniq } from 'es-toolkit';
import type { ReadTransaction } from '../engine/writes/transaction';

export async function assertCanBeOnDuty(
  tx: ReadTransaction,
  field: string,
  userIds: string[],
): Promise<void> {
  const uniqueIds = uniq(userIds);
  const users = await tx.getMany('user', uniqueIds);
  if (users.length < uniqueIds.length) throw createFieldProblem(field, 'One of these people does not exist');
  const ineligibleUser = users.find((user) => !canBeOnDuty(user));
  if (ineligibleUser)
    throw createFieldProblem(
      field,
      `${ineligibleUser.displayName} is not an active responder, manager or admin`,
    );
}

export async function assertBelowLimit(
  tx: ReadTransaction,
  type: 'schedule' | 'escalationPolicy',
  maxCount: number,
): Promise<void> {
  if ((await tx.find(type)).length >= maxCount)
    throw new Problem('conflict', `An organization can have at most ${maxCount} of these. Delete one first.`);
}
