import { replaceUnstorableCharacters } from '@safety/core/fields';
import { Problem } from '@safety/core/problem';
import { getEmailDomain } from '@safety/core/sso/email-domains';
import type { SsoStart } from '@safety/core/sso/endpoints';
import { ssoRefusals } from '@safety/core/sso/messages';
import { getCodeChallenge } from '@safety/core/sso/pkce';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { sql } from 'kysely';
import { randomNonce, randomState } from 'openid-client';
import { findCredentials } from '../accounts/credentials';
import type { Tables } from '../database/tables';
import type { Engine } from '../engine/engine';
import type { ProviderClient } from './provider';
import type { SsoSettings } from './settings';

export const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;

/**
 * An address without an account goes by its domain, so that nobody can list staff. One with an account goes only
 * to its own organization's provider, since any admin can claim any domain.
 */
async function findAccountAndSettings(
  { database }: Engine,
  email: string,
): Promise<{ userId: string | null; settings: SsoSettings | undefined }> {
  const [credentials, candidates] = await Promise.all([
    findCredentials(database, email),
    database.runInSystemScope(({ db }) =>
      db
        .selectFrom('ssoSettings')
        .selectAll()
        .where(sql<boolean>`${getEmailDomain(email)} = ANY (email_domains)`)
        .orderBy('orgId')
        .execute(),
    ),
  ]);
  return {
    userId: credentials?.userId ?? null,
    settings: candidates.find(({ orgId }) => !credentials?.orgId || orgId === credentials.orgId),
  };
}

/** Resolves to the provider's sign-in page. */
export async function startAttempt(
  engine: Engine,
  provider: ProviderClient,
  { email, app, codeChallenge }: SsoStart,
): Promise<string> {
  const { userId, settings } = await findAccountAndSettings(engine, email);
  if (!settings) throw new Problem('not_found', ssoRefusals.notSetUp);
  const { orgId } = settings;
  const expiresAt = toTimestamp(engine.clock.getTime() + ATTEMPT_LIFETIME_MS);
  const attempt = {
    state: randomState(),
    nonce: randomNonce(),
    orgId,
    app,
    codeChallenge,
    expiresAt,
    expectedUserId: userId,
  };
  await engine.database.runInOrgScope(orgId, ({ db }) =>
    db.insertInto('ssoAttempts').values(attempt).execute(),
  );
  return provider.buildAuthorizationUrl(settings, attempt, email);
}

/** Works once, and only for the device that started the attempt, whether or not the provider checks PKCE. */
export async function takeAttempt(
  { database, clock }: Engine,
  state: string,
  codeVerifier: string,
): Promise<Tables['ssoAttempts'] | undefined> {
  return database.runInSystemScope(({ db }) =>
    db
      .deleteFrom('ssoAttempts')
      .where('state', '=', state)
      .where('codeChallenge', '=', getCodeChallenge(codeVerifier))
      .where('expiresAt', '>', toTimestamp(clock.getTime()))
      .returningAll()
      .executeTakeFirst(),
  );
}

/** An expired attempt stays for a while, so that a late answer still returns to its app and is explained there. */
export async function purgeAttempts({ database, clock }: Engine): Promise<void> {
  const cutoff = toTimestamp(clock.getTime() - HOUR_MS);
  await database.runInSystemScope(({ db }) =>
    db.deleteFrom('ssoAttempts').where('expiresAt', '<', cutoff).execute(),
  );
}

export function getState(authorizationResponse: URLSearchParams): string {
  return replaceUnstorableCharacters(authorizationResponse.get('state') ?? '');
}
