import { administrationCommands } from '@safety/core/administration/commands';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { saveUser } from '../accounts/users';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Does nothing to a user who has already left. The user's row stays, since past records refer to it. */
export async function removeUser(
  { features }: Engine,
  tx: Transaction,
  actor: Pick<Viewer, 'userId'>,
  userId: string,
): Promise<void> {
  const user = await tx.require('user', userId);
  if (user.departure) return;
  if (userId === actor.userId)
    throw new Problem('conflict', 'You cannot remove yourself. Ask another admin.');
  for (const { userRemoval } of features) await userRemoval?.assertAllowed?.(tx, user);

  await saveUser(tx, { ...user, active: false, teamIds: [], departure: 'removed' });
  for (const { userRemoval } of features) await userRemoval?.apply?.(tx, user);
}

export function createRemoveUserHandler(engine: Engine): CommandHandler {
  return handleCommand(administrationCommands.removeUser, {
    run: (tx, { viewer, params }) => removeUser(engine, tx, viewer, params.id),
  });
}
