import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';

/** Salted, so that equal values in two organizations cannot be linked. */
export const hashForOrg = (orgId: string, value: unknown): string =>
  hash('sha256', JSON.stringify([orgId, value]), 'base64url');

/** An alias is what a file calls a record. Returns the ids of the records, which may no longer exist, by alias. */
export async function resolveAliases(tx: ReadTransaction, aliases: string[]): Promise<Map<string, string>> {
  if (aliases.length === 0) return new Map();
  const aliasesByHash = new Map(aliases.map((alias) => [hashForOrg(tx.orgId, alias), alias]));
  const rows = await tx.readSql(({ db }) =>
    db
      .selectFrom('importAliases')
      .select(['aliasHash', 'recordId'])
      .where('orgId', '=', tx.orgId)
      .where('aliasHash', 'in', [...aliasesByHash.keys()])
      .execute(),
  );
  return new Map(rows.map(({ aliasHash, recordId }) => [aliasesByHash.get(aliasHash) ?? '', recordId]));
}

export async function saveAliases(tx: Transaction, recordIdsByAlias: Map<string, string>): Promise<void> {
  if (recordIdsByAlias.size === 0) return;
  const { orgId } = tx;
  const rows = [...recordIdsByAlias].map(([alias, recordId]) => ({
    orgId,
    aliasHash: hashForOrg(orgId, alias),
    recordId,
  }));
  await tx.writeSql(({ db }) =>
    db
      .insertInto('importAliases')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'aliasHash'])
          .doUpdateSet((row) => ({ recordId: row.ref('excluded.recordId') })),
      )
      .execute(),
  );
}

export async function deleteAliases(tx: Transaction, recordIds: string[]): Promise<void> {
  await tx.writeSql(({ db }) =>
    db
      .deleteFrom('importAliases')
      .where('orgId', '=', tx.orgId)
      .where(sql<boolean>`record_id = ANY(${recordIds})`)
      .execute(),
  );
}
