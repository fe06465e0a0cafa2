import type { SessionGrant } from '@safety/core/accounts/endpoints';
import { Problem } from '@safety/core/problem';
import { isInDomains } from '@safety/core/sso/email-domains';
import { ssoEndpoints, type SsoFinish } from '@safety/core/sso/endpoints';
import { ssoRefusals } from '@safety/core/sso/messages';
import type { FastifyRequest } from 'fastify';
import { createGrant } from '../accounts/auth-endpoints';
import { createSession } from '../accounts/sessions';
import { RateLimiter } from '../engine/auth/rate-limiter';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { getClientAddress } from '../http/client-address';
import { getState, startAttempt, takeAttempt } from './attempts';
import { findUserId, linkIdentity } from './identities';
import type { ProviderClient } from './provider';
import { isSameClient, readSettings, selectSettings } from './settings';

/** Per address and process. Each step calls the provider, and a whole office may share one address. */
const MAX_STEPS_PER_MINUTE = 300;

async function finishSignIn(
  engine: Engine,
  provider: ProviderClient,
  { authorizationResponse, codeVerifier, deviceName }: SsoFinish,
): Promise<SessionGrant> {
  const parameters = new URLSearchParams(authorizationResponse);
  const attempt = await takeAttempt(engine, getState(parameters), codeVerifier);
  const settings = attempt && (await readSettings(engine, attempt.orgId));
  if (!attempt || !settings) throw new Problem('invalid_credentials', ssoRefusals.expired);
  const { orgId } = settings;
  const identity = await provider.redeemCode(settings, attempt, parameters, codeVerifier);
  const userId = await engine.database.runInOrgScope(orgId, (connection) =>
    findUserId(connection, orgId, identity),
  );
  if (!userId) throw new Problem('invalid_credentials', ssoRefusals.noAccount);

  const { user, org, sessionId } = await engine.writer.runTask(orgId, 'safety', {
    audit: { userId, command: 'sso.signIn', recordType: 'user', recordId: userId },
    async run(tx) {
      const [user, org] = await Promise.all([tx.require('user', userId), tx.require('org', orgId)]);
      // An admin may have replaced the provider while it answered.
      if (!isSameClient(await tx.readSql((connection) => selectSettings(connection, orgId)), settings))
        throw new Problem('invalid_credentials', ssoRefusals.expired);
      if (!user.active || !isInDomains(user.email, settings.emailDomains))
        throw new Problem('invalid_credentials', ssoRefusals.noAccount);
      // The provider may still be signed in as a colleague, in whose name this device would then raise its alarms.
      if (attempt.expectedUserId !== null && attempt.expectedUserId !== userId)
        throw new Problem('invalid_credentials', ssoRefusals.otherAccount);
      // Worded as the provider's refusal, since the mark would tell a captor that staff know.
      if (user.phoneLostAt) throw new Problem('invalid_credentials', ssoRefusals.denied);
      await linkIdentity(tx, settings, user, identity.subject);
      return { user, org, sessionId: await createSession(tx, userId, deviceName ?? null) };
    },
  });
  return createGrant(engine, user, org, sessionId);
}

export function createSignInEndpoints(engine: Engine, provider: ProviderClient): EndpointHandler[] {
  const rateLimiter = new RateLimiter(MAX_STEPS_PER_MINUTE, engine.clock);

  async function runStep<Result>(request: FastifyRequest, step: () => Promise<Result>): Promise<Result> {
    const address = getClientAddress(request);
    rateLimiter.countRequest(address);
    try {
      return await step();
    } catch (error) {
      if (error instanceof Problem)
        engine.log.warn({ address, reason: error.message }, 'Company sign-in failed');
      throw error;
    }
  }

  return [
    handleEndpoint(ssoEndpoints.getAvailability, async () => {
      const settings = await engine.database.runInSystemScope(({ db }) =>
        db.selectFrom('ssoSettings').select('orgId').limit(1).executeTakeFirst(),
      );
      return { isAvailable: settings !== undefined };
    }),
    handleEndpoint(ssoEndpoints.start, async ({ body, request }) => ({
      authorizationUrl: await runStep(request, () => startAttempt(engine, provider, body)),
    })),
    handleEndpoint(ssoEndpoints.finish, ({ body, request }) =>
      runStep(request, () => finishSignIn(engine, provider, body)),
    ),
  ];
}
