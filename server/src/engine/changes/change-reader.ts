import type { Change, SyncPage } from '@safety/core/protocol/sync';
import {
  applyFrozenView,
  getCacheExpiryTime,
  getRecordTopics,
  redactRecord,
  type AnyRecord,
  type RecordType,
} from '@safety/core/records';
import { toTimestamp, type Clock } from '@safety/core/time';
import { getSyncStage, getViewerTopics, VERIFIED_INCIDENTS_TOPIC, type Topic } from '@safety/core/topics';
import type { Viewer } from '@safety/core/viewer';
import { groupBy, uniq, uniqBy, without } from 'es-toolkit';
import { prepareStatement, type Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import type { RecordStore } from '../../database/record-store';
import { findAddedTopicIndexes } from './added-topics';
import { readHead, type Head, type LogEntry } from './change-log';
import { decodeCursor, encodeCursor, hashTopics, type BackfillPosition, type Cursor } from './cursor';

interface ChangeRow {
  seq: number;
  type: RecordType;
  id: string;
}

// Under row-level security, min() reads every row instead of one index entry.
const CHECK_POSITION = prepareStatement<object>(`
  SELECT FROM batches
  WHERE org_id = $1 AND seq = $2 AND mark = $3
    AND $4 >= (SELECT seq FROM batches WHERE org_id = $1 ORDER BY seq LIMIT 1)`);

const SELECT_CRITICAL_UPDATES = `
  SELECT seq, record_type AS type, record_id AS id FROM critical_updates WHERE org_id = $1 AND seq > $3 AND topics && $2`;

// A topic in $5 is followed only from $6, so that its new holder learns of no earlier removal.
const READ_FORWARD = prepareStatement<ChangeRow>(`
  SELECT change.* FROM unnest($2::text[]) AS held(topic),
    LATERAL (
      SELECT seq, record_type AS type, record_id AS id FROM changes
      WHERE org_id = $1 AND topic = held.topic
        AND seq > greatest($3::bigint, CASE WHEN held.topic = ANY ($5::text[]) THEN $6::bigint END)
      ORDER BY seq LIMIT $4
    ) AS change
  UNION ${SELECT_CRITICAL_UPDATES}
  ORDER BY seq LIMIT $4`);

const READ_LATEST_CRITICAL = prepareStatement<ChangeRow>(`
  SELECT change.* FROM unnest($2::text[]) AS held(topic),
    LATERAL (
      SELECT seq, record_type AS type, record_id AS id FROM changes
      WHERE org_id = $1 AND topic = held.topic AND seq > $3 AND is_critical
      ORDER BY seq DESC LIMIT $4
    ) AS change
  UNION ${SELECT_CRITICAL_UPDATES}
  ORDER BY seq DESC LIMIT $4`);

const READ_BACKFILL = prepareStatement<ChangeRow & { topicIndex: number }>(`
  SELECT change.*, held.number - 1 AS "topicIndex" FROM unnest($2::text[]) WITH ORDINALITY AS held(topic, number),
    LATERAL (
      SELECT seq, record_type AS type, record_id AS id FROM changes
      WHERE org_id = $1 AND topic = held.topic
        AND seq < CASE WHEN held.number - 1 = $4 THEN $5::bigint ELSE $3::bigint + 1 END
        AND NOT removed AND expires_at > $6
      ORDER BY seq DESC LIMIT $7
    ) AS change
  WHERE held.number - 1 >= $4
  ORDER BY held.number, seq DESC LIMIT $7`);

const READ_ALL_TOPICS = prepareStatement<ChangeRow & { topics: Topic[]; lostTopics: Topic[] }>(`
  SELECT seq, record_type AS type, record_id AS id,
    coalesce(array_agg(topic) FILTER (WHERE NOT removed), '{}') AS topics,
    coalesce(array_agg(topic) FILTER (WHERE removed), '{}') AS "lostTopics"
  FROM changes WHERE org_id = $1 AND seq > $2
  GROUP BY seq, record_type, record_id
  UNION ALL SELECT seq, record_type, record_id, topics, '{}' FROM critical_updates WHERE org_id = $1 AND seq > $2
  ORDER BY seq LIMIT $3`);

const READ_ACCESS_CHANGES = prepareStatement<{ userId: string }>(
  'SELECT DISTINCT unnest(access_user_ids) AS "userId" FROM batches WHERE org_id = $1 AND seq > $2',
);

/** How much of a page may be taken by critical changes that are sent ahead of their turn. */
const CRITICAL_PAGE_SHARE = 1 / 4;

/** A process further behind than this sends its sockets back to their own cursors instead. */
const MAX_CATCH_UP_CHANGES = 20_000;

/** The only way out of the change log: pages for one viewer, and log entries for the live hub. */
export class ChangeReader {
  constructor(
    private readonly database: Database,
    private readonly store: RecordStore,
    private readonly clock: Clock,
  ) {}

  /** New changes come before the backfill, so an emergency never waits behind a long first sync. */
  readPage(viewer: Viewer, cursorText: string | null | undefined, limit: number): Promise<SyncPage> {
    const { orgId } = viewer;
    const topics = getViewerTopics(viewer);
    const topicsHash = hashTopics(viewer);
    const given = cursorText ? decodeCursor(cursorText) : null;
    const now = this.clock.getTime();

    return this.database.runInSnapshot(orgId, async (connection) => {
      const [{ head }, resumed] = await Promise.all([
        readHead(connection, orgId),
        given && resumeCursor(connection, viewer, given, topicsHash),
      ]);
      const cursor = resumed ?? { seq: head.seq, head, topicsHash, backfill: startBackfill(head) };
      const backfillTopics = topics.filter(
        (_topic, index) => cursor.backfill && (cursor.backfill.addedTopicIndexes?.includes(index) ?? true),
      );

      const { rows: forwardRows, seq } = await readForward(connection, {
        orgId,
        topics,
        backfillTopics,
        cursor,
        head,
        limit,
      });
      const backfill = await readBackfill(
        connection,
        orgId,
        backfillTopics,
        cursor.backfill,
        limit - forwardRows.length,
        now,
      );
      const records = await this.#loadRecords(connection, orgId, [...forwardRows, ...backfill.rows]);

      const findFirstTopicIndex = ({ type, id }: ChangeRow, candidates: Topic[]): number => {
        const record = records.get(type + id);
        if (!record || getCacheExpiryTime(type, record) <= now) return -1;
        const recordTopics = getRecordTopics(type, record);
        return candidates.findIndex((topic) => recordTopics.includes(topic));
      };
      // A record under several of the viewer's topics is backfilled under the first only.
      const backfillRows = backfill.rows.filter(
        (row) => findFirstTopicIndex(row, backfillTopics) === row.topicIndex,
      );
      const changes = uniqBy([...forwardRows, ...backfillRows], ({ type, id }) => type + id).flatMap(
        (row): Change[] => {
          const { type, id } = row;
          const record = findFirstTopicIndex(row, topics) >= 0 && records.get(type + id);
          if (!record) return [{ type, id, record: null }];
          // A withheld record is not removed either: the client keeps what it had.
          const shown = applyFrozenView(viewer, type, record);
          return shown ? [{ type, id, record: redactRecord(viewer, type, shown) }] : [];
        },
      );

      const nextTopic = backfill.nextPosition && backfillTopics[backfill.nextPosition.topicIndex];
      return {
        changes,
        cursor: encodeCursor({ seq, head, topicsHash, backfill: backfill.nextPosition }),
        more: seq < head.seq || backfill.nextPosition !== null,
        reset: Boolean(cursorText) && !resumed,
        seq,
        stage: nextTopic ? getSyncStage(viewer, nextTopic) : undefined,
      };
    });
  }

  async readHead(orgId: string): Promise<Head> {
    const { head } = await this.database.runInOrgScope(orgId, (connection) => readHead(connection, orgId));
    return head;
  }

  /** What was committed after `previousHead`. Without `entry`, the gap to `head` cannot be replayed. */
  readLogEntry(orgId: string, previousHead: Head): Promise<{ head: Head; entry?: LogEntry }> {
    return this.database.runInSnapshot(orgId, async (connection) => {
      const [{ head }, isKnown] = await Promise.all([
        readHead(connection, orgId),
        isKnownPosition(connection, orgId, previousHead, previousHead.seq),
      ]);
      if (!isKnown) return { head };
      const [rows, accessRows] = await Promise.all([
        connection.execute(READ_ALL_TOPICS, [orgId, previousHead.seq, MAX_CATCH_UP_CHANGES]),
        connection.execute(READ_ACCESS_CHANGES, [orgId, previousHead.seq]),
      ]);
      if (rows.length === MAX_CATCH_UP_CHANGES) return { head };
      const records = await this.#loadRecords(connection, orgId, rows);
      // A topic lost in an earlier batch keeps its older seq; merge it into the record's latest change.
      const changes = Object.entries(groupBy(rows, ({ type, id }) => type + id)).flatMap(([key, ownRows]) => {
        const latest = ownRows.at(-1);
        const lostTopics = ownRows.flatMap((row) => row.lostTopics);
        return latest ? [{ ...latest, lostTopics, record: records.get(key) }] : [];
      });
      return {
        head,
        entry: { orgId, previousHead, head, changes, accessUserIds: accessRows.map(({ userId }) => userId) },
      };
    });
  }

  async #loadRecords(
    connection: Connection,
    orgId: string,
    rows: ChangeRow[],
  ): Promise<Map<string, AnyRecord>> {
    const records = new Map<string, AnyRecord>();
    const loads = uniq(rows.map(({ type }) => type)).map(async (type) => {
      const ids = rows.filter((row) => row.type === type).map(({ id }) => id);
      for (const record of await this.store.load(connection, orgId, type, ids))
        records.set(type + record.id, record);
    });
    await Promise.all(loads);
    return records;
  }
}

