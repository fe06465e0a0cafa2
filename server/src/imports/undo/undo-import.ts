import { importEndpoints } from '@safety/core/imports/endpoints';
import { Problem } from '@safety/core/problem';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { prepareStatement, type Connection } from '../../database/connection';
import { handleEndpoint, type EndpointHandler } from '../../engine/endpoint-handler';
import type { Engine } from '../../engine/engine';
import type { Transaction } from '../../engine/writes/transaction';
import { deleteAliases } from '../history/aliases';
import { findLinkedIds } from './links';
import { UNDOABLE_TYPES } from './observe-changes';

/** An SOS waits for at most one chunk, which holds the organization's lock. */
const CHUNK_SIZE = 250;

const FIND_CHANGED = prepareStatement<{ id: string }>(`
  SELECT record_id AS id FROM changed_records
  WHERE org_id = $1 AND record_id = ANY($3) AND import_seq >= (SELECT seq FROM imports WHERE org_id = $1 AND id = $2)`);

interface ImportKey {
  orgId: string;
  id: string;
}

async function assertUndoable({ db }: Connection, key: ImportKey): Promise<void> {
  const row = await db
    .selectFrom('imports')
    .select('kind')
    .where((where) => where.and(key))
    .executeTakeFirst();
  if (!row) throw new Problem('not_found', 'This import does not exist.');
  if (row.kind === 'people')
    throw new Problem('conflict', 'An import of people cannot be undone. Remove them on the People page.');
}

async function listCreatedIds({ db }: Connection, { orgId, id }: ImportKey): Promise<string[]> {
  const rows = await db
    .selectFrom('createdRecords')
    .select('recordIds')
    .where((where) => where.and({ orgId, importId: id }))
    .execute();
  return rows.flatMap(({ recordIds }) => recordIds);
}

async function removeRecords(
  engine: Engine,
  tx: Transaction,
  key: ImportKey,
  candidateIds: string[],
): Promise<void> {
  const linkedIds = await findLinkedIds(engine, tx, candidateIds);
  const changedRows = await tx.readSql((connection) =>
    connection.execute(FIND_CHANGED, [key.orgId, key.id, candidateIds]),
  );
  const keptIds = new Set([...linkedIds, ...changedRows.map(({ id }) => id)]);
  const ids = candidateIds.filter((id) => !keptIds.has(id));
  for (const type of UNDOABLE_TYPES)
    for (const record of await tx.getMany(type, ids)) tx.remove(type, record);
  await deleteAliases(tx, ids);
  await tx.writeSql(async ({ db }) => {
    await db
      .deleteFrom('importedValues')
      .where('orgId', '=', key.orgId)
      .where(sql<boolean>`record_id = ANY(${ids})`)
      .execute();
    await db
      .updateTable('imports')
      .set((row) => ({ removedCount: row('removedCount', '+', ids.length) }))
      .where((where) => where.and(key))
      .execute();
  });
}

function markUndone(tx: Transaction, key: ImportKey): Promise<{ removedCount: number; keptCount: number }> {
  return tx.writeSql(({ db }) =>
    db
      .updateTable('imports')
      .set({ undoneAt: sql`coalesce(undone_at, ${tx.timestamp})` })
      .where((where) => where.and(key))
      .returning(['removedCount', sql<number>`created_count - removed_count`.as('keptCount')])
      .executeTakeFirstOrThrow(),
  );
}

/** The audit entry comes first and the mark last, so that an interrupted undo is on record and can be repeated. */
export function createUndoImportEndpoint(engine: Engine): EndpointHandler {
  const { database, writer } = engine;
  return handleEndpoint(importEndpoints.undoImport, async ({ viewer: { orgId, userId }, params: { id } }) => {
    const key = { orgId, id };
    await database.runInOrgScope(orgId, (connection) => assertUndoable(connection, key));
    const recordIds = await database.runInOrgScope(orgId, (connection) => listCreatedIds(connection, key));
    const audit = { userId, command: 'imports.undo', recordType: 'import', recordId: id } as const;
    for (const [index, ids] of chunk(recordIds, CHUNK_SIZE).entries()) {
      await writer.runTask(orgId, 'bulk', {
        audit: index === 0 ? audit : undefined,
        run: (tx) => removeRecords(engine, tx, key, ids),
      });
    }
    return writer.runTask(orgId, 'bulk', { run: (tx) => markUndone(tx, key) });
  });
}
