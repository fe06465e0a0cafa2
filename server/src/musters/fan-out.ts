// An SOS waits for the job that holds the organization's lock, so a large request's alerts take many short jobs.
import type { TeamRequest } from '@safety/core/musters/records';
import { SECOND_MS, toTimestamp } from '@safety/core/time';
import { uniq } from 'es-toolkit';
import { NIL as NIL_UUID } from 'uuid';
import { getChannelSettings } from '../channels/channel-settings';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';
import { handleDeadlines, type CommandHandler } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { updateMemberAlerts } from './member-alerts';

/** A request of up to this many people needs no further job. */
export const MAX_INLINE_MEMBERS = 100;
export const MEMBERS_PER_JOB = 250;
/** A fan-out that no caller has advanced for this long, as after a crash, continues by its deadline. */
export const FAN_OUT_TIMEOUT_MS = SECOND_MS;

const FIND_FAN_OUT = prepareStatement<{ id: string }>(`
  SELECT id FROM request_fan_outs JOIN requests USING (org_id, id)
  WHERE org_id = $1 AND (id = $2 OR $2 = ANY(merged_ids))`);

// In order of id, from after the fan-out's position if `$4`. A person is repeated for each of their teams.
const LIST_ROSTER_MEMBER_IDS = prepareStatement<{ id: string }>(`
  SELECT user_id AS id FROM roster_memberships
  WHERE org_id = $1 AND request_id = $2 AND user_id > coalesce(
    (SELECT last_user_id FROM request_fan_outs WHERE $4 AND org_id = $1 AND id = $2), '${NIL_UUID}')
  ORDER BY user_id LIMIT $3`);

async function listRosterMemberIds(
  tx: Transaction,
  requestId: string,
  { limit, isResuming }: { limit: number; isResuming: boolean },
): Promise<string[]> {
  const members = await tx.readSql((connection) =>
    connection.execute(LIST_ROSTER_MEMBER_IDS, [tx.orgId, requestId, limit, isResuming]),
  );
  return members.map(({ id }) => id);
}

async function saveProgress(
  tx: Transaction,
  id: string,
  lastUserId: string,
  timeoutMs: number,
): Promise<void> {
  await tx.get('requestFanOut', id);
  tx.upsert('requestFanOut', {
    id,
    orgId: tx.orgId,
    lastUserId,
    deadlineAt: toTimestamp(tx.now + timeoutMs),
  });
}

/** Updates the alerts of `userIds` at once if they are few, and otherwise starts a fan-out over all members. */
export async function updateAlerts(tx: Transaction, request: TeamRequest, userIds: string[]): Promise<void> {
  if (userIds.length <= MAX_INLINE_MEMBERS) await updateMemberAlerts(tx, request, uniq(userIds));
  else await saveProgress(tx, request.id, NIL_UUID, FAN_OUT_TIMEOUT_MS);
}

export async function updateAllAlerts(tx: Transaction, request: TeamRequest): Promise<void> {
  const userIds = await listRosterMemberIds(tx, request.id, {
    limit: MAX_INLINE_MEMBERS + 1,
    isResuming: false,
  });
  await updateAlerts(tx, request, userIds);
}

/** Resolves to whether members remain. */
async function advanceFanOut(tx: Transaction, id: string, timeoutMs: number): Promise<boolean> {
  // One round trip, which includes the settings that `textRequests` will need.
  const [fanOut, request, userIds] = await Promise.all([
    tx.get('requestFanOut', id),
    tx.require('request', id),
    listRosterMemberIds(tx, id, { limit: MEMBERS_PER_JOB, isResuming: true }),
    getChannelSettings(tx),
  ]);
  if (!fanOut) return false;
  await updateMemberAlerts(tx, request, uniq(userIds));

  const lastOfFullJob = userIds[MEMBERS_PER_JOB - 1];
  if (lastOfFullJob) {
    await saveProgress(tx, id, lastOfFullJob, timeoutMs);
    return true;
  }
  tx.remove('requestFanOut', fanOut);
  tx.update('request', { ...request, broadcastTeamIds: [] });
  return false;
}

export function createFanOutFinisher(engine: Engine): NonNullable<CommandHandler['finish']> {
  return async ({ orgId, recordId }) => {
    const [fanOut] = await engine.database.runInOrgScope(orgId, (connection) =>
      connection.execute(FIND_FAN_OUT, [orgId, recordId]),
    );
    for (let hasMore = true; fanOut && hasMore;)
      hasMore = await engine.writer.runTask(orgId, 'deadline', {
        run: (tx) => advanceFanOut(tx, fanOut.id, FAN_OUT_TIMEOUT_MS),
      });
  };
}

export const fanOutDeadlines = handleDeadlines('requestFanOut', {
  // A deadline must move to the future. One job serves one fan-out, so that it stays short.
  async run(tx, [first, ...others]) {
    if (first) await advanceFanOut(tx, first.id, 1);
    for (const { id, lastUserId } of others) await saveProgress(tx, id, lastUserId, 1);
  },
});
