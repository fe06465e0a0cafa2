import { randomBytes } from 'node:crypto';
import { dropScratchDatabase, listScratchDatabases } from '../../dev/scratch-database';

/** Names this run's databases, so that concurrent runs on one PostgreSQL server do not collide. */
export default async function setUpRun() {
  // Each project that needs a database lists this file, and the first one does the work.
  if (process.env.TEST_DATABASE_PREFIX) return undefined;
  const prefix = `test_${randomBytes(4).toString('hex')}_`;
  process.env.TEST_DATABASE_PREFIX = prefix;
  // Fails here, once and with instructions, if PostgreSQL is unreachable.
  await listScratchDatabases();
  // Prepares the map data, and the bundle that the tests of the production entry run.
  await import('../../server/build');
  return async () => {
    const names = (await listScratchDatabases()).filter((name) => name.startsWith(prefix));
    await Promise.all(names.map(dropScratchDatabase));
  };
}
