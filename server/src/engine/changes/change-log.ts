import type { AnyRecord, RecordType } from '@safety/core/records';
import type { Topic } from '@safety/core/topics';
import { prepareStatement, type Connection } from '../../database/connection';
import { DATABASE_TIME_SQL } from '../../database/database-time';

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

const READ_HEAD = prepareStatement<Head & { databaseTime: number }>(`
  SELECT coalesce(head.seq, 0) AS seq, coalesce(head.mark, '') AS mark, ${DATABASE_TIME_SQL} AS "databaseTime"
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
