import { accountCommands, type userInputSchema } from '@safety/core/accounts/commands';
import type { User } from '@safety/core/accounts/records';
import { createFieldProblem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { compact, isEqual } from 'es-toolkit';
import type { z } from 'zod';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler, type CommandInput } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { announceAccountChange } from '../privacy/access-notices';
import { confirmPassword } from './confirm-password';
import { readPasswordHash, setPasswordHash, verifyPassword } from './credentials';
import { hashNewPassword } from './new-password';
import { assertValidOversight } from './oversight';
import { normalizeUserNumber } from './phone-numbers';
import { addPushRegistration, releasePushId, removePushRegistrations } from './push-registration';
import { restrictSessions } from './sessions';
import { buildUser, saveUser } from './users';

/** A new password restricts all of the user's sessions, except for the one that set it. */
export async function changePassword(
  tx: Transaction,
  actor: Viewer,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await announceAccountChange(tx, { userId, actorId: actor.userId, change: 'password' });
  await setPasswordHash(tx, userId, passwordHash);
  await restrictSessions(tx, userId, { except: actor.sessionId });
}

/** Saves what an admin entered. A number that release 1 stored may stay unreadable until it is edited. */
async function saveEnteredUser(
  tx: Transaction,
  actor: Viewer,
  user: User,
  passwordHash: string | null,
): Promise<void> {
  const [previous, phone] = await Promise.all([tx.get('user', user.id), normalizeUserNumber(tx, user)]);
  if (user.phone && !phone && user.phone !== previous?.phone)
    throw createFieldProblem('phone', 'Enter a phone number such as +254 700 123456');
  if (passwordHash && !user.email)
    throw createFieldProblem('email', 'A password needs an email address to sign in with');
  if (!isEqual(user.oversees, previous?.oversees)) await assertValidOversight(tx, user);
  await saveUser(tx, { ...user, phone: phone ?? user.phone });
  if (passwordHash) await changePassword(tx, actor, user.id, passwordHash);
}

type CredentialsInput = CommandInput<{ id: string }, Partial<z.output<typeof userInputSchema>>>;

/** Resolves to the new hash, or to null if the password is absent or unchanged, so that a repeat signs nobody out. */
async function prepareCredentials(
  engine: Engine,
  { viewer, params: { id }, body }: CredentialsInput,
): Promise<string | null> {
  const { email, displayName, password, currentPassword } = body;
  const isSelf = id === viewer.userId;
  if (!isSelf && password === undefined) return null;
  const [[user], [org]] = await Promise.all([
    engine.loadRecords(viewer.orgId, 'user', [id]),
    engine.loadRecords(viewer.orgId, 'org', [viewer.orgId]),
  ]);
  // `password` is a candidate too: when a request is repeated, it has become the current one.
  if (isSelf && (password !== undefined || (email && email !== user?.email)))
    await confirmPassword(engine, viewer, 'currentPassword', compact([currentPassword, password]));
  if (password === undefined) return null;

  const currentHash = await readPasswordHash(engine.database, viewer.orgId, id);
  if (currentHash && (await verifyPassword(currentHash, password))) return null;
  return hashNewPassword(password, 'password', [
    email ?? user?.email,
    displayName ?? user?.displayName,
    org?.name,
  ]);
}

export function createUserCommands(engine: Engine): CommandHandler[] {
  return [
    handleCommand(accountCommands.saveUser, {
      prepare: (input) => prepareCredentials(engine, input),
      async run(
        tx,
        {
          viewer,
          params,
          body: { password, currentPassword, email = null, phone = null, ...fields },
          prepared: passwordHash,
        },
      ) {
        const current = await tx.get('user', params.id);
        const user = buildUser({ ...current, ...fields, email, phone, id: params.id, orgId: tx.orgId });
        await saveEnteredUser(tx, viewer, user, passwordHash);
      },
    }),

    handleCommand(accountCommands.updateUser, {
      prepare: (input) => prepareCredentials(engine, input),
      async run(
        tx,
        { viewer, params, body: { password, currentPassword, ...fields }, prepared: passwordHash },
      ) {
        await saveEnteredUser(
          tx,
          viewer,
          { ...(await tx.require('user', params.id)), ...fields },
          passwordHash,
        );
      },
    }),

    handleCommand(accountCommands.updateMe, {
      async prepare({ viewer, body }) {
        if (body.pushId) await releasePushId(engine, body.pushId, viewer);
      },
      async run(tx, { viewer, body: { pushId, pushPlatform: platform = null, ...preferences } }) {
        const { userId, sessionId } = viewer;
        const user = tx.update('user', { ...(await tx.require('user', userId)), ...preferences });
        if (user.language !== viewer.language) tx.markAccessChanged([user.id]);
        if (pushId) await addPushRegistration(tx, userId, { pushId, platform, sessionId });
        if (pushId === null)
          await removePushRegistrations(tx, userId, (registration) => registration.sessionId === sessionId);
      },
    }),
  ];
}
