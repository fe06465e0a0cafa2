import { randomInt, randomUUID } from 'node:crypto';
import {
  getCacheExpiryTime,
  getRecordTopics,
  isRecordCritical,
  isServerOnlyChange,
  type AnyRecord,
  type RecordType,
} from '@safety/core/records';
import { SECOND_MS, toTimestamp } from '@safety/core/time';
import type { Topic } from '@safety/core/topics';
import { difference, uniq } from 'es-toolkit';
import {
  formatOpaqueArray,
  formatUnquotedArray,
  prepareStatement,
  type BoundStatement,
  type PreparedStatement,
} from '../../database/connection';
import type { RecordChange } from '../identity-map';
import type { Head, LogEntry, SequencedChange } from './change-log';

/** Random padding hides how many records a batch wrote, which would reveal a duress PIN to the phone. */
const MAX_SEQ_PADDING = 10_000;

const INSERT_BATCH = prepareStatement(
  'INSERT INTO batches (org_id, seq, mark, access_user_ids, committed_at) VALUES ($1, $2, $3, $4, $5)',
);

/** `topics` is joined by spaces, because an array parameter cannot hold arrays of different lengths. */
type SupersededRecord = [type: RecordType, id: string, topics: string];
type CriticalUpdate = [type: RecordType, id: string, topics: string, seq: number];
type RecordKey = [type: RecordType, id: string];
type ChangeRow = [
  type: RecordType,
  id: string,
  topic: Topic,
  seq: number,
  removed: boolean,
  isCritical: boolean,
  expirySeconds: number,
];

const INSERT_CHANGES = prepareStatement(`
  INSERT INTO changes (org_id, record_type, record_id, topic, seq, removed, is_critical, expires_at)
  SELECT $1, unnest($2::text[]), unnest($3::uuid[]), unnest($4::text[]), unnest($5::bigint[]),
    unnest($6::boolean[]), unnest($7::boolean[]), to_timestamp(unnest($8::float8[]))`);

// OFFSET 0, IS NOT DISTINCT FROM and IS TRUE leave the planner only one choice: a look-up in changes_by_record.
const DELETE_SUPERSEDED = prepareStatement(`
  DELETE FROM changes WHERE ctid = ANY (ARRAY(
    SELECT superseded.ctid
    FROM unnest(${formatOpaqueArray('$2', 'text')}, ${formatOpaqueArray('$3')}, ${formatOpaqueArray('$4', 'text')})
        AS input(type, id, joined_topics),
      string_to_array(joined_topics, ' ') AS topics,
      LATERAL (
        SELECT ctid FROM changes
        WHERE record_id = input.id AND record_type = input.type
          AND org_id IS NOT DISTINCT FROM $1::uuid AND (topic = ANY (topics)) IS TRUE
        OFFSET 0
      ) AS superseded
  ))`);

const UPSERT_CRITICAL_UPDATES = prepareStatement(`
  INSERT INTO critical_updates (org_id, record_type, record_id, topics, seq)
  SELECT $1, unnest($2::text[]), unnest($3::uuid[]), string_to_array(unnest($4::text[]), ' '), unnest($5::bigint[])
  ON CONFLICT ON CONSTRAINT critical_updates_pkey DO UPDATE SET seq = excluded.seq`);

const DELETE_CRITICAL_UPDATES = prepareStatement(`
  DELETE FROM critical_updates WHERE org_id = $1 AND (record_type, record_id) IN (
    SELECT * FROM unnest(${formatOpaqueArray('$2', 'text')}, ${formatOpaqueArray('$3')}))`);

function bindColumns(
  statement: PreparedStatement<never>,
  orgId: string,
  rows: (RecordKey | SupersededRecord | CriticalUpdate | ChangeRow)[],
): BoundStatement[] {
  const columns = rows[0]?.map((_value, index) => formatUnquotedArray(rows.map((row) => row[index])));
  return columns ? [{ statement, values: [orgId, ...columns] }] : [];
}

/** A record outside the cache window has no audience in sync; REST still serves it. */
function getSyncTopics(type: RecordType, record: AnyRecord | undefined, now: number): Topic[] {
  return record && getCacheExpiryTime(type, record) > now ? uniq(getRecordTopics(type, record)) : [];
}

