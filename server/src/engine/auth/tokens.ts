import { idSchema } from '@safety/core/fields';
import { Problem } from '@safety/core/problem';
import { DAY_MS, SECOND_MS, type Clock } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { compactVerify, decodeJwt, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { createSecretKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;
/** How long after its token expires a session can still use the urgent lanes. */
export const EXPIRED_SESSION_GRACE_MS = 30 * DAY_MS;

const ALGORITHM = 'HS256';
const payloadSchema = z.object({ sub: idSchema, sid: idSchema, orgId: idSchema, exp: z.number() });
const sessionKeySchema = z.object({ orgId: idSchema, userId: idSchema, sessionId: idSchema });
/** Shares no field with `payloadSchema`, so neither kind of token passes for the other. */
const signOutPayloadSchema = z.object({ revokes: sessionKeySchema });

export type SessionKey = z.infer<typeof sessionKeySchema>;

/** What a token's signature proves. The session behind it may have expired or been revoked. */
export interface Claims extends SessionKey {
  expiryTime: number;
}

export function assertNotExpired(claims: Claims, now: number, allowsExpiredSession: boolean): void {
  const graceMs = allowsExpiredSession ? EXPIRED_SESSION_GRACE_MS : 0;
  if (now >= claims.expiryTime + graceMs)
    throw new Problem('session_expired', 'Your session has expired. Sign in again.');
}

export class Tokens {
  readonly #key: KeyObject;
  /** Caches signature checks only. Revocation is read from the database on every request. */
  readonly #verifiedClaims = new LRUCache<string, Claims>({ max: 50_000 });

  constructor(
    sessionKey: string,
    private readonly clock: Clock,
  ) {
    this.#key = createSecretKey(sessionKey, 'utf8');
  }

  sign({
    orgId,
    userId,
    sessionId,
    role,
  }: Pick<Viewer, 'orgId' | 'userId' | 'sessionId' | 'role'>): Promise<string> {
    const now = this.clock.getTime();
    return new SignJWT({ sid: sessionId, orgId, role })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + TOKEN_LIFETIME_MS))
      .sign(this.#key);
  }

  /** Checks the signature. Expiry depends on the route, so `assertNotExpired` checks it separately. */
  async verify(token: string): Promise<Claims> {
    const cachedClaims = this.#verifiedClaims.get(token);
    if (cachedClaims) return cachedClaims;
    try {
      const { sub, sid, orgId, exp } = payloadSchema.parse(await this.#readVerifiedPayload(token));
      const claims = { orgId, userId: sub, sessionId: sid, expiryTime: exp * SECOND_MS };
      this.#verifiedClaims.set(token, claims);
      return claims;
    } catch {
      throw new Problem('unauthenticated', 'Sign in, and send the token as "Authorization: Bearer TOKEN".');
    }
  }

  /** It never expires, because a phone can stay offline for as long as its session lasts. */
  createSignOutToken({ orgId, userId, sessionId }: SessionKey): Promise<string> {
    return new SignJWT({ revokes: { orgId, userId, sessionId } })
      .setProtectedHeader({ alg: ALGORITHM })
      .sign(this.#key);
  }

  async verifySignOutToken(token: string): Promise<SessionKey> {
    try {
      return signOutPayloadSchema.parse(await this.#readVerifiedPayload(token)).revokes;
    } catch {
      throw new Problem('invalid', 'signOutToken: This server did not issue this token.');
    }
  }

  /** Rejects unless this server signed `token`. */
  async #readVerifiedPayload(token: string): Promise<unknown> {
    await compactVerify(token, this.#key, { algorithms: [ALGORITHM] });
    return decodeJwt(token);
  }
}
