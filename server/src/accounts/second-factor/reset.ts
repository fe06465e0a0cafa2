import type { Engine } from '../../engine/engine';
import { announceAccountChange } from '../../privacy/access-notices';
import { OPERATOR_USER_ID } from '../organizations';
import { deleteFactor, type AccountKey } from './factor-rows';

/** For an admin or the operator. It ends no session, since the person's phone may be their only way to call for help. */
export function resetSecondFactor(
  engine: Engine,
  { orgId, userId }: AccountKey,
  actorId: string,
): Promise<void> {
  return engine.writer.runTask(orgId, 'routine', {
    audit: { userId: actorId, command: 'secondFactor.reset', recordType: 'user', recordId: userId },
    async run(tx) {
      await tx.require('user', userId);
      if (!(await deleteFactor(tx, userId))) return;
      await announceAccountChange(tx, {
        userId,
        actorId: actorId === OPERATOR_USER_ID ? null : actorId,
        change: 'secondFactor',
      });
    },
  });
}
