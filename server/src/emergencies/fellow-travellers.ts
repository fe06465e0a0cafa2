import type { Emergency } from '@safety/core/emergencies/records';
import { sql } from 'kysely';
import type { ReadTransaction } from '../engine/writes/transaction';
import { matchTravellers } from './conditions';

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

export function findTravellersEmergencies(tx: ReadTransaction, userIds: string[]): Promise<Emergency[]> {
  return tx.find('emergency', (query) => query.where(matchTravellers(userIds)));
}
