import type { User } from '@safety/core/accounts/records';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';
import type { LoopDefinition } from '../engine/loop';
import { observeRecords, type Observer } from '../engine/writes/handlers';

export const POSITION_PURGE_INTERVAL_MS = 10 * MINUTE_MS;

const ERASE_POSITION_SQL =
  'UPDATE presence SET lat = NULL, lng = NULL, accuracy_m = NULL, position_at = NULL, change_xid = DEFAULT';

const IS_UNWATCHED_SQL =
  'NOT EXISTS (SELECT FROM watched_users WHERE org_id = presence.org_id AND user_id = presence.user_id)';

const ERASE_POSITIONS = prepareStatement(`
  ${ERASE_POSITION_SQL} WHERE org_id = $1 AND user_id IN (
    SELECT user_id FROM presence WHERE org_id = $1 AND user_id = ANY($2) AND ${IS_UNWATCHED_SQL} ORDER BY user_id FOR UPDATE)`);

// Also the backstop for `ERASE_POSITIONS`, which a crash can skip and a fix in flight can undo.
const PURGE_POSITIONS = prepareStatement(`
  ${ERASE_POSITION_SQL} WHERE (org_id, user_id) IN (
    SELECT presence.org_id, presence.user_id FROM presence
      JOIN orgs ON orgs.org_id = presence.org_id
      JOIN users ON users.org_id = presence.org_id AND users.id = presence.user_id
    WHERE position_at IS NOT NULL AND ${IS_UNWATCHED_SQL} AND (users.off_duty OR NOT users.active
      OR position_at <= $1::timestamptz - make_interval(days => orgs.position_retention_days))
    FOR UPDATE OF presence SKIP LOCKED)`);

const sharesPosition = (user: User | undefined): boolean =>
  user !== undefined && user.active && !user.offDuty;

/** Erases the position of someone who goes off duty or is deactivated, unless a timer or emergency needs it. */
export function createErasureObserver({ database }: Engine): Observer {
  return observeRecords('user', (tx, changes) => {
    const userIds = changes
      .filter(({ previous, current }) => sharesPosition(previous) && !sharesPosition(current))
      .map(({ id }) => id);
    if (userIds.length === 0) return;
    // After the commit, because a batch would lock presence rows in command order and could deadlock.
    tx.runAfterCommit(async () => {
      await database.runInOrgScope(tx.orgId, (connection) =>
        connection.execute(ERASE_POSITIONS, [tx.orgId, userIds]),
      );
    });
  });
}

export function createPurgeLoop({ database, clock }: Engine): LoopDefinition {
  return {
    name: 'position purge',
    intervalMs: POSITION_PURGE_INTERVAL_MS,
    async runPass() {
      await database.runInSystemScope((connection) =>
        connection.execute(PURGE_POSITIONS, [toTimestamp(clock.getTime())]),
      );
    },
  };
}
