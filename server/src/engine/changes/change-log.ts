import { getCacheExpiryTime, getRecordTopics, type AnyRecord, type RecordType } from '@safety/core/records';
import { SECOND_MS } from '@safety/core/time';
import type { Topic } from '@safety/core/topics';
import { difference, uniq, unzip } from 'es-toolkit';
import { randomInt, randomUUID } from 'node:crypto';
import {
  formatOpaqueArray,
  prepareStatement,
  type BoundStatement,
  type Connection,
} from '../../database/connection';
import type { RecordChange } from '../writes/identity-map';
import type { Transaction } from '../writes/transaction';

/** An organization's latest batch. */
export interface Head {
  seq: number;
  mark: string;
}

export interface SequencedChange {
  seq: number;
  type: RecordType;
  id: string;
  record: AnyRecord | undefined;
  topics: Topic[];
  /** Former topics, whose holders get a removal unless they also hold one of `topics`. */
  lostTopics: Topic[];
}

/** Everything that happened in an organization between two heads. */
export interface LogEntry {
  orgId: string;
  previousHead: Head;
  head: Head;
  changes: SequencedChange[];
  accessUserIds: string[];
}

interface NewLogEntry extends LogEntry {
  /** A new record has no earlier rows to delete, which keeps floods of inserts cheap. */
  changes: (SequencedChange & { isNew: boolean })[];
}

/** Random padding hides how many records a batch wrote, which would reveal a duress PIN to the phone. */
const MAX_SEQ_PADDING = 10_000;

const READ_HEAD = prepareStatement<Head & { databaseTime: number }>(`
  SELECT coalesce(head.seq, 0) AS seq, coalesce(head.mark, '') AS mark,
    floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint AS "databaseTime"
  FROM (SELECT) AS one_row
  LEFT JOIN (SELECT seq, mark FROM batches WHERE org_id = $1 ORDER BY seq DESC LIMIT 1) AS head ON true`);

const INSERT_LOG_ENTRY = prepareStatement(`
  WITH batch AS (
    INSERT INTO batches (org_id, seq, mark, access_user_ids, committed_at) VALUES ($1, $2, $3, $4, $5)
  )
  INSERT INTO changes (org_id, record_type, record_id, topic, seq, removed, expires_at)
  SELECT $1, type, id, topic, seq, removed, to_timestamp(expiry) FROM json_to_recordset($6)
    AS input(type text, id uuid, topic text, seq bigint, removed boolean, expiry float8)`);

// OFFSET 0 and IS NOT DISTINCT FROM leave the planner only one choice: a look-up in changes_by_record.
const DELETE_SUPERSEDED = prepareStatement(`
  DELETE FROM changes WHERE ctid = ANY (ARRAY(
    SELECT superseded.ctid
    FROM unnest(${formatOpaqueArray('$2')}, ${formatOpaqueArray('$3', 'text')}, ${formatOpaqueArray('$4', 'text')})
        AS input(id, type, topic),
      LATERAL (
        SELECT ctid FROM changes
        WHERE record_id = input.id AND record_type = input.type
          AND (org_id, topic) IS NOT DISTINCT FROM ($1::uuid, input.topic)
        OFFSET 0
      ) AS superseded
  ))`);

export async function readHead(
  connection: Connection,
  orgId: string,
): Promise<{ head: Head; databaseTime: number }> {
  const [row] = await connection.execute(READ_HEAD, [orgId]);
  if (!row) throw new Error('READ_HEAD returned no row');
  return { head: { seq: row.seq, mark: row.mark }, databaseTime: row.databaseTime };
}

/** A record outside the cache window has no audience in sync; REST still serves it. */
function getSyncTopics(type: RecordType, record: AnyRecord | undefined, now: number): Topic[] {
  return record && getCacheExpiryTime(type, record) > now ? uniq(getRecordTopics(type, record)) : [];
}

export function sequenceChanges(
  tx: Transaction,
  previousHead: Head,
  recordChanges: RecordChange[],
): NewLogEntry {
  const changes: NewLogEntry['changes'] = [];
  for (const { type, id, previous, current } of recordChanges) {
    const topics = getSyncTopics(type, current, tx.now);
    const lostTopics = previous ? difference(getSyncTopics(type, previous, tx.now), topics) : [];
    if (topics.length + lostTopics.length === 0) continue;
    changes.push({
      seq: previousHead.seq + changes.length + 1,
      type,
      id,
      record: current,
      topics,
      lostTopics,
      isNew: !previous,
    });
  }
  const seq = previousHead.seq + changes.length + randomInt(1, MAX_SEQ_PADDING);
  const head = { seq, mark: randomUUID().slice(0, 8) };
  return { orgId: tx.orgId, previousHead, head, changes, accessUserIds: uniq(tx.accessChangedUserIds) };
}

function bindSupersededDelete({ orgId, changes }: NewLogEntry): BoundStatement[] {
  const keys = changes
    .filter(({ isNew }) => !isNew)
    .flatMap(({ id, type, topics, lostTopics }) =>
      [...topics, ...lostTopics].map((topic) => [id, type, topic]),
    );
  return keys.length > 0 ? [{ statement: DELETE_SUPERSEDED, values: [orgId, ...unzip(keys)] }] : [];
}

export function bindLogEntryWrites(entry: NewLogEntry, committedAt: string): BoundStatement[] {
  const rows = entry.changes.flatMap(({ seq, type, id, record, topics, lostTopics }) => {
    // JSON turns Infinity into null.
    const expiry = record ? getCacheExpiryTime(type, record) / SECOND_MS : Infinity;
    return [
      ...topics.map((topic) => ({ type, id, topic, seq, removed: false, expiry })),
      ...lostTopics.map((topic) => ({ type, id, topic, seq, removed: true, expiry: Infinity })),
    ];
  });
  const { orgId, head, accessUserIds } = entry;
  const values = [orgId, head.seq, head.mark, accessUserIds, committedAt, JSON.stringify(rows)];
  return [...bindSupersededDelete(entry), { statement: INSERT_LOG_ENTRY, values }];
}
