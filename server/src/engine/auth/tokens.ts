import { createSecretKey, type KeyObject } from 'node:crypto';
import { idSchema } from '@safety/core/fields';
import { Problem } from '@safety/core/problem';
import { DAY_MS, SECOND_MS, type Clock } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { attempt, attemptAsync } from 'es-toolkit';
import { compactVerify, decodeJwt, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { hashSecret } from '../../hash-secret';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;
/** How long after its token expires a session can still use the urgent lanes. */
export const EXPIRED_SESSION_GRACE_MS = 30 * DAY_MS;

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKENS = 50_000;
const payloadSchema = z.object({ sub: idSchema, sid: idSchema, orgId: idSchema, exp: z.number() });
const sessionKeySchema = z.object({ orgId: idSchema, userId: idSchema, sessionId: idSchema });
/** Shares no field with `payloadSchema`, so neither kind of token passes for the other. */
const signOutPayloadSchema = z.object({ revokes: sessionKeySchema });

export type SessionKey = z.infer<typeof sessionKeySchema>;

/** What a token's signature proves. The session behind it may have expired or been revoked. */
export interface Claims extends SessionKey {
  expiryTime: number;
  /** The token was signed with an earlier `SESSION_KEY`, and is known only by its stored hash. */
  hasRetiredKey: boolean;
}

/** Whether the session has stored this hash for one of its tokens. */
export type MatchTokenHash = (session: SessionKey, tokenHash: string) => Promise<boolean>;

/** A session that cannot be fully trusted, but must still be able to raise its own user's alarm. */
export function isSessionRestricted(claims: Claims, viewer: Viewer): boolean {
  return claims.hasRetiredKey || viewer.isRestricted === true;
}

export function isSessionExpired(claims: Claims, viewer: Viewer, now: number): boolean {
  return now >= claims.expiryTime || isSessionRestricted(claims, viewer);
}

export function assertNotExpired(
  claims: Claims,
  viewer: Viewer,
  now: number,
  allowsExpiredSession: boolean,
): void {
  if (
    allowsExpiredSession
      ? now >= claims.expiryTime + EXPIRED_SESSION_GRACE_MS
      : isSessionExpired(claims, viewer, now)
  )
    throw new Problem('session_expired', 'Your session has expired. Sign in again.');
}

export class Tokens {
  readonly #key: KeyObject;
  /** Caches signature checks only. Revocation is read from the database on every request. */
  readonly #verifiedClaims = new LRUCache<string, Claims>({
    // `max` would allocate every slot at start-up.
    maxSize: MAX_CACHED_TOKENS,
    sizeCalculation: () => 1,
  });

  constructor(
    sessionKey: string,
    private readonly clock: Clock,
    private readonly matchTokenHash: MatchTokenHash,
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
    const { data: payload } = payloadSchema.safeParse(decodePayload(token));
    const session = payload && { orgId: payload.orgId, userId: payload.sub, sessionId: payload.sid };
    const proof = session && (await this.#findProof(token, session));
    if (!proof)
      throw new Problem('unauthenticated', 'Sign in, and send the token as "Authorization: Bearer TOKEN".');
    const claims = { ...session, expiryTime: payload.exp * SECOND_MS, hasRetiredKey: proof === 'storedHash' };
    this.#verifiedClaims.set(token, claims);
    return claims;
  }

  /** It never expires, because a phone can stay offline for as long as its session lasts. */
  createSignOutToken({ orgId, userId, sessionId }: SessionKey): Promise<string> {
    return new SignJWT({ revokes: { orgId, userId, sessionId } })
      .setProtectedHeader({ alg: ALGORITHM })
      .sign(this.#key);
  }

  async verifySignOutToken(token: string): Promise<SessionKey> {
    const session = signOutPayloadSchema.safeParse(decodePayload(token)).data?.revokes;
    if (session && (await this.#findProof(token, session))) return session;
    throw new Problem('invalid', 'signOutToken: This server did not issue this token.');
  }

  /** What shows that this server issued `token`. A session's id alone shows nothing, since admins can read it. */
  async #findProof(token: string, session: SessionKey): Promise<'signature' | 'storedHash' | null> {
    const [signatureError] = await attemptAsync(() =>
      compactVerify(token, this.#key, { algorithms: [ALGORITHM] }),
    );
    if (!signatureError) return 'signature';
    return (await this.matchTokenHash(session, hashSecret(token))) ? 'storedHash' : null;
  }
}

/** Null if `token` is no JWT. It checks no signature. */
function decodePayload(token: string): unknown {
  return attempt(() => decodeJwt(token))[1];
}
