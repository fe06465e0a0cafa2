import type { Endpoint } from '@safety/core/endpoint-definition';
import type { Role, Viewer } from '@safety/core/viewer';
import type { FastifyRequest } from 'fastify';
import type { Claims } from '../engine/auth/tokens';
import { assertRole } from '../engine/auth/viewers';
import type { Engine } from '../engine/engine';

type SessionRules = Pick<Endpoint, 'allowsExpiredSession' | 'allowsLostPhone'>;

const BEARER_PREFIX = /^Bearer +/i;

export function getBearerToken(request: FastifyRequest): string {
  const header = request.headers.authorization ?? '';
  return BEARER_PREFIX.test(header) ? header.replace(BEARER_PREFIX, '') : '';
}

export function verifyBearerToken(engine: Engine, request: FastifyRequest): Promise<Claims> {
  return engine.tokens.verify(getBearerToken(request));
}

/** Checks the token, the session and the role against the database. */
export async function authenticateRequest(
  engine: Engine,
  request: FastifyRequest,
  roles: readonly Role[],
  { allowsExpiredSession, allowsLostPhone = allowsExpiredSession }: SessionRules = {},
): Promise<Viewer> {
  const claims = await verifyBearerToken(engine, request);
  engine.rateLimiter.countRequest(claims.sessionId);
  const viewer = await engine.authenticate(claims, {
    allowsExpiredSession,
    lostPhoneAccess: allowsLostPhone ? 'whileTracked' : 'never',
  });
  assertRole(viewer, roles);
  return viewer;
}
