import type { User } from '@safety/core/accounts/records';
import { getTranslator } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { linkNoticeMessages, ssoRefusals } from '@safety/core/sso/messages';
import { enqueueEmail } from '../channels/email';
import type { Connection } from '../database/connection';
import type { Transaction } from '../engine/writes/transaction';
import { announceAccountChange } from '../privacy/access-notices';
import type { ProviderIdentity } from './provider';
import type { SsoSettings } from './settings';

/** By subject, which never changes. An address, which can be given to someone else, finds only a first sign-in's account. */
export async function findUserId(
  { db }: Connection,
  orgId: string,
  { subject, email }: ProviderIdentity,
): Promise<string | null> {
  const [identity, credentials] = await Promise.all([
    db
      .selectFrom('ssoIdentities')
      .select('userId')
      .where('orgId', '=', orgId)
      .where('subject', '=', subject)
      .executeTakeFirst(),
    db
      .selectFrom('credentials')
      .select('userId')
      .where('orgId', '=', orgId)
      .where('email', '=', email ?? '')
      .executeTakeFirst(),
  ]);
  return identity?.userId ?? credentials?.userId ?? null;
}

export async function selectSubject(
  { db }: Connection,
  orgId: string,
  userId: string,
): Promise<string | undefined> {
  const identity = await db
    .selectFrom('ssoIdentities')
    .select('subject')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return identity?.subject;
}

async function sendLinkNotice(tx: Transaction, { id, email, language }: User, issuer: string): Promise<void> {
  if (!email) return;
  const t = getTranslator(language);
  const values = { orgName: (await tx.require('org', tx.orgId)).name, host: new URL(issuer).host };
  enqueueEmail(tx, {
    user: { id, email },
    subject: t(linkNoticeMessages.subject),
    text: t(linkNoticeMessages.text, values),
  });
}

/** Refuses if `user` is linked to another subject. */
export async function linkIdentity(
  tx: Transaction,
  { orgId, issuer }: SsoSettings,
  user: User,
  subject: string,
): Promise<void> {
  const linkedSubject = await tx.readSql((connection) => selectSubject(connection, orgId, user.id));
  if (linkedSubject === subject) return;
  if (linkedSubject !== undefined) throw new Problem('invalid_credentials', ssoRefusals.linkedElsewhere);
  await tx.writeSql(({ db }) =>
    db
      .insertInto('ssoIdentities')
      .values({ orgId, userId: user.id, subject, linkedAt: tx.timestamp })
      .execute(),
  );
  // Whoever controls the provider can sign in as anyone, so the owner and those whom they can see hear of each link.
  await sendLinkNotice(tx, user, issuer);
  await announceAccountChange(tx, { userId: user.id, actorId: null, change: 'companyAccount' });
}

export async function unlinkIdentity(tx: Transaction, userId: string): Promise<void> {
  await tx.writeSql(({ db }) =>
    db.deleteFrom('ssoIdentities').where('orgId', '=', tx.orgId).where('userId', '=', userId).execute(),
  );
}