function startBackfill(head: Head, addedTopicIndexes?: number[]): BackfillPosition {
  return { startSeq: head.seq, topicIndex: 0, beforeSeq: head.seq + 1, addedTopicIndexes };
}

/** The cursor to continue from, which backfills any teams that the viewer has gained. Null calls for a reset. */
async function resumeCursor(
  connection: Connection,
  viewer: Viewer,
  cursor: Cursor,
  topicsHash: string,
): Promise<Cursor | null> {
  const { orgId } = viewer;
  if (!(await isKnownPosition(connection, orgId, cursor.head, cursor.seq))) return null;
  if (cursor.topicsHash === topicsHash) return cursor;
  const addedTopicIndexes = cursor.backfill ? null : await findAddedTopicIndexes(connection, viewer, cursor);
  if (!addedTopicIndexes) return null;
  const { head } = await readHead(connection, orgId);
  return { ...cursor, topicsHash, backfill: startBackfill(head, addedTopicIndexes) };
}

interface ForwardQuery {
  orgId: string;
  topics: Topic[];
  backfillTopics: Topic[];
  cursor: Cursor;
  head: Head;
  limit: number;
}

/**
 * The changes after the cursor, and the sequence number that they reach. If they do not fit in one page,
 * it starts with the latest critical ones, which are sent once more when their turn comes.
 */
