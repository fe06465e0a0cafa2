import type { TeamRequest } from '@safety/core/musters/records';
import { prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { ReadTransaction } from '../engine/writes/transaction';

const READ_MERGE_TARGET = prepareStatement<TeamRequest>(`
  SELECT ${getSelectList('request')} FROM requests WHERE org_id = $1 AND merged_ids <> '{}' AND $2 = ANY(merged_ids)`);

/** The request with this id, or the check-in that it was merged into. Writes that were queued behind it use its id. */
export async function loadRequest(tx: ReadTransaction, id: string): Promise<TeamRequest | undefined> {
  return (await tx.get('request', id)) ?? (await tx.findPrepared('request', READ_MERGE_TARGET, [id]))[0];
}

export async function requireRequest(tx: ReadTransaction, id: string): Promise<TeamRequest> {
  return (await loadRequest(tx, id)) ?? tx.require('request', id);
}
