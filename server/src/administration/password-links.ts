import { randomBytes } from 'node:crypto';
import type { User } from '@safety/core/accounts/records';
import { CONSOLE_BASE_PATH, SET_PASSWORD_PATH } from '@safety/core/administration/console-paths';
import { PASSWORD_LINK_LIFETIME_MS, type PasswordLink } from '@safety/core/administration/endpoints';
import { passwordLinkMessages } from '@safety/core/administration/messages';
import { getTranslator } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { enqueueEmail } from '../channels/email';
import { getAddress } from '../channels/personal-channel';
import type { Engine } from '../engine/engine';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { hashSecret } from '../hash-secret';

interface StoredLink {
  url: string;
  expiresAt: string;
}

/** Replaces any earlier link of the user, and sends nothing. */
export async function saveLink(
  tx: Transaction,
  userId: string,
  origin: string,
  lifetimeMs: number,
): Promise<StoredLink> {
  const token = randomBytes(32).toString('base64url');
  const link = { tokenHash: hashSecret(token), expiresAt: toTimestamp(tx.now + lifetimeMs) };
  await tx.writeSql(({ db }) =>
    db
      .insertInto('passwordLinks')
      .values({ orgId: tx.orgId, userId, ...link })
      .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(link))
      .execute(),
  );
  // Browsers never send a fragment, so the token stays out of proxy logs and Referer headers.
  const url = new URL(`${CONSOLE_BASE_PATH}${SET_PASSWORD_PATH}#${token}`, origin).href;
  return { url, expiresAt: link.expiresAt };
}

/** Saves a link, and emails it if the server sends email and the user's mailbox is not on a lost phone. */
export async function createLink(
  tx: Transaction,
  userId: string,
  origin: string,
): Promise<StoredLink & Pick<PasswordLink, 'isEmailQueued'>> {
  const [user, org] = await Promise.all([tx.require('user', userId), tx.require('org', tx.orgId)]);
  if (!user.active)
    throw new Problem('conflict', `${user.displayName} is not active, so they cannot sign in.`);
  const { email } = user;
  if (!email)
    throw new Problem('conflict', `${user.displayName} has no email address, so they cannot sign in.`);

  const link = await saveLink(tx, userId, origin, PASSWORD_LINK_LIFETIME_MS);
  if (!canEmail(tx, user)) return { ...link, isEmailQueued: false };
  const t = getTranslator(user.language);
  const values = { orgName: org.name, email, url: link.url, days: PASSWORD_LINK_LIFETIME_MS / DAY_MS };
  enqueueEmail(tx, {
    user: { id: userId, email },
    subject: t(passwordLinkMessages.subject, values),
    text: t(passwordLinkMessages.text, values),
  });
  return { ...link, isEmailQueued: true };
}

export function canEmail(tx: Transaction, user: User): boolean {
  return tx.hasChannel('email') && getAddress(user, 'email') !== null;
}

export async function deletePasswordLink(tx: Transaction, userId: string): Promise<void> {
  await tx.writeSql(({ db }) =>
    db.deleteFrom('passwordLinks').where('orgId', '=', tx.orgId).where('userId', '=', userId).execute(),
  );
}

/** A link that was only refused would work again after reactivation. */
export const deleteDeactivatedUsersLinks = observeRecords('user', async (tx, changes) => {
  for (const { id, previous, current } of changes)
    if (previous?.active && current?.active === false) await deletePasswordLink(tx, id);
});

export async function purgeExpiredLinks({ database, clock }: Engine): Promise<void> {
  await database.runInSystemScope(({ db }) =>
    db.deleteFrom('passwordLinks').where('expiresAt', '<', toTimestamp(clock.getTime())).execute(),
  );
}
