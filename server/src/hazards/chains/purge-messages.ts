import { DAY_MS, toTimestamp } from '@safety/core/time';
import { sql } from 'kysely';
import type { Engine } from '../../engine/engine';

const RETENTION_MS = 30 * DAY_MS;

/** Deletes old messages that never became an incident, such as those below a feed's least severity. */
export async function purgeUnusedMessages({ database, clock }: Engine): Promise<void> {
  await database.runInSystemScope(({ db }) =>
    sql`
      DELETE FROM hazard_messages
      WHERE saved_at < ${toTimestamp(clock.getTime() - RETENTION_MS)}
        AND NOT EXISTS (SELECT FROM incidents WHERE (org_id, id) = (hazard_messages.org_id, chain_id))`.execute(
      db,
    ),
  );
}
