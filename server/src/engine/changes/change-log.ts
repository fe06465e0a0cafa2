import type { AnyRecord, RecordType } from '@safety/core/records';
import type { Topic } from '@safety/core/topics';
import { prepareStatement, type Connection } from '../../database/connection';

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
  /** `record` as JSON, from the writer, which serializes it while it waits for the commit. */
  recordJson?: string;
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

const READ_HEAD = prepareStatement<Head & { databaseTime: number }>(`
  SELECT coalesce(head.seq, 0) AS seq, coalesce(head.mark, '') AS mark,
    floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint AS "databaseTime"
  FROM (SELECT) AS one_row
  LEFT JOIN (SELECT seq, mark FROM batches WHERE org_id = $1 ORDER BY seq DESC LIMIT 1) AS head ON true`);

export async function readHead(
  connection: Connection,
  orgId: string,
): Promise<{ head: Head; databaseTime: number }> {
  const [row] = await connection.execute(READ_HEAD, [orgId]);
  if (!row) throw new Error('READ_HEAD returned no row');
  return { head: { seq: row.seq, mark: row.mark }, databaseTime: row.databaseTime };
}
