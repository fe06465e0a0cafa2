import type { Case, CaseEntry } from '@safety/core/cases/records';
import { replayEntries } from '@safety/core/cases/replay';
import { selectVisibleEntries } from '@safety/core/cases/visible-entries';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import { prepareStatement, type Connection } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { Condition } from '../database/visibility';
import { createNotFoundProblem, type ReadTransaction } from '../engine/writes/transaction';

export interface CaseCall {
  viewer: Viewer;
  params: { id: string };
  issuedAt: string;
}

export type AccessRule = (record: Case, userId: string) => boolean;

export const isMember: AccessRule = ({ memberIds }, userId) => memberIds.includes(userId);
export const isReporter: AccessRule = ({ reporterId }, userId) => reporterId === userId;

export const matchMember = (userId: string): Condition => sql`${userId} = ANY(cases.member_ids)`;
export const matchOwner = (ownerId: string): Condition =>
  sql`cases.actions @> ${JSON.stringify([{ ownerId }])}::jsonb`;

const READ_ENTRIES = prepareStatement<CaseEntry>(`
  SELECT ${getSelectList('caseEntry')} FROM case_entries WHERE org_id = $1 AND case_id = $2 ORDER BY entry_index`);

export function readEntries(connection: Connection, { orgId, id }: Case): Promise<CaseEntry[]> {
  return connection.execute(READ_ENTRIES, [orgId, id]);
}

/** The entries that `viewer` receives, and the case that follows from them. */
export async function readVisibleLog(
  connection: Connection,
  viewer: Viewer,
  stored: Case,
): Promise<{ record: Case; entries: CaseEntry[] }> {
  const entries = selectVisibleEntries(await readEntries(connection, stored), viewer);
  return { record: viewer.frozenView ? replayEntries(stored, entries) : stored, entries };
}

/** `stored` itself, unless `viewer` is under duress. */
export async function readVisibleState(connection: Connection, viewer: Viewer, stored: Case): Promise<Case> {
  return viewer.frozenView ? (await readVisibleLog(connection, viewer, stored)).record : stored;
}

/** The stored case. Anyone but a member gets the same 404 as for a case that does not exist. */
export async function readAsMember(connection: Connection, viewer: Viewer, id: string): Promise<Case> {
  const stored = await connection
    .selectVisible(viewer, 'case')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!stored) throw createNotFoundProblem('case');
  return stored;
}

/** The case as the caller sees it, against which a command is checked. Refuses with the same 404. */
export async function requireCase(
  tx: ReadTransaction,
  { viewer, params }: CaseCall,
  isAllowed = isMember,
): Promise<Case> {
  const stored = await tx.require('case', params.id);
  if (!isAllowed(stored, viewer.userId)) throw createNotFoundProblem('case');
  const record = await tx.readSql((connection) => readVisibleState(connection, viewer, stored));
  if (!isAllowed(record, viewer.userId)) throw createNotFoundProblem('case');
  return record;
}

/** Like `requireCase`, but a write that waited offline also passes if it was allowed when it was made. */
export async function requireCaseForQueuedWrite(
  tx: ReadTransaction,
  call: CaseCall,
  isAllowed = isMember,
): Promise<Case> {
  const { viewer, params, issuedAt } = call;
  const stored = await tx.require('case', params.id);
  if (isAllowed(stored, viewer.userId)) return requireCase(tx, call, isAllowed);
  const { record, entries } = await tx.readSql((connection) => readVisibleLog(connection, viewer, stored));
  const earlierEntries = entries.filter(({ receivedAt }) => receivedAt <= issuedAt);
  if (!isAllowed(replayEntries(stored, earlierEntries), viewer.userId)) throw createNotFoundProblem('case');
  return record;
}