/** Only such a record has a row in `critical_updates`, which keeps that table small enough for each sync to scan. */
function isOpenAndCritical(type: RecordType, record: AnyRecord | undefined): boolean {
  return (
    record !== undefined && isRecordCritical(type, record) && getCacheExpiryTime(type, record) === Infinity
  );
}

/** Numbers and addresses one batch's changes, and binds the statements that log them. */
export class LogEntryBuilder {
  readonly #changes: SequencedChange[] = [];
  #previousHead: Head = { seq: NaN, mark: '' };
  #now = NaN;

  constructor(private readonly orgId: string) {}

  /** Call once the organization's lock is held. */
  start(previousHead: Head, now: number): void {
    this.#previousHead = previousHead;
    this.#now = now;
  }

  addChanges(recordChanges: RecordChange[]): BoundStatement[] {
    const supersededRecords: SupersededRecord[] = [];
    const supersededUpdates: RecordKey[] = [];
    const criticalUpdates: CriticalUpdate[] = [];
    const rows: ChangeRow[] = [];
    for (const { type, id, previous, current: record } of recordChanges) {
      if (previous && record && isServerOnlyChange(type, previous, record)) continue;
      const topics = getSyncTopics(type, record, this.#now);
      const previousTopics = getSyncTopics(type, previous, this.#now);
      const lostTopics = difference(previousTopics, topics);
      if (topics.length + lostTopics.length === 0) continue;
      const seq = this.#getLastSeq() + 1;
      this.#changes.push({ seq, type, id, record, topics, lostTopics });

      if (isOpenAndCritical(type, previous)) {
        const hasSameAudience = lostTopics.length === 0 && topics.length === previousTopics.length;
        if (hasSameAudience && isOpenAndCritical(type, record)) {
          criticalUpdates.push([type, id, topics.join(' '), seq]);
          continue;
        }
        supersededUpdates.push([type, id]);
      }

      const expirySeconds = record ? Math.ceil(getCacheExpiryTime(type, record) / SECOND_MS) : Infinity;
      const isCritical = isRecordCritical(type, record);
      for (const topic of topics) rows.push([type, id, topic, seq, false, isCritical, expirySeconds]);
      for (const topic of lostTopics) rows.push([type, id, topic, seq, true, false, Infinity]);
      // A new record has no earlier rows to delete, which keeps floods of inserts cheap.
      if (previous) supersededRecords.push([type, id, [...topics, ...lostTopics].join(' ')]);
    }
    return [
      ...bindColumns(DELETE_SUPERSEDED, this.orgId, supersededRecords),
      ...bindColumns(INSERT_CHANGES, this.orgId, rows),
      ...bindColumns(DELETE_CRITICAL_UPDATES, this.orgId, supersededUpdates),
      ...bindColumns(UPSERT_CRITICAL_UPDATES, this.orgId, criticalUpdates),
    ];
  }

  /** A batch that nobody can see, such as an alarm's repeat, leaves the head alone: the subject's phone sees that move. */
  finish(
    accessChangedUserIds: string[],
    hasReceipts: boolean,
  ): { entry: LogEntry; batchInserts: BoundStatement[] } {
    const { orgId } = this;
    const accessUserIds = uniq(accessChangedUserIds);
    const entry = {
      orgId,
      previousHead: this.#previousHead,
      head: this.#previousHead,
      changes: this.#changes,
      accessUserIds,
    };
    if (!hasReceipts && this.#changes.length + accessUserIds.length === 0) return { entry, batchInserts: [] };

    const head = { seq: this.#getLastSeq() + randomInt(1, MAX_SEQ_PADDING), mark: randomUUID().slice(0, 8) };
    const values = [orgId, head.seq, head.mark, accessUserIds, toTimestamp(this.#now)];
    return { entry: { ...entry, head }, batchInserts: [{ statement: INSERT_BATCH, values }] };
  }

  #getLastSeq(): number {
    return this.#previousHead.seq + this.#changes.length;
  }
}
