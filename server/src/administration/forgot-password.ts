import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { authEndpoints, RESET_LINK_MINUTES } from '@safety/core/accounts/endpoints';
import { passwordLinkMessages } from '@safety/core/administration/messages';
import { getTranslator } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { NIL } from 'uuid';
import { isSsoRequired } from '../accounts/required-sso';
import { enqueueEmail } from '../channels/email';
import { prepareStatement, type Connection } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { saveLink } from './password-links';

const RESET_LINK_LIFETIME_MS = RESET_LINK_MINUTES * MINUTE_MS;
/** Bounds the emails and writes that a stranger can cause. */
export const RESET_INTERVAL_MS = 5 * MINUTE_MS;

/** An account without a password is left out: it has not been invited, or it signs in elsewhere. */
const FIND_ACCOUNT = prepareStatement<{ orgId: string; userId: string }>(`
  SELECT credentials.org_id AS "orgId", credentials.user_id AS "userId"
  FROM credentials JOIN users ON (users.org_id, users.id) = (credentials.org_id, credentials.user_id)
  WHERE credentials.email = $1 AND password_hash IS NOT NULL AND users.active AND users.phone_lost_at IS NULL
    AND NOT EXISTS (
      SELECT FROM password_links AS links
      WHERE (links.org_id, links.user_id) = (users.org_id, users.id) AND links.expires_at > $2)`);

/** Undefined unless `email` may be sent a link now. It may not while it has a link that is about as good as a new one. */
async function findAccount(
  connection: Connection,
  email: string,
  now: number,
): Promise<{ orgId: string; userId: string } | undefined> {
  const [account] = await connection.execute(FIND_ACCOUNT, [
    email,
    toTimestamp(now + RESET_LINK_LIFETIME_MS - RESET_INTERVAL_MS),
  ]);
  return account;
}

async function sendResetLink(tx: Transaction, email: string, origin: string): Promise<void> {
  // Checked again under the lock, so that parallel requests send one email between them.
  const account = await tx.readSql((connection) => findAccount(connection, email, tx.now));
  if (!account) throw new Problem('conflict', 'The account may no longer be sent a link.');
  const [user, org] = await Promise.all([tx.require('user', account.userId), tx.require('org', tx.orgId)]);
  const { url } = await saveLink(tx, user.id, origin, RESET_LINK_LIFETIME_MS);
  const t = getTranslator(user.language);
  enqueueEmail(tx, {
    user: { id: user.id, email },
    subject: t(passwordLinkMessages.subject, { orgName: org.name }),
    text: t(passwordLinkMessages.resetText, { email, url, minutes: RESET_LINK_MINUTES }),
  });
}

export function createForgotPasswordEndpoint(engine: Engine): EndpointHandler {
  const { database, writer, clock, log } = engine;
  return handleEndpoint(authEndpoints.requestPasswordReset, async ({ body: { email } }) => {
    // An anonymous caller chooses the Host header, so the link's address comes only from the setting.
    const origin = engine.settings.PUBLIC_URL;
    if (!origin || !engine.hasChannel('email'))
      throw new Problem('conflict', credentialRefusals.resetUnavailable);

    // Every address costs the same two reads, and the write is not awaited, so timing does not reveal accounts.
    const account = await database.runInSystemScope((connection) =>
      findAccount(connection, email, clock.getTime()),
    );
    if ((await isSsoRequired(database, account?.orgId ?? NIL, email)) || !account) return;
    const { orgId, userId } = account;
    writer
      .runTask(orgId, 'routine', {
        audit: { userId, command: 'auth.forgotPassword', recordType: 'user', recordId: userId },
        run: (tx) => sendResetLink(tx, email, origin),
      })
      .catch((err: unknown) => {
        if (!(err instanceof Problem)) log.error({ err }, 'Password reset email failed');
      });
  });
}
