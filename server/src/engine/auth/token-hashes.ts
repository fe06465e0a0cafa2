import { toTimestamp } from '@safety/core/time';
import { prepareStatement } from '../../database/connection';
import type { Database } from '../../database/database';
import { hashSecret } from '../../hash-secret';
import type { MatchTokenHash, SessionKey } from './tokens';

/** A phone that lost the reply to a renewal goes on using an earlier token. */
const MAX_HASH_COUNT = 12;

const STORE_HASHES = prepareStatement(`
  UPDATE sessions SET renewed_at = $3,
    token_hashes = ($4::text[] || ARRAY(SELECT hash FROM unnest(token_hashes) AS hash WHERE hash <> ALL ($4)))[:${MAX_HASH_COUNT}]
  WHERE org_id = $1 AND id = $2`);

const MATCH_HASH = prepareStatement<object>(
  'SELECT FROM sessions WHERE org_id = $1 AND id = $2 AND $3 = ANY (token_hashes)',
);

/** Marks the session as renewed, and lets `tokens` identify it after `SESSION_KEY` has changed. */
export async function storeTokenHashes(
  database: Database,
  { orgId, sessionId }: SessionKey,
  tokens: string[],
  now: number,
): Promise<void> {
  await database.runInOrgScope(orgId, (connection) =>
    connection.execute(STORE_HASHES, [orgId, sessionId, toTimestamp(now), tokens.map(hashSecret)]),
  );
}

export function createTokenHashMatcher(database: Database): MatchTokenHash {
  return async ({ orgId, sessionId }, tokenHash) => {
    const rows = await database.runInOrgScope(orgId, (connection) =>
      connection.execute(MATCH_HASH, [orgId, sessionId, tokenHash]),
    );
    return rows.length > 0;
  };
}
