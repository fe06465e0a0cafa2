import { authEndpoints, type SessionGrant, type SignInInput } from '@safety/core/accounts/endpoints';
import { NO_LOST_PHONE, type Org, type User } from '@safety/core/accounts/records';
import { secondFactorEndpoints } from '@safety/core/accounts/second-factor';
import type { FastifyRequest } from 'fastify';
import { storeTokenHashes } from '../engine/auth/token-hashes';
import type { SessionKey } from '../engine/auth/tokens';
import { loadViewers } from '../engine/auth/viewers';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { getBearerToken } from '../http/authentication';
import { checkPassword, createSignInRefusal } from './check-password';
import { selectPasswordHash } from './credentials';
import { assertSecondFactor, startEnrollmentAtSignIn } from './second-factor/sign-in-step';
import { createSession, readTextSigner, revokeSessions } from './sessions';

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
  // Whoever holds a lost phone may have forced its owner to sign in, and must not learn of the mark.
  return {
    token,
    signOutToken,
    textSigner,
    user: { ...user, ...NO_LOST_PHONE },
    org,
    hasPushSender: engine.hasChannel('push'),
  };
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

async function signIn(engine: Engine, request: FastifyRequest, input: SignInInput): Promise<SessionGrant> {
  const account = await checkPassword(engine, request, input);
  await assertSecondFactor(engine, account.org, account.user, input.code);

  const { orgId, id: userId } = account.user;
  const { user, org, sessionId } = await engine.writer.runTask(orgId, 'safety', {
    audit: { userId, command: 'auth.signIn', recordType: 'user', recordId: userId },
    async run(tx) {
      const [user, org] = await Promise.all([tx.require('user', userId), tx.require('org', orgId)]);
      // A password reset during the check has revoked every session, and must stop this one too.
      const passwordHash = await tx.readSql((connection) => selectPasswordHash(connection, orgId, userId));
      if (!user.active || passwordHash !== account.passwordHash) throw createSignInRefusal();
      return { user, org, sessionId: await createSession(tx, userId, input.deviceName ?? null) };
    },
  });
  return createGrant(engine, user, org, sessionId);
}

export function createAuthEndpoints(engine: Engine): EndpointHandler[] {
  return [
    handleEndpoint(authEndpoints.signIn, ({ body, request }) => signIn(engine, request, body)),

    handleEndpoint(secondFactorEndpoints.startEnrollmentAtSignIn, async ({ body, request }) => {
      const { org, user } = await checkPassword(engine, request, body);
      return startEnrollmentAtSignIn(engine, org, user);
    }),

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
