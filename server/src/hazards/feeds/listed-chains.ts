import { prepareStatement } from '../../database/connection';
import type { ReadTransaction } from '../../engine/writes/transaction';

const FIND_LISTED_CHAINS = prepareStatement<{ id: string }>(`
  SELECT DISTINCT chain_id AS id FROM hazard_messages
  WHERE org_id = $1 AND chain_id = ANY($2) AND id::text IN (
    SELECT jsonb_object_keys(listings) FROM hazard_feeds WHERE org_id = $1 AND id IS DISTINCT FROM $3
  )`);

/** Those of `chainIds` of which some feed still lists a message. */
export async function findListedChainIds(
  tx: ReadTransaction,
  chainIds: string[],
  exceptFeedId: string | null = null,
): Promise<string[]> {
  const rows = await tx.readSql((connection) =>
    connection.execute(FIND_LISTED_CHAINS, [tx.orgId, chainIds, exceptFeedId]),
  );
  return rows.map(({ id }) => id);
}
