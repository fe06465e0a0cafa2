import { DAY_MS, toTimestamp } from '@safety/core/time';
import { compact, groupBy, isEqual, uniq } from 'es-toolkit';
import { prepareStatement } from '../../database/connection';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';
import type { MessageRow } from '../tables';
import type { Chain } from './chain';

const MAX_REISSUE_INTERVAL_MS = 35 * DAY_MS;

const LOAD_ROWS = prepareStatement<MessageRow>(`
  SELECT id, chain_id AS "chainId", message FROM hazard_messages
  WHERE org_id = $1
    AND chain_id = ANY(ARRAY(
      SELECT chain_id FROM hazard_messages WHERE org_id = $1 AND id = ANY($2)
      UNION SELECT chain_id FROM hazard_messages WHERE org_id = $1 AND series_id = ANY($3) AND saved_at > $4
    ))
  ORDER BY id`);

const UPSERT_ROWS = prepareStatement(`
  INSERT INTO hazard_messages (org_id, saved_at, id, chain_id, message, series_id)
  SELECT $1, $2, *, (message ->> 'seriesId')::uuid
  FROM json_to_recordset($3) AS input(id uuid, "chainId" uuid, message jsonb)
  ON CONFLICT (org_id, id)
  DO UPDATE SET chain_id = excluded.chain_id, message = excluded.message, saved_at = excluded.saved_at,
    series_id = excluded.series_id`);

/** The chains that some messages belong to, loaded with one query and saved with another. */
export class ChainStore {
  readonly #storedRowsById: Map<string, MessageRow>;
  readonly #chainsByMessageId = new Map<string, Chain>();

  private constructor(rows: MessageRow[]) {
    this.#storedRowsById = new Map(rows.map((row) => [row.id, row]));
    for (const [id, chainRows] of Object.entries(groupBy(rows, ({ chainId }) => chainId))) {
      const messages = compact(chainRows.map(({ message }) => message));
      this.putChain({ id, messageIds: chainRows.map((row) => row.id), messages });
    }
  }

  static async load(
    tx: ReadTransaction,
    messageIds: string[],
    seriesIds: string[] = [],
  ): Promise<ChainStore> {
    const values = [tx.orgId, messageIds, seriesIds, toTimestamp(tx.now - MAX_REISSUE_INTERVAL_MS)];
    return new ChainStore(await tx.readSql((connection) => connection.execute(LOAD_ROWS, values)));
  }

  listChains(): Chain[] {
    return uniq([...this.#chainsByMessageId.values()]);
  }

  findChains(messageIds: string[]): Chain[] {
    return uniq(compact(messageIds.map((id) => this.#chainsByMessageId.get(id))));
  }

  /** Replaces the chains that held any of its messages. */
  putChain(chain: Chain): void {
    for (const id of chain.messageIds) this.#chainsByMessageId.set(id, chain);
  }

  async saveChanges(tx: Transaction): Promise<void> {
    const changedRows = [...this.#chainsByMessageId]
      .map(([id, chain]) => ({
        id,
        chainId: chain.id,
        message: chain.messages.find((message) => message.id === id) ?? null,
      }))
      .filter((row) => !isEqual(row, this.#storedRowsById.get(row.id)));
    if (changedRows.length === 0) return;
    const values = [tx.orgId, tx.timestamp, JSON.stringify(changedRows)];
    await tx.writeSql((connection) => connection.execute(UPSERT_ROWS, values));
  }
}
