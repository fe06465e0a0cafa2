import { accountCommands } from '@safety/core/accounts/commands';
import { NO_PUSH_REGISTRATION } from '@safety/core/accounts/records';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler, type CommandInput } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { hashPassword, readPasswordHash, setPasswordHash, verifyPassword } from './credentials';
import { releasePushId } from './push-registration';
import { revokeSessions } from './sessions';
import { buildUser, saveUser } from './users';

/** A new password signs the user out everywhere, except for the session that set it. */
export async function changePassword(
  tx: Transaction,
  actor: Viewer,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await setPasswordHash(tx, userId, passwordHash);
  await revokeSessions(tx, userId, { except: actor.sessionId });
}

export function createUserCommands(engine: Engine): CommandHandler[] {
  /** Null if the password is absent or unchanged, so that repeating a request signs nobody out. */
  async function hashChangedPassword({
    viewer,
    params,
    body,
  }: CommandInput<{ id: string }, { password?: string }>): Promise<string | null> {
    if (body.password === undefined) return null;
    const currentHash = await readPasswordHash(engine.database, viewer.orgId, params.id);
    return currentHash && (await verifyPassword(currentHash, body.password))
      ? null
      : hashPassword(body.password);
  }

  return [
    handleCommand(accountCommands.saveUser, {
      prepare: hashChangedPassword,
      async run(tx, { viewer, params, body: { password, phone = null, ...fields }, prepared: passwordHash }) {
        const current = await tx.get('user', params.id);
        await saveUser(tx, buildUser({ ...current, ...fields, phone, id: params.id, orgId: tx.orgId }));
        if (passwordHash) await changePassword(tx, viewer, params.id, passwordHash);
      },
    }),

    handleCommand(accountCommands.updateUser, {
      prepare: hashChangedPassword,
      async run(tx, { viewer, params, body: { password, ...fields }, prepared: passwordHash }) {
        await saveUser(tx, { ...(await tx.require('user', params.id)), ...fields });
        if (passwordHash) await changePassword(tx, viewer, params.id, passwordHash);
      },
    }),

    handleCommand(accountCommands.updateMe, {
      async prepare({ viewer, body }) {
        if (body.pushId) await releasePushId(engine, body.pushId, viewer);
      },
      async run(tx, { viewer, body: { pushId, pushPlatform = null, ...preferences } }) {
        const user = { ...(await tx.require('user', viewer.userId)), ...preferences };
        if (user.language !== viewer.language) tx.markAccessChanged([user.id]);
        const registration = pushId
          ? { pushId, pushPlatform, pushSessionId: viewer.sessionId }
          : NO_PUSH_REGISTRATION;
        tx.update('user', pushId === undefined ? user : { ...user, ...registration });
      },
    }),
  ];
}
