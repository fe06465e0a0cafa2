import { invariant } from 'es-toolkit';
import { prepareStatement, type Connection } from './connection';

const READ_DATABASE_TIME = prepareStatement<{ time: number }>(
  'SELECT floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint AS time',
);

export async function readDatabaseTime(connection: Connection): Promise<number> {
  const [row] = await connection.execute(READ_DATABASE_TIME);
  invariant(row, 'READ_DATABASE_TIME returned no row');
  return row.time;
}
