import type { Emergency } from '@safety/core/emergencies/records';
import { sql } from 'kysely';
import type { Condition } from '../database/visibility';
import type { ReadTransaction } from '../engine/writes/transaction';

/** By user id, everyone on that user's journeys under way, the user included. No query is made for no users. */
export async function readFellowTravellers(
  tx: ReadTransaction,
  userIds: string[],
): Promise<Map<string, string[]>> {
  if (userIds.length === 0) return new Map();
  const { rows } = await tx.readSql(({ db }) =>
    sql<{ id: string; ids: string[] }>`
      SELECT own.member_id AS id, array_agg(DISTINCT fellow.member_id) AS ids
      FROM journey_members AS own JOIN journey_members AS fellow USING (org_id, journey_id)
      WHERE org_id = ${tx.orgId} AND own.member_id = ANY(${userIds}) AND NOT fellow.is_tracker
      GROUP BY own.member_id`.execute(db),
  );
  return new Map(rows.map(({ id, ids }) => [id, ids]));
}

/** The rows of `emergencies` that are open and have any of `userIds` as a traveller. It names the partial index. */
export function matchTravellers(userIds: string[]): Condition {
  return sql`(closed_at IS NULL AND traveller_ids <> '{}' AND traveller_ids && ${userIds})`;
}

/** The rows of `emergencies` whose `listSubjectUserIds` has any of `userIds`. */
export function matchSubjectUsers(userIds: string[]): Condition {
  return sql`(subject_id = ANY(${userIds}) OR (subject_type = 'journey' AND traveller_ids && ${userIds}))`;
}

export function findTravellersEmergencies(tx: ReadTransaction, userIds: string[]): Promise<Emergency[]> {
  return tx.find('emergency', (query) => query.where(matchTravellers(userIds)));
}

/** The rows of `emergencies` that `userId` is not involved in. */
export function matchOthersEmergencies(userId: string): Condition {
  return sql`(emergencies.subject_id <> ${userId} AND ${userId} <> ALL(emergencies.traveller_ids))`;
}
