import { noop } from 'es-toolkit';
import pg from 'pg';

/**
 * Runs `work` while no other caller, in any process, holds the lock `name`. The lock has a connection of its own,
 * so that long work takes none from a pool. Aborting `signal` ends the wait.
 */
export async function runWithSessionLock<Result>(
  { url, name, signal }: { url: string; name: string; signal: AbortSignal | undefined },
  work: () => Promise<Result>,
): Promise<Result> {
  // Without a listener, a dropped connection would crash the process.
  const client = new pg.Client({ connectionString: url, keepAlive: true }).on('error', noop);
  const endWait = (): void => void client.end();
  await client.connect();
  try {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', endWait);
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [name]).catch((error: unknown) => {
      signal?.throwIfAborted();
      throw error;
    });
    signal?.removeEventListener('abort', endWait);
    return await work();
  } finally {
    await client.end();
  }
}
