import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { toTimestamp } from '@safety/core/time';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { observeRenames } from '../accounts/renames';
import type { Condition } from '../database/visibility';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { matchJourneysOf } from './find-journeys';
import { refreshTravellerFields } from './save-journey';

const IS_OPEN: Condition = sql`ended_at IS NULL`;

async function refreshJourneys(tx: Transaction, condition: Condition): Promise<void> {
  const journeys = await tx.find('journey', (query) => query.where(condition));
  const userIds = journeys.flatMap((journey) => journey.userIds);
  await Promise.all([tx.getMany('user', userIds), tx.getMany('pinSet', userIds)]);
  for (const journey of journeys) tx.update('journey', await refreshTravellerFields(tx, journey));
}

/** These keep what `refreshTravellerFields` copies to a journey current, and with it the journey's audience. */
export const travellerObservers = [
  observeRenames((tx, names) => refreshJourneys(tx, matchJourneysOf([...names.keys()]))),

  observeRecords('user', async (tx, changes) => {
    const movedIds = changes
      .filter(({ previous, current }) => previous && !isEqual(previous.teamIds, current?.teamIds))
      .map(({ id }) => id);
    if (movedIds.length === 0) return;
    // An older journey has left sync, and is read by current membership.
    const since = toTimestamp(tx.now - CACHE_WINDOW_MS);
    await refreshJourneys(tx, sql`${matchJourneysOf(movedIds)} AND (${IS_OPEN} OR ended_at > ${since})`);
  }),

  observeRecords('pinSet', async (tx, changes) => {
    const userIds = changes
      .filter(({ previous, current }) => previous?.publicKey !== current?.publicKey)
      .map(({ id }) => id);
    if (userIds.length > 0) await refreshJourneys(tx, sql`${matchJourneysOf(userIds)} AND ${IS_OPEN}`);
  }),

  ...(['team', 'schedule', 'escalationPolicy'] as const).map((type) =>
    observeRecords(type, (tx) => refreshJourneys(tx, IS_OPEN)),
  ),
];
