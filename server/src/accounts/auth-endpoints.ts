import { authEndpoints, type SessionGrant, type SignInInput } from '@safety/core/accounts/endpoints';
import type { Org, User } from '@safety/core/accounts/records';
import { Problem } from '@safety/core/problem';
import { storeTokenHashes } from '../engine/auth/token-hashes';
import type { SessionKey } from '../engine/auth/tokens';
import { loadViewers } from '../engine/auth/viewers';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { getBearerToken } from '../http/authentication';
import { getClientAddress } from '../http/client-address';
import { findCredentials, selectPasswordHash, verifyPassword } from './credentials';
import { assertPasswordAllowed } from './required-sso';
import { createSession, readTextSigner, revokeSessions } from './sessions';
import type { SignInThrottle } from './sign-in-throttle';

/** One answer for an unknown, deactivated or mistyped account, so that nobody can list staff. */
function createSignInRefusal(): Problem {
  return new Problem('invalid_credentials', 'Your organization has not set up this account.');
}

/** `currentTokens` are those that the device holds now, and will keep if this answer is lost. */
export async function createGrant(
  engine: Engine,
  user: User,
  org: Org,
  sessionId: string,
  currentTokens: string[] = [],
): Promise<SessionGrant> {
  const session = { orgId: org.id, userId: user.id, sessionId, role: user.role };
  const [token, signOutToken, textSigner] = await Promise.all([
    engine.tokens.sign(session),
    engine.tokens.createSignOutToken(session),
    readTextSigner(engine.database, session),
  ]);
  await storeTokenHashes(
    engine.database,
    session,
    [token, signOutToken, ...currentTokens],
    engine.clock.getTime(),
  );
  return { token, signOutToken, textSigner, user, org, hasPushSender: engine.hasChannel('push') };
}

async function signOut(engine: Engine, { orgId, userId, sessionId }: SessionKey): Promise<void> {
  // Checked outside the lock, so that replaying a sign-out token costs no write.
  const viewers = await engine.database.runInOrgScope(orgId, (connection) =>
    loadViewers(connection, orgId, [sessionId]),
  );
  if (viewers.size === 0) return;
  await engine.writer.runTask(orgId, 'safety', {
    audit: { userId, command: 'auth.signOut', recordType: 'user', recordId: userId },
    run: (tx) => revokeSessions(tx, userId, { only: sessionId }),
  });
}

async function signIn(
  engine: Engine,
  throttle: SignInThrottle,
  { email, password, deviceName }: SignInInput,
  address: string,
): Promise<SessionGrant> {
  const credentials = await findCredentials(engine.database, email);
  const isCorrect = await throttle.run({ email, address }, () =>
    verifyPassword(credentials?.passwordHash, password),
  );
  if (!isCorrect || !credentials) throw createSignInRefusal();
  const { orgId, userId } = credentials;
  if (!orgId || !userId)
    throw new Problem('no_organization', 'This account does not belong to an organization.');
  await assertPasswordAllowed(engine.database, orgId, email);

  const { user, org, sessionId } = await engine.writer.runTask(orgId, 'safety', {
    audit: { userId, command: 'auth.signIn', recordType: 'user', recordId: userId },
    async run(tx) {
      const [user, org] = await Promise.all([tx.require('user', userId), tx.require('org', orgId)]);
      // A password reset during the check has revoked every session, and must stop this one too.
      const passwordHash = await tx.readSql((connection) => selectPasswordHash(connection, orgId, userId));
      if (!user.active || passwordHash !== credentials.passwordHash) throw createSignInRefusal();
      return { user, org, sessionId: await createSession(tx, userId, deviceName ?? null) };
    },
  });
  return createGrant(engine, user, org, sessionId);
}

export function createAuthEndpoints(engine: Engine, throttle: SignInThrottle): EndpointHandler[] {
  return [
    handleEndpoint(authEndpoints.signIn, ({ body, request }) =>
      signIn(engine, throttle, body, getClientAddress(request)),
    ),

    handleEndpoint(authEndpoints.renewSession, async ({ viewer, request }) => {
      const { orgId, userId, sessionId } = viewer;
      const [user, org] = await Promise.all([
        engine.readRecord(viewer, 'user', userId),
        engine.readRecord(viewer, 'org', orgId),
      ]);
      return createGrant(engine, user, org, sessionId, [getBearerToken(request)]);
    }),

    handleEndpoint(authEndpoints.signOut, ({ viewer }) => signOut(engine, viewer)),

    handleEndpoint(authEndpoints.revokeSession, async ({ body }) =>
      signOut(engine, await engine.tokens.verifySignOutToken(body.signOutToken)),
    ),
  ];
}
