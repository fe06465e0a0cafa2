import { NO_PUSH_REGISTRATION } from '@safety/core/accounts/records';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';

/** Removes a push token from whoever holds it, in any organization, except `newOwner`. */
export async function releasePushId(engine: Engine, pushId: string, newOwner?: Viewer): Promise<void> {
  const holders = await engine.database.runInSystemScope(({ db }) =>
    db.selectFrom('users').select(['orgId', 'id']).where('pushId', '=', pushId).execute(),
  );
  for (const { orgId, id } of holders) {
    if (orgId === newOwner?.orgId && id === newOwner.userId) continue;
    await engine.writer.runTask(orgId, 'safety', {
      async run(tx) {
        const user = await tx.get('user', id);
        if (user?.pushId === pushId) tx.update('user', { ...user, ...NO_PUSH_REGISTRATION });
      },
    });
  }
}