async function readForward(
  connection: Connection,
  { orgId, topics, backfillTopics, cursor, head, limit }: ForwardQuery,
): Promise<{ rows: ChangeRow[]; seq: number }> {
  const values = [orgId, topics, cursor.seq, limit, backfillTopics, cursor.backfill?.startSeq];
  const rows = cursor.seq < head.seq ? await connection.execute(READ_FORWARD, values) : [];
  if (rows.length < limit) return { rows, seq: head.seq };

  const criticalRows = await connection.execute(READ_LATEST_CRITICAL, [
    orgId,
    without(topics, VERIFIED_INCIDENTS_TOPIC),
    rows.at(-1)?.seq,
    Math.floor(limit * CRITICAL_PAGE_SHARE),
  ]);
  const orderedRows = rows.slice(0, limit - criticalRows.length);
  return { rows: [...criticalRows, ...orderedRows], seq: orderedRows.at(-1)?.seq ?? cursor.seq };
}

/** False if the position has been purged from the log, or belongs to history lost in a restore. */
async function isKnownPosition(
  connection: Connection,
  orgId: string,
  head: Head,
  seq: number,
): Promise<boolean> {
  const rows = await connection.execute(CHECK_POSITION, [orgId, head.seq, head.mark, seq]);
  return rows.length > 0;
}

async function readBackfill(
  connection: Connection,
  orgId: string,
  topics: Topic[],
  position: BackfillPosition | null,
  limit: number,
  now: number,
): Promise<{ rows: (ChangeRow & { topicIndex: number })[]; nextPosition: BackfillPosition | null }> {
  if (!position || limit === 0) return { rows: [], nextPosition: position };
  const { startSeq, topicIndex, beforeSeq } = position;
  const rows = await connection.execute(READ_BACKFILL, [
    orgId,
    topics,
    startSeq,
    topicIndex,
    beforeSeq,
    toTimestamp(now),
    limit,
  ]);
  const lastRow = rows[limit - 1];
  return {
    rows,
    nextPosition: lastRow ? { startSeq, topicIndex: lastRow.topicIndex, beforeSeq: lastRow.seq } : null,
  };
}
