import { invariant } from 'es-toolkit';
import { prepareStatement, type Connection } from './connection';

/** Milliseconds since the Unix epoch. */
export const DATABASE_TIME_SQL = 'floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint';

const READ_DATABASE_TIME = prepareStatement<{ time: number }>(`SELECT ${DATABASE_TIME_SQL} AS time`);

export async function readDatabaseTime(connection: Connection): Promise<number> {
  const [row] = await connection.execute(READ_DATABASE_TIME);
  invariant(row, 'READ_DATABASE_TIME returned no row');
  return row.time;
}
