import type { SignInInput } from '@safety/core/accounts/endpoints';
import type { Org, User } from '@safety/core/accounts/records';
import { Problem } from '@safety/core/problem';
import type { FastifyRequest } from 'fastify';
import type { Engine } from '../engine/engine';
import { getClientAddress } from '../http/client-address';
import { identifyCaller } from '../http/refusal-log';
import { findCredentials, verifyPassword } from './credentials';
import { assertPasswordAllowed } from './required-sso';
import { getSignInThrottle } from './sign-in-throttle';

/** One answer for an unknown, deactivated or mistyped account, so that nobody can list staff. */
export function createSignInRefusal(): Problem {
  return new Problem('invalid_credentials', 'Your organization has not set up this account.');
}

/** The first step of a password sign-in. It refuses unless the account may go on to its second factor. */
export async function checkPassword(
  engine: Engine,
  request: FastifyRequest,
  { email, password }: SignInInput,
): Promise<{ user: User; org: Org; passwordHash: string }> {
  const { orgId, userId, passwordHash } = (await findCredentials(engine.database, email)) ?? {};
  if (orgId && userId) identifyCaller(request, { orgId, userId });
  const isCorrect = await getSignInThrottle(engine).run({ email, address: getClientAddress(request) }, () =>
    verifyPassword(passwordHash, password),
  );
  if (!isCorrect || !passwordHash) throw createSignInRefusal();
  if (!orgId || !userId)
    throw new Problem('no_organization', 'This account does not belong to an organization.');

  const [[user], [org]] = await Promise.all([
    engine.loadRecords(orgId, 'user', [userId]),
    engine.loadRecords(orgId, 'org', [orgId]),
  ]);
  if (!user?.active || !org) throw createSignInRefusal();
  await assertPasswordAllowed(engine.database, orgId, email);
  return { user, org, passwordHash };
}
