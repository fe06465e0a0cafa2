import type { Journey } from '@safety/core/journeys/records';
import { sql } from 'kysely';
import type { Condition } from '../database/visibility';
import type { ReadTransaction } from '../engine/writes/transaction';

export const matchJourneysOf = (userIds: string[]): Condition => sql`user_ids && ${userIds}`;

export function findJourneysUnderWay(tx: ReadTransaction, userId: string): Promise<Journey[]> {
  return tx.find('journey', (query) =>
    query
      .where(matchJourneysOf([userId]))
      .where('endedAt', 'is', null)
      .where('departedAt', 'is not', null),
  );
}
