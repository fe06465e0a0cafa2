import type { PushRegistration, User } from '@safety/core/accounts/records';
import type { Viewer } from '@safety/core/viewer';
import { difference } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';

/** Beyond this, the phone that registered longest ago stops getting pushes. */
const MAX_PUSH_REGISTRATIONS = 10;

async function indexPushId(tx: Transaction, sessionId: string, pushId: string | null): Promise<void> {
  await tx.writeSql(({ db }) =>
    db
      .updateTable('sessions')
      .set({ pushId })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', sessionId)
      .execute(),
  );
}

async function savePushRegistrations(
  tx: Transaction,
  user: User,
  pushRegistrations: PushRegistration[],
): Promise<void> {
  for (const { sessionId } of difference(user.pushRegistrations, pushRegistrations))
    await indexPushId(tx, sessionId, null);
  for (const { sessionId, pushId } of difference(pushRegistrations, user.pushRegistrations))
    await indexPushId(tx, sessionId, pushId);
  const { pushId = null, platform: pushPlatform = null } = pushRegistrations.at(-1) ?? {};
  tx.update('user', { ...user, pushRegistrations, pushId, pushPlatform });
}

/** Replaces any earlier registration of the same session or the same token. */
export async function addPushRegistration(
  tx: Transaction,
  userId: string,
  added: PushRegistration,
): Promise<void> {
  const user = await tx.require('user', userId);
  const others = user.pushRegistrations.filter(
    ({ sessionId, pushId }) => sessionId !== added.sessionId && pushId !== added.pushId,
  );
  await savePushRegistrations(tx, user, [...others, added].slice(-MAX_PUSH_REGISTRATIONS));
}

export async function removePushRegistrations(
  tx: Transaction,
  userId: string,
  shouldRemove: (registration: PushRegistration) => boolean,
): Promise<void> {
  const user = await tx.get('user', userId);
  if (user)
    await savePushRegistrations(
      tx,
      user,
      user.pushRegistrations.filter((registration) => !shouldRemove(registration)),
    );
}

/** Removes a push token from whoever holds it, in any organization, except `newOwner`. */
export async function releasePushId(engine: Engine, pushId: string, newOwner?: Viewer): Promise<void> {
  const holders = await engine.database.runInSystemScope(({ db }) =>
    db.selectFrom('sessions').select(['orgId', 'userId']).where('pushId', '=', pushId).execute(),
  );
  for (const { orgId, userId } of holders) {
    if (orgId === newOwner?.orgId && userId === newOwner.userId) continue;
    await engine.writer.runTask(orgId, 'safety', {
      run: (tx) => removePushRegistrations(tx, userId, (registration) => registration.pushId === pushId),
    });
  }
}
