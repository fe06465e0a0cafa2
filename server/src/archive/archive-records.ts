// A manager of 1,000 would otherwise sync a month of every member's timers and answers.
import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { chunk, groupBy } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';

/** For this long after its closing, a roll call's board can still be read offline. */
export const ROLL_CALL_ARCHIVE_DELAY_MS = DAY_MS;
/** An SOS waits for the job that holds the organization's lock. */
const RECORDS_PER_JOB = 200;

interface ArchiveCandidate {
  orgId: string;
  type: 'roster' | 'response' | 'safetyTimer';
  id: string;
}

const CLOSED_ROLL_CALLS_SQL = `
  SELECT org_id, id FROM requests WHERE kind <> 'notice' AND created_at > $1 AND closed_at < $2`;

const LIST_CLOSED_ROSTERS = prepareStatement<ArchiveCandidate & { requestId: string }>(`
  SELECT request.org_id AS "orgId", 'roster' AS type, roster.id, request.id AS "requestId"
  FROM (${CLOSED_ROLL_CALLS_SQL}) AS request,
    LATERAL (
      SELECT id FROM rosters
      WHERE request_id = request.id AND org_id IS NOT DISTINCT FROM request.org_id AND NOT is_archived OFFSET 0
    ) AS roster`);

// A person's latest check-in stays, since the team list shows it. So does whatever raised an alarm.
const LIST_SUPERSEDED_RECORDS = prepareStatement<ArchiveCandidate>(`
  SELECT org_id AS "orgId", type, id FROM (
    SELECT *, max(check_in_at) OVER (PARTITION BY org_id, user_id) AS latest_check_in_at FROM (
      SELECT org_id, 'safetyTimer' AS type, id, user_id, ended_at AS at, last_check_in_at AS check_in_at, true AS is_over
      FROM safety_timers WHERE NOT is_archived AND progress IS NULL AND ended_at > $1
      UNION ALL
      SELECT org_id, 'response', id, user_id, at, CASE WHEN answer = 'ok' AND marked_by IS NULL THEN at END,
        (org_id, request_id) IN (${CLOSED_ROLL_CALLS_SQL})
      FROM responses WHERE NOT is_archived AND progress IS NULL AND at > $1
    ) AS routine
  ) AS dated
  WHERE is_over AND at < latest_check_in_at`);

async function archiveCandidates({ writer }: Engine, candidates: ArchiveCandidate[]): Promise<void> {
  const [first] = candidates;
  if (!first) return;
  const { orgId, type } = first;
  const ids = candidates.map(({ id }) => id);
  await writer.runTask(orgId, 'bulk', {
    async run(tx) {
      for (const record of await tx.getMany(type, ids)) tx.update(type, { ...record, isArchived: true });
    },
  });
}

/** Takes routine records that no live screen needs out of managers' sync. Their owners keep them. */
export async function archiveRecords(engine: Engine): Promise<void> {
  const now = engine.clock.getTime();
  const bounds = [now - CACHE_WINDOW_MS, now - ROLL_CALL_ARCHIVE_DELAY_MS].map(toTimestamp);
  const [rosters, records] = await engine.database.runInSystemScope((connection) =>
    Promise.all([
      connection.execute(LIST_CLOSED_ROSTERS, bounds),
      connection.execute(LIST_SUPERSEDED_RECORDS, bounds),
    ]),
  );
  // A client fetches a board once it has no roster left, so a request's rosters go together and before its answers.
  for (const group of Object.values(groupBy(rosters, ({ requestId }) => requestId)))
    await archiveCandidates(engine, group);
  for (const group of Object.values(groupBy(records, ({ orgId, type }) => orgId + type))) {
    for (const candidates of chunk(group, RECORDS_PER_JOB)) await archiveCandidates(engine, candidates);
  }
}
