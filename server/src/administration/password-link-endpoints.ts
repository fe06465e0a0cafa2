import { administrationEndpoints, type PasswordLink } from '@safety/core/administration/endpoints';
import { Problem } from '@safety/core/problem';
import { toTimestamp } from '@safety/core/time';
import { setPasswordHash } from '../accounts/credentials';
import { hashNewPassword } from '../accounts/new-password';
import { restrictSessions } from '../accounts/sessions';
import type { Connection } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { hashSecret } from '../hash-secret';
import { getLinkOrigin } from '../http/link-origin';
import { announceAccountChange } from '../privacy/access-notices';
import { canEmail, createLink } from './password-links';

interface LinkOwner {
  orgId: string;
  userId: string;
  email: string;
  orgName: string;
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
