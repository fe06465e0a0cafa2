import { randomBytes } from 'node:crypto';
import type { User } from '@safety/core/accounts/records';
import { CONSOLE_BASE_PATH, SET_PASSWORD_PATH } from '@safety/core/administration/console-paths';
import {
  administrationEndpoints,
  PASSWORD_LINK_LIFETIME_MS,
  type PasswordLink,
} from '@safety/core/administration/endpoints';
import { passwordLinkMessages } from '@safety/core/administration/messages';
import { getTranslator } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import type { FastifyRequest } from 'fastify';
import { setPasswordHash } from '../accounts/credentials';
import { hashNewPassword } from '../accounts/new-password';
import { restrictSessions } from '../accounts/sessions';
import { enqueueEmail } from '../channels/email';
import { getAddress } from '../channels/personal-channel';
import type { Connection } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { hashSecret } from '../hash-secret';
import { announceAccountChange } from '../privacy/access-notices';

interface LinkOwner {
  orgId: string;
  userId: string;
  email: string;
  orgName: string;
}

export function getLinkOrigin(engine: Engine, request: FastifyRequest): string {
  // The Host header is safe to use here, because the request is an admin's.
  const origin = engine.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
  if (!URL.canParse(CONSOLE_BASE_PATH, origin))
    throw new Problem(
      'invalid',
      "The request does not name this server's address. The operator can set PUBLIC_URL.",
    );
  return origin;
}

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

function canEmail(tx: Transaction, user: User): boolean {
  return tx.hasChannel('email') && getAddress(user, 'email') !== null;
}

async function hasLastEmailFailed(tx: Transaction, userId: string): Promise<boolean> {
  const result = await tx.readSql(({ db }) =>
    db
      .selectFrom('deliveryResults')
      .select('error')
      .where((where) => where.and({ orgId: tx.orgId, channel: 'email', targetId: userId }))
      .executeTakeFirst(),
  );
  return Boolean(result?.error);
}

/** Whoever sees a link can sign in with it, so an admin sees one only if email does not reach its owner. */
async function createLinkAsAdmin(
  tx: Transaction,
  adminId: string,
  userId: string,
  origin: string,
): Promise<PasswordLink> {
  const isShown = !canEmail(tx, await tx.require('user', userId)) || (await hasLastEmailFailed(tx, userId));
  const link = await createLink(tx, userId, origin);
  if (!isShown) return { ...link, url: null };
  await announceAccountChange(tx, { userId, actorId: adminId, change: 'link' });
  return link;
}

export async function deletePasswordLink(tx: Transaction, userId: string): Promise<void> {
  await tx.writeSql(({ db }) =>
    db.deleteFrom('passwordLinks').where('orgId', '=', tx.orgId).where('userId', '=', userId).execute(),
  );
}

async function requireLinkOwner({ db }: Connection, token: string, now: number): Promise<LinkOwner> {
  const owner = await db
    .selectFrom('passwordLinks as links')
    .innerJoin('orgs', 'orgs.orgId', 'links.orgId')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'links.orgId').onRef('users.id', '=', 'links.userId'),
    )
    .select(['links.orgId', 'links.userId', 'users.email', 'orgs.name as orgName'])
    .where('links.tokenHash', '=', hashSecret(token))
    .where('links.expiresAt', '>', toTimestamp(now))
    .where('users.active', '=', true)
    .where('users.email', 'is not', null)
    .$narrowType<{ email: string }>()
    .executeTakeFirst();
  if (!owner)
    throw new Problem(
      'not_found',
      'This link has expired or has already been used. Ask an admin for a new one.',
    );
  return owner;
}

export function createPasswordLinkEndpoints(engine: Engine): EndpointHandler[] {
  const readLinkOwner = (token: string): Promise<LinkOwner> =>
    engine.database.runInSystemScope((connection) =>
      requireLinkOwner(connection, token, engine.clock.getTime()),
    );

  return [
    handleEndpoint(administrationEndpoints.createPasswordLink, ({ viewer, params, request }) => {
      // A link would let a stolen session replace the password without knowing it.
      if (params.id === viewer.userId)
        throw new Problem('forbidden', 'Change your own password under My account.');
      const origin = getLinkOrigin(engine, request);
      return engine.writer.runTask(viewer.orgId, 'routine', {
        audit: {
          userId: viewer.userId,
          command: 'passwordLinks.create',
          recordType: 'user',
          recordId: params.id,
        },
        run: (tx) => createLinkAsAdmin(tx, viewer.userId, params.id, origin),
      });
    }),

    handleEndpoint(administrationEndpoints.checkPasswordLink, async ({ body }) => {
      const { email, orgName } = await readLinkOwner(body.token);
      return { email, orgName };
    }),

    handleEndpoint(administrationEndpoints.setPassword, async ({ body: { token, newPassword } }) => {
      const { orgId, userId, email, orgName } = await readLinkOwner(token);
      const passwordHash = await hashNewPassword(newPassword, 'newPassword', [email, orgName]);
      await engine.writer.runTask(orgId, 'routine', {
        audit: { userId, command: 'passwordLinks.redeem', recordType: 'user', recordId: userId },
        async run(tx) {
          // Checked again under the lock, so that of two concurrent uses only one succeeds.
          await tx.readSql((connection) => requireLinkOwner(connection, token, tx.now));
          await setPasswordHash(tx, userId, passwordHash);
          await restrictSessions(tx, userId);
        },
      });
    }),
  ];
}

export async function purgeExpiredLinks({ database, clock }: Engine): Promise<void> {
  await database.runInSystemScope(({ db }) =>
    db.deleteFrom('passwordLinks').where('expiresAt', '<', toTimestamp(clock.getTime())).execute(),
  );
}
